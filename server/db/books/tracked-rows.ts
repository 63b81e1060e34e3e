import { sql } from 'kysely';
import { inserting, updating, type Write } from './bulk';

type Table = 'mandates' | 'debits' | 'attempts' | 'refunds' | 'payRequests';

function isSame(before: unknown, after: unknown): boolean {
  if (before === after) return true;
  return before instanceof Date && after instanceof Date && before.getTime() === after.getTime();
}

/** Remembers one table's rows as they were loaded, so that only what changed is written back. */
export class TrackedRows<Row extends { id: string }> {
  readonly loaded = new Map<string, Readonly<Row>>();
  private readonly table: Table;

  constructor(table: Table) {
    this.table = table;
  }

  track(row: Row): Row {
    this.loaded.set(row.id, { ...row });
    return row;
  }

  /** What makes the table hold `rows` in place of those that were loaded. */
  writes(rows: readonly Row[]): Write[] {
    const added: Row[] = [];
    const changed: Row[] = [];
    const changedKeys = new Set<keyof Row & string>();
    const gone = new Set(this.loaded.keys());

    for (const row of rows) {
      const before = this.loaded.get(row.id);
      if (!before) {
        added.push(row);
        continue;
      }
      gone.delete(row.id);
      let differs = false;
      for (const key in row) {
        if (isSame(before[key], row[key])) continue;
        changedKeys.add(key);
        differs = true;
      }
      if (differs) changed.push(row);
    }

    const deleting = sql`delete from ${sql.table(this.table)} where id = any(${[...gone]})`;
    return [
      ...(gone.size > 0 ? [deleting] : []),
      ...inserting(this.table, added),
      ...updating(this.table, [...changedKeys], changed),
    ];
  }
}
