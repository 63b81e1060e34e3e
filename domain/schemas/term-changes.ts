// Changes to an approved mandate. Each has a preview, whose query has the fields of its body.
import * as z from 'zod/mini';
import * as field from './fields';
import { day, maybeText, paise, text } from './record-parts';

const maybeAmount = field.orBlank(field.amountPaise);
const amountInQuery = z._default(
  z.nullable(z.pipe(z.coerce.number('invalid_amount'), field.amountPaise)),
  null,
);
const maybeDay = field.orBlank(field.day);

export const termsChange = z.object({
  amountPaise: maybeAmount,
  /** The first debit's new date, from which the later ones are counted. */
  nextDate: maybeDay,
  /** The next debit, unless given. */
  fromDebitId: field.orBlank(field.id),
});
export type TermsChange = z.output<typeof termsChange>;
export const termsChangeQuery = z.extend(termsChange, { amountPaise: amountInQuery });

export const debitChange = z.object({ amountPaise: maybeAmount, scheduledDate: maybeDay });
export type DebitChange = z.output<typeof debitChange>;
export const debitChangeQuery = z.extend(debitChange, { amountPaise: amountInQuery });

export const billRequest = z.object({
  amountPaise: field.amountPaise,
  label: field.orBlank(field.line(field.MAX_LABEL_LENGTH)),
  /** As soon as it can run, unless given. */
  date: maybeDay,
});
export type BillRequest = z.output<typeof billRequest>;
export const billQuery = z.extend(billRequest, { amountPaise: amountInQuery });
export type BillQuery = z.output<typeof billQuery>;

export const pauseRequest = z.object({
  /** The first day on which debits run again. */
  until: maybeDay,
});

/** What would have been accepted, as far as a refusal can say. */
export const limits = z.object({
  minPaise: z.optional(paise),
  maxPaise: z.optional(paise),
  nextDate: z.optional(day),
  lastDate: z.optional(day),
});
export type Limits = z.output<typeof limits>;

/** What the write would answer, or null if it would be accepted. */
const refusal = z.nullable(
  z.extend(limits, { code: text, message: text, field: z.optional(text) }),
);
export type PreviewedRefusal = z.output<typeof refusal>;

const debitName = { id: text, sequenceNo: z.int(), billLabel: maybeText };

/** The mandate is collected by hand: nothing is debited, and no period has a maximum. */
const byHand = z.boolean();

export const changePreview = z.object({
  byHand,
  refusal,
  /** Null when there is no debit that can be changed. */
  limits: z.nullable(z.required(limits)),
  debits: z.array(
    z.object({
      ...debitName,
      oldPaise: paise,
      newPaise: paise,
      oldDate: day,
      newDate: day,
      /** Later than `newDate` when a fresh notice cannot go in time for that. */
      runDate: z.nullable(day),
      /** Its notice has gone, so the payer gets another. */
      freshNotice: z.boolean(),
      needsPin: z.boolean(),
    }),
  ),
  oldTotalPaise: paise,
  newTotalPaise: paise,
});
export type ChangePreview = z.output<typeof changePreview>;

export const billPreview = z.object({
  byHand,
  refusal,
  period: z.object({ from: day, to: day }),
  /** What is left of the period's maximum before this bill. */
  roomPaise: paise,
  runDate: day,
  needsPin: z.boolean(),
  earliestDate: day,
  lastDate: day,
});
export type BillPreview = z.output<typeof billPreview>;

export const pausePreview = z.object({
  refusal,
  skipped: z.array(z.object({ ...debitName, scheduledDate: day, outstandingPaise: paise })),
  skippedPaise: paise,
  /** The bills dated in the pause. They turn overdue, and wait for Retry. */
  stillOwedPaise: paise,
  /** The first debit after the pause. */
  nextDebitDate: z.nullable(day),
  lastDate: day,
});
export type PausePreview = z.output<typeof pausePreview>;

/** The figures in a row of the timeline. */
export const historyChange = z.partial(
  z.object({
    oldPaise: paise,
    newPaise: paise,
    oldDate: day,
    newDate: day,
    /** Where a change to all the remaining debits begins. */
    firstSequenceNo: z.int(),
  }),
);
export type HistoryChange = z.output<typeof historyChange>;
