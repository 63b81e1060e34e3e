// A message is judged when it is about to go, from the locked book, so that what it says is true.
import { sumOutstanding } from '../allocation';
import { isWithBank } from '../book/attempts';
import type { Book, DebitState } from '../book/book';
import { standingOf } from '../book/dues';
import { isBeingPaid } from '../book/pay-requests';
import { type Day, endOfDay, later, latest, MINUTE_MS } from '../calendar';
import { MIN_DEBIT_PAISE } from '../money';
import { nextSendingTime } from '../sending-hours';
import {
  DAILY_MESSAGES_FROM_BUSINESS,
  DAILY_MESSAGES_TO_NUMBER,
  type Message,
  MESSAGE_GAP_MS,
  MESSAGE_HOURS,
  STALE_AFTER_MS,
} from './message';

const WAIT_FOR_PAYMENT_MS = 15 * MINUTE_MS;

/** What a mandate's payer has been sent, and may be. */
export interface Told {
  /** The business sends failure messages and reminders, and this mandate gets them. */
  reminders: boolean;
  /** The mandate's recent messages, and those that the merchant asked for and still wait. */
  messages: Message[];
  todayToNumber: number;
  /** Asked for by the merchant, and yet to go. */
  askedForNumber: number;
  todayFromBusiness: number;
}

export type Wording =
  | { kind: 'approve' }
  | { kind: 'failed' | 'reminder'; amountPaise: number }
  | { kind: 'failed_retry'; amountPaise: number; retryDate: Day };

export type Verdict = { send: Wording } | { waitUntil: Date } | 'drop';

export function awaitsApproval({ mandate, now }: Book): boolean {
  const { status, awaitingBank, approveBy } = mandate;
  return status === 'pending_authorisation' && !awaitingBank && !!approveBy && now < approveBy;
}

/** Overdue, with no retry booked or under way. */
export function isLeftUnpaid(debit: DebitState): boolean {
  return debit.countedOverdue && debit.runDate === null;
}

const overdueDebits = ({ loadedDebits, today }: Book): DebitState[] =>
  loadedDebits.filter((debit) => standingOf(debit, today) === 'overdue');

/** The book holds all its dues. Money that is with the bank may have left the payer already. */
export function canBeReminded(book: Book): boolean {
  const payable = overdueDebits(book).filter((debit) => !isWithBank(book, debit));
  return sumOutstanding(payable) >= MIN_DEBIT_PAISE;
}

function trueWording(book: Book, { kind, debitId }: Message): Wording | null {
  if (kind === 'approve') return awaitsApproval(book) ? { kind } : null;
  const overdue = overdueDebits(book);
  const debit = overdue.find(({ id }) => id === debitId);
  if (kind === 'reminder') {
    const isWanted = debitId === null || debit?.runDate === null;
    return isWanted && canBeReminded(book) ? { kind, amountPaise: sumOutstanding(overdue) } : null;
  }
  if (!debit || isWithBank(book, debit) || debit.outstandingPaise < MIN_DEBIT_PAISE) return null;
  const { outstandingPaise: amountPaise, runDate: retryDate } = debit;
  return retryDate
    ? { kind: 'failed_retry', amountPaise, retryDate }
    : { kind: 'failed', amountPaise };
}

/** A link to approve goes once to each number, and does not hold back news of a failure. */
function lastToldAt({ customerMobile }: Book, { kind }: Message, { messages }: Told): Date {
  const isAlike = (other: Message): boolean =>
    kind === 'approve'
      ? other.kind === 'approve' && other.mobile === customerMobile
      : other.kind !== 'approve';
  return messages
    .filter(isAlike)
    .flatMap(({ sentAt }) => sentAt ?? [])
    .reduce(latest, new Date(0));
}

export function whenGapEnds(book: Book, message: Message, told: Told): Date {
  return later(lastToldAt(book, message, told), MESSAGE_GAP_MS);
}

export function isAtDailyLimit({ todayToNumber, todayFromBusiness }: Told): boolean {
  return (
    todayToNumber >= DAILY_MESSAGES_TO_NUMBER || todayFromBusiness >= DAILY_MESSAGES_FROM_BUSINESS
  );
}

function isUnwanted(book: Book, message: Message, told: Told): boolean {
  const { business, hold, resumedAt, now } = book;
  const { wantedAt } = message;
  const isSwitchedOff = message.debitId !== null && !told.reminders;
  const mayNotCollect = hold !== null || !(business.active || business.underReview);
  // It may have gone, or its dues been paid, in the time that the restore lost.
  const fellInRestore = resumedAt !== null && wantedAt < resumedAt;
  const wasToldSince = lastToldAt(book, message, told) >= wantedAt;
  const isStale = now > later(wantedAt, STALE_AFTER_MS);
  return isSwitchedOff || mayNotCollect || fellInRestore || wasToldSince || isStale;
}

export function judgeMessage(book: Book, message: Message, told: Told): Verdict {
  const wording = isUnwanted(book, message, told) ? null : trueWording(book, message);
  if (!wording) return 'drop';

  const { now, today } = book;
  const isAtLimit = isAtDailyLimit(told);
  if (message.kind === 'approve' && !isAtLimit) return { send: wording };

  let from = latest(now, whenGapEnds(book, message, told));
  if (isAtLimit) from = latest(from, endOfDay(today));
  if (overdueDebits(book).some((debit) => isBeingPaid(book, debit))) {
    from = latest(from, later(now, WAIT_FOR_PAYMENT_MS));
  }
  const waitUntil = nextSendingTime(from, MESSAGE_HOURS);
  return waitUntil > now ? { waitUntil } : { send: wording };
}
