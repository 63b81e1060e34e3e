import { sql } from 'kysely';
import { type DayTotals, NO_TOTALS } from '../../../domain/book/totals';
import { addDays, type Day, dayOf, monthOf } from '../../../domain/calendar';
import { DEFAULT_PAGE_SIZE } from '../../../domain/schemas/queries';
import type { Dashboard } from '../../../domain/schemas/records';
import { listUpcoming, UPCOMING_DAYS } from './debits';
import { found } from './paging';
import type { View } from './view';

type MandateCounts = Pick<Dashboard, 'activeMandates' | 'hasMandates'>;

async function countMandates({ db, businessId }: View): Promise<MandateCounts> {
  const { rows } = await sql<MandateCounts>`select
    coalesce((select active_mandates from mandate_totals where business_id = ${businessId}), 0)
      as active_mandates,
    exists (select from mandates where business_id = ${businessId}) as has_mandates`.execute(db);
  return found(rows);
}

export async function readDashboard(view: View): Promise<Dashboard> {
  const today = dayOf(view.now);
  const month = monthOf(today);
  const [days, counts, upcoming] = await Promise.all([
    view.db
      .selectFrom('dailyTotals')
      .selectAll()
      .where('businessId', '=', view.businessId)
      .where('day', '>=', month.from)
      .where('day', '<=', addDays(month.to, UPCOMING_DAYS))
      .execute(),
    countMandates(view),
    listUpcoming(view, { limit: DEFAULT_PAGE_SIZE, cursor: null }),
  ]);
  const on = (date: Day): DayTotals => days.find(({ day }) => day === date) ?? NO_TOTALS;
  const thisMonth = (figure: keyof DayTotals): number =>
    days.reduce((sum, totals) => sum + (totals.day <= month.to ? totals[figure] : 0), 0);

  return {
    today,
    todayExpectedPaise: on(today).expectedPaise,
    todayReceivedPaise: on(today).receivedPaise,
    collectedThisMonthPaise: thisMonth('collectedPaise'),
    failedThisMonthPaise: thisMonth('failedPaise'),
    ...counts,
    upcomingDays: Array.from({ length: UPCOMING_DAYS + 1 }, (_, ahead) => {
      const date = addDays(today, ahead);
      return { date, amountPaise: on(date).upcomingPaise, debits: on(date).upcomingDebits };
    }),
    upcoming: upcoming.items,
    upcomingCursor: upcoming.nextCursor,
  };
}
