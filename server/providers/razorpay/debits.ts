import * as z from 'zod/mini';
import { ok } from '../gateway';
import { providerId } from '../json';
import type { SendNotice } from '../msg91/sms';
import type { ChargeCall, NoticeCall, Outcome, PaymentState, Rail, Setback } from '../rail';
import type { Api } from './api';
import { failureReason, listOf, Order, Payment, stateOf } from './entities';

// Razorpay has no idempotency key. Each debit has one order, which can be paid only once, and a
// notice records how many payments that order had seen: any more than that are this attempt's.

const noticeRefOf = (order: Order): string => `${order.id}:${order.attempts}`;

function readNoticeRef(noticeRef: string): { orderId: string; attemptsBefore: number } {
  const [orderId = '', attempts] = noticeRef.split(':');
  return { orderId, attemptsBefore: Number(attempts) };
}

const Orders = listOf(Order);
const Payments = listOf(Payment);
const Accepted = z.object({ razorpay_payment_id: providerId });

const ALREADY_PAID = /already.{0,6}paid/i;

const isAlive = ({ status }: Payment): boolean => status !== 'failed';

const readOrder = (api: Api, account: string, orderId: string): Promise<Outcome<Order>> =>
  api({ method: 'GET', path: `/v1/orders/${orderId}`, account, reply: Order });

async function orderFor(api: Api, call: NoticeCall): Promise<Outcome<Order>> {
  const { account } = call.mandate;
  if (call.earlierNoticeRef) {
    return readOrder(api, account, readNoticeRef(call.earlierNoticeRef).orderId);
  }
  // An earlier try may have made the order, and then lost the reply or failed to send the SMS.
  const receipt = call.debitId;
  const path = `/v1/orders?receipt=${receipt}`;
  const found = await api({ method: 'GET', path, account, reply: Orders });
  if (found.kind !== 'ok') return found;
  const [mostUsed] = found.value.items
    .filter((order) => order.receipt === receipt)
    .sort((first, second) => second.attempts - first.attempts);
  if (mostUsed) return ok(mostUsed);

  const body = { amount: call.amountPaise, currency: 'INR', payment_capture: true, receipt };
  return api({ method: 'POST', path: '/v1/orders', account, body, reply: Order });
}

/** A look-up that Razorpay refuses says nothing about the payment. */
const stillInDoubt = (setback: Setback): Setback =>
  setback.kind === 'refused' ? { ...setback, kind: 'unknown' } : setback;

async function lookUp(
  api: Api,
  call: ChargeCall,
): Promise<PaymentState | { kind: 'absent' } | Setback> {
  const { account } = call.mandate;
  const { orderId, attemptsBefore } = readNoticeRef(call.noticeRef);
  const path = `/v1/orders/${orderId}/payments`;
  const listed = await api({ method: 'GET', path, account, reply: Payments });
  if (listed.kind !== 'ok') return stillInDoubt(listed);

  const payments = listed.value.items;
  const own = payments.filter(({ notes }) => notes?.attempt === call.attemptRef);
  const telling = own.find(({ status }) => status === 'captured') ?? own.find(isAlive);
  if (telling) return stateOf(telling);
  // An earlier attempt's payment can turn good after it was reported failed. That result is its
  // own attempt's, and this one must not become retryable meanwhile.
  const revived = payments.find(isAlive);
  if (revived) {
    return { kind: 'unknown', detail: `The order's earlier ${revived.id} is ${revived.status}` };
  }
  if (own[0]) return stateOf(own[0]);

  // The list may leave out a payment that the bank has not answered. The count does not.
  const order = await readOrder(api, account, orderId);
  if (order.kind !== 'ok') return stillInDoubt(order);
  const { attempts, status } = order.value;
  if (status !== 'paid' && attempts === attemptsBefore) return { kind: 'absent' };
  if (status !== 'paid' && attempts > attemptsBefore) return { kind: 'pending', paymentRef: null };
  return { kind: 'unknown', detail: `The order is ${status}, but its payment is not listed` };
}

async function charge(api: Api, call: ChargeCall, at: Date): Promise<PaymentState | Setback> {
  const { account, token, details } = call.mandate;
  const sent = await api({
    method: 'POST',
    path: '/v1/payments/create/recurring',
    account,
    sendBy: call.sendBy,
    body: {
      email: call.payer.email,
      contact: call.payer.mobile,
      amount: call.amountPaise,
      currency: 'INR',
      order_id: readNoticeRef(call.noticeRef).orderId,
      customer_id: details.customerId,
      token,
      recurring: true,
      // Notes come back in the payment's webhooks, which are read without the mandate at hand.
      notes: { attempt: call.attemptRef, confirmed: details.confirmedAt },
    },
    reply: Accepted,
  });
  if (sent.kind === 'ok') return { kind: 'pending', paymentRef: sent.value.razorpay_payment_id };
  if (sent.kind !== 'refused') return sent;

  // An error also comes for a payment that was made and declined, and for an order already paid.
  const found = await lookUp(api, call);
  if (found.kind === 'succeeded') return found;
  const inDoubt = { kind: 'unknown', detail: sent.detail } as const;
  if (ALREADY_PAID.test(sent.detail)) return inDoubt;
  if (found.kind === 'failed' || found.kind === 'pending') return found;
  if (found.kind !== 'absent') return inDoubt;
  const reason = failureReason(sent.detail.split(':')[0], at.getTime(), details.confirmedAt);
  return reason ? { kind: 'failed', paymentRef: null, reason, detail: sent.detail } : sent;
}

export function createDebits(
  api: Api,
  sendNotice: SendNotice,
  now: () => Date,
): Pick<Rail, 'notify' | 'charge' | 'lookUp'> {
  return {
    async notify(call) {
      const order = await orderFor(api, call);
      if (order.kind !== 'ok') return order;
      if (order.value.status === 'paid') {
        return { kind: 'refused', detail: `This debit is already paid, on ${order.value.id}` };
      }
      if (order.value.amount !== call.amountPaise) {
        return { kind: 'refused', detail: `${order.value.id} is for another amount` };
      }
      const sent = await sendNotice(call);
      return sent.kind === 'ok' ? ok(noticeRefOf(order.value)) : sent;
    },
    charge: (call) => charge(api, call, now()),
    lookUp: (call) => lookUp(api, call),
  };
}
