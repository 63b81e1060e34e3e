// Payment rows: the only way in which what is owed on a debit changes. They are never edited.
import { sumPaise } from '../money';
import type { PaymentSource, ReversalKind } from '../vocabulary';
import type { Book, DebitState, PaymentRow } from './book';

export const SUM_OF = {
  autopay: 'paidPaise',
  pay_link: 'paidPaise',
  paid_outside: 'paidPaise',
  waived: 'waivedPaise',
  carried_over: 'carriedPaise',
} as const satisfies Record<PaymentSource, keyof DebitState>;

export type Entry = Pick<PaymentRow, 'source' | 'amountPaise'> & Partial<PaymentRow>;

export function addRow(book: Book, debit: DebitState, entry: Entry): PaymentRow {
  debit.paymentRows += 1;
  debit[SUM_OF[entry.source]] += entry.amountPaise;
  const id = `${debit.id}P${debit.paymentRows}`;
  const row: PaymentRow = {
    id,
    paymentId: entry.paymentId ?? id,
    businessId: debit.businessId,
    customerId: book.mandate.customerId,
    mandateId: debit.mandateId,
    debitId: debit.id,
    kind: entry.kind ?? entry.source,
    source: entry.source,
    amountPaise: entry.amountPaise,
    reversesId: entry.reversesId ?? null,
    receivedOn: entry.receivedOn ?? book.today,
    recordedAt: book.now,
    method: entry.method ?? null,
    note: entry.note ?? null,
    reason: entry.reason ?? null,
    providerRef: entry.providerRef ?? null,
    attemptId: entry.attemptId ?? null,
  };
  book.payments.push(row);
  return row;
}

/** A reversal bears its own date. One that reverses a reversal has a negative `amountPaise` here. */
export function reverseRow(
  book: Book,
  debit: DebitState,
  row: PaymentRow,
  reversal: { kind: ReversalKind; amountPaise: number; paymentId?: string },
): PaymentRow {
  const { source, method, reason, providerRef, attemptId } = row;
  const kept = { source, method, reason, providerRef, attemptId, reversesId: row.paymentId };
  return addRow(book, debit, { ...kept, ...reversal, amountPaise: -reversal.amountPaise });
}

/** Oldest first. */
export function rowsOf(book: Book, debit: Pick<DebitState, 'id'>): PaymentRow[] {
  return book.payments.filter((row) => row.debitId === debit.id);
}

/** How much of a row still stands, after its reversals. */
export function leftOf(book: Book, row: PaymentRow): number {
  const reversals = rowsOf(book, { id: row.debitId }).filter(
    ({ reversesId }) => reversesId === row.paymentId,
  );
  return row.amountPaise + sumPaise(reversals);
}

/** The rows that still lessen what a debit owes, newest first. */
export function standingRows(book: Book, debit: DebitState): PaymentRow[] {
  return rowsOf(book, debit)
    .filter((row) => row.reversesId === null && leftOf(book, row) > 0)
    .reverse();
}

export function isFromProvider({ source }: Pick<PaymentRow, 'source'>): boolean {
  return source === 'autopay' || source === 'pay_link';
}

export function isByMerchant({ source }: Pick<PaymentRow, 'source'>): boolean {
  return source === 'paid_outside' || source === 'waived';
}
