// Sums of what domain/book/dues.ts stored on each debit. The conditions are `standingOf` in SQL.
import { type AliasedRawBuilder, sql } from 'kysely';
import type { Day } from '../../../domain/calendar';
import type { Balance } from '../../../domain/schemas/records';
import type { Sql } from './paging';

export const IS_OWED = sql`outstanding_paise > 0 and holds_dues`;
export const isOverdue = (today: Day): Sql =>
  sql`outstanding_paise > 0 and overdue_from <= ${today}`;

export const sumOf = (column: string, condition: Sql = sql`true`): Sql =>
  sql`coalesce(sum(${sql.ref(column)}) filter (where ${condition}), 0)::bigint`;

/** `willBeSkipped` in SQL. It is never null. */
const willBeSkipped = (today: Day): Sql => sql`coalesce(
  run_date is not null and not mandate_active and bill_label is null and status <> 'processing'
    and (${isOverdue(today)}) is not true
    and run_date < (select paused_until from mandates as own where own.id = debits.mandate_id),
  false)`;

/** What the payer's page calls left. */
export const isLeftToPay = (today: Day): Sql => sql`${IS_OWED} and not ${willBeSkipped(today)}`;

/** A `Balance` of the debits that a query reads. What a pause is going to skip counts as waived. */
export function balanceSql(today: Day): Sql {
  const notOverdue = sql`${isLeftToPay(today)} and (${isOverdue(today)}) is not true`;
  return sql`json_build_object(
    'paidPaise', ${sumOf('paidPaise')},
    'overduePaise', ${sumOf('outstandingPaise', isOverdue(today))},
    'toComePaise', ${sumOf('outstandingPaise', sql`${notOverdue} and run_date is not null`)},
    'uncollectedPaise', ${sumOf('outstandingPaise', sql`${notOverdue} and run_date is null`)},
    'waivedPaise', ${sumOf('waivedPaise', sql`holds_dues`)}
      + ${sumOf('outstandingPaise', willBeSkipped(today))},
    'overpaidPaise', ${sumOf('overpaidPaise')})`;
}

export interface DebitSums {
  balance: Balance;
  /** Without a fixed mandate's bills. */
  paidDebits: number;
  instalmentsPaise: number;
  processingDebits: number;
  /** On debits that are not with the bank, whether or not anyone owes it. */
  unsettledPaise: number;
  carriedOverPaise: number;
  skippedInPausePaise: number;
  refundingPaise: number;
}

/** To join laterally to `mandates`. */
export function debitSums(today: Day): AliasedRawBuilder<DebitSums, 'sums'> {
  const wasMoved = sql`carried_paise > 0 and status in ('failed', 'removed')`;
  const isInstalment = sql`sequence_no <= period_count`;
  return sql<DebitSums>`(
    select ${balanceSql(today)} as balance,
      count(*) filter (where outstanding_paise = 0 and paid_paise > 0 and not (${wasMoved})
        and (amount_type <> 'fixed' or ${isInstalment})) as paid_debits,
      ${sumOf('debits.amountPaise', isInstalment)} as instalments_paise,
      count(*) filter (where status = 'processing') as processing_debits,
      ${sumOf('refundingPaise')} as refunding_paise,
      ${sumOf('carriedPaise')} as carried_over_paise,
      ${sumOf('waivedPaise', sql`status = 'skipped' and skip_reason = 'paused'`)}
        as skipped_in_pause_paise,
      ${sumOf('outstandingPaise', sql`status <> 'processing'`)} as unsettled_paise
    from debits where debits.mandate_id = mandates.id)`.as('sums');
}
