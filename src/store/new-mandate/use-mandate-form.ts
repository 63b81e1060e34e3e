import { type BaseSyntheticEvent, useEffect, useState } from 'react';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';
import type { Customer, Mandate } from '../../../domain/schemas/records';
import { ApiError } from '../api/errors';
import { useTask } from '../api/use-task';
import { confirmTap } from '../device/haptics';
import { type Calendar, type CheckedForm, checkForm, type MandateForm } from './mandate-form';
import { sendNewMandate, type Sent } from './send-new-mandate';
import { forgetUnsent, lastPresets, unsentForm } from './unsent';

export type MandateFormMethods = UseFormReturn<MandateForm, Calendar, CheckedForm>;

interface Options {
  path: string;
  calendar: Calendar;
  blank: MandateForm;
  unsent: MandateForm | undefined;
  confirmDuplicate: (existing: Mandate) => Promise<boolean>;
  onSent: (sent: Sent) => void;
}

interface MandateFormState {
  form: MandateFormMethods;
  submit: (event?: BaseSyntheticEvent) => void;
  busy: boolean;
  problem: string | null;
  discardDraft: (() => void) | undefined;
}

/** The fields under which a refusal of the server's can be shown. */
const SHOWN_FIELDS = ['amountPaise', 'startDate', 'label'] as const;

export function useMandateForm(options: Options): MandateFormState {
  const { path, calendar, blank, unsent, confirmDuplicate, onSent } = options;
  const [restored, setRestored] = useState(unsent !== undefined);
  const form = useForm<MandateForm, Calendar, CheckedForm>({
    defaultValues: unsent ?? blank,
    context: calendar,
    resolver(values, context) {
      const { checked, problems } = checkForm(values, context!);
      if (checked) return { values: checked, errors: {} };
      const errors = Object.entries(problems).map(([name, message]) => [
        name,
        { type: 'rule', message },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<MandateForm> };
    },
  });

  const keepTyped = (): Promise<void> => unsentForm.write({ path, form: form.getValues() });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (!name) return;
          const isWorthKeeping = values.amountPaise !== '' || values.isNewCustomer;
          void (isWorthKeeping ? unsentForm.write({ path, form: values }) : unsentForm.remove());
        },
      }),
    [form, path],
  );

  const task = useTask((error) => {
    const field = SHOWN_FIELDS.find((name) => error instanceof ApiError && error.field === name);
    if (field) form.setError(field, { message: (error as ApiError).code }, { shouldFocus: true });
    return field !== undefined;
  });

  function keepCustomer({ id, name, mobile }: Customer): Promise<void> {
    form.setValue('name', name);
    form.setValue('mobile', mobile);
    form.setValue('customerId', id);
    form.setValue('isNewCustomer', false);
    return keepTyped();
  }

  async function send(checked: CheckedForm): Promise<void> {
    confirmTap();
    await keepTyped();
    const sent = await sendNewMandate(checked, { keepCustomer, confirmDuplicate });
    if (!sent) return;
    const { purpose, frequency, totalDebits, replacesMandateId } = form.getValues();
    if (!replacesMandateId) await lastPresets.write({ purpose, frequency, totalDebits });
    await forgetUnsent();
    onSent(sent);
  }

  function discardDraft(): void {
    form.reset(blank);
    setRestored(false);
    void forgetUnsent();
  }

  return {
    form,
    submit: (event) => form.handleSubmit((checked) => task.run(() => send(checked)))(event),
    busy: task.busy,
    problem: task.problem,
    discardDraft: restored && !task.busy ? discardDraft : undefined,
  };
}
