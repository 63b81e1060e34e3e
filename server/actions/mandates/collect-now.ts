import { addBill } from '../../../domain/book/bills';
import type { Book } from '../../../domain/book/book';
import { isCollectedByHand } from '../../../domain/book/changeable';
import type { BillRequest } from '../../../domain/schemas/term-changes';
import type { Database } from '../../db/database';
import { changeMandate } from '../change-books';
import type { Context } from '../context';
import { requireCustomer } from '../payments/customer-books';

/** Does nothing if a debit has that `id`, so that a request repeated after a crash makes one. */
export function collectNow(
  context: Context,
  businessId: string,
  mandateId: string,
  bill: BillRequest,
  id: string,
): Promise<void> {
  const add = async (book: Book, trx: Database): Promise<void> => {
    if (book.loadedDebits.some((debit) => debit.id === id)) return;
    const { mandate } = book;
    // Such a mandate has ended, so its customer may have been deleted.
    if (isCollectedByHand(mandate)) await requireCustomer(trx, businessId, mandate.customerId);
    addBill(book, { ...bill, id });
  };
  return changeMandate(context, businessId, mandateId, add, 'everything');
}
