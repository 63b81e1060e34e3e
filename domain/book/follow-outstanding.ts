// What a change in the amount owed does to a debit's status, notice and run.
import { type Day, dayOf } from '../calendar';
import { hasEnded } from '../mandate-lifecycle';
import type { HistoryCause, SkipReason } from '../vocabulary';
import { isWithBank } from './attempts';
import type { Book, DebitState, PaymentRow } from './book';
import { closeRun, failDebit, notePaid, setRunDate, skipDebit } from './debits';
import { outstanding } from './dues';
import { isFromProvider, standingRows } from './ledger';
import { moveDebit, note } from './moves';
import { planDebit } from './plan';
import { firstFreeRetryDate } from './retries';
import { earliestRunDate, runTime } from './timing';

const REVERSALS: readonly HistoryCause[] = ['undone', 'charged_back', 'refunded'];

export function followOutstanding(book: Book, debit: DebitState, cause: HistoryCause): void {
  notePaid(book, debit);
  const { status } = debit;
  if (outstanding(debit) === 0) return close(book, debit, cause);
  if (status === 'removed') return note(book, debit, cause);
  if (isWithBank(book, debit)) return awaitBank(book, debit, cause);
  if (status === 'succeeded' || status === 'skipped' || status === 'processing') {
    return reopen(book, debit, cause);
  }
  if (cause === 'charged_back') return failDebit(book, debit, cause, null);
  note(book, debit, cause);
  collectTheRest(book, debit, cause);
}

function skipReasonFor(row: PaymentRow): SkipReason {
  return row.source === 'carried_over' ? 'settled_earlier' : (row.reason ?? 'paid_outside');
}

/** The status tells how the last of it was settled. */
function close(book: Book, debit: DebitState, cause: HistoryCause): void {
  const [last] = standingRows(book, debit);
  if (!last) throw new Error(`Debit ${debit.id} owes nothing, yet has no payment.`);
  if (isFromProvider(last)) return markSucceeded(book, debit, cause);

  const movedToSuccessor = last.source === 'carried_over' && hasEnded(book.mandate.status);
  const keepsStatus = debit.status === 'removed' || (movedToSuccessor && !debit.settledAt);
  if (keepsStatus || isWithBank(book, debit)) note(book, debit, cause);
  else skipDebit(book, debit, skipReasonFor(last), cause);
}

function markSucceeded(book: Book, debit: DebitState, cause: HistoryCause): void {
  if (debit.status === 'succeeded') return note(book, debit, cause);
  const { dueAt } = debit;
  closeRun(book, debit, 'succeed', cause);
  // A later attempt that is still in flight keeps its follow-up, so that its result is not lost.
  if (isWithBank(book, debit)) debit.dueAt = dueAt;
  debit.failureReason = null;
  debit.failureDetail = null;
  debit.skipReason = null;
  debit.settledAt = book.now;
}

/** A debit that another payment had closed goes back to waiting for its attempt's result. */
function awaitBank(book: Book, debit: DebitState, cause: HistoryCause): void {
  if (cause === 'charged_back') debit.failureReason = cause;
  if (debit.status !== 'succeeded') return note(book, debit, cause);
  const { dueAt } = debit;
  moveDebit(book, debit, 'dispute', cause);
  setRunDate(debit, dayOf(debit.attemptedAt ?? book.now));
  debit.dueAt = dueAt;
  debit.settledAt = null;
}

/** It runs as first agreed if its notice can still go in time. Otherwise it waits for Retry. */
function reopen(book: Book, debit: DebitState, cause: HistoryCause): void {
  const { mandate } = book;
  debit.settledAt = null;
  debit.skipReason = null;
  if (cause === 'charged_back') return failDebit(book, debit, cause, null);

  const neverRan = debit.attempts === 0 && debit.failedOn === null;
  const canWait = !mandate.approvedAt || book.today <= debit.scheduledDate;
  if (neverRan && canWait && hasEnded(mandate.status)) {
    return closeRun(book, debit, 'remove', cause);
  }
  if (neverRan && (!mandate.approvedAt || runTime(book, debit, debit.scheduledDate))) {
    moveDebit(book, debit, 'reschedule', cause);
    setRunDate(debit, debit.scheduledDate);
    return planDebit(book, debit);
  }
  failDebit(book, debit, debit.failureReason ?? 'reopened', debit.failureDetail, cause);
}

/** A notice names one amount and one date, so after a change to either a fresh one must go. */
export function voidNotice(book: Book, debit: DebitState, runDate: Day): void {
  const { retryKind } = debit;
  if (debit.status === 'notified') {
    moveDebit(book, debit, retryKind ? 'fail' : 'reschedule', 'notice_void');
  }
  setRunDate(debit, runDate);
  debit.retryKind = retryKind;
}

/** Runs on its date if the fresh notice leaves time, and otherwise on the first lawful day. */
export function collectTheRest(book: Book, debit: DebitState, cause: HistoryCause): void {
  const { retryKind, status } = debit;
  // A scheduled debit has no run only while under ₹1 is left.
  const runDate = debit.runDate ?? (status === 'scheduled' ? debit.scheduledDate : null);
  if (runDate === null) return;
  const wasInTime = runTime(book, debit, runDate) !== null;
  voidNotice(book, debit, runDate);

  if (book.mandate.status === 'active' && !runTime(book, debit, runDate)) {
    if (REVERSALS.includes(cause) && !retryKind) return failDebit(book, debit, 'reopened', null);
    const { lastFailedAt } = debit;
    const lawful = earliestRunDate({
      ...book,
      rail: book.mandate.rail,
      lastFailedAt,
      failureReason: debit.failureReason,
    });
    if (wasInTime) debit.runDate = retryKind ? firstFreeRetryDate(book, debit, lawful) : lawful;
  }
  planDebit(book, debit);
}
