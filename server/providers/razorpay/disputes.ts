// Razorpay takes the money only once a dispute is lost, but ours is booked as it opens.
import * as z from 'zod/mini';
import type { Chargeback } from '../../../domain/rail-events';
import { optionalText, providerId } from '../json';

export const Dispute = z.object({
  id: providerId,
  amount: z.int(),
  amount_deducted: z.catch(z.int(), 0),
  status: optionalText,
  phase: optionalText,
});
export type Dispute = z.infer<typeof Dispute>;

/** Each of these reopens a dispute that was won, perhaps under the same id. */
const LATER_ROUNDS = new Map([
  ['pre_arbitration', '-2'],
  ['arbitration', '-3'],
]);

export function chargebackOf({
  id,
  amount,
  phase = '',
}: Dispute): { kind: 'chargeback' } & Chargeback {
  return {
    kind: 'chargeback',
    chargebackRef: id + (LATER_ROUNDS.get(phase) ?? ''),
    isSecond: LATER_ROUNDS.has(phase),
    amountPaise: amount,
    detail: 'Disputed by the payer',
  };
}

/** What the merchant keeps. A fraud dispute is `closed` either by their proof or by their refund. */
export function winOf(
  dispute: Dispute,
  status: string | undefined,
  refundedPaise: number,
): ({ kind: 'chargeback_won' } & Chargeback) | null {
  if (status !== 'won' && status !== 'closed') return null;
  const gonePaise = Math.max(dispute.amount_deducted, status === 'closed' ? refundedPaise : 0);
  const amountPaise = dispute.amount - gonePaise;
  if (amountPaise <= 0) return null;
  return {
    ...chargebackOf(dispute),
    kind: 'chargeback_won',
    amountPaise,
    detail: `Dispute ${status}`,
  };
}
