import { markPaidOutside as markInBook } from '../../../domain/book/skips';
import { changeDebit } from '../change-books';
import type { Context } from '../context';
import { requireLatestTry } from '../payments/customer-books';

/** The customer paid by cash, cheque or transfer, so the debit must never be charged. */
export function markPaidOutside(
  context: Context,
  businessId: string,
  debitId: string,
): Promise<void> {
  return changeDebit(context, businessId, debitId, async (book, debit, trx) => {
    await requireLatestTry(trx, debit.mandateId);
    markInBook(book, debit);
  });
}
