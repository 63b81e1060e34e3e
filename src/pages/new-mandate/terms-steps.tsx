import { type ReactNode, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { needsPin } from '../../../domain/instalments';
import { formatRupees, MAX_DEBIT_PAISE, parseRupees } from '../../../domain/money';
import { earliestStart } from '../../../domain/terms';
import {
  AMOUNT_TYPES,
  USUAL_FREQUENCIES,
  type Frequency,
  PURPOSES,
} from '../../../domain/vocabulary';
import { Button } from '../../components/controls/button';
import { Choice } from '../../components/controls/choice';
import { DateField } from '../../components/controls/date-field';
import { optionsOf, TextField, type TextFieldProps } from '../../components/controls/fields';
import { AmountField } from '../../components/controls/typed-fields';
import { Notice } from '../../components/feedback/notice';
import { Section } from '../../components/layout/section';
import { PinNotice } from '../../components/mandates/pin-notice';
import { useTranslation } from '../../components/wording/use-translation';
import { isAboveUpiLimit, splitAmountOf, startOf } from '../../store/new-mandate/check-form';
import { type Calendar, isLong, type MandateForm } from '../../store/new-mandate/mandate-form';
import { DateWarnings } from './date-warnings';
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
    <Section step={3} title={t('field.purpose')}>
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

function amountNoteOf(form: MandateForm, calendar: Calendar): 'switched' | 'pin' | null {
  if (form.rail === 'enach') return null;
  if (isAboveUpiLimit(form, calendar)) return 'switched';
  const eachPaise = parseRupees(splitAmountOf(form, calendar) ?? form.amountPaise) ?? 0;
  return needsPin(form.rail, eachPaise) ? 'pin' : null;
}

/** Shows the instalment that a total comes to, until another is typed over it. */
function Amount({ calendar }: { calendar: Calendar }): ReactNode {
  const { t } = useTranslation();
  const { setValue } = useFormContext<MandateForm>();
  const { field, fieldState } = useController<MandateForm, 'amountPaise'>({ name: 'amountPaise' });
  const fromTotal = splitAmountOf(useWatch<MandateForm>() as MandateForm, calendar);
  return (
    <AmountField
      {...field}
      hideLabel
      value={fromTotal ?? field.value}
      hint={fromTotal === null ? undefined : t('more.fromTotal')}
      problem={fieldState.error?.message}
      onChange={(event) => {
        field.onChange(event);
        if (fromTotal === null) return;
        for (const name of ['price', 'downPayment', 'lastAmountPaise'] as const) setValue(name, '');
      }}
    />
  );
}

export function AmountStep({ calendar }: { calendar: Calendar }): ReactNode {
  const { t } = useTranslation();
  const amountType = useChoice('amountType');
  const rail = useChoice('rail');
  const note = useWatch({ compute: (form: MandateForm) => amountNoteOf(form, calendar) });
  const toEnach = (
    <Button look="plain" onClick={() => rail.onChange('enach')}>
      {t('newMandate.useEnach')}
    </Button>
  );
  return (
    <Section step={2} title={t('newMandate.howMuch')}>
      <Amount calendar={calendar} />
      {note === 'switched' && (
        <Notice tone="waiting">
          {t('newMandate.switched', { limit: formatRupees(MAX_DEBIT_PAISE.upi) })}
        </Notice>
      )}
      {note === 'pin' && <PinNotice action={toEnach} />}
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
  const frequency = useChoice('frequency');
  return (
    <Section step={4} title={t('field.frequency')}>
      <Choice
        {...frequency}
        look="segments"
        label={t('field.frequency')}
        options={optionsOf<Frequency>(USUAL_FREQUENCIES, (each) => t(`frequency.${each}`))}
      />
      {isLong(frequency.value) && (
        <p className="quiet">
          {t('more.chosen', { frequency: t(`frequency.${frequency.value}`) })}
        </p>
      )}
    </Section>
  );
}

function FormDate({
  name,
  shown,
  ...props
}: TextFieldProps & { name: 'startDate' | 'endDate'; shown?: string }): ReactNode {
  const { field, fieldState } = useController<MandateForm, typeof name>({ name });
  // A half-typed date reads as blank, which must not bring the default back under the typist.
  const [halfTyped, setHalfTyped] = useState(false);
  const value = halfTyped ? '' : (shown ?? field.value);
  return (
    <DateField
      {...field}
      {...props}
      day={value}
      value={value}
      onChange={(event) => {
        setHalfTyped(event.target.value === '');
        field.onChange(event);
      }}
      onBlur={() => setHalfTyped(false)}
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
  const start = startOf({ startDate, amountType, rail: useRail(calendar) }, calendar);
  return (
    <Section step={5} title={t('newMandate.when')}>
      <FormDate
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
            <FormDate name="endDate" label={t('field.endDate')} min={start} hideLabel />
          )}
        </>
      )}
      <DateWarnings calendar={calendar} />
    </Section>
  );
}
