import type { ReactNode } from 'react';
import { type Day, daysBetween } from '../../../domain/calendar';
import { formatRupees, MIN_DEBIT_PAISE } from '../../../domain/money';
import type { Balance } from '../../../domain/schemas/records';
import { useAppStatus } from '../app-status';
import { Notice } from '../feedback/notice';
import { useTranslation } from '../wording/use-translation';

export function owedOf({ overduePaise, toComePaise, uncollectedPaise }: Balance): number {
  return overduePaise + toComePaise + uncollectedPaise;
}

export function useOverdueFor(): (since: Day) => string {
  const { t } = useTranslation();
  const { today } = useAppStatus();
  return (since) => {
    if (!today) return t('balance.overdue');
    const count = daysBetween(since, today);
    return count > 0 ? t('customers.overdueFor', { count }) : t('customers.overdueToday');
  };
}

type Overpaid = Record<'overpaidPaise' | 'refundingPaise', number>;

/** Asks for a decision only on what is not on its way back already. */
export function OverpaidNotice({ overpaidPaise, refundingPaise }: Overpaid): ReactNode {
  const { t } = useTranslation();
  const undecidedPaise = overpaidPaise - refundingPaise;
  // Whether so little can be refunded depends on how it came, which only the payment knows.
  const isLittle = undecidedPaise < MIN_DEBIT_PAISE;
  return (
    <>
      {undecidedPaise > 0 && (
        <Notice tone="waiting">
          {isLittle
            ? t('balance.overpaidLittle', {
                amount: formatRupees(undecidedPaise),
              })
            : t('balance.overpaidNote', {
                amount: formatRupees(undecidedPaise),
              })}
        </Notice>
      )}
      {refundingPaise > 0 && (
        <Notice>{t('balance.refundingNote', { amount: formatRupees(refundingPaise) })}</Notice>
      )}
    </>
  );
}

interface Props {
  balance: Balance;
  overdueSince: Day | null;
}

export function BalancePanel({ balance, overdueSince }: Props): ReactNode {
  const { t } = useTranslation();
  const overdueFor = useOverdueFor();
  const rarer = [
    { name: t('balance.uncollected'), paise: balance.uncollectedPaise, tone: 'bad' },
    { name: t('balance.waived'), paise: balance.waivedPaise, tone: 'plain' },
  ];
  const lines = [
    { name: t('balance.overdue'), paise: balance.overduePaise, tone: 'bad' },
    { name: t('balance.toCome'), paise: balance.toComePaise, tone: 'plain' },
    { name: t('balance.paid'), paise: balance.paidPaise, tone: 'good' },
    ...rarer.filter(({ paise }) => paise > 0),
  ];
  return (
    <dl className="card facts balance">
      <div>
        <dt>{t('balance.owed')}</dt>
        <dd className="amount large">{formatRupees(owedOf(balance))}</dd>
        {overdueSince && <dd className="row-warning">{overdueFor(overdueSince)}</dd>}
      </div>
      {lines.map(({ name, paise, tone }) => (
        <div key={name}>
          <dt>{name}</dt>
          <dd className={`amount ${paise > 0 ? `text-${tone}` : ''}`}>{formatRupees(paise)}</dd>
        </div>
      ))}
    </dl>
  );
}
