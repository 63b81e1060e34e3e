// A chargeback takes a provider's payment back, and winning it makes that payment stand again.
import { sumPaise } from '../money';
import type { Chargeback } from '../rail-events';
import type { Book, DebitState, PaymentRow } from './book';
import { raiseCase } from './cases';
import { followOutstanding } from './follow-outstanding';
import { isFromProvider, reverseRow, rowsOf, standingRows } from './ledger';
import { spread } from './receipts';
import { refundDoubleCharge } from './refunds';

/** An event that 1.0.0 stored has no reference or amount of its own. */
export type Dispute = Partial<Chargeback> & { detail: string; won: boolean };

/** The `paymentId` of the rows that an event about this payment makes. */
export function disputeEntryId(paymentId: string, { won, chargebackRef = '' }: Dispute): string {
  return `${paymentId}${won ? 'W' : 'B'}${chargebackRef.replace(/\W/g, '')}`.slice(0, 64);
}

const disputeRows = (book: Book, { paymentId }: PaymentRow): PaymentRow[] =>
  book.payments.filter(
    ({ kind, reversesId }) =>
      reversesId === paymentId && (kind === 'chargeback' || kind === 'chargeback_won'),
  );

/** How much of a payment's row the dispute can move: what is charged back, or else what is not. */
function roomIn(book: Book, row: PaymentRow, { won }: Dispute): number {
  const netPaise = sumPaise(
    disputeRows(book, row).filter(({ debitId }) => debitId === row.debitId),
  );
  return Math.max(0, won ? -netPaise : row.amountPaise + netPaise);
}

function bookPart(
  book: Book,
  debit: DebitState,
  row: PaymentRow,
  dispute: Dispute,
  partPaise: number,
): void {
  const paymentId = disputeEntryId(row.paymentId, dispute);
  if (!dispute.won) {
    reverseRow(book, debit, row, { kind: 'chargeback', amountPaise: partPaise, paymentId });
    raiseCase(book, 'chargeback', { id: paymentId, debitId: debit.id }, dispute.detail);
    return followOutstanding(book, debit, 'charged_back');
  }
  reverseRow(book, debit, row, { kind: 'chargeback_won', amountPaise: -partPaise, paymentId });
  followOutstanding(book, debit, 'chargeback_won');
  debit.dismissed = false;
  // The payer may have paid again meanwhile.
  const latest = standingRows(book, debit).find(isFromProvider);
  if (latest) refundDoubleCharge(book, debit, latest);
}

/**
 * `receipts` are one payment's rows, oldest debit first. A part of it comes off its latest debits
 * first, and goes back to its oldest. False while the event is ahead of one that it follows.
 */
export function bookDispute(
  book: Book,
  receipts: readonly PaymentRow[],
  dispute: Dispute,
): boolean {
  const [first] = receipts;
  if (!first) return false;
  const earlier = disputeRows(book, first);
  const id = disputeEntryId(first.paymentId, dispute);
  if (earlier.some(({ paymentId }) => paymentId === id)) return true;

  // A win goes by its amount, since Adyen's names the dispute only if it is set up to.
  const { won, isSecond, amountPaise = first.amountPaise } = dispute;
  const shares = (won ? receipts : receipts.toReversed()).map((row) => ({
    debitId: row.debitId,
    amountPaise: roomIn(book, row, dispute),
  }));
  if ((won || isSecond) && amountPaise > sumPaise(shares)) return false;
  if (isSecond && earlier.every(({ kind }) => kind !== 'chargeback_won')) return false;

  const parts = spread(amountPaise, shares);
  for (const row of receipts) {
    const debit = book.loadedDebits.find(({ id }) => id === row.debitId);
    const partPaise = parts.get(row.debitId);
    if (debit && partPaise) bookPart(book, debit, row, dispute, partPaise);
  }
  return true;
}

/** The row of an attempt's payment. The operator's word on one may have given it no reference. */
export function receiptsOfAttempt(
  book: Book,
  debit: DebitState,
  names: Pick<PaymentRow, 'providerRef' | 'attemptId'>,
): PaymentRow[] {
  const taken = rowsOf(book, debit).filter(
    (row) => row.reversesId === null && row.attemptId === names.attemptId,
  );
  const payment =
    taken.find(({ providerRef }) => providerRef === names.providerRef) ??
    taken.find(({ providerRef }) => providerRef === null || names.providerRef === null);
  return payment ? [payment] : [];
}
