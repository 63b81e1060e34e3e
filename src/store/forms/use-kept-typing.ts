import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { onOwnerChange } from '../session/owner';
import { useSignInExpired, useToken } from '../session/token';

interface Draft {
  /** Only the fields that were changed, so that the rest start from the record as it is now. */
  typed: FieldValues;
  /** The record's values for those fields, when they were changed. */
  seen: FieldValues;
}

/** In memory only, because a form can hold a PAN or an account number. */
const drafts = new Map<string, Draft>();
onOwnerChange(() => drafts.clear());

interface Start {
  initial: FieldValues;
  editing: FieldValues;
}

export interface KeptTyping {
  startValues: FieldValues;
  isRestored: boolean;
  /** The record's values that the merchant has had before them. */
  seen: () => FieldValues;
  see: (values: FieldValues) => void;
  follow: (form: Pick<UseFormReturn, 'subscribe'>) => () => void;
  /** Takes the record as it is now for each field that is untouched, and gives those that moved. */
  catchUp: (values: FieldValues) => FieldValues;
  forget: () => void;
  startOver: () => void;
}

export function pickFields(from: FieldValues, names: string[]): FieldValues {
  return Object.fromEntries(names.filter((name) => name in from).map((name) => [name, from[name]]));
}

const isSame = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

/** A form with no `draftName` is kept only where its sign-in ended under it. */
export function useKeptTyping(draftName: string | undefined, now: Start): KeptTyping {
  const [name] = useState(draftName ?? `${location.pathname} ${Object.keys(now.initial).join()}`);
  const [draft, setDraft] = useState(drafts.get(name));
  const start = useRef({ ...now, editing: { ...now.editing, ...draft?.seen } });

  useEffect(
    () => () => {
      if (!draftName && !useSignInExpired.getState()) drafts.delete(name);
    },
    [draftName, name],
  );

  const [follow] = useState(
    (): KeptTyping['follow'] => (form) =>
      form.subscribe({
        formState: { values: true },
        callback({ values, name: field }) {
          if (!field || useToken.getState() === null) return;
          const { initial, editing } = start.current;
          const changed = Object.keys(values).filter(
            (each) => !isSame(values[each], initial[each]),
          );
          const typed = structuredClone(pickFields(values, changed));
          if (changed.length > 0) drafts.set(name, { typed, seen: pickFields(editing, changed) });
          else drafts.delete(name);
        },
      }),
  );

  return {
    startValues: { ...now.initial, ...draft?.typed },
    isRestored: draft !== undefined,
    seen: () => start.current.editing,
    see: (values) => void Object.assign(start.current.editing, values),
    follow,
    catchUp(values) {
      const { initial, editing } = start.current;
      const moved = Object.keys(now.editing).filter(
        (each) => isSame(values[each], initial[each]) && !isSame(now.initial[each], initial[each]),
      );
      start.current = {
        initial: { ...initial, ...pickFields(now.initial, moved) },
        editing: { ...editing, ...pickFields(now.editing, moved) },
      };
      return pickFields(now.initial, moved);
    },
    forget: () => void drafts.delete(name),
    startOver() {
      drafts.delete(name);
      start.current = { ...now, editing: { ...now.editing } };
      setDraft(undefined);
    },
  };
}
