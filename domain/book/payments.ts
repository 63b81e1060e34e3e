// What the provider's word on a payment does to its attempt and debit, in any order of arrival.
import { earliest, latest } from '../calendar';
import { mandateAllows } from '../mandate-lifecycle';
import { formatRupees } from '../money';
import type { PaymentResult } from '../rail-events';
import { attemptInFlight, attemptsOf, awaitsResult } from './attempts';
import type { Attempt, Book, DebitState } from './book';
import { failDebit, notePaid, setRunDate } from './debits';
import { endMandate } from './endings';
import { moveDebit, raiseCase } from './moves';
import { retryAutomatically } from './retries';

export interface Payment {
  book: Book;
  debit: DebitState;
  attempt: Attempt;
}

export function keepPaymentRef({ debit, attempt }: Payment, paymentRef: string | null): void {
  attempt.paymentRef ??= paymentRef;
  if (attempt.attemptNo === debit.attempts) debit.providerPaymentRef = attempt.paymentRef;
}

const isAnotherPayment = (attempt: Attempt, paymentRef: string | null): boolean =>
  attempt.paymentRef !== null && paymentRef !== null && paymentRef !== attempt.paymentRef;

/** `at` is the provider's own time for the result. */
export function applyResult(payment: Payment, result: PaymentResult, at: Date): void {
  keepPaymentRef(payment, result.paymentRef);
  if (result.kind === 'failed') applyFailure(payment, result);
  else if (result.amountPaise === payment.debit.amountPaise) applySuccess(payment, result, at);
  else applyWrongAmount(payment, result.amountPaise);
}

function closeAttempt(
  { book, debit, attempt }: Payment,
  state: 'succeeded' | 'failed' | 'disputed',
): void {
  const wasAwaited = awaitsResult(attempt);
  attempt.state = state;
  attempt.closedAt = book.now;
  if (!wasAwaited || attemptInFlight(book, debit)) return;
  debit.dueAt = null;
  debit.claimed = false;
}

function applySuccess(payment: Payment, result: PaymentResult, at: Date): void {
  const { book, debit, attempt } = payment;
  if (attempt.state === 'succeeded' && !isAnotherPayment(attempt, result.paymentRef)) return;
  closeAttempt(payment, 'succeeded');

  const detail = `Payment ${result.paymentRef} of ${formatRupees(debit.amountPaise)} succeeded.`;
  if (debit.status === 'succeeded') return raiseCase(book, 'second_success', attempt, detail);
  if (debit.status === 'skipped') raiseCase(book, 'success_on_skipped_debit', attempt, detail);
  if (book.hasSuccessor) raiseCase(book, 'success_after_carry_over', attempt, detail);

  moveDebit(book, debit, 'succeed', 'paid');
  const { dueAt } = debit;
  setRunDate(debit, null);
  // A later attempt that is still in flight keeps its follow-up, so that its result is not lost.
  if (attemptInFlight(book, debit)) debit.dueAt = dueAt;
  debit.failureReason = null;
  debit.failureDetail = null;
  debit.skipReason = null;
  debit.settledAt = latest(attempt.startedAt, earliest(at, book.now));
  notePaid(book, debit);
}

/** Money moved, so nothing may run again; but not this debit's money, so it is not paid either. */
function applyWrongAmount(payment: Payment, takenPaise: number): void {
  const { book, debit, attempt } = payment;
  const detail = `The provider took ${formatRupees(takenPaise)}, not ${formatRupees(debit.amountPaise)}.`;
  raiseCase(book, 'wrong_amount', attempt, detail);
  if (attempt.state === 'succeeded') return;
  closeAttempt(payment, 'disputed');
  if (debit.status === 'failed' || debit.status === 'notified') {
    moveDebit(book, debit, 'dispute', 'wrong_amount');
    setRunDate(debit, book.today);
  }
}

function applyFailure(payment: Payment, result: Extract<PaymentResult, { kind: 'failed' }>): void {
  const { book, debit, attempt } = payment;
  if (attempt.state === 'failed' || isAnotherPayment(attempt, result.paymentRef)) return;
  if (attempt.state === 'succeeded' || attempt.state === 'disputed') {
    return raiseCase(book, 'failure_after_success', attempt, result.detail);
  }
  closeAttempt(payment, 'failed');
  debit.lastFailedAt = book.now;
  if (attemptsOf(book, debit).some(({ state }) => state !== 'failed')) return;
  if (debit.status !== 'processing') return;

  const { reason, detail } = result;
  failDebit(book, debit, reason, detail);
  if (reason !== 'account_closed' && reason !== 'mandate_inactive') {
    retryAutomatically(book, debit, reason);
  } else if (mandateAllows(book.mandate.status, 'revoke')) {
    endMandate(book, reason);
  }
}

export function settleByOperator(
  payment: Payment,
  result: 'succeeded' | 'failed',
  note: string,
): void {
  const { book, debit, attempt } = payment;
  attempt.state = 'pending';
  applyResult(
    payment,
    result === 'succeeded'
      ? { kind: 'succeeded', paymentRef: null, amountPaise: debit.amountPaise }
      : { kind: 'failed', paymentRef: null, reason: 'other', detail: note },
    book.now,
  );
}
