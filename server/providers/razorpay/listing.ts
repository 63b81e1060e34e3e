import * as z from 'zod/mini';
import { ok } from '../gateway';
import { optionalId, providerId } from '../json';
import type { ListedDebit, ListedMandate, ListedReversal, Outcome } from '../rail';
import type { Api } from './api';
import { chargebackOf, Dispute, winOf } from './disputes';
import { listOf, Payment, seconds, stateOf, tokenOf } from './entities';
import { Refund, refundState } from './refunds';

/** The most that Razorpay gives at once. */
const PAGE_SIZE = 100;

const OF_PAYMENT = { payment_id: providerId, created_at: z.number() };
const ListedRefund = z.extend(Refund, OF_PAYMENT);
const ListedDispute = z.extend(Dispute, OF_PAYMENT);
const PayersPayment = z.extend(Payment, { customer_id: optionalId });
const OurLink = z.object({
  notes: z.catch(z.optional(z.object({ mandate: providerId })), undefined),
});

const timeOf = (item: { created_at: number }): string =>
  new Date(item.created_at * 1000).toISOString();

const paymentsSince = (since: Date): string => `/v1/payments?from=${seconds(since)}&`;

/** Oldest first. Razorpay's is newest first, so an entry made meanwhile repeats a row, and hides none. */
async function listAll<Item extends { id: string }>(
  api: Api,
  account: string,
  pathAndQuery: string,
  item: z.ZodMiniType<Item>,
): Promise<Outcome<Item[]>> {
  const found = new Map<string, Item>();
  for (let skip = 0; ; skip += PAGE_SIZE) {
    const path = `${pathAndQuery}count=${PAGE_SIZE}&skip=${skip}`;
    const page = await api({ method: 'GET', path, account, reply: listOf(item) });
    if (page.kind !== 'ok') return page;
    for (const each of page.value.items) found.set(each.id, each);
    if (page.value.items.length < PAGE_SIZE) return ok([...found.values()].reverse());
  }
}

export async function listPayments(
  api: Api,
  account: string,
  since: Date,
): Promise<Outcome<ListedDebit[]>> {
  const payments = await listAll(api, account, paymentsSince(since), Payment);
  if (payments.kind !== 'ok') return payments;
  return ok(
    payments.value.flatMap((payment) => {
      const attemptRef = payment.notes?.attempt;
      if (!attemptRef) return [];
      return {
        ...stateOf(payment),
        account,
        at: timeOf(payment),
        attemptRef,
        amountPaise: payment.amount,
        drawnOn: { mandateRef: null, token: payment.token_id ?? null },
        // The order has seen this payment, so a look-up never finds it absent.
        noticeRef: `${payment.order_id}:0`,
      };
    }),
  );
}

/** Each approval is a payment of ₹0. The merchant may have links of their own, without our note. */
export async function listMandates(
  api: Api,
  account: string,
  since: Date,
): Promise<Outcome<ListedMandate[]>> {
  const payments = await listAll(api, account, paymentsSince(since), PayersPayment);
  if (payments.kind !== 'ok') return payments;
  const mandates: ListedMandate[] = [];
  for (const payment of payments.value) {
    const { amount, invoice_id: mandateRef, customer_id: customerId } = payment;
    const token = tokenOf(payment);
    if (amount > 0 || !mandateRef || !customerId || !token) continue;
    const path = `/v1/invoices/${mandateRef}`;
    const link = await api({ method: 'GET', path, account, reply: OurLink });
    if (link.kind !== 'ok') return link;
    if (!link.value.notes) continue;
    mandates.push({ account, mandateRef, token, details: { customerId }, at: timeOf(payment) });
  }
  return ok(mandates);
}

/** Razorpay documents no `from` for disputes, so all of them are listed. */
export async function listReversals(
  api: Api,
  account: string,
  since: Date,
): Promise<Outcome<ListedReversal[]>> {
  const refunds = await listAll(api, account, `/v1/refunds?from=${seconds(since)}&`, ListedRefund);
  if (refunds.kind !== 'ok') return refunds;
  const disputes = await listAll(api, account, '/v1/disputes?', ListedDispute);
  if (disputes.kind !== 'ok') return disputes;

  const refunded = refunds.value.flatMap((refund): ListedReversal | [] => {
    const [state, refundId] = [refundState(refund, refund.status), refund.notes?.refund];
    if (!refundId || state.kind === 'pending') return [];
    const { amount: amountPaise, payment_id: refundOf } = refund;
    return { ...state, account, at: timeOf(refund), refundId, refundOf, amountPaise };
  });
  const disputed: ListedReversal[] = [];
  for (const dispute of disputes.value) {
    const { status, payment_id: paymentRef } = dispute;
    const path = `/v1/payments/${paymentRef}`;
    const payment =
      status === 'closed' ? await api({ method: 'GET', path, account, reply: Payment }) : null;
    if (payment && payment.kind !== 'ok') return payment;
    const win = winOf(dispute, status, payment?.value.amount_refunded ?? 0);
    const names = { account, at: timeOf(dispute), attemptRef: null, paymentRef };
    disputed.push({ ...names, ...chargebackOf(dispute) });
    if (win) disputed.push({ ...names, ...win });
  }
  return ok([...refunded, ...disputed]);
}
