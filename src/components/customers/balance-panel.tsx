import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../../domain/money';
import type { Balance } from '../../../domain/schemas/records';

export function BalancePanel({ balance }: { balance: Balance }): ReactNode {
  const { t } = useTranslation();
  const lines = [
    { name: t('balance.paid'), paise: balance.paidPaise, tone: 'good' },
    { name: t('balance.overdue'), paise: balance.overduePaise, tone: 'bad' },
    { name: t('balance.toCome'), paise: balance.toComePaise, tone: 'plain' },
  ];
  if (balance.uncollectedPaise > 0) {
    lines.push({ name: t('balance.uncollected'), paise: balance.uncollectedPaise, tone: 'bad' });
  }
  return (
    <dl className="card rows facts">
      {lines.map(({ name, paise, tone }) => (
        <div key={name}>
          <dt>{name}</dt>
          <dd className={`amount ${paise > 0 ? `text-${tone}` : ''}`}>{formatRupees(paise)}</dd>
        </div>
      ))}
    </dl>
  );
}
