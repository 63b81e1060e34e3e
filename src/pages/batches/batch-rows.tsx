import { documentTextOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import type { RowStatus } from '../../../domain/batch-words';
import type { Batch, BatchRow } from '../../../domain/schemas/batches';
import { BatchRowView } from '../../components/batches/batch-row';
import { Choice } from '../../components/controls/choice';
import { optionsOf } from '../../components/controls/fields';
import { Empty } from '../../components/feedback/placeholders';
import { Sheet } from '../../components/layout/sheet';
import { LongList } from '../../components/lists/long-list';
import { formatCount } from '../../components/wording/batches';
import { useTranslation } from '../../components/wording/use-translation';
import { usePageShown } from '../../store/navigation/page-shown';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { useBatchRows } from '../../store/records/batches';
import { MendRow } from './mend-row';

/** The first that has rows is shown, so that what needs the merchant comes first. */
const BEFORE_START: RowStatus[] = ['problem', 'ready', 'exists', 'left_out'];
const AFTER_START: RowStatus[] = ['failed', 'done', 'exists', 'problem', 'left_out'];

export function BatchRows({ batch }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  const shown = usePageShown();
  const [chosen, setChosen] = useState<RowStatus>();
  // The row stays while its sheet slides away.
  const [mending, setMending] = useState<{ row: BatchRow; isOpen: boolean }>();
  const isPreview = batch.status === 'preview';
  const statuses = (isPreview ? BEFORE_START : AFTER_START).filter((each) => batch.counts[each]);
  const status = statuses.find((each) => each === chosen) ?? statuses[0] ?? 'ready';
  const list = useBatchRows(batch.id, status);
  // It may have been tapped just before a correction to the whole sheet changed it.
  const toMend =
    mending && (list.data?.find(({ line }) => line === mending.row.line) ?? mending.row);
  const close = (): void => setMending((last) => last && { ...last, isOpen: false });

  function openerOf(row: BatchRow): (() => void) | undefined {
    const canChange = batch.sheet !== undefined || ['ready', 'left_out'].includes(row.status);
    if (isPreview && canChange) return () => setMending({ row, isOpen: true });
    const { mandate } = row;
    return mandate && (() => open(paths.mandate(mandate.id)));
  }

  const nameRows = (each: RowStatus): string =>
    `${t(`batch.rows.${each}`)} ${formatCount(batch.counts[each])}`;
  return (
    <>
      <Choice
        label={t('batch.show')}
        options={optionsOf(statuses, nameRows)}
        value={status}
        onChange={setChosen}
      />
      <LongList
        label={t(`batch.rows.${status}`)}
        list={list.isOutdated ? { ...list, data: undefined } : list}
        keyOf={({ line }) => line}
        empty={<Empty icon={documentTextOutline} title={t('batch.noRows')} />}
      >
        {(row) => <BatchRowView batch={batch} row={row} onOpen={openerOf(row)} />}
      </LongList>
      {toMend && (
        <Sheet
          title={
            batch.sheet === undefined
              ? String(toMend.values.name)
              : t('batch.line', { line: toMend.line })
          }
          open={mending.isOpen && shown}
          onClose={close}
        >
          <MendRow key={JSON.stringify(toMend)} batch={batch} row={toMend} onClose={close} />
        </Sheet>
      )}
    </>
  );
}
