import type { ReactNode } from 'react';
import type { Mandate } from '../../../domain/schemas/records';
import { byId, LongList } from '../../components/lists/long-list';
import { MandateRow } from '../../components/mandates/mandate-row';
import { useTranslation } from '../../components/wording/use-translation';
import type { List } from '../../store/cache/use-list';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { type MandateFilters, useMandates } from '../../store/records/mandates';
import type { Selection } from '../../store/selection';
import { SelectMandate } from '../selection/select-mandate';
import { useTables } from '../wide/wide-tables';

interface MandateRowsProps {
  list: List<Mandate>;
  empty: ReactNode;
  withoutName?: boolean;
  selection?: Selection;
}

export function MandateRows({ list, empty, withoutName, selection }: MandateRowsProps): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  const tables = useTables();
  if (tables) return <tables.Mandates label={t('tab.mandates')} {...{ list, empty, selection }} />;
  return (
    <LongList label={t('tab.mandates')} list={list} keyOf={byId} empty={empty}>
      {(mandate) => {
        const row = (
          <MandateRow
            mandate={mandate}
            withoutName={withoutName}
            onOpen={() => open(paths.mandate(mandate.id))}
          />
        );
        if (!selection?.isOn) return row;
        return (
          <SelectMandate selection={selection} mandate={mandate}>
            {row}
          </SelectMandate>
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
