import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { Payment } from '../../../domain/schemas/payments';
import { Pill } from '../feedback/status';
import { MoneyRow } from '../lists/row';
import { useDates } from '../wording/dates';
import { kindOf } from '../wording/payments';
import { dotted, subjectOf } from '../wording/phrases';
import { useTranslation } from '../wording/use-translation';

export function PaymentPill({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  if (payment.reversed) return <Pill tone="neutral">{t('payment.reversed')}</Pill>;
  if (payment.canRefund || payment.tooSmallToRefund)
    return <Pill tone="waiting">{t('payment.overpaid')}</Pill>;
  const isMoney = payment.source !== 'waived' && payment.source !== 'carried_over';
  if (!isMoney) return null;
  if (payment.amountPaise > 0) return <Pill tone="good">{t('payment.received')}</Pill>;
  return payment.kind !== 'undo' && <Pill tone="bad">{t('payment.wentBack')}</Pill>;
}

interface PaymentRowProps {
  payment: Payment;
  /** In a list of many customers' payments. */
  withName?: boolean;
  onOpen: () => void;
}

export function PaymentRow({ payment, withName, onOpen }: PaymentRowProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const kind = kindOf(t, payment);
  const subjects = new Set(
    payment.covers.map((cover) => (cover.debits === 1 && cover.billLabels) || subjectOf(t, cover)),
  );
  return (
    <MoneyRow
      title={withName ? payment.customerName : kind}
      amount={formatRupees(payment.amountPaise)}
      onOpen={onOpen}
    >
      <span className="row-line">
        <span className="quiet grow one-line">
          {dotted(dates.nearDay(payment.receivedOn), withName && kind, ...subjects)}
        </span>
        <PaymentPill payment={payment} />
      </span>
    </MoneyRow>
  );
}
