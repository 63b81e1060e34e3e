import * as z from 'zod/mini';
import { PAYMENT_METHODS, PURPOSES } from '../vocabulary';
import * as field from './fields';

const MAX_PAYMENT_NOTE_LENGTH = 200;

/** Where a payment goes. With neither, it goes to the customer's oldest dues. */
const choice = { mandateId: field.orBlank(field.id), debitId: field.orBlank(field.id) };

const writeOff = field.orBlank(field.oneOf(['future', 'all']));

export const paymentRequest = z.object({
  amountPaise: z.int(field.because('invalid_amount')).check(z.minimum(1, 'amount_not_positive')),
  method: field.oneOf(PAYMENT_METHODS),
  /** Today, unless given. */
  receivedOn: field.orBlank(field.day),
  note: field.orBlank(field.line(MAX_PAYMENT_NOTE_LENGTH)),
  ...choice,
});
export type PaymentRequest = z.output<typeof paymentRequest>;

export const previewQuery = z.object({
  amountPaise: z.optional(
    z.coerce.number('invalid_amount').check(z.multipleOf(1), z.minimum(1, 'amount_not_positive')),
  ),
  /** Tries a Skip or a write-off of those dues, in place of a payment. */
  writeOff,
  ...choice,
});
export type PreviewQuery = z.output<typeof previewQuery>;

export const paymentPreview = z.object({
  /** The most that can be recorded. */
  payablePaise: z.int(),
  /** "Pay off everything": the same, without the fees that a pause is going to skip. */
  payOffPaise: z.int(),
  overduePaise: z.int(),
  /** How many mandates `amountPaise` or `writeOff` would complete. An undo does not bring one back. */
  completesMandates: z.int(),
  /** Every due that a payment can go to, in the order in which it would. */
  dues: z.array(
    z.object({
      id: z.string(),
      mandateId: z.string(),
      purpose: z.enum(PURPOSES),
      label: z.nullable(z.string()),
      billLabel: z.nullable(z.string()),
      sequenceNo: z.int(),
      scheduledDate: z.string(),
      outstandingPaise: z.int(),
      holdsDues: z.boolean(),
      willBeSkipped: z.optional(z.boolean()),
      isOverdue: z.boolean(),
      /** The payer has a Pay now request open for it. */
      isBeingPaid: z.boolean(),
      /** How much of `amountPaise` would go to it. */
      clearsPaise: z.int(),
    }),
  ),
});
export type PaymentPreview = z.output<typeof paymentPreview>;

export const writeOffRequest = z.object({ writeOff });
export type WriteOffScope = NonNullable<z.output<typeof writeOffRequest>['writeOff']>;

export const restoreRequest = z.object({ from: field.orBlank(field.day) });
