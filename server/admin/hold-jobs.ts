import { readFileSync } from 'node:fs';
import * as z from 'zod/mini';
import { startOfDay } from '../../domain/calendar';
import { holdForRestore, type Resumed, resumeCollection } from '../actions/holds/operate-hold';
import { reconcile, type Reconciled } from '../actions/holds/reconcile';
import { type Coverage, indianTime } from '../actions/holds/report-coverage';
import { extentOfAccounting, readAccountingReport } from '../providers/adyen/accounting-report';
import { extentOfReceived, readAdyenMandates, readAdyenReport } from '../providers/adyen/report';
import type { Extent } from '../providers/adyen/report-file';
import { given, type Job } from './job';

const RESUMED: Record<Resumed, string> = {
  nothing: 'Collection was not on hold.',
  clock: 'The clock is trusted, and collection goes on.',
  clock_only: 'The clock is trusted. The hold for the restore stays: reconcile, and resume again.',
  restore: 'Collection goes on.',
  restore_upi_unchecked:
    'Collection goes on for new mandates. The others have no debit, Retry or Pay now until you reconcile with an --adyen-report that covers the gap.',
};

const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** A date stands for its start in India. */
function timeOf(value: string | undefined, option: string): Date {
  const typed = given(value, option);
  if (z.iso.date().safeParse(typed).success) return startOfDay(typed);
  if (z.iso.datetime({ offset: true }).safeParse(typed).success) return new Date(typed);
  throw new Error(`${option} must be a date, or a time with its zone: 2027-03-01T06:30:00+05:30.`);
}

export function holding(since: string | undefined): Job {
  const restoredTo = timeOf(since, '--since');
  return async (context) => {
    await holdForRestore(context, restoredTo);
    return ['Collection is on hold. Reconcile, and then resume.'];
  };
}

interface ReconcileOptions {
  'adyen-report'?: string;
  'adyen-accounting-report'?: string;
  'report-from'?: string;
  'report-to'?: string;
  'report-all-accounts': boolean;
}

/** The dates for which the operator says that the reports were made. */
function statedSpan(options: ReconcileOptions): Extent['rows'] {
  const { 'report-from': from, 'report-to': to } = options;
  if (from === undefined && to === undefined) return null;
  const [startsAt, endsAt] = [timeOf(from, '--report-from'), timeOf(to, '--report-to')];
  if (startsAt >= endsAt) throw new Error('--report-from must be before --report-to.');
  return { startsAt, endsAt };
}

function coverageOf(
  report: Coverage['report'],
  extent: Extent,
  options: ReconcileOptions,
): Coverage[] {
  const { accounts, rows } = extent;
  const span = statedSpan(options) ?? rows;
  if (!span) return [];
  if (rows && (rows.startsAt < span.startsAt || rows.endsAt > span.endsAt)) {
    throw new Error(
      `The ${report} report has rows from ${indianTime(rows.startsAt)} to ${indianTime(rows.endsAt)}, so it was not made for --report-from to --report-to.`,
    );
  }
  return [{ report, accounts, allAccounts: options['report-all-accounts'], ...span }];
}

const VOUCHING =
  'A report shows only the time from its first row to its last, and the accounts that it names. ' +
  'If you had Adyen make it for more, say so: --report-from TIME --report-to TIME --report-all-accounts';

function shortfall({ received, accounting }: Reconciled['missing']): string[] {
  const under = (heading: string, spans: string[]): string[] =>
    spans.length > 0 ? [heading, ...spans] : [];
  const lines = [
    ...under('UPI payments are not checked. No --adyen-report covers:', received),
    ...under(
      "UPI's refunds and chargebacks are not checked. No --adyen-accounting-report covers:",
      accounting,
    ),
  ];
  return lines.length > 0 ? [...lines, VOUCHING] : [];
}

export function reconciling(options: ReconcileOptions): Job {
  const [received, accounting] = [options['adyen-report'], options['adyen-accounting-report']].map(
    (path) => (path === undefined ? undefined : readFileSync(path)),
  );
  const stated = statedSpan(options);
  const adyen = {
    payments: received && readAdyenReport(received),
    mandates: received && readAdyenMandates(received),
    reversals: accounting && readAccountingReport(accounting),
    coverage: [
      ...(received ? coverageOf('received', extentOfReceived(received), options) : []),
      ...(accounting ? coverageOf('accounting', extentOfAccounting(accounting), options) : []),
    ],
  };
  return async (context) => {
    if (stated && stated.endsAt > context.clock.now()) {
      throw new Error(
        '--report-to is in the future. A report ends when it is made, at the latest.',
      );
    }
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
      ...(hasUpi ? shortfall(tally.missing) : []),
    ].filter((line) => line !== false);
    if (unlisted.length === 0) return lines;
    throw new Error([...lines, ...unlisted, 'Run this again before you resume.'].join('\n'));
  };
}

export function resuming(withoutReport: boolean): Job {
  return async (context) => [RESUMED[await resumeCollection(context, { withoutReport })]];
}
