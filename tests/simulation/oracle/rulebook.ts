// The rules of collection, written a second time. Nothing in this folder judges by the server's code.
import { DAY_MS, HOUR_MS, indianDay, startOfIndianDay } from '../../../sandbox/time';

export const NOTICE_MS = 24 * HOUR_MS;
export const LEAST_DEBIT_PAISE = 100;
export const REST_MS = { upi: 24 * HOUR_MS, enach: 72 * HOUR_MS, mandate_not_ready: 5 * DAY_MS };
export const PASSING_FAILURES = ['insufficient_funds', 'bank_unavailable', 'limit_exceeded'];
export const ENDED = ['revoked', 'expired', 'completed', 'failed'];

export const MOVES = {
  mandate: {
    new: ['draft'],
    draft: ['pending_authorisation', 'revoked'],
    pending_authorisation: ['active', 'failed', 'revoked'],
    active: ['paused', 'revoked', 'completed', 'expired'],
    paused: ['active', 'revoked', 'completed', 'expired'],
  },
  debit: {
    scheduled: ['notified', 'failed', 'skipped', 'removed', 'succeeded'],
    notified: ['processing', 'scheduled', 'failed', 'skipped', 'removed', 'succeeded'],
    processing: ['succeeded', 'failed', 'notified', 'skipped'],
    failed: ['notified', 'skipped', 'succeeded'],
    skipped: ['scheduled', 'failed', 'removed', 'succeeded'],
    succeeded: ['scheduled', 'failed', 'removed', 'skipped', 'processing'],
    removed: ['succeeded'],
  },
};

export const hourOf = (at) => ((at + 5.5 * HOUR_MS) % DAY_MS) / HOUR_MS;

export function isSendingHour(at) {
  const hour = hourOf(at);
  return (hour >= 6 && hour < 10) || (hour >= 13 && hour < 17) || hour >= 21.5;
}

export const isEnachHour = (at) => hourOf(at) >= 6 && hourOf(at) < 9;

export const plusDays = (day, days) => indianDay(startOfIndianDay(day) + days * DAY_MS);

const MONTHS = { monthly: 1, quarterly: 3, half_yearly: 6, yearly: 12 };

/** The first day of a period, counted from 0. */
export function dateOfPeriod({ frequency, startDate }, period) {
  const months = MONTHS[frequency] * period;
  if (!MONTHS[frequency]) return plusDays(startDate, period * (frequency === 'weekly' ? 7 : 1));
  const [year, month, day] = startDate.split('-').map(Number);
  const sameDay = Date.UTC(year, month - 1 + months, day);
  const monthsEnd = Date.UTC(year, month + months, 0);
  return indianDay(Math.min(sameDay, monthsEnd));
}

/** How many periods have begun by that day. */
export function periodsBy(terms, day) {
  if (terms.frequency === 'one_time') return 1;
  let periods = 0;
  while (dateOfPeriod(terms, periods) <= day) periods += 1;
  return periods;
}

export const periodsIn = (terms) => terms.totalDebits ?? periodsBy(terms, terms.endDate);

export function lastValidDay(terms) {
  if (terms.endDate) return terms.endDate;
  return terms.amountType === 'fixed'
    ? plusDays(dateOfPeriod(terms, periodsIn(terms) - 1), 15)
    : plusDays(dateOfPeriod(terms, periodsIn(terms)), 14);
}
