import type { ReactNode } from 'react';
import { formatRupees } from '../../../domain/money';
import { MAX_LABEL_LENGTH, requiredLine } from '../../../domain/schemas/fields';
import type { Mandate } from '../../../domain/schemas/records';
import { type BillPreview, billRequest } from '../../../domain/schemas/term-changes';
import { DateField } from '../../components/controls/date-field';
import { TextField } from '../../components/controls/fields';
import { AmountField } from '../../components/controls/typed-fields';
import { Facts } from '../../components/layout/section';
import { PinNotice } from '../../components/mandates/pin-notice';
import { useDates } from '../../components/wording/dates';
import { useTranslation } from '../../components/wording/use-translation';
import { typedAmount } from '../../store/forms/typed-amount';
import { usePreviewedForm } from '../../store/forms/use-previewed-form';
import { collectNow } from '../../store/records/changes';
import { showToast } from '../overlays';
import { ChangeForm } from './change-form';

interface Props {
  mandate: Mandate;
  /** Add a bill needs a label. Collect now can do without. */
  isBill: boolean;
  onClose: () => void;
}

function Result({ preview, name }: { preview: BillPreview; name: string }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { period, roomPaise, runDate, refusal } = preview;
  if (preview.byHand) {
    return (
      <>
        <Facts facts={[[t('collect.dueOn'), !refusal && dates.day(runDate, 'fullDate')]]} />
        <p className="quiet">{t('collect.byHand', { name })}</p>
      </>
    );
  }
  const [from, to] = [dates.day(period.from), dates.day(period.to)];
  return (
    <>
      <Facts
        facts={[
          [t('collect.period'), from === to ? from : t('collect.span', { from, to })],
          [t('collect.room'), formatRupees(roomPaise)],
          [t('collect.runsOn'), !refusal && dates.day(runDate, 'fullDate')],
        ]}
      />
      {preview.needsPin && !refusal && <PinNotice />}
      <p className="quiet">{t('collect.explanation', { name })}</p>
    </>
  );
}

export function BillForm({ mandate, isBill, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const fields = {
    ...billRequest.shape,
    amountPaise: typedAmount,
    label: isBill ? requiredLine(MAX_LABEL_LENGTH) : billRequest.shape.label,
  };
  const form = usePreviewedForm<typeof fields, BillPreview>({
    fields,
    path: `/mandates/${mandate.id}/collect`,
    draftName: `bill ${mandate.id}`,
    async save(bill) {
      const { amountPaise, scheduledDate, status } = await collectNow(mandate.id, bill);
      const booked = { amount: formatRupees(amountPaise), date: dates.day(scheduledDate) };
      showToast(
        status === 'removed' ? t('collect.bookedByHand', booked) : t('collect.booked', booked),
      );
      onClose();
    },
  });
  const { data } = form.preview;
  return (
    <ChangeForm
      form={form}
      dateField="date"
      confirm={isBill ? t('change.bill.confirm') : t('collect.confirm')}
      result={(preview) => <Result preview={preview} name={mandate.customerName} />}
    >
      <AmountField {...form.field('amountPaise')} autoFocus />
      <div className="pair">
        <TextField
          {...form.field('label')}
          label={t('change.bill.label')}
          placeholder={t('change.bill.examples')}
          optional={!isBill}
        />
        <DateField
          {...form.field('date')}
          day={form.typed.date}
          short
          blankAs={t('change.bill.soonest')}
          label={t('change.bill.date')}
          min={data?.earliestDate}
          max={data?.lastDate}
        />
      </div>
    </ChangeForm>
  );
}
