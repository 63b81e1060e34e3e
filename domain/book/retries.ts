import { addDays, latest, type Day } from '../calendar';
import { MIN_DEBIT_PAISE } from '../money';
import { Refusal } from '../problems';
import type { FailureReason, MandateStatus, NoRetryReason, RetryKind } from '../vocabulary';
import type { Book, DebitState } from './book';
import { tooEarly } from './changeable';
import { dropRetry, setRunDate } from './debits';
import { outstanding } from './dues';
import { refuseIfHeld } from './guard';
import { note } from './moves';
import { hasNoticeToSpare } from './notices';
import { planDebit } from './plan';
import { earliestRunDate, MAX_ATTEMPTS, type RunConditions } from './timing';
import { mayBePaidUnseen } from './unchecked';

/** Long enough for a salary or a day's takings to come in. */
const AUTOMATIC_RETRY_DAYS = 3;
const MAX_REBOOKINGS = 3;
const PASSING_FAILURES: readonly FailureReason[] = [
  'insufficient_funds',
  'bank_unavailable',
  'limit_exceeded',
];

export interface RetryConditions extends Omit<RunConditions, 'lastFailedAt'> {
  mandateStatus: MandateStatus;
  validUntil: Day;
  noticeToSpare: boolean;
  debit: Pick<
    DebitState,
    | 'attempts'
    | 'retryKind'
    | 'lastFailedAt'
    | 'scheduledDate'
    | 'failureReason'
    | 'outstandingPaise'
  >;
}

/** A refused notice fails a debit days ahead of its date, and the payer owes nothing before then. */
function earliestRetryDate(conditions: RetryConditions): Day {
  const { lastFailedAt, failureReason, scheduledDate } = conditions.debit;
  const lawful = earliestRunDate({ ...conditions, lastFailedAt, failureReason });
  return latest(lawful, scheduledDate);
}

/** Why a failed debit has no Retry, or null when it has. An automatic retry can be brought forward. */
export function whyNoRetry(conditions: RetryConditions): NoRetryReason | null {
  const { debit } = conditions;
  if (debit.failureReason === 'charged_back') return 'charged_back';
  if (debit.attempts >= MAX_ATTEMPTS) return 'attempts_exhausted';
  if (conditions.mandateStatus !== 'active') return 'mandate_not_active';
  if (debit.outstandingPaise < MIN_DEBIT_PAISE) return 'nothing_to_debit';
  if (debit.retryKind === 'manual') return 'retry_booked';
  if (!conditions.noticeToSpare) return 'notices_exhausted';
  return earliestRetryDate(conditions) > conditions.validUntil ? 'past_validity' : null;
}

function conditionsOf(book: Book, debit: DebitState): RetryConditions {
  const { mandate, now, noticeLeadHours } = book;
  const { status: mandateStatus, validUntil, rail } = mandate;
  const owing = { ...debit, outstandingPaise: outstanding(debit) };
  const noticeToSpare = hasNoticeToSpare(book);
  return { mandateStatus, validUntil, noticeToSpare, rail, debit: owing, now, noticeLeadHours };
}

/** A pause does not stand in the way, since it can be lifted. */
export function canBeRetried(book: Book, debit: DebitState): boolean {
  if (debit.status !== 'failed') return false;
  // Notice numbers that are kept for periods to come are freed as those pass.
  const conditions = { ...conditionsOf(book, debit), noticeToSpare: true };
  return whyNoRetry({ ...conditions, mandateStatus: 'active' }) === null;
}

/** The first date from `from` on that no other retry of the mandate has. */
export function firstFreeRetryDate(book: Book, debit: DebitState, from: Day): Day {
  const others = book.loadedDebits.filter((other) => other !== debit && other.retryKind);
  const taken = new Set(others.map((other) => other.runDate));
  let date = from;
  while (taken.has(date)) date = addDays(date, 1);
  return date;
}

function bookRetry(book: Book, debit: DebitState, kind: RetryKind, from: Day): boolean {
  const date = firstFreeRetryDate(book, debit, from);
  if (date > book.mandate.validUntil || !hasNoticeToSpare(book)) return false;

  if (debit.runDate === null || date < debit.runDate) setRunDate(debit, date);
  debit.retryKind = kind;
  note(book, debit, kind === 'manual' ? 'retry_booked' : 'auto_retry_booked');
  planDebit(book, debit);
  return true;
}

export function retryByHand(book: Book, debit: DebitState): void {
  refuseIfHeld(book);
  // A second tap, or a tap as a retry starts, changes nothing.
  if (debit.retryKind === 'manual' || (debit.retryKind && debit.status !== 'failed')) return;
  if (debit.status !== 'failed') {
    throw new Refusal(debit.status === 'processing' ? 'debit_processing' : 'wrong_debit_status');
  }
  const conditions = conditionsOf(book, debit);
  const bar = whyNoRetry(conditions);
  if (bar) throw new Refusal(bar);
  if (mayBePaidUnseen(book)) throw new Refusal('payments_unchecked');
  if (!bookRetry(book, debit, 'manual', earliestRetryDate(conditions))) {
    throw new Refusal('past_validity');
  }
}

/** The merchant has given a failed debit a new date, which is lawful and within validity. */
export function retryOn(book: Book, debit: DebitState, date: Day): void {
  setRunDate(debit, null);
  retryByHand(book, debit);
  // Another retry has that day.
  if (debit.runDate !== date) throw tooEarly('scheduledDate', debit.runDate ?? date);
}

/** One whose notice has gone still runs: the payer has been told, and it is no longer `failed`. */
export function dropAutomaticRetry(book: Book, debit: DebitState): void {
  if (debit.retryKind === 'automatic' && debit.status === 'failed') dropRetry(book, debit);
}

/** Never on a daily mandate, whose next debit is tomorrow, or on eNACH, where each return has a fee. */
export function retryAutomatically(book: Book, debit: DebitState, reason: FailureReason): void {
  const { business, mandate } = book;
  if (!business.autoRetry || mandate.rail !== 'upi' || mandate.frequency === 'daily') return;
  const conditions = conditionsOf(book, debit);
  if (!PASSING_FAILURES.includes(reason) || whyNoRetry(conditions)) return;
  const wanted = addDays(book.today, AUTOMATIC_RETRY_DAYS);
  const lawful = earliestRetryDate(conditions);
  bookRetry(book, debit, 'automatic', latest(wanted, lawful));
}

/** On both rails, since no attempt was made and so no fee is due. Never on a daily mandate. */
export function retryAfterOutage(book: Book, debit: DebitState, wanted: Day): void {
  const { business, mandate } = book;
  if (!business.autoRetry || mandate.frequency === 'daily') return;
  const conditions = conditionsOf(book, debit);
  if (debit.rebookings >= MAX_REBOOKINGS || whyNoRetry(conditions)) return;
  const lawful = earliestRetryDate(conditions);
  if (bookRetry(book, debit, 'automatic', latest(wanted, lawful))) debit.rebookings += 1;
}
