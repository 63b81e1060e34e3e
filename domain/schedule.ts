import { Temporal } from 'temporal-polyfill';
import { addDays, daysBetween, type Day } from './calendar';
import type { AmountType, Frequency } from './vocabulary';

export const MAX_DEBITS = 730;
export const MAX_YEARS = 30;
/** A mandate outlives its last debit by this much, which leaves room for retries. */
const RETRY_ROOM_DAYS = 15;

export interface Schedule {
  amountType: AmountType;
  frequency: Frequency;
  startDate: Day;
  endDate?: Day | null;
  totalDebits?: number | null;
}

export function addMonths(day: Day, months: number): Day {
  return Temporal.PlainDate.from(day).add({ months }).toString();
}

/** Counted from the start date, never from the period before: 31 Jan, 28 Feb, 31 Mar. */
export function periodStart({ frequency, startDate }: Schedule, period: number): Day {
  if (frequency === 'monthly') return addMonths(startDate, period);
  return addDays(startDate, frequency === 'weekly' ? period * 7 : period);
}

/** The period, counted from 0, that holds a day on or after the start date. */
export function periodOf(schedule: Schedule, day: Day): number {
  const { frequency, startDate } = schedule;
  if (frequency === 'one_time') return 0;
  if (frequency !== 'monthly') {
    return Math.floor(daysBetween(startDate, day) / (frequency === 'weekly' ? 7 : 1));
  }
  const [start, end] = [Temporal.PlainDate.from(startDate), Temporal.PlainDate.from(day)];
  const months = (end.year - start.year) * 12 + end.month - start.month;
  return periodStart(schedule, months) <= day ? months : months - 1;
}

/** The number of debits, or for a variable mandate the most that it allows. */
export function periodCount(schedule: Schedule): number {
  if (schedule.endDate) return periodOf(schedule, schedule.endDate) + 1;
  return schedule.totalDebits ?? 1;
}

export function lastPeriodStart(schedule: Schedule): Day {
  return periodStart(schedule, periodCount(schedule) - 1);
}

/** A variable mandate schedules nothing: its maximum is a ceiling, never a default. */
export function debitDates(schedule: Schedule): Day[] {
  if (schedule.amountType === 'variable_max') return [];
  return Array.from({ length: periodCount(schedule) }, (_, period) =>
    periodStart(schedule, period),
  );
}

/** The end date that the payer approves. */
export function validUntil(schedule: Schedule): Day {
  if (schedule.endDate) return schedule.endDate;
  const lastDay =
    schedule.amountType === 'fixed'
      ? lastPeriodStart(schedule)
      : addDays(periodStart(schedule, periodCount(schedule)), -1);
  return addDays(lastDay, RETRY_ROOM_DAYS);
}
