import * as z from 'zod/mini';
import { parseRupees } from '../../../domain/money';
import { normaliseCode } from '../../../domain/normalise';
import type { RowValues } from '../../../domain/schemas/batches';
import { ApiError } from '../api/errors';
import { typedRupees } from './typed-amount';
import { type ApiForm, useApiForm } from './use-api-form';

type Typed = Record<string, string>;
export type ValuesForm = ApiForm<Typed, Typed>;

const isAmount = (name: string): boolean => name.endsWith('Paise');

function typedOf(name: string, value: RowValues[string] | undefined): string {
  return isAmount(name) && typeof value === 'number' ? typedRupees(value) : String(value ?? '');
}

/** Text that is no number goes as it is, to be refused by its field's rule. */
function valueOf(name: string, typed: string): RowValues[string] {
  if (isAmount(name)) return parseRupees(typed) ?? typed;
  const digits = normaliseCode(typed);
  return name === 'totalDebits' && /^\d+$/.test(digits) ? Number(digits) : typed;
}

interface Options {
  names: readonly string[];
  values: RowValues;
  /** Sent even if it was not edited, so that a fault left in it is named again. */
  faulty?: string;
  save: (edited: RowValues) => Promise<unknown>;
}

/** For a preview's row or terms. Only what was edited is sent, so the rest still follows the sheet. */
export function useValuesForm({ names, values, faulty, save }: Options): ValuesForm {
  const initial = Object.fromEntries(names.map((name) => [name, typedOf(name, values[name])]));
  return useApiForm<Typed, Typed>({
    schema: z.record(z.string(), z.string()),
    initial,
    async save(typed) {
      const edited = Object.entries(typed)
        .filter(([name, text]) => text !== initial[name] || name === faulty)
        .map(([name, text]) => [name, valueOf(name, text)]);
      try {
        await save(Object.fromEntries(edited));
      } catch (error) {
        if (!(error instanceof ApiError && error.field)) throw error;
        const field = error.field.replace(/^defaults\./, '');
        throw new ApiError(error.status, { code: error.code, message: '', field });
      }
    },
  });
}
