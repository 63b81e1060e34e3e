// Each row says when it is next due, so the books are their own queue. Workers skip locked rows.
import { type RawBuilder, sql } from 'kysely';
import type { RailName } from '../../../domain/vocabulary';
import type { Database } from '../database';
import type { Tables } from '../tables';

/** A table's rows with a `due_at`, or only one rail's. */
export interface DueRows {
  table: keyof Tables;
  rail?: RailName;
}

/** A debit that a worker holds is next due when the lease ends, whatever its book says meanwhile. */
export const DEBIT_DUE = sql<Date>`coalesce(leased_until, due_at)`;

const dueTime = ({ table }: DueRows): RawBuilder<unknown> =>
  table === 'debits' ? DEBIT_DUE : sql`due_at`;

/** Ends in a WHERE clause, to which more can be added. */
function fromRows({ table, rail }: DueRows): RawBuilder<unknown> {
  const column = sql.ref(table === 'debits' ? 'mandateRail' : 'rail');
  return sql`from ${sql.table(table)} where ${rail ? sql`${column} = ${rail}` : sql`true`}`;
}

/** One for each of the queues. */
export async function nextDueTimes(
  db: Database,
  queues: readonly DueRows[],
): Promise<(Date | null)[]> {
  if (queues.length === 0) return [];
  const columns = queues.map(
    (queue, index) =>
      sql`(select min(${dueTime(queue)}) ${fromRows(queue)}) as ${sql.raw(`q${index}`)}`,
  );
  const { rows } = await sql<Record<string, Date | null>>`select ${sql.join(columns)}`.execute(db);
  return Object.values(rows[0] ?? {});
}

export async function countWork(
  db: Database,
  queues: readonly DueRows[],
  now: Date,
): Promise<{ due: number; claimed: number }> {
  const due = queues.map(
    (queue) => sql`(select count(*) ${fromRows(queue)} and ${dueTime(queue)} <= ${now})`,
  );
  const { rows } = await sql<{ due: number; claimed: number }>`
    select ${sql.join([sql`0`, ...due], sql` + `)} as due,
      (select count(*) from debits where leased_until > ${now}) as claimed`.execute(db);
  return rows[0] as { due: number; claimed: number };
}

/** A place in the order of due debits. Going on from it passes over the rest of that business's. */
export interface Turn {
  dueAt: Date;
  businessId: string;
}

export interface DueDebit extends Turn {
  debitId: string;
  mandateId: string;
}

/** Locks the mandates of due debits. The debits may have changed since, so load them afresh. */
export async function lockDueDebits(
  trx: Database,
  now: Date,
  limit: number,
  after: Turn | null,
  rail: RailName | undefined,
): Promise<DueDebit[]> {
  const onward = after
    ? sql`and (${DEBIT_DUE}, business_id) > (${after.dueAt}, ${after.businessId})`
    : sql``;
  const { rows } = await sql<DueDebit>`
    select d.id as debit_id, d.mandate_id, d.due_at, d.business_id
    from (
      select id, mandate_id, ${DEBIT_DUE} as due_at, business_id
      ${fromRows({ table: 'debits', rail })}
        and ${DEBIT_DUE} <= ${now} ${onward} order by ${DEBIT_DUE}, business_id
    ) as d, lateral (select from mandates where id = d.mandate_id for no key update skip locked) as m
    limit ${limit}`.execute(trx);
  return rows;
}

export async function postponeBrokenDebit(
  db: Database,
  id: string,
  now: Date,
  until: Date,
): Promise<void> {
  await sql`update debits set leased_until = ${until} where id = ${id} and ${DEBIT_DUE} <= ${now}`.execute(
    db,
  );
}

/** Takes due rows for this worker until `leaseEnd`, when they fall due again unless it moves them on. */
export async function leaseDueRows<Row>(
  db: Database,
  queue: DueRows,
  { now, leaseEnd, limit }: { now: Date; leaseEnd: Date; limit: number },
): Promise<Row[]> {
  const { rows } = await sql<Row>`
    update ${sql.table(queue.table)} set due_at = ${leaseEnd}
    where id = any(array(
      select id ${fromRows(queue)} and due_at <= ${now} order by due_at limit ${limit}
      for no key update skip locked))
    returning *`.execute(db);
  return rows;
}
