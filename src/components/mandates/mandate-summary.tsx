import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import type { Mandate } from '../../../domain/schemas/records';
import { owedOf } from '../customers/balance-panel';
import { MandatePill } from '../feedback/status';
import { Facts } from '../layout/section';
import { Avatar, Row } from '../lists/row';
import { useDates } from '../wording/dates';
import { amountOf, dotted, formatMobile, progressOf, roomOf } from '../wording/phrases';
import { useTranslation } from '../wording/use-translation';

interface SummaryProps {
  mandate: Mandate;
  onOpenCustomer: () => void;
}

export function MandateSummary({ mandate, onOpenCustomer }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { status, balance, nextDebitDate, customerName } = mandate;
  const holdsDues =
    mandate.keepDues || !['draft', 'pending_authorisation', 'failed'].includes(status);
  const room = roomOf(t, mandate);
  const shares = [
    [t('balance.paid'), balance.paidPaise],
    [t('balance.waived'), balance.waivedPaise],
    [
      mandate.replacedByMandateId ? t('balance.carried') : t('cause.settled_earlier'),
      mandate.carriedOverPaise,
    ],
    [t('payment.left'), owedOf(balance)],
  ] as const;
  return (
    <div className="card rows">
      <div className="headline">
        <div className="headline-top">
          <p className="amount large">{amountOf(t, mandate)}</p>
          <span role="status">
            <MandatePill mandate={mandate} />
          </span>
        </div>
        <p className="quiet">
          {dotted(
            t(`frequency.${mandate.frequency}`),
            t(`purpose.${mandate.purpose}`),
            t(`rail.${mandate.rail}`),
            mandate.label,
          )}
        </p>
        {room && <p className="quiet">{room}</p>}
        {holdsDues && (
          <>
            {mandate.amountType === 'fixed' && (
              <progress aria-hidden="true" value={mandate.paidDebits} max={mandate.periodCount} />
            )}
            <p className="headline-top quiet">
              <span>{progressOf(t, mandate)}</span>
              {status === 'active' && nextDebitDate && (
                <span>{t('mandate.next', { day: dates.nearDay(nextDebitDate) })}</span>
              )}
            </p>
          </>
        )}
        {shares.map(
          ([name, paise]) =>
            paise > 0 && (
              <p key={name} className="headline-top quiet">
                <span>{name}</span> <b>{formatRupees(paise)}</b>
              </p>
            ),
        )}
        {balance.overduePaise > 0 && (
          <p className="row-warning">
            {t('mandate.overdue', { amount: formatRupees(balance.overduePaise) })}
          </p>
        )}
      </div>
      <Row
        start={<Avatar name={customerName} />}
        title={customerName}
        note={formatMobile(mandate.customerMobile)}
        onOpen={onOpenCustomer}
      />
    </div>
  );
}

export function MandateTerms({ mandate }: { mandate: Mandate }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { lastAmountPaise, totalPaise } = mandate;
  const fixed = mandate.amountType === 'fixed';
  return (
    <Facts
      facts={[
        [t('field.amountType'), t(`amountType.${mandate.amountType}`)],
        [t('approved.instalment'), fixed && formatRupees(mandate.amountPaise)],
        [t('approved.last'), lastAmountPaise && formatRupees(lastAmountPaise)],
        [t('approved.maximum'), formatRupees(mandate.maxAmountPaise)],
        [t('field.totalDebits'), mandate.periodCount],
        [t('mandate.total'), totalPaise && formatRupees(totalPaise)],
        [t('balance.paid'), formatRupees(mandate.balance.paidPaise)],
        [t('field.startDate'), dates.day(mandate.startDate)],
        [t('mandate.validUntil'), dates.day(mandate.validUntil)],
        [t('debit.reference'), mandate.providerMandateRef],
      ]}
    />
  );
}
