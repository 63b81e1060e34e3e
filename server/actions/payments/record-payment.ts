import { recordPayment as recordInBooks } from '../../../domain/book/recorded-payments';
import { dayOf } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import type { PaymentRequest } from '../../../domain/schemas/payment-requests';
import type { Context } from '../context';
import { changeCustomerBooks, requireLatestTry } from './customer-books';

async function requireOwn(
  { db }: Context,
  businessId: string,
  table: 'mandates' | 'debits',
  id: string | null,
): Promise<void> {
  if (!id) return;
  const own = db
    .selectFrom(table)
    .select('id')
    .where((where) => where.and({ id, businessId }));
  if (!(await own.executeTakeFirst())) throw new Refusal('not_found');
}

/** Does nothing if `paymentId` exists, so that a request repeated after a crash records it once. */
export async function recordPayment(
  context: Context,
  businessId: string,
  customerId: string,
  payment: PaymentRequest,
  paymentId: string,
): Promise<void> {
  await requireOwn(context, businessId, 'mandates', payment.mandateId);
  await requireOwn(context, businessId, 'debits', payment.debitId);
  const whose = { businessId, customerId, debitId: payment.debitId };
  return changeCustomerBooks(context, whose, async (books, trx) => {
    const earlier = trx.selectFrom('payments').select('id').where('paymentId', '=', paymentId);
    if (await earlier.executeTakeFirst()) return;
    const chosen = books.find(
      ({ mandate, loadedDebits }) =>
        mandate.id === payment.mandateId || loadedDebits.some(({ id }) => id === payment.debitId),
    );
    if (chosen) await requireLatestTry(trx, chosen.mandate.id);
    recordInBooks(books, payment, { paymentId, today: dayOf(context.clock.now()) });
  });
}
