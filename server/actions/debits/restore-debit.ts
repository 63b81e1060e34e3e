import { restoreDebit as restoreInBook } from '../../../domain/book/skips';
import { mandateOfOwnDebit } from '../change-books';
import type { Context } from '../context';
import { undoInBooks } from '../payments/undo-in-books';

/** Undoes a Skip, a Paid outside, a write-off, or a skip that a pause caused. */
export async function restoreDebit(
  context: Context,
  businessId: string,
  debitId: string,
): Promise<void> {
  const mandateId = await mandateOfOwnDebit(context, businessId, debitId);
  await undoInBooks(context, businessId, [mandateId], (open) => {
    const { book, debit } = open.debit(mandateId, debitId);
    return [restoreInBook(book, debit)];
  });
}
