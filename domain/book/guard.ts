// Money moves only past this file. Other code plans when a debit should run; this decides, from the
// locked rows alone, whether it may.
import { MIN_DEBIT_PAISE } from '../money';
import { isSendingTime } from '../sending-hours';
import { attemptInFlight, attemptsOf, isWithBank } from './attempts';
import { Refusal } from '../problems';
import type { Book, DebitState } from './book';
import { outstanding } from './dues';
import { isBeingPaid } from './pay-requests';
import { takenBeside } from './periods';
import { debitHours, MAX_ATTEMPTS, noticeLeadMs, retryGapMs } from './timing';

type Condition = (book: Book, debit: DebitState) => boolean;

const mandateInForce: Condition = ({ business, hold, mandate, today }) =>
  business.active &&
  hold === null &&
  mandate.status === 'active' &&
  mandate.startDate <= today &&
  today <= mandate.validUntil;

const onNoticedDateInSendingHours: Condition = (book, debit) =>
  book.today === debit.noticeDate && isSendingTime(book.now, debitHours(book, debit));

const noticeOldEnoughForThisAmount: Condition = (book, debit) =>
  debit.noticeSentAt !== null &&
  book.now.getTime() - debit.noticeSentAt.getTime() >= noticeLeadMs(book) &&
  debit.noticeAmountPaise !== null &&
  debit.noticeAmountPaise >= MIN_DEBIT_PAISE &&
  debit.noticeAmountPaise <= book.mandate.maxAmountPaise &&
  // An undo can raise what is owed while an attempt is in doubt. That attempt keeps its amount.
  (attemptInFlight(book, debit) && debit.status === 'processing'
    ? debit.noticeAmountPaise <= outstanding(debit)
    : debit.noticeAmountPaise === outstanding(debit));

const attemptLeftAndRested: Condition = (book, debit) =>
  debit.attempts < MAX_ATTEMPTS &&
  (debit.lastFailedAt === null
    ? attemptsOf(book, debit).every(({ state }) => state !== 'failed')
    : book.now.getTime() - debit.lastFailedAt.getTime() >= retryGapMs(book.mandate.rail, debit));

const freshNoticeNothingInFlight: Condition = (book, debit) =>
  debit.status === 'notified' &&
  !isWithBank(book, debit) &&
  attemptsOf(book, debit).every(
    ({ startedAt }) => debit.noticeSentAt !== null && startedAt <= debit.noticeSentAt,
  );

const neverChargedBack: Condition = (_, debit) => debit.failureReason !== 'charged_back';

const noPayRequestOpen: Condition = (book, debit) => !isBeingPaid(book, debit);

// Room is checked as a debit is added, but a bank can take back its word that another had failed.
const withinPeriodsMaximum: Condition = (book, debit) =>
  takenBeside(book, debit) + outstanding(debit) <= book.mandate.maxAmountPaise;

const PAYERS_TERMS = { mandateInForce, onNoticedDateInSendingHours, noticeOldEnoughForThisAmount };
const CONDITIONS = Object.entries({
  ...PAYERS_TERMS,
  attemptLeftAndRested,
  freshNoticeNothingInFlight,
  neverChargedBack,
  noPayRequestOpen,
  withinPeriodsMaximum,
});

/** The name of the first condition that bars a new attempt, or null when one may start. */
export function guardRefusal(book: Book, debit: DebitState): string | null {
  return CONDITIONS.find(([, holds]) => !holds(book, debit))?.[0] ?? null;
}

/** For whatever a person does to start collecting. */
export function refuseIfHeld({ hold }: Book): void {
  if (hold) throw new Refusal('collection_held');
}

/** An attempt in doubt may never have arrived, so sending it again can move money for the first time. */
export function mayResend(book: Book, debit: DebitState): boolean {
  return (
    debit.status === 'processing' &&
    // Its notice is void if another payment closed it for a while.
    debit.noticeNo !== null &&
    neverChargedBack(book, debit) &&
    attemptsOf(book, debit).every(({ state }) => state !== 'disputed') &&
    Object.values(PAYERS_TERMS).every((holds) => holds(book, debit))
  );
}
