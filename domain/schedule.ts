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

/** A one-time mandate has a single period, whose length only sets how long it stays valid. */
const PERIOD_LENGTH: Record<Frequency, { days: number } | { months: number }> = {
  one_time: { days: 1 },
  daily: { days: 1 },
  weekly: { days: 7 },
  monthly: { months: 1 },
  quarterly: { months: 3 },
  half_yearly: { months: 6 },
  yearly: { months: 12 },
};

/** Counted from the start date, never from the period before: 31 Jan, 28 Feb, 31 Mar. */
export function periodStart({ frequency, startDate }: Schedule, period: number): Day {
  const length = PERIOD_LENGTH[frequency];
  if ('days' in length) return addDays(startDate, period * length.days);
  return addMonths(startDate, period * length.months);
}

/** The period, counted from 0, that holds a day on or after the start date. */
export function periodOf(schedule: Schedule, day: Day): number {
  const { frequency, startDate } = schedule;
  if (frequency === 'one_time') return 0;
  const length = PERIOD_LENGTH[frequency];
  if ('days' in length) return Math.floor(daysBetween(startDate, day) / length.days);
  const [start, end] = [Temporal.PlainDate.from(startDate), Temporal.PlainDate.from(day)];
  const months = (end.year - start.year) * 12 + end.month - start.month;
  const period = Math.floor(months / length.months);
  return periodStart(schedule, period) <= day ? period : period - 1;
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
