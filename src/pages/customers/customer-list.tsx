import type { ReactNode } from 'react';
import type { Customer } from '../../../domain/schemas/records';
import { CustomerRow } from '../../components/customers/customer-row';
import { byId, LongList } from '../../components/lists/long-list';
import { useTranslation } from '../../components/wording/use-translation';
import type { List } from '../../store/cache/use-list';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useTables } from '../wide/wide-tables';

interface CustomerListProps {
  list: List<Customer>;
  empty: ReactNode;
}

export function CustomerList(props: CustomerListProps): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  const tables = useTables();
  if (tables) return <tables.Customers {...props} label={t('tab.customers')} />;
  return (
    <LongList {...props} label={t('tab.customers')} keyOf={byId}>
      {(customer) => (
        <CustomerRow customer={customer} onOpen={() => open(paths.customer(customer.id))} />
      )}
    </LongList>
  );
}
