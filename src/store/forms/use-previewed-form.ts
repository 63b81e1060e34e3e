import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import type { PreviewedRefusal } from '../../../domain/schemas/term-changes';
import { ApiError } from '../api/errors';
import type { Query } from '../api/request';
import { confirmTap } from '../device/haptics';
import { type Preview, usePreview } from '../records/changes';
import { type ApiForm, type FieldBinding, useApiForm } from './use-api-form';

type Shape = Record<string, z.ZodMiniType<string | number | null>>;
type Typed<Fields> = Record<keyof Fields & string, string>;
type Body<Fields extends Shape> = { [Name in keyof Fields]: z.output<Fields[Name]> };

interface Options<Fields extends Shape, Answer> {
  /** Each field's rule, under the API's name for it. All start blank. */
  fields: Fields;
  /** The write whose preview is shown. */
  path: string;
  /** What it is sent besides the fields. */
  query?: Query;
  /** Where this write has another name for a field. */
  apiNames?: Partial<Typed<Fields>>;
  draftName: string;
  /** A preview of the blank form that has been read already. */
  standIn?: Answer;
  save: (body: Body<Fields>) => Promise<unknown>;
}

export interface PreviewedForm<Name extends string, Answer> extends Pick<
  ApiForm<object, object>,
  'submit' | 'busy' | 'problem' | 'discardDraft'
> {
  field: (name: Name) => FieldBinding;
  typed: Record<Name, string>;
  fill: (name: Name, text: string) => void;
  preview: Preview<Answer>;
  /** The preview's refusal is shown under one of the fields. */
  isFieldRefused: boolean;
}

/** A form whose result the server works out as it is typed. */
export function usePreviewedForm<
  Fields extends Shape,
  Answer extends { refusal: PreviewedRefusal },
>(options: Options<Fields, Answer>): PreviewedForm<keyof Fields & string, Answer> {
  const { fields, path, apiNames, draftName } = options;
  const inApi = (name: keyof Fields & string): string => apiNames?.[name] ?? name;
  const names = Object.keys(fields) as (keyof Fields & string)[];
  const blank = Object.fromEntries(names.map((name) => [name, '']));
  const { form, field, ...sending } = useApiForm<Record<string, string>, Body<Fields>>({
    schema: z.object(fields) as z.ZodMiniType as z.ZodMiniType<Body<Fields>, Typed<Fields>>,
    initial: blank,
    draftName,
    async save(body) {
      confirmTap();
      await options.save(body).catch((error: unknown) => {
        // The books have moved since the preview, whose limits are now out of date.
        if (error instanceof ApiError) preview.reload();
        throw error;
      });
    },
  });
  const typed = useWatch({ control: form.control }) as Typed<Fields>;
  const readable = names.map((name) => [inApi(name), fields[name]!.safeParse(typed[name]).data]);
  const preview = usePreview<Answer>(
    path,
    { ...options.query, ...Object.fromEntries(readable) },
    options.standIn,
  );
  const refusal = preview.data?.refusal;

  return {
    ...sending,
    typed,
    preview,
    isFieldRefused: names.some((name) => refusal?.field === inApi(name)),
    field(name) {
      const binding = field(name);
      const refused = refusal?.field === inApi(name) ? refusal.code : undefined;
      return { ...binding, problem: refused ?? binding.problem };
    },
    fill: (name: string, text) => form.setValue(name, text, { shouldValidate: true }),
  };
}
