import { sql } from 'kysely';
import { type DayTotals, NO_TOTALS } from '../../../domain/book/totals';
import { addDays, type Day, dayOf, monthOf } from '../../../domain/calendar';
import { DEFAULT_PAGE_SIZE } from '../../../domain/paging';
import type { Dashboard } from '../../../domain/schemas/records';
import { totalsOver } from './day-totals';
import { listUpcoming, UPCOMING_DAYS } from './debits';
import { sumOf } from './dues';
import { hasMandates } from './mandates';
import { found } from './paging';
import type { View } from './view';

type FiguresNow = Pick<
  Dashboard,
  'overduePaise' | 'withBankPaise' | 'withBankDebits' | 'activeMandates'
>;

async function readFiguresNow({ db, businessId }: View, today: Day): Promise<FiguresNow> {
  const { rows } = await sql<FiguresNow>`
    select ${sumOf('overduePaise', sql`day <= ${today}`)} as overdue_paise,
      ${sumOf('processingPaise')} as with_bank_paise,
      ${sumOf('processingDebits')} as with_bank_debits,
      coalesce((select active_mandates from mandate_totals where business_id = ${businessId}), 0)
        as active_mandates
    from daily_totals where business_id = ${businessId}`.execute(db);
  return found(rows);
}

/** `wantedMonth` is YYYY-MM. It changes only the month's figures: the rest are always today's. */
export async function readDashboard(view: View, wantedMonth: string | null): Promise<Dashboard> {
  const today = dayOf(view.now);
  const month = wantedMonth ?? today.slice(0, 7);
  const ofMonth = await totalsOver(view, monthOf(`${month}-01`));
  const figuresNow = await readFiguresNow(view, today);
  const dates = Array.from({ length: UPCOMING_DAYS }, (_, ahead) => addDays(today, ahead));
  const days = await view.db
    .selectFrom('dailyTotals')
    .selectAll()
    .where('businessId', '=', view.businessId)
    .where('day', 'in', dates)
    .execute();
  const on = (date: Day): DayTotals => days.find(({ day }) => day === date) ?? NO_TOTALS;
  const upcoming = await listUpcoming(view, { limit: DEFAULT_PAGE_SIZE, cursor: null });

  return {
    today,
    todayExpectedPaise: on(today).expectedPaise,
    todayReceivedPaise: on(today).receivedPaise,
    month,
    dueThisMonthPaise: ofMonth.billedPaise,
    outstandingThisMonthPaise: ofMonth.outstandingPaise,
    collectedThisMonthPaise: ofMonth.collectedPaise,
    paidOutsideThisMonthPaise: ofMonth.paidOutsidePaise,
    failedThisMonthPaise: ofMonth.failedPaise,
    ...figuresNow,
    hasMandates: figuresNow.activeMandates > 0 || (await hasMandates(view)),
    upcomingDays: dates.map((date) => ({
      date,
      amountPaise: on(date).upcomingPaise,
      debits: on(date).upcomingDebits,
    })),
    upcoming: upcoming.items,
    upcomingCursor: upcoming.nextCursor,
  };
}
