// The payer's maximum is for a period. The rules for room need a book that holds every debit.
import { addDays, type Day, type Period } from '../calendar';
import { isInForce } from '../mandate-lifecycle';
import { formatRupees, MAX_DEBIT_PAISE, sumPaise } from '../money';
import { PastLimit, Refusal } from '../problems';
import { periodOf, periodStart } from '../schedule';
import { attemptsOf } from './attempts';
import type { Book, DebitState, MandateState } from './book';
import { isCollectedByHand } from './changeable';

/** The last period runs on to the end of validity, and the first takes what is asked before it. */
export function periodOn(mandate: MandateState, day: Day): number {
  return day < mandate.startDate ? 0 : Math.min(periodOf(mandate, day), mandate.periodCount - 1);
}

export function periodOfDebit(mandate: MandateState, debit: DebitState): number {
  if (isInstalment(mandate, debit)) return debit.sequenceNo - 1;
  return periodOn(mandate, debit.countsOn ?? debit.scheduledDate);
}

export function isInstalment(mandate: MandateState, { sequenceNo }: DebitState): boolean {
  return mandate.amountType === 'fixed' && sequenceNo <= mandate.periodCount;
}

export function daysOfPeriod(mandate: MandateState, period: number): Period {
  const isLast = period === mandate.periodCount - 1;
  const to = isLast ? mandate.validUntil : addDays(periodStart(mandate, period + 1), -1);
  return { from: periodStart(mandate, period), to };
}

const takenOn = (book: Book, debit: DebitState): number =>
  sumPaise(attemptsOf(book, debit).filter(({ state }) => state !== 'failed'));

/** The day from which its period's other debits are dated. Null for an instalment that fills it. */
export function sharesPeriodFrom(mandate: MandateState, debit: DebitState): Day | null {
  if (isInstalment(mandate, debit) && debit.amountPaise >= mandate.maxAmountPaise) return null;
  return periodStart(mandate, periodOfDebit(mandate, debit));
}

/** What autopay has taken on the period's other debits. A second taking of one is refunded. */
export function takenBeside(book: Book, debit: DebitState): number {
  const { mandate, loadedDebits } = book;
  return loadedDebits
    .filter((other) => other.id !== debit.id && other.attempts > 0)
    .filter((other) => periodOfDebit(mandate, other) === periodOfDebit(mandate, debit))
    .reduce((sum, other) => sum + Math.min(other.amountPaise, takenOn(book, other)), 0);
}

/** A part payment frees nothing, since it can be undone. One that will not run keeps what autopay took. */
function usedBy(book: Book, debit: DebitState): number {
  const willNotRun = debit.status === 'skipped' || debit.status === 'removed';
  return willNotRun ? takenOn(book, debit) : debit.amountPaise;
}

export interface PeriodUse {
  roomPaise: number;
  /** It has its one debit without a label. */
  isCollected: boolean;
}

/** Adds the debits up once, for asking about any period. */
export function periodUses(book: Book): (period: number) => PeriodUse {
  const { mandate } = book;
  const uses = new Map<number, PeriodUse>();
  const inPeriod = (period: number): PeriodUse =>
    uses.get(period) ?? { roomPaise: mandate.maxAmountPaise, isCollected: false };
  for (const debit of book.loadedDebits) {
    const period = periodOfDebit(mandate, debit);
    const { roomPaise, isCollected } = inPeriod(period);
    uses.set(period, {
      roomPaise: Math.max(0, roomPaise - usedBy(book, debit)),
      isCollected: isCollected || (debit.billLabel === null && debit.status !== 'skipped'),
    });
  }
  return inPeriod;
}

/** The largest amount that every one of these debits can have. No two are in one period. */
export function mostFor(book: Book, debits: readonly DebitState[]): number {
  if (isCollectedByHand(book.mandate)) return MAX_DEBIT_PAISE[book.mandate.rail];
  const inPeriod = periodUses(book);
  const most = (debit: DebitState): number =>
    inPeriod(periodOfDebit(book.mandate, debit)).roomPaise + usedBy(book, debit);
  return Math.min(book.mandate.maxAmountPaise, ...debits.map(most));
}

/** Dues that are collected by hand keep only to the rail's limit, for when they are sent again. */
export function requireWithinMaximum(mandate: MandateState, amountPaise: number): void {
  if (isCollectedByHand(mandate)) {
    if (amountPaise <= MAX_DEBIT_PAISE[mandate.rail]) return;
    throw new Refusal('amount_above_upi_limit', 'amountPaise');
  }
  const maxPaise = mandate.maxAmountPaise;
  if (amountPaise <= maxPaise) return;
  const advice = `The customer approved ${formatRupees(maxPaise)}. For more, send a new mandate.`;
  throw new PastLimit('amount_above_maximum', 'amountPaise', { maxPaise }, advice);
}

export function noRoom(maxPaise: number, nextDate?: Day): Refusal {
  const later = nextDate ? ` It fits from ${nextDate}.` : '';
  const advice = `There is room for ${formatRupees(maxPaise)}.${later}`;
  return new PastLimit('no_room_in_period', undefined, { maxPaise, nextDate }, advice);
}

/** Skipping a debit freed its place in the period, which another may have taken since. */
export function requireRoomToReopen(book: Book, debit: DebitState): void {
  const { mandate } = book;
  if (debit.status !== 'skipped' || !isInForce(mandate.status)) return;
  const { isCollected } = periodUses(book)(periodOfDebit(mandate, debit));
  if (isCollected && debit.billLabel === null) throw new Refusal('period_already_collected');
  const maxPaise = mostFor(book, [debit]);
  if (debit.amountPaise > maxPaise) throw noRoom(maxPaise);
}
