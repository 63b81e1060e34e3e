import { chevronForward } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../../domain/money';
import type { Dashboard } from '../../../domain/schemas/records';
import { Icon } from '../controls/icon';
import { useDates } from '../wording/dates';

interface FiguresProps {
  dashboard: Dashboard;
  onOpenFailed: () => void;
}

export function Figures({ dashboard, onOpenFailed }: FiguresProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { todayExpectedPaise, todayReceivedPaise, failedThisMonthPaise } = dashboard;
  return (
    <section className="figures" aria-label={t('home.figures')}>
      <div className="figures-today">
        <p className="headline-top">
          <span>{t('home.expectedToday')}</span>
          <span>{dates.day(dashboard.today, 'dayAndMonth')}</span>
        </p>
        <p className="amount large">{formatRupees(todayExpectedPaise)}</p>
        {todayExpectedPaise > 0 && (
          <p>{t('home.received', { amount: formatRupees(todayReceivedPaise) })}</p>
        )}
      </div>
      <p className="figure">
        <span className="grow">{t('home.collected')}</span>
        <span className="amount">{formatRupees(dashboard.collectedThisMonthPaise)}</span>
      </p>
      <button type="button" className="figure" onClick={onOpenFailed}>
        <span className="grow figure-link">
          {t('home.failed')}
          <Icon icon={chevronForward} />
        </span>
        <span className={`amount ${failedThisMonthPaise > 0 ? 'text-bad' : ''}`}>
          {formatRupees(failedThisMonthPaise)}
        </span>
      </button>
      <p className="figure">
        <span className="grow">{t('home.activeMandates')}</span>
        <span className="amount">{dashboard.activeMandates.toLocaleString('en-IN')}</span>
      </p>
    </section>
  );
}
