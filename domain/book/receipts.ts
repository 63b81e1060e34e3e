// Money that a provider took. Every rupee of it is a row, owed or not.
import { dayOf } from '../calendar';
import type { Chargeback } from '../rail-events';
import type { Book, DebitState, PaymentRow } from './book';
import { followOutstanding } from './follow-outstanding';
import { addRow, reverseRow, rowsOf } from './ledger';
import { raiseCase } from './moves';
import { refundDoubleCharge } from './refunds';

export interface Receipt extends Pick<PaymentRow, 'amountPaise' | 'providerRef' | 'attemptId'> {
  source: 'autopay' | 'pay_link';
  /** Given when one payment covers several debits. */
  paymentId?: string;
  at: Date;
}

export function isBooked(book: Book, debit: DebitState, providerRef: string | null): boolean {
  return providerRef !== null && rowsOf(book, debit).some((row) => row.providerRef === providerRef);
}

export function bookReceipt(book: Book, debit: DebitState, { at, ...receipt }: Receipt): void {
  if (isBooked(book, debit, receipt.providerRef)) return;
  const wasSettled = debit.settledAt !== null;
  const row = addRow(book, debit, { ...receipt, receivedOn: dayOf(at) });
  followOutstanding(book, debit, receipt.source === 'pay_link' ? 'paid_by_link' : 'paid');
  if (debit.settledAt && !wasSettled) debit.settledAt = at;
  debit.dismissed = false;
  refundDoubleCharge(book, debit, row);
}

export function chargebackId({ paymentId }: PaymentRow, chargebackRef: string): string {
  return `${paymentId}B${chargebackRef.replace(/\W/g, '')}`.slice(0, 64);
}

/** Returns false while the payment that it reverses is not in the books. */
export function bookChargeback(
  book: Book,
  debit: DebitState,
  names: Pick<PaymentRow, 'providerRef' | 'attemptId'>,
  chargeback: Partial<Chargeback> & { detail: string },
): boolean {
  const rows = rowsOf(book, debit);
  const taken = rows.filter((row) => row.reversesId === null && row.attemptId === names.attemptId);
  const payment =
    taken.find(({ providerRef }) => providerRef === names.providerRef) ??
    taken.find(({ providerRef }) => providerRef === null || names.providerRef === null);
  if (!payment) return false;

  // An event that 1.0.0 stored has no reference or amount of its own.
  const { chargebackRef = '', amountPaise = payment.amountPaise, detail } = chargeback;
  const paymentId = chargebackId(payment, chargebackRef);
  if (rows.some((row) => row.paymentId === paymentId)) return true;
  reverseRow(book, debit, payment, { kind: 'chargeback', amountPaise, paymentId });
  raiseCase(book, 'chargeback', { id: paymentId, debitId: debit.id }, detail);
  followOutstanding(book, debit, 'charged_back');
  return true;
}
