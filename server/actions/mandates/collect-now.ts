import { addBill } from '../../../domain/book/bills';
import type { Book } from '../../../domain/book/book';
import type { BillRequest } from '../../../domain/schemas/term-changes';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

/** Does nothing if a debit has that `id`, so that a request repeated after a crash makes one. */
export function collectNow(
  context: Context,
  businessId: string,
  mandateId: string,
  bill: BillRequest,
  id: string,
): Promise<void> {
  const add = (book: Book): void => {
    if (!book.loadedDebits.some((debit) => debit.id === id)) addBill(book, { ...bill, id });
  };
  return changeMandate(context, businessId, mandateId, add, 'everything');
}
