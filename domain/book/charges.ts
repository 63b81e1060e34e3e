// An attempt from its start until the provider gives its result.
import { DAY_MS, earliest, HOUR_MS, later, MINUTE_MS } from '../calendar';
import type { RailName } from '../vocabulary';
import { attemptRef, attemptsOf } from './attempts';
import type { Attempt, Book, DebitState } from './book';
import { raiseCase } from './cases';
import { outstanding } from './dues';
import { followOutstanding } from './follow-outstanding';
import { guardRefusal } from './guard';
import { moveDebit } from './moves';
import type { AttemptInBook } from './payments';
import { backOff } from './timing';

/** An eNACH result can take two working days. */
const RAISE_AFTER_MS: Record<RailName, number> = { upi: DAY_MS, enach: 4 * DAY_MS };
/** Long enough for a lost request to have landed, so that not finding it means that it never will. */
const LOOK_UP_UNKNOWN_AFTER_MS = 15 * MINUTE_MS;
const LOOK_UP_PENDING_EVERY_MS = 6 * HOUR_MS;
const STOP_LOOKING_AFTER_MS = 30 * DAY_MS;

/** The one place where an attempt starts. Returns the guard's reason when it may not. */
export function startAttempt(book: Book, debit: DebitState): Attempt | string {
  const refusal = guardRefusal(book, debit);
  if (refusal) return refusal;

  moveDebit(book, debit, 'start', 'attempt_started');
  debit.attempts += 1;
  debit.attemptedAt = book.now;
  debit.providerPaymentRef = null;
  debit.nextAttemptAt = null;
  const attempt: Attempt = {
    id: attemptRef(debit, debit.attempts),
    debitId: debit.id,
    attemptNo: debit.attempts,
    amountPaise: outstanding(debit),
    disputedPaise: null,
    state: 'sending',
    paymentRef: null,
    startedAt: book.now,
    closedAt: null,
  };
  book.attempts.push(attempt);
  return attempt;
}

/** Its only call certainly never left, so the attempt is not spent. The next has the same key. */
export function unsendAttempt({ book, debit, attempt }: AttemptInBook): void {
  book.attempts = book.attempts.filter((other) => other !== attempt);
  const earlier = attemptsOf(book, debit);
  debit.attempts = Math.max(0, ...earlier.map(({ attemptNo }) => attemptNo));
  const previous = earlier.find(({ attemptNo }) => attemptNo === debit.attempts);
  debit.attemptedAt = previous?.startedAt ?? null;
  debit.providerPaymentRef = previous?.paymentRef ?? null;
  debit.dueAt = null;
  if (debit.status === 'processing' && earlier.every(({ state }) => state !== 'disputed')) {
    moveDebit(book, debit, 'unsend', 'never_sent');
  }
  const isNoticeVoid = outstanding(debit) !== attempt.amountPaise || debit.noticeNo === null;
  if (debit.failureReason === 'charged_back') followOutstanding(book, debit, 'charged_back');
  else if (isNoticeVoid) followOutstanding(book, debit, 'amount_changed');
}

/** Books the next look at an attempt that has no result, and raises one that has waited too long. */
export function followUp(
  { book, debit, attempt }: AttemptInBook,
  { canLookUp }: { canLookUp: boolean },
): void {
  const { now } = book;
  const raiseAt = later(attempt.startedAt, RAISE_AFTER_MS[book.mandate.rail]);
  const mayNeedResend = attempt.state === 'unknown' && book.today === debit.runDate;

  if (now >= raiseAt) {
    raiseCase(
      book,
      'unresolved_debit',
      attempt,
      `The provider has given no result (${attempt.state}).`,
    );
    const keepLooking = canLookUp && now < later(attempt.startedAt, STOP_LOOKING_AFTER_MS);
    debit.dueAt = keepLooking ? later(now, DAY_MS) : null;
  } else if (!mayNeedResend) {
    debit.dueAt = nextLookAtPending(book.mandate.rail, attempt.startedAt, now, canLookUp);
  } else if (canLookUp) {
    debit.dueAt = earliest(later(now, LOOK_UP_UNKNOWN_AFTER_MS), raiseAt);
  } else {
    debit.waits += 1;
    debit.dueAt = backOff(now, debit.waits);
  }
}

/** For an attempt that will not be sent again. It is raised then if it is too late to wait. */
export function nextLookAtPending(
  rail: RailName,
  startedAt: Date,
  now: Date,
  canLookUp: boolean,
): Date {
  const raiseAt = later(startedAt, RAISE_AFTER_MS[rail]);
  return canLookUp ? earliest(later(now, LOOK_UP_PENDING_EVERY_MS), raiseAt) : raiseAt;
}
