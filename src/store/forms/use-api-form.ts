import { zodResolver } from '@hookform/resolvers/zod';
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
import { ApiError } from '../api/errors';
import { useTask } from '../api/use-task';
import { onSignOut } from '../session/token';

/** In memory only, because a form can hold a PAN or an account number. */
const drafts = new Map<string, string>();
onSignOut(() => drafts.clear());

interface ApiFormOptions<Typed, Body> {
  /** The request's own schema, which the server checks too. */
  schema: ZodMiniType<Body, Typed>;
  initial: DefaultValues<Typed>;
  save: (body: Body) => Promise<unknown>;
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
  /** Set while the form shows what was typed on an earlier visit. */
  discardDraft: (() => void) | undefined;
}

export function useApiForm<Typed extends FieldValues, Body>({
  schema,
  initial,
  save,
  draftName = '',
}: ApiFormOptions<Typed, Body>): ApiForm<Typed, Body> {
  const [restored, setRestored] = useState(() => drafts.has(draftName));
  const form = useForm<Typed, unknown, Body>({
    resolver: zodResolver(schema),
    defaultValues:
      (JSON.parse(drafts.get(draftName) ?? 'null') as typeof initial | null) ?? initial,
  });
  const { errors } = form.formState;

  useEffect(() => {
    if (!draftName) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, name }) => void (name && drafts.set(draftName, JSON.stringify(values))),
    });
  }, [form, draftName]);

  const task = useTask((error) => {
    if (!(error instanceof ApiError && error.field)) return false;
    if (get(form.getValues(), error.field) === undefined) return false;
    form.setError(error.field as Path<Typed>, { message: error.code }, { shouldFocus: true });
    return true;
  });

  function discardDraft(): void {
    form.reset(initial);
    drafts.delete(draftName);
    setRestored(false);
  }

  return {
    form,
    field: (name) => ({
      ...form.register(name),
      problem: (get(errors, name) as FieldError | undefined)?.message,
    }),
    submit: form.handleSubmit((body) =>
      task.run(async () => {
        await save(body);
        drafts.delete(draftName);
      }),
    ),
    busy: task.busy,
    problem: task.problem,
    discardDraft: restored ? discardDraft : undefined,
  };
}
