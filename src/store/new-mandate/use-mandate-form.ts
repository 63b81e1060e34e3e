import { type BaseSyntheticEvent, useEffect, useRef, useState } from 'react';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';
import type { Customer } from '../../../domain/schemas/records';
import { ApiError, isRefusal } from '../api/errors';
import { useTask } from '../api/use-task';
import { confirmTap } from '../device/haptics';
import { checkForm } from './check-form';
import {
  type Calendar,
  type CheckedForm,
  type KeptForm,
  type MandateForm,
  resumeForm,
} from './mandate-form';
import { type ConfirmDuplicate, sendNewMandate, type Sent } from './send-new-mandate';
import { forgetUnsent, forgetUnsentOf, lastPresets, unsentAt } from './unsent';

export type MandateFormMethods = UseFormReturn<MandateForm, Calendar, CheckedForm>;

interface Options {
  path: string;
  calendar: Calendar;
  blank: MandateForm;
  unsent: KeptForm | undefined;
  draftId: string | undefined;
  confirmDuplicate: ConfirmDuplicate;
  onSent: (sent: Sent) => void;
}

interface MandateFormState {
  form: MandateFormMethods;
  submit: (event?: BaseSyntheticEvent) => void;
  busy: boolean;
  problem: string | null;
  detail: string | undefined;
  discardDraft: (() => void) | undefined;
}

/** The fields under which a refusal of the server's can be shown. */
const SHOWN_FIELDS = ['amountPaise', 'maxAmountPaise', 'startDate', 'label', 'email'] as const;

export function useMandateForm(options: Options): MandateFormState {
  const { path, calendar, blank, unsent, draftId, confirmDuplicate, onSent } = options;
  const [restored, setRestored] = useState(unsent !== undefined);
  const form = useForm<MandateForm, Calendar, CheckedForm>({
    defaultValues: unsent ? resumeForm(unsent, blank) : blank,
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

  const startedFrom = useRef(blank);
  const keepTyped = (): Promise<void> =>
    unsentAt(path).form.write({ form: form.getValues(), blank: startedFrom.current });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (!name) return;
          const isWorthKeeping = values.amountPaise + values.price !== '' || values.isNewCustomer;
          const kept = unsentAt(path).form;
          void (isWorthKeeping
            ? kept.write({ form: values, blank: startedFrom.current })
            : kept.remove());
        },
      }),
    [form, path],
  );

  // Only after a refusal, so that the amounts never change under a finger that is about to send.
  const [isOutdated, setOutdated] = useState(false);
  useEffect(() => {
    if (!isOutdated || blank.unpaidPaise === startedFrom.current.unpaidPaise) return;
    form.reset(resumeForm({ form: form.getValues(), blank: startedFrom.current }, blank));
    startedFrom.current = blank;
  }, [isOutdated, blank, form]);

  const task = useTask((error) => {
    setOutdated(isRefusal(error, 'dues_changed'));
    const field = SHOWN_FIELDS.find((name) => error instanceof ApiError && error.field === name);
    if (field) form.setError(field, { message: (error as ApiError).code }, { shouldFocus: true });
    return field !== undefined;
  });

  function keepCustomer({ id, name, mobile, email }: Customer): Promise<void> {
    if (form.getValues('email') === form.getValues('seenEmail'))
      form.setValue('email', email ?? '');
    form.setValue('name', name);
    form.setValue('mobile', mobile);
    form.setValue('seenEmail', email ?? '');
    form.setValue('customerId', id);
    form.setValue('isNewCustomer', false);
    return keepTyped();
  }

  async function send(checked: CheckedForm): Promise<void> {
    confirmTap();
    await keepTyped();
    const sent = await sendNewMandate(checked, {
      keepCustomer,
      confirmDuplicate,
      draftId,
      draft: unsentAt(path).draft,
    });
    if (!sent) return;
    const { purpose, frequency, totalDebits, replacesMandateId } = form.getValues();
    if (!replacesMandateId) await lastPresets.write({ purpose, frequency, totalDebits });
    await forgetUnsent(path);
    await forgetUnsentOf(sent.mandate.id);
    onSent(sent);
  }

  function discardDraft(): void {
    form.reset(blank);
    startedFrom.current = blank;
    setRestored(false);
    void forgetUnsent(path);
  }

  return {
    form,
    submit: (event) => form.handleSubmit((checked) => task.run(() => send(checked)))(event),
    busy: task.busy,
    problem: task.problem,
    detail: task.detail,
    discardDraft: restored && !task.busy ? discardDraft : undefined,
  };
}
