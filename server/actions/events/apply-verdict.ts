import type { KycEvent, RailEvent } from '../../../domain/rail-events';
import type { RailName } from '../../../domain/vocabulary';
import { VERDICT_COLUMNS } from '../../db/account-tables';
import type { Database } from '../../db/database';

/** Returns false while no business has that account. An older verdict never undoes a newer one. */
export async function applyVerdict(
  trx: Database,
  rail: RailName,
  event: RailEvent & KycEvent,
): Promise<boolean> {
  const columns = VERDICT_COLUMNS[rail];
  const business = await trx
    .selectFrom('businesses')
    .select(['id', 'enachAwaitsBank', `${columns.at} as newestAt`])
    .where(columns.account, '=', event.account)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!business) return false;

  const at = new Date(event.at);
  if (business.newestAt && business.newestAt > at) return true;
  const approved = event.verdict === 'approved';
  // That approval is of the old bank account.
  if (approved && rail === 'enach' && business.enachAwaitsBank) return true;
  await trx
    .updateTable('businesses')
    .set(columns.status, approved ? 'active' : 'rejected')
    .set(columns.reason, approved ? null : event.detail)
    .set(columns.at, at)
    .where('id', '=', business.id)
    .execute();
  return true;
}
