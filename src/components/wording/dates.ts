import { type Day, daysBetween, startOfDay } from '../../../domain/calendar';
import { clockStyle } from '../../../domain/words/clock-style';
import { useAppStatus } from '../app-status';
import { useTranslation } from './use-translation';

const STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  fullDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short', year: 'numeric' },
  moment: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric' },
  shortMoment: { day: 'numeric', month: 'short', hour: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

// Making a formatter takes far longer than using one, and a list formats a date in every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Always as in India, whatever zone the phone is in. */
function formatInstant(instant: Date, language: string, style: Style): string {
  const key = `${language} ${style}`;
  const clock = 'hour' in STYLES[style] && clockStyle(language);
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(`${language}-IN`, {
      ...STYLES[style],
      ...clock,
      timeZone: 'Asia/Kolkata',
    });
  formatters.set(key, formatter);
  // A line may break after a comma, but not inside "5 Feb 2027" or "6:00 am".
  return formatter.format(instant).replace(/([^,]) /g, '$1\u00A0');
}

export interface Dates {
  day: (day: Day, style?: Style) => string;
  /** "Today", "Tomorrow", or the date, with its year only where that is not this year. */
  nearDay: (day: Day) => string;
  moment: (instant: string | number, style?: Style) => string;
}

export function useDates(): Dates {
  const { t, language } = useTranslation();
  const { today } = useAppStatus();
  const day: Dates['day'] = (date, style = 'date') =>
    formatInstant(startOfDay(date), language, style);

  return {
    day,
    nearDay(date) {
      if (date === today) return t('common.today');
      if (today && daysBetween(today, date) === 1) return t('common.tomorrow');
      return day(date, date.slice(0, 4) === today?.slice(0, 4) ? 'dayAndMonth' : 'date');
    },
    moment: (instant, style = 'moment') => formatInstant(new Date(instant), language, style),
  };
}
