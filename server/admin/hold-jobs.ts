import { readFileSync } from 'node:fs';
import * as z from 'zod/mini';
import { startOfDay } from '../../domain/calendar';
import { holdForRestore, type Resumed, resumeCollection } from '../actions/holds/operate-hold';
import { reconcile } from '../actions/holds/reconcile';
import { readAccountingReport } from '../providers/adyen/accounting-report';
import { readAdyenMandates, readAdyenReport } from '../providers/adyen/report';
import { given, type Job } from './job';

const RESUMED: Record<Resumed, string> = {
  nothing: 'Collection was not on hold.',
  clock: 'The clock is trusted, and collection goes on.',
  clock_only: 'The clock is trusted. The hold for the restore stays: reconcile, and resume again.',
  restore: 'Collection goes on.',
  restore_upi_unchecked:
    'Collection goes on for new mandates. The others have no debit, Retry or Pay now until you reconcile with --adyen-report.',
};

const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** A date stands for its start in India. */
function timeOf(typed: string): Date {
  if (z.iso.date().safeParse(typed).success) return startOfDay(typed);
  if (z.iso.datetime({ offset: true }).safeParse(typed).success) return new Date(typed);
  throw new Error('--since must be a date, or a time with its zone: 2027-03-01T06:30:00+05:30.');
}

export function holding(since: string | undefined): Job {
  const restoredTo = timeOf(given(since, '--since'));
  return async (context) => {
    await holdForRestore(context, restoredTo);
    return ['Collection is on hold. Reconcile, and then resume.'];
  };
}

export function reconciling(received: string | undefined, accounting: string | undefined): Job {
  const file = received === undefined ? undefined : readFileSync(received);
  const adyen = {
    payments: file && readAdyenReport(file),
    mandates: file && readAdyenMandates(file),
    reversals:
      accounting === undefined ? undefined : readAccountingReport(readFileSync(accounting)),
  };
  return async (context) => {
    const tally = await reconcile(context, adyen);
    const { payments, failures, reversals, approvals, lostMandates, unmatched, unlisted } = tally;
    const hasUpi = context.providers.rails.upi !== undefined;
    const lines = [
      `Booked ${counted(payments, 'payment')} and ${counted(failures, 'failure')}.`,
      reversals > 0 && `Booked ${counted(reversals, 'reversal')}: refunds and chargebacks.`,
      approvals > 0 && `Recovered ${counted(approvals, 'approval')}.`,
      lostMandates > 0 &&
        `Found ${counted(lostMandates, 'lost mandate')}, sent after the backup. See admin cases.`,
      ...unmatched,
      hasUpi && !adyen.payments && 'UPI is not checked without --adyen-report.',
      hasUpi &&
        !adyen.reversals &&
        "UPI's refunds and chargebacks are not checked without --adyen-accounting-report.",
    ].filter((line) => line !== false);
    if (unlisted.length === 0) return lines;
    throw new Error([...lines, ...unlisted, 'Run this again before you resume.'].join('\n'));
  };
}

export function resuming(withoutReport: boolean): Job {
  return async (context) => [RESUMED[await resumeCollection(context, { withoutReport })]];
}
