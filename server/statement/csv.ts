import { stringify } from 'csv-stringify/sync';
import type { Period } from '../../domain/calendar';
import { decimalRupees } from '../../domain/money';
import type { Language } from '../../domain/vocabulary';
import { WORDS } from '../../domain/words/words';
import { isCarriedOver } from '../db/reads/debit-records';
import { debitChunks, type StatementDebit } from '../db/reads/statement';
import type { View } from '../db/reads/view';
import { keptAsText } from './kept-as-text';
import { HEADINGS, STATUS_WORDS } from './words';

function stateOf(debit: StatementDebit): keyof typeof STATUS_WORDS {
  if (isCarriedOver(debit)) return 'carried_over';
  const isPaidOff =
    debit.status === 'removed' && debit.outstandingPaise === 0 && debit.paidPaise > 0;
  return isPaidOff || debit.skipReason === 'paid_outside' ? 'paid_outside' : debit.status;
}

const COLUMNS = [
  'scheduledDate',
  'settledDate',
  'customer',
  'mobile',
  'label',
  'purpose',
  'rail',
  'sequenceNo',
  'amount',
  'collected',
  'failed',
  'paidOutside',
  'status',
  'reference',
  'reason',
] as const;

/** The collected, failed and paid outside columns count a debit exactly where Home's figures do. */
function rowOf(
  debit: StatementDebit,
  { from, to }: Period,
  language: Language,
): Record<(typeof COLUMNS)[number], string | number | null> {
  const { status, scheduledDate, customerMobile: mobile } = debit;
  const words = WORDS[language];
  const failedInPeriod = debit.failedOn !== null && scheduledDate >= from && scheduledDate <= to;
  const reason =
    status === 'skipped' ? debit.skipReason : status === 'failed' ? debit.failureReason : null;

  return {
    scheduledDate,
    settledDate: debit.receivedOn,
    customer: keptAsText(debit.customerName),
    // The space keeps it from being read as a number.
    mobile: `${mobile.slice(0, 5)} ${mobile.slice(5)}`,
    label: keptAsText([debit.mandateLabel, debit.billLabel].filter(Boolean).join(' · ')),
    purpose: words.purpose[debit.purpose],
    rail: words.rail[debit.rail],
    sequenceNo: debit.sequenceNo,
    amount: decimalRupees(debit.amountPaise),
    collected: decimalRupees(debit.collectedPaise),
    failed: decimalRupees(failedInPeriod ? debit.outstandingPaise : 0),
    paidOutside: decimalRupees(debit.paidOutsidePaise),
    status: STATUS_WORDS[stateOf(debit)][language],
    reference: keptAsText(debit.providerPaymentRef),
    reason: reason && words.reason[reason],
  };
}

/** One row for each debit that was due in the period, or had money come for it then. */
export async function* csvStatement(
  view: View,
  period: Period,
  language: Language,
): AsyncGenerator<string> {
  const columns = COLUMNS.map((key) => ({ key, header: HEADINGS[key][language] }));
  const format = { columns, record_delimiter: 'windows' } as const;
  // Without the byte order mark, Excel misreads Hindi.
  yield stringify([], { ...format, header: true, bom: true });
  for await (const debits of debitChunks(view, period)) {
    const rows = debits.map((debit) => rowOf(debit, period, language));
    yield stringify(rows, format);
  }
}
