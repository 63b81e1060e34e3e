import { recordPayment as recordInBooks } from '../../../domain/book/recorded-payments';
import { dayOf } from '../../../domain/calendar';
import type { PaymentRequest } from '../../../domain/schemas/payment-requests';
import type { Context } from '../context';
import { changeCustomerBooks } from './customer-books';

/** Does nothing if `paymentId` exists, so that a request repeated after a crash records it once. */
export function recordPayment(
  context: Context,
  businessId: string,
  customerId: string,
  payment: PaymentRequest,
  paymentId: string,
): Promise<void> {
  const whose = { businessId, customerId, debitId: payment.debitId };
  return changeCustomerBooks(context, whose, async (books, trx) => {
    const earlier = trx.selectFrom('payments').select('id').where('paymentId', '=', paymentId);
    if (await earlier.executeTakeFirst()) return;
    recordInBooks(books, payment, { paymentId, today: dayOf(context.clock.now()) });
  });
}
