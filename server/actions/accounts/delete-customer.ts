import { LIVE_STATUSES } from '../../../domain/mandate-lifecycle';
import { Refusal } from '../../../domain/problems';
import type { Context } from '../context';

/** The customer leaves the list. Their row stays, since past mandates show their name. */
export function deleteCustomer(
  { db, clock }: Context,
  businessId: string,
  id: string,
): Promise<void> {
  return db.transaction().execute(async (tx) => {
    // Send takes a share lock on this row, so no mandate goes live between the checks and the change.
    const customer = await tx
      .selectFrom('customers')
      .select('id')
      .where((where) => where.and({ id, businessId, deletedAt: null }))
      .forUpdate()
      .executeTakeFirst();
    if (!customer) throw new Refusal('not_found');

    const mandates = tx
      .selectFrom('mandates')
      .select('mandates.id')
      .where('customerId', '=', id)
      .limit(1);
    if (await mandates.where('status', 'in', LIVE_STATUSES).executeTakeFirst()) {
      throw new Refusal('customer_has_mandate');
    }
    const processing = await mandates
      .innerJoin('debits', 'debits.mandateId', 'mandates.id')
      .where('debits.status', '=', 'processing')
      .executeTakeFirst();
    if (processing) throw new Refusal('customer_has_debit');

    await tx
      .updateTable('customers')
      .set({ deletedAt: clock.now() })
      .where('id', '=', id)
      .execute();
  });
}
