import { sql } from 'kysely';
import { addDays, dayOf } from '../../../domain/calendar';
import type { DebitQuery, PageQuery } from '../../../domain/schemas/queries';
import type { Debit, Page } from '../../../domain/schemas/records';
import { DEBIT_STATUSES } from '../../../domain/vocabulary';
import { loadDebits } from './debit-records';
import { requireMandate } from './mandates';
import { allOf, BY_ID, found, type Listing, readPage, type Sql } from './paging';
import type { View } from './view';

/** How far past today Home looks. */
export const UPCOMING_DAYS = 7;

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
    keys: [[sql`scheduled_date`, 'date'], BY_ID],
  };
}

function pageOfDebits(view: View, listing: Listing, query: PageQuery): Promise<Page<Debit>> {
  return readPage(view.db, listing, query, (ids) => loadDebits(view, ids));
}

export async function findDebit(view: View, id: string): Promise<Debit> {
  return found(await loadDebits(view, [id]));
}

export function listDebits(view: View, query: DebitQuery): Promise<Page<Debit>> {
  return pageOfDebits(view, { ...byScheduledDate(view, query), descending: true }, query);
}

export async function listMandateDebits(
  view: View,
  mandateId: string,
  query: PageQuery & DebitFilter,
): Promise<Page<Debit>> {
  await requireMandate(view, mandateId);
  const source = shownAmong(sql`mandate_id = ${mandateId}`, query);
  return pageOfDebits(view, { sources: [source], keys: [[sql`sequence_no`, 'bigint']] }, query);
}

export function listUpcoming(view: View, query: PageQuery): Promise<Page<Debit>> {
  const today = dayOf(view.now);
  const source = sql`debits where business_id = ${view.businessId}
    and mandate_active and status <> 'processing'
    and run_date between ${today} and ${addDays(today, UPCOMING_DAYS)}`;
  return pageOfDebits(view, { sources: [source], keys: [[sql`run_date`, 'date'], BY_ID] }, query);
}
