import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { RAILS } from '../../domain/vocabulary';
import { debitCall } from './fixtures';
import { startRig } from './rig';

describe.each(RAILS)('%s', (name) => {
  let rig;
  let mandate;
  beforeEach(async () => {
    rig = await startRig(name);
    mandate = await rig.approved();
  });
  afterEach(() => rig.close());

  const ledger = () => rig.control.ledger();
  const statuses = async () => (await ledger()).charges.map(({ status }) => status);
  /** How the collector resolves a doubt: by looking where it can, else under the same key. */
  const askAgain = (call) => (rig.rail.lookUp ?? rig.rail.charge)(call);

  test('a notice and its debit collect the amount once', async () => {
    const call = await rig.notified(mandate, { amountPaise: 1_999_05 });
    const { kind, paymentRef } = await rig.rail.charge(call);
    expect(kind).toBe('pending');
    const { attemptRef, amountPaise, billingDate } = call;
    expect(await rig.news()).toMatchObject([
      { kind: 'succeeded', attemptRef, paymentRef, amountPaise, account: mandate.account },
    ]);
    expect(await ledger()).toMatchObject({
      notices: [{ mandateRef: mandate.mandateRef, amountPaise, billingDate }],
      charges: [{ paymentRef, amountPaise, status: 'succeeded' }],
      violations: [],
    });
    expect(await rig.send('chargeback', paymentRef)).toMatchObject([
      { kind: 'chargeback', attemptRef, paymentRef },
    ]);
  });

  test.each([
    ['insufficient_funds', 'insufficient_funds'],
    ['bank_unavailable', 'bank_unavailable'],
    ['limit_exceeded', 'limit_exceeded'],
    ['payer_declined', 'payer_declined'],
    ['payer_paused', 'payer_declined'],
    ['account_closed', 'account_closed'],
    ['mandate_inactive', 'mandate_inactive'],
    ['other', 'other'],
  ])("the bank's %s is our %s", async (failureReason, reason) => {
    await rig.wait(31);
    await rig.control.setBehaviour({ debits: 'fail', failureReason });
    const call = await rig.notified(mandate);
    const { paymentRef } = await rig.rail.charge(call);
    expect(await rig.news()).toMatchObject([
      { kind: 'failed', reason, paymentRef, attemptRef: call.attemptRef },
    ]);
  });

  test('a debit on a mandate that the payer has revoked fails for good', async () => {
    await rig.wait(31);
    const call = await rig.notified(mandate);
    await rig.send('revoked', mandate.mandateRef);
    expect(await rig.rail.charge(call)).toMatchObject({
      kind: 'failed',
      reason: 'mandate_inactive',
    });
  });

  test('a retry behind a fresh notice is a new attempt', async () => {
    await rig.control.setBehaviour({ debits: 'fail' });
    const first = await rig.notified(mandate);
    await rig.rail.charge(first);
    await rig.control.setBehaviour({ debits: 'succeed' });
    const { debitId, noticeRef: earlierNoticeRef } = first;
    const retry = await rig.notified(mandate, { debitId, noticeNo: 2, earlierNoticeRef });
    await rig.rail.charge(retry);
    expect(await rig.news()).toMatchObject([
      { kind: 'failed', attemptRef: first.attemptRef },
      { kind: 'succeeded', attemptRef: retry.attemptRef },
    ]);
    expect((await ledger()).violations).toEqual([]);
  });

  test.each([[[2_143_00, 1_143_00]], [[2_143_00, 1_143_00, 2_143_00]], [[2_143_00, 2_143_00]]])(
    'after notices of %j on later and later dates, the last is collected',
    async (amounts) => {
      let call;
      for (const [index, amountPaise] of amounts.entries()) {
        const earlier = call && { debitId: call.debitId, earlierNoticeRef: call.noticeRef };
        call = await rig.notified(mandate, { ...earlier, amountPaise, noticeNo: index + 1 });
      }
      await rig.rail.charge(call);
      expect(await ledger()).toMatchObject({
        charges: [{ amountPaise: amounts.at(-1), status: 'succeeded' }],
        violations: [],
      });
    },
  );

  test('a lost reply is unknown, and is resolved without a second payment', async () => {
    const call = await rig.notified(mandate);
    await rig.control.setBehaviour({ debits: 'drop_reply' });
    expect((await rig.rail.charge(call)).kind).toBe('unknown');
    const found = await askAgain(call);
    expect(found.kind).toMatch(/pending|succeeded/);
    expect(await ledger()).toMatchObject({
      charges: [{ paymentRef: found.paymentRef, status: 'succeeded' }],
      violations: [],
    });
  });

  test('a payment that the bank has not answered stays pending', async () => {
    const call = await rig.notified(mandate);
    await rig.control.setBehaviour({ debits: 'hold' });
    await rig.rail.charge(call);
    expect((await askAgain(call)).kind).toBe('pending');
    expect(await statuses()).toEqual(['pending']);
  });

  test('an unreachable provider takes nothing, and the same call works later', async () => {
    const call = await rig.notified(mandate);
    await rig.control.setBehaviour({ debits: 'unreachable' });
    expect((await rig.rail.charge(call)).kind).toBe('never_sent');
    expect(await statuses()).toEqual([]);
    await rig.control.setBehaviour({ debits: 'succeed' });
    await rig.rail.charge(call);
    expect(await statuses()).toEqual(['succeeded']);
  });

  test('a debit above the notified amount is refused', async () => {
    const call = await rig.notified(mandate, { amountPaise: 100_00 });
    expect((await rig.rail.charge({ ...call, amountPaise: 200_00 })).kind).toBe('refused');
    expect(await statuses()).toEqual([]);
  });

  test.each([
    ['refuse', 'refused'],
    ['unreachable', 'never_sent'],
  ])('a notice while notices are set to %s is %s', async (notices, kind) => {
    await rig.control.setBehaviour({ notices });
    expect((await rig.rail.notify(debitCall(mandate, rig.now()))).kind).toBe(kind);
    expect((await ledger()).notices).toEqual([]);
  });

  test('a notice or a debit past its time is not sent', async () => {
    const call = await rig.notified(mandate);
    const late = { sendBy: rig.now() };
    expect((await rig.rail.charge({ ...call, ...late })).kind).toBe('never_sent');
    const next = debitCall(mandate, rig.now(), { noticeNo: 2, ...late });
    expect((await rig.rail.notify(next)).kind).toBe('never_sent');
    expect(await ledger()).toMatchObject({ notices: [{}], charges: [] });
  });
});
