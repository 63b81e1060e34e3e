import { dayOf, earliest } from '../calendar';
import type { PaymentResult } from '../rail-events';
import { attemptsOf, isWithBank, readAttemptRef } from './attempts';
import type { Attempt, Book, DebitState } from './book';
import { failDebit, setRunDate } from './debits';
import { outstanding } from './dues';
import { moveDebit } from './moves';
import { applyResult, keepPaymentRef } from './payments';
import { bookReceipt } from './receipts';
import { MAX_ATTEMPTS } from './timing';

const ATTEMPT_NUMBERS = Array.from({ length: MAX_ATTEMPTS }, (_, index) => index + 1);

/** Null when the debit has no number left for it. */
function addAttempt(
  book: Book,
  debit: DebitState,
  { id, amountPaise, startedAt }: Pick<Attempt, 'id' | 'amountPaise' | 'startedAt'>,
): Attempt | null {
  const named = readAttemptRef(id)?.attemptNo ?? 0;
  const taken = attemptsOf(book, debit).map((attempt) => attempt.attemptNo);
  const free = ATTEMPT_NUMBERS.filter((number) => !taken.includes(number));
  const attemptNo = free.includes(named) ? named : free[0];
  if (!attemptNo) return null;

  const attempt: Attempt = {
    id,
    debitId: debit.id,
    attemptNo,
    amountPaise,
    disputedPaise: null,
    state: 'pending',
    paymentRef: null,
    startedAt,
    closedAt: null,
  };
  book.attempts.push(attempt);
  // The next attempt's key must come after this one's.
  debit.attempts = Math.min(MAX_ATTEMPTS, Math.max(debit.attempts, attemptNo, named));
  if (attemptNo === debit.attempts) debit.attemptedAt = startedAt;
  return attempt;
}

/** Books the result of an attempt that names this debit, but that a restore made us forget. */
export function bookForgottenAttempt(
  book: Book,
  debit: DebitState,
  { id, result, at }: { id: string; result: PaymentResult; at: Date },
): void {
  const startedAt = earliest(at, book.now);
  const { amountPaise } = result.kind === 'succeeded' ? result : debit;
  const attempt = addAttempt(book, debit, { id, amountPaise, startedAt });
  if (!attempt) {
    if (result.kind === 'failed') return;
    return bookReceipt(book, debit, {
      source: 'autopay',
      amountPaise,
      providerRef: result.paymentRef,
      attemptId: null,
      at: startedAt,
    });
  }
  applyResult({ book, debit, attempt }, result, at);

  // With no retry of its own accord: the merchant may have settled it since.
  const stillOwes =
    outstanding(debit) > 0 && debit.status !== 'removed' && !isWithBank(book, debit);
  if (result.kind === 'failed' && stillOwes) failDebit(book, debit, result.reason, result.detail);
}

interface Undecided extends Pick<Attempt, 'id' | 'amountPaise' | 'paymentRef' | 'startedAt'> {
  /** What the provider needs to look it up. */
  noticeRef: string;
}

/** A forgotten attempt that is still with the bank bars another, and Pay now, as any does. */
export function awaitForgottenAttempt(book: Book, debit: DebitState, undecided: Undecided): void {
  if (book.attempts.some(({ id }) => id === undecided.id)) return;
  const wasWithBank = isWithBank(book, debit);
  const attempt = addAttempt(book, debit, undecided);
  if (!attempt) return;
  keepPaymentRef({ book, debit, attempt }, undecided.paymentRef);
  if (wasWithBank) return;

  if (debit.status === 'scheduled') failDebit(book, debit, 'missed', null);
  if (debit.status === 'failed' || debit.status === 'notified') {
    moveDebit(book, debit, 'dispute', 'attempt_started');
    setRunDate(debit, dayOf(attempt.startedAt));
  }
  if (attempt.attemptNo === 1 && debit.failureReason === 'missed') {
    debit.failedOn = null;
    debit.failureReason = null;
  }
  debit.noticeRef = undecided.noticeRef;
  debit.dueAt = book.now;
}
