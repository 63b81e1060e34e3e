import type { TFunction } from 'i18next';
import { formatRupees } from '../../../domain/money';
import type { Debit, Mandate } from '../../../domain/schemas/records';
import type { Dates } from './dates';

export function formatMobile(mobile: string): string {
  return `${mobile.slice(0, 5)}\u00A0${mobile.slice(5)}`;
}

export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** What the money is for: the merchant's own label, or else the purpose. */
export function subjectOf(t: TFunction, record: Pick<Mandate, 'label' | 'purpose'>): string {
  return record.label ?? t(`purpose.${record.purpose}`);
}

export function amountOf(t: TFunction, terms: Pick<Mandate, 'amountPaise' | 'amountType'>): string {
  const amount = formatRupees(terms.amountPaise);
  return terms.amountType === 'fixed' ? amount : t('mandate.upTo', { amount });
}

type Amounts = Pick<Mandate, 'amountPaise' | 'amountType' | 'lastAmountPaise'>;

export function instalmentsOf(t: TFunction, terms: Amounts, count: number): string {
  const amount = amountOf(t, terms);
  if (!terms.lastAmountPaise) return t('approved.instalments', { amount, times: count });
  const last = formatRupees(terms.lastAmountPaise);
  return t('approved.uneven', { amount, times: count - 1, last });
}

/** What the payer approves above the instalment, if anything. */
export function roomOf(
  t: TFunction,
  terms: Pick<Mandate, 'amountPaise' | 'frequency'> & { maxAmountPaise: number | null },
): string | null {
  const { amountPaise, maxAmountPaise, frequency } = terms;
  if (!maxAmountPaise || maxAmountPaise <= amountPaise) return null;
  const amount = formatRupees(maxAmountPaise);
  return t('approved.room', { amount, per: t(`approved.per.${frequency}`) });
}

/** A bill is known by its label, and an instalment by its number. */
export function nameDebit(t: TFunction, debit: Pick<Debit, 'billLabel' | 'sequenceNo'>): string {
  return debit.billLabel ?? t('debit.numbered', { number: debit.sequenceNo });
}

/** A variable mandate has no total to count toward: a period may hold several bills, or none. */
export function progressOf(t: TFunction, { amountType, paidDebits, periodCount }: Mandate): string {
  return amountType === 'fixed'
    ? t('mandate.progress', { paid: paidDebits, total: periodCount })
    : t('mandate.paidSoFar', { paid: paidDebits });
}

/** A debit is known by what is left of it, and once nothing is, by what it was for. */
export function amountOfDebit({ outstandingPaise, amountPaise }: Debit): string {
  return formatRupees(outstandingPaise || amountPaise);
}

/** Once the bank has a debit, a later payment does not change what it was asked for. */
export function amountAsked(debit: Debit): string {
  const { attempts, status, noticeAmountPaise } = debit;
  const wasAsked = attempts > 0 && status !== 'scheduled' && status !== 'notified';
  return wasAsked && noticeAmountPaise ? formatRupees(noticeAmountPaise) : amountOfDebit(debit);
}

export function leftOfDebit(
  t: TFunction,
  { outstandingPaise, amountPaise }: Debit,
): string | false {
  const isPart = outstandingPaise > 0 && outstandingPaise < amountPaise;
  return isPart && t('debit.leftOf', { amount: formatRupees(amountPaise) });
}

/** What a question about a debit must name. */
export function namesOfDebit(
  dates: Dates,
  debit: Debit,
): Record<'name' | 'amount' | 'date', string> {
  return {
    name: debit.customerName,
    amount: amountOfDebit(debit),
    date: dates.day(debit.scheduledDate),
  };
}

/** The first line of a question about a mandate: its customer, amount and date. */
export function nameMandate(t: TFunction, dates: Dates, mandate: Mandate): string {
  return t('mandate.named', {
    name: mandate.customerName,
    amount: amountOf(t, mandate),
    frequency: t(`every.${mandate.frequency}`),
    date: dates.day(mandate.startDate),
  });
}

export function paragraphs(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join('\n\n');
}
