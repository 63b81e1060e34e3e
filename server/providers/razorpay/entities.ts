import * as z from 'zod/mini';
import type { FailureReason } from '../../../domain/vocabulary';
import { DAY_MS } from '../../../domain/calendar';
import { optionalId, optionalText, providerId } from '../json';
import type { PaymentState } from '../rail';
import { scrub } from '../redact';
import { IGNORED, type Meaning, saysPayerRefused } from '../webhook-parts';

export const seconds = (instant: Date): number => Math.floor(instant.getTime() / 1000);

export const Created = z.object({ id: providerId });

export const listOf = <Item>(item: z.ZodMiniType<Item>): z.ZodMiniType<{ items: Item[] }> =>
  z.object({ items: z.array(item) });

export const Invoice = z.object({
  id: providerId,
  status: z.string(),
  receipt: optionalText,
  payment_id: optionalId,
});

export const Order = z.object({
  id: providerId,
  status: z.string(),
  amount: z.int(),
  attempts: z.int(),
  receipt: optionalText,
});
export type Order = z.infer<typeof Order>;

export const Payment = z.object({
  id: providerId,
  status: z.string(),
  amount: z.int(),
  amount_refunded: z.catch(z.int(), 0),
  captured: z.catch(z.optional(z.boolean()), undefined),
  created_at: z.catch(z.number(), 0),
  invoice_id: optionalId,
  order_id: optionalId,
  token_id: optionalId,
  error_reason: optionalText,
  error_description: optionalText,
  // Empty notes arrive as an array.
  notes: z.catch(z.optional(z.object({ attempt: optionalId, confirmed: optionalText })), undefined),
});
export type Payment = z.infer<typeof Payment>;

export const Token = z.object({
  id: providerId,
  recurring_details: z.catch(
    z.optional(z.object({ status: optionalText, failure_reason: optionalText })),
    undefined,
  ),
});
export type Token = z.infer<typeof Token>;

/** How long after its confirmation a bank may still call a good mandate inactive. */
const SETTLING_IN_MS = 30 * DAY_MS;

const REASONS = new Map<string, FailureReason>([
  ['insufficient_funds', 'insufficient_funds'],
  ['insufficient_balance', 'insufficient_funds'],
  ['bank_technical_error', 'bank_unavailable'],
  ['gateway_technical_error', 'bank_unavailable'],
  ['server_error', 'bank_unavailable'],
  ['payment_timed_out', 'bank_unavailable'],
  ['payment_mandate_not_active', 'mandate_not_ready'],
  ['transaction_limit_exceeded', 'limit_exceeded'],
  ['payment_cancelled', 'payer_declined'],
  ['bank_account_invalid', 'account_closed'],
  ['incorrect_ifsc', 'account_closed'],
]);

/** Undefined for a reason that we have no word for. */
export function failureReason(
  reason: string | undefined,
  debitedAtMs: number,
  confirmedAt: string | undefined,
): FailureReason | undefined {
  if (reason !== 'mandate_not_active') return REASONS.get(reason ?? '');
  // Without either time the comparison is false, which leaves the debit retryable.
  const isFinal = debitedAtMs - Date.parse(confirmedAt ?? '') > SETTLING_IN_MS;
  return isFinal ? 'mandate_inactive' : 'mandate_not_ready';
}

/** `authorized` is not yet money. One that is never captured is `refunded` too, within days. */
function wasCollected({ captured }: Payment, status: string): boolean {
  return status === 'captured' || (status === 'refunded' && captured !== false);
}

/** A refund is a fact of its own, so a payment that was collected and refunded has succeeded. */
export function stateOf(payment: Payment, status: string = payment.status): PaymentState {
  const paymentRef = payment.id;
  if (wasCollected(payment, status)) {
    return { kind: 'succeeded', paymentRef, amountPaise: payment.amount };
  }
  if (status === 'refunded') {
    const detail = 'Razorpay did not capture the payment, and has returned it';
    return { kind: 'failed', paymentRef, reason: 'other', detail };
  }
  if (status !== 'failed') return { kind: 'pending', paymentRef };
  const { error_reason, error_description, created_at, notes } = payment;
  const text = [error_reason, error_description].filter(Boolean).join(': ');
  return {
    kind: 'failed',
    paymentRef,
    reason: failureReason(error_reason, created_at * 1000, notes?.confirmed) ?? 'other',
    detail: scrub(text || 'Failed'),
  };
}

/** The token that a registration's ₹0 payment has made, once the payer is done. */
export function tokenOf(payment: Payment): string | undefined {
  return ['authorized', 'captured'].includes(payment.status) ? payment.token_id : undefined;
}

export function readToken(
  token: Token,
  status: string | undefined,
  { mandateRef, at }: { mandateRef: string | null; at: string },
): Meaning {
  const names = { mandateRef, token: token.id };
  if (status === 'confirmed') return { kind: 'approved', ...names, details: { confirmedAt: at } };
  if (status === 'cancelled') return { kind: 'revoked', ...names };
  if (status !== 'rejected') return IGNORED;
  const detail = scrub(token.recurring_details?.failure_reason ?? 'The bank rejected the mandate');
  return { kind: 'declined', ...names, detail, byBank: !saysPayerRefused(detail) };
}
