import {
  addDays,
  type Day,
  DAY_MS,
  dayOf,
  HOUR_MS,
  later,
  latest,
  MINUTE_MS,
  startOfDay,
} from '../calendar';
import {
  ENACH_DEBIT_HOURS,
  type Hours,
  nextSendingTime,
  SENDING_HOURS,
  sendingMsLeftInDay,
} from '../sending-hours';
import type { FailureReason, RailName } from '../vocabulary';
import type { Book, DebitState } from './book';

export const MAX_ATTEMPTS = 3;
/** Razorpay asks for three days between eNACH tries. */
const RETRY_GAP_MS: Record<RailName, number> = { upi: DAY_MS, enach: 3 * DAY_MS };
/** And for five after a bank has not yet set a new mandate up. */
const NOT_READY_GAP_MS = 5 * DAY_MS;
const DEBIT_HOURS: Record<RailName, Hours> = { upi: SENDING_HOURS, enach: ENACH_DEBIT_HOURS };
/** A date is promised only if this much of its sending hours is left, so that a delay won't miss it. */
const SPARE_MS = HOUR_MS;

/** How soon an ending that had to wait is looked at again. */
export const ENDING_RECHECK_MS = 10 * MINUTE_MS;

export function noticeLeadMs({ noticeLeadHours }: Pick<Book, 'noticeLeadHours'>): number {
  return noticeLeadHours * HOUR_MS;
}

/** A day ahead of the legal minimum, which leaves time to try again: two days before, by default. */
export function noticeDayStart({ noticeLeadHours }: Book, runDate: Day): Date {
  const daysAhead = Math.ceil(noticeLeadHours / 24) + 1;
  return startOfDay(addDays(runDate, -daysAhead));
}

export function noticeTime(book: Book, runDate: Day): Date {
  return nextSendingTime(latest(book.now, noticeDayStart(book, runDate)));
}

interface LastFailure {
  lastFailedAt: Date | null;
  failureReason?: FailureReason | null;
}

export function retryGapMs(rail: RailName, { failureReason }: LastFailure): number {
  return failureReason === 'mandate_not_ready' ? NOT_READY_GAP_MS : RETRY_GAP_MS[rail];
}

/** The bank's five days to set the mandate up are still running. */
export function awaitsBankSetUp(
  { now }: Book,
  { failureReason, lastFailedAt }: LastFailure,
): boolean {
  if (failureReason !== 'mandate_not_ready' || !lastFailedAt) return false;
  return now < later(lastFailedAt, NOT_READY_GAP_MS);
}

function afterRetryGap(instant: Date, rail: RailName, failure: LastFailure): Date {
  const { lastFailedAt } = failure;
  return lastFailedAt ? latest(instant, later(lastFailedAt, retryGapMs(rail, failure))) : instant;
}

/** A notice that has gone, but too late for its rail's hours, is still honoured on its date. */
export function debitHours(book: Book, { status, noticeSentAt, noticeDate }: DebitState): Hours {
  const hours = DEBIT_HOURS[book.mandate.rail];
  if ((status !== 'notified' && status !== 'processing') || !noticeSentAt) return hours;
  const oldEnough = later(noticeSentAt, noticeLeadMs(book));
  const isTooLate = dayOf(oldEnough) === noticeDate && sendingMsLeftInDay(oldEnough, hours) === 0;
  return isTooLate ? SENDING_HOURS : hours;
}

/** When the debit will run on `runDate`, or null if it no longer lawfully can. */
export function runTime(book: Book, debit: DebitState, runDate: Day): Date | null {
  const noticeAt = (debit.status === 'notified' && debit.noticeSentAt) || noticeTime(book, runDate);
  const opens = latest(latest(book.now, startOfDay(runDate)), later(noticeAt, noticeLeadMs(book)));
  const time = nextSendingTime(
    afterRetryGap(opens, book.mandate.rail, debit),
    debitHours(book, debit),
  );
  return dayOf(time) === runDate && runDate <= book.mandate.validUntil ? time : null;
}

export interface RunConditions extends LastFailure {
  now: Date;
  noticeLeadHours: number;
  rail: RailName;
}

/** The first date that can be promised for a debit whose notice has not gone yet. */
export function earliestRunDate(conditions: RunConditions): Day {
  const noticeOldEnough = later(nextSendingTime(conditions.now), noticeLeadMs(conditions));
  const time = afterRetryGap(noticeOldEnough, conditions.rail, conditions);
  const msLeft = sendingMsLeftInDay(time, DEBIT_HOURS[conditions.rail]);
  return addDays(dayOf(time), msLeft < SPARE_MS ? 1 : 0);
}

/** One minute for the first wait, doubling with each further one. */
export function backOff(now: Date, waits: number, longestMs = 30 * MINUTE_MS): Date {
  return later(now, Math.min(MINUTE_MS * 2 ** Math.max(0, waits - 1), longestMs));
}
