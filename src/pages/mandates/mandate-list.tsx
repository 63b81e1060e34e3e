import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mandate } from '../../../domain/schemas/records';
import { byId, LongList } from '../../components/lists/long-list';
import { Tick } from '../../components/lists/tick';
import { MandateRow } from '../../components/mandates/mandate-row';
import { dotted } from '../../components/wording/phrases';
import type { List } from '../../store/cache/use-list';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { type MandateFilters, useMandates } from '../../store/records/mandates';
import type { Selection } from '../../store/selection';

interface MandateRowsProps {
  list: List<Mandate>;
  empty: ReactNode;
  withoutName?: boolean;
  selection?: Selection;
}

export function MandateRows({ list, empty, withoutName, selection }: MandateRowsProps): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  return (
    <LongList label={t('tab.mandates')} list={list} keyOf={byId} empty={empty}>
      {(mandate) => {
        const { id, customerName, label } = mandate;
        const row = (
          <MandateRow
            mandate={mandate}
            withoutName={withoutName}
            onOpen={() => open(paths.mandate(id))}
          />
        );
        if (!selection?.isOn) return row;
        return (
          <Tick
            label={dotted(customerName, label)}
            checked={selection.has(id)}
            onChange={() => selection.toggle(id)}
          >
            {row}
          </Tick>
        );
      }}
    </LongList>
  );
}

export function MandateList({
  filters,
  empty,
}: {
  filters: MandateFilters;
  empty: ReactNode;
}): ReactNode {
  const withoutName = filters.customerId !== undefined;
  return <MandateRows list={useMandates(filters)} withoutName={withoutName} empty={empty} />;
}
