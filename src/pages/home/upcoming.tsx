import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '../../../domain/schemas/records';
import { useUpcoming } from '../../store/records/home';
import { DebitList } from '../debits/debit-list';

export function Upcoming({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  return <DebitList label={t('home.upcoming')} list={useUpcoming(dashboard)} empty={null} />;
}
