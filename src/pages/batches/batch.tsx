import { downloadOutline, timeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import type { Batch } from '../../../domain/schemas/batches';
import { BatchSummary } from '../../components/batches/batch-summary';
import { Button } from '../../components/controls/button';
import { Empty } from '../../components/feedback/placeholders';
import { ActionBar } from '../../components/layout/action-bar';
import { Screen } from '../../components/layout/screen';
import { WaitingScreen } from '../../components/layout/waiting-screen';
import { countRows, formatCount } from '../../components/wording/batches';
import { useTranslation } from '../../components/wording/use-translation';
import { type Task, useTask } from '../../store/api/use-task';
import { refreshShown } from '../../store/cache/query-client';
import { confirmTap } from '../../store/device/haptics';
import { shareFile } from '../../store/device/share';
import { paths } from '../../store/navigation/paths';
import { useNavigation } from '../../store/navigation/use-navigation';
import { actOnBatch, readResult, useBatch } from '../../store/records/batches';
import { BatchRows } from './batch-rows';
import { Questions, SheetChoices } from './sheet-choices';

interface Props {
  batch: Batch;
  task: Task;
}

function StartButton({ batch, task }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, counts, questions } = batch;
  function start(): Promise<Batch> {
    confirmTap();
    return actOnBatch(id, 'start');
  }
  return (
    <>
      {counts.problem > 0 && counts.ready > 0 && (
        <p className="quiet centred">
          {t('batch.problemsStay', { count: counts.problem, number: formatCount(counts.problem) })}
        </p>
      )}
      <Button
        writes
        busy={task.running === 'start'}
        disabled={task.busy || counts.ready === 0 || !!questions?.length}
        onClick={() => task.run(start, 'start')}
      >
        {t('batch.start', { rows: countRows(t, batch) })}
      </Button>
    </>
  );
}

function ResultButtons({ batch, task }: Props): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigation();
  const { id, approvals } = batch;
  const sendAgain = async (): Promise<void> =>
    open(paths.batch((await actOnBatch(id, 'send-again')).id));
  return (
    <div className="pair">
      <Button
        look="tonal"
        icon={downloadOutline}
        writes
        busy={task.running === 'download'}
        onClick={() => task.run(async () => shareFile(await readResult(batch)), 'download')}
      >
        {t('batch.download')}
      </Button>
      {approvals && approvals.waiting + approvals.ended > 0 && (
        <Button
          look="tonal"
          writes
          busy={task.running === 'again'}
          onClick={() => task.run(sendAgain, 'again')}
        >
          {t('batch.sendAgain')}
        </Button>
      )}
    </div>
  );
}

/** An import or an action on many: its preview, then its progress, then its result. */
export function BatchPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigation(paths.import);
  const loaded = useBatch(id);
  // One task for the page, so that Start waits for a correction that is on its way.
  const task = useTask();
  const batch = loaded.data;
  if (loaded.isGone) {
    return (
      <Screen title={t('import.title')} onBack={back}>
        <Empty icon={timeOutline} title={t('batch.gone')} text={t('batch.goneText')} />
      </Screen>
    );
  }
  if (!batch) return <WaitingScreen title={t('import.title')} onBack={back} awaited={loaded} />;

  const { kind, status, sheet } = batch;
  const isOpenSheet = status === 'preview' && sheet !== undefined;
  return (
    <Screen
      title={t(`batch.title.${kind}`)}
      onBack={back}
      scrollKey={status}
      onRefresh={refreshShown}
      footer={
        <ActionBar problem={task.problem} writes={status !== 'running'}>
          {status === 'preview' && <StartButton batch={batch} task={task} />}
          {status === 'done' && <ResultButtons batch={batch} task={task} />}
        </ActionBar>
      }
    >
      {isOpenSheet && <Questions batch={batch} task={task} />}
      <div className="batch-top">
        <BatchSummary batch={batch} />
        {isOpenSheet && <SheetChoices batch={batch} task={task} />}
      </div>
      {status !== 'running' && <BatchRows key={status} batch={batch} />}
    </Screen>
  );
}
