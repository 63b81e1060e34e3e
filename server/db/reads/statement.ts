// What a statement is made of. Its rows come in chunks, each a query of its own, so that a slow
// reader holds no connection and a long period no memory.
import { sql } from 'kysely';
import { addDays, type Day, dayOf, type Period } from '../../../domain/calendar';
import type { ListedPayment } from '../../../domain/schemas/payments';
import type { StatementTotals } from '../../../domain/schemas/statement';
import type { Purpose } from '../../../domain/vocabulary';
import { BY_NAME } from './customers';
import { totalsOver } from './day-totals';
import { type DebitRow, readDebitRows } from './debit-records';
import { byScheduledDate } from './debits';
import { isOverdue, sumOf } from './dues';
import { allOf, byId, found, type Listing, readChunks, type Sql } from './paging';
import { BY_DAY_RECEIVED, loadPayments, paymentsWhere, receivedBetween, SOURCES } from './payments';
import type { View } from './view';

/** In days overdue, of which the first is day 1. */
export const AGES = [
  { fromDays: 1, toDays: 30 },
  { fromDays: 31, toDays: 60 },
  { fromDays: 61, toDays: 90 },
  { fromDays: 91, toDays: null },
] as const;

/** A sum of `amount` for each of `AGES`. `since` is the first day overdue. */
function sumsByAge(amount: string, since: Sql, today: Day): Sql {
  const sums = AGES.map(({ fromDays, toDays }) =>
    sumOf(
      amount,
      allOf(
        sql`${since} <= ${addDays(today, 1 - fromDays)}`,
        toDays !== null && sql`${since} >= ${addDays(today, 1 - toDays)}`,
      ),
    ),
  );
  return sql`json_build_array(${sql.join(sums)})`;
}

export async function readStatementTotals(view: View, period: Period): Promise<StatementTotals> {
  const today = dayOf(view.now);
  const totals = await totalsOver(view, period);
  const { rows } = await sql<{ byAge: number[]; overduePaise: number }>`
    select ${sumsByAge('overduePaise', sql`day`, today)} as by_age,
      ${sumOf('overduePaise')} as overdue_paise
    from daily_totals where business_id = ${view.businessId} and day <= ${today}`.execute(view.db);
  const { byAge, overduePaise } = found(rows);
  return {
    ...period,
    duePaise: totals.billedPaise,
    outstandingPaise: totals.outstandingPaise,
    failedPaise: totals.failedPaise,
    collectedPaise: totals.collectedPaise,
    paidOutsidePaise: totals.paidOutsidePaise,
    receivedPaise: totals.collectedPaise + totals.paidOutsidePaise,
    today,
    overduePaise,
    overdueByAge: AGES.map((age, index) => ({ ...age, amountPaise: byAge[index] ?? 0 })),
  };
}

const IS_MONEY = sql`(${SOURCES.collected} or ${SOURCES.paid_outside})`;

/** Oldest first, with their reversals, and without waivers and carry-overs. */
export function paymentChunks(view: View, { from, to }: Period): AsyncIterable<ListedPayment[]> {
  const listing = paymentsWhere(receivedBetween(view, from, to), IS_MONEY);
  return readChunks(view.db, listing, (ids) => loadPayments(view, ids));
}

export interface AgedDues {
  id: string;
  mandates: {
    label: string | null;
    purpose: Purpose;
    since: Day;
    byAge: number[];
    overduePaise: number;
  }[];
  name: string;
  mobile: string;
}

/** By name, the customers who are overdue today, with those of their mandates that are. */
export function agedDuesChunks(view: View): AsyncIterable<AgedDues[]> {
  const byName = { sources: [sql`customers where business_id = ${view.businessId}`], ...BY_NAME };
  const today = dayOf(view.now);
  return readChunks(view.db, byName, async (ids) => {
    const { rows } = await sql<AgedDues>`
      select customers.id, name, mobile, json_agg(json_build_object(
        'label', label, 'purpose', purpose, 'since', since, 'byAge', by_age,
        'overduePaise', overdue_paise) order by since, mandates.id) as mandates
      from customers join mandates on customer_id = customers.id cross join lateral (
        select min(overdue_from) as since, ${sumOf('outstandingPaise')} as overdue_paise,
          ${sumsByAge('outstandingPaise', sql`overdue_from`, today)} as by_age
        from debits where mandate_id = mandates.id and ${isOverdue(today)}) as dues
      where customers.id = any(${ids}) and overdue_paise > 0
      group by customers.id`.execute(view.db);
    return rows;
  });
}

/** A debit with the money that came for it, or went back, within the period. */
export interface StatementDebit extends DebitRow {
  collectedPaise: number;
  paidOutsidePaise: number;
  /** The last day on which money came for it: within the period, if any did. */
  receivedOn: Day | null;
}

async function loadStatementDebits(
  view: View,
  { from, to }: Period,
  ids: string[],
): Promise<StatementDebit[]> {
  const within = sql`received_on between ${from} and ${to}`;
  const { rows } = await sql<Omit<StatementDebit, Exclude<keyof DebitRow, 'id'>>>`
    select debit_id as id,
      ${sumOf('amountPaise', allOf(within, SOURCES.collected))} as collected_paise,
      ${sumOf('amountPaise', allOf(within, SOURCES.paid_outside))} as paid_outside_paise,
      coalesce(max(received_on) filter (where ${within}),
        case when sum(amount_paise) > 0 then max(received_on) end) as received_on
    from payments where debit_id = any(${ids}) and ${IS_MONEY} group by debit_id`.execute(view.db);
  const money = byId(rows);
  const none = { collectedPaise: 0, paidOutsidePaise: 0, receivedOn: null };
  return (await readDebitRows(view, ids))
    .map((debit) => ({ ...debit, ...(money.get(debit.id) ?? none) }))
    .filter((debit) => debit.holdsDues || debit.paidOutsidePaise !== 0);
}

/** Each debit once, at the place of its first payment in the period. */
function paidButDueElsewhere(view: View, { from, to }: Period): Listing {
  const source = sql`(
    select debit_id as id, received_on, seq from payments
    where ${receivedBetween(view, from, to)} and ${IS_MONEY}
      and (select status = 'removed' or scheduled_date not between ${from} and ${to}
        from debits where id = debit_id)
      and (select true from payments as earlier
        where debit_id = payments.debit_id and seq < payments.seq
          and received_on between ${from} and ${to} and ${IS_MONEY} limit 1) is null
    ) as paid where true`;
  return { sources: [source], keys: BY_DAY_RECEIVED };
}

export async function* debitChunks(view: View, period: Period): AsyncGenerator<StatementDebit[]> {
  for (const listing of [paidButDueElsewhere(view, period), byScheduledDate(view, period)]) {
    yield* readChunks(view.db, listing, (ids) => loadStatementDebits(view, period, ids));
  }
}
