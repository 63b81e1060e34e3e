import * as z from 'zod/mini';
import * as words from '../vocabulary';
import { day, instant, maybeText, paise, text } from './record-parts';

/** A payment's share on one mandate, and the debits that it went to. */
const cover = z.object({
  mandateId: text,
  label: maybeText,
  /** Of the bills among those debits, with commas between. */
  billLabels: maybeText,
  purpose: z.enum(words.PURPOSES),
  amountPaise: paise,
  debits: z.int(),
  firstDebitId: text,
  firstSequenceNo: z.int(),
  lastSequenceNo: z.int(),
  firstDate: day,
  lastDate: day,
});
export type Cover = z.output<typeof cover>;

/** One entry in the books, however many debits it touched. */
export const payment = z.object({
  id: text,
  kind: z.enum(words.PAYMENT_KINDS),
  /** Its own kind, or for a reversal the kind that it reverses. */
  source: z.enum(words.PAYMENT_SOURCES),
  /** Negative where it reverses a payment. */
  amountPaise: paise,
  receivedOn: day,
  recordedAt: instant,
  method: z.nullable(z.enum(words.PAYMENT_METHODS)),
  note: maybeText,
  /** Why it was waived. */
  reason: z.nullable(z.enum(words.SKIP_REASONS)),
  /** The provider's. */
  reference: maybeText,
  customerId: text,
  customerName: text,
  customerMobile: text,
  reversesId: maybeText,
  /** Nothing of it stands any more, so it has no receipt. */
  reversed: z.boolean(),
  canUndo: z.boolean(),
  canRefund: z.boolean(),
  /** What Refund would send back. */
  refundablePaise: paise,
  /** It holds an excess, but less than its provider will refund. */
  tooSmallToRefund: z.boolean(),
  covers: z.array(cover),
  /** What is owed now on the mandates that it covers. */
  leftPaise: paise,
  /** What it left owed on them. Null once an amount was changed or a bill added there, or if it came in a pause with an end date. */
  leftAfterPaise: z.nullable(paise),
});
export type Payment = z.output<typeof payment>;

/** A statement has no use for what each payment left. */
export type ListedPayment = Omit<Payment, 'leftAfterPaise'>;
