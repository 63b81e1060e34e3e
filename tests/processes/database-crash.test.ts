import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startPostgres } from '../support/postgres';
import { activeMandates, day, days, expectEachCollectedOnce } from './books';
import { Cluster, passOn } from './cluster';
import { isCharge } from './relay';

const cluster = new Cluster();
let postgres;
beforeAll(async () => {
  postgres = await startPostgres({ fsync: true });
});
afterAll(async () => {
  await cluster.close();
  await postgres.stop();
});

const MANDATES = 300;
const CHARGES_BEFORE_CRASH = 100;

test('a PostgreSQL crash in mid-run ends no process, and each debit is collected once', async () => {
  await cluster.start({ workers: 2, postgresUrl: postgres.url, env: { CALLS_IN_FLIGHT: 20 } });
  const merchant = await cluster.visitor().merchant({ enach: true });
  await activeMandates(cluster, merchant, MANDATES, { totalDebits: 3 });
  await cluster.runDays(days(1, 2));
  const processes = [...cluster.servers, ...cluster.workers];

  // From the crash on, the provider's answers reach the workers only once they cannot be saved.
  let charges = 0;
  let crash, databaseIsDown;
  const crashing = new Promise((resolve) => (crash = resolve));
  const down = new Promise((resolve) => (databaseIsDown = resolve));
  cluster.onProviderCall = async (call, pass) => {
    const answer = await pass();
    if (isCharge(call) && ++charges === CHARGES_BEFORE_CRASH) crash();
    if (charges >= CHARGES_BEFORE_CRASH) await down;
    return answer;
  };
  await cluster.openDay(day(3));
  await crashing;
  await postgres.restart('immediate', async () => {
    databaseIsDown();
    expect((await cluster.visitor().call('GET', '/health')).status).toBe(503);
    expect((await merchant.call('GET', '/dashboard')).status).toBe(503);
    await vi.waitFor(
      () => expect(cluster.errors().join()).toContain("Could not save a provider's answer"),
      60_000,
    );
    expect((await cluster.sandbox.ledger()).charges.length).toBeLessThan(MANDATES);
  });
  cluster.onProviderCall = passOn;

  await cluster.runMorning();
  await cluster.runDays(days(4, 5));
  await expectEachCollectedOnce(cluster, merchant, 3 * MANDATES);
  const exitCodes = await Promise.all(processes.map((each) => cluster.stop(each, 'SIGTERM')));
  expect(exitCodes).toEqual([0, 0, 0]);
});
