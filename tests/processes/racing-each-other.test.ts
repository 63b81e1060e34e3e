import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { addDays } from '../../domain/calendar';
import type { Merchant } from '../support/merchant';
import { activeMandates, watchLinks } from './books';
import { Cluster } from './cluster';
import { expectBooksAgree, startRaceCluster, tap } from './races';

const cluster = new Cluster();
let left: Merchant, right: Merchant;
beforeAll(async () => {
  [left, right] = await startRaceCluster(cluster);
});
afterEach(async () => {
  await cluster.rest();
  await expectBooksAgree(cluster, left);
});
afterAll(() => cluster.close());

/** How far the left phone is ahead, in ms. The two ends make sure that each side wins once. */
const LEADS = [Infinity, 40, 25, 15, 10, 6, 3, 0, 0, 0, 0, -3, -6, -10, -15, -25, -40, -Infinity];

async function race(lead: number, leftTap, rightTap) {
  if (lead < 0) return (await race(-lead, rightTap, leftTap)).toReversed();
  const first = leftTap();
  await (lead === Infinity ? first : sleep(lead));
  return Promise.all([first, rightTap()]);
}

/** Runs `contest` once at each lead, and gives the different ways in which it ended. */
async function outcomesOf(contest: (lead: number, index: number) => Promise<string>) {
  const outcomes = new Set<string>();
  for (const [index, lead] of LEADS.entries()) outcomes.add(await contest(lead, index));
  return [...outcomes].toSorted();
}

function onlyWinner([first, second]) {
  expect(first.accepted).toBe(!second.accepted);
  return first.accepted ? 'left' : 'right';
}

const step =
  (phone: Merchant, { id }, name: string, body?: unknown) =>
  () =>
    tap(phone, 'POST', `/mandates/${id}/${name}`, body);

/** The links that a payer could still approve, once the collector has cancelled what it must. */
async function openLinks(links: string[]) {
  await cluster.rest();
  const summaries = await Promise.all(links.map((link) => cluster.sandbox.link(link)));
  return links.filter((_, index) => summaries[index]?.state === 'issued').toSorted();
}

async function pendingRefs(mandates: { id: string }[]) {
  const now = await Promise.all(mandates.map(({ id }) => left.mandate(id)));
  const pending = now.filter(({ status }) => status === 'pending_authorisation');
  return pending.map(({ providerMandateRef }) => providerMandateRef).toSorted();
}

const enachDrafts = () => Promise.all(LEADS.map(() => left.draftMandate({ rail: 'enach' })));

async function terms(fields: Record<string, unknown>) {
  return {
    startDate: addDays(await cluster.visitor().today(), 3),
    frequency: 'monthly',
    ...fields,
  };
}

async function runPastFirstDebit() {
  const today = await cluster.visitor().today();
  await cluster.runDays([1, 2, 3, 4].map((ahead) => addDays(today, ahead)));
}

test('Send against Send leaves one live link and one schedule', async () => {
  const drafts = await enachDrafts();
  const links = watchLinks(cluster);
  const outcomes = await outcomesOf(async (lead, index) => {
    const draft = drafts[index];
    const answers = await race(lead, step(left, draft, 'send'), step(right, draft, 'send'));
    expect(await left.debitsOf(draft.id)).toHaveLength(3);
    return onlyWinner(answers);
  });
  expect(outcomes).toEqual(['left', 'right']);
  // Some of the losers had got as far as making a link of their own.
  expect(links.length).toBeGreaterThan(drafts.length);
  expect(await openLinks(links)).toEqual(await pendingRefs(drafts));
});

test('Send against Cancel leaves no live link', async () => {
  const drafts = await enachDrafts();
  const links = watchLinks(cluster);
  const outcomes = await outcomesOf(async (lead, index) => {
    const draft = drafts[index];
    const [sent] = await race(lead, step(left, draft, 'send'), step(right, draft, 'cancel'));
    expect(await left.mandate(draft.id)).toMatchObject({ status: 'revoked' });
    expect(await left.debitsOf(draft.id)).toEqual([]);
    return sent.accepted ? 'sent first' : 'cancelled first';
  });
  expect(outcomes).toEqual(['cancelled first', 'sent first']);
  expect(await openLinks(links)).toEqual([]);
});

test('Send against deleting the customer: only one of them happens', async () => {
  const drafts = await enachDrafts();
  const links = watchLinks(cluster);
  const outcomes = await outcomesOf(async (lead, index) => {
    const remove = () => tap(right, 'DELETE', `/customers/${drafts[index].customerId}`);
    return onlyWinner(await race(lead, step(left, drafts[index], 'send'), remove));
  });
  expect(outcomes).toEqual(['left', 'right']);
  expect(await openLinks(links)).toEqual(await pendingRefs(drafts));
});

test('Collect now against Collect now makes one debit in the period', async () => {
  const variable = await terms({ amountType: 'variable_max' });
  const mandates = await activeMandates(cluster, left, LEADS.length, variable);
  const amounts = { left: 700_00, right: 900_00 };
  const winners: string[] = [];
  const outcomes = await outcomesOf(async (lead, index) => {
    const collect = (phone, amountPaise) =>
      step(phone, mandates[index], 'collect', { amountPaise });
    const answers = await race(lead, collect(left, amounts.left), collect(right, amounts.right));
    return (winners[index] = onlyWinner(answers));
  });
  expect(outcomes).toEqual(['left', 'right']);

  await runPastFirstDebit();
  for (const [index, mandate] of mandates.entries()) {
    const { notices, charges } = await cluster.visitor().ledger(mandate);
    const once = [{ amountPaise: amounts[winners[index]] }];
    expect({ notices, charges }).toMatchObject({ notices: once, charges: once });
  }
});

test.each(['pause', 'cancel'])('Collect now against %s never charges', async (stop) => {
  const variable = await terms({ amountType: 'variable_max' });
  const mandates = await activeMandates(cluster, left, LEADS.length, variable);
  const outcomes = await outcomesOf(async (lead, index) => {
    const collect = step(left, mandates[index], 'collect', { amountPaise: 700_00 });
    const [collected, stopped] = await race(lead, collect, step(right, mandates[index], stop));
    expect(stopped.accepted).toBe(true);
    return collected.accepted ? 'asked first' : 'stopped first';
  });
  expect(outcomes).toEqual(['asked first', 'stopped first']);

  const before = await cluster.visitor().ledger();
  await runPastFirstDebit();
  expect((await cluster.visitor().ledger()).charges).toEqual(before.charges);
});

/** Cancelled mandates, each with one debit that failed and one that never ran. */
async function mandatesWithDues() {
  const old = await activeMandates(cluster, left, LEADS.length, await terms({ totalDebits: 2 }));
  await cluster.visitor().behave({ debits: 'fail' });
  await runPastFirstDebit();
  await cluster.visitor().behave({ debits: 'succeed' });
  await Promise.all(old.map(({ id }) => left.post(`/mandates/${id}/cancel`)));
  return old;
}

const draftSuccessor = ({ id, customerId, amountPaise }) =>
  left.draftMandate({
    rail: 'enach',
    replacesMandateId: id,
    customerId,
    amountPaise,
    totalDebits: 2,
  });

test('Send again against Send again leaves one live successor, with one live link', async () => {
  const old = await mandatesWithDues();
  const links = watchLinks(cluster);
  const drafts = [];
  const outcomes = await outcomesOf(async (lead, index) => {
    const pair = {
      left: await draftSuccessor(old[index]),
      right: await draftSuccessor(old[index]),
    };
    drafts.push(pair.left, pair.right);
    const winner = onlyWinner(
      await race(lead, step(left, pair.left, 'send'), step(right, pair.right, 'send')),
    );
    expect((await left.mandate(old[index].id)).replacedByMandateId).toBe(pair[winner].id);
    return winner;
  });
  expect(outcomes).toEqual(['left', 'right']);
  expect(await pendingRefs(drafts)).toHaveLength(old.length);
  expect(await openLinks(links)).toEqual(await pendingRefs(drafts));
});

test("a successor's approval against Paid outside never asks for money that was paid", async () => {
  const old = await mandatesWithDues();
  const outcomes = await outcomesOf(async (lead, index) => {
    const { id, customerId } = old[index];
    const { owedPaise } = await left.mandate(id);
    const [failed] = await left.debitsOf(id);
    const next = await left.post(`/mandates/${(await draftSuccessor(old[index])).id}/send`);
    const approve = () => cluster.visitor().event('authorised', next.providerMandateRef);
    const markPaid = () => tap(right, 'POST', `/debits/${failed.id}/paid-outside`);
    const [, { accepted }] = await race(lead, approve, markPaid);

    const { balance } = await left.get(`/customers/${customerId}`);
    const stillOwed = balance.overduePaise + balance.toComePaise + balance.uncollectedPaise;
    expect(stillOwed).toBe(owedPaise - (accepted ? failed.amountPaise : 0));
    return accepted ? 'paid' : 'carried over';
  });
  expect(outcomes).toEqual(['carried over', 'paid']);
});
