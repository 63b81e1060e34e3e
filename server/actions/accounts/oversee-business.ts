// What the operator does to a business, apart from verdicts. No provider's event undoes these.
import type { BusinessRow } from '../../db/account-tables';
import type { Context } from '../context';
import { findNamedBusiness } from './find-business';

async function mark(
  { db }: Context,
  who: string,
  change: Partial<Pick<BusinessRow, 'suspended' | 'bankUnlocked'>>,
): Promise<BusinessRow> {
  const business = await findNamedBusiness(db, who);
  await db.updateTable('businesses').set(change).where('id', '=', business.id).execute();
  return business;
}

/** Also takes back an unlocking that the owner has not used yet. */
export function suspendBusiness(context: Context, who: string): Promise<BusinessRow> {
  return mark(context, who, { suspended: true, bankUnlocked: false });
}

export function unsuspendBusiness(context: Context, who: string): Promise<BusinessRow> {
  return mark(context, who, { suspended: false });
}

/** Good for one change. Collection goes on until the owner makes it. */
export function unlockBank(context: Context, who: string): Promise<BusinessRow> {
  return mark(context, who, { bankUnlocked: true });
}
