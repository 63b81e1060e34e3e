// Writes of many rows in one statement and one parameter, whose cost hardly depends on their number.
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database';
import type { Tables } from '../tables';

/** A statement that has yet to run. It holds its rows as text, and so lets go of the objects. */
export type Write<Returned = unknown> = RawBuilder<Returned>;

const snakeCase = (key: string): string =>
  key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** The rows' `keys` as a JSON array of records, under their columns' names. */
export function jsonRecords(keys: readonly string[], rows: readonly object[]): RawBuilder<unknown> {
  const columns = keys.map(snakeCase);
  // Writing an instant is slow, and the rows of one change share a few.
  const instants = new Map<number, string>();
  function written(instant: Date): string {
    let text = instants.get(instant.getTime());
    if (!text) instants.set(instant.getTime(), (text = instant.toJSON()));
    return text;
  }
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    keys.forEach((key, index) => {
      const value = (row as Record<string, unknown>)[key] ?? undefined;
      record[columns[index] as string] = value instanceof Date ? written(value) : value;
    });
    return record;
  });
  return sql`${JSON.stringify(records)}::json`;
}

const recordSet = (
  table: keyof Tables,
  keys: string[],
  rows: readonly object[],
): RawBuilder<unknown> =>
  sql`json_populate_recordset(null::${sql.table(table)}, ${jsonRecords(keys, rows)})`;

/** The rows all have the keys of the first. `tail` can add ON CONFLICT and RETURNING. */
export function inserting<Returned = never>(
  table: keyof Tables,
  rows: readonly object[],
  tail: RawBuilder<unknown> = sql``,
): Write<Returned>[] {
  if (!rows[0]) return [];
  const keys = Object.keys(rows[0]);
  const columns = sql.raw(keys.map(snakeCase).join(', '));
  return [
    sql`insert into ${sql.table(table)} (${columns})
      select ${columns} from ${recordSet(table, keys, rows)} ${tail}`,
  ];
}

export function updating<Row extends { id: string }>(
  table: keyof Tables,
  keys: readonly (keyof Row & string)[],
  rows: readonly Row[],
): Write[] {
  if (rows.length === 0) return [];
  const assignments = keys.map(snakeCase).map((column) => `${column} = fresh.${column}`);
  return [
    sql`update ${sql.table(table)} as stored set ${sql.raw(assignments.join(', '))}
      from ${recordSet(table, ['id', ...keys], rows)} as fresh
      where stored.id = fresh.id`,
  ];
}

/** Runs them in order, and gives the rows that the last returns. */
export async function write<Returned>(
  db: Database,
  writes: readonly Write<Returned>[],
): Promise<Returned[]> {
  let rows: Returned[] = [];
  for (const statement of writes) ({ rows } = await statement.execute(db));
  return rows;
}
