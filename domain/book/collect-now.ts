import { mandateAllows } from '../mandate-lifecycle';
import { Refusal } from '../problems';
import { periodOf } from '../schedule';
import type { Book, DebitState } from './book';
import { addDebit } from './debits';
import { refuseIfHeld } from './guard';
import { note } from './moves';
import { planDebit } from './plan';
import { earliestRunDate } from './timing';

type Earlier = Pick<DebitState, 'scheduledDate' | 'status'>;

/** Adds a debit to a variable mandate, for the first lawful day. `earlier` is every one that it has. */
export function addDebitNow(
  book: Book,
  { id, amountPaise }: Pick<DebitState, 'id' | 'amountPaise'>,
  earlier: readonly Earlier[],
): void {
  const { mandate } = book;
  if (mandate.amountType !== 'variable_max') throw new Refusal('not_variable');
  if (amountPaise > mandate.maxAmountPaise)
    throw new Refusal('amount_above_maximum', 'amountPaise');
  if (!mandateAllows(mandate.status, 'collect')) throw new Refusal('mandate_not_active');
  refuseIfHeld(book);
  if (!book.business.active) throw new Refusal('kyc_not_approved');

  const soonest = earliestRunDate({ ...book, rail: mandate.rail, lastFailedAt: null });
  const scheduledDate = soonest > mandate.startDate ? soonest : mandate.startDate;
  if (
    scheduledDate > mandate.validUntil ||
    periodOf(mandate, scheduledDate) >= mandate.periodCount
  ) {
    throw new Refusal('past_validity');
  }
  requireFreePeriod(book, scheduledDate, earlier);

  const debit = addDebit(book, { id, sequenceNo: earlier.length + 1, scheduledDate, amountPaise });
  note(book, debit, 'collect_now');
  planDebit(book, debit);
}

/** A variable mandate has one debit a period, not counting skipped ones. */
export function requireFreePeriod(
  { mandate }: Book,
  day: Earlier['scheduledDate'],
  others: readonly Earlier[],
): void {
  const period = periodOf(mandate, day);
  const takesPeriod = ({ status, scheduledDate }: Earlier): boolean =>
    status !== 'skipped' && periodOf(mandate, scheduledDate) === period;
  if (others.some(takesPeriod)) throw new Refusal('period_already_collected');
}
