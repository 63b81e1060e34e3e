import { DAY_MS, HOUR_MS, later, msIntoDay } from './calendar';

interface Window {
  opens: number;
  closes: number;
}
export type Hours = readonly [Window, ...Window[]];

// NPCI bars Autopay traffic in the two gaps. The night is left out so that nobody is woken.
export const SENDING_HOURS: Hours = [
  { opens: 6 * HOUR_MS, closes: 10 * HOUR_MS },
  { opens: 13 * HOUR_MS, closes: 17 * HOUR_MS },
  { opens: 21.5 * HOUR_MS, closes: 24 * HOUR_MS },
];

/** An eNACH debit presented from 09:00 on is paid a day later than its notice said. */
export const ENACH_DEBIT_HOURS: Hours = [{ opens: 6 * HOUR_MS, closes: 9 * HOUR_MS }];

function currentOrNextWindow(ms: number, hours: Hours): Window {
  const [first] = hours;
  const today = hours.find((window) => ms < window.closes);
  return today ?? { opens: DAY_MS + first.opens, closes: DAY_MS + first.closes };
}

/** The instant itself when it is within the hours, or else their next opening. */
export function nextSendingTime(instant: Date, hours = SENDING_HOURS): Date {
  const ms = msIntoDay(instant);
  return later(instant, Math.max(0, currentOrNextWindow(ms, hours).opens - ms));
}

export function isSendingTime(instant: Date, hours = SENDING_HOURS): boolean {
  const ms = msIntoDay(instant);
  return ms >= currentOrNextWindow(ms, hours).opens;
}

export function sendingWindowCloses(instant: Date, hours = SENDING_HOURS): Date {
  const ms = msIntoDay(instant);
  return later(instant, currentOrNextWindow(ms, hours).closes - ms);
}

export function sendingMsLeftInDay(instant: Date, hours = SENDING_HOURS): number {
  const ms = msIntoDay(instant);
  return hours.reduce(
    (left, window) => left + Math.max(0, window.closes - Math.max(ms, window.opens)),
    0,
  );
}
