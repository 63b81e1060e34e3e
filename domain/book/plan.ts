import { earliest, endOfDay, latest } from '../calendar';
import { hasEnded } from '../mandate-lifecycle';
import { nextSendingTime } from '../sending-hours';
import type { Book, DebitState } from './book';
import { closeRun, dropRetry, failDebit, skipDebit } from './debits';
import { backOff, noticeTime, runTime } from './timing';

/**
 * Brings a debit that is waiting for its run into line with its mandate and the time: it either
 * lapses, or learns when its next step is due. `before` is the status that the mandate has just left.
 */
export function planDebit(book: Book, debit: DebitState, before = book.mandate.status): void {
  const { status } = book.mandate;
  const { runDate } = debit;
  if (runDate === null) return;
  debit.mandateActive = status === 'active';
  if (debit.status === 'processing' || status === 'pending_authorisation') return;
  if (status !== 'active' && debit.retryKind) return dropRetry(book, debit);

  // The collector may be behind, so a lost date is judged by the status under which it was lost.
  const runsAt = runTime(book, debit, runDate);
  if (before === 'paused' && (status === 'active' ? !runsAt : book.today > runDate)) {
    return skipDebit(book, debit, 'paused');
  }
  if (!runsAt && (before === 'active' || status === 'active')) {
    return failDebit(book, debit, 'missed', null);
  }

  if (hasEnded(status)) return closeRun(book, debit, 'remove', book.mandate.endReason ?? 'expired');
  if (!runsAt || status === 'paused') return wakeAt(debit, endOfDay(runDate));
  if (debit.retryKind) debit.nextAttemptAt = runsAt;
  wakeAt(debit, debit.status === 'notified' ? runsAt : noticeTime(book, runDate));
}

function wakeAt(debit: DebitState, time: Date): void {
  // While a worker holds the debit, `dueAt` is its lease. Its report plans the debit again.
  if (!debit.claimed) debit.dueAt = time;
}

/** After a step that could not be taken: try again later, but learn in time that the date is lost. */
export function postponeDebit(book: Book, debit: DebitState): void {
  debit.setbacks += 1;
  planDebit(book, debit);
  if (!debit.dueAt || !debit.runDate || debit.claimed) return;
  const nextTry = nextSendingTime(backOff(book.now, debit.setbacks));
  debit.dueAt = latest(debit.dueAt, earliest(nextTry, endOfDay(debit.runDate)));
}
