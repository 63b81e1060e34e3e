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
import { nextSendingTime, sendingMsLeftInDay } from '../sending-hours';
import type { RailName } from '../vocabulary';
import type { Book, DebitState } from './book';

export const MAX_ATTEMPTS = 3;
/** Razorpay asks for three days between eNACH tries. */
export const RETRY_GAP_MS: Record<RailName, number> = { upi: DAY_MS, enach: 3 * DAY_MS };
/** A date is promised only if this much of its sending hours is left, so that a delay won't miss it. */
const SPARE_MS = HOUR_MS;

/** How soon an ending that had to wait is looked at again. */
export const ENDING_RECHECK_MS = 10 * MINUTE_MS;

export function noticeLeadMs({ noticeLeadHours }: Pick<Book, 'noticeLeadHours'>): number {
  return noticeLeadHours * HOUR_MS;
}

/** A day ahead of the legal minimum, which leaves time to try again: two days before, by default. */
export function noticeTime(book: Book, runDate: Day): Date {
  const daysAhead = Math.ceil(book.noticeLeadHours / 24) + 1;
  return nextSendingTime(latest(book.now, startOfDay(addDays(runDate, -daysAhead))));
}

function afterRetryGap(instant: Date, rail: RailName, lastFailedAt: Date | null): Date {
  return lastFailedAt ? latest(instant, later(lastFailedAt, RETRY_GAP_MS[rail])) : instant;
}

/** When the debit will run on `runDate`, or null if it no longer lawfully can. */
export function runTime(book: Book, debit: DebitState, runDate: Day): Date | null {
  const noticeAt = (debit.status === 'notified' && debit.noticeSentAt) || noticeTime(book, runDate);
  const opens = latest(latest(book.now, startOfDay(runDate)), later(noticeAt, noticeLeadMs(book)));
  const time = nextSendingTime(afterRetryGap(opens, book.mandate.rail, debit.lastFailedAt));
  return dayOf(time) === runDate && runDate <= book.mandate.validUntil ? time : null;
}

export interface RunConditions {
  now: Date;
  noticeLeadHours: number;
  rail: RailName;
  lastFailedAt: Date | null;
}

/** The first date that can be promised for a debit whose notice has not gone yet. */
export function earliestRunDate(conditions: RunConditions): Day {
  const noticeOldEnough = later(nextSendingTime(conditions.now), noticeLeadMs(conditions));
  const time = afterRetryGap(noticeOldEnough, conditions.rail, conditions.lastFailedAt);
  return addDays(dayOf(time), sendingMsLeftInDay(time) < SPARE_MS ? 1 : 0);
}

/** One minute for the first wait, doubling with each further one. */
export function backOff(now: Date, waits: number, longestMs = 30 * MINUTE_MS): Date {
  return later(now, Math.min(MINUTE_MS * 2 ** Math.max(0, waits - 1), longestMs));
}
