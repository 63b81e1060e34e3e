import type { ReactNode } from 'react';
import { Button } from '../../components/controls/button';
import { ActionBar } from '../../components/layout/action-bar';
import { useTranslation } from '../../components/wording/use-translation';
import type { Selection } from '../../store/selection';
import { BulkActions } from '../batches/bulk-actions';
import { SelectAll } from './select-mandate';

/** For a screen's `headerEnd`. */
export function SelectButton({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button look="plain" onClick={selection.isOn ? selection.stop : selection.start}>
      {selection.isOn ? t('selection.stop') : t('selection.start')}
    </Button>
  );
}

export function SelectionBar({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation();
  const { count, chosen } = selection;
  const unticked = chosen.exceptIds?.length;
  const found = unticked ? t('selection.allBut', { number: unticked }) : t('selection.allFound');
  return (
    <ActionBar>
      <div className="selection">
        <div className="selection-count">
          <SelectAll selection={selection}>{t('selection.all')}</SelectAll>
          <strong role="status">
            {count === null ? found : t('selection.count', { number: count })}
          </strong>
        </div>
        <fieldset className="selection-actions" disabled={count === 0}>
          <BulkActions chosen={chosen} onDone={selection.stop} />
        </fieldset>
      </div>
    </ActionBar>
  );
}
