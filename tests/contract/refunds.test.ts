import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { RAILS } from '../../domain/vocabulary';
import { newId } from './fixtures';
import { startRig } from './rig';

describe.each(RAILS)('%s', (name) => {
  let rig;
  let mandate;
  let debit;
  let call;
  beforeEach(async () => {
    rig = await startRig(name);
    mandate = await rig.approved();
    debit = await rig.notified(mandate, { amountPaise: 2_143_00 });
    const { paymentRef } = await rig.rail.charge(debit);
    await rig.news();
    call = { account: mandate.account, paymentRef, refundId: newId(), amountPaise: 1_000_00 };
  });
  afterEach(() => rig.close());

  const ledger = () => rig.control.ledger();
  const statuses = async () => (await ledger()).refunds.map(({ status }) => status);

  test('a refund is made once, however often it is asked for', async () => {
    expect((await rig.rail.refund(call)).kind).toBe('pending');
    expect((await rig.rail.refund(call)).kind).toMatch(/^(pending|refunded)$/);
    const { refundId, account } = call;
    expect(await rig.news()).toMatchObject([
      { kind: 'refunded', refundId, account, amountPaise: 1_000_00 },
    ]);
    expect(await ledger()).toMatchObject({
      refunds: [{ mandateRef: mandate.mandateRef, amountPaise: 1_000_00, status: 'succeeded' }],
      violations: [],
    });
  });

  test.each([
    ['drop_reply', 'unknown'],
    ['unreachable', 'never_sent'],
    ['refuse', 'refused'],
  ])('with refunds set to %s it is %s, and a repeat leaves one', async (refunds, kind) => {
    await rig.control.setBehaviour({ refunds });
    expect((await rig.rail.refund(call)).kind).toBe(kind);
    await rig.control.setBehaviour({ refunds: 'succeed' });
    await rig.rail.refund(call);
    expect(await statuses()).toEqual(['succeeded']);
  });

  test('refunds can total the payment, and no more', async () => {
    const refund = (amountPaise) => rig.rail.refund({ ...call, refundId: newId(), amountPaise });
    await refund(1_000_00);
    expect((await refund(1_143_01)).kind).toBe('refused');
    expect((await refund(1_143_00)).kind).toBe('pending');
  });

  test('a refund can fail at once, or be sent back after it succeeded', async () => {
    await rig.control.setBehaviour({ refunds: 'fail' });
    await rig.rail.refund(call);
    expect(await rig.news()).toMatchObject([{ kind: 'not_refunded', refundId: call.refundId }]);

    const refundId = newId();
    await rig.control.setBehaviour({ refunds: 'hold' });
    await rig.rail.refund({ ...call, refundId });
    expect(await rig.news()).toEqual([]);
    expect([
      ...(await rig.send('refund_succeeded', call.paymentRef)),
      ...(await rig.send('refund_failed', call.paymentRef)),
    ]).toMatchObject([
      { kind: 'refunded', refundId },
      { kind: 'not_refunded', refundId },
    ]);
    expect(await statuses()).toEqual(['failed', 'failed']);
  });

  test('each chargeback on a payment has its own reference and amount', async () => {
    const [first] = await rig.send('chargeback', call.paymentRef, { amountPaise: 143_00 });
    const [second] = await rig.send('chargeback', call.paymentRef, { amountPaise: 2_000_00 });
    expect([first.amountPaise, second.amountPaise]).toEqual([143_00, 2_000_00]);
    expect(first.chargebackRef).not.toBe(second.chargebackRef);
  });

  test('a debit that the books know as paid can be collected again', async () => {
    const { debitId, noticeRef: earlierNoticeRef, amountPaise } = debit;
    const again = { debitId, earlierNoticeRef, amountPaise, noticeNo: 2, paymentsBooked: 1 };
    await rig.rail.charge(await rig.notified(mandate, again));
    expect(await rig.news()).toMatchObject([{ kind: 'succeeded', amountPaise }]);
  });
});
