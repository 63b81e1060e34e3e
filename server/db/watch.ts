// One row, by which the database remembers where it lives and when it last ran.
import { sql } from 'kysely';
import type { Database } from './database';

/** The books' clock is the real one, except in the sandbox, which can move it. */
export interface WatchRow {
  /** The cluster's, the database's and a table's ids. Restoring a dump changes at least one. */
  identity: string | null;
  /** PostgreSQL starts a new one on a failover, and on recovery to a point in time. */
  timeline: string | null;
  /** The last heartbeat, by the database's clock and by the books'. */
  beatAt: Date | null;
  beatOnBooks: Date | null;
  /** What the database's clock read when it was seen to have jumped. No heartbeat follows that. */
  clockDoubtedAt: Date | null;

  // The rest are by the books' clock.
  /** No mandate is ended by time before this. */
  endingsWaitUntil: Date | null;
  /** The latest restore lost whatever happened after this. */
  restoredTo: Date | null;
  restoreSeenAt: Date | null;
  reconciledAt: Date | null;
  resumedAt: Date | null;
  /** Adyen's reports of payments do not yet cover all that the restore lost. */
  upiUnchecked: boolean;
}

/** A time for which one of Adyen's reports has been read, on one merchant account. */
export interface ReportSpanRow {
  restoreSeenAt: Date;
  report: 'received' | 'accounting';
  account: string;
  startsAt: Date;
  endsAt: Date;
}

export interface Reading {
  stored: WatchRow;
  identity: string;
  timeline: string;
  databaseNow: Date;
}

export const isHeldForRestore = (row: Pick<WatchRow, 'restoredTo' | 'resumedAt'>): boolean =>
  row.restoredTo !== null && row.resumedAt === null;

export function readWatch(db: Database): Promise<WatchRow> {
  return db.selectFrom('watch').selectAll().executeTakeFirstOrThrow();
}

/** PostgreSQL only. None of these functions needs a superuser. */
export async function takeReading(db: Database): Promise<Reading> {
  type Row = WatchRow & { identityNow: string; timelineNow: string; databaseNow: Date };
  const { rows } = await sql<Row>`
    select *, clock_timestamp() as database_now,
      concat_ws('/', (pg_control_system()).system_identifier,
        (select oid from pg_database where datname = current_database()), tableoid) as identity_now,
      left(pg_walfile_name(pg_current_wal_lsn()), 8) as timeline_now
    from watch`.execute(db);
  const { identityNow, timelineNow, databaseNow, ...stored } = rows[0] as Row;
  return { stored, identity: identityNow, timeline: timelineNow, databaseNow };
}

/** False when another process has written since `before` was read. */
export async function saveWatch(
  db: Database,
  before: WatchRow,
  change: Partial<WatchRow>,
): Promise<boolean> {
  const saved = await db
    .updateTable('watch')
    .set(change)
    .where('beatAt', 'is not distinct from', before.beatAt)
    .where('clockDoubtedAt', 'is not distinct from', before.clockDoubtedAt)
    .returning('beatAt')
    .execute();
  return saved.length > 0;
}
