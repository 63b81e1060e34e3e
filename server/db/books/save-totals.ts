import { sql } from 'kysely';
import type { Attempt, DebitState, MandateState, PaymentRow } from '../../../domain/book/book';
import {
  type AddToDay,
  countAttempt,
  countDebit,
  countPayment,
  NO_TOTALS,
} from '../../../domain/book/totals';
import type { Day } from '../../../domain/calendar';
import type { Tables } from '../tables';
import { inserting, type Write } from './bulk';

/** Each debit comes with its mandate, and each attempt with its debit. */
export interface Counted {
  mandates: Iterable<Readonly<MandateState>>;
  debits: Iterable<Readonly<DebitState>>;
  attempts: Iterable<Readonly<Attempt>>;
  payments: Iterable<Readonly<PaymentRow>>;
}

/** For each table of running totals: what names a row, and what it adds up. */
const TOTALS = {
  dailyTotals: { keys: ['businessId', 'day'], figures: Object.keys(NO_TOTALS) },
  mandateTotals: { keys: ['businessId'], figures: ['activeMandates'] },
  customerTotals: { keys: ['customerId'], figures: ['overduePaise'] },
};
export type TotalsTable = keyof typeof TOTALS;
export const TOTALS_TABLES = Object.keys(TOTALS) as TotalsTable[];

/** Amounts to add to the running totals. */
export class Tally {
  private readonly rows: { [Table in TotalsTable]: Map<string, Tables[Table]> } = {
    dailyTotals: new Map(),
    mandateTotals: new Map(),
    customerTotals: new Map(),
  };
  /** The same daily rows by business and day, which is quicker than making a key for each figure. */
  private readonly daysOf = new Map<string, Map<Day, Tables['dailyTotals']>>();

  count({ mandates, debits, attempts, payments }: Counted, sign: 1 | -1 = 1): this {
    const mandateOf = new Map<string, Readonly<MandateState>>();
    const businessOf = new Map<string, string>();
    for (const mandate of mandates) {
      const { id, businessId, status } = mandate;
      mandateOf.set(id, mandate);
      if (status !== 'active') continue;
      const none = { businessId, activeMandates: 0 };
      this.row('mandateTotals', businessId, () => none).activeMandates += sign;
    }
    for (const debit of debits) {
      const { businessId } = debit;
      businessOf.set(debit.id, businessId);
      const { customerId = '', pausedUntil = null } = mandateOf.get(debit.mandateId) ?? {};
      countDebit(debit, pausedUntil, this.addToDay(businessId, sign));
      if (!debit.countedOverdue) continue;
      const none = { customerId, businessId, overduePaise: 0 };
      this.row('customerTotals', customerId, () => none).overduePaise +=
        sign * debit.outstandingPaise;
    }
    for (const attempt of attempts) {
      countAttempt(attempt, this.addToDay(businessOf.get(attempt.debitId) ?? '', sign));
    }
    for (const row of payments) countPayment(row, this.addToDay(row.businessId, sign));
    return this;
  }

  /** Takes away what a table holds, which leaves the amounts by which it is wrong. */
  subtract<Table extends TotalsTable>(table: Table, stored: Tables[Table][]): void {
    const { keys, figures } = TOTALS[table];
    const zeros = Object.fromEntries(figures.map((figure) => [figure, 0]));
    for (const row of stored) {
      const key = keys.map((name) => Reflect.get(row, name)).join('');
      const sums = this.row(table, key, () => ({ ...row, ...zeros }));
      for (const figure of figures) {
        Reflect.set(
          sums,
          figure,
          Number(Reflect.get(sums, figure)) - Number(Reflect.get(row, figure)),
        );
      }
    }
  }

  /** The rows that would change a table. */
  changes(table: TotalsTable): object[] {
    return [...this.rows[table].values()].filter((row) =>
      TOTALS[table].figures.some((figure) => Reflect.get(row, figure) !== 0),
    );
  }

  // Workers share these rows, so each takes them in the same order, and last in its transaction.
  writes(): Write[] {
    return TOTALS_TABLES.flatMap((table) => {
      const rows = this.changes(table);
      if (rows.length === 0) return [];
      const key = sql.join(TOTALS[table].keys.map((name) => sql.ref(name)));
      const sums = TOTALS[table].figures.map(
        (name) =>
          sql`${sql.ref(name)} = ${sql.ref(`${table}.${name}`)} + ${sql.ref(`excluded.${name}`)}`,
      );
      const tail = sql`order by ${key} on conflict (${key}) do update set ${sql.join(sums)}`;
      return inserting(table, rows, tail);
    });
  }

  private addToDay(businessId: string, sign: number): AddToDay {
    const days = this.daysOf.get(businessId) ?? new Map<Day, Tables['dailyTotals']>();
    this.daysOf.set(businessId, days);
    return (day, figure, amount) => {
      let row = days.get(day);
      if (!row) {
        row = this.row('dailyTotals', businessId + day, () => ({ businessId, day, ...NO_TOTALS }));
        days.set(day, row);
      }
      row[figure] += sign * amount;
    };
  }

  private row<Table extends TotalsTable>(
    table: Table,
    key: string,
    none: () => Tables[Table],
  ): Tables[Table] {
    const row = this.rows[table].get(key) ?? none();
    this.rows[table].set(key, row);
    return row;
  }
}
