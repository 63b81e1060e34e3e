import * as z from 'zod/mini';
import { ok } from '../gateway';
import { providerId } from '../json';
import type { SendNotice } from '../msg91/sms';
import type { ChargeCall, NoticeCall, Outcome, PaymentState, Rail, Setback } from '../rail';
import type { Api } from './api';
import { failureReason, listOf, Order, Payment, stateOf } from './entities';
import { findToken } from './mandates';

// Razorpay has no idempotency key. A debit keeps to one order for each amount, which can be paid
// only once, and a notice records how many payments that order had seen: any more are its attempt's.

const noticeRefOf = (order: Order): string => `${order.id}:${order.attempts}`;

function readNoticeRef(noticeRef: string): { orderId: string; attemptsBefore: number } {
  const [orderId = '', attempts] = noticeRef.split(':');
  return { orderId, attemptsBefore: Number(attempts) };
}

const Orders = listOf(Order);
const Payments = listOf(Payment);
const Accepted = z.object({ razorpay_payment_id: providerId });

const ALREADY_PAID = /already.{0,6}paid/i;

const isAlive = (payment: Payment): boolean => stateOf(payment).kind !== 'failed';

const readOrder = (api: Api, account: string, orderId: string): Promise<Outcome<Order>> =>
  api({ method: 'GET', path: `/v1/orders/${orderId}`, account, reply: Order });

async function findOrder(
  api: Api,
  account: string,
  receipt: string,
): Promise<Outcome<Order | undefined>> {
  const path = `/v1/orders?receipt=${receipt}`;
  const found = await api({ method: 'GET', path, account, reply: Orders });
  if (found.kind !== 'ok') return found;
  const own = found.value.items.filter((order) => order.receipt === receipt);
  return ok(own.sort((first, second) => second.attempts - first.attempts)[0]);
}

/**
 * An order's amount is fixed, so another amount needs another order. One that was paid without the
 * books' knowledge is returned whatever its amount, as it must stop the notice.
 */
async function orderFor(api: Api, call: NoticeCall): Promise<Outcome<Order>> {
  const { account } = call.mandate;
  const { debitId, amountPaise: amount, paymentsBooked = 0 } = call;
  const decides = (order: Order): boolean => order.status === 'paid' || order.amount === amount;
  const firstReceipt = `${debitId}${paymentsBooked > 0 ? `P${paymentsBooked}` : ''}`;
  const create = (receipt: string): Promise<Outcome<Order>> => {
    const body = { amount, currency: 'INR', payment_capture: true, receipt };
    return api({ method: 'POST', path: '/v1/orders', account, body, reply: Order });
  };

  if (call.earlierNoticeRef) {
    const earlier = await readOrder(api, account, readNoticeRef(call.earlierNoticeRef).orderId);
    if (earlier.kind !== 'ok') return earlier;
    const isSpent = paymentsBooked > 0 && !earlier.value.receipt?.startsWith(firstReceipt);
    if (!isSpent && decides(earlier.value)) return earlier;
  }
  // An earlier try may have made the order, and then lost the reply or failed to send the SMS.
  const first = await findOrder(api, account, firstReceipt);
  if (first.kind !== 'ok') return first;
  if (!first.value) return create(firstReceipt);
  if (decides(first.value)) return ok(first.value);

  const receipt = `${firstReceipt}A${amount}`;
  const other = await findOrder(api, account, receipt);
  if (other.kind !== 'ok') return other;
  return other.value ? ok(other.value) : create(receipt);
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
  const telling = own.find((one) => stateOf(one).kind === 'succeeded') ?? own.find(isAlive);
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
      // A partner may get no token webhooks, and a debit on a dead mandate is returned with a fee.
      const token = await findToken(api, call.mandate, call.mandate.token);
      if (token.kind !== 'ok') return token;
      if (token.value?.recurring_details?.status === 'cancelled') {
        return { kind: 'refused', detail: 'The mandate has been cancelled', revoked: true };
      }
      const order = await orderFor(api, call);
      if (order.kind !== 'ok') return order;
      if (order.value.status === 'paid') {
        return { kind: 'refused', detail: `This debit is already paid, on ${order.value.id}` };
      }
      const sent = await sendNotice(call);
      return sent.kind === 'ok' ? ok(noticeRefOf(order.value)) : sent;
    },
    charge: (call) => charge(api, call, now()),
    lookUp: (call) => lookUp(api, call),
  };
}
