import { type Day, startOfDay } from '../../../../domain/calendar';
import type { Language } from '../../../../domain/vocabulary';
import { clockStyle } from '../../../../domain/words/clock-style';

export interface Dates {
  date(day: Day): string;
  time(instant: Date): string;
}

export function datesIn(language: Language): Dates {
  const format = (style: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(`${language}-IN`, { timeZone: 'Asia/Kolkata', ...style });
  const [date, time] = [format({ dateStyle: 'long' }), format(clockStyle(language))];
  return { date: (day) => date.format(startOfDay(day)), time: (instant) => time.format(instant) };
}
