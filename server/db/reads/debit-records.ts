import { sql } from 'kysely';
import { whyNoChange } from '../../../domain/book/changeable';
import { standingOf } from '../../../domain/book/dues';
import { leavesNoticeToSpare } from '../../../domain/book/notices';
import { isBeingPaid } from '../../../domain/book/pay-requests';
import { whyNoRetry } from '../../../domain/book/retries';
import { canRestore, whyNotSettled } from '../../../domain/book/skips';
import { mayBePaidUnseen } from '../../../domain/book/unchecked';
import { dayOf } from '../../../domain/calendar';
import { debitAllows } from '../../../domain/debit-lifecycle';
import type { Debit } from '../../../domain/schemas/records';
import { ownedBy, type View } from './view';

const COLUMNS = [
  'debits.id',
  'mandateId',
  'debits.businessId',
  'customerId',
  'customers.name as customerName',
  'customers.mobile as customerMobile',
  'purpose',
  'label as mandateLabel',
  'billLabel',
  'rail',
  'validUntil',
  'startDate',
  'frequency',
  'amountType',
  'periodCount',
  'noticesSent',
  'mandates.status as mandateStatus',
  'mandates.createdAt as mandateCreatedAt',
  'approvedAt',
  'takesOverPaise',
  'keepDues',
  'providerMandateRef',
  'sequenceNo',
  'scheduledDate',
  'runDate',
  'debits.amountPaise',
  'outstandingPaise',
  'paidPaise',
  'waivedPaise',
  'carriedPaise',
  'overpaidPaise',
  'refundingPaise',
  'holdsDues',
  'overdueFrom',
  'failedOn',
  'noticeSentAt',
  'noticeAmountPaise',
  'debits.status',
  'attempts',
  'lastFailedAt',
  'failureReason',
  'failureDetail',
  'providerPaymentRef',
  'settledAt',
  'skipReason',
  'nextAttemptAt',
  'retryKind',
  'payingUntil',
] as const;

/** What `hasNoticeToSpare` counts in a book. Only a failed debit's Retry depends on it. */
const EXTRAS_BOOKED = sql<number>`
  case when debits.status = 'failed' and rail = 'upi' then (
    select count(*) from debits extra
    where extra.mandate_id = debits.mandate_id and extra.run_date is not null
      and extra.notice_no is null and (extra.retry_kind is not null or extra.counts_on is not null))
  else 0 end`.as('extrasBooked');

interface Holds {
  held: boolean;
  upiUnchecked: boolean;
  resumedAt: string | null;
  upiAccount: string | null;
}

/** Null unless the debit has failed, since only its Retry depends on them. */
const HOLDS = sql<Holds | null>`
  case when debits.status = 'failed' then (
    select json_build_object(
      'held', b.suspended or clock_doubted_at is not null
        or (restored_to is not null and resumed_at is null),
      'upiUnchecked', upi_unchecked, 'resumedAt', resumed_at,
      'upiAccount', case b.status when 'active' then b.provider_merchant_id end)
    from watch, businesses b where b.id = debits.business_id)
  end`.as('holds');

function selectRows(view: View, ids: string[]) {
  return view.db
    .selectFrom('debits')
    .innerJoin('mandates', 'mandates.id', 'debits.mandateId')
    .innerJoin('customers', 'customers.id', 'mandates.customerId')
    .select(COLUMNS)
    .select([EXTRAS_BOOKED, HOLDS])
    .where(ownedBy(view, 'debits'))
    .where(sql<boolean>`debits.id = any(${ids})`)
    .execute();
}

export type DebitRow = Awaited<ReturnType<typeof selectRows>>[number];

export async function readDebitRows(view: View, ids: string[]): Promise<DebitRow[]> {
  return ids.length > 0 ? selectRows(view, ids) : [];
}

/** A successor's own debit has such a row too, for what was settled while its link waited. */
export const isCarriedOver = ({ carriedPaise, outstandingPaise, status }: DebitRow): boolean =>
  carriedPaise > 0 && outstandingPaise === 0 && (status === 'failed' || status === 'removed');

function whyHeld({ holds, mandateCreatedAt }: DebitRow): Debit['retryBar'] {
  if (!holds) return null;
  if (holds.held) return 'collection_held';
  const isUnchecked = mayBePaidUnseen({
    upiUnchecked: holds.upiUnchecked,
    resumedAt: holds.resumedAt === null ? null : new Date(holds.resumedAt),
    business: holds,
    mandate: { createdAt: mandateCreatedAt },
  });
  return isUnchecked ? 'payments_unchecked' : null;
}

function whyNoRetryOf(row: DebitRow, now: Date, noticeLeadHours: number): Debit['retryBar'] {
  const noticeToSpare = leavesNoticeToSpare(row, dayOf(now), row.extrasBooked);
  return whyNoRetry({ ...row, debit: row, noticeToSpare, now, noticeLeadHours }) ?? whyHeld(row);
}

/** The route's schema drops the columns that are not part of the record. */
function toDebit(row: DebitRow, { now, noticeLeadHours }: View): Debit {
  const { status } = row;
  const failed = status === 'failed';
  const retryBar = failed ? whyNoRetryOf(row, now, noticeLeadHours) : null;
  const isOpen = row.outstandingPaise > 0 && !whyNotSettled(row);
  const standing = standingOf(row, dayOf(now));

  return {
    ...row,
    label: row.billLabel ?? row.mandateLabel,
    noticeSentAt: row.noticeSentAt?.toISOString() ?? null,
    settledAt: row.settledAt?.toISOString() ?? null,
    nextAttemptAt: row.nextAttemptAt?.toISOString() ?? null,
    payingUntil:
      isOpen && isBeingPaid({ now }, row) ? (row.payingUntil?.toISOString() ?? null) : null,
    standing,
    overdueSince: standing === 'overdue' ? row.overdueFrom : null,
    canRetry: failed && retryBar === null,
    retryBar,
    canSkip: isOpen && debitAllows(status, 'skip'),
    canMarkPaid: isOpen && debitAllows(status, 'pay_outside'),
    canRestore: canRestore(row),
    canChange: whyNoChange({ ...row, status: row.mandateStatus }, row) === null,
    carriedOver: isCarriedOver(row),
  };
}

export async function loadDebits(view: View, ids: string[]): Promise<Debit[]> {
  return (await readDebitRows(view, ids)).map((row) => toDebit(row, view));
}
