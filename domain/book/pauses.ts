// Neither rail lets a merchant pause, so a pause is simply our sending nothing.
import type { Day } from '../calendar';
import { Refusal } from '../problems';
import type { Book } from './book';
import { pastValidity } from './changeable';
import { moveMandate, note, statusAfter } from './moves';
import { noticeDayStart } from './timing';

/** `until` is the first day on which debits run again. On a paused mandate it replaces that day. */
export function pause(book: Book, until: Day | null): void {
  const { mandate } = book;
  if (until === null) return moveMandate(book, 'pause', 'paused');
  const isPaused = mandate.status === 'paused';
  if (!isPaused) statusAfter(book, 'pause');
  if (until === mandate.pausedUntil) return;
  if (until <= book.today) throw new Refusal('date_not_future', 'until');
  if (until > mandate.validUntil) throw pastValidity(mandate.validUntil);

  mandate.pausedUntil = until;
  mandate.updatedAt = book.now;
  if (isPaused) note(book, null, 'paused', { newDate: until });
  else moveMandate(book, 'pause', 'paused', { newDate: until });
}

export function resume(book: Book): void {
  moveMandate(book, 'resume', 'resumed');
  book.mandate.pausedUntil = null;
}

/** In time for the notice of the day that it names. Null for a pause that names none. */
export function pauseEnd(book: Book): Date | null {
  const { status, pausedUntil } = book.mandate;
  return status === 'paused' && pausedUntil ? noticeDayStart(book, pausedUntil) : null;
}

/** `pausedUntil` stays until the book is closed, which skips the debits dated before it. */
export function endPauseIfDue(book: Book): void {
  const end = pauseEnd(book);
  if (end && end <= book.now) moveMandate(book, 'resume', 'pause_ended');
}
