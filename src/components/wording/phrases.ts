import type { TFunction } from 'i18next';
import { formatRupees } from '../../../domain/money';
import type { Mandate } from '../../../domain/schemas/records';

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

export function progressOf(t: TFunction, { paidDebits, periodCount }: Mandate): string {
  return t('mandate.progress', { paid: paidDebits, total: periodCount });
}
