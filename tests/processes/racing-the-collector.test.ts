import { createHash } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import type { Merchant } from '../support/merchant';
import { activeMandates, day, days, inParallel } from './books';
import { Cluster, passOn } from './cluster';
import { expectBooksAgree, startRaceCluster, tap } from './races';
import { isCharge, isNotice } from './relay';

let cluster: Cluster;
let phones: Merchant[];
beforeEach(async () => {
  cluster = new Cluster();
  phones = await startRaceCluster(cluster);
});
afterEach(() => cluster.close());

/** For each contest: enough that one side winning them all is no matter of luck. */
const ENTRANTS = 24;

const TAPS = {
  skip: ({ debit }) => ['POST', `/debits/${debit.id}/skip`],
  'paid outside': ({ debit }) => ['POST', `/debits/${debit.id}/paid-outside`],
  retry: ({ debit }) => ['POST', `/debits/${debit.id}/retry`],
  pause: ({ mandate }) => ['POST', `/mandates/${mandate.id}/pause`],
  cancel: ({ mandate }) => ['POST', `/mandates/${mandate.id}/cancel`],
  'delete customer': ({ mandate }) => ['DELETE', `/customers/${mandate.customerId}`],
};

/** One entrant is a mandate, its first debit, and the taps that two phones will make at once. */
async function enter(contests: string[][], terms: Record<string, unknown>) {
  const mandates = await activeMandates(cluster, phones[0], contests.length * ENTRANTS, terms);
  const entrants = await inParallel(mandates.length, async (index) => {
    const [debit] = await phones[0].debitsOf(mandates[index].id);
    const taps = contests[Math.floor(index / ENTRANTS)];
    const order = createHash('sha256').update(String(index)).digest('hex');
    return { mandate: mandates[index], debit, taps, order, answers: [] };
  });
  return entrants.toSorted((first, second) => first.order.localeCompare(second.order));
}

/**
 * Each call of the collector's sets off the next entrant's taps and waits for them, so the two sides
 * cross the same mandates at the same pace, in unrelated orders, on a machine of any speed.
 */
async function raceOn(date: string, entrants) {
  const waiting = [...entrants];
  const taps: Promise<void>[] = [];
  async function tapFor(entrant) {
    entrant.answers = await Promise.all(
      entrant.taps.map((name, phone) => tap(phones[phone], ...TAPS[name](entrant))),
    );
  }
  cluster.onProviderCall = async (call, pass) => {
    if ((isCharge(call) || isNotice(call)) && waiting.length > 0) {
      taps.push(tapFor(waiting.shift()));
      await Promise.allSettled(taps.slice(-1));
    }
    return pass();
  };
  await cluster.runDays([date]);
  cluster.onProviderCall = passOn;
  await Promise.all([...taps, ...waiting.map(tapFor)]);
}

/** Checks one entrant against the ledger, and says who won. */
async function judge({ mandate, taps, answers }, charges) {
  const its = charges.filter(({ mandateRef }) => mandateRef === mandate.providerMandateRef);
  const paid = its.filter(({ status }) => status === 'succeeded').length;
  const timeline = (await phones[0].list(`/mandates/${mandate.id}/timeline`)).toReversed();
  const causes = timeline.map(({ cause }) => cause);
  expect(causes.filter((cause) => cause === 'attempt_started')).toHaveLength(its.length);
  expect(paid).toBeLessThanOrEqual(1);
  if (!answers.some(({ accepted }) => accepted)) expect(paid).toBe(1);

  for (const [index, name] of taps.entries()) {
    const { accepted, body } = answers[index];
    if (!accepted) continue;
    if (name === 'skip' || name === 'paid outside') expect(paid).toBe(0);
    if (name === 'delete customer') expect(answers[0].accepted).toBe(true);
    if (name === 'pause' || name === 'cancel') {
      const stopped = causes.indexOf(name === 'pause' ? 'paused' : 'cancelled_by_merchant');
      expect(causes.lastIndexOf('attempt_started')).toBeLessThan(stopped);
      // The answer told the merchant of any debit that could not be recalled.
      if (paid === 1) expect(body.processingDebits + body.paidDebits).toBe(1);
      else expect(body.processingDebits).toBe(0);
    }
  }
  return paid === 1 ? 'collector' : 'merchant';
}

async function winnersOf(entrants) {
  await expectBooksAgree(cluster, phones[0]);
  const { charges } = await cluster.visitor().ledger();
  const winners = await inParallel(entrants.length, (index) => judge(entrants[index], charges));
  return new Set(entrants.map(({ taps }, index) => `${taps.join(' and ')}: ${winners[index]}`));
}

const bothWays = (contests: string[][]) =>
  contests.flatMap((taps) => ['collector', 'merchant'].map((by) => `${taps.join(' and ')}: ${by}`));

const STOPPERS = [
  ['skip'],
  ['pause'],
  ['skip', 'paid outside'],
  ['pause', 'cancel'],
  ['cancel', 'paid outside'],
  ['cancel', 'delete customer'],
];
const ONE_DUE = { frequency: 'monthly', totalDebits: 2 };

test('taps that race the debits either stop them or are told that it is too late', async () => {
  const entrants = await enter(STOPPERS, ONE_DUE);
  await cluster.runDays(days(1, 2));
  await raceOn(day(3), entrants);
  await cluster.runDays(days(4, 5));

  expect(await winnersOf(entrants)).toEqual(new Set(bothWays(STOPPERS)));
  const bothAccepted = ({ answers }) => answers.filter(({ accepted }) => accepted).length === 2;
  expect(entrants.filter(({ taps }) => taps[0] === 'skip').filter(bothAccepted)).toEqual([]);
});

test('taps that race the notices always stop the debits', async () => {
  const entrants = await enter(STOPPERS, ONE_DUE);
  await raceOn(day(1), entrants);
  await cluster.runDays(days(2, 4));

  await winnersOf(entrants);
  const { notices, charges } = await cluster.visitor().ledger();
  expect(charges).toEqual([]);
  expect(notices.length).toBeGreaterThan(0);
  expect(notices.length).toBeLessThan(entrants.length);
});

test.each([
  ['its notice goes', 4],
  ['it starts', 6],
])(
  'Retry and Paid outside, racing an automatic retry as %s, make one charge at most',
  async (_, raceDay) => {
    const contests = [
      ['retry', 'retry'],
      ['retry', 'paid outside'],
      ['retry', 'pause'],
    ];
    const entrants = await enter(contests, { ...ONE_DUE, rail: 'upi' });
    await cluster.visitor().behave({ debits: 'fail' });
    await cluster.runDays(days(1, 3));
    await cluster.visitor().behave({ debits: 'succeed' });
    await cluster.runDays(days(4, raceDay - 1));
    await raceOn(day(raceDay), entrants);
    // A retry that was brought forward runs a day after its notice, some way into the morning.
    await cluster.openDay(day(raceDay + 1));
    await cluster.runMorning();
    await cluster.runDays(days(raceDay + 2, 9));

    expect(await winnersOf(entrants)).toEqual(
      new Set([
        'retry and retry: collector',
        ...bothWays(contests.slice(1)).filter((won) => raceDay === 6 || won.endsWith('merchant')),
      ]),
    );
    const { charges } = await cluster.visitor().ledger();
    expect(charges.filter(({ status }) => status === 'failed')).toHaveLength(entrants.length);
  },
);
