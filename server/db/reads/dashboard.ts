import { type DayTotals, NO_TOTALS } from '../../../domain/book/totals';
import { addDays, type Day, dayOf, monthOf } from '../../../domain/calendar';
import { DEFAULT_PAGE_SIZE } from '../../../domain/schemas/queries';
import type { Dashboard } from '../../../domain/schemas/records';
import { listUpcoming, UPCOMING_DAYS } from './debits';
import { hasMandates } from './mandates';
import type { View } from './view';

export async function readDashboard(view: View): Promise<Dashboard> {
  const today = dayOf(view.now);
  const month = monthOf(today);
  const { db, businessId } = view;
  const days = await db
    .selectFrom('dailyTotals')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('day', '>=', month.from)
    .where('day', '<=', addDays(month.to, UPCOMING_DAYS))
    .execute();
  const counted = await db
    .selectFrom('mandateTotals')
    .select('activeMandates')
    .where('businessId', '=', businessId)
    .executeTakeFirst();
  const activeMandates = counted?.activeMandates ?? 0;
  const upcoming = await listUpcoming(view, { limit: DEFAULT_PAGE_SIZE, cursor: null });
  const on = (date: Day): DayTotals => days.find(({ day }) => day === date) ?? NO_TOTALS;
  const thisMonth = (figure: keyof DayTotals): number =>
    days.reduce((sum, totals) => sum + (totals.day <= month.to ? totals[figure] : 0), 0);

  return {
    today,
    todayExpectedPaise: on(today).expectedPaise,
    todayReceivedPaise: on(today).receivedPaise,
    collectedThisMonthPaise: thisMonth('collectedPaise'),
    failedThisMonthPaise: thisMonth('failedPaise'),
    activeMandates,
    hasMandates: activeMandates > 0 || (await hasMandates(view)),
    upcomingDays: Array.from({ length: UPCOMING_DAYS + 1 }, (_, ahead) => {
      const date = addDays(today, ahead);
      return { date, amountPaise: on(date).upcomingPaise, debits: on(date).upcomingDebits };
    }),
    upcoming: upcoming.items,
    upcomingCursor: upcoming.nextCursor,
  };
}
