import { afterAll, expect, test } from 'vitest';
import { activeMandates, days, expectEachCollectedOnce } from './books';
import { Cluster } from './cluster';
import { isCharge } from './relay';

const cluster = new Cluster();
afterAll(() => cluster.close());

test('two servers and two workers collect 2,000 debits on both rails exactly once', async () => {
  await cluster.start({ servers: 2, workers: 2, env: { CALLS_IN_FLIGHT: 20 } });
  const merchant = await cluster.visitor().merchant({ enach: true });
  await activeMandates(cluster, merchant, 250, { totalDebits: 8 });

  const charging = new Set();
  const calls = { adyen: 0, razorpay: 0 };
  cluster.onProviderCall = (call, pass, worker) => {
    if (isCharge(call)) {
      charging.add(worker.pid);
      calls[call.path.split('/')[1]] += 1;
    }
    return pass();
  };
  await cluster.runDays(days(1, 10));

  await expectEachCollectedOnce(cluster, merchant, 2000);
  expect((await cluster.visitor(1).ledger()).notices).toHaveLength(2000);
  // The providers would hide a repeated call behind its idempotency key.
  expect(calls).toEqual({ adyen: 1600, razorpay: 400 });
  expect(charging).toEqual(new Set(cluster.workers.map(({ pid }) => pid)));
  expect(cluster.errors()).toEqual([]);
});
