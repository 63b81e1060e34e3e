import { Refusal } from '../../../domain/problems';
import type { CustomerRequest } from '../../../domain/schemas/requests';
import { searchText } from '../../../domain/search/search';
import type { Context } from '../context';

export async function changeCustomer(
  { db, clock }: Context,
  businessId: string,
  id: string,
  request: CustomerRequest,
): Promise<void> {
  const changed = await db
    .updateTable('customers')
    .set({ ...request, searchText: searchText(request.name), updatedAt: clock.now() })
    .where((where) => where.and({ id, businessId, deletedAt: null }))
    .returning('id')
    .executeTakeFirst();
  if (!changed) throw new Refusal('not_found');
}
