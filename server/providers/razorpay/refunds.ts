import * as z from 'zod/mini';
import { optionalId, providerId } from '../json';
import type { RefundCall, RefundState, Setback } from '../rail';
import { IGNORED, type Meaning } from '../webhook-parts';
import type { Api } from './api';

export const Refund = z.object({
  id: providerId,
  status: z.string(),
  amount: z.int(),
  notes: z.catch(z.optional(z.object({ refund: optionalId })), undefined),
});
type Refund = z.infer<typeof Refund>;

export function refundState({ id }: Refund, status: string): RefundState {
  if (status === 'processed') return { kind: 'refunded' };
  if (status !== 'failed') return { kind: 'pending' };
  return { kind: 'not_refunded', detail: `Razorpay could not make refund ${id}` };
}

export async function refund(api: Api, call: RefundCall): Promise<RefundState | Setback> {
  const sent = await api({
    method: 'POST',
    path: `/v1/payments/${call.paymentRef}/refund`,
    account: call.account,
    headers: { 'x-refund-idempotency': call.refundId },
    body: { amount: call.amountPaise, receipt: call.refundId, notes: { refund: call.refundId } },
    sendBy: call.sendBy,
    reply: Refund,
  });
  return sent.kind === 'ok' ? refundState(sent.value, sent.value.status) : sent;
}

/** A refund without our note was made on Razorpay's dashboard. */
export function readRefund(entity: Refund, status: string): Meaning {
  const refundId = entity.notes?.refund;
  const state = refundState(entity, status);
  if (!refundId || state.kind === 'pending') return IGNORED;
  return { ...state, refundId, amountPaise: entity.amount };
}
