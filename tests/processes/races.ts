// What the two files of races share.
import { expect } from 'vitest';
import { sumOutstanding } from '../../domain/allocation';
import type { Merchant } from '../support/merchant';
import { totalPaise } from './books';
import type { Cluster } from './cluster';

export async function startRaceCluster(cluster: Cluster, business = {}) {
  await cluster.start({ servers: 2, workers: 2, env: { CALLS_IN_FLIGHT: 4 } });
  const merchant = await cluster.visitor().merchant({ enach: true, business });
  return [merchant, cluster.through(1, merchant)];
}

/** A tap may be refused, but must never end in an error of ours. */
export async function tap(merchant: Merchant, method: string, path: string, body?: unknown) {
  const answer = await merchant.call(method, path, body);
  expect([200, 404, 409, 422], `${path} gave ${JSON.stringify(answer.body)}`).toContain(
    answer.status,
  );
  return { accepted: answer.status === 200, body: answer.body };
}

/** A deadlock that the code survives by trying again still shows in the log. */
export async function expectBooksAgree(cluster: Cluster, merchant: Merchant) {
  expect(cluster.errors()).toEqual([]);
  const { charges, violations } = await cluster.visitor().ledger();
  expect(violations).toEqual([]);
  expect(await cluster.db.selectFrom('cases').selectAll().execute()).toEqual([]);

  const debits = await merchant.list('/debits');
  const inStatus = (rows, wanted: string) => rows.filter(({ status }) => status === wanted);
  expect(inStatus(debits, 'processing')).toEqual([]);
  const paid = inStatus(charges, 'succeeded');
  expect(
    inStatus(debits, 'succeeded')
      .map((debit) => debit.providerPaymentRef)
      .toSorted(),
  ).toEqual(paid.map((charge) => charge.paymentRef).toSorted());
  expect(await merchant.get('/dashboard')).toMatchObject({
    collectedThisMonthPaise: totalPaise(paid),
    failedThisMonthPaise: sumOutstanding(inStatus(debits, 'failed')),
    activeMandates: inStatus(await merchant.list('/mandates'), 'active').length,
  });
}
