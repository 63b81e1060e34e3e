import { DAY_MS, HOUR_MS, later, msIntoDay } from './calendar';

// NPCI bars Autopay traffic in the two gaps. The night is left out so that nobody is woken.
const WINDOWS = [
  { opens: 6 * HOUR_MS, closes: 10 * HOUR_MS },
  { opens: 13 * HOUR_MS, closes: 17 * HOUR_MS },
  { opens: 21.5 * HOUR_MS, closes: 24 * HOUR_MS },
] as const;
const TOMORROW = { opens: DAY_MS + WINDOWS[0].opens, closes: DAY_MS + WINDOWS[0].closes };

const currentOrNextWindow = (ms: number): { opens: number; closes: number } =>
  WINDOWS.find((window) => ms < window.closes) ?? TOMORROW;

/** The instant itself when it is within sending hours, or else their next opening. */
export function nextSendingTime(instant: Date): Date {
  const ms = msIntoDay(instant);
  return later(instant, Math.max(0, currentOrNextWindow(ms).opens - ms));
}

export function isSendingTime(instant: Date): boolean {
  const ms = msIntoDay(instant);
  return ms >= currentOrNextWindow(ms).opens;
}

export function sendingWindowCloses(instant: Date): Date {
  const ms = msIntoDay(instant);
  return later(instant, currentOrNextWindow(ms).closes - ms);
}

export function sendingMsLeftInDay(instant: Date): number {
  const ms = msIntoDay(instant);
  return WINDOWS.reduce(
    (left, window) => left + Math.max(0, window.closes - Math.max(ms, window.opens)),
    0,
  );
}
