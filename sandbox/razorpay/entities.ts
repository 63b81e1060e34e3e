// The books' records as Razorpay shows them, in answers and in webhooks.
import { createHmac } from 'node:crypto';
import type { Invoice, Notes, Order, RazorpayPayment, Token, Webhook } from '../books/records';
import { FAILURES } from '../failures';
import { refundedPaise } from '../refund-rules';
import { CREDENTIALS } from '../settings';
import { unixSeconds } from '../time';
import type { World } from '../world';

const RECURRING_STATUS = {
  pending: 'initiated',
  active: 'confirmed',
  rejected: 'rejected',
  revoked: 'cancelled',
  cancelled: 'cancelled',
} as const;

/** Razorpay writes empty notes as a list. */
export function shownNotes(notes: Notes): Notes | [] {
  return Object.keys(notes).length > 0 ? notes : [];
}

export function collection(items: object[]): object {
  return { entity: 'collection', count: items.length, items };
}

export function invoiceEntity(world: World, invoice: Invoice): object {
  return {
    id: invoice.id,
    entity: 'invoice',
    type: 'link',
    receipt: invoice.receipt,
    customer_id: invoice.customerId,
    customer_details: { id: invoice.customerId, ...invoice.customer },
    order_id: invoice.orderId,
    payment_id: invoice.paymentId,
    status: invoice.status,
    expire_by: invoice.expireBy && unixSeconds(invoice.expireBy),
    amount: 0,
    currency: 'INR',
    description: invoice.description,
    notes: shownNotes(invoice.notes),
    short_url: `${world.publicUrl}/test/bank/${invoice.id}`,
    created_at: unixSeconds(invoice.at),
  };
}

export function orderEntity(world: World, order: Order): object {
  const payments = world.books.payments.group(order.id);
  const isPaid = payments.some((payment) => payment.status === 'captured');
  const unpaidStatus = payments.length > 0 ? 'attempted' : 'created';
  return {
    id: order.id,
    entity: 'order',
    amount: order.amountPaise,
    amount_paid: isPaid ? order.amountPaise : 0,
    amount_due: isPaid ? 0 : order.amountPaise,
    currency: 'INR',
    receipt: order.receipt,
    status: isPaid ? 'paid' : unpaidStatus,
    attempts: payments.length,
    notes: shownNotes(order.notes),
    created_at: unixSeconds(order.at),
  };
}

export function paymentEntity(world: World, payment: RazorpayPayment): object {
  const refunded = refundedPaise(world, payment.id);
  const error = payment.failure && FAILURES[payment.failure].razorpay;
  return {
    id: payment.id,
    entity: 'payment',
    amount: payment.amountPaise,
    currency: 'INR',
    status: refunded > 0 && refunded === payment.amountPaise ? 'refunded' : payment.status,
    amount_refunded: refunded,
    order_id: payment.orderId,
    invoice_id: payment.invoiceId,
    method: 'emandate',
    captured: payment.status === 'captured',
    email: payment.email,
    contact: payment.contact,
    customer_id: payment.customerId,
    token_id: payment.tokenId,
    notes: shownNotes(payment.notes),
    error_code: error && 'BAD_REQUEST_ERROR',
    error_reason: error && error.reason,
    error_description: error && error.description,
    created_at: unixSeconds(payment.at),
  };
}

/** It names no customer, order or invoice: the receiver must know the id. */
export function tokenEntity(token: Token, rejection = 'The bank rejected the mandate.'): object {
  return {
    id: token.id,
    entity: 'token',
    method: token.method,
    recurring: token.status === 'active',
    recurring_details: {
      status: RECURRING_STATUS[token.status],
      failure_reason: token.status === 'rejected' ? rejection : null,
    },
    auth_type: 'netbanking',
    max_amount: token.capPaise,
    expired_at: unixSeconds(token.endsAt),
    created_at: unixSeconds(token.at),
  };
}

export function webhook(
  world: World,
  account: string,
  event: string,
  payload: Record<string, { entity: object; data?: object }>,
  at: number,
): Webhook {
  const body = JSON.stringify({
    entity: 'event',
    account_id: account,
    event,
    contains: Object.keys(payload),
    payload,
    created_at: unixSeconds(at),
  });
  const signature = createHmac('sha256', CREDENTIALS.RAZORPAY_WEBHOOK_SECRET).update(body);
  return {
    path: '/webhooks/razorpay',
    headers: {
      'content-type': 'application/json',
      'x-razorpay-signature': signature.digest('hex'),
      'x-razorpay-event-id': world.newId('evt'),
    },
    body,
  };
}

/** The three events of a payment that went through. */
export function captureWebhooks(world: World, captured: RazorpayPayment, at: number): Webhook[] {
  const { account, orderId } = captured;
  const payment = { entity: paymentEntity(world, captured) };
  const authorised = { entity: { ...payment.entity, status: 'authorized', captured: false } };
  const order = { entity: orderEntity(world, world.books.orders.require(orderId)) };
  return [
    webhook(world, account, 'payment.authorized', { payment: authorised }, at),
    webhook(world, account, 'payment.captured', { payment }, at),
    webhook(world, account, 'order.paid', { payment, order }, at),
  ];
}

export function tokenWebhooks(
  world: World,
  token: Token,
  at: number,
  rejection?: string,
): Webhook[] {
  if (world.behaviour.tokenWebhooks === 'withhold') return [];
  const payload = { token: { entity: tokenEntity(token, rejection) } };
  return [webhook(world, token.account, `token.${RECURRING_STATUS[token.status]}`, payload, at)];
}
