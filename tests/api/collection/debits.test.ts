import { describe, expect, test } from 'vitest';
import { standardWebhook } from '../../../sandbox/adyen/webhooks';
import { settleCase } from '../../../server/actions/settle-case';
import { hoursBetween, inIndia, settingForFile } from './setting';

const at = settingForFile();

test('₹2,500 monthly × 12 collects itself', async () => {
  const mandate = await at.shop.activeMandate({ totalDebits: 12 });
  await at.moveTo(366);
  const { notices, charges } = await at.server.ledger(mandate);
  expect(charges.map(({ amountPaise, status }) => [amountPaise, status])).toEqual(
    Array.from({ length: 12 }, () => [2500_00, 'succeeded']),
  );
  expect(notices).toHaveLength(12);
  charges.forEach((charge, index) => {
    expect(inIndia(charge.at)).toBe(`${notices[index].billingDate} 06:00`);
    expect(Math.round(hoursBetween(notices[index].at, charge.at))).toBe(48);
  });
  expect(await at.shop.mandate(mandate.id)).toMatchObject({
    status: 'completed',
    paidDebits: 12,
    nextDebitDate: null,
    balance: { paidPaise: 30_000_00 },
  });
  expect(await at.tokens(mandate)).toEqual(['cancelled']);
});

test('₹1,50,000 monthly × 6 on eNACH completes, with a bounce and its retry three days later', async () => {
  const terms = { rail: 'enach', amountPaise: 1_50_000_00, totalDebits: 6 };
  const { mandate, debit } = await at.withFailedDebit(terms, 'insufficient_funds');
  expect(debit).toMatchObject({
    status: 'failed',
    failureReason: 'insufficient_funds',
    nextAttemptAt: null,
  });
  await at.shop.post(`/debits/${debit.id}/retry`);
  await at.moveTo(200);
  const { notices, charges } = await at.server.ledger(mandate);
  expect(charges.map(({ status }) => status)).toEqual(['failed', ...Array(6).fill('succeeded')]);
  expect(notices).toHaveLength(7);
  expect(Math.floor(hoursBetween(charges[0].at, charges[1].at))).toBe(72);
  expect((await at.shop.mandate(mandate.id)).status).toBe('completed');
});

test('a debit for tomorrow runs as soon as its notice is 24 hours old', async () => {
  await at.moveTo(0, '11:00');
  const mandate = await at.shop.activeMandate({ startDate: at.day(1) });
  await at.moveTo(2);
  expect((await at.notices(mandate)).map((notice) => inIndia(notice.at))).toEqual([
    `${at.day(0)} 13:00`,
  ]);
  expect((await at.charges(mandate)).map((charge) => inIndia(charge.at))).toEqual([
    `${at.day(1)} 13:00`,
  ]);
});

describe.each(['upi', 'enach'])('on %s', (rail) => {
  const active = () => at.shop.activeMandate({ rail, startDate: at.day(3) });

  test('a debit whose date an outage took is missed, and never runs unasked', async () => {
    const mandate = await active();
    await at.moveTo(2);
    await at.moveTo(4, '08:00', { outage: true });
    await at.moveTo(10);
    expect(await at.debit(mandate)).toMatchObject({
      status: 'failed',
      failureReason: 'missed',
      attempts: 0,
      canRetry: true,
    });
    expect(await at.charges(mandate)).toEqual([]);
  });

  test('a business that its provider turns down collects nothing', async () => {
    const mandate = await active();
    await at.moveTo(2);
    const { providerMerchantId, enachMerchantId } = at.shop.business;
    if (rail === 'upi') await at.server.event('kyc_rejected', providerMerchantId);
    else await at.server.event('enach_rejected', enachMerchantId);
    await at.moveTo(4);
    expect(await at.debit(mandate)).toMatchObject({ failureReason: 'missed', attempts: 0 });
    expect(await at.charges(mandate)).toEqual([]);
  });

  test('a refused notice fails the debit without spending an attempt', async () => {
    const mandate = await active();
    await at.server.behave({ notices: 'refuse' });
    await at.moveTo(4);
    expect(await at.debit(mandate)).toMatchObject({
      status: 'failed',
      failureReason: 'notice_refused',
      attempts: 0,
    });
    expect(await at.charges(mandate)).toEqual([]);
  });

  test('a notice that could not be sent goes when it can', async () => {
    const mandate = await active();
    await at.server.behave({ notices: 'unreachable' });
    await at.moveTo(2, '14:00');
    await at.server.behave({ notices: 'accept' });
    await at.moveTo(4);
    const { notices, charges } = await at.server.ledger(mandate);
    expect([notices.length, charges.length]).toEqual([1, 1]);
    expect(hoursBetween(notices[0].at, charges[0].at)).toBeGreaterThanOrEqual(24);
  });

  test('a debit that was never sent spends no attempt, and is tried again that day', async () => {
    const mandate = await active();
    await at.moveTo(2);
    await at.server.behave({ debits: 'unreachable' });
    await at.moveTo(3, '08:00');
    expect(await at.debit(mandate)).toMatchObject({ status: 'notified', attempts: 0 });
    await at.server.behave({ debits: 'succeed' });
    await at.moveTo(3, '14:00');
    expect(await at.debit(mandate)).toMatchObject({ status: 'succeeded', attempts: 1 });
    expect(await at.charges(mandate)).toHaveLength(1);
  });

  test('a provider that is unreachable all day makes it missed by midnight', async () => {
    const mandate = await active();
    await at.moveTo(2);
    await at.server.behave({ debits: 'unreachable' });
    await at.moveTo(4, '00:01');
    expect(await at.debit(mandate)).toMatchObject({
      // eNACH loses its day at 09:00, so the notice for its next date has gone by now.
      status: mandate.rail === 'upi' ? 'failed' : 'notified',
      failureReason: 'missed',
      attempts: 0,
    });
  });

  test('a lost reply stays processing, and never makes a second payment', async () => {
    const mandate = await active();
    await at.server.behave({ debits: 'drop_reply' });
    await at.moveTo(3, '06:10');
    const debit = await at.debit(mandate);
    expect(debit).toMatchObject({ status: 'processing', attempts: 1, canRetry: false });
    expect(await at.refusal(`/debits/${debit.id}/retry`)).toBe('409 debit_processing');
    await at.moveTo(5);
    expect(await at.debit(mandate)).toMatchObject({ status: 'succeeded', attempts: 1 });
    expect(await at.charges(mandate)).toHaveLength(1);
  });

  test('a debit with no result is raised to the operator', async () => {
    const mandate = await active();
    await at.server.behave({ debits: 'hold' });
    const patienceDays = rail === 'upi' ? 1 : 4;
    await at.moveTo(3 + patienceDays, '05:00');
    expect(await at.cases(mandate)).toEqual([]);
    await at.moveTo(3 + patienceDays, '07:00');
    expect(await at.cases(mandate)).toMatchObject([{ kind: 'unresolved_debit' }]);
    expect((await at.debit(mandate)).status).toBe('processing');
  });

  test('success wins over an earlier failure, whatever its timestamp, and drops the retry', async () => {
    const { mandate, debit } = await at.withFailedDebit({ rail });
    await at.shop.post(`/debits/${debit.id}/retry`);
    await at.server.event('debit_succeeded', debit.providerPaymentRef, {
      at: '2020-01-01T00:00:00Z',
    });
    await at.moveTo(10);
    const settled = await at.debit(mandate);
    expect(settled).toMatchObject({
      status: 'succeeded',
      attempts: 1,
      nextAttemptAt: null,
      failureReason: null,
    });
    expect(inIndia(settled.settledAt)).toBe(`${at.day(3)} 06:00`);
    expect(await at.charges(mandate)).toHaveLength(1);
  });

  test('contradictions are kept and raised', async () => {
    const { mandate, debit: first } = await at.withFailedDebit({ rail });
    await at.shop.post(`/debits/${first.id}/retry`);
    await at.moveTo(7);
    const { providerPaymentRef } = await at.debit(mandate);
    await at.server.event('debit_failed', providerPaymentRef);
    await at.server.event('debit_succeeded', first.providerPaymentRef);
    await at.server.event('chargeback', providerPaymentRef);
    expect((await at.cases(mandate)).map(({ kind }) => kind)).toEqual([
      'failure_after_success',
      'second_success',
      'chargeback',
    ]);
    expect(await at.debit(mandate)).toMatchObject({
      status: 'failed',
      failureReason: 'charged_back',
      attempts: 2,
      providerPaymentRef,
    });
    // One payment was refunded, and the payer's bank took back the other.
    expect((await at.shop.mandate(mandate.id)).balance.paidPaise).toBe(0);
  });

  test('a closed account revokes the mandate, here and at the provider', async () => {
    const { mandate, debit } = await at.withFailedDebit({ rail }, 'account_closed');
    expect(debit).toMatchObject({
      failureReason: 'account_closed',
      nextAttemptAt: null,
      retryBar: 'mandate_not_active',
    });
    expect(await at.shop.mandate(mandate.id)).toMatchObject({
      status: 'revoked',
      endReason: 'account_closed',
      owedPaise: 7500_00,
    });
    expect(await at.statuses(mandate)).toEqual(['failed']);
    expect(await at.tokens(mandate)).not.toContain('active');
  });
});

test('a redelivered event is applied once', async () => {
  const mandate = await at.shop.activeMandate();
  await at.server.event('authorised', mandate.providerMandateRef, { id: 'second-approval' });
  await at.server.behave({ mandates: 'unreachable' });
  await at.server.event('authorised', mandate.providerMandateRef, { id: 'second-approval' });
  const queued = await at.server.context.db
    .selectFrom('cancellations')
    .select('id')
    .where('mandateId', '=', mandate.id)
    .execute();
  expect(queued).toEqual([]);
});

/** Sends a signed webhook that the sandbox's own Adyen never would. */
async function sendFromAdyen(eventCode, merchantReference, pspReference, value) {
  const { path, body } = standardWebhook(
    {
      eventCode,
      success: 'true',
      reason: 'null',
      pspReference,
      merchantReference,
      merchantAccountCode: at.shop.business.providerMerchantId,
      amount: { currency: 'INR', value },
      paymentMethod: 'upi_qr',
      additionalData: {},
    },
    (await at.server.now()).getTime(),
  );
  await at.server.post(path, undefined, { raw: body });
}

test('a failed refund of the ₹2 check is raised', async () => {
  const mandate = await at.shop.activeMandate();
  await sendFromAdyen('REFUND_FAILED', `S${mandate.id}request`, 'REFUND1', 200);
  expect(await at.cases(mandate)).toMatchObject([{ kind: 'refund_failed' }]);
});

test('a success for the wrong amount stops the retry until the operator decides', async () => {
  const { mandate, debit } = await at.withFailedDebit({}, 'insufficient_funds');
  const [{ reference, paymentRef }] = await at.charges(mandate);
  await sendFromAdyen('AUTHORISATION', reference, paymentRef, debit.amountPaise + 1);
  await at.moveTo(12);
  expect(await at.debit(mandate)).toMatchObject({ status: 'processing', canRetry: false });
  expect(await at.charges(mandate)).toHaveLength(1);

  const [raised] = await at.cases(mandate);
  expect(raised.kind).toBe('wrong_amount');
  await settleCase(at.server.context, raised.id, { note: 'Paisa refunded', result: 'succeeded' });
  expect((await at.debit(mandate)).status).toBe('succeeded');
});
