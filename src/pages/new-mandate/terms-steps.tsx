import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_DEBIT_PAISE,
  formatRupees,
  parseRupees,
  UPI_PIN_THRESHOLD_PAISE,
} from '../../../domain/money';
import { day as dayRule } from '../../../domain/schemas/fields';
import { earliestStart } from '../../../domain/terms';
import {
  AMOUNT_TYPES,
  USUAL_FREQUENCIES,
  type Frequency,
  PURPOSES,
} from '../../../domain/vocabulary';
import { Button } from '../../components/controls/button';
import { Choice } from '../../components/controls/choice';
import { optionsOf, TextField, type TextFieldProps } from '../../components/controls/fields';
import { AmountField } from '../../components/controls/typed-fields';
import { Notice } from '../../components/feedback/notice';
import { Section } from '../../components/layout/section';
import { useDates } from '../../components/wording/dates';
import {
  type Calendar,
  isAboveUpiLimit,
  type MandateForm,
  startOf,
} from '../../store/new-mandate/mandate-form';
import { useChoice, useRail, useTextField } from './form-fields';

const USUAL_COUNTS: Record<Exclude<Frequency, 'one_time'>, string[]> = {
  daily: ['7', '30', '100', '365'],
  weekly: ['4', '12', '26', '52'],
  monthly: ['3', '6', '12', '24'],
  quarterly: ['4', '8', '12', '20'],
  half_yearly: ['2', '4', '6', '10'],
  yearly: ['2', '3', '5', '10'],
};

export function PurposeStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section step={2} title={t('field.purpose')}>
      <Choice
        {...useChoice('purpose')}
        label={t('field.purpose')}
        options={optionsOf(PURPOSES, (purpose) => t(`purpose.${purpose}`))}
      />
      <TextField
        {...useTextField('label')}
        label={t('field.label')}
        placeholder={t('newMandate.labelExamples')}
        optional
      />
    </Section>
  );
}

function amountNoteOf(form: MandateForm): 'switched' | 'pin' | null {
  if (form.rail === 'enach') return null;
  if (isAboveUpiLimit(form)) return 'switched';
  return (parseRupees(form.amountPaise) ?? 0) > UPI_PIN_THRESHOLD_PAISE ? 'pin' : null;
}

export function AmountStep(): ReactNode {
  const { t } = useTranslation();
  const amountType = useChoice('amountType');
  const rail = useChoice('rail');
  const note = useWatch({ compute: amountNoteOf });
  const toEnach = (
    <Button look="plain" onClick={() => rail.onChange('enach')}>
      {t('newMandate.useEnach')}
    </Button>
  );
  return (
    <Section step={3} title={t('newMandate.howMuch')}>
      <AmountField
        {...useTextField('amountPaise')}
        hideLabel
        // To the top, so that the keyboard hides neither the field nor a note that appears under it.
        onFocus={(event) => event.target.closest('section')?.scrollIntoView()}
      />
      {note === 'switched' && (
        <Notice tone="waiting">
          {t('newMandate.switched', { limit: formatRupees(MAX_DEBIT_PAISE.upi) })}
        </Notice>
      )}
      {note === 'pin' && (
        <Notice tone="waiting" action={toEnach}>
          {t('newMandate.pinHint', { limit: formatRupees(UPI_PIN_THRESHOLD_PAISE) })}
        </Notice>
      )}
      <Choice
        {...amountType}
        look="segments"
        label={t('field.amountType')}
        options={optionsOf(AMOUNT_TYPES, (type) => t(`amountType.${type}`))}
      />
      {amountType.value === 'variable_max' && (
        <p className="quiet">{t('newMandate.variableNote')}</p>
      )}
    </Section>
  );
}

export function FrequencyStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section step={4} title={t('field.frequency')}>
      <Choice
        {...useChoice('frequency')}
        look="segments"
        label={t('field.frequency')}
        options={optionsOf<Frequency>(USUAL_FREQUENCIES, (each) => t(`frequency.${each}`))}
      />
    </Section>
  );
}

/** Spells the date out, because the browser's own field may show the month first. */
function DateField({
  name,
  shown,
  ...props
}: TextFieldProps & { name: 'startDate' | 'endDate'; shown?: string }): ReactNode {
  const dates = useDates();
  const { field, fieldState } = useController<MandateForm, typeof name>({ name });
  // A half-typed date reads as blank, which must not bring the default back under the typist.
  const [halfTyped, setHalfTyped] = useState(false);
  const value = halfTyped ? '' : (shown ?? field.value);
  return (
    <TextField
      {...field}
      {...props}
      type="date"
      value={value}
      onChange={(event) => {
        setHalfTyped(event.target.value === '');
        field.onChange(event);
      }}
      onBlur={() => setHalfTyped(false)}
      shownAs={dayRule.safeParse(value).success ? dates.day(value, 'fullDate') : undefined}
      problem={fieldState.error?.message}
    />
  );
}

function Count({ usual }: { usual: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="count">
      <TextField
        {...useTextField('totalDebits')}
        label={t('field.totalDebits')}
        inputMode="numeric"
        hideLabel
      />
      <Choice
        {...useChoice('totalDebits')}
        label={t('newMandate.usualCounts')}
        options={optionsOf(usual, String)}
      />
    </div>
  );
}

export function DatesStep({ calendar }: { calendar: Calendar }): ReactNode {
  const { t } = useTranslation();
  const endsBy = useChoice('endsBy');
  const [frequency, amountType, startDate] = useWatch<
    MandateForm,
    ['frequency', 'amountType', 'startDate']
  >({ name: ['frequency', 'amountType', 'startDate'] });
  const start = startOf({ startDate, amountType, rail: useRail() }, calendar);
  return (
    <Section step={5} title={t('newMandate.when')}>
      <DateField
        name="startDate"
        label={t('field.startDate')}
        shown={start}
        min={earliestStart({ amountType }, calendar.today, calendar.noticeLeadHours)}
      />
      {frequency !== 'one_time' && (
        <>
          <Choice
            {...endsBy}
            look="segments"
            label={t('newMandate.endsBy')}
            options={[
              { value: 'count', label: t('field.totalDebits') },
              { value: 'date', label: t('field.endDate') },
            ]}
          />
          {endsBy.value === 'count' ? (
            <Count usual={USUAL_COUNTS[frequency]} />
          ) : (
            <DateField name="endDate" label={t('field.endDate')} min={start} hideLabel />
          )}
        </>
      )}
    </Section>
  );
}
