import { ok } from '../gateway';
import type { ListedDebit, Outcome } from '../rail';
import type { Api } from './api';
import { listOf, Payment, seconds, stateOf } from './entities';

/** The most that Razorpay gives at once. */
const PAGE_SIZE = 100;

const Payments = listOf(Payment);

/** The list is newest first, so a payment made meanwhile repeats a row, and never hides one. */
export async function listPayments(
  api: Api,
  account: string,
  since: Date,
): Promise<Outcome<ListedDebit[]>> {
  const found = new Map<string, ListedDebit>();
  for (let skip = 0; ; skip += PAGE_SIZE) {
    const path = `/v1/payments?from=${seconds(since)}&count=${PAGE_SIZE}&skip=${skip}`;
    const page = await api({ method: 'GET', path, account, reply: Payments });
    if (page.kind !== 'ok') return page;
    for (const payment of page.value.items) {
      const attemptRef = payment.notes?.attempt;
      if (!attemptRef) continue;
      found.set(payment.id, {
        ...stateOf(payment),
        account,
        at: new Date(payment.created_at * 1000).toISOString(),
        attemptRef,
        amountPaise: payment.amount,
        drawnOn: { mandateRef: null, token: payment.token_id ?? null },
      });
    }
    if (page.value.items.length < PAGE_SIZE) return ok([...found.values()].reverse());
  }
}
