import { earliest } from '../calendar';
import type { PaymentResult } from '../rail-events';
import { attemptsOf, isWithBank, readAttemptRef } from './attempts';
import type { Attempt, Book, DebitState } from './book';
import { failDebit } from './debits';
import { outstanding } from './dues';
import { applyResult } from './payments';
import { bookReceipt } from './receipts';
import { MAX_ATTEMPTS } from './timing';

const ATTEMPT_NUMBERS = Array.from({ length: MAX_ATTEMPTS }, (_, index) => index + 1);

/** Books the result of an attempt that names this debit, but that a restore made us forget. */
export function bookForgottenAttempt(
  book: Book,
  debit: DebitState,
  { id, result, at }: { id: string; result: PaymentResult; at: Date },
): void {
  const named = readAttemptRef(id)?.attemptNo ?? 0;
  const taken = attemptsOf(book, debit).map((attempt) => attempt.attemptNo);
  const free = ATTEMPT_NUMBERS.filter((number) => !taken.includes(number));
  const attemptNo = free.includes(named) ? named : free[0];
  const startedAt = earliest(at, book.now);
  if (!attemptNo) {
    if (result.kind === 'failed') return;
    const { amountPaise, paymentRef: providerRef } = result;
    return bookReceipt(book, debit, {
      source: 'autopay',
      amountPaise,
      providerRef,
      attemptId: null,
      at: startedAt,
    });
  }

  const attempt: Attempt = {
    id,
    debitId: debit.id,
    attemptNo,
    amountPaise: result.kind === 'succeeded' ? result.amountPaise : debit.amountPaise,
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
  applyResult({ book, debit, attempt }, result, at);

  // With no retry of its own accord: the merchant may have settled it since.
  const stillOwes =
    outstanding(debit) > 0 && debit.status !== 'removed' && !isWithBank(book, debit);
  if (result.kind === 'failed' && stillOwes) failDebit(book, debit, result.reason, result.detail);
}
