import type { Due } from '../allocation';
import type { Day } from '../calendar';
import { isWithBank } from './attempts';
import type { Book, DebitState } from './book';
import { holdsDues, outstanding } from './dues';
import { isSwallowedBy, outlivesBreak } from './plan';

export interface OpenDue extends Due {
  book: Book;
  debit: DebitState;
}

/** It falls before the day on which a pause ends, and is no bill and no arrear. */
export function fallsInPause(pausedUntil: Day | null, debit: DebitState): boolean {
  if (!pausedUntil || debit.countedOverdue || debit.status === 'processing') return false;
  return isSwallowedBy(pausedUntil, debit) && !outlivesBreak(debit);
}

/** The pause will skip it, unless the merchant resumes early. Money put on it would be a gift. */
export function willBeSkipped(book: Book, debit: DebitState): boolean {
  return fallsInPause(book.mandate.pausedUntil, debit) && !isWithBank(book, debit);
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
        willBeSkipped: willBeSkipped(book, debit),
      })),
  );
}
