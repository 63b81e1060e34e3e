import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { Payment } from '../../../domain/schemas/payments';
import { Notice } from '../feedback/notice';
import { Facts } from '../layout/section';
import { Avatar, Row } from '../lists/row';
import { useDates } from '../wording/dates';
import { coverOf, kindOf } from '../wording/payments';
import { dotted } from '../wording/phrases';
import { useTranslation } from '../wording/use-translation';
import { PaymentPill } from './payment-row';

interface Props {
  payment: Payment;
  /** Left out on the customer's own page. */
  onOpenCustomer?: () => void;
}

export function PaymentDetails({ payment, onOpenCustomer }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { customerName: name, leftPaise, leftAfterPaise } = payment;
  const hasChanged = leftAfterPaise !== null && leftAfterPaise !== leftPaise;
  return (
    <>
      <div className="card rows">
        <div className="headline">
          <div className="headline-top">
            <p className="amount large">{formatRupees(payment.amountPaise)}</p>
            <PaymentPill payment={payment} />
          </div>
          <p className="quiet">{dotted(kindOf(t, payment), dates.day(payment.receivedOn))}</p>
        </div>
        {onOpenCustomer && (
          <Row start={<Avatar name={name} />} title={name} onOpen={onOpenCustomer} />
        )}
        {payment.covers.map((cover) => (
          <p key={cover.mandateId} className="row">
            <span className="grow">{coverOf(t, dates, cover)}</span>
            {payment.covers.length > 1 && <b>{formatRupees(cover.amountPaise)}</b>}
          </p>
        ))}
      </div>
      <Facts
        facts={[
          [t('payment.leftAfter'), hasChanged && formatRupees(leftAfterPaise)],
          [t('payment.left'), formatRupees(leftPaise)],
          [t('payment.note'), payment.note],
          [t('debit.reference'), payment.reference],
        ]}
      />
      {payment.tooSmallToRefund && <Notice tone="waiting">{t('problems.refund_too_small')}</Notice>}
    </>
  );
}
