import * as z from 'zod/mini';
import { day, paise } from './record-parts';

export const statementTotals = z.object({
  from: day,
  to: day,
  /** What fell due in the period, less what was waived or carried over. */
  duePaise: paise,
  /** Of that, what is not yet paid, and of that in turn, what has failed. */
  outstandingPaise: paise,
  failedPaise: paise,
  /** Autopay and pay links by the day received, less chargebacks and refunds. */
  collectedPaise: paise,
  paidOutsidePaise: paise,
  /** Collected and paid outside together. */
  receivedPaise: paise,
  /** The overdue figures are of this day, whatever the period. */
  today: day,
  overduePaise: paise,
  overdueByAge: z.array(
    z.object({ fromDays: z.int(), toDays: z.nullable(z.int()), amountPaise: paise }),
  ),
});
export type StatementTotals = z.output<typeof statementTotals>;
