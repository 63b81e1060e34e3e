import type { Book } from '../../../domain/book/book';
import { restorePaused } from '../../../domain/book/skips';
import type { Day } from '../../../domain/calendar';
import type { Database } from '../../db/database';
import { changeMandate } from '../change-books';
import type { Context } from '../context';
import { requireCustomer } from '../payments/customer-books';

export function restorePausedDebits(
  context: Context,
  businessId: string,
  mandateId: string,
  from: Day | null = null,
): Promise<void> {
  const change = async (book: Book, trx: Database): Promise<void> => {
    await requireCustomer(trx, businessId, book.mandate.customerId);
    restorePaused(book, from);
  };
  return changeMandate(context, businessId, mandateId, change, 'everything');
}
