import type { Period } from '../../domain/calendar';
import type { ListedPayment } from '../../domain/schemas/payments';
import type { StatementTotals } from '../../domain/schemas/statement';
import type { Language } from '../../domain/vocabulary';
import { WORDS } from '../../domain/words/words';
import {
  type AgedDues,
  agedDuesChunks,
  AGES,
  paymentChunks,
  readStatementTotals,
} from '../db/reads/statement';
import type { View } from '../db/reads/view';
import { ageWords, HEADINGS, KIND_WORDS, METHOD_WORDS, SUMMARY_WORDS } from './words';
import { type Cell, type Sheet, workbookBytes } from './workbook';

type Column = [heading: string, width: number];

function table<Item>(
  name: string,
  columns: Column[],
  items: AsyncIterable<Item[]>,
  rowsOf: (item: Item) => Cell[][],
): Sheet {
  async function* chunks(): AsyncGenerator<Cell[][]> {
    yield [columns.map(([heading]) => ({ heading }))];
    for await (const chunk of items) yield chunk.flatMap(rowsOf);
  }
  return { name, widths: columns.map(([, width]) => width), chunks: chunks() };
}

function columnsIn(
  language: Language,
  widths: Partial<Record<keyof typeof HEADINGS, number>>,
): Column[] {
  return Object.entries(widths).map(([key, width]) => [
    HEADINGS[key as keyof typeof HEADINGS][language],
    width,
  ]);
}

function summarySheet(businessName: string, totals: StatementTotals, language: Language): Sheet {
  const say = (key: keyof typeof SUMMARY_WORDS): string => SUMMARY_WORDS[key][language];
  const rows: Cell[][] = [
    [{ heading: businessName }],
    [say('from'), { day: totals.from }],
    [say('to'), { day: totals.to }],
    [],
    [say('collected'), { paise: totals.collectedPaise }],
    [say('paidOutside'), { paise: totals.paidOutsidePaise }],
    [{ heading: say('received') }, { paise: totals.receivedPaise }],
    [],
    [say('due'), { paise: totals.duePaise }],
    [say('outstanding'), { paise: totals.outstandingPaise }],
    [say('failed'), { paise: totals.failedPaise }],
    [],
    [say('today'), { day: totals.today }],
    ...totals.overdueByAge.map((age) => [ageWords(age, language), { paise: age.amountPaise }]),
    [{ heading: say('overdue') }, { paise: totals.overduePaise }],
  ];
  return { name: say('summary'), widths: [52, 18], chunks: [rows] };
}

function paymentsSheet(view: View, period: Period, language: Language): Sheet {
  const columns = columnsIn(language, {
    receivedOn: 14,
    customer: 28,
    mobile: 13,
    label: 22,
    purpose: 20,
    kind: 16,
    rail: 14,
    amount: 14,
    firstDue: 16,
    debits: 10,
    reference: 22,
    note: 32,
    bills: 22,
  });
  // A row for each mandate that the payment went to, so that a label's rows add up.
  const rowsOf = (payment: ListedPayment): Cell[][] =>
    payment.covers.map((cover) => [
      { day: payment.receivedOn },
      payment.customerName,
      payment.customerMobile,
      cover.label,
      WORDS[language].purpose[cover.purpose],
      KIND_WORDS[payment.kind][language],
      payment.method && METHOD_WORDS[payment.method][language],
      { paise: cover.amountPaise },
      { day: cover.firstDate },
      cover.debits,
      payment.reference,
      payment.note,
      cover.billLabels,
    ]);
  return table(SUMMARY_WORDS.payments[language], columns, paymentChunks(view, period), rowsOf);
}

function duesSheet(view: View, language: Language): Sheet {
  const columns = [
    ...columnsIn(language, { customer: 28, mobile: 13, label: 22, purpose: 20, since: 16 }),
    ...AGES.map((age): Column => [ageWords(age, language), 20]),
    ...columnsIn(language, { overdue: 16 }),
  ];
  const rowsOf = ({ name, mobile, mandates }: AgedDues): Cell[][] =>
    mandates.map(({ label, purpose, since, byAge, overduePaise }) => [
      name,
      mobile,
      label,
      WORDS[language].purpose[purpose],
      { day: since },
      ...[...byAge, overduePaise].map((paise) => ({ paise })),
    ]);
  return table(SUMMARY_WORDS.dues[language], columns, agedDuesChunks(view), rowsOf);
}

export async function* xlsxStatement(
  view: View,
  period: Period,
  { name, language }: { name: string; language: Language },
): AsyncGenerator<Uint8Array> {
  yield* workbookBytes([
    summarySheet(name, await readStatementTotals(view, period), language),
    paymentsSheet(view, period, language),
    duesSheet(view, language),
  ]);
}
