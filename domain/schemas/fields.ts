// Each input's rule, once for form and server. An issue's message is a problem code.
import * as z from 'zod/mini';
import { isPossiblePan } from '../business';
import { MAX_DEBIT_PAISE, MIN_DEBIT_PAISE } from '../money';
import {
  normaliseAddress,
  normaliseCode,
  normaliseLine,
  normaliseMobile,
  normaliseParagraphs,
} from '../normalise';
import type { ProblemCode } from '../problems';

export const MAX_NAME_LENGTH = 120;
export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTES_LENGTH = 1000;

type Text = z.ZodMiniString<string>;

export function because(code: ProblemCode): { error: (issue: { input?: unknown }) => ProblemCode } {
  return { error: ({ input }) => (input === undefined || input === '' ? 'required' : code) };
}

// Control characters and half surrogate pairs, some of which PostgreSQL cannot store.
const UNSTORABLE = /[^\P{Cc}\n\t]|\p{Cs}/u;

function text(normalise: (typed: string) => string, maxLength: number): Text {
  return z.string(because('invalid_value')).check(
    z.overwrite(normalise),
    z.maxLength(maxLength, { error: 'too_long', abort: true }),
    z.refine((value) => !UNSTORABLE.test(value), 'invalid_characters'),
  );
}

export const line = (maxLength: number): Text => text(normaliseLine, maxLength);
export const paragraphs = (maxLength: number): Text => text(normaliseParagraphs, maxLength);
export const requiredLine = (maxLength: number): Text =>
  line(maxLength).check(z.refine((value) => value !== '', 'required'));

function formatted(normalise: (typed: string) => string, format: RegExp, code: ProblemCode): Text {
  return z.string(because(code)).check(z.overwrite(normalise), z.regex(format, because(code)));
}

export const mobile = formatted(normaliseMobile, /^[6-9]\d{9}$/, 'invalid_mobile');
export const signInCode = formatted(normaliseCode, /^\d{6}$/, 'invalid_code');
export const pan = formatted(normaliseCode, /^[A-Z]{5}\d{4}[A-Z]$/, 'invalid_pan').check(
  z.refine(isPossiblePan, 'impossible_pan'),
);
export const personalPan = formatted(
  normaliseCode,
  /^[A-Z]{3}P[A-Z]\d{4}[A-Z]$/,
  'personal_pan_needed',
);
export const ifsc = formatted(normaliseCode, /^[A-Z]{4}0[A-Z\d]{6}$/, 'invalid_ifsc');
export const bankAccount = formatted(normaliseCode, /^\d{9,18}$/, 'invalid_account');
export const postalCode = formatted(normaliseCode, /^[1-9]\d{5}$/, 'invalid_postal_code');
export const upiId = formatted(
  normaliseAddress,
  /^[a-z\d._-]{1,190}@[a-z\d.-]{1,64}$/,
  'invalid_upi_id',
);
export const email = formatted(
  normaliseAddress,
  /^[a-z\d._%+'-]{1,64}@(?:[a-z\d-]{1,63}\.){1,4}[a-z]{2,24}$/,
  'invalid_email',
);

export const day = z.iso
  .date(because('invalid_date'))
  .check(z.refine((value) => value >= '2000' && value < '2200', 'invalid_date'));

export const amountPaise = z
  .int(because('invalid_amount'))
  .check(
    z.minimum(MIN_DEBIT_PAISE, 'amount_too_small'),
    z.maximum(MAX_DEBIT_PAISE.enach, 'amount_too_large'),
  );

/** Any such text passes, so that an id that is not ours gets 404 like one that is someone else's. */
export const id = requiredLine(64);

export function oneOf<const Values extends readonly string[]>(
  values: Values,
): z.ZodMiniEnum<z.core.util.ToEnum<Values[number]>> {
  return z.enum(values, because('invalid_value'));
}

type Blankable<Value> = z.ZodMiniType<Value | null, Value | '' | null | undefined>;

/** A field that may be left out, null or blank, all of which mean the same: it comes out as null. */
export function orBlank<Value>(schema: z.ZodMiniType<Value, Value>): Blankable<Value> {
  const blankToNull = z.transform((value): unknown =>
    typeof value === 'string' && normaliseLine(value) === '' ? null : value,
  );
  const filled: z.ZodMiniType = z.nullable(schema);
  return z._default(z.pipe(blankToNull, filled), null) as Blankable<Value>;
}
