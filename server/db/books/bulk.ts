// Writes of many rows in one statement and one parameter, whose cost hardly depends on their number.
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database';
import type { Tables } from '../tables';

const snakeCase = (key: string): string =>
  key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function recordSet(
  table: keyof Tables,
  keys: string[],
  rows: readonly object[],
): RawBuilder<unknown> {
  const columns = keys.map((key) => [snakeCase(key), key] as const);
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const [column, key] of columns) {
      record[column] = (row as Record<string, unknown>)[key] ?? undefined;
    }
    return record;
  });
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}::json)`;
}

/** The rows all have the keys of the first. `tail` can add ON CONFLICT and RETURNING. */
export async function insertRows<Returned = never>(
  db: Database,
  table: keyof Tables,
  rows: readonly object[],
  tail: RawBuilder<unknown> = sql``,
): Promise<Returned[]> {
  if (!rows[0]) return [];
  const keys = Object.keys(rows[0]);
  const columns = sql.raw(keys.map(snakeCase).join(', '));
  const result = await sql<Returned>`
    insert into ${sql.table(table)} (${columns})
    select ${columns} from ${recordSet(table, keys, rows)} ${tail}`.execute(db);
  return result.rows;
}

export async function updateRows<Row extends { id: string }>(
  db: Database,
  table: keyof Tables,
  keys: readonly (keyof Row & string)[],
  rows: readonly Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const assignments = keys.map(snakeCase).map((column) => `${column} = fresh.${column}`);
  await sql`
    update ${sql.table(table)} as stored set ${sql.raw(assignments.join(', '))}
    from ${recordSet(table, ['id', ...keys], rows)} as fresh
    where stored.id = fresh.id`.execute(db);
}
