import { sql } from 'kysely';
import { addDays, dayOf } from '../../../domain/calendar';
import type { DebitQuery, FigureQuery, PageQuery } from '../../../domain/schemas/queries';
import type { Debit, Page } from '../../../domain/schemas/records';
import { DEBIT_STATUSES } from '../../../domain/vocabulary';
import { requireCustomer } from './customers';
import { loadDebits } from './debit-records';
import { IS_OWED, isLeftToPay } from './dues';
import { requireMandate } from './mandates';
import { allOf, BY_ID, found, type Listing, readPage, type Sql } from './paging';
import type { View } from './view';

/** How many days Home looks ahead, counting today. */
export const UPCOMING_DAYS = 7;

const BY_DUE_DATE: Listing['keys'] = [[sql`scheduled_date`, 'date'], BY_ID];
const IS_UPCOMING = sql`mandate_active and status <> 'processing'`;

type DebitFilter = Partial<Omit<DebitQuery, keyof PageQuery>>;

function shownAmong(owner: Sql, { status, from, to }: DebitFilter): Sql {
  return allOf(
    sql`debits where ${owner} and status <> 'removed'`,
    !!status && sql`status = ${status}`,
    !!from && sql`scheduled_date >= ${from}`,
    !!to && sql`scheduled_date <= ${to}`,
  );
}

/** Oldest first. Merging a range for each status lets one index serve with and without that filter. */
export function byScheduledDate(view: View, filter: DebitFilter): Listing {
  const statuses = filter.status ? [filter.status] : DEBIT_STATUSES;
  return {
    sources: statuses.map((status) =>
      shownAmong(sql`business_id = ${view.businessId}`, { ...filter, status }),
    ),
    keys: BY_DUE_DATE,
  };
}

function pageOfDebits(view: View, listing: Listing, query: PageQuery): Promise<Page<Debit>> {
  return readPage(view.db, listing, query, (ids) => loadDebits(view, ids));
}

export async function findDebit(view: View, id: string): Promise<Debit> {
  return found(await loadDebits(view, [id]));
}

/** The debits that count in Failed, as `countDebit` has it. */
function failedAndOwed({ businessId }: View, filter: DebitFilter): Listing {
  const failed = sql`business_id = ${businessId} and failed_on is not null and ${IS_OWED}`;
  return { sources: [shownAmong(failed, filter)], keys: BY_DUE_DATE };
}

/** The debits that count in Expected today: tried today, missed today, or still to run. */
function expectedToday({ businessId, now }: View): Listing {
  const [today, own] = [dayOf(now), sql`business_id = ${businessId}`];
  const triedOn = sql`(attempted_at at time zone interval '05:30')::date`;
  const missed = sql`missed_on = ${today} and outstanding_paise > 0`;
  const ranOrMissed = sql`(${triedOn} = ${today} or (${missed}))`;
  // A range, and a key, though it is today in each: by id alone, the planner may walk every debit.
  const todayBy = (day: Sql, condition: Sql): Sql => sql`(
    select id, ${day} as day from debits
    where ${own} and ${day} between ${today} and ${today} and ${condition}) as today where true`;
  const sources = [
    ...DEBIT_STATUSES.map((status) =>
      todayBy(sql`scheduled_date`, sql`status = ${status} and ${ranOrMissed}`),
    ),
    todayBy(triedOn, sql`${triedOn} <> scheduled_date`),
    todayBy(
      sql`missed_on`,
      sql`outstanding_paise > 0 and missed_on <> scheduled_date and (${triedOn} = ${today}) is not true`,
    ),
    todayBy(sql`run_date`, sql`${IS_UPCOMING} and ${ranOrMissed} is not true`),
  ];
  return { sources, keys: [[sql`day`, 'date'], BY_ID] };
}

const FIGURE_LISTS = { failed: failedAndOwed, expected: expectedToday };

export function listDebits(view: View, query: FigureQuery): Promise<Page<Debit>> {
  const listing = (query.figure ? FIGURE_LISTS[query.figure] : byScheduledDate)(view, query);
  return pageOfDebits(view, { ...listing, descending: true }, query);
}

/** Oldest first, with those that a mandate's ending removed from its schedule. */
export async function listCustomerDues(
  view: View,
  customerId: string,
  query: PageQuery,
): Promise<Page<Debit>> {
  await requireCustomer(view, customerId);
  const source = sql`debits where ${isLeftToPay(dayOf(view.now))}
    and mandate_id = any(array(select id from mandates where customer_id = ${customerId}))`;
  return pageOfDebits(view, { sources: [source], keys: BY_DUE_DATE }, query);
}

export async function listMandateDebits(
  view: View,
  mandateId: string,
  query: PageQuery & DebitFilter & { sort?: 'date' | null },
): Promise<Page<Debit>> {
  await requireMandate(view, mandateId);
  const source = shownAmong(sql`mandate_id = ${mandateId}`, query);
  const keys: Listing['keys'] = [[sql`sequence_no`, 'bigint']];
  if (query.sort) keys.unshift([sql`scheduled_date`, 'date']);
  return pageOfDebits(view, { sources: [source], keys }, query);
}

export function listUpcoming(view: View, query: PageQuery): Promise<Page<Debit>> {
  const today = dayOf(view.now);
  const source = sql`debits where business_id = ${view.businessId}
    and ${IS_UPCOMING}
    and run_date between ${today} and ${addDays(today, UPCOMING_DAYS - 1)}`;
  return pageOfDebits(view, { sources: [source], keys: [[sql`run_date`, 'date'], BY_ID] }, query);
}
