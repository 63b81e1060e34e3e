// A payment is the rows that share a `payment_id`: one for each debit that it touched.
import { sql } from 'kysely';
import { isByMerchant } from '../../../domain/book/ledger';
import { dayOf } from '../../../domain/calendar';
import { groupBy } from '../../../domain/group-by';
import { sumPaise } from '../../../domain/money';
import type { Cover, ListedPayment, Payment } from '../../../domain/schemas/payments';
import type {
  CustomerPaymentQuery,
  PageQuery,
  PaymentQuery,
} from '../../../domain/schemas/queries';
import type { Page } from '../../../domain/schemas/records';
import { requireCustomer } from './customers';
import { isLeftToPay, sumOf } from './dues';
import { readLeftAfter } from './left-after';
import { allOf, found, type Listing, readPage, type Sql } from './paging';
import { EXCESS, IS_REFUNDABLE, STANDING } from './refundable';
import { ownedBy, type View } from './view';

export const SOURCES = {
  collected: sql`source in ('autopay', 'pay_link')`,
  paid_outside: sql`source = 'paid_outside'`,
};

type WorkedOut = 'covers' | 'reversed' | 'canUndo' | 'canRefund' | 'tooSmallToRefund';
type Entry = Omit<ListedPayment, 'recordedAt' | WorkedOut>;

interface Share extends Entry, Cover {
  recordedAt: Date;
  /** What its reversals have left of it. */
  standingPaise: number;
  /** As much of it as is overpaid, and not yet being refunded. */
  excessPaise: number;
}

/** One row for each payment and mandate. */
async function readShares(view: View, ids: string[]): Promise<Share[]> {
  const { rows } = await sql<Share>`
    select shares.*, label, purpose, name as customer_name, mobile as customer_mobile,
      (select ${sumOf('outstandingPaise')} from debits
        where mandate_id = mandates.id and ${isLeftToPay(dayOf(view.now))}) as left_paise
    from (
      select payment_id as id, payments.mandate_id, customer_id, kind, source, received_on, method,
        note, reason, reverses_id, max(recorded_at) as recorded_at, min(provider_ref) as reference,
        sum(payments.amount_paise)::bigint as amount_paise, count(*) as debits,
        (array_agg(debit_id order by sequence_no))[1] as first_debit_id,
        min(sequence_no) as first_sequence_no, max(sequence_no) as last_sequence_no,
        string_agg(bill_label, ', ' order by sequence_no) as bill_labels,
        min(scheduled_date) as first_date, max(scheduled_date) as last_date,
        sum(${EXCESS})::bigint as excess_paise,
        sum(case when ${IS_REFUNDABLE} then ${EXCESS} else 0 end)::bigint as refundable_paise,
        sum(${STANDING})::bigint as standing_paise
      from payments join debits on debits.id = debit_id
      where payment_id = any(${ids}) and ${ownedBy(view, 'payments')}
      group by 1, 2, 3, 4, 5, 6, 7, 8, 9, 10
    ) as shares
    join mandates on mandates.id = mandate_id
    join customers on customers.id = shares.customer_id
    order by first_date, mandate_id`.execute(view.db);
  return rows;
}

/** The route's schema drops the columns that are not part of the record. */
function toPayment(shares: Share[]): ListedPayment {
  const first = found(shares);
  const standing = first.reversesId === null ? shares.filter((each) => each.standingPaise > 0) : [];
  const refundablePaise = shares.reduce((sum, each) => sum + each.refundablePaise, 0);
  return {
    ...first,
    amountPaise: sumPaise(shares),
    recordedAt: first.recordedAt.toISOString(),
    reversed: first.reversesId === null && standing.length === 0,
    canUndo: isByMerchant(first) && standing.length > 0,
    canRefund: refundablePaise > 0,
    refundablePaise,
    tooSmallToRefund: refundablePaise === 0 && shares.some((each) => each.excessPaise > 0),
    covers: shares,
    leftPaise: shares.reduce((sum, { leftPaise }) => sum + leftPaise, 0),
  };
}

export async function loadPayments(view: View, ids: string[]): Promise<ListedPayment[]> {
  const sharesOf = groupBy(await readShares(view, ids), (share) => share.id);
  return [...sharesOf.values()].map(toPayment);
}

async function loadForReceipts(view: View, ids: string[]): Promise<Payment[]> {
  const payments = await loadPayments(view, ids);
  const left = await readLeftAfter(
    view,
    payments.map(({ id }) => id),
  );
  return payments.map((each) => ({ ...each, leftAfterPaise: left.get(each.id) ?? null }));
}

export async function findPayment(view: View, id: string): Promise<Payment> {
  return found(await loadForReceipts(view, [id]));
}

export const BY_DAY_RECEIVED: Listing['keys'] = [
  [sql`received_on`, 'date'],
  [sql`seq`, 'bigint'],
];

/** Oldest first, each payment at the place of its first row. */
export function paymentsWhere(...conditions: Parameters<typeof allOf>): Listing {
  const isFirstRow = sql`(
    select true from payments as earlier
    where payment_id = payments.payment_id and seq < payments.seq limit 1) is null`;
  const source = sql`(
    select payment_id as id, received_on, seq from payments
    where ${allOf(...conditions, isFirstRow)}) as entries where true`;
  return { sources: [source], keys: BY_DAY_RECEIVED };
}

function newestFirst(view: View, listing: Listing, query: PageQuery): Promise<Page<Payment>> {
  const load = (ids: string[]): Promise<Payment[]> => loadForReceipts(view, ids);
  return readPage(view.db, { ...listing, descending: true }, query, load);
}

export function receivedBetween({ businessId }: View, from: string | null, to: string | null): Sql {
  return allOf(
    sql`business_id = ${businessId}`,
    from && sql`received_on >= ${from}`,
    to && sql`received_on <= ${to}`,
  );
}

export function listPayments(view: View, query: PaymentQuery): Promise<Page<Payment>> {
  const { from, to, source } = query;
  const listing = paymentsWhere(receivedBetween(view, from, to), source && SOURCES[source]);
  return newestFirst(view, listing, query);
}

export async function listCustomerPayments(
  view: View,
  customerId: string,
  query: CustomerPaymentQuery,
): Promise<Page<Payment>> {
  await requireCustomer(view, customerId);
  const { debitId } = query;
  const wentToDebit = sql`payment_id in (select payment_id from payments where debit_id = ${debitId})`;
  const listing = paymentsWhere(sql`customer_id = ${customerId}`, !!debitId && wentToDebit);
  return newestFirst(view, listing, query);
}
