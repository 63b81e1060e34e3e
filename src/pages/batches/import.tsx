import { documentAttachOutline, downloadOutline } from 'ionicons/icons';
import { type ChangeEvent, type ReactNode, useRef, useState } from 'react';
import { IMPORT_KINDS, type ImportKind } from '../../../domain/batch-words';
import { BatchPill } from '../../components/batches/batch-summary';
import { Button } from '../../components/controls/button';
import { Choice } from '../../components/controls/choice';
import { optionsOf, TextArea } from '../../components/controls/fields';
import { ActionBar } from '../../components/layout/action-bar';
import { Screen } from '../../components/layout/screen';
import { Section } from '../../components/layout/section';
import { Row } from '../../components/lists/row';
import { countRows } from '../../components/wording/batches';
import { useDates } from '../../components/wording/dates';
import { dotted } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import { useTask } from '../../store/api/use-task';
import { shareFile } from '../../store/device/share';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { importSheet, readSample, useRecentBatches } from '../../store/records/batches';

/** The way back to a batch after the app was closed. */
function RecentBatches(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { open } = useNavigation();
  const { data } = useRecentBatches();
  if (!data?.length) return null;
  return (
    <Section title={t('import.recent')}>
      <ul className="card rows" aria-label={t('import.recent')}>
        {data.map((batch) => (
          <li key={batch.id}>
            <Row
              title={t(`batch.title.${batch.kind}`)}
              note={dotted(countRows(t, batch), dates.moment(batch.createdAt, 'shortMoment'))}
              end={<BatchPill batch={batch} />}
              onOpen={() => open(paths.batch(batch.id))}
            />
          </li>
        ))}
      </ul>
    </Section>
  );
}

export function ImportPage(): ReactNode {
  const { t } = useTranslation();
  const { open, back } = useNavigation();
  const [kind, setKind] = useState<ImportKind>('mandates');
  const [pasted, setPasted] = useState('');
  const picker = useRef<HTMLInputElement>(null);
  const { run, running, problem } = useTask();

  const preview = (cells: Blob, name: string): Promise<void> =>
    run(async () => open(paths.batch((await importSheet(kind, cells)).id)), name);

  function onPicked({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    // Or the same file, corrected, could not be chosen again.
    target.value = '';
    if (file) void preview(file, 'file');
  }

  const hasCells = pasted.trim() !== '';
  const footer = (
    <ActionBar problem={problem}>
      <div className="pair">
        <Button
          look={hasCells ? 'tonal' : 'main'}
          icon={documentAttachOutline}
          writes
          busy={running === 'file'}
          onClick={() => picker.current?.click()}
        >
          {t('import.chooseFile')}
        </Button>
        {hasCells && (
          <Button
            writes
            busy={running === 'cells'}
            onClick={() => preview(new Blob([pasted]), 'cells')}
          >
            {t('batch.status.preview')}
          </Button>
        )}
      </div>
    </ActionBar>
  );

  return (
    <Screen title={t('import.title')} onBack={back} footer={footer}>
      {/* No `accept`: Android gives a CSV from WhatsApp any of several types, and would grey it out. */}
      <input ref={picker} type="file" hidden onChange={onPicked} />
      <div className="stack import-source">
        <div className="card padded">
          <Choice
            look="segments"
            label={t('import.holds')}
            options={optionsOf(IMPORT_KINDS, (each) => t(`import.kind.${each}`))}
            value={kind}
            onChange={setKind}
          />
          <p>{t(`import.about.${kind}`)}</p>
          <TextArea
            label={t('import.paste')}
            hint={t('import.limits')}
            spellCheck={false}
            value={pasted}
            onChange={(event) => setPasted(event.target.value)}
          />
          <Button
            look="plain"
            icon={downloadOutline}
            writes
            busy={running === 'sample'}
            onClick={() => run(async () => shareFile(await readSample(kind)), 'sample')}
          >
            {t('import.sample')}
          </Button>
        </div>
        <RecentBatches />
      </div>
    </Screen>
  );
}
