import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { type BaseSyntheticEvent, useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormRegisterReturn,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';
import type { Seen } from '../../../domain/edits';
import { ApiError, isRefusal } from '../api/errors';
import { useTask } from '../api/use-task';
import { refreshShown } from '../cache/query-client';
import { pickFields, useKeptTyping } from './use-kept-typing';

interface ApiFormOptions<Typed, Body> {
  /** The request's own schema, which the server checks too. */
  schema: ZodMiniType<Body, Typed>;
  initial: DefaultValues<Typed>;
  /** The record that the form changes, where it has the body's names for its fields. */
  editing?: object;
  /** A PUT passes `seen` on, so that it overwrites no change made since the form was filled. */
  save: (body: Body, seen: Seen) => Promise<unknown>;
  /** What was typed is kept under this name when the form is left unsaved. */
  draftName?: string;
}

export type FieldBinding = UseFormRegisterReturn & { problem: string | undefined };

export interface ApiForm<Typed extends FieldValues, Body> {
  form: UseFormReturn<Typed, unknown, Body>;
  field: (name: Path<Typed>) => FieldBinding;
  submit: (event?: BaseSyntheticEvent) => void;
  busy: boolean;
  problem: string | null;
  detail: string | undefined;
  /** Set while the form shows what was typed on an earlier visit. */
  discardDraft: (() => void) | undefined;
  /** For typing that has been given up, and must not come back on the next visit. */
  forgetDraft: () => void;
}

export function useApiForm<Typed extends FieldValues, Body>({
  schema,
  initial,
  editing = {},
  save,
  draftName,
}: ApiFormOptions<Typed, Body>): ApiForm<Typed, Body> {
  const kept = useKeptTyping(draftName, { initial, editing });
  const form = useForm<Typed, unknown, Body>({
    resolver: zodResolver(schema),
    defaultValues: kept.startValues as typeof initial,
  });
  const { errors } = form.formState;
  const { follow } = kept;
  useEffect(() => follow(form as UseFormReturn), [follow, form]);
  useEffect(() => {
    for (const [name, value] of Object.entries(kept.catchUp(form.getValues()))) {
      form.setValue(name as Path<Typed>, value);
    }
  });

  /** The field that was also changed elsewhere. Its newer value is shown before it is replaced. */
  const [disputed, setDisputed] = useState<string>();

  async function send(body: Body): Promise<void> {
    if (disputed) kept.see(pickFields(editing, [disputed]));
    setDisputed(undefined);
    try {
      await save(body, pickFields(kept.seen(), Object.keys(body as object)));
    } catch (error) {
      if (!isRefusal(error, 'changed_elsewhere')) throw error;
      await refreshShown();
      setDisputed(error.field);
      throw error;
    }
    kept.forget();
  }

  const task = useTask((error) => {
    if (!(error instanceof ApiError && error.field)) return false;
    if (get(form.getValues(), error.field) === undefined) return false;
    form.setError(error.field as Path<Typed>, { message: error.code }, { shouldFocus: true });
    return true;
  });

  function discardDraft(): void {
    form.reset(initial);
    kept.startOver();
  }

  return {
    form,
    field: (name) => ({
      ...form.register(name),
      problem: (get(errors, name) as FieldError | undefined)?.message,
    }),
    submit: (event) => form.handleSubmit((body) => task.run(() => send(body)))(event),
    busy: task.busy,
    problem: disputed
      ? t('common.changedElsewhere', { value: get(initial, disputed) })
      : task.problem,
    detail: task.detail,
    discardDraft: kept.isRestored ? discardDraft : undefined,
    forgetDraft: kept.forget,
  };
}
