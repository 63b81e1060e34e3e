// Money going back to the payer: by the merchant's refund, or by the payer's dispute.
import { z } from 'zod';
import { groupName } from '../books/books';
import type { Chargeback, Refund, Webhook } from '../books/records';
import { type Answer, type Call, enforce, readBody, reply } from '../protocol';
import {
  bookRefundResult,
  openRefund,
  type RefundResult,
  scriptedRefundResult,
} from '../refund-rules';
import { unixSeconds } from '../time';
import type { World } from '../world';
import { paymentEntity, shownNotes, webhook } from './entities';
import { findOwn, notes, receipt } from './fields';

const STATUSES = { pending: 'pending', succeeded: 'processed', failed: 'failed' } as const;

/** Razorpay refunds no less than a rupee. */
const refundSchema = z.object({ amount: z.int().min(100), receipt, notes });

export function refundEntity(refund: Refund): object {
  return {
    id: refund.id,
    entity: 'refund',
    amount: refund.amountPaise,
    currency: 'INR',
    payment_id: refund.paymentRef,
    receipt: refund.reference,
    notes: shownNotes(refund.notes),
    status: STATUSES[refund.status],
    created_at: unixSeconds(refund.at),
  };
}

/** An event about something that was done to a payment carries that payment too. */
function announce(
  world: World,
  paymentRef: string,
  event: string,
  parts: Record<string, { entity: object }>,
  at: number,
): Webhook[] {
  const payment = world.books.payments.require(paymentRef);
  const payload = { ...parts, payment: { entity: paymentEntity(world, payment) } };
  return [webhook(world, payment.account, event, payload, at)];
}

export function refundPayment(world: World, call: Call, paymentRef: string): Answer {
  const { behaviour, books } = world;
  if (behaviour.refunds === 'unreachable') return 'unreachable';
  const body = readBody(call, refundSchema);
  const { account } = findOwn(books.payments, call, paymentRef);
  const key = call.headers['x-refund-idempotency'] ?? '';
  enforce(/^[\w-]{10,}$/.test(key), 'idempotency_key', 'The idempotency key is missing or short.');

  const request = groupName(paymentRef, call.body);
  const first = books.refundKeys.get(groupName(account, key));
  if (first) {
    enforce(
      first.body === request,
      'idempotency_key',
      'Different request with the same idempotency key has already been processed.',
    );
    return reply(refundEntity(books.refunds.require(first.refundId)));
  }

  const charge = books.charges.get(paymentRef);
  enforce(charge, 'refund_unpaid', 'A registration has nothing to refund.');
  const refund = openRefund(world, charge, {
    id: world.newId('rfnd'),
    reference: body.receipt ?? null,
    notes: body.notes,
    amountPaise: body.amount,
  });
  books.refundKeys.put(groupName(account, key), { body: request, refundId: refund.id });
  const result = scriptedRefundResult(behaviour);
  if (result) world.send(decideRazorpayRefund(world, refund, result, refund.at));
  return behaviour.refunds === 'drop_reply' ? 'cut' : reply(refundEntity(refund));
}

export function decideRazorpayRefund(
  world: World,
  refund: Refund,
  status: RefundResult,
  at: number,
): Webhook[] {
  bookRefundResult(world, refund, status);
  const parts = { refund: { entity: refundEntity({ ...refund, status }) } };
  return announce(world, refund.paymentRef, `refund.${STATUSES[status]}`, parts, at);
}

export function disputeEntity(chargeback: Chargeback): object {
  const { id, paymentRef, amountPaise, at, wonAt, reopens } = chargeback;
  return {
    id,
    entity: 'dispute',
    payment_id: paymentRef,
    amount: amountPaise,
    currency: 'INR',
    reason_code: 'chargeback',
    amount_deducted: 0,
    phase: reopens ? 'pre_arbitration' : 'chargeback',
    status: wonAt === undefined ? 'open' : 'won',
    created_at: unixSeconds(at),
  };
}

export function dispute(
  world: World,
  chargeback: Chargeback,
  reason: string,
  at: number,
): Webhook[] {
  const entity = { ...disputeEntity(chargeback), reason_description: reason };
  const parts = { dispute: { entity } };
  const event = `payment.dispute.${chargeback.wonAt === undefined ? 'created' : 'won'}`;
  return announce(world, chargeback.paymentRef, event, parts, at);
}
