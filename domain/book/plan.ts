import { type Day, earliest, endOfDay, latest } from '../calendar';
import { hasEnded } from '../mandate-lifecycle';
import { MIN_DEBIT_PAISE } from '../money';
import { nextSendingTime } from '../sending-hours';
import type { Book, DebitState } from './book';
import { closeRun, dropRetry, failDebit, setRunDate, skipDebit } from './debits';
import { outstanding } from './dues';
import { addRow } from './ledger';
import { backOff, noticeTime, runTime } from './timing';

/**
 * Brings a debit that is waiting for its run into line with its mandate and the time: it either
 * lapses, or learns when its next step is due. `before` is the status that the mandate has just left.
 */
export function planDebit(book: Book, debit: DebitState, before = book.mandate.status): void {
  const { status, pausedUntil } = book.mandate;
  const { runDate } = debit;
  if (runDate === null) return;
  debit.mandateActive = status === 'active';
  if (debit.status === 'processing' || status === 'pending_authorisation') return;
  if (status !== 'active' && debit.retryKind) return dropRetry(book, debit);

  const runsAt = runTime(book, debit, runDate);
  const isTooSmall = outstanding(debit) < MIN_DEBIT_PAISE;
  // The collector may be behind, so a lost date is judged by the status under which it was lost.
  const isPast = book.today > runDate;
  const isInPause = pausedUntil ? isSwallowedBy(pausedUntil, debit) : !runsAt;
  const swallowedByPause = before === 'paused' && isInPause && (status === 'active' || isPast);
  // With no collector, a pause can outlast the day that it names.
  const outlastedPause = before === 'paused' && isPast;
  const missedWhileActive =
    !runsAt && (before === 'active' || status === 'active' || outlastedPause);
  const isSuspended = book.hold === 'suspension' || debit.stalledBy === 'suspension';

  if (isTooSmall) return debit.retryKind ? dropRetry(book, debit) : setRunDate(debit, null);
  if (swallowedByPause) return passOver(book, debit, 'paused');
  if (missedWhileActive && isSuspended) {
    return debit.retryKind ? dropRetry(book, debit) : passOver(book, debit, 'suspended');
  }
  if (missedWhileActive) return failDebit(book, debit, 'missed', null);
  if (hasEnded(status)) return closeRun(book, debit, 'remove', book.mandate.endReason ?? 'expired');

  if (!runsAt || status === 'paused') {
    debit.dueAt = endOfDay(runDate);
    return;
  }
  if (debit.retryKind) debit.nextAttemptAt = runsAt;
  debit.dueAt =
    debit.status === 'notified'
      ? latest(runsAt, debit.payingUntil ?? runsAt)
      : noticeTime(book, runDate);
}

export function isSwallowedBy(pausedUntil: Day, { runDate }: DebitState): boolean {
  return runDate !== null && runDate < pausedUntil;
}

/** A break lets off a period's fee. An invoice or a levy is owed whenever it is collected. */
export const outlivesBreak = ({ billLabel }: DebitState): boolean => billLabel !== null;

/** A bill waits for Retry. Anything else is waived, which the merchant can undo. */
function passOver(book: Book, debit: DebitState, reason: 'paused' | 'suspended'): void {
  if (outlivesBreak(debit)) return failDebit(book, debit, 'missed', null);
  addRow(book, debit, { source: 'waived', amountPaise: outstanding(debit), reason });
  skipDebit(book, debit, reason);
}

/** After a step that could not be taken: try again later, but learn in time that the date is lost. */
export function postponeDebit(book: Book, debit: DebitState): void {
  debit.waits += 1;
  planDebit(book, debit);
  if (!debit.dueAt || !debit.runDate) return;
  const nextTry = nextSendingTime(backOff(book.now, debit.waits));
  debit.dueAt = latest(debit.dueAt, earliest(nextTry, endOfDay(debit.runDate)));
}
