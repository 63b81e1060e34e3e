import { checkmarkCircleOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../../domain/money';
import type { Dashboard } from '../../../domain/schemas/records';
import { Empty } from '../../components/feedback/placeholders';
import { Screen } from '../../components/layout/screen';
import { WaitingScreen } from '../../components/layout/waiting-screen';
import { useDates } from '../../components/wording/dates';
import { refreshShown } from '../../store/cache/query-client';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useFailedDebits } from '../../store/records/debits';
import { useDashboard } from '../../store/records/home';
import { DebitList } from './debit-list';

function FailedThisMonth({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <>
      <div className="card headline">
        <p className="quiet">{dates.day(dashboard.today, 'month')}</p>
        <p className="amount large">{formatRupees(dashboard.failedThisMonthPaise)}</p>
      </div>
      <DebitList
        label={t('home.failed')}
        list={useFailedDebits(dashboard.today)}
        empty={<Empty icon={checkmarkCircleOutline} title={t('home.noneFailed')} />}
      />
    </>
  );
}

export function FailedDebitsPage(): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigation();
  const dashboard = useDashboard();
  if (!dashboard.data)
    return <WaitingScreen title={t('home.failed')} onBack={back} awaited={dashboard} />;
  return (
    <Screen title={t('home.failed')} onBack={back} onRefresh={refreshShown}>
      <FailedThisMonth dashboard={dashboard.data} />
    </Screen>
  );
}
