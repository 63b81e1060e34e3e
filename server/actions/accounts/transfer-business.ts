import type { BusinessRow } from '../../db/account-tables';
import type { Database } from '../../db/database';
import type { Context } from '../context';
import { findNamedBusiness } from './find-business';

/** Whoever is to take over has often signed in already, and got as far as Business Setup. */
async function freeMobile(tx: Database, mobile: string): Promise<void> {
  const owner = await tx
    .selectFrom('owners')
    .leftJoin('businesses', 'businesses.ownerUid', 'owners.id')
    .select(['owners.id', 'businesses.id as businessId'])
    .where('mobile', '=', mobile)
    .forUpdate('owners')
    .executeTakeFirst();
  if (!owner) return;
  if (owner.businessId) throw new Error(`${mobile} already owns the business ${owner.businessId}.`);
  for (const table of ['sessions', 'idempotencyKeys', 'onboardings'] as const) {
    await tx.deleteFrom(table).where('ownerUid', '=', owner.id).execute();
  }
  await tx.deleteFrom('owners').where('id', '=', owner.id).execute();
}

/** The owner's id stays, since the bank account's hash and the providers' progress hang on it. */
export function transferBusiness(
  { db }: Context,
  who: string,
  mobile: string,
): Promise<BusinessRow> {
  return db.transaction().execute(async (tx) => {
    const business = await findNamedBusiness(tx, who);
    const { id, ownerUid } = business;
    await freeMobile(tx, mobile);
    // A sign-in locks this row too, so none that is under way can leave a session behind.
    await tx.updateTable('owners').set({ mobile }).where('id', '=', ownerUid).execute();
    await tx.deleteFrom('sessions').where('ownerUid', '=', ownerUid).execute();
    // The application holds the last owner's own PAN and address.
    await tx
      .updateTable('businesses')
      .set({ enachApplication: null })
      .where('id', '=', id)
      .execute();
    return business;
  });
}
