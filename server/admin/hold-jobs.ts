import { readFileSync } from 'node:fs';
import * as z from 'zod/mini';
import { startOfDay } from '../../domain/calendar';
import { holdForRestore, type Resumed, resumeCollection } from '../actions/holds/operate-hold';
import { reconcile } from '../actions/holds/reconcile';
import { readAdyenReport } from '../providers/adyen/report';
import { given, type Job } from './job';

const RESUMED: Record<Resumed, string> = {
  nothing: 'Collection was not on hold.',
  clock: 'The clock is trusted, and collection goes on.',
  clock_only: 'The clock is trusted. The hold for the restore stays: reconcile, and resume again.',
  restore: 'Collection goes on.',
  restore_unreconciled:
    'Collection goes on, but debits that were collected since the backup show as missed until you reconcile.',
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

export function reconciling(reportFile: string | undefined): Job {
  const report = reportFile === undefined ? undefined : readAdyenReport(readFileSync(reportFile));
  return async (context) => {
    const { payments, failures, unmatched, unlisted } = await reconcile(context, report ?? []);
    const lines = [
      `Booked ${counted(payments, 'payment')} and ${counted(failures, 'failure')}.`,
      ...unmatched.map((ref) => `Payment ${ref} matches nothing in the books.`),
      ...(!report && context.providers.rails.upi
        ? ['UPI is not checked without --adyen-report.']
        : []),
    ];
    if (unlisted.length === 0) return lines;
    throw new Error([...lines, ...unlisted, 'Run this again before you resume.'].join('\n'));
  };
}

export const resuming: Job = async (context) => [RESUMED[await resumeCollection(context)]];
