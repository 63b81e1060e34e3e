import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { RAILS } from '../../domain/vocabulary';
import { readAdyenReport } from '../../server/providers/adyen/report';
import { merchant, newId, progress } from './fixtures';
import { startRig, valueOf } from './rig';

describe.each(RAILS)('for a mandate on %s', (name) => {
  let rig;
  let upi;
  let call;
  beforeEach(async () => {
    rig = await startRig(name);
    upi = rig.providers.rails.upi;
    const { mandateRef, terms } = await rig.approved();
    const account = valueOf(await upi.onboard(merchant(), progress()));
    const { returnUrl } = terms;
    call = { account, mandateRef, returnUrl, payRequestId: newId(), amountPaise: 15_001_00 };
  });
  afterEach(() => rig.close());

  const ledger = () => rig.control.ledger();

  test.each([
    ['qr', 'upi://pay?'],
    ['intent', 'upi://pay?'],
    ['gpay', 'gpay://upi/pay?'],
  ])('a request by %s opens %s for five minutes, once', async (form, start) => {
    const request = valueOf(await upi.requestPayment(call, form));
    expect(request.uri.slice(0, start.length)).toBe(start);
    expect(request.uri).toContain('am=15001.00');
    expect(request.expiresAt - rig.now()).toBeLessThanOrEqual(5 * 60_000);
    expect(valueOf(await upi.requestPayment(call, form)).uri).toBe(request.uri);
    expect(await ledger()).toMatchObject({ linkPayments: [{ status: 'pending' }], violations: [] });
  });

  test('a result after the expiry counts, is in the report, and can be refunded', async () => {
    const { account, mandateRef, payRequestId, amountPaise } = call;
    valueOf(await upi.requestPayment(call, 'qr'));
    await rig.wait(2);
    expect(await rig.news()).toEqual([]);
    const [paid] = await rig.send('paid_by_link', mandateRef);
    expect(paid).toMatchObject({ kind: 'link_paid', account, payRequestId, amountPaise });
    const report = readAdyenReport(Buffer.from(await rig.control.adyenReport()));
    expect(report).toEqual([{ ...paid, at: expect.any(String) }]);

    await upi.refund({ account, paymentRef: paid.paymentRef, refundId: newId(), amountPaise });
    expect(await rig.news()).toMatchObject([{ kind: 'refunded', amountPaise }]);
    const row = { mandateRef, amountPaise, status: 'succeeded' };
    expect(await ledger()).toMatchObject({
      linkPayments: [row],
      refunds: [row],
      charges: [],
      violations: [],
    });
    expect(
      await rig.control.sendEvent({ type: 'paid_by_link', providerRef: mandateRef }),
    ).toBeNull();
  });

  test('a failure is told only when no money can have moved', async () => {
    valueOf(await upi.requestPayment(call, 'intent'));
    expect(await rig.send('link_failed', call.mandateRef)).toMatchObject([
      { kind: 'link_failed', payRequestId: call.payRequestId },
    ]);
    valueOf(await upi.requestPayment({ ...call, payRequestId: newId() }, 'intent'));
    expect(await rig.send('link_failed', call.mandateRef, { reason: 'timed_out' })).toEqual([]);
  });

  test('a chargeback names its request', async () => {
    valueOf(await upi.requestPayment(call, 'qr'));
    const [{ paymentRef, payRequestId }] = await rig.send('paid_by_link', call.mandateRef);
    expect(await rig.send('chargeback', paymentRef)).toMatchObject([
      { kind: 'link_charged_back', paymentRef, payRequestId, amountPaise: 15_001_00 },
    ]);
  });

  test.each([
    ['refuse', 'refused'],
    ['unreachable', 'never_sent'],
  ])('a request while link payments are set to %s is %s', async (linkPayments, kind) => {
    await rig.control.setBehaviour({ linkPayments });
    expect((await upi.requestPayment(call, 'qr')).kind).toBe(kind);
    expect((await ledger()).linkPayments).toEqual([]);
  });
});
