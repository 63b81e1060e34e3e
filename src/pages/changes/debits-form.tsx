// Change amount and Move date, for one debit or for all from a chosen one on.
import { type ReactNode, useState } from 'react';
import { formatRupees } from '../../../domain/money';
import { day } from '../../../domain/schemas/fields';
import type { Mandate } from '../../../domain/schemas/records';
import type { ChangePreview } from '../../../domain/schemas/term-changes';
import { ChangedDebits } from '../../components/changes/changed-debits';
import { Choice } from '../../components/controls/choice';
import { DateField } from '../../components/controls/date-field';
import { optionsOf, SelectField } from '../../components/controls/fields';
import { AmountField } from '../../components/controls/typed-fields';
import { Notice } from '../../components/feedback/notice';
import { NotLoaded } from '../../components/feedback/placeholders';
import { PinNotice } from '../../components/mandates/pin-notice';
import { useDates } from '../../components/wording/dates';
import { dotted, nameDebit } from '../../components/wording/phrases';
import { useTranslation } from '../../components/wording/use-translation';
import type { Query } from '../../store/api/request';
import { typedAmount } from '../../store/forms/typed-amount';
import { usePreviewedForm } from '../../store/forms/use-previewed-form';
import { changeDebit, usePreview } from '../../store/records/changes';
import { actOnMandate } from '../../store/records/mandates';
import { showToast } from '../overlays';
import { ChangeForm } from './change-form';

const SCOPES = ['rest', 'one'] as const;

interface Target {
  mandateId: string;
  customerName: string;
  debitId: string;
  scope: (typeof SCOPES)[number];
}

interface FormProps {
  target: Target;
  standIn?: ChangePreview;
  onClose: () => void;
  /** The fields that choose the target. */
  children?: ReactNode;
}

function previewOf({ mandateId, debitId, scope }: Target): { path: string; query?: Query } {
  return scope === 'one'
    ? { path: `/debits/${debitId}/change` }
    : { path: `/mandates/${mandateId}/change`, query: { fromDebitId: debitId } };
}

function Result({ preview, name }: { preview: ChangePreview; name: string }): ReactNode {
  const { t } = useTranslation();
  const { debits, oldTotalPaise, newTotalPaise } = preview;
  const changed = debits.filter(
    (debit) => debit.newPaise !== debit.oldPaise || debit.newDate !== debit.oldDate,
  );
  return (
    <>
      {newTotalPaise !== oldTotalPaise && debits.length > 1 && (
        <p>
          {t('change.total', {
            before: formatRupees(oldTotalPaise),
            after: formatRupees(newTotalPaise),
          })}
        </p>
      )}
      {changed.some((debit) => debit.freshNotice) && (
        <Notice>{t('change.freshNotice', { name })}</Notice>
      )}
      {changed.some((debit) => debit.needsPin) && <PinNotice />}
      <ChangedDebits debits={debits} />
      <p className="quiet">
        {preview.byHand ? t('collect.byHand', { name }) : t('collect.explanation', { name })}
      </p>
    </>
  );
}

function AmountForm({ target, standIn, onClose, children }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { mandateId, debitId, scope, customerName: name } = target;
  const fields = { amountPaise: typedAmount };
  const form = usePreviewedForm<typeof fields, ChangePreview>({
    ...previewOf(target),
    standIn,
    fields,
    draftName: `amount ${location.pathname}`,
    async save({ amountPaise }) {
      if (scope === 'one') await changeDebit(debitId, { amountPaise, scheduledDate: null });
      else await actOnMandate(mandateId, 'change', { amountPaise, fromDebitId: debitId });
      showToast(t('change.amount.done', { name, amount: formatRupees(amountPaise) }));
      onClose();
    },
  });
  const limits = form.preview.data?.limits;
  return (
    <ChangeForm
      form={form}
      confirm={t('change.amount.confirm')}
      result={(preview) => <Result preview={preview} name={name} />}
    >
      <AmountField
        {...form.field('amountPaise')}
        label={t('change.amount.field')}
        hint={limits ? t('collect.maximum', { amount: formatRupees(limits.maxPaise) }) : undefined}
        autoFocus
      />
      {children}
    </ChangeForm>
  );
}

function DateForm({ target, standIn, onClose, children }: FormProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { mandateId, debitId, scope, customerName: name } = target;
  const fields = { nextDate: day };
  const form = usePreviewedForm<typeof fields, ChangePreview>({
    ...previewOf(target),
    standIn,
    fields,
    apiNames: scope === 'one' ? { nextDate: 'scheduledDate' } : {},
    draftName: `date ${location.pathname}`,
    async save({ nextDate }) {
      if (scope === 'one')
        await changeDebit(debitId, { amountPaise: null, scheduledDate: nextDate });
      else await actOnMandate(mandateId, 'change', { nextDate, fromDebitId: debitId });
      showToast(t('change.date.done', { name, date: dates.day(nextDate) }));
      onClose();
    },
  });
  const limits = form.preview.data?.limits;
  const hint =
    limits && limits.nextDate <= limits.lastDate
      ? t('change.date.range', { from: dates.day(limits.nextDate), to: dates.day(limits.lastDate) })
      : undefined;
  return (
    <ChangeForm
      form={form}
      dateField="nextDate"
      confirm={t('change.date.confirm')}
      result={(preview) => <Result preview={preview} name={name} />}
    >
      <DateField
        {...form.field('nextDate')}
        day={form.typed.nextDate}
        blankAs={t('change.pickDay')}
        label={t('change.date.field')}
        hint={hint}
        min={limits?.nextDate}
      />
      {children}
    </ChangeForm>
  );
}

export const DEBIT_FORMS = { amount: AmountForm, date: DateForm };

interface InstalmentsProps {
  what: keyof typeof DEBIT_FORMS;
  mandate: Mandate;
  onClose: () => void;
}

/** From a mandate's page, where the debit has yet to be chosen. */
export function InstalmentsForm({ what, mandate, onClose }: InstalmentsProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const open = usePreview<ChangePreview>(`/mandates/${mandate.id}/change`);
  const [chosenId, setChosenId] = useState<string>();
  const [scope, setScope] = useState<Target['scope']>('rest');
  if (!open.data) return <NotLoaded {...open} />;
  const { debits } = open.data;
  const debitId = chosenId ?? debits[0]?.id;
  if (!debitId) return <Notice>{t('problems.no_debits_left')}</Notice>;

  const Form = DEBIT_FORMS[what];
  const isAsOpened = chosenId === undefined && scope === 'rest';
  const target = { mandateId: mandate.id, customerName: mandate.customerName, debitId, scope };
  return (
    <Form target={target} standIn={isAsOpened ? open.data : undefined} onClose={onClose}>
      <SelectField
        label={t('change.which')}
        options={debits.map((debit) => ({
          value: debit.id,
          label: dotted(dates.day(debit.oldDate), nameDebit(t, debit)),
        }))}
        value={debitId}
        onChange={(event) => setChosenId(event.target.value)}
      />
      <Choice
        look="segments"
        label={t('change.appliesTo')}
        options={optionsOf(SCOPES, (each) => t(`change.scope.${each}`))}
        value={scope}
        onChange={setScope}
      />
    </Form>
  );
}
