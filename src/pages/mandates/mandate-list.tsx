import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { byId, LongList } from '../../components/lists/long-list';
import { MandateRow } from '../../components/mandates/mandate-row';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { type MandateFilters, useMandates } from '../../store/records/mandates';

export function MandateList({
  filters,
  empty,
}: {
  filters: MandateFilters;
  empty: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  return (
    <LongList label={t('tab.mandates')} list={useMandates(filters)} keyOf={byId} empty={empty}>
      {(mandate) => (
        <MandateRow
          mandate={mandate}
          withoutName={filters.customerId !== undefined}
          onOpen={() => open(paths.mandate(mandate.id))}
        />
      )}
    </LongList>
  );
}
