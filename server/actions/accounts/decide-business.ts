import type { RailName } from '../../../domain/vocabulary';
import { VERDICT_COLUMNS } from '../../db/account-tables';
import type { Context } from '../context';
import { findNamedBusiness } from './find-business';

export type Decision =
  /** With `account`, the business is first linked to that account, made by hand. */
  { status: 'active'; account?: string } | { status: 'rejected'; reason: string };

/** The operator's verdict on one rail. `who` is the business's id or its owner's mobile. */
export async function decideBusiness(
  { db, clock }: Context,
  { who, rail }: { who: string; rail: RailName },
  decision: Decision,
): Promise<{ id: string; name: string }> {
  const column = VERDICT_COLUMNS[rail];
  const business = await findNamedBusiness(db, who);
  const account = (decision.status === 'active' && decision.account) || business[column.account];
  // A server with eNACH alone has no UPI account to give, and its businesses still need approval.
  if (decision.status === 'active' && rail === 'enach' && !account) {
    throw new Error(`${business.id} has no eNACH account yet. Link one.`);
  }
  const other = await db
    .selectFrom('businesses')
    .select('id')
    .where(column.account, '=', account)
    .where('id', '!=', business.id)
    .executeTakeFirst();
  if (other) throw new Error(`The account ${account} belongs to the business ${other.id}.`);

  await db
    .updateTable('businesses')
    .set(column.account, account)
    .set(column.status, decision.status)
    .set(column.reason, decision.status === 'rejected' ? decision.reason : null)
    .set(column.at, clock.now())
    // The operator activates eNACH once they have seen that Razorpay has the new bank account.
    .$if(rail === 'enach' && decision.status === 'active', (update) =>
      update.set({ enachAwaitsBank: false }),
    )
    .where('id', '=', business.id)
    .execute();
  return business;
}
