import type { ReactNode } from 'react';
import { isInForce } from '../../../domain/mandate-lifecycle';
import { formatRupees } from '../../../domain/money';
import type { Mandate } from '../../../domain/schemas/records';
import { MandatePill } from '../feedback/status';
import { MoneyRow } from '../lists/row';
import { useDates } from '../wording/dates';
import { amountOf, dotted, progressOf, subjectOf } from '../wording/phrases';
import { useTranslation } from '../wording/use-translation';

interface MandateRowProps {
  mandate: Mandate;
  /** On the customer's own page, where their name would only repeat. */
  withoutName?: boolean;
  onOpen: () => void;
}

export function MandateRow({ mandate, withoutName, onOpen }: MandateRowProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { customerName, frequency, nextDebitDate, balance, status, paidDebits } = mandate;
  const subject = subjectOf(t, mandate);
  const hasBegun = paidDebits > 0 || isInForce(status);
  const endedEarly = (status === 'revoked' || status === 'failed') && mandate.endReason;
  return (
    <MoneyRow
      title={withoutName ? subject : customerName}
      amount={amountOf(t, mandate)}
      onOpen={onOpen}
    >
      <span className="row-line quiet">
        <span className="grow one-line">{withoutName ? t(`rail.${mandate.rail}`) : subject}</span>
        <span>{t(`frequency.${frequency}`)}</span>
      </span>
      <span className="row-tags">
        <MandatePill mandate={mandate} />
        <span className="quiet">
          {dotted(
            endedEarly && t(`cause.${endedEarly}`),
            hasBegun && progressOf(t, mandate),
            mandate.pausedUntil &&
              t('approved.pausedUntil', { day: dates.nearDay(mandate.pausedUntil) }),
            status !== 'paused' &&
              nextDebitDate &&
              t('mandate.next', { day: dates.nearDay(nextDebitDate) }),
          )}
        </span>
        {balance.overduePaise > 0 && (
          <span className="row-warning">
            {t('mandate.overdue', { amount: formatRupees(balance.overduePaise) })}
          </span>
        )}
      </span>
    </MoneyRow>
  );
}
