import type { Due } from '../allocation';
import { isWithBank } from './attempts';
import type { Book, DebitState } from './book';
import { holdsDues, outstanding } from './dues';

export interface OpenDue extends Due {
  book: Book;
  debit: DebitState;
}

/** The debits on which something can be entered. One that is with the bank is passed over. */
export function openDues(books: readonly Book[]): OpenDue[] {
  return books.flatMap((book) =>
    book.loadedDebits
      .filter((debit) => outstanding(debit) > 0 && !isWithBank(book, debit))
      .map((debit) => ({
        book,
        debit,
        id: debit.id,
        scheduledDate: debit.scheduledDate,
        outstandingPaise: outstanding(debit),
        holdsDues: holdsDues(book.mandate),
      })),
  );
}
