import { z } from 'zod';
import { groupName } from '../books/books';
import type { Charge, Notice, Order, Token, Webhook } from '../books/records';
import {
  bookResult,
  enforceNotice,
  enforceTerms,
  MIN_DEBIT_PAISE,
  NOTICE_LEAD_MS,
  openCharge,
  resultWebhookDelayMs,
  scriptedResult,
} from '../debit-rules';
import { FAILURES, type PaymentResult } from '../failures';
import {
  type Answer,
  type Call,
  enforce,
  type Handler,
  readBody,
  Refusal,
  reply,
} from '../protocol';
import { HOUR_MS, indianDay, startOfIndianDay, unixSeconds } from '../time';
import type { World } from '../world';
import { captureWebhooks, collection, orderEntity, paymentEntity, webhook } from './entities';
import { accountOf, contact, currency, email, findOwn, NO_SUCH_ID, notes, receipt } from './fields';
import { disputeEntity, refundEntity } from './refunds';

/** Later requests join the banks' next day. */
const CUT_OFF_MS = 9 * HOUR_MS;

const amount = z.int().min(MIN_DEBIT_PAISE);

const orderSchema = z.object({ amount, currency, receipt, notes });

const paymentSchema = z.object({
  email,
  contact,
  amount,
  currency,
  order_id: z.string(),
  customer_id: z.string(),
  token: z.string(),
  recurring: z.literal([true, '1']),
  notes,
});

/** A repeated receipt makes a second order: Razorpay does not say that it refuses one. */
function createOrder(world: World, call: Call): Answer {
  const account = accountOf(call);
  const body = readBody(call, orderSchema);
  const id = world.newId('order');
  const order = world.books.orders.put(id, {
    id,
    account,
    amountPaise: body.amount,
    receipt: body.receipt ?? null,
    notes: body.notes,
    at: world.now(),
  });
  return reply(orderEntity(world, order));
}

function enforcePayable(world: World, order: Order, amountPaise: number): void {
  const statuses = world.books.payments.group(order.id).map((payment) => payment.status);
  enforce(order.amountPaise === amountPaise, 'order_amount', "The amount is not the order's.");
  enforce(!statuses.includes('captured'), 'order_paid', `${order.id} is already paid.`, {
    code: 'order_already_paid',
  });
  enforce(!statuses.includes('created'), 'order_pending', `${order.id} has a payment pending.`);
}

/** eNACH has no notice of its own, so each payment must have an SMS to itself. */
function findNotice(world: World, token: Token, amountPaise: number, now: number): Notice {
  const { notices, charges } = world.books;
  const notice = notices
    .group(groupName(token.mandateRef, indianDay(now), amountPaise))
    .find(({ id }) => charges.group(id).length === 0);
  enforce(
    notice,
    'no_notice',
    `${token.mandateRef} has no unused notice of ${amountPaise} paise for ${indianDay(now)}.`,
  );
  enforceNotice(notice, amountPaise, now);
  const cutOff = startOfIndianDay(notice.billingDate) + CUT_OFF_MS;
  enforce(
    now < cutOff || notice.at + NOTICE_LEAD_MS >= cutOff,
    'after_cut_off',
    `From 09:00 on, a debit would be paid a day later than ${token.mandateRef} was told.`,
  );
  return notice;
}

function createPayment(world: World, call: Call): Answer {
  const { behaviour, books } = world;
  if (behaviour.debits === 'unreachable') return 'unreachable';
  const body = readBody(call, paymentSchema);
  const now = world.now();
  const order = findOwn(books.orders, call, body.order_id);
  const token = findOwn(books.tokens, call, body.token);
  enforce(token.customerId === body.customer_id, 'unknown_token', NO_SUCH_ID);
  const inactive = FAILURES.mandate_inactive.razorpay;
  enforce(
    token.status === 'active' || token.status === 'revoked',
    token.status === 'pending' ? 'token_unconfirmed' : 'dead_token',
    `The token of ${token.mandateRef} is ${token.status}.`,
  );
  enforceTerms(token, body.amount, now);
  enforcePayable(world, order, body.amount);
  const notice = findNotice(world, token, body.amount, now);
  if (token.status === 'revoked') {
    throw new Refusal(null, inactive.description, { code: inactive.reason });
  }

  const id = world.newId('pay');
  books.payments.put(id, {
    id,
    account: order.account,
    orderId: order.id,
    invoiceId: null,
    tokenId: token.id,
    customerId: body.customer_id,
    email: body.email,
    contact: body.contact,
    amountPaise: body.amount,
    notes: body.notes,
    status: 'created',
    failure: null,
    at: now,
  });
  const charge = openCharge(world, {
    paymentRef: id,
    mandateRef: token.mandateRef,
    reference: body.notes.attempt?.toString() ?? null,
    token: token.id,
    noticeId: notice.id,
    amountPaise: body.amount,
  });
  followScript(world, charge);
  if (behaviour.debits === 'drop_reply') return 'cut';
  return reply({ razorpay_payment_id: id, razorpay_order_id: order.id });
}

function followScript(world: World, charge: Charge): void {
  const { behaviour } = world;
  const result = scriptedResult(behaviour);
  if (!result) return;
  if (behaviour.bankDelayHours > 0) {
    const dueAt = charge.at + Math.round(behaviour.bankDelayHours * HOUR_MS);
    world.agenda.add({ kind: 'decide_payment', paymentRef: charge.paymentRef, result }, dueAt);
  } else {
    world.send(decidePayment(world, charge, result, charge.at), resultWebhookDelayMs(behaviour));
  }
}

export function decidePayment(
  world: World,
  charge: Charge,
  result: PaymentResult,
  at: number,
): Webhook[] {
  const { payments } = world.books;
  const id = charge.paymentRef;
  bookResult(world, charge, result);
  if (result === 'succeeded') {
    return captureWebhooks(world, payments.update(id, { status: 'captured', failure: null }), at);
  }
  const failed = { ...payments.require(id), status: 'failed' as const, failure: result };
  if (charge.status !== 'succeeded') payments.put(id, failed);
  const payload = { payment: { entity: paymentEntity(world, failed) } };
  return [webhook(world, failed.account, 'payment.failed', payload, at)];
}

/** Razorpay describes this list as the decided payments: only `attempts` shows a pending one. */
function listPayments(world: World, call: Call, orderId: string): Answer {
  const { orders, payments } = world.books;
  const all = payments.group(findOwn(orders, call, orderId).id);
  const decided = all.filter((payment) => payment.status !== 'created');
  return reply(collection(decided.reverse().map((one) => paymentEntity(world, one))));
}

const pageSchema = z.object({
  from: z.coerce.number().int().min(0).default(0),
  count: z.coerce.number().int().min(1).max(100).default(10),
  skip: z.coerce.number().int().min(0).default(0),
});

/** A page of the account's entries, newest first. */
function listOf<Entry extends { at: number }>(
  call: Call,
  entries: Entry[],
  entity: (entry: Entry) => object,
): Answer {
  const query = JSON.stringify(Object.fromEntries(call.query));
  const { from, count, skip } = readBody({ ...call, body: query }, pageSchema);
  const since = entries.filter(({ at }) => unixSeconds(at) >= from).reverse();
  return reply(collection(since.slice(skip, skip + count).map(entity)));
}

function onAccount<Entry extends { paymentRef: string }>(
  { books }: World,
  call: Call,
  entries: Entry[],
): Entry[] {
  const account = accountOf(call);
  return entries.filter(({ paymentRef }) => books.payments.get(paymentRef)?.account === account);
}

export const debitRoutes: Record<string, Handler> = {
  'POST /v1/payments/create/recurring': createPayment,
  'POST /v1/orders': createOrder,
  'GET /v1/orders': (world, call) => {
    const found = world.books.orders.group(groupName(accountOf(call), call.query.get('receipt')));
    return reply(collection(found.reverse().map((order) => orderEntity(world, order))));
  },
  'GET /v1/orders/:id': (world, call, id) =>
    reply(orderEntity(world, findOwn(world.books.orders, call, id))),
  'GET /v1/orders/:id/payments': listPayments,
  'GET /v1/payments': (world, call) =>
    listOf(call, world.books.payments.group(accountOf(call)), (one) => paymentEntity(world, one)),
  'GET /v1/refunds': (world, call) =>
    listOf(call, onAccount(world, call, world.books.refunds.all()), refundEntity),
  'GET /v1/disputes': (world, call) =>
    listOf(call, onAccount(world, call, world.books.chargebacks.all()), disputeEntity),
  'GET /v1/payments/:id': (world, call, id) =>
    reply(paymentEntity(world, findOwn(world.books.payments, call, id))),
};
