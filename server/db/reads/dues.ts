// What a mandate has been paid and is still owed, for every screen and for Send again.
import { type Expression, type RawBuilder, sql } from 'kysely';
import { hasEnded } from '../../../domain/mandate-lifecycle';
import type { Balance } from '../../../domain/schemas/records';
import type { MandateStatus } from '../../../domain/vocabulary';

/** The column of a mandate's successor: null when it has none. */
export function successorOf<Value>(
  mandateId: string,
  column: Expression<Value>,
): RawBuilder<Value | null> {
  return sql`(
    select ${column} from mandates as successor
    where successor.replaces_mandate_id = ${sql.ref(mandateId)}
      and (successor.status = 'pending_authorisation' or successor.approved_at is not null)
    order by successor.created_at desc limit 1)`;
}

/** Whether the successor of `mandates` was approved: null when it has none. */
export const carriedOver = successorOf(
  'mandates.id',
  sql<boolean>`successor.approved_at is not null`,
);

export interface DebitSums {
  paidPaise: number;
  paidDebits: number;
  failedPaise: number;
  removedPaise: number;
  waitingPaise: number;
  processingPaise: number;
  processingDebits: number;
}

const PAID = sql`status = 'succeeded' or (status = 'skipped' and skip_reason = 'paid_outside')`;
const paiseWhere = (condition: Expression<unknown>): Expression<number> =>
  sql`coalesce(sum(amount_paise) filter (where ${condition}), 0)`;

/** To join laterally to `mandates`. */
export const debitSums = sql<DebitSums>`(
  select
    ${paiseWhere(PAID)} as paid_paise,
    count(*) filter (where ${PAID}) as paid_debits,
    ${paiseWhere(sql`status = 'failed'`)} as failed_paise,
    ${paiseWhere(sql`status = 'removed'`)} as removed_paise,
    ${paiseWhere(sql`status in ('scheduled', 'notified')`)} as waiting_paise,
    ${paiseWhere(sql`status = 'processing'`)} as processing_paise,
    count(*) filter (where status = 'processing') as processing_debits
  from debits where debits.mandate_id = mandates.id)`.as('sums');

interface Dues extends DebitSums {
  status: MandateStatus;
  approvedAt: Date | null;
  replacesMandateId: string | null;
  carriedOver: boolean | null;
}

const NO_BALANCE: Readonly<Balance> = {
  paidPaise: 0,
  overduePaise: 0,
  toComePaise: 0,
  uncollectedPaise: 0,
};

export function balanceOf(dues: Dues): Balance {
  if (!dues.approvedAt) return NO_BALANCE;
  return {
    paidPaise: dues.paidPaise,
    overduePaise: dues.carriedOver ? 0 : dues.failedPaise,
    toComePaise: dues.processingPaise + (hasEnded(dues.status) ? 0 : dues.waitingPaise),
    uncollectedPaise: dues.carriedOver ? 0 : dues.removedPaise,
  };
}

export function owedOn(dues: Dues): number {
  const heldByPredecessor = dues.replacesMandateId !== null && !dues.approvedAt;
  if (!hasEnded(dues.status) || dues.carriedOver || heldByPredecessor) return 0;
  return dues.failedPaise + dues.removedPaise;
}
