import type { TFunction } from 'i18next';
import { formatRupees } from '../../../domain/money';
import type { Cover, Payment } from '../../../domain/schemas/payments';
import type { Dates } from './dates';
import { dotted, subjectOf } from './phrases';

/** How the money came, or what else the entry is. */
export function kindOf(t: TFunction, { kind, source, method, reason }: Payment): string {
  if (kind === 'undo') {
    // Only a refund is ever undone on a provider's payment.
    const isProviders = source === 'autopay' || source === 'pay_link';
    if (isProviders) return t('payment.returned');
    return source === 'waived' ? t('payment.owedAgain') : t('payment.kind.undo');
  }
  if ((kind === 'waived' || kind === 'carried_over') && reason) {
    return reason === 'paused' ? t('debit.skippedInPause') : t(`cause.${reason}`);
  }
  return kind === 'paid_outside' && method
    ? t(`payment.method.${method}`)
    : t(`payment.kind.${kind}`);
}

export function coverOf(t: TFunction, dates: Dates, cover: Cover): string {
  const subject = subjectOf(t, cover);
  const date = dates.day(cover.firstDate);
  const { debits, billLabels: bill } = cover;
  if (debits > 1) {
    const last = dates.day(cover.lastDate);
    return dotted(t('payment.cover.several', { subject, number: debits, date, last }), bill);
  }
  return bill
    ? t('payment.cover.bill', { subject, bill, date })
    : t('payment.cover.single', { subject, number: cover.firstSequenceNo, date });
}

/** What a question or a toast about a payment must name. */
export function namesOfPayment(
  dates: Dates,
  payment: Payment,
): Record<'name' | 'amount' | 'date', string> {
  return {
    name: payment.customerName,
    amount: formatRupees(payment.amountPaise),
    date: dates.day(payment.receivedOn),
  };
}

export function receiptOf(t: TFunction, dates: Dates, payment: Payment, business: string): string {
  const { covers, leftAfterPaise } = payment;
  const leftPaise = leftAfterPaise ?? payment.leftPaise;
  const left = { amount: formatRupees(leftPaise) };
  const lines = [
    t('receipt.from', { business }),
    t('receipt.received', { ...namesOfPayment(dates, payment), how: kindOf(t, payment) }),
    ...covers.map((cover) => {
      const line = t('receipt.for', { what: coverOf(t, dates, cover) });
      return covers.length > 1 ? `${line}: ${formatRupees(cover.amountPaise)}` : line;
    }),
    leftPaise > 0 &&
      (leftAfterPaise === null ? t('receipt.leftNow', left) : t('receipt.left', left)),
    t('receipt.reference', { reference: payment.reference ?? payment.id }),
    t('receipt.thanks'),
  ];
  return lines.filter(Boolean).join('\n');
}
