import { type ReactNode, useState } from 'react';
import { formatRupees } from '../../../domain/money';
import type { Debit, Mandate } from '../../../domain/schemas/records';
import { Button } from '../../components/controls/button';
import { optionsOf, SelectField } from '../../components/controls/fields';
import { Notice } from '../../components/feedback/notice';
import { NotLoaded } from '../../components/feedback/placeholders';
import { Sheet } from '../../components/layout/sheet';
import { Row } from '../../components/lists/row';
import { useDates } from '../../components/wording/dates';
import { useTranslation } from '../../components/wording/use-translation';
import { useTask } from '../../store/api/use-task';
import { useWholeList } from '../../store/cache/use-whole-list';
import { usePageShown } from '../../store/navigation/page-shown';
import { useSkippedDebits } from '../../store/records/debits';
import { actOnMandate } from '../../store/records/mandates';
import { showToast } from '../overlays';

interface Props {
  mandate: Mandate;
  onClose: () => void;
}

function RestoreForm({ mandate, paused, onClose }: Props & { paused: Debit[] }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const task = useTask();
  const days = [...new Set(paused.map((debit) => debit.scheduledDate))].sort();
  const [from, setFrom] = useState(days[0] ?? '');
  const chosen = paused.filter((debit) => debit.scheduledDate >= from);
  const owed = {
    name: mandate.customerName,
    amount: formatRupees(chosen.reduce((sum, debit) => sum + debit.waivedPaise, 0)),
  };

  async function restore(): Promise<void> {
    await actOnMandate(mandate.id, 'restore', { from });
    showToast(t('dues.paused.done', owed));
    onClose();
  }

  return (
    <>
      <SelectField
        label={t('dues.paused.from')}
        options={optionsOf(days, (day) => dates.day(day))}
        value={from}
        onChange={(event) => setFrom(event.target.value)}
      />
      <Notice>{t('dues.paused.text', owed)}</Notice>
      {task.problem && <Notice tone="bad">{task.problem}</Notice>}
      <Button writes busy={task.busy} onClick={() => task.run(restore)}>
        {t('dues.paused.restore', { count: chosen.length })}
      </Button>
    </>
  );
}

function AllPaused(props: Props): ReactNode {
  const skipped = useWholeList(useSkippedDebits(props.mandate.id));
  const paused = skipped.data?.filter((debit) => debit.skipReason === 'paused');
  if (!paused) return <NotLoaded {...skipped} />;
  // A saved list can be older than the pause, and the form starts from its first day.
  return <RestoreForm key={paused[0]?.id} {...props} paused={paused} />;
}

/** What a pause skipped, to be owed again all at once after a late Resume. */
export function PausedDebits({ mandate }: { mandate: Mandate }): ReactNode {
  const { t } = useTranslation();
  const shown = usePageShown();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const isOffered = mandate.skippedInPausePaise > 0 && mandate.status !== 'paused';
  return (
    <div className="card" hidden={!isOffered}>
      <Row
        title={t('dues.paused.skipped', { amount: formatRupees(mandate.skippedInPausePaise) })}
        note={t('dues.paused.title')}
        onOpen={() => setOpen(true)}
      />
      <Sheet title={t('dues.paused.title')} open={open && shown && isOffered} onClose={close}>
        <AllPaused mandate={mandate} onClose={close} />
      </Sheet>
    </div>
  );
}
