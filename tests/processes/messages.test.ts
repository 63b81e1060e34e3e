import { afterAll, expect, test } from 'vitest';
import { activeMandates, day, days, tally } from './books';
import { Cluster, passOn, type Process } from './cluster';
import { isNotice } from './relay';

const cluster = new Cluster();
afterAll(() => cluster.close());

const PAYERS = 120;
const CALLS_IN_FLIGHT = 5;
const CALLS_BEFORE_KILL = 8;

const messagesIn = (state) =>
  cluster.db.selectFrom('messages').selectAll().where('state', '=', state).execute();
const textsByNumber = async () =>
  tally((await cluster.sandbox.ledger()).messages.map(({ to }) => to));
const textsInTimelines = async () =>
  tally(
    (await cluster.db.selectFrom('history').select('cause').execute())
      .map(({ cause }) => cause)
      .filter((cause) => cause.includes('text')),
  );

async function setTime(daysAhead: number, time: string) {
  await cluster.sandbox.setClock(new Date(`${day(daysAhead)}T${time}:00+05:30`));
}

test('three racing workers send each message once', async () => {
  await cluster.start({ workers: 3, env: { CALLS_IN_FLIGHT } });
  const merchant = await cluster.visitor().merchant();
  await activeMandates(cluster, merchant, PAYERS, {
    rail: 'upi',
    frequency: 'monthly',
    totalDebits: 3,
  });
  await cluster.sandbox.setBehaviour({ debits: 'fail', failureReason: 'payer_declined' });
  await cluster.runDays(days(1, 3));

  await setTime(3, '09:00');
  await expect.poll(textsInTimelines, { timeout: 60_000 }).toEqual({ failure_texted: PAYERS });
  expect(tally(Object.values(await textsByNumber()))).toEqual({ 1: PAYERS });
}, 200_000);

test('a message whose worker is killed is never sent again, and the rest go', async () => {
  const calls = new Map<Process, number>();
  const deaths = new Map<Process, Promise<unknown>>();
  // One dies before the provider has its call, and one before it hears the answer.
  cluster.onProviderCall = async (call, pass, worker) => {
    if (isNotice(call)) calls.set(worker, (calls.get(worker) ?? 0) + 1);
    if (calls.get(worker) !== CALLS_BEFORE_KILL || deaths.has(worker) || deaths.size === 2) {
      return pass();
    }
    const death = (deaths.size === 0 ? pass() : Promise.resolve()).then(() =>
      cluster.stop(worker, 'SIGKILL'),
    );
    deaths.set(worker, death);
    await death;
    throw new Error('The worker is dead.');
  };
  await setTime(6, '12:00');
  await expect.poll(() => deaths.size, { timeout: 60_000 }).toBe(2);
  await Promise.all(deaths.values());
  cluster.onProviderCall = passOn;
  await cluster.runMorning();
  await expect.poll(() => messagesIn('sending'), { timeout: 60_000 }).toEqual([]);

  const inDoubt = await messagesIn('unconfirmed');
  expect(inDoubt.length).toBeGreaterThanOrEqual(2);
  expect(await textsInTimelines()).toEqual({
    failure_texted: PAYERS,
    reminder_texted: PAYERS - inDoubt.length,
    text_unconfirmed: inDoubt.length,
  });

  const texts = await textsByNumber();
  const missed = Object.keys(texts).filter((mobile) => texts[mobile] !== 2);
  expect(missed.map((mobile) => texts[mobile])).toEqual(missed.map(() => 1));
  expect(inDoubt.map(({ mobile }) => mobile)).toEqual(expect.arrayContaining(missed));
  expect(missed.length).toBeLessThan(inDoubt.length);
  expect(missed.length).toBeLessThanOrEqual(2 * CALLS_IN_FLIGHT);
  expect(cluster.errors()).toEqual([]);
}, 200_000);
