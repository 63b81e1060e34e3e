import type { ReactNode } from 'react';
import type { Debit } from '../../../domain/schemas/records';
import { DebitRow } from '../../components/debits/debit-row';
import { byId, LongList } from '../../components/lists/long-list';
import type { List } from '../../store/cache/use-list';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useTables } from '../wide/wide-tables';

interface DebitListProps {
  label: string;
  list: List<Debit>;
  empty: ReactNode;
  inSchedule?: boolean;
  withoutName?: boolean;
  asAsked?: boolean;
}

export function DebitList({
  inSchedule,
  withoutName,
  asAsked,
  ...list
}: DebitListProps): ReactNode {
  const { open } = useNavigation();
  const tables = useTables();
  if (tables) return <tables.Debits {...list} asAsked={asAsked} />;
  return (
    <LongList {...list} keyOf={byId}>
      {(debit) => (
        <DebitRow
          debit={debit}
          inSchedule={inSchedule}
          withoutName={withoutName}
          asAsked={asAsked}
          onOpen={() => open(paths.debit(debit.id))}
        />
      )}
    </LongList>
  );
}
