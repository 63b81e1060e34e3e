import { sql } from 'kysely';
import { ROW_STATUSES } from '../../../domain/batch-words';
import type { Batch, BatchRow, RowQuery } from '../../../domain/schemas/batches';
import type { PageQuery } from '../../../domain/schemas/queries';
import type { Page } from '../../../domain/schemas/records';
import { plannedRowOf } from '../batches/rows';
import type { StoredBatch } from '../batches/tables';
import { loadMandates } from './mandates';
import { BY_ID, byId, found, type Listing, readPage, type Sql } from './paging';
import type { View } from './view';

export async function findStoredBatch({ db, businessId }: View, id: string): Promise<StoredBatch> {
  const own = db.selectFrom('batches').selectAll().where('businessId', '=', businessId);
  return found(await own.where('id', '=', id).execute());
}

/**
 * Each row's mandate, or the one that was last sent again in its place. What follows a successor
 * that came to nothing replaces that one's predecessor.
 */
function latestMandates(batchId: string, whichRows: Sql = sql`true`): Sql {
  return sql`(
    with recursive chain as (
      select line, mandate_id as id, 0 as depth from batch_rows
      where batch_id = ${batchId} and mandate_id is not null and ${whichRows}
      union all
      select line, successor.id, depth + 1 from chain, lateral (
        select later.id from mandates as earlier join mandates as later
          on later.replaces_mandate_id in (earlier.id, earlier.replaces_mandate_id)
        where earlier.id = chain.id and later.status <> 'draft' and (
          later.replaces_mandate_id = earlier.id
          or (earlier.approved_at is null and later.created_at > earlier.ended_at))
        order by later.created_at desc limit 1) as successor)
    select line, latest.* from (
      select distinct on (line) line, id from chain order by line, depth desc) as last,
      lateral (select id, status, approved_at from mandates where id = last.id offset 0) as latest
  ) as latest`;
}

async function countApprovals({ db }: View, batchId: string): Promise<Batch['approvals']> {
  const { rows } = await sql<NonNullable<Batch['approvals']>>`
    select count(approved_at) as approved,
      count(*) filter (where status = 'pending_authorisation') as waiting,
      count(*) filter (where approved_at is null and status in ('failed', 'revoked')) as ended
    from ${latestMandates(batchId)}`.execute(db);
  return rows[0];
}

export async function unapprovedMandateIds({ db }: View, batchId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from ${latestMandates(batchId)}
    where status in ('pending_authorisation', 'failed') order by line`.execute(db);
  return rows.map(({ id }) => id);
}

const SENDS_MANDATES: readonly Batch['kind'][] = ['mandates', 'send_again'];

async function toBatch(view: View, stored: StoredBatch): Promise<Batch> {
  const { id, kind, startedAt } = stored;
  const { rows } = await sql<{ status: string; count: number; priced: number; paise: number }>`
    select status, count(*), count(amount_paise) as priced, coalesce(sum(amount_paise), 0) as paise
    from batch_rows where batch_id = ${id} group by status`.execute(view.db);
  const counts = Object.fromEntries(
    ROW_STATUSES.map((status) => [status, rows.find((row) => row.status === status)?.count ?? 0]),
  ) as Batch['counts'];
  const counted = rows.filter(({ status }) => status === 'ready' || status === 'done');
  return {
    ...stored.facts,
    id,
    kind,
    status: startedAt ? (counts.ready > 0 ? 'running' : 'done') : 'preview',
    counts,
    totalPaise: counted.reduce((sum, row) => sum + row.paise, 0),
    customersAlone: counted.reduce((sum, row) => sum + row.count - row.priced, 0),
    approvals:
      startedAt && SENDS_MANDATES.includes(kind) ? await countApprovals(view, id) : undefined,
    createdAt: stored.createdAt.toISOString(),
  };
}

export async function findBatch(view: View, id: string): Promise<Batch> {
  return toBatch(view, await findStoredBatch(view, id));
}

/** Those that were started, newest first. */
export function listBatches(view: View, query: PageQuery): Promise<Page<Batch>> {
  const listing: Listing = {
    sources: [sql`batches where business_id = ${view.businessId} and started_at is not null`],
    keys: [[sql`created_at`, 'timestamptz'], BY_ID],
    descending: true,
  };
  return readPage<Batch>(view.db, listing, query, async (ids) => {
    const batches = [];
    for (const id of ids) batches.push(await findBatch(view, id));
    return batches;
  });
}

async function loadBatchRows(
  view: View,
  batchId: string,
  lines: number[],
): Promise<(BatchRow & { id: number })[]> {
  const onPage = sql<boolean>`line = any(${lines})`;
  const own = view.db.selectFrom('batchRows').selectAll().where('batchId', '=', batchId);
  const stored = await own.where(onPage).execute();
  const { rows: latest } = await sql<{ line: number; id: string; approvedAt: Date | null }>`
    select * from ${latestMandates(batchId, onPage)}`.execute(view.db);
  const mandates = byId(
    await loadMandates(
      view,
      latest.map(({ id }) => id),
    ),
  );
  const standings = new Map(
    latest.map(({ line, id, approvedAt }) => {
      const mandate = mandates.get(id);
      const approved = approvedAt !== null;
      return [line, mandate && { id, status: mandate.status, approved, authUrl: mandate.authUrl }];
    }),
  );
  return stored.map((row) => ({
    ...plannedRowOf(row),
    id: row.line,
    mandate: standings.get(row.line),
  }));
}

export async function listBatchRows(
  view: View,
  batchId: string,
  query: RowQuery,
): Promise<Page<BatchRow>> {
  await findStoredBatch(view, batchId);
  const wanted = query.status ? sql`status = ${query.status}` : sql`status <> 'left_out'`;
  const listing: Listing = {
    sources: [
      sql`(select line as id, batch_id, status from batch_rows) as lines
      where batch_id = ${batchId} and ${wanted}`,
    ],
    keys: [[sql`id`, 'bigint']],
  };
  return readPage<BatchRow & { id: number }>(view.db, listing, query, (lines) =>
    loadBatchRows(view, batchId, lines),
  );
}
