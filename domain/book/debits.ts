// A debit's birth, and the ways in which its run is closed.
import type { Day } from '../calendar';
import type { DebitStep } from '../debit-lifecycle';
import type { FailureReason, HistoryCause, SkipReason } from '../vocabulary';
import type { Book, DebitState } from './book';
import { outstanding } from './dues';
import { rowsOf } from './ledger';
import { moveDebit, note } from './moves';
import { periodOfDebit } from './periods';
import { awaitsBankSetUp } from './timing';

const SPENDS_NO_ATTEMPT: readonly FailureReason[] = ['missed', 'notice_refused', 'reopened'];

type NewDebit = Pick<DebitState, 'id' | 'sequenceNo' | 'scheduledDate' | 'amountPaise'> &
  Partial<Pick<DebitState, 'countsOn' | 'billLabel'>>;

export function addDebit(book: Book, fields: NewDebit): DebitState {
  const debit: DebitState = {
    countsOn: null,
    billLabel: null,
    ...fields,
    mandateId: book.mandate.id,
    businessId: book.mandate.businessId,
    status: 'scheduled',
    attempts: 0,
    runDate: fields.scheduledDate,
    mandateActive: false,
    mandateRail: book.mandate.rail,
    paymentRows: 0,
    paidPaise: 0,
    waivedPaise: 0,
    carriedPaise: 0,
    refundingPaise: 0,
    payingUntil: null,
    failedOn: null,
    missedOn: null,
    outstandingPaise: fields.amountPaise,
    overpaidPaise: 0,
    holdsDues: false,
    overdueFrom: null,
    countedOverdue: false,
    noticeNo: null,
    noticeRef: null,
    noticeSentAt: null,
    noticeDate: null,
    noticeAmountPaise: null,
    attemptedAt: null,
    lastFailedAt: null,
    providerPaymentRef: null,
    settledAt: null,
    failureReason: null,
    failureDetail: null,
    retryKind: null,
    nextAttemptAt: null,
    skipReason: null,
    dismissed: false,
    dueAt: null,
    waits: 0,
    stalledBy: null,
    rebookings: 0,
  };
  book.loadedDebits.push(debit);
  return debit;
}

/** Forgets the notice of the run before, so that a late answer to it is ignored. */
export function setRunDate(debit: DebitState, runDate: Day | null): void {
  debit.runDate = runDate;
  debit.noticeNo = null;
  debit.retryKind = null;
  debit.nextAttemptAt = null;
  debit.dueAt = null;
  debit.waits = 0;
  debit.stalledBy = null;
}

export function closeRun(
  book: Book,
  debit: DebitState,
  step: DebitStep,
  cause: HistoryCause,
): void {
  moveDebit(book, debit, step, cause);
  setRunDate(debit, null);
}

export function failDebit(
  book: Book,
  debit: DebitState,
  reason: FailureReason,
  detail: string | null,
  cause: HistoryCause = reason,
): void {
  const neverLeft = cause === 'missed' && debit.status !== 'processing';
  if (neverLeft && debit.runDate === book.today) debit.missedOn = book.today;
  closeRun(book, debit, 'fail', cause);
  debit.failedOn ??= book.today;
  debit.dismissed = false;
  // The longer wait hangs on that reason, so it stays until the wait is over.
  if (SPENDS_NO_ATTEMPT.includes(reason) && awaitsBankSetUp(book, debit)) return;
  // Whatever else befalls it, a debit that the payer has disputed is never debited again.
  const wasChargedBack = rowsOf(book, debit).some(({ kind }) => kind === 'chargeback');
  debit.failureReason = wasChargedBack ? 'charged_back' : reason;
  debit.failureDetail = detail;
}

/** The debit goes back to `failed`, with the reason that it had. */
export function dropRetry(book: Book, debit: DebitState): void {
  if (debit.status === 'failed') note(book, debit, 'retry_dropped');
  else moveDebit(book, debit, 'fail', 'retry_dropped');
  setRunDate(debit, null);
}

/** A bill is never the last debit, since another may follow it in the same period. */
export function notePaid({ mandate }: Book, debit: DebitState): void {
  if (debit.billLabel !== null || periodOfDebit(mandate, debit) < mandate.periodCount - 1) return;
  mandate.lastDebitPaid = outstanding(debit) === 0 && debit.paidPaise > 0;
}

/** Closes a debit that owes nothing more, although no provider collected the last of it. */
export function skipDebit(
  book: Book,
  debit: DebitState,
  reason: SkipReason,
  cause: HistoryCause = reason,
): void {
  closeRun(book, debit, 'settle', cause);
  debit.skipReason = reason;
  debit.settledAt = null;
}
