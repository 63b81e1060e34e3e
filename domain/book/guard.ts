// Money moves only past this file. Other code plans when a debit should run; this decides, from the
// locked rows alone, whether it may.
import { isSendingTime } from '../sending-hours';
import { attemptRef, attemptsOf } from './attempts';
import type { Book, DebitState } from './book';
import { MAX_ATTEMPTS, noticeLeadMs, RETRY_GAP_MS } from './timing';

type Condition = (book: Book, debit: DebitState) => boolean;

const mandateInForce: Condition = ({ business, mandate, today }) =>
  business.active &&
  mandate.status === 'active' &&
  mandate.startDate <= today &&
  today <= mandate.validUntil;

const onNoticedDateInSendingHours: Condition = ({ now, today }, debit) =>
  today === debit.noticeDate && isSendingTime(now);

const noticeOldEnoughForThisAmount: Condition = (book, debit) =>
  debit.noticeSentAt !== null &&
  book.now.getTime() - debit.noticeSentAt.getTime() >= noticeLeadMs(book) &&
  debit.noticeAmountPaise === debit.amountPaise &&
  debit.amountPaise <= book.mandate.amountPaise;

const attemptLeftAndRested: Condition = (book, debit) =>
  debit.attempts < MAX_ATTEMPTS &&
  (debit.attempts === 0 ||
    (debit.lastFailedAt !== null &&
      book.now.getTime() - debit.lastFailedAt.getTime() >= RETRY_GAP_MS[book.mandate.rail]));

const freshNoticeNothingInFlightOrPaid: Condition = (book, debit) =>
  debit.status === 'notified' &&
  attemptsOf(book, debit).every(({ id, state }) => state === 'failed' && id !== attemptRef(debit));

const PAYERS_TERMS = { mandateInForce, onNoticedDateInSendingHours, noticeOldEnoughForThisAmount };
const CONDITIONS = Object.entries({
  ...PAYERS_TERMS,
  attemptLeftAndRested,
  freshNoticeNothingInFlightOrPaid,
});

/** The name of the first condition that bars a new attempt, or null when one may start. */
export function guardRefusal(book: Book, debit: DebitState): string | null {
  return CONDITIONS.find(([, holds]) => !holds(book, debit))?.[0] ?? null;
}

/** An attempt in doubt may never have arrived, so sending it again can move money for the first time. */
export function mayResend(book: Book, debit: DebitState): boolean {
  return (
    debit.status === 'processing' &&
    attemptsOf(book, debit).every(({ state }) => state !== 'disputed') &&
    Object.values(PAYERS_TERMS).every((holds) => holds(book, debit))
  );
}
