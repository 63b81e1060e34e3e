import type { Book } from './book';
import { failDebit } from './debits';
import { noticeDayStart } from './timing';

/**
 * For an approval that a restore lost. The debits whose notices could have gone by now may have been
 * collected or settled since, so they wait for Retry. The book holds all its dues.
 */
export function missDebitsOfGap(book: Book): void {
  for (const debit of book.loadedDebits) {
    const { status, runDate } = debit;
    if (status === 'scheduled' && runDate && noticeDayStart(book, runDate) <= book.now) {
      failDebit(book, debit, 'missed', null);
    }
  }
}
