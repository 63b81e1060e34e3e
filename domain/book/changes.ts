// A new amount or a later date, for one debit or all that remain. The book holds every debit.
import { addDays, daysBetween, latest, type Day } from '../calendar';
import { isInForce } from '../mandate-lifecycle';
import { formatRupees, MIN_DEBIT_PAISE } from '../money';
import { PastLimit, Refusal } from '../problems';
import { periodStart } from '../schedule';
import type { DebitChange, Limits, TermsChange } from '../schemas/term-changes';
import type { Book, DebitState } from './book';
import { isCollectedByHand, pastValidity, tooEarly, whyNoChange } from './changeable';
import { isWithBank } from './attempts';
import { outstanding } from './dues';
import { collectTheRest, followOutstanding, voidNotice } from './follow-outstanding';
import { note } from './moves';
import { hasNoticeToSpare } from './notices';
import { isBeingPaid } from './pay-requests';
import { isInstalment, mostFor, noRoom, requireWithinMaximum } from './periods';
import { planDebit } from './plan';
import { retryOn } from './retries';
import { earliestRunDate, runTime } from './timing';

/** The debits that a change is for, in order. */
export type Chosen = readonly [DebitState, ...DebitState[]];

function requireChangeable(book: Book, debit: DebitState): void {
  const bar = isWithBank(book, debit) ? 'debit_processing' : whyNoChange(book.mandate, debit);
  if (bar) throw new Refusal(bar);
  if (isBeingPaid(book, debit)) throw new Refusal('debit_being_paid');
}

export function chooseDebit(book: Book, debit: DebitState): Chosen {
  requireChangeable(book, debit);
  return [debit];
}

function isAhead({ mandate, today }: Book, debit: DebitState): boolean {
  const { status, failedOn, scheduledDate } = debit;
  if (!isInstalment(mandate, debit) || failedOn !== null) return false;
  if (status !== 'removed') return status === 'scheduled' || status === 'notified';
  return scheduledDate >= today && outstanding(debit) > 0;
}

/** The instalments still to run. Those paid ahead or skipped are passed over, and so are arrears. */
export function chooseRemaining(book: Book, fromDebitId: string | null): Chosen {
  const { mandate } = book;
  const from = book.loadedDebits.find(({ id }) => id === fromDebitId);
  if (fromDebitId && !from) throw new Refusal('not_found');
  if (mandate.amountType !== 'fixed') throw new Refusal('not_fixed');
  if (from) requireChangeable(book, from);
  if (!isInForce(mandate.status) && !isCollectedByHand(mandate))
    throw new Refusal('mandate_not_active');
  if (from && !isAhead(book, from)) throw new Refusal('wrong_debit_status');

  const [first, ...rest] = book.loadedDebits
    .filter((debit) => isAhead(book, debit))
    .filter(({ sequenceNo }) => sequenceNo >= (from?.sequenceNo ?? 0))
    .sort((one, other) => one.sequenceNo - other.sequenceNo);
  if (!first) throw new Refusal('no_debits_left');
  for (const debit of [first, ...rest]) requireChangeable(book, debit);
  return [first, ...rest];
}

/** Counted from the first one's new date, as a schedule is from its start. */
function dateFollowing({ mandate }: Book, [first]: Chosen, startDate: Day, debit: DebitState): Day {
  return periodStart({ ...mandate, startDate }, debit.sequenceNo - first.sequenceNo);
}

/** Months differ in length by up to this, so the last debit may move by more or less than the first. */
const MONTH_SLACK_DAYS = 3;

function lastDateFor(book: Book, chosen: Chosen): Day {
  const { validUntil } = book.mandate;
  const [first] = chosen;
  const last = chosen[chosen.length - 1] ?? first;
  const lastIfFrom = (date: Day): Day => dateFollowing(book, chosen, date, last);
  const spareDays = daysBetween(lastIfFrom(first.scheduledDate), validUntil);
  let date = addDays(first.scheduledDate, spareDays + MONTH_SLACK_DAYS);
  while (lastIfFrom(date) > validUntil) date = addDays(date, -1);
  return date;
}

const dateNow = (debit: DebitState): Day => debit.runDate ?? debit.scheduledDate;
const settledOn = (debit: DebitState): number => debit.amountPaise - outstanding(debit);

export function changeLimits(book: Book, chosen: Chosen): Required<Limits> {
  const [first] = chosen;
  const { lastFailedAt, failureReason } = first;
  const lawful = earliestRunDate({ ...book, rail: book.mandate.rail, lastFailedAt, failureReason });
  const dayAfter = addDays(dateNow(first), 1);
  return {
    minPaise: Math.max(MIN_DEBIT_PAISE, ...chosen.map(settledOn)),
    maxPaise: mostFor(book, chosen),
    nextDate: latest(lawful, dayAfter),
    lastDate: lastDateFor(book, chosen),
  };
}

interface Change {
  amountPaise: number | null;
  date: Day | null;
  dateField: string;
}

function requireWithinLimits(book: Book, chosen: Chosen, change: Change): void {
  const { amountPaise, date, dateField } = change;
  const { minPaise, maxPaise, nextDate, lastDate } = changeLimits(book, chosen);
  const [first] = chosen;
  if (amountPaise === null && date === null) throw new Refusal('nothing_to_change', 'amountPaise');
  if (amountPaise !== null) {
    requireWithinMaximum(book.mandate, amountPaise);
    if (amountPaise > maxPaise) throw noRoom(maxPaise);
    const advice = `Enter ${formatRupees(minPaise)} or more, or undo the payment.`;
    if (amountPaise < minPaise)
      throw new PastLimit('amount_below_paid', 'amountPaise', { minPaise }, advice);
  }
  if (date === null) return;
  if (isCollectedByHand(book.mandate)) throw new Refusal('mandate_not_active');
  if (date > lastDate) throw pastValidity(lastDate);
  // Naming the date that it has moves nothing, so a repeated request is harmless.
  if (date === first.scheduledDate) return;
  if (date <= dateNow(first)) {
    throw new PastLimit('date_not_later', dateField, { nextDate }, `Choose ${nextDate} or after.`);
  }
  if (date < nextDate) throw tooEarly(dateField, nextDate);
}

/** A debit whose notice has gone needs another, and time for it before the mandate ends. */
function requireFreshNotice(
  book: Book,
  debit: DebitState,
  { isMoved }: { isMoved: boolean },
): void {
  const { mandate } = book;
  if (debit.noticeNo === null) return;
  if (!hasNoticeToSpare(book)) throw new Refusal('notices_exhausted');
  if (isMoved || runTime(book, { ...debit, status: 'scheduled' }, dateNow(debit))) return;
  if (changeLimits(book, [debit]).nextDate > mandate.validUntil)
    throw pastValidity(mandate.validUntil);
}

function applyTo(
  book: Book,
  debit: DebitState,
  amountPaise: number | null,
  date: Day | null,
): void {
  const isMoved = date !== null && date > dateNow(debit);
  const newPaise = amountPaise ?? debit.amountPaise;
  if (!isMoved && newPaise === debit.amountPaise) return;
  debit.amountPaise = newPaise;
  // Also when the new amount is all paid, since an undo would bring the debit back on this date.
  if (isMoved) {
    debit.countsOn ??= debit.scheduledDate;
    debit.scheduledDate = date;
  }
  if (outstanding(debit) === 0) return followOutstanding(book, debit, 'amount_changed');
  requireFreshNotice(book, debit, { isMoved });
  if (!isMoved) return collectTheRest(book, debit, 'amount_changed');

  voidNotice(book, debit, date);
  if (debit.status === 'failed') retryOn(book, debit, date);
  else planDebit(book, debit);
}

/** The timeline gets one row for the amount and one for the date: about `debit`, or else the mandate. */
function applyChange(book: Book, chosen: Chosen, change: Change, debit: DebitState | null): void {
  requireWithinLimits(book, chosen, change);
  const { amountPaise, date } = change;
  const dated = chosen.map((each) => ({
    each,
    newDate: date && dateFollowing(book, chosen, date, each),
  }));
  const repriced = chosen.find((each) => amountPaise !== null && each.amountPaise !== amountPaise);
  const moved = dated.find(({ each, newDate }) => newDate && newDate > dateNow(each));

  if (repriced && amountPaise) {
    const { amountPaise: oldPaise, sequenceNo: firstSequenceNo } = repriced;
    const cause = debit ? 'debit_changed' : 'instalment_changed';
    note(book, debit, cause, { oldPaise, newPaise: amountPaise, firstSequenceNo });
  }
  if (moved?.newDate) {
    const { scheduledDate: oldDate, sequenceNo: firstSequenceNo } = moved.each;
    const cause = debit ? 'debit_moved' : 'dates_moved';
    note(book, debit, cause, { oldDate, newDate: moved.newDate, firstSequenceNo });
  }
  for (const { each, newDate } of dated) applyTo(book, each, amountPaise, newDate);
  if (repriced || moved) book.mandate.updatedAt = book.now;
}

export function changeOneDebit(book: Book, debit: DebitState, change: DebitChange): void {
  const { amountPaise, scheduledDate: date } = change;
  applyChange(
    book,
    chooseDebit(book, debit),
    { amountPaise, date, dateField: 'scheduledDate' },
    debit,
  );
}

export function changeRemaining(book: Book, change: TermsChange): void {
  const { amountPaise, nextDate: date, fromDebitId } = change;
  applyChange(
    book,
    chooseRemaining(book, fromDebitId),
    { amountPaise, date, dateField: 'nextDate' },
    null,
  );
  if (amountPaise === null) return;
  const { mandate } = book;
  // Nobody approved its maximum, which so follows the instalment unless it still leaves room.
  const leavesRoom = mandate.maxAmountPaise > Math.max(mandate.amountPaise, amountPaise);
  if (isCollectedByHand(mandate) && !leavesRoom) mandate.maxAmountPaise = amountPaise;
  mandate.amountPaise = amountPaise;
  mandate.lastAmountPaise = null;
}
