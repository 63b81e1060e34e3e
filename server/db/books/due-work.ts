// Each row says when it is next due, so the books are their own queue. Workers skip locked rows.
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database';

export const QUEUES = [
  'providerEvents',
  'mandates',
  'debits',
  'cancellations',
  'refunds',
  'batchRows',
] as const;
export type Queue = (typeof QUEUES)[number];

/** A debit that a worker holds is next due when the lease ends, whatever its book says meanwhile. */
const DEBIT_DUE = sql`coalesce(leased_until, due_at)`;
const dueIn = (queue: Queue): RawBuilder<unknown> => (queue === 'debits' ? DEBIT_DUE : sql`due_at`);

export async function nextDueTimes(db: Database): Promise<Record<Queue, Date | null>> {
  const columns = QUEUES.map(
    (queue) => sql`(select min(${dueIn(queue)}) from ${sql.table(queue)}) as ${sql.ref(queue)}`,
  );
  const { rows } = await sql<Record<Queue, Date | null>>`select ${sql.join(columns)}`.execute(db);
  return rows[0] as Record<Queue, Date | null>;
}

export async function countWork(
  db: Database,
  now: Date,
): Promise<{ due: number; claimed: number }> {
  const due = QUEUES.map(
    (queue) => sql`(select count(*) from ${sql.table(queue)} where ${dueIn(queue)} <= ${now})`,
  );
  const { rows } = await sql<{ due: number; claimed: number }>`
    select ${sql.join(due, sql` + `)} as due,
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
): Promise<DueDebit[]> {
  const onward = after
    ? sql`and (${DEBIT_DUE}, business_id) > (${after.dueAt}, ${after.businessId})`
    : sql``;
  const { rows } = await sql<DueDebit>`
    select d.id as debit_id, d.mandate_id, d.due_at, d.business_id
    from (
      select id, mandate_id, ${DEBIT_DUE} as due_at, business_id from debits
      where ${DEBIT_DUE} <= ${now} ${onward} order by ${DEBIT_DUE}, business_id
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
  queue: Exclude<Queue, 'debits'>,
  { now, leaseEnd, limit }: { now: Date; leaseEnd: Date; limit: number },
): Promise<Row[]> {
  const table = sql.table(queue);
  const { rows } = await sql<Row>`
    update ${table} set due_at = ${leaseEnd}
    where id = any(array(
      select id from ${table} where due_at <= ${now} order by due_at limit ${limit}
      for no key update skip locked))
    returning *`.execute(db);
  return rows;
}
