import { afterAll, expect, test } from 'vitest';
import { activeMandates, days, expectEachCollectedOnce } from './books';
import { Cluster, passOn, type Process } from './cluster';
import { isCharge, isNotice } from './relay';

const cluster = new Cluster();
afterAll(() => cluster.close());

const KILLS_A_DAY = 4;
/** Far enough into a worker's day that it has results to save and more calls claimed. */
const CALLS_BEFORE_KILL = 30;

/**
 * Each kill falls on a charge: before the provider has it, or after the provider has taken the money
 * and before the worker hears. Whatever else the worker was doing dies with it, notices included.
 */
async function runDayWithKills(day: string) {
  const calls = new Map<Process, number>();
  const kills = new Map<Process, Promise<unknown>>();
  const hit = { beforeProvider: 0, afterProvider: 0 };

  cluster.onProviderCall = async (call, pass, worker) => {
    if (isCharge(call) || isNotice(call)) calls.set(worker, (calls.get(worker) ?? 0) + 1);
    const isRipe = isCharge(call) && calls.get(worker)! > CALLS_BEFORE_KILL;
    if (!isRipe || kills.has(worker) || kills.size === KILLS_A_DAY) return pass();

    const moment = kills.size % 2 === 0 ? 'afterProvider' : 'beforeProvider';
    const death = (moment === 'afterProvider' ? pass() : Promise.resolve()).then(async () => {
      if ((await cluster.stop(worker, 'SIGKILL')) === null) hit[moment] += 1;
    });
    kills.set(
      worker,
      death.then(() => cluster.addWorker()),
    );
    await death;
    throw new Error('The worker is dead.');
  };
  await cluster.openDay(day);
  await cluster.rest({ afterCrash: true });
  await Promise.all(kills.values());
  cluster.onProviderCall = passOn;

  const inDoubt = await cluster.db
    .selectFrom('attempts')
    .select('id')
    .where('state', '=', 'sending')
    .execute();
  await cluster.runMorning();
  return { ...hit, attemptsInDoubt: inDoubt.length };
}

test('20 kills during a run of 5,000 debits on three workers lose and double none', async () => {
  await cluster.start({ workers: 3, env: { CALLS_IN_FLIGHT: 20 } });
  const merchant = await cluster.visitor().merchant({ enach: true });
  await activeMandates(cluster, merchant, 500, { totalDebits: 10 });
  await cluster.runDays(days(1, 2));

  for (const day of days(3, 7)) {
    const { attemptsInDoubt, ...kills } = await runDayWithKills(day);
    expect(kills).toEqual({ beforeProvider: 2, afterProvider: 2 });
    expect(attemptsInDoubt).toBeGreaterThanOrEqual(kills.beforeProvider);
  }
  await cluster.runDays(days(8, 12));

  await expectEachCollectedOnce(cluster, merchant, 5000);
  expect(cluster.errors()).toEqual([]);
}, 300_000);
