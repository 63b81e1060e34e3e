import type { Insertable } from 'kysely';
import type { CustomerRequest } from '../../../domain/schemas/requests';
import { searchText } from '../../../domain/search/search';
import { gathered } from '../../db/gathered';
import type { Tables } from '../../db/tables';
import type { Context } from '../context';

/** In order, so that two transactions that add the same ones cannot deadlock. */
const addCustomers = gathered((db, customers: Insertable<Tables['customers']>[]) =>
  db
    .insertInto('customers')
    .values(customers.toSorted((one, other) => one.id.localeCompare(other.id)))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute(),
);

/** Does nothing where `id` exists: that is a repeat of the same request. */
export async function createCustomer(
  { db, clock }: Context,
  businessId: string,
  request: CustomerRequest,
  id: string,
): Promise<void> {
  const now = clock.now();
  await addCustomers(db, {
    id,
    businessId,
    ...request,
    searchText: searchText(request.name),
    lastUsedAt: now,
    createdAt: now,
    updatedAt: now,
  });
}
