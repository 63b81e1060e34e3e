import { Refusal } from '../../../domain/problems';
import type { CustomerRequest } from '../../../domain/schemas/requests';
import type { Context } from '../context';

export async function changeCustomer(
  { db, clock }: Context,
  businessId: string,
  id: string,
  request: CustomerRequest,
): Promise<void> {
  const changed = await db
    .updateTable('customers')
    .set({ ...request, updatedAt: clock.now() })
    .where((where) => where.and({ id, businessId, deletedAt: null }))
    .returning('id')
    .executeTakeFirst();
  if (!changed) throw new Refusal('not_found');
}
