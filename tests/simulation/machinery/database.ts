import { tmpdir } from 'node:os';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'kysely';
import pg from 'pg';
import { databaseOn, PARSERS } from '../../../server/db/database';
import { poolOfOne } from '../../../server/db/embedded';
import { openSession } from '../../../server/db/embedded-session';
import { migrate } from '../../../server/db/migrate';
import { startPostgres } from '../../support/postgres';

/**
 * The oracle hears of every new row of these tables, and of each change to what is in `on`. It is
 * told those columns and the ones in `also`. "a=b" gives column b the name a.
 */
const WATCHED = {
  businesses: { on: 'status', also: 'id' },
  mandates: {
    on: 'status keep_dues',
    also: 'id rail token provider_mandate_ref approval_token approved_at',
  },
  debits: {
    on: `status amount_paise scheduled_date run_date outstanding_paise overpaid_paise holds_dues
      counted_overdue`,
    also: 'id mandate_id sequence_no attempts failure_reason notice_ref notice_date notice_sent_at',
  },
  payments: {
    also: `id kind source reason paymentId=payment_id debitId=debit_id amountPaise=amount_paise
      reversesId=reverses_id receivedOn=received_on providerRef=provider_ref attemptId=attempt_id`,
  },
  refunds: { on: 'state amount_paise calls', also: 'id debitId=debit_id' },
  pay_requests: { on: 'state', also: 'id mandate_id shares expires_at' },
  provider_events: { on: 'processed', also: "id event=payload->'event'" },
  messages: { on: 'state', also: 'id mandate_id debit_id kind' },
  history: { also: 'mandate_id debit_id from_status to_status cause' },
  cancellations: { also: 'mandate_id token' },
  cases: { also: 'id kind subject debit_id detail' },
};

// A notification comes only with a commit, whatever the server's code meant to record. Two alike
// would be folded into one, so each is numbered.
function watchersOf([table, { on = '', also }]) {
  const watched = on.split(/\s+/).filter(Boolean);
  const fields = [...also.split(/\s+/), ...watched].map((field) => {
    const [name, column = name] = field.split('=');
    return `'${name}', new.${column}`;
  });
  const valuesIn = (row) => watched.map((column) => `${row}.${column}`).join();
  const execute = `execute function watch_${table}()`;
  return [
    `create function watch_${table}() returns trigger language plpgsql as $$ begin
      perform pg_notify('changes',
        json_build_array('${table}', json_build_object(${fields.join()}), nextval('changes'))::text);
      return null; end $$`,
    `create trigger added after insert on ${table} for each row ${execute}`,
    on &&
      `create trigger changed after update on ${table} for each row
        when ((${valuesIn('old')}) is distinct from (${valuesIn('new')})) ${execute}`,
  ].filter(Boolean);
}

const WATCHERS = ['create sequence changes', ...Object.entries(WATCHED).flatMap(watchersOf)];

/** One connection that plans each statement once: on books this small, planning is most of the work. */
async function startPrepared(onChange) {
  const postgres = await startPostgres({
    settings: {
      // Background work would change where rows are stored, at times that no seed decides.
      autovacuum: 'off',
      bgwriter_lru_maxpages: '0',
      checkpoint_timeout: '1d',
      max_wal_size: '2GB',
      jit: 'off',
      plan_cache_mode: 'force_generic_plan',
      enable_seqscan: 'off',
      enable_bitmapscan: 'off',
      synchronous_commit: 'off',
      // A round trip costs far less than on TCP.
      unix_socket_directories: tmpdir(),
    },
  });
  const getTypeParser = (oid) => PARSERS[oid] ?? pg.types.getTypeParser(oid);
  const port = Number(new URL(postgres.url).port);
  const address = { host: tmpdir(), port, user: 'postgres' };
  const pool = new pg.Pool({ ...address, max: 1, idleTimeoutMillis: 0, types: { getTypeParser } });
  pool.on('connect', (client) => client.on('notification', ({ payload }) => onChange(payload)));
  await pool.query('listen changes');
  const names = new Map();

  async function connect() {
    const client = await pool.connect();
    function query(statement) {
      const { text } = statement;
      if (!names.has(text)) names.set(text, `s${names.size}`);
      return client.query({ name: names.get(text), ...statement });
    }
    return { query, release: () => client.release() };
  }
  return databaseOn({ connect, end: () => pool.end().then(postgres.stop) });
}

async function startEmbedded(onChange) {
  const pglite = await PGlite.create();
  const session = await openSession(pglite);
  session.client.on('notification', ({ payload }) => onChange(payload));
  await session.client.query('listen changes');
  return databaseOn(poolOfOne(session, () => pglite.close()));
}

/** One database serves many seeds, one after another. */
export async function openDatabase(engine = 'embedded') {
  const changes = [];
  const db = await (engine === 'embedded' ? startEmbedded : startPrepared)((payload) => {
    const [source, row] = JSON.parse(payload);
    changes.push({ source, row });
  });
  await migrate(db);
  for (const statement of WATCHERS) await sql.raw(statement).execute(db);
  const { rows } = await sql`select tablename from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%' and tablename <> 'watch'`.execute(
    db,
  );
  const tables = sql.join(rows.map(({ tablename }) => sql.table(tablename)));

  return {
    db,
    async empty() {
      await sql`truncate ${tables} restart identity`.execute(db);
      if (engine === 'postgres') await sql`checkpoint`.execute(db);
      changes.length = 0;
    },
    /** What was committed since the last call. */
    takeChanges: () => changes.splice(0),
    close: () => db.destroy(),
  };
}
