import * as z from 'zod/mini';
import { countCharacters } from '../normalise';
import { MAX_DEBITS } from '../schedule';
import {
  AMOUNT_TYPES,
  ATTENTION_KINDS,
  BUSINESS_CATEGORIES,
  BUSINESS_TYPES,
  FEEDBACK_CATEGORIES,
  FREQUENCIES,
  LANGUAGES,
  PURPOSES,
  RAILS,
} from '../vocabulary';
import * as field from './fields';

export const codeRequest = z.object({
  mobile: field.mobile,
  /** From this phone's last sign-in. */
  phoneToken: field.orBlank(z.string().check(z.regex(/^[\w-]{43}$/, 'invalid_value'))),
});
export const verifyRequest = z.extend(codeRequest, { code: field.signInCode });

export const businessRequest = z.object({
  name: field.requiredLine(field.MAX_NAME_LENGTH),
  category: field.oneOf(BUSINESS_CATEGORIES),
  pan: field.pan,
  bankIfsc: field.ifsc,
  bankAccount: field.bankAccount,
  language: z.optional(field.oneOf(LANGUAGES)),
});
export type BusinessRequest = z.output<typeof businessRequest>;

/** `mayChangeBankDetails` says when the PAN and bank fields are taken. */
export const businessChange = z.partial(
  z.extend(businessRequest, { autoRetry: z.boolean(), reminders: z.boolean() }),
);

export const enachRequest = z.object({
  email: field.email,
  ownerName: field.requiredLine(field.MAX_NAME_LENGTH).check(z.minLength(4, 'name_too_short')),
  /** Asked for where the business's PAN is not a person's. */
  ownerPan: field.orBlank(field.personalPan),
  businessType: field.oneOf(BUSINESS_TYPES),
  address: z.object(
    {
      street: field.requiredLine(200),
      city: field.requiredLine(100),
      state: field.requiredLine(32),
      postalCode: field.postalCode,
    },
    field.because('invalid_value'),
  ),
  bankAccount: field.bankAccount,
  acceptTerms: z.literal(true, 'terms_not_accepted'),
});
export type EnachRequest = z.output<typeof enachRequest>;

export const customerRequest = z.object({
  name: field.requiredLine(field.MAX_NAME_LENGTH),
  mobile: field.mobile,
  upiId: field.orBlank(field.upiId),
  email: field.orBlank(field.email),
  notes: field.orBlank(field.paragraphs(field.MAX_NOTES_LENGTH)),
});
export type CustomerRequest = z.output<typeof customerRequest>;

/** `termsProblem` holds the rules that span fields or depend on the date. */
export const mandateRequest = z.object({
  customerId: field.id,
  purpose: field.oneOf(PURPOSES),
  amountPaise: field.amountPaise,
  /** What the payer approves for a period, where that is more than the instalment. */
  maxAmountPaise: field.orBlank(field.amountPaise),
  /** A smaller last instalment, which makes the total exact. */
  lastAmountPaise: field.orBlank(field.amountPaise),
  amountType: field.oneOf(AMOUNT_TYPES),
  frequency: field.oneOf(FREQUENCIES),
  rail: field.oneOf(RAILS),
  startDate: field.day,
  endDate: field.orBlank(field.day),
  totalDebits: field.orBlank(
    z
      .int('invalid_count')
      .check(z.minimum(1, 'invalid_count'), z.maximum(MAX_DEBITS, 'too_many_debits')),
  ),
  label: field.orBlank(field.line(field.MAX_LABEL_LENGTH)),
  /** Send again: the ended mandate whose dues this one takes over. */
  replacesMandateId: field.orBlank(field.id),
  /** Send again: the offer's figure. The request is refused if another amount is unpaid by now. */
  unpaidPaise: z.optional(z.nullable(z.int('invalid_value'))),
  /** Its debits are owed even if it is never approved. */
  keepDues: z._default(z.boolean('invalid_value'), false),
});
export type MandateRequest = z.output<typeof mandateRequest>;

export const dismissRequest = z.object({
  kind: field.oneOf(ATTENTION_KINDS),
  mandateId: field.id,
  debitId: field.orBlank(field.id),
});
export type DismissRequest = z.output<typeof dismissRequest>;

const FEEDBACK_LENGTH = { min: 10, max: 1000 } as const;
/** One character as a person sees it can be a dozen code units: a conjunct, a family emoji. */
const MAX_UNITS_PER_CHARACTER = 12;

export const feedbackRequest = z.object({
  category: field.oneOf(FEEDBACK_CATEGORIES),
  text: field.paragraphs(FEEDBACK_LENGTH.max * MAX_UNITS_PER_CHARACTER).check(
    z.refine((text) => {
      const length = countCharacters(text, FEEDBACK_LENGTH.max);
      return length >= FEEDBACK_LENGTH.min && length <= FEEDBACK_LENGTH.max;
    }, 'feedback_length'),
  ),
});
export type FeedbackRequest = z.output<typeof feedbackRequest>;
