import * as z from 'zod/mini';
import { AMOUNT_TYPES, FREQUENCIES, PURPOSES, RAILS } from '../vocabulary';

/** `GET /mandates/{id}/send-again`. It is a body for `POST /mandates` as it stands. */
export const successorProposal = z.object({
  customerId: z.string(),
  purpose: z.enum(PURPOSES),
  label: z.nullable(z.string()),
  amountPaise: z.int(),
  maxAmountPaise: z.nullable(z.int()),
  lastAmountPaise: z.nullable(z.int()),
  amountType: z.enum(AMOUNT_TYPES),
  frequency: z.enum(FREQUENCIES),
  rail: z.enum(RAILS),
  startDate: z.string(),
  totalDebits: z.int(),
  replacesMandateId: z.string(),
  /** On the old mandate. What the new terms do not cover stays owed there. */
  owedPaise: z.int(),
  /** What the terms were worked out from: that, or what is unpaid of a sale that nobody owes. */
  unpaidPaise: z.int(),
});
export type SuccessorProposal = z.output<typeof successorProposal>;
