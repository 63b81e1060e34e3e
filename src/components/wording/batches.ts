import type { TFunction } from 'i18next';
import { type BatchKind, SHEET_FIELDS } from '../../../domain/batch-words';
import { formatRupees } from '../../../domain/money';
import type { Batch, BatchRow, RowValues } from '../../../domain/schemas/batches';
import type { Frequency } from '../../../domain/vocabulary';
import type { Dates } from './dates';
import { dotted } from './phrases';
import { adviceOn, wordProblem } from './refusals';

const ROW_FIELDS = [...SHEET_FIELDS, 'maxAmountPaise', 'purpose', 'amountType', 'rail'] as const;
export type RowField = (typeof ROW_FIELDS)[number];

export const formatCount = (count: number): string => count.toLocaleString('en-IN');

export function nameField(t: TFunction, kind: BatchKind, field: RowField): string {
  if (kind === 'bills' && field === 'label') return t('batch.billNumber');
  switch (field) {
    case 'amountPaise':
      return t('field.amount');
    case 'surname':
    case 'block':
    case 'mandateLabel':
    case 'date':
    case 'maxAmountPaise':
      return t(`batch.field.${field}`);
    default:
      return t(`field.${field}`);
  }
}

export function nameColumn(t: TFunction, { headings }: Batch, column: number): string {
  return headings?.[column] || t('batch.column', { number: column + 1 });
}

/** What its rows come to: "237 mandates", "80 bills". */
export function countRows(t: TFunction, { kind, counts, customersAlone }: Batch): string {
  const count = counts.ready + counts.done - customersAlone;
  const things = kind === 'bills' ? 'bills' : kind === 'retry' ? 'debits' : 'mandates';
  return dotted(
    (count > 0 || customersAlone === 0) &&
      t(`batch.count.${things}`, { count, number: formatCount(count) }),
    customersAlone > 0 &&
      t('batch.count.customers', { count: customersAlone, number: formatCount(customersAlone) }),
  );
}

export function amountOfRow(t: TFunction, { amountPaise, amountType }: RowValues): string {
  if (typeof amountPaise !== 'number') return String(amountPaise ?? '');
  const amount = formatRupees(amountPaise);
  return amountType === 'variable_max' ? t('mandate.upTo', { amount }) : amount;
}

/** Of values that have passed their rules. */
export function termsOf(t: TFunction, dates: Dates, values: RowValues): string {
  const { frequency, totalDebits, startDate, endDate, date, until, nextDate, rail } = values;
  const { oldAmountPaise, maxAmountPaise, skippedPaise, stillOwedPaise, from } = values;
  const on = (day: unknown): { date: string } => ({ date: dates.day(String(day)) });
  const of = (paise: unknown): { amount: string } => ({ amount: formatRupees(Number(paise)) });
  const firstDay = startDate || nextDate || from;
  const often = frequency && t(`frequency.${frequency as Frequency}`);
  return dotted(
    !!often && (totalDebits && frequency !== 'one_time' ? `${often} × ${totalDebits}` : often),
    !!firstDay && t('batch.terms.from', on(firstDay)),
    !!endDate && t('batch.terms.to', on(endDate)),
    !!date && t('batch.terms.on', on(date)),
    !!until && t('batch.terms.until', on(until)),
    !!skippedPaise && t('batch.terms.skips', of(skippedPaise)),
    !!stillOwedPaise && t('batch.terms.stillOwed', of(stillOwedPaise)),
    !!oldAmountPaise && t('batch.terms.was', of(oldAmountPaise)),
    !!maxAmountPaise && t('batch.terms.most', of(maxAmountPaise)),
    rail === 'enach' && t('rail.enach'),
    !!values.linkOnly && t('batch.terms.linkOnly'),
  );
}

/** The field and the cause. A row that is done has one only where its payer could not be texted. */
export function problemOfRow(
  t: TFunction,
  dates: Dates,
  kind: BatchKind,
  row: BatchRow,
): string | undefined {
  if (!row.problem) return undefined;
  const { field, code } = row.problem;
  const why = wordProblem(t, code);
  const isUnnamedBill = kind === 'bills' && code === 'not_variable';
  const advice = adviceOn(t, dates, { ...row.problem, message: why });
  const cause = isUnnamedBill ? t('batch.labelNeeded') : `${why} ${advice}`.trim();
  if (row.status === 'done') return t('batch.notTexted', { cause });
  const known = ROW_FIELDS.find((each) => each === field);
  return known ? `${nameField(t, kind, known)}: ${cause}` : cause;
}
