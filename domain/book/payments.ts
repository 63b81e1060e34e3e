// What the provider's word on a payment does to its attempt and debit, in any order of arrival.
import { earliest, latest } from '../calendar';
import { mandateAllows } from '../mandate-lifecycle';
import { formatRupees } from '../money';
import type { PaymentResult } from '../rail-events';
import { attemptInFlight, awaitsResult, isWithBank } from './attempts';
import type { Attempt, Book, DebitState } from './book';
import { raiseCase, type CaseKind } from './cases';
import { failDebit, setRunDate } from './debits';
import { outstanding } from './dues';
import { endMandate } from './endings';
import { followOutstanding } from './follow-outstanding';
import { moveDebit } from './moves';
import { bookReceipt, isBooked } from './receipts';
import { retryAutomatically } from './retries';

export interface AttemptInBook {
  book: Book;
  debit: DebitState;
  attempt: Attempt;
}

export function keepPaymentRef({ debit, attempt }: AttemptInBook, paymentRef: string | null): void {
  attempt.paymentRef ??= paymentRef;
  if (attempt.attemptNo === debit.attempts) debit.providerPaymentRef = attempt.paymentRef;
}

const isAnotherPayment = (attempt: Attempt, paymentRef: string | null): boolean =>
  attempt.paymentRef !== null && paymentRef !== null && paymentRef !== attempt.paymentRef;

/** `at` is the provider's own time for the result. */
export function applyResult(payment: AttemptInBook, result: PaymentResult, at: Date): void {
  keepPaymentRef(payment, result.paymentRef);
  if (result.kind === 'failed') applyFailure(payment, result);
  else if (result.amountPaise === payment.attempt.amountPaise) applySuccess(payment, result, at);
  else applyWrongAmount(payment, result.amountPaise);
}

function closeAttempt(
  { book, debit, attempt }: AttemptInBook,
  state: 'succeeded' | 'failed' | 'disputed',
): void {
  const wasAwaited = awaitsResult(attempt);
  attempt.state = state;
  attempt.closedAt = book.now;
  if (wasAwaited && !attemptInFlight(book, debit)) debit.dueAt = null;
}

type Success = Extract<PaymentResult, { kind: 'succeeded' }>;

function applySuccess(payment: AttemptInBook, result: Success, at: Date): void {
  const { book, debit, attempt } = payment;
  if (attempt.state === 'succeeded' && !isAnotherPayment(attempt, result.paymentRef)) return;
  closeAttempt(payment, 'succeeded');
  const { amountPaise } = result;
  const providerRef = result.paymentRef ?? attempt.paymentRef;
  if (isBooked(book, debit, providerRef)) return;

  if (amountPaise > outstanding(debit)) {
    const detail = `Payment ${providerRef} of ${formatRupees(amountPaise)} succeeded.`;
    raiseCase(book, overpaymentCase(debit), attempt, detail);
  }
  bookReceipt(book, debit, {
    source: 'autopay',
    amountPaise,
    providerRef,
    attemptId: attempt.id,
    at: latest(attempt.startedAt, earliest(at, book.now)),
  });
}

function overpaymentCase(debit: DebitState): CaseKind {
  if (debit.status === 'succeeded') return 'second_success';
  return debit.carriedPaise > 0 ? 'success_after_carry_over' : 'success_on_skipped_debit';
}

/** Money moved, so nothing may run again; but not this debit's money, so it is not paid either. */
function applyWrongAmount(payment: AttemptInBook, takenPaise: number): void {
  const { book, debit, attempt } = payment;
  const detail = `The provider took ${formatRupees(takenPaise)}, not ${formatRupees(attempt.amountPaise)}.`;
  raiseCase(book, 'wrong_amount', attempt, detail);
  if (attempt.state === 'succeeded') return;
  closeAttempt(payment, 'disputed');
  attempt.disputedPaise = takenPaise;
  if (debit.status === 'failed' || debit.status === 'notified') {
    moveDebit(book, debit, 'dispute', 'wrong_amount');
    setRunDate(debit, book.today);
  }
}

function applyFailure(
  payment: AttemptInBook,
  result: Extract<PaymentResult, { kind: 'failed' }>,
): void {
  const { book, debit, attempt } = payment;
  if (attempt.state === 'failed' || isAnotherPayment(attempt, result.paymentRef)) return;
  if (attempt.state === 'succeeded' || attempt.state === 'disputed') {
    return raiseCase(book, 'failure_after_success', attempt, result.detail);
  }
  closeAttempt(payment, 'failed');
  debit.lastFailedAt = book.now;
  if (isWithBank(book, debit)) return;
  // Another payment, or its reversal, may have come while this attempt was with the bank.
  const owes = outstanding(debit) > 0;
  if (debit.status !== 'processing' || !owes) {
    const isClosed = debit.status === 'succeeded' || debit.status === 'skipped';
    if (isClosed === owes) followOutstanding(book, debit, 'amount_changed');
    return;
  }

  const { reason, detail } = result;
  failDebit(book, debit, reason, detail);
  if (reason !== 'account_closed' && reason !== 'mandate_inactive') {
    retryAutomatically(book, debit, reason);
  } else if (mandateAllows(book.mandate.status, 'revoke')) {
    endMandate(book, reason);
  }
}

export function settleByOperator(
  payment: AttemptInBook,
  result: 'succeeded' | 'failed',
  note: string,
): void {
  const { book, attempt } = payment;
  const amountPaise = attempt.disputedPaise ?? attempt.amountPaise;
  attempt.state = 'pending';
  if (result === 'succeeded') {
    applySuccess(payment, { kind: result, paymentRef: null, amountPaise }, book.now);
  } else {
    applyFailure(payment, { kind: result, paymentRef: null, reason: 'other', detail: note });
  }
}
