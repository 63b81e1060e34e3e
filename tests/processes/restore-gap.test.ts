// What happened between the backup and the restore, and how it is recovered.
import { beforeEach, describe, expect, test } from 'vitest';
import { payerOf } from '../support/payer';
import { activeMandates, day, days } from './books';
import {
  backUp,
  charges,
  cluster,
  config,
  firstDebit,
  owner,
  reconcile,
  restoresForFile,
  retry,
  shop,
  statuses,
} from './restore-setting';

restoresForFile();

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
    // A refund that a worker holds is not due, so the cluster can seem at rest before its case is raised.
    await expect
      .poll(() => cases('unresolved_refund'), { timeout: 30_000 })
      .toMatchObject([{ mandateId: refunded[0].id }]);
    await cluster.rest();
    expect((await cluster.sandbox.ledger()).refunds).toHaveLength(4);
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
