// Skip, Paid outside and Restore: the merchant's word on one debit.
import type { Day } from '../calendar';
import { debitAllows, type DebitStep } from '../debit-lifecycle';
import { type ProblemCode, Refusal } from '../problems';
import { isWithBank } from './attempts';
import type { Book, DebitState, MandateState, PaymentRow } from './book';
import { outstanding } from './dues';
import { followOutstanding } from './follow-outstanding';
import { addRow, isByMerchant, leftOf, reverseRow, standingRows } from './ledger';
import { requireRoomToReopen } from './periods';

/**
 * Why nothing can be entered on a mandate's debits. Until a successor is approved, the dues are
 * still its predecessor's: settled here, they would stay owed there.
 */
export function whyNotSettled(
  mandate: Pick<MandateState, 'approvedAt' | 'takesOverPaise'>,
): ProblemCode | null {
  return !mandate.approvedAt && mandate.takesOverPaise > 0 ? 'dues_on_old_mandate' : null;
}

function requireOpen(book: Book, debit: DebitState, step: DebitStep): void {
  const refusal = whyNotSettled(book.mandate);
  if (refusal) throw new Refusal(refusal);
  if (isWithBank(book, debit)) throw new Refusal('debit_processing');
  if (!debitAllows(debit.status, step)) throw new Refusal('wrong_debit_status');
  if (outstanding(debit) > 0) return;
  throw new Refusal(debit.carriedPaise > 0 ? 'already_replaced' : 'wrong_debit_status');
}

export function skipByHand(book: Book, debit: DebitState): void {
  requireOpen(book, debit, 'skip');
  const reason = 'skipped_by_merchant';
  addRow(book, debit, { source: 'waived', amountPaise: outstanding(debit), reason });
  followOutstanding(book, debit, reason);
}

export function markPaidOutside(book: Book, debit: DebitState): void {
  requireOpen(book, debit, 'pay_outside');
  addRow(book, debit, { source: 'paid_outside', amountPaise: outstanding(debit) });
  followOutstanding(book, debit, 'paid_outside');
}

export function canRestore(
  debit: Pick<DebitState, 'status' | 'skipReason' | 'paidPaise' | 'waivedPaise'>,
): boolean {
  if (debit.status === 'skipped') return debit.skipReason !== 'settled_earlier';
  return debit.status === 'removed' && debit.paidPaise + debit.waivedPaise > 0;
}

/** A row that an undo reversed, and how much of it had still stood. */
export interface Undone {
  book: Book;
  row: PaymentRow;
  amountPaise: number;
}

/** Undoes the last thing that the merchant or a pause entered on the debit. */
export function restoreDebit(book: Book, debit: DebitState): Undone {
  const row = standingRows(book, debit).find(isByMerchant);
  if (!row || !canRestore(debit)) throw new Refusal('wrong_debit_status');
  return undoRow(book, debit, row);
}

/** Undoes every skip that a pause caused, from a day on. Gives the paise owed again. */
export function restorePaused(book: Book, from: Day | null): number {
  const paused = book.loadedDebits.filter(
    ({ status, skipReason, scheduledDate }) =>
      status === 'skipped' && skipReason === 'paused' && (!from || scheduledDate >= from),
  );
  if (paused.length === 0) throw new Refusal('nothing_to_restore');
  for (const debit of paused) restoreDebit(book, debit);
  return paused.reduce((sum, debit) => sum + outstanding(debit), 0);
}

/** The book holds every debit. */
export function undoRow(
  book: Book,
  debit: DebitState,
  row: PaymentRow,
  paymentId?: string,
): Undone {
  requireRoomToReopen(book, debit);
  const amountPaise = leftOf(book, row);
  reverseRow(book, debit, row, { kind: 'undo', amountPaise, paymentId });
  followOutstanding(book, debit, 'undone');
  return { book, row, amountPaise };
}
