import type { ReactNode } from 'react';
import type { Mandate } from '../../../domain/schemas/records';
import { Tick } from '../../components/lists/tick';
import { dotted } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import type { Selection } from '../../store/selection';

interface Props {
  selection: Selection;
  children?: ReactNode;
}

export function SelectAll({ selection, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Tick label={t('selection.all')} checked={selection.isAll} onChange={selection.toggleAll}>
      {children}
    </Tick>
  );
}

export function SelectMandate({
  selection,
  mandate,
  children,
}: Props & { mandate: Mandate }): ReactNode {
  const { id, customerName, label } = mandate;
  return (
    <Tick
      label={dotted(customerName, label)}
      checked={selection.has(id)}
      onChange={() => selection.toggle(id)}
    >
      {children}
    </Tick>
  );
}
