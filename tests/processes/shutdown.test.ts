import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, expect, test } from 'vitest';
import { activeMandates, day, days, expectEachCollectedOnce } from './books';
import { Cluster, passOn } from './cluster';
import { isCharge } from './relay';

let cluster: Cluster;
afterEach(() => cluster.close());

const DEBITS = 150;
const CHARGES_BEFORE_SIGNAL = 25;
/** A process that did not wait for its answers would be gone by then. */
const SLOW_ANSWER_MS = 500;

test.each([
  ['a worker', () => cluster.addWorker()],
  ['a server with its own collector', () => cluster.addServer([])],
])('SIGTERM to %s in mid-batch exits 0 and leaves no attempt in doubt', async (_, addCollector) => {
  cluster = new Cluster();
  await cluster.start({ workers: 0, env: { CALLS_IN_FLIGHT: 10 } });
  await addCollector();
  const merchant = await cluster.visitor().merchant({ enach: true });
  await activeMandates(cluster, merchant, DEBITS, { totalDebits: 1 });
  await cluster.runDays(days(1, 2));

  // No webhook comes, so only the collector's own record can take an attempt out of doubt.
  await cluster.visitor().behave({ debits: 'hold' });
  let calls = 0;
  const exitCode = new Promise((resolve) => {
    cluster.onProviderCall = async (call, pass, collector) => {
      if (isCharge(call) && ++calls === CHARGES_BEFORE_SIGNAL) {
        resolve(cluster.stop(collector, 'SIGTERM'));
      }
      if (calls >= CHARGES_BEFORE_SIGNAL) await sleep(SLOW_ANSWER_MS);
      return pass();
    };
  });
  await cluster.openDay(day(3));
  expect(await exitCode).toBe(0);
  cluster.onProviderCall = passOn;

  const { charges } = await cluster.sandbox.ledger();
  expect(charges.length).toBeGreaterThanOrEqual(CHARGES_BEFORE_SIGNAL);
  expect(charges.length).toBeLessThan(DEBITS);
  const attempts = await cluster.db.selectFrom('attempts').selectAll().execute();
  expect(attempts.map(({ paymentRef, state }) => `${paymentRef} ${state}`).toSorted()).toEqual(
    charges.map(({ paymentRef }) => `${paymentRef} pending`).toSorted(),
  );
  const claimed = cluster.db.selectFrom('debits').select('id').where('leasedUntil', 'is not', null);
  expect(await claimed.execute()).toEqual([]);

  // The next one goes straight on: the clock stays where it is, so no lease runs out.
  await cluster.sandbox.setBehaviour({ debits: 'succeed' });
  for (const { paymentRef } of charges) {
    await cluster.sandbox.sendEvent({ type: 'debit_succeeded', providerRef: paymentRef });
  }
  await addCollector();
  await cluster.rest();
  await expectEachCollectedOnce(cluster, merchant, DEBITS);
  expect(cluster.errors()).toEqual([]);
});
