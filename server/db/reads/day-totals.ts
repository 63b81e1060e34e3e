// Sums of the running totals, which have one row a day whatever the size of the business.
import { sql } from 'kysely';
import { type DayTotals, NO_TOTALS } from '../../../domain/book/totals';
import type { Period } from '../../../domain/calendar';
import { sumOf } from './dues';
import { found } from './paging';
import type { View } from './view';

const FIGURES = sql.join(
  Object.keys(NO_TOTALS).map((name) => sql`${sumOf(name)} as ${sql.ref(name)}`),
);

export async function totalsOver(view: View, { from, to }: Period): Promise<DayTotals> {
  const { rows } = await sql<DayTotals>`
    select ${FIGURES} from daily_totals
    where business_id = ${view.businessId} and day between ${from} and ${to}`.execute(view.db);
  return found(rows);
}
