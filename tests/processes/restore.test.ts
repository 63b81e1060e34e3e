// Which databases are taken for a restore, and what is held.
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { activeMandates, day, days, totalPaise } from './books';
import {
  backUp,
  charges,
  cluster,
  config,
  owner,
  postgres,
  reconcile,
  restoresForFile,
  retry,
  run,
  runRetryDay,
  scratch,
  shop,
  statuses,
  whileStopped,
} from './restore-setting';

restoresForFile();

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
