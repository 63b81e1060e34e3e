import { sql } from 'kysely';
import pg from 'pg';
import { databaseOn, PARSERS } from '../../../server/db/database';
import { openEmbedded } from '../../../server/db/embedded';
import { migrate } from '../../../server/db/migrate';
import { startPostgres } from '../../support/postgres';

/** The oracle hears of every new row of these tables, and of each change to the column named. */
const WATCHED = {
  businesses: 'status',
  mandates: 'status',
  debits: 'status',
  provider_events: 'processed',
  history: null,
  cancellations: null,
  cases: null,
};

// Triggers see what was really committed, whatever the server's code meant to record.
const WATCHERS = [
  'create table changes (id bigint generated always as identity primary key, source text, row jsonb)',
  `create function watch() returns trigger language plpgsql as $$ begin
    insert into changes (source, row) values (tg_table_name, to_jsonb(new) #- '{payload,original}');
    return null; end $$`,
  ...Object.entries(WATCHED).flatMap(([table, column]) => [
    `create trigger added after insert on ${table} for each row execute function watch()`,
    ...(column
      ? [
          `create trigger changed after update on ${table} for each row
            when (old.${column} <> new.${column}) execute function watch()`,
        ]
      : []),
  ]),
];

/** One connection that plans each statement once: on books this small, planning is most of the work. */
function preparedConnection(url) {
  const getTypeParser = (oid) => PARSERS[oid] ?? pg.types.getTypeParser(oid);
  const types = { getTypeParser };
  const pool = new pg.Pool({ connectionString: url, max: 1, idleTimeoutMillis: 0, types });
  const names = new Map();

  async function connect() {
    const client = await pool.connect();
    function query(text, values) {
      if (!names.has(text)) names.set(text, `s${names.size}`);
      return client.query({ name: names.get(text), text, values });
    }
    return { query, release: () => client.release() };
  }
  return databaseOn({ connect, end: () => pool.end() });
}

async function start(engine) {
  if (engine === 'embedded') return { db: await openEmbedded() };
  const postgres = await startPostgres({
    settings: {
      // Vacuuming would reorder rows at times that no seed decides.
      autovacuum: 'off',
      jit: 'off',
      plan_cache_mode: 'force_generic_plan',
      enable_seqscan: 'off',
      enable_bitmapscan: 'off',
      synchronous_commit: 'off',
    },
  });
  return { db: preparedConnection(postgres.url), postgres };
}

/** One database serves many seeds, one after another. */
export async function openDatabase(engine = 'embedded') {
  const { db, postgres } = await start(engine);
  await migrate(db);
  for (const statement of WATCHERS) await sql.raw(statement).execute(db);
  const { rows } = await sql`select tablename from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%' and tablename <> 'watch'`.execute(
    db,
  );
  const tables = sql.join(rows.map(({ tablename }) => sql.table(tablename)));

  return {
    db,
    empty: () => sql`truncate ${tables} restart identity`.execute(db),
    async changesAfter(id) {
      return (await sql`select * from changes where id > ${id} order by id`.execute(db)).rows;
    },
    async close() {
      await db.destroy();
      await postgres?.stop();
    },
  };
}
