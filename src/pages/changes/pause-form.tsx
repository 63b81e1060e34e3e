import type { ReactNode } from 'react';
import { addDays } from '../../../domain/calendar';
import { formatRupees } from '../../../domain/money';
import { day } from '../../../domain/schemas/fields';
import type { Mandate } from '../../../domain/schemas/records';
import type { PausePreview } from '../../../domain/schemas/term-changes';
import { useAppStatus } from '../../components/app-status';
import { DateField } from '../../components/controls/date-field';
import { Facts } from '../../components/layout/section';
import { useDates } from '../../components/wording/dates';
import { useTranslation } from '../../components/wording/use-translation';
import { usePreviewedForm } from '../../store/forms/use-previewed-form';
import { actOnMandate } from '../../store/records/mandates';
import { showToast } from '../overlays';
import { ChangeForm } from './change-form';

function Result({ preview }: { preview: PausePreview }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { skipped, skippedPaise, stillOwedPaise, nextDebitDate } = preview;
  const days = skipped.map(({ scheduledDate }) => scheduledDate).sort();
  const [from, to] = [days[0], days.at(-1)].map((each) => each && dates.day(each));
  return (
    <Facts
      facts={[
        [t('change.pause.skipped'), String(skipped.length)],
        [t('change.pause.dates'), from === to ? from : t('collect.span', { from, to })],
        [t('change.pause.notOwed'), skippedPaise > 0 && formatRupees(skippedPaise)],
        [t('change.pause.stillOwed'), stillOwedPaise > 0 && formatRupees(stillOwedPaise)],
        [t('change.pause.next'), nextDebitDate ? dates.day(nextDebitDate) : t('change.pause.none')],
      ]}
    />
  );
}

export function PauseForm({
  mandate,
  onClose,
}: {
  mandate: Mandate;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { today } = useAppStatus();
  const { id, status, customerName: name } = mandate;
  const fields = { until: day };
  const form = usePreviewedForm<typeof fields, PausePreview>({
    fields,
    path: `/mandates/${id}/pause`,
    draftName: `pause ${id}`,
    async save({ until }) {
      await actOnMandate(id, 'pause', { until });
      showToast(t('change.pause.done', { name, date: dates.day(until) }));
      onClose();
    },
  });
  // With no day yet the preview is of a plain Pause, which a paused mandate refuses.
  const { preview: asked, typed } = form;
  const data = asked.data && (typed.until ? asked.data : { ...asked.data, refusal: null });
  return (
    <ChangeForm
      form={{ ...form, preview: { ...asked, data } }}
      dateField="until"
      confirm={status === 'paused' ? t('common.save') : t('change.pause.confirm')}
      result={(preview) => typed.until && !preview.refusal && <Result preview={preview} />}
    >
      <DateField
        {...form.field('until')}
        day={form.typed.until}
        blankAs={t('change.pickDay')}
        label={t('change.pause.field')}
        hint={t('change.pause.hint')}
        min={today && addDays(today, 1)}
        max={data?.lastDate}
      />
    </ChangeForm>
  );
}
