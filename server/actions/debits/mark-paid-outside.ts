import { markPaidOutside as markInBook } from '../../../domain/book/skips';
import { changeDebit } from '../change-books';
import type { Context } from '../context';

/** The customer paid by cash, cheque or transfer, so the debit must never be charged. */
export function markPaidOutside(
  context: Context,
  businessId: string,
  debitId: string,
): Promise<void> {
  return changeDebit(context, businessId, debitId, markInBook);
}
