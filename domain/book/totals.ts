import { type Day, dayOf } from '../calendar';
import type { DebitState } from './book';

/** Home's figures for one business and day, kept in step with its debits as they are saved. */
export interface DayTotals {
  /** Due that day on an active mandate and neither failed nor skipped, or already received. */
  expectedPaise: number;
  receivedPaise: number;
  upcomingPaise: number;
  upcomingDebits: number;
  /** By the day on which it settled. */
  collectedPaise: number;
  /** By the day for which it was scheduled. */
  failedPaise: number;
}

export const NO_TOTALS: Readonly<DayTotals> = {
  expectedPaise: 0,
  receivedPaise: 0,
  upcomingPaise: 0,
  upcomingDebits: 0,
  collectedPaise: 0,
  failedPaise: 0,
};

/** Reports each figure that the debit counts toward. */
export function countDebit(
  debit: DebitState,
  add: (day: Day, figure: keyof DayTotals, amount: number) => void,
): void {
  const { amountPaise, runDate, status } = debit;
  if (debit.settledAt && debit.attemptedAt) {
    add(dayOf(debit.settledAt), 'collectedPaise', amountPaise);
    add(dayOf(debit.attemptedAt), 'expectedPaise', amountPaise);
    add(dayOf(debit.attemptedAt), 'receivedPaise', amountPaise);
  }
  if (status === 'failed') add(debit.scheduledDate, 'failedPaise', amountPaise);
  if (!runDate || !debit.mandateActive) return;
  if (status !== 'failed') add(runDate, 'expectedPaise', amountPaise);
  if (status !== 'processing') {
    add(runDate, 'upcomingPaise', amountPaise);
    add(runDate, 'upcomingDebits', 1);
  }
}
