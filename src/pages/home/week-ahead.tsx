import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees, sumPaise } from '../../../domain/money';
import type { Dashboard } from '../../../domain/schemas/records';
import { WeekBars } from '../../components/home/week-bars';
import { Section } from '../../components/layout/section';
import { useUpcoming } from '../../store/records/home';
import { DebitList } from '../debits/debit-list';

export function WeekAhead({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const totalPaise = sumPaise(dashboard.upcomingDays);
  return (
    <Section
      title={t('home.weekAhead')}
      end={totalPaise > 0 && <span className="amount">{formatRupees(totalPaise)}</span>}
    >
      {totalPaise > 0 && <WeekBars days={dashboard.upcomingDays} />}
      <DebitList
        label={t('home.upcoming')}
        list={useUpcoming(dashboard)}
        empty={<p className="card padded quiet">{t('home.noUpcoming')}</p>}
      />
    </Section>
  );
}
