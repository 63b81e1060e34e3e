import type { CustomerRequest } from '../../../domain/schemas/requests';
import { searchText } from '../../../domain/search/search';
import type { Context } from '../context';

/** Does nothing where `id` exists: that is a repeat of the same request. */
export async function createCustomer(
  { db, clock }: Context,
  businessId: string,
  request: CustomerRequest,
  id: string,
): Promise<void> {
  const now = clock.now();
  await db
    .insertInto('customers')
    .values({
      id,
      businessId,
      ...request,
      searchText: searchText(request.name),
      lastUsedAt: now,
      createdAt: now,
      updatedAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}
