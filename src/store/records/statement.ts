import { addDays, type Day, dayOf, MINUTE_MS, monthOf } from '../../../domain/calendar';
import type { Business } from '../../../domain/schemas/records';
import { request } from '../api/request';
import { currentLanguage } from '../language/language';

/** The first day of each month since the business was set up, newest first. */
export function statementMonths({ createdAt }: Pick<Business, 'createdAt'>, today: Day): Day[] {
  const first = monthOf(dayOf(new Date(createdAt))).from;
  const months: Day[] = [];
  let month = monthOf(today).from;
  do {
    months.push(month);
    month = monthOf(addDays(month, -1)).from;
  } while (month >= first);
  return months;
}

export async function readStatement(month: Day): Promise<{ name: string; blob: Blob }> {
  const blob = await request<Blob>('/statement.csv', {
    query: { ...monthOf(month), lang: currentLanguage() },
    as: 'blob',
    timeoutMs: 2 * MINUTE_MS,
  });
  return { name: `statement-${month.slice(0, 7)}.csv`, blob };
}
