import type { Book } from '../../../domain/book/book';
import { Refusal } from '../../../domain/problems';
import type { Database } from '../../db/database';
import { wasTriedAgain } from '../../db/reads/successors';
import { changeBooks } from '../change-books';
import type { Context } from '../context';

/** Nothing is entered for a deleted customer, whose dues are written off for good. */
export async function requireCustomer(db: Database, businessId: string, id: string): Promise<void> {
  const customer = await db
    .selectFrom('customers')
    .select('id')
    .where((where) => where.and({ id, businessId, deletedAt: null }))
    .executeTakeFirst();
  if (!customer) throw new Refusal('not_found');
}

/** The later try at a sale allows for the money on an earlier one, so that one takes no more. */
export async function requireLatestTry(db: Database, mandateId: string): Promise<void> {
  const earlier = db
    .selectFrom('mandates')
    .select('id')
    .where('id', '=', mandateId)
    .where(wasTriedAgain);
  if (await earlier.executeTakeFirst()) throw new Refusal('already_replaced');
}

export async function mandateIdsOf(
  db: Database,
  businessId: string,
  customerId: string,
): Promise<string[]> {
  await requireCustomer(db, businessId, customerId);
  const mandates = db.selectFrom('mandates').select('id').where('customerId', '=', customerId);
  return (await mandates.execute()).map(({ id }) => id);
}

/** Locks all of a customer's books at once, each with all its dues and the debit that is named. */
export async function changeCustomerBooks(
  context: Context,
  whose: { businessId: string; customerId: string; debitId?: string | null },
  change: (books: Book[], trx: Database) => Promise<void>,
): Promise<void> {
  const { businessId, customerId, debitId } = whose;
  const mandateIds = await mandateIdsOf(context.db, businessId, customerId);
  const keys = mandateIds.map((mandateId) => ({ mandateId, debitId, holding: 'dues' as const }));
  await changeBooks(context, keys, (open, trx) => change(open.all, trx));
}
