// Money going back to the payer: by the merchant's refund, or by the payer's dispute.
import { z } from 'zod';
import type { Chargeback, Refund, Taken, Webhook } from '../books/records';
import { type Answer, type Call, enforce, readBody, reply } from '../protocol';
import {
  bookRefundResult,
  openRefund,
  type RefundResult,
  scriptedRefundResult,
} from '../refund-rules';
import type { World } from '../world';
import { debitItem } from './debits';
import { amountFrom, reference } from './fields';
import { linkPaymentItem } from './link-payments';
import { type PaymentItem, standardWebhook } from './webhooks';

const refundSchema = z.object({ merchantAccount: z.string(), reference, amount: amountFrom(1) });

export function findPayment(world: World, paymentRef: string): { taken: Taken; item: PaymentItem } {
  const oneOff = world.books.linkPayments.get(paymentRef);
  if (oneOff) return { taken: oneOff, item: linkPaymentItem(oneOff) };
  const charge = world.books.charges.get(paymentRef);
  enforce(charge, 'unknown_id', 'Original pspReference required for this operation', {
    code: '167',
  });
  return { taken: charge, item: debitItem(world, charge) };
}

/** An event that changes a payment has a reference of its own, and names the payment's. */
function modificationItem(
  world: World,
  paymentRef: string,
  id: string,
  value: number,
): PaymentItem {
  const { item } = findPayment(world, paymentRef);
  const amount = { ...item.amount, value };
  return { ...item, pspReference: id, originalReference: paymentRef, amount, additionalData: {} };
}

export function refundPayment(world: World, call: Call, paymentRef: string): Answer {
  const body = readBody(call, refundSchema);
  const { taken, item } = findPayment(world, paymentRef);
  enforce(
    item.merchantAccountCode === body.merchantAccount,
    'unknown_id',
    `${paymentRef} belongs to another merchant account.`,
  );
  const refund = openRefund(world, taken, {
    id: world.newReference(),
    reference: body.reference,
    notes: {},
    amountPaise: body.amount.value,
  });
  const result = scriptedRefundResult(world.behaviour);
  if (result) world.send(decideAdyenRefund(world, refund, result, refund.at));
  const names = { pspReference: refund.id, paymentPspReference: paymentRef };
  return reply({ ...body, ...names, status: 'received' }, 201);
}

export function decideAdyenRefund(
  world: World,
  refund: Refund,
  result: RefundResult,
  at: number,
): Webhook[] {
  bookRefundResult(world, refund, result);
  const item = {
    ...modificationItem(world, refund.paymentRef, refund.id, refund.amountPaise),
    merchantReference: refund.reference ?? '',
    reason: result === 'failed' ? 'The bank returned the refund.' : '',
  };
  // A failure after a success has an event of its own, which itself reports success.
  const isSentBack = result === 'failed' && refund.status === 'succeeded';
  const eventCode = isSentBack ? 'REFUND_FAILED' : 'REFUND';
  const success = result === 'failed' && !isSentBack ? 'false' : 'true';
  return [standardWebhook({ ...item, eventCode, success }, at)];
}

export function chargeBack(
  world: World,
  { id, paymentRef, amountPaise, wonAt, reopens }: Chargeback,
  reason: string,
  at: number,
): Webhook[] {
  const item = modificationItem(world, paymentRef, reopens ?? id, amountPaise);
  const taking = reopens ? 'SECOND_CHARGEBACK' : 'CHARGEBACK';
  const eventCode = wonAt === undefined ? taking : 'CHARGEBACK_REVERSED';
  return [standardWebhook({ ...item, reason, eventCode, success: 'true' }, at)];
}
