import { editedFields } from '../../../domain/edits';
import { Refusal } from '../../../domain/problems';
import type { CustomerEdit } from '../../../domain/schemas/edits';
import { searchText } from '../../../domain/search/search';
import type { Context } from '../context';

export async function changeCustomer(
  { db, clock }: Context,
  businessId: string,
  id: string,
  { seen, ...request }: CustomerEdit,
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    const current = await tx
      .selectFrom('customers')
      .selectAll()
      .where((where) => where.and({ id, businessId, deletedAt: null }))
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!current) throw new Refusal('not_found');
    const edited = editedFields(current, request, seen);
    await tx
      .updateTable('customers')
      .set({
        ...edited,
        searchText: searchText(edited.name ?? current.name),
        updatedAt: clock.now(),
      })
      .where('id', '=', id)
      .execute();
  });
}
