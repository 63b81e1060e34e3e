// Collect now, and bills: debits that the merchant adds after Send. The book holds every debit.
import { latest, type Day } from '../calendar';
import { mandateAllows } from '../mandate-lifecycle';
import { PastLimit, Refusal } from '../problems';
import { periodStart } from '../schedule';
import type { BillRequest } from '../schemas/term-changes';
import { matchKey } from '../sheets/cells';
import type { Book, DebitState } from './book';
import { addDueByHand, nextSequenceNo } from './by-hand';
import { isCollectedByHand, pastValidity, tooEarly } from './changeable';
import { addDebit } from './debits';
import { refuseIfHeld } from './guard';
import { note } from './moves';
import { hasNoticeToSpare } from './notices';
import { noRoom, periodOn, type PeriodUse, periodUses, requireWithinMaximum } from './periods';
import { planDebit } from './plan';
import { earliestRunDate } from './timing';

/** Each bill is checked against all the others, so their number is bounded. */
const MAX_BILLS = 1000;

export function earliestBillDate(book: Book): Day {
  const { rail, startDate } = book.mandate;
  if (isCollectedByHand(book.mandate)) return latest(book.today, startDate);
  const soonest = earliestRunDate({ ...book, rail, lastFailedAt: null });
  return latest(soonest, startDate);
}

/** With no date it counts on the day asked, so that a late tap does not use up the next period. */
export function placeBill(book: Book, date: Day | null): { countsOn: Day; scheduledDate: Day } {
  return { countsOn: date ?? book.today, scheduledDate: date ?? earliestBillDate(book) };
}

/** "INV-12" and "inv 12" are one invoice. */
export const labelKey = (label: string): string => matchKey(label) || label;

function requireNewLabel(book: Book, label: string): void {
  const key = labelKey(label);
  const used = book.loadedDebits.flatMap(({ billLabel }) => billLabel ?? []);
  if (used.some((other) => labelKey(other) === key)) throw new Refusal('label_used');
  if (used.length >= MAX_BILLS) throw new Refusal('too_many_bills');
  if (!hasNoticeToSpare(book)) throw new Refusal('notices_exhausted');
}

function requireRoom(book: Book, { amountPaise, label }: BillRequest, countsOn: Day): void {
  const { mandate } = book;
  const inPeriod = periodUses(book);
  const isTaken = ({ isCollected }: PeriodUse): boolean => isCollected && label === null;
  const fits = (use: PeriodUse): boolean => !isTaken(use) && amountPaise <= use.roomPaise;
  const period = periodOn(mandate, countsOn);
  const use = inPeriod(period);
  if (fits(use)) return;

  const earliest = earliestBillDate(book);
  let next = Math.max(period + 1, periodOn(mandate, earliest));
  while (next < mandate.periodCount && !fits(inPeriod(next))) next += 1;
  const nextDate =
    next < mandate.periodCount ? latest(periodStart(mandate, next), earliest) : undefined;
  if (!isTaken(use)) throw noRoom(use.roomPaise, nextDate);
  const advice = `Give this one a label${nextDate ? `, or a date from ${nextDate}` : ''}.`;
  throw new PastLimit('period_already_collected', undefined, { nextDate }, advice);
}

export function requireBillable(book: Book): void {
  if (isCollectedByHand(book.mandate)) return;
  if (!mandateAllows(book.mandate.status, 'collect')) throw new Refusal('mandate_not_active');
  refuseIfHeld(book);
  if (!book.business.active) throw new Refusal('kyc_not_approved');
}

/** A bill that is refused leaves the book as it was. */
export function addBill(book: Book, bill: BillRequest & { id: string }): DebitState {
  const { mandate } = book;
  const { id, amountPaise, label, date } = bill;
  if (mandate.amountType === 'fixed' && label === null) throw new Refusal('not_variable');
  const isByHand = isCollectedByHand(mandate);
  if (isByHand && label === null) throw new Refusal('required', 'label');
  requireWithinMaximum(mandate, amountPaise);
  requireBillable(book);
  if (label !== null) requireNewLabel(book, label);

  const place = placeBill(book, date);
  const { scheduledDate } = place;
  const earliest = earliestBillDate(book);
  const { validUntil } = mandate;
  if (scheduledDate > validUntil || earliest > validUntil) throw pastValidity(validUntil);
  if (scheduledDate < earliest) throw tooEarly('date', earliest);
  if (isByHand) return addDueByHand(book, { id, amountPaise, billLabel: label, scheduledDate });
  requireRoom(book, bill, place.countsOn);

  const sequenceNo = nextSequenceNo(book);
  const debit = addDebit(book, { ...place, id, sequenceNo, amountPaise, billLabel: label });
  const figures = { newPaise: amountPaise, newDate: scheduledDate };
  note(book, debit, label === null ? 'collect_now' : 'bill_added', figures);
  planDebit(book, debit);
  return debit;
}
