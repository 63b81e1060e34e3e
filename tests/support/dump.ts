import { sql } from 'kysely';
import type { Database } from '../../server/db/database';

/** Every row of every table but the heartbeat's, as text to search or compare. */
export async function dumpDatabase(db: Database, except: string[] = []) {
  const tables = (await db.introspection.getTables()).filter(
    ({ name }) => name !== 'watch' && !except.includes(name),
  );
  const lines = [];
  for (const { name } of tables) {
    const query = sql<{
      line: string;
    }>`select t::text as line from ${sql.table(name)} t order by 1`;
    lines.push(...(await query.execute(db)).rows.map(({ line }) => `${name} ${line}`));
  }
  return lines.join('\n');
}

/** What a request may touch without changing anyone's records. */
export const BOOKKEEPING = ['idempotency_keys', 'locks', 'try_counts'];
