import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { activeMandates, day, days, expectEachCollectedOnce } from './books';
import { Cluster, passOn } from './cluster';
import { isCharge } from './relay';

let cluster: Cluster;
beforeEach(() => void (cluster = new Cluster()));
afterEach(() => cluster.close());

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 60_000, interval: 100 });

test('rejected keys are logged, counted and raised, and the lost day is booked again', async () => {
  await cluster.start({ env: { METRICS_PORT: 0 } });
  const owner = await cluster.visitor().merchant({ enach: true });
  await activeMandates(cluster, owner, 5, { frequency: 'weekly', totalDebits: 1 });
  await cluster.runDays(days(1, 2));
  cluster.onProviderCall = async () => ({ status: 401, type: 'text/plain', body: 'Unauthorized' });
  await cluster.runDays([day(3)]);

  const metricsUrl = /Metrics: (\S+)/.exec(cluster.workers[0].output())![1];
  const metrics = await (await fetch(metricsUrl)).text();
  expect(metrics).toContain('\nupi_autopay_unsent_debits 5\n');
  expect(metrics).toContain('_setbacks_total{provider="Adyen",kind="keys_rejected"} 4\n');
  expect(
    cluster
      .errors()
      .map((line) => JSON.parse(line).msg)
      .toSorted(),
  ).toEqual(['Adyen rejects our keys', 'Razorpay rejects our keys']);
  expect((await cluster.admin('cases')).stdout.match(/"keys_rejected"/g)).toHaveLength(2);

  await cluster.visitor().moveTo(day(4), '07:00');
  cluster.onProviderCall = passOn;
  await cluster.visitor().moveTo(day(7));
  const { charges, violations } = await cluster.sandbox.ledger();
  expect(charges.map(({ status }) => status)).toEqual(Array(5).fill('succeeded'));
  expect(violations).toEqual([]);
});

test('a Razorpay that hangs holds up no UPI debit', async () => {
  // The timeout outlasts the test, so a slot that Razorpay takes is never given back.
  await cluster.start({ env: { CALLS_IN_FLIGHT: 2, PROVIDER_TIMEOUT_MS: 300_000 } });
  const owner = await cluster.visitor().merchant({ enach: true });
  await activeMandates(cluster, owner, 40, { totalDebits: 1 });
  await cluster.runDays(days(1, 2));
  let answer;
  const hanging = new Promise((resolve) => (answer = resolve));
  cluster.onProviderCall = async ({ path }, pass) => {
    if (path.startsWith('/razorpay/')) await hanging;
    return pass();
  };

  await cluster.openDay(day(3));
  await eventually(async () => expect((await cluster.sandbox.ledger()).charges).toHaveLength(32));
  answer();
  await cluster.rest();
  await expectEachCollectedOnce(cluster, owner, 40);
});

test('a worker claims only what the rate can take, so no call outwaits its deadline', async () => {
  await cluster.start({ workers: 0 });
  const first = await cluster.addWorker();
  const owner = await cluster.visitor().merchant({ enach: true });
  await activeMandates(cluster, owner, 75, { totalDebits: 1 });
  await cluster.runDays(days(1, 2));
  await cluster.stop(first, 'SIGTERM');

  // Sixty UPI debits take 15 seconds at this rate, and a call waits for ten at most.
  const worker = await cluster.addWorker({ ADYEN_RATE: 4 });
  let calls = 0;
  cluster.onProviderCall = (call, pass) => {
    if (isCharge(call)) calls += 1;
    return pass();
  };
  await cluster.runDays([day(3)]);
  await expectEachCollectedOnce(cluster, owner, 75);
  expect(calls).toBe(75);
  expect(worker.output()).not.toContain('did not work');
});
