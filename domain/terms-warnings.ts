// Terms that are allowed, but likely to disappoint.
import { earliestRunDate } from './book/timing';
import { addDays, startOfDay, type Day } from './calendar';
import { lastPeriodStart, validUntil } from './schedule';
import { defaultStart, type Terms } from './terms';

/** A payer who takes the time that they are given would approve too late for the first debit. */
export function leavesNoTimeToApprove(terms: Terms, today: Day, noticeLeadHours: number): boolean {
  return terms.startDate < defaultStart(terms, today, noticeLeadHours);
}

/** The last debit's failure can come as late as the end of its day. */
export function leavesNoRoomToRetry(terms: Terms, noticeLeadHours: number): boolean {
  if (terms.amountType !== 'fixed') return false;
  const now = startOfDay(addDays(lastPeriodStart(terms), 1));
  const retryDate = earliestRunDate({ now, lastFailedAt: now, rail: terms.rail, noticeLeadHours });
  return retryDate > validUntil(terms);
}
