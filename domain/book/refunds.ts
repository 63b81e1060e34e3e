// Sending back what was overpaid. A refund is committed before its call, and repeats under one key.
import { DAY_MS, HOUR_MS, later } from '../calendar';
import { formatRupees, sumPaise } from '../money';
import { Refusal } from '../problems';
import type { RefundEvent, RefundResult } from '../rail-events';
import type { RailName } from '../vocabulary';
import type { Book, DebitState, PaymentRow } from './book';
import { raiseCase } from './cases';
import { overpaid } from './dues';
import { followOutstanding } from './follow-outstanding';
import { isFromProvider, leftOf, reverseRow, rowsOf, standingRows } from './ledger';
import { note } from './moves';
import { backOff } from './timing';

/** Money to send back. Its payment row is added when the provider confirms it. */
export interface Refund {
  /** Also its idempotency key. */
  id: string;
  mandateId: string;
  debitId: string;
  paymentId: string;
  rail: RailName;
  account: string;
  paymentRef: string;
  amountPaise: number;
  state: 'due' | 'accepted' | 'done' | 'failed' | 'dropped';
  /** Calls that may have reached the provider. From the first, it can only repeat as it is. */
  calls: number;
  askedAt: Date;
  dueAt: Date | null;
  /** Calls in a row that settled nothing. */
  waits: number;
}

/** Adyen forgets a key after seven days, and a repeat after that could refund twice. */
const REPEAT_FOR_MS = 6 * DAY_MS;
const LONGEST_WAIT_MS = 6 * HOUR_MS;
/** Razorpay's refunds take up to seven working days. */
const RESULT_WITHIN_MS = 14 * DAY_MS;
/** Razorpay refuses a refund of under ₹1. */
export const LEAST_REFUND_PAISE: Record<RailName, number> = { upi: 1, enach: 100 };

export const isUnderWay = ({ state }: Refund): boolean => state === 'due' || state === 'accepted';

const REFUND_ID = /^(\w+)R(\d+)$/;

export const debitOfRefund = (refundId: string): string | null =>
  REFUND_ID.exec(refundId)?.[1] ?? null;

const numberOf = ({ id }: Refund): number => Number(REFUND_ID.exec(id)?.[2]);

/** Pay now goes through UPI, whichever rail holds the mandate. */
function takenBy(book: Book, row: PaymentRow): { rail: RailName; account?: string | null } {
  const { mandate, payRequests } = book;
  if (row.source !== 'pay_link') return { rail: mandate.rail, account: mandate.providerAccount };
  const request = payRequests.find(({ id }) => row.paymentId.startsWith(id));
  return { rail: 'upi', account: request?.account };
}

/** As much of the payment as is overpaid and not on its way back in another refund. */
function refundable(book: Book, debit: DebitState, row: PaymentRow, own?: Refund): number {
  const others = book.refunds.filter(
    (refund) => refund !== own && refund.debitId === debit.id && isUnderWay(refund),
  );
  const ofPayment = others.filter(({ paymentId }) => paymentId === row.paymentId);
  const paise = Math.min(
    leftOf(book, row) - sumPaise(ofPayment),
    overpaid(debit) - sumPaise(others),
  );
  return paise < LEAST_REFUND_PAISE[takenBy(book, row).rail] ? 0 : paise;
}

function askRefund(book: Book, debit: DebitState, row: PaymentRow): void {
  const earlier = book.refunds.filter(({ debitId }) => debitId === debit.id);
  const amountPaise = refundable(book, debit, row);
  const attempt = book.attempts.find(({ id }) => id === row.attemptId);
  const paymentRef = row.providerRef ?? attempt?.paymentRef;
  const { rail, account } = takenBy(book, row);
  if (amountPaise <= 0 || !paymentRef || !account) return;

  book.refunds.push({
    id: `${debit.id}R${Math.max(0, ...earlier.map(numberOf)) + 1}`,
    mandateId: debit.mandateId,
    debitId: debit.id,
    paymentId: row.paymentId,
    rail,
    account,
    paymentRef,
    amountPaise,
    state: 'due',
    calls: 0,
    askedAt: book.now,
    dueAt: book.now,
    waits: 0,
  });
  debit.refundingPaise += amountPaise;
  note(book, debit, 'refund_asked');
}

/** Beside a merchant's own entry it may be the same money, so only two of the providers' count. */
export function refundDoubleCharge(book: Book, debit: DebitState, latest: PaymentRow): void {
  if (standingRows(book, debit).filter(isFromProvider).length > 1) askRefund(book, debit, latest);
}

/**
 * A double charge that comes to light after a restore may have been refunded in the gap, from either
 * payment. So its refund is not sent: the provider's records settle it, or else the operator.
 */
export function doubtRefund(refund: Refund): void {
  if (refund.state === 'due') refund.state = 'accepted';
}

/** Makes the books' refund the one that the provider lists. False while its payment is not booked. */
export function recallRefund(
  book: Book,
  debit: DebitState,
  { refundId: id, refundOf: paymentRef, amountPaise }: RefundEvent,
  { rail, account }: Pick<Refund, 'rail' | 'account'>,
): boolean {
  const row = rowsOf(book, debit).find(({ providerRef }) => providerRef === paymentRef);
  if (!row || !paymentRef) return false;
  const listed = { paymentId: row.paymentId, rail, account, paymentRef, amountPaise };
  const known = book.refunds.find((refund) => refund.id === id);
  if (known && !isUnderWay(known)) return true;

  debit.refundingPaise += amountPaise - (known?.amountPaise ?? 0);
  if (known) {
    Object.assign(known, listed);
  } else {
    const { mandateId, id: debitId } = debit;
    const times = { askedAt: book.now, dueAt: null, calls: 1, waits: 0 };
    book.refunds.push({ id, mandateId, debitId, ...listed, state: 'accepted', ...times });
  }
  return true;
}

/** A second tap changes nothing. */
export function refundByHand(
  paid: readonly { book: Book; debit: DebitState }[],
  paymentId: string,
): void {
  let isOverpaid = false;
  for (const { book, debit } of paid) {
    const row = standingRows(book, debit).find((each) => each.paymentId === paymentId);
    if (!row || !isFromProvider(row)) continue;
    isOverpaid ||= overpaid(debit) > debit.refundingPaise;
    askRefund(book, debit, row);
  }
  const refunds = paid.flatMap(({ book }) => book.refunds);
  if (!refunds.some((refund) => refund.paymentId === paymentId && isUnderWay(refund))) {
    throw new Refusal(isOverpaid ? 'refund_too_small' : 'nothing_to_refund');
  }
}

/** A bank can send a refund back, so a failure is the last word in any order of arrival. */
export function applyRefundResult(
  book: Book,
  debit: DebitState,
  refund: Refund,
  result: RefundResult,
): void {
  const { state, amountPaise } = refund;
  const row = rowsOf(book, debit).find(({ paymentId }) => paymentId === refund.paymentId);
  if (!row || state === 'failed' || (state === 'done' && result.kind === 'refunded')) return;
  if (isUnderWay(refund)) debit.refundingPaise -= amountPaise;
  refund.dueAt = null;

  if (result.kind === 'refunded') {
    refund.state = 'done';
    reverseRow(book, debit, row, { kind: 'refund', amountPaise, paymentId: refund.id });
    return followOutstanding(book, debit, 'refunded');
  }
  refund.state = 'failed';
  debit.dismissed = false;
  raiseCase(book, 'refund_failed', refund, `${describe(refund)} failed: ${result.detail}`);
  if (state !== 'done') return note(book, debit, 'refund_failed');
  reverseRow(book, debit, row, { kind: 'undo', amountPaise: -amountPaise });
  followOutstanding(book, debit, 'refund_failed');
}

export function acceptRefund(book: Book, refund: Refund): void {
  if (refund.state !== 'due') return;
  refund.state = 'accepted';
  refund.dueAt = later(book.now, RESULT_WITHIN_MS);
}

function maySendRefund({ state, askedAt }: Refund, now: Date): boolean {
  return state === 'due' && now < later(askedAt, REPEAT_FOR_MS);
}

/** A chargeback or an undo may have taken away some or all of the excess since it was asked for. */
function fitToExcess(book: Book, debit: DebitState, refund: Refund): void {
  const row = rowsOf(book, debit).find(({ paymentId }) => paymentId === refund.paymentId);
  if (!row) return;
  debit.refundingPaise -= refund.amountPaise;
  const amountPaise = Math.min(refund.amountPaise, refundable(book, debit, row, refund));
  if (amountPaise > 0) {
    refund.amountPaise = amountPaise;
    debit.refundingPaise += amountPaise;
  } else {
    refund.state = 'dropped';
    refund.dueAt = null;
    note(book, debit, 'refund_dropped');
  }
}

/** Whether its call may go. That is saved first, so that a crash cannot hide a call that left. */
export function startRefundCall(book: Book, debit: DebitState, refund: Refund): boolean {
  if (refund.state === 'due' && refund.calls === 0) fitToExcess(book, debit, refund);
  const maySend = maySendRefund(refund, book.now);
  if (maySend) refund.calls += 1;
  else postponeRefund(book, refund);
  return maySend;
}

/** After a call that settled nothing, or a long silence: try again, or else ask the operator. */
export function postponeRefund(book: Book, refund: Refund): void {
  if (maySendRefund(refund, book.now)) {
    refund.waits += 1;
    refund.dueAt = backOff(book.now, refund.waits, LONGEST_WAIT_MS);
  } else if (isUnderWay(refund)) {
    refund.dueAt = null;
    raiseCase(book, 'unresolved_refund', refund, `${describe(refund)} has no result.`);
  }
}

function describe({ amountPaise, paymentRef }: Refund): string {
  return `The refund of ${formatRupees(amountPaise)} on payment ${paymentRef}`;
}
