import { type Day, dayOf } from '../calendar';
import type { Attempt, DebitState, PaymentRow } from './book';
import { isFromProvider } from './ledger';
import { fallsInPause } from './open-dues';

/** Home's figures for one business and day, kept in step with its books as they are saved. */
export interface DayTotals {
  /** What was to run that day, whatever became of it. */
  expectedPaise: number;
  receivedPaise: number;
  upcomingPaise: number;
  upcomingDebits: number;
  processingPaise: number;
  processingDebits: number;

  // By the day on which the money came, or went back.
  collectedPaise: number;
  paidOutsidePaise: number;

  // By the day for which it was scheduled.
  /** Less what was waived or carried over, or falls in a pause that names its end. */
  billedPaise: number;
  outstandingPaise: number;
  failedPaise: number;

  /** By the first day on which it is overdue, so all that is overdue is the sum up to today. */
  overduePaise: number;
}

export const NO_TOTALS: Readonly<DayTotals> = {
  expectedPaise: 0,
  receivedPaise: 0,
  upcomingPaise: 0,
  upcomingDebits: 0,
  processingPaise: 0,
  processingDebits: 0,
  collectedPaise: 0,
  paidOutsidePaise: 0,
  billedPaise: 0,
  outstandingPaise: 0,
  failedPaise: 0,
  overduePaise: 0,
};

/** Is told of each figure that a record counts toward. */
export type AddToDay = (day: Day, figure: keyof DayTotals, amount: number) => void;

export function countDebit(debit: DebitState, pausedUntil: Day | null, add: AddToDay): void {
  if (!debit.holdsDues) return;
  const { outstandingPaise, scheduledDate, runDate, failedOn } = debit;
  const letOffPaise = fallsInPause(pausedUntil, debit) ? outstandingPaise : 0;
  const notDuePaise = debit.waivedPaise + debit.carriedPaise + letOffPaise;
  add(scheduledDate, 'billedPaise', debit.amountPaise - notDuePaise);
  add(scheduledDate, 'outstandingPaise', outstandingPaise - letOffPaise);
  if (debit.overdueFrom) add(debit.overdueFrom, 'overduePaise', outstandingPaise);
  if (failedOn) add(scheduledDate, 'failedPaise', outstandingPaise);

  if (debit.missedOn) add(debit.missedOn, 'expectedPaise', outstandingPaise);
  if (runDate && debit.status === 'processing') {
    add(runDate, 'processingPaise', debit.noticeAmountPaise ?? outstandingPaise);
    add(runDate, 'processingDebits', 1);
  } else if (runDate && debit.mandateActive) {
    add(runDate, 'expectedPaise', outstandingPaise);
    add(runDate, 'upcomingPaise', outstandingPaise);
    add(runDate, 'upcomingDebits', 1);
  }
}

export function countAttempt({ startedAt, amountPaise, state }: Attempt, add: AddToDay): void {
  add(dayOf(startedAt), 'expectedPaise', amountPaise);
  if (state === 'succeeded') add(dayOf(startedAt), 'receivedPaise', amountPaise);
}

export function countPayment(row: PaymentRow, add: AddToDay): void {
  if (isFromProvider(row)) add(row.receivedOn, 'collectedPaise', row.amountPaise);
  if (row.source === 'paid_outside') add(row.receivedOn, 'paidOutsidePaise', row.amountPaise);
}
