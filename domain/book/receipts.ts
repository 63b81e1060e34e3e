// Money that a provider took. Every rupee of it is a row, owed or not.
import { dayOf } from '../calendar';
import type { Book, DebitState, PaymentRow } from './book';
import { followOutstanding } from './follow-outstanding';
import { addRow, rowsOf } from './ledger';
import type { PayShare } from './pay-requests';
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

/** Fills each share in turn. The last takes whatever is over, since every rupee is a row. */
export function spread(amountPaise: number, shares: readonly PayShare[]): Map<string, number> {
  const parts = new Map<string, number>();
  let leftPaise = amountPaise;
  for (const share of shares) {
    const partPaise = share === shares.at(-1) ? leftPaise : Math.min(leftPaise, share.amountPaise);
    if (partPaise > 0) parts.set(share.debitId, partPaise);
    leftPaise -= partPaise;
  }
  return parts;
}
