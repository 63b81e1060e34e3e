/** A calendar date in India, as YYYY-MM-DD. Such strings compare in date order. */
export type Day = string;

/** Both days are part of it. */
export type Period = Record<'from' | 'to', Day>;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A spreadsheet stores a date as the number of days since this one. */
export const SPREADSHEET_DAY_ZERO: Day = '1899-12-30';

// India keeps one offset all year, so the collector's per-debit sums need no zone database.
const INDIA_OFFSET_MS = 5.5 * HOUR_MS;

/** Writing a date is slow, and the collector asks for the same few many times for each debit. */
const writtenDays = new Map<number, Day>();
const MAX_WRITTEN_DAYS = 10_000;

function utcDay(epochMs: number): Day {
  const dayNo = Math.floor(epochMs / DAY_MS);
  let day = writtenDays.get(dayNo);
  if (day === undefined) {
    if (writtenDays.size === MAX_WRITTEN_DAYS) writtenDays.clear();
    day = new Date(epochMs).toISOString().slice(0, 10);
    writtenDays.set(dayNo, day);
  }
  return day;
}

export function dayOf(instant: Date): Day {
  return utcDay(instant.getTime() + INDIA_OFFSET_MS);
}

export function startOfDay(day: Day): Date {
  return new Date(Date.parse(day) - INDIA_OFFSET_MS);
}

/** The first instant after the day. */
export function endOfDay(day: Day): Date {
  return later(startOfDay(day), DAY_MS);
}

export function msIntoDay(instant: Date): number {
  return (instant.getTime() + INDIA_OFFSET_MS) % DAY_MS;
}

export function addDays(day: Day, days: number): Day {
  return utcDay(Date.parse(day) + days * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function monthOf(day: Day): Period {
  const from = `${day.slice(0, 7)}-01`;
  const nextMonth = `${addDays(from, 31).slice(0, 7)}-01`;
  return { from, to: addDays(nextMonth, -1) };
}

export function later(instant: Date, ms: number): Date {
  return new Date(instant.getTime() + ms);
}

export function latest<Time extends Date | Day>(first: Time, second: Time): Time {
  return first > second ? first : second;
}

export function earliest<Time extends Date | Day>(first: Time, second: Time): Time {
  return first < second ? first : second;
}
