import { sql } from 'kysely';
import { whyNoRetry } from '../../../domain/book/retries';
import { whyNotSettled } from '../../../domain/book/skips';
import { debitAllows } from '../../../domain/debit-lifecycle';
import type { Debit } from '../../../domain/schemas/records';
import type { DebitStatus } from '../../../domain/vocabulary';
import { carriedOver } from './dues';
import { ownedBy, type View } from './view';

const COLUMNS = [
  'debits.id',
  'mandateId',
  'debits.businessId',
  'customerId',
  'customers.name as customerName',
  'customers.mobile as customerMobile',
  'purpose',
  'label',
  'rail',
  'validUntil',
  'mandates.status as mandateStatus',
  'approvedAt',
  'sequenceNo',
  'scheduledDate',
  'runDate',
  'debits.amountPaise',
  'noticeSentAt',
  'debits.status',
  'attempts',
  'lastFailedAt',
  'outstandingPaise',
  'takesOverPaise',
  'failureReason',
  'failureDetail',
  'providerPaymentRef',
  'settledAt',
  'skipReason',
  'nextAttemptAt',
  'retryKind',
] as const;

function selectRows(view: View, ids: string[]) {
  return view.db
    .selectFrom('debits')
    .innerJoin('mandates', 'mandates.id', 'debits.mandateId')
    .innerJoin('customers', 'customers.id', 'mandates.customerId')
    .select(COLUMNS)
    .select(carriedOver.as('carriedOver'))
    .where(ownedBy(view, 'debits'))
    .where('debits.status', '<>', 'removed')
    .where(sql<boolean>`debits.id = any(${ids})`)
    .$narrowType<{ status: DebitStatus }>()
    .execute();
}

export type DebitRow = Awaited<ReturnType<typeof selectRows>>[number];

export async function readDebitRows(view: View, ids: string[]): Promise<DebitRow[]> {
  return ids.length > 0 ? selectRows(view, ids) : [];
}

function toDebit(row: DebitRow, { now, noticeLeadHours }: View): Debit {
  const { mandateStatus, approvedAt, takesOverPaise, validUntil, lastFailedAt: _, ...debit } = row;
  const failed = debit.status === 'failed';
  const { rail } = debit;
  const bar = failed
    ? whyNoRetry({ mandateStatus, validUntil, rail, debit: row, now, noticeLeadHours })
    : null;
  const canChange = debit.outstandingPaise > 0 && !whyNotSettled({ approvedAt, takesOverPaise });

  return {
    ...debit,
    noticeSentAt: debit.noticeSentAt?.toISOString() ?? null,
    settledAt: debit.settledAt?.toISOString() ?? null,
    nextAttemptAt: debit.nextAttemptAt?.toISOString() ?? null,
    canRetry: failed && bar === null,
    retryBar: bar,
    canSkip: canChange && debitAllows(debit.status, 'skip'),
    canMarkPaid: canChange && debitAllows(debit.status, 'pay_outside'),
    carriedOver: failed && debit.carriedOver === true,
  };
}

export async function loadDebits(view: View, ids: string[]): Promise<Debit[]> {
  return (await readDebitRows(view, ids)).map((row) => toDebit(row, view));
}
