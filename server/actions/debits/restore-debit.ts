import { restoreDebit as restoreInBook } from '../../../domain/book/skips';
import { changeDebit } from '../change-books';
import type { Context } from '../context';
import { requireCustomer, requireLatestTry } from '../payments/customer-books';

/** Undoes a Skip, a Paid outside, a write-off, or a skip that a pause caused. */
export function restoreDebit(context: Context, businessId: string, debitId: string): Promise<void> {
  return changeDebit(
    context,
    businessId,
    debitId,
    async (book, debit, trx) => {
      await requireCustomer(trx, businessId, book.mandate.customerId);
      restoreInBook(book, debit);
      await requireLatestTry(trx, debit.mandateId, 'counted_in_later_mandate');
    },
    'everything',
  );
}
