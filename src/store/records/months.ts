import { addDays, type Day, dayOf, monthOf, type Period } from '../../../domain/calendar';
import type { Business } from '../../../domain/schemas/accounts';

/** A payment can be dated before the business was set up here. */
const FEWEST_MONTHS = 12;

/** The first day of each month since the business was set up, newest first. */
export function monthsToShow({ createdAt }: Pick<Business, 'createdAt'>, today: Day): Day[] {
  const first = monthOf(dayOf(new Date(createdAt))).from;
  const months: Day[] = [];
  let month = monthOf(today).from;
  while (month >= first || months.length < FEWEST_MONTHS) {
    months.push(month);
    month = monthOf(addDays(month, -1)).from;
  }
  return months;
}

/** India's, from April to March. */
export function financialYearOf(day: Day): Period {
  const year = Number(day.slice(0, 4)) - (day.slice(5) < '04' ? 1 : 0);
  return { from: `${year}-04-01`, to: `${year + 1}-03-31` };
}
