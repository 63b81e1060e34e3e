// What a debit owes. Every figure, notice and attempt comes from here; reads add up what it stores.
import { addDays, type Day, earliest, startOfDay } from '../calendar';
import type { Book, DebitState, MandateState } from './book';

type Amounts = Pick<DebitState, 'amountPaise' | 'paidPaise' | 'waivedPaise' | 'carriedPaise'>;

const amountLessRows = (debit: Amounts): number =>
  debit.amountPaise - debit.paidPaise - debit.waivedPaise - debit.carriedPaise;

export function outstanding(debit: Amounts): number {
  return Math.max(0, amountLessRows(debit));
}

export function overpaid(debit: Amounts): number {
  return Math.max(0, -amountLessRows(debit));
}

/** A mandate that was never approved owes nothing, unless the merchant collects it by hand. */
export function holdsDues(mandate: Pick<MandateState, 'approvedAt' | 'keepDues'>): boolean {
  return mandate.approvedAt !== null || mandate.keepDues;
}

export type Standing = 'overdue' | 'to_come' | 'uncollected';

/** Where a debit's outstanding counts. Null when it owes nothing. */
export function standingOf(
  debit: Pick<DebitState, 'holdsDues' | 'outstandingPaise' | 'overdueFrom' | 'runDate'>,
  today: Day,
): Standing | null {
  if (!debit.holdsDues || debit.outstandingPaise === 0) return null;
  if (debit.overdueFrom !== null && debit.overdueFrom <= today) return 'overdue';
  return debit.runDate === null ? 'uncollected' : 'to_come';
}

function firstOverdueDay(debit: DebitState): Day | null {
  const { failedOn } = debit;
  const firstAttemptWithBank = debit.status === 'processing' && failedOn === null;
  if (!debit.holdsDues || outstanding(debit) === 0 || firstAttemptWithBank) return null;
  const dayAfter = addDays(debit.scheduledDate, 1);
  return earliest(failedOn ?? dayAfter, dayAfter);
}

/** Brings up to date what a debit stores for reads. */
export function restate(
  { mandate, today }: Pick<Book, 'mandate' | 'today'>,
  debit: DebitState,
): void {
  debit.outstandingPaise = outstanding(debit);
  debit.overpaidPaise = overpaid(debit);
  debit.holdsDues = holdsDues(mandate);
  debit.overdueFrom = firstOverdueDay(debit);
  debit.countedOverdue = standingOf(debit, today) === 'overdue';

  // Nothing else may happen on the day that it turns overdue, so it wakes then to be counted.
  if (debit.overdueFrom === null || debit.countedOverdue) return;
  const turnsOverdue = startOfDay(debit.overdueFrom);
  debit.dueAt = earliest(debit.dueAt ?? turnsOverdue, turnsOverdue);
}
