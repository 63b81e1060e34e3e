import { peopleOutline, personAddOutline, searchOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/controls/button';
import { SearchBox } from '../../components/controls/search-box';
import { Empty } from '../../components/feedback/placeholders';
import { ActionBar } from '../../components/layout/action-bar';
import { Screen } from '../../components/layout/screen';
import { useTranslation } from '../../components/wording/use-translation';
import { refreshShown } from '../../store/cache/query-client';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useCustomers } from '../../store/records/customers';
import { CustomerList } from './customer-list';

export function CustomersPage(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  const [q, setQ] = useState('');
  return (
    <Screen
      title={t('tab.customers')}
      tools={<SearchBox label={t('customers.search')} onSearch={setQ} />}
      scrollKey={q}
      onRefresh={refreshShown}
      footer={
        <ActionBar>
          <Button icon={personAddOutline} writes onClick={() => open(paths.newCustomer)}>
            {t('customers.add')}
          </Button>
        </ActionBar>
      }
    >
      <CustomerList
        list={useCustomers(q)}
        empty={
          q ? (
            <Empty icon={searchOutline} title={t('common.noMatch')} text={t('customers.noMatch')} />
          ) : (
            <Empty
              icon={peopleOutline}
              title={t('customers.none')}
              text={t('customers.noneText')}
            />
          )
        }
      />
    </Screen>
  );
}
