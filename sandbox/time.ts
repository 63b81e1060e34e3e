export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** India has one zone and no daylight saving. */
const INDIA_OFFSET_MS = 5.5 * HOUR_MS;

export function iso(at: number): string {
  return new Date(at).toISOString();
}

export function unixSeconds(at: number): number {
  return Math.floor(at / SECOND_MS);
}

/** `YYYY-MM-DD HH:MM:SS` in India. */
export function indianTime(at: number): string {
  return iso(at + INDIA_OFFSET_MS)
    .slice(0, 19)
    .replace('T', ' ');
}

/** `YYYY-MM-DD` in India. */
export function indianDay(at: number): string {
  return iso(at + INDIA_OFFSET_MS).slice(0, 10);
}

export function startOfIndianDay(day: string): number {
  return Date.parse(day) - INDIA_OFFSET_MS;
}

/** NPCI bars Autopay calls from 10:00 to 13:00 and from 17:00 to 21:30. */
export function isPeakHour(at: number): boolean {
  const hour = ((at + INDIA_OFFSET_MS) % DAY_MS) / HOUR_MS;
  return (hour >= 10 && hour < 13) || (hour >= 17 && hour < 21.5);
}
