import { execFile } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { findPostgres } from '../../scripts/find-programs';
import { payerOf } from '../support/payer';
import { startPostgres } from '../support/postgres';
import { activeMandates, day, days, totalPaise } from './books';
import { Cluster } from './cluster';

const run = promisify(execFile);
// On the path there may be only links, and none to the client programs.
const programs = dirname(realpathSync(join(findPostgres()!, 'initdb')));
let cluster: Cluster, postgres, scratch: string, owner;

beforeEach(async () => {
  postgres = await startPostgres();
  scratch = await mkdtemp(join(tmpdir(), 'upi-autopay-backup-'));
  cluster = new Cluster();
  await cluster.start({ postgresUrl: postgres.url });
  owner = await cluster.visitor().merchant({ enach: true });
});
afterEach(async () => {
  await cluster.close();
  await postgres.stop();
  await rm(scratch, { recursive: true });
});

const shop = () => cluster.through(0, owner);
const config = () => cluster.visitor().get('/config');
const charges = async () => (await cluster.sandbox.ledger()).charges;
const statuses = async ({ id }) => (await shop().debitsOf(id)).map(({ status }) => status);
const client = (name: string, ...args: string[]) =>
  run(join(programs, name), [`--dbname=${cluster.databaseUrl}`, ...args]);

/** With every process of ours stopped, as they are for a restore. */
async function whileStopped(work: () => Promise<unknown>) {
  const running = [...cluster.servers, ...cluster.workers];
  await Promise.all(running.map((process) => cluster.stop(process, 'SIGTERM')));
  await work();
  await Promise.all([cluster.addServer(), cluster.addWorker()]);
}

/** A retry's notice goes now, and is a day old only a moment after the next day opens. */
async function runRetryDay(date: string) {
  await cluster.rest();
  await cluster.sandbox.setClock(new Date(`${date}T07:00:00+05:30`));
  await cluster.rest();
}

async function reconcile(reports = ['adyen-report', 'adyen-accounting-report']) {
  const options = [];
  for (const name of reports) {
    const file = join(scratch, `${name}.csv`);
    await writeFile(file, await (await fetch(`${cluster.servers[0].url}/test/${name}`)).text());
    options.push(`--${name}`, file);
  }
  return cluster.admin('reconcile', ...options);
}

/** Takes a dump, and gives the step that restores it. */
async function backUp() {
  await cluster.rest();
  await config();
  const dump = join(scratch, 'autopay.dump');
  await client('pg_dump', '--format=custom', `--file=${dump}`);
  return async () => {
    await whileStopped(() => client('pg_restore', '--clean', '--single-transaction', dump));
    await cluster.rest();
  };
}

const firstDebit = async ({ id }) => (await shop().debitsOf(id))[0];
const retry = async (mandate) =>
  shop().call('POST', `/debits/${(await firstDebit(mandate)).id}/retry`);

test("a restored dump holds by itself, and ends equal to the providers' books", async () => {
  const terms = { frequency: 'weekly', totalDebits: 2, startDate: day(4) };
  const [enach, upi, bounced, paused, paidInCash] = await activeMandates(cluster, owner, 5, terms);
  const variable = await shop().activeMandate({ amountType: 'variable_max', startDate: day(4) });
  await cluster.runDays([day(1)]);
  const restore = await backUp();
  const dumpedAt = await cluster.sandbox.now();

  await shop().post(`/mandates/${paused.id}/pause`);
  await shop().post(`/debits/${(await shop().debitsOf(paidInCash.id))[0].id}/paid-outside`);
  await shop().post(`/mandates/${variable.id}/collect`, { amountPaise: 700_00 });
  await cluster.sandbox.setBehaviour({ debits: 'hold' });
  await cluster.runDays(days(2, 4));
  await cluster.sandbox.setBehaviour({ debits: 'succeed' });
  for (const { mandateRef, paymentRef } of await charges()) {
    const failure = { type: 'debit_failed', reason: 'payer_declined' } as const;
    const isBounced = mandateRef === bounced.providerMandateRef;
    const result = isBounced ? failure : ({ type: 'debit_succeeded' } as const);
    await cluster.sandbox.sendEvent({ ...result, providerRef: paymentRef });
  }
  await cluster.rest();
  expect(await charges()).toHaveLength(4);

  await restore();
  const held = await config();
  expect(held.collectionHeld).toBe(true);
  expect(Math.abs(Date.parse(held.restoredTo) - dumpedAt.getTime())).toBeLessThan(10_000);
  expect(cluster.errors().join()).toContain('restored copy');
  await cluster.runDays([day(5)]);
  expect(await retry(upi)).toMatchObject({ status: 409, body: { code: 'collection_held' } });

  expect((await reconcile()).stdout).toContain('Booked 3 payments and 1 failure');
  expect((await reconcile()).stdout).toContain('Booked 0 payments and 0 failures');
  expect((await config()).collectionHeld).toBe(true);
  expect((await cluster.admin('resume')).code).toBe(0);
  expect(await config()).toMatchObject({ collectionHeld: false, restoredTo: held.restoredTo });

  expect((await retry(upi)).status).toBe(409);
  expect((await retry(bounced)).status).toBe(200);
  await runRetryDay(day(6));
  await cluster.runDays(days(7, 11));
  for (const paid of [enach, upi, bounced]) {
    expect(await statuses(paid)).toEqual(['succeeded', 'succeeded']);
  }
  for (const unasked of [paused, paidInCash]) {
    expect(await statuses(unasked)).toEqual(['failed', 'succeeded']);
  }
  expect(await statuses(variable)).toEqual(['succeeded']);
  const ledger = await cluster.sandbox.ledger();
  const taken = ledger.charges.filter(({ status }) => status === 'succeeded');
  const ours = (await shop().list('/debits')).filter(({ status }) => status === 'succeeded');
  expect(ours.map((debit) => debit.providerPaymentRef).toSorted()).toEqual(
    taken.map(({ paymentRef }) => paymentRef).toSorted(),
  );
  expect((await shop().get('/dashboard')).collectedThisMonthPaise).toBe(totalPaise(taken));
  expect(ledger.violations).toEqual([]);
});

describe('a restore that loses more than collections', () => {
  let undecided, disputed, paidByLink, refunded, refundedByHand, paidInCash;

  async function tell(type, mandates, more = {}) {
    for (const { providerMandateRef } of mandates) {
      const charge = (await charges()).find(({ mandateRef }) => mandateRef === providerMandateRef);
      await cluster.sandbox.sendEvent({ type, providerRef: charge.paymentRef, ...more });
    }
    await cluster.rest();
  }

  const collected = async () => (await shop().get('/dashboard')).collectedThisMonthPaise;
  const cases = async (kind) =>
    (await cluster.db.selectFrom('cases').selectAll().execute()).filter((row) => row.kind === kind);

  // Each is a pair of ₹1,000 mandates, one on each rail.
  beforeEach(async () => {
    const terms = { amountPaise: 1000_00, totalDebits: 2, startDate: day(4) };
    const pair = () =>
      Promise.all(['upi', 'enach'].map((rail) => shop().activeMandate({ ...terms, rail })));
    [undecided, disputed, paidByLink, refunded, refundedByHand, paidInCash] = [
      await pair(),
      await pair(),
      await pair(),
      await pair(),
      await pair(),
      await pair(),
    ];
    const restore = await backUp();

    const payOutside = async (mandate) =>
      shop().post(`/debits/${(await firstDebit(mandate)).id}/paid-outside`);
    await Promise.all(paidInCash.map(payOutside));
    await cluster.sandbox.setBehaviour({ debits: 'hold' });
    await cluster.runDays(days(1, 4));
    await cluster.sandbox.setBehaviour({ debits: 'succeed' });
    await tell('debit_succeeded', disputed);
    await tell('chargeback', disputed);
    const bounced = [...paidByLink, ...refunded, ...refundedByHand];
    await tell('debit_failed', bounced, { reason: 'payer_declined' });
    await cluster.sandbox.setClock(new Date(`${day(4)}T08:00:00+05:30`));
    for (const mandate of [...paidByLink, ...refunded]) {
      await payerOf(cluster.visitor(), mandate).pay();
    }
    await Promise.all(refundedByHand.map(payOutside));
    await tell('debit_succeeded', [...refunded, ...refundedByHand]);
    for (const { customerId } of refundedByHand) {
      const payments = await shop().list(`/customers/${customerId}/payments`);
      await shop().post(`/payments/${payments.find(({ kind }) => kind === 'autopay').id}/refund`);
    }
    await cluster.rest();
    await restore();
  });

  test("ends equal to the providers' books, with no second charge, refund or demand", async () => {
    const before = await cluster.sandbox.ledger();
    expect((await reconcile()).stdout).toContain('Booked 6 reversals');
    expect((await reconcile()).stdout).toMatch(/Booked 0 payments and 0 failures.\n$/);
    await cluster.admin('resume');
    expect(await collected()).toBe(4000_00);
    for (const mandate of undecided) {
      expect(await firstDebit(mandate)).toMatchObject({
        status: 'processing',
        standing: 'to_come',
      });
    }
    for (const mandate of disputed) {
      expect(await firstDebit(mandate)).toMatchObject({ failureReason: 'charged_back' });
    }
    for (const mandate of [...undecided, ...disputed, ...paidByLink, ...refunded]) {
      expect((await retry(mandate)).status).toBe(409);
    }

    await cluster.runDays([day(5)]);
    await tell('debit_succeeded', undecided);
    await cluster.sandbox.setClock(new Date(`${day(7)}T12:00:00+05:30`));
    await cluster.rest();
    const after = await cluster.sandbox.ledger();
    expect(await collected()).toBe(6000_00);
    expect(after.charges).toHaveLength(10);
    expect(after.refunds).toHaveLength(4);
    expect(after.messages).toEqual(before.messages);
    expect(after.violations).toEqual([]);
    expect(await cases('unresolved_refund')).toEqual([]);
    expect((await cluster.admin('check')).code).toBe(0);
  });

  test("takes and returns nothing twice while Adyen's reports are unread", async () => {
    await reconcile([]);
    await cluster.admin('resume', '--no-adyen-report');
    for (const mandate of paidByLink) {
      expect(await firstDebit(mandate)).toMatchObject({ retryBar: 'payments_unchecked' });
      expect((await retry(mandate)).body.code).toBe('payments_unchecked');
      await payerOf(cluster.visitor(), mandate).tapPay();
    }
    expect((await cluster.sandbox.ledger()).linkPayments).toHaveLength(4);

    await reconcile(['adyen-report']);
    await cluster.rest();
    expect((await cluster.sandbox.ledger()).refunds).toHaveLength(4);
    expect(await cases('unresolved_refund')).toMatchObject([{ mandateId: refunded[0].id }]);
    expect((await retry(paidInCash[0])).status).toBe(200);

    await reconcile();
    expect(await collected()).toBe(4000_00);
    expect((await cluster.admin('check')).code).toBe(0);
  });
});

test('debits that were paid ahead by link in the gap are not debited, even with no report', async () => {
  const terms = { frequency: 'weekly', totalDebits: 2, startDate: day(6) };
  const mandates = await activeMandates(cluster, owner, 2, terms);
  const restore = await backUp();
  for (const mandate of mandates) await payerOf(cluster.visitor(), mandate).pay('what=all');
  await cluster.rest();
  await restore();

  await reconcile([]);
  expect(await cluster.admin('resume')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--adyen-report FILE'),
  });
  expect((await config()).collectionHeld).toBe(true);
  expect((await cluster.admin('resume', '--no-adyen-report')).code).toBe(0);
  const fresh = await shop().activeMandate({ startDate: day(6) });
  await cluster.runDays(days(4, 6));
  expect(await charges()).toMatchObject([{ mandateRef: fresh.providerMandateRef }]);

  expect((await reconcile()).stdout).toContain('Booked 2 payments');
  for (const { id } of mandates) {
    expect(await shop().debitsOf(id)).toMatchObject([
      { outstandingPaise: 0 },
      { outstandingPaise: 0 },
    ]);
  }
});

test('approvals in the gap are recovered, and mandates sent in it become cases', async () => {
  const terms = { amountPaise: 1000_00, frequency: 'weekly', totalDebits: 2, startDate: day(4) };
  const pair = async (make, more = {}) => [
    await shop()[make]({ ...terms, ...more, rail: 'upi' }),
    await shop()[make]({ ...terms, ...more, rail: 'enach' }),
  ];
  const [collected, paidInCash] = [await pair('pendingMandate'), await pair('pendingMandate')];
  const unapproved = await shop().pendingMandate(terms);
  const restore = await backUp();
  for (const { providerMandateRef: providerRef } of [...collected, ...paidInCash]) {
    await cluster.sandbox.sendEvent({ type: 'authorised', providerRef });
  }
  const lost = [
    ...(await pair('activeMandate')),
    ...(await pair('activeMandate', { startDate: day(20) })),
  ];
  await cluster.rest();
  for (const mandate of paidInCash) {
    await shop().post(`/debits/${(await firstDebit(mandate)).id}/paid-outside`);
  }
  await cluster.runDays(days(2, 4));
  await restore();

  const tokens = async (mandates) => {
    const all = (await cluster.sandbox.ledger()).tokens;
    return mandates.map(
      (each) => all.find(({ mandateRef }) => mandateRef === each.providerMandateRef).status,
    );
  };
  expect((await reconcile()).stdout).toMatch(/Recovered \d approvals.\nFound 4 lost mandates/);
  expect((await reconcile()).stdout).not.toMatch(/Recovered|Found/);
  await cluster.rest();
  expect(await tokens(lost)).toEqual(Array(4).fill('active'));
  const lines = (await cluster.admin('cases')).stdout.trim().split('\n');
  const details = lines.flatMap((line) => JSON.parse(line).detail ?? []);
  expect(details.filter((detail) => detail.includes(owner.business.id))).toHaveLength(6);
  for (const { providerMandateRef } of lost) {
    expect(details.join()).toContain(`${providerMandateRef}, approved by`);
  }
  for (const { providerMandateRef } of lost.slice(0, 2)) {
    const paid = (await charges()).find(({ mandateRef }) => mandateRef === providerMandateRef);
    expect(details).toContainEqual(expect.stringMatching(`₹1,000.*${paid.paymentRef}`));
  }

  await cluster.admin('resume');
  await cluster.runDays(days(5, 11));
  for (const mandate of collected)
    expect(await statuses(mandate)).toEqual(['succeeded', 'succeeded']);
  for (const mandate of paidInCash)
    expect(await statuses(mandate)).toEqual(['failed', 'succeeded']);
  expect((await shop().mandate(unapproved.id)).endReason).toBe('approval_lapsed');
  expect(await tokens(lost)).toEqual(Array(4).fill('cancelled'));
  expect(await charges()).toHaveLength(8);
  expect((await cluster.sandbox.ledger()).violations).toEqual([]);
  expect((await cluster.admin('check')).code).toBe(0);
});

test('a disk snapshot goes unnoticed, and yet Retry charges nobody twice', async () => {
  const terms = { frequency: 'weekly', totalDebits: 2 };
  const mandates = await activeMandates(cluster, owner, 2, terms);
  await cluster.runDays(days(1, 2));
  const snapshot = join(scratch, 'snapshot');
  await whileStopped(() =>
    postgres.restart('fast', () => run('cp', ['-a', postgres.directory, snapshot])),
  );
  await cluster.runDays(days(3, 4));
  await whileStopped(() =>
    postgres.restart('fast', async () => {
      await rm(postgres.directory, { recursive: true });
      await run('cp', ['-a', snapshot, postgres.directory]);
    }),
  );
  await cluster.rest();
  expect((await config()).collectionHeld).toBe(false);

  for (const { id } of mandates) {
    await shop().post(`/debits/${(await shop().debitsOf(id))[0].id}/retry`);
  }
  await runRetryDay(day(5));
  // Razorpay's order is paid, so no notice goes. Adyen repeats its first answer.
  const [enach, upi] = await Promise.all(mandates.map(({ id }) => shop().debitsOf(id)));
  expect(enach[0]).toMatchObject({ failureReason: 'notice_refused', attempts: 0 });
  expect(upi[0]).toMatchObject({ status: 'processing', attempts: 1 });
  expect(await charges()).toMatchObject([{ status: 'succeeded' }, { status: 'succeeded' }]);

  await cluster.admin('hold', '--since', day(2));
  expect((await config()).collectionHeld).toBe(true);
  await reconcile();
  for (const mandate of mandates) expect((await statuses(mandate))[0]).toBe('succeeded');
});

test('an outage and a prompt failover hold nothing, but a recovery to an earlier time does', async () => {
  async function startNewTimeline() {
    await postgres.restart('fast', () => writeFile(join(postgres.directory, 'standby.signal'), ''));
    await sql`select pg_promote()`.execute(cluster.db);
  }

  await whileStopped(() => postgres.restart('immediate', () => cluster.openDay(day(5))));
  expect((await config()).collectionHeld).toBe(false);
  await startNewTimeline();
  expect((await config()).collectionHeld).toBe(false);
  await whileStopped(async () => {
    await startNewTimeline();
    await cluster.openDay(day(6));
  });
  expect((await config()).collectionHeld).toBe(true);
});
