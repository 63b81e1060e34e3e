import type { ReactNode } from 'react';
import type { Dashboard } from '../../../domain/schemas/records';
import { useTranslation } from '../../components/wording/use-translation';
import { useUpcoming } from '../../store/records/home';
import { DebitList } from '../debits/debit-list';

export function Upcoming({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  return <DebitList label={t('home.upcoming')} list={useUpcoming(dashboard)} empty={null} />;
}
