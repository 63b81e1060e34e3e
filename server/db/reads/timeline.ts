import { sql } from 'kysely';
import type { PageQuery } from '../../../domain/schemas/queries';
import type { Page, TimelineEntry } from '../../../domain/schemas/records';
import { requireMandate } from './mandates';
import { type Listing, readPage } from './paging';
import type { View } from './view';

async function loadEntries(view: View, mandateId: string, ids: number[]): Promise<TimelineEntry[]> {
  const rows = await view.db
    .selectFrom('history')
    .leftJoin('debits', 'debits.id', 'history.debitId')
    .select(['history.id', 'debitId', 'sequenceNo', 'billLabel', 'cause', 'change', 'at'])
    .select(['fromStatus as from', 'toStatus as to'])
    .where('history.mandateId', '=', mandateId)
    .where(sql<boolean>`history.id = any(${ids})`)
    .execute();
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

export async function listTimeline(
  view: View,
  mandateId: string,
  query: PageQuery,
): Promise<Page<TimelineEntry>> {
  await requireMandate(view, mandateId);
  const listing: Listing = {
    sources: [
      sql`history where mandate_id = ${mandateId}
        and (change is not null
          or (select status from debits where id = debit_id) is distinct from 'removed')`,
    ],
    keys: [[sql`id`, 'bigint']],
    descending: true,
  };
  return readPage<TimelineEntry>(view.db, listing, query, (ids) =>
    loadEntries(view, mandateId, ids),
  );
}
