// Dues that no autopay takes. They are `removed` from the start, so they never have a run.
import type { Book, DebitState } from './book';
import { addDebit, closeRun } from './debits';
import { note } from './moves';

export function nextSequenceNo({ loadedDebits }: Book): number {
  return Math.max(0, ...loadedDebits.map((debit) => debit.sequenceNo)) + 1;
}

/** The book holds every debit. */
export function addDueByHand(
  book: Book,
  due: Pick<DebitState, 'id' | 'amountPaise' | 'billLabel' | 'scheduledDate'>,
): DebitState {
  const debit = addDebit(book, { ...due, sequenceNo: nextSequenceNo(book) });
  note(book, debit, 'bill_added', { newPaise: due.amountPaise, newDate: due.scheduledDate });
  closeRun(book, debit, 'remove', 'bill_added');
  return debit;
}
