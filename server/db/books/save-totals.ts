import { sql } from 'kysely';
import type { DebitState, MandateState } from '../../../domain/book/book';
import { countDebit, NO_TOTALS } from '../../../domain/book/totals';
import type { Database } from '../database';
import type { Tables } from '../tables';
import { insertRows } from './bulk';

interface Change<Row> {
  before: Iterable<Readonly<Row>>;
  after: Iterable<Readonly<Row>>;
}

const FIGURES = Object.keys(NO_TOTALS) as (keyof typeof NO_TOTALS)[];

// Workers share these rows, so each takes them in the same order, and last in its transaction.
async function addTo(
  db: Database,
  table: 'dailyTotals' | 'mandateTotals',
  keys: string[],
  figures: string[],
  rows: object[],
): Promise<void> {
  const key = sql.join(keys.map((name) => sql.ref(name)));
  const sums = figures.map(
    (name) =>
      sql`${sql.ref(name)} = ${sql.ref(`${table}.${name}`)} + ${sql.ref(`excluded.${name}`)}`,
  );
  await insertRows(
    db,
    table,
    rows,
    sql`order by ${key} on conflict (${key}) do update set ${sql.join(sums)}`,
  );
}

export async function saveDailyTotals(db: Database, change: Change<DebitState>): Promise<void> {
  const days = new Map<string, Tables['dailyTotals']>();
  const count = (debits: Iterable<DebitState>, sign: number): void => {
    for (const debit of debits) {
      countDebit(debit, (day, figure, amount) => {
        const key = debit.businessId + day;
        const totals = days.get(key) ?? { businessId: debit.businessId, day, ...NO_TOTALS };
        totals[figure] += sign * amount;
        days.set(key, totals);
      });
    }
  };
  count(change.before, -1);
  count(change.after, 1);
  const rows = [...days.values()].filter((totals) =>
    FIGURES.some((figure) => totals[figure] !== 0),
  );
  await addTo(db, 'dailyTotals', ['businessId', 'day'], FIGURES, rows);
}

export async function saveMandateTotals(db: Database, change: Change<MandateState>): Promise<void> {
  const active = new Map<string, number>();
  const count = (mandates: Iterable<MandateState>, sign: number): void => {
    for (const { businessId, status } of mandates) {
      if (status === 'active') active.set(businessId, (active.get(businessId) ?? 0) + sign);
    }
  };
  count(change.before, -1);
  count(change.after, 1);
  const rows = [...active]
    .filter(([, activeMandates]) => activeMandates !== 0)
    .map(([businessId, activeMandates]) => ({ businessId, activeMandates }));
  await addTo(db, 'mandateTotals', ['businessId'], ['activeMandates'], rows);
}
