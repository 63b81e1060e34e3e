import pg from 'pg';
import { type Database, databaseOn, PARSERS } from './database';

const CONNECT_TIMEOUT_MS = 10_000;
// A process that freezes inside a transaction must not hold its mandates' locks for ever.
const IDLE_IN_TRANSACTION_MS = 60_000;

export const TYPES: pg.CustomTypesConfig = {
  getTypeParser: (oid: number) => PARSERS[oid] ?? pg.types.getTypeParser(oid),
};

export function openPostgres(
  url: string,
  { connections = 10, onError }: { connections?: number; onError: (error: Error) => void },
): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_MS,
    // Compiling and parallel workers cost more than they save on short statements, and at the default
    // page cost, which is a spinning disk's, searches scan the table.
    options: '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1',
    types: TYPES,
  });
  // A connection that the server drops emits an error, which unheard would end the process. The
  // pool reports only idle connections; one in use also fails its query, which is reported there.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', () => {}));
  return databaseOn(pool);
}
