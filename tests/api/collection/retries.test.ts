import { describe, expect, test } from 'vitest';
import { hoursBetween, inIndia, settingForFile } from './setting';

const at = settingForFile();
const retry = (debit) => at.shop.post(`/debits/${debit.id}/retry`);

describe('Retry', () => {
  test('books the earliest lawful attempt behind a fresh notice, and a second tap changes nothing', async () => {
    const { mandate, debit } = await at.withFailedDebit();
    expect(debit).toMatchObject({
      status: 'failed',
      attempts: 1,
      canRetry: true,
      failureDetail: expect.any(String),
    });
    const booked = await retry(debit);
    expect(booked).toMatchObject({ attempts: 1, canRetry: false, scheduledDate: at.day(3) });
    expect(inIndia(booked.nextAttemptAt)).toBe(`${at.day(4)} 08:00`);
    await retry(debit);
    await at.moveTo(6);
    expect((await at.notices(mandate)).map(({ billingDate }) => billingDate)).toEqual([
      at.day(3),
      at.day(4),
    ]);
    expect(await at.debit(mandate)).toMatchObject({
      status: 'succeeded',
      attempts: 2,
      scheduledDate: at.day(3),
    });
  });

  test('stops after the third attempt', async () => {
    const { mandate, debit } = await at.withFailedDebit();
    await at.server.behave({ debits: 'fail' });
    for (const day of [5, 7]) {
      await retry(debit);
      await at.moveTo(day);
    }
    expect(await at.debit(mandate)).toMatchObject({
      status: 'failed',
      attempts: 3,
      canRetry: false,
      retryBar: 'attempts_exhausted',
    });
    expect(await at.refusal(`/debits/${debit.id}/retry`)).toBe('409 attempts_exhausted');
  });

  test("is barred past the mandate's end", async () => {
    const { debit } = await at.withFailedDebit({ endDate: at.day(3) });
    expect(debit).toMatchObject({ canRetry: false, retryBar: 'past_validity' });
    expect(await at.refusal(`/debits/${debit.id}/retry`)).toBe('409 past_validity');
  });

  test('late at night books the day after tomorrow, to have an hour to spare', async () => {
    const { debit } = await at.withFailedDebit();
    await at.moveTo(3, '23:10');
    expect(inIndia((await retry(debit)).nextAttemptAt)).toBe(`${at.day(5)} 06:00`);
  });

  test('runs once a day for each mandate', async () => {
    const mandate = await at.shop.activeMandate({ frequency: 'daily', totalDebits: 2 });
    await at.server.behave({ debits: 'fail' });
    await at.moveTo(4);
    const booked = [
      await retry(await at.debit(mandate, 0)),
      await retry(await at.debit(mandate, 1)),
    ];
    expect(booked.map(({ runDate }) => runDate)).toEqual([at.day(5), at.day(6)]);
  });
});

describe('automatic retry', () => {
  test('collects a low balance three days later with no tap, after its own notice', async () => {
    const { mandate, debit } = await at.withFailedDebit({}, 'insufficient_funds');
    expect(debit).toMatchObject({ status: 'failed', retryKind: 'automatic', canRetry: true });
    expect(inIndia(debit.nextAttemptAt)).toBe(`${at.day(6)} 06:00`);
    await at.moveTo(7);
    const { notices, charges } = await at.server.ledger(mandate);
    expect(charges.map((charge) => [inIndia(charge.at), charge.status])).toEqual([
      [`${at.day(3)} 06:00`, 'failed'],
      [`${at.day(6)} 06:00`, 'succeeded'],
    ]);
    expect(notices[1].billingDate).toBe(at.day(6));
    expect(hoursBetween(notices[1].at, charges[1].at)).toBeGreaterThanOrEqual(24);
  });

  test('is brought forward by Retry', async () => {
    const { mandate, debit } = await at.withFailedDebit({}, 'bank_unavailable');
    expect((await retry(debit)).runDate).toBe(at.day(4));
    await at.moveTo(10);
    expect((await at.charges(mandate)).map(({ status }) => status)).toEqual([
      'failed',
      'succeeded',
    ]);
  });

  test('with Retry tapped twice as it starts makes one charge', async () => {
    const { mandate, debit } = await at.withFailedDebit({}, 'insufficient_funds');
    await at.moveTo(6, '05:59');
    const tap = () => at.shop.call('POST', `/debits/${debit.id}/retry`);
    await Promise.all([tap(), at.moveTo(6, '06:01'), tap()]);
    await at.moveTo(12);
    expect((await at.charges(mandate)).map(({ status }) => status)).toEqual([
      'failed',
      'succeeded',
    ]);
    expect((await at.debit(mandate)).attempts).toBe(2);
  });

  test.each([
    ['on eNACH', { rail: 'enach' }, 'insufficient_funds'],
    ['on a daily mandate', { frequency: 'daily', totalDebits: 1 }, 'insufficient_funds'],
    ['for a closed account', {}, 'account_closed'],
    ['when the payer declined', {}, 'payer_declined'],
  ])('never happens %s', async (_, terms, reason) => {
    const { mandate, debit } = await at.withFailedDebit(terms, reason);
    expect(debit).toMatchObject({ failureReason: reason, nextAttemptAt: null });
    await at.moveTo(12);
    expect(await at.charges(mandate)).toHaveLength(1);
  });

  test('that is booked is dropped by the switch', async () => {
    const { mandate } = await at.withFailedDebit({}, 'insufficient_funds');
    await at.shop.put('/business', { autoRetry: false });
    expect(await at.debit(mandate)).toMatchObject({ nextAttemptAt: null, canRetry: true });
    await at.moveTo(12);
    expect(await at.charges(mandate)).toHaveLength(1);
  });

  test('can be switched off', async () => {
    await at.shop.put('/business', { autoRetry: false });
    const { debit } = await at.withFailedDebit({}, 'insufficient_funds');
    expect(debit).toMatchObject({ status: 'failed', nextAttemptAt: null });
  });
});

describe('a debit marked paid outside is never charged', () => {
  test('after its notice', async () => {
    const mandate = await at.shop.activeMandate({ frequency: 'one_time' });
    await at.moveTo(2);
    const debit = await at.debit(mandate);
    expect(debit.status).toBe('notified');
    expect(await at.shop.post(`/debits/${debit.id}/paid-outside`)).toMatchObject({
      status: 'skipped',
      skipReason: 'paid_outside',
    });
    expect(await at.shop.mandate(mandate.id)).toMatchObject({
      status: 'completed',
      balance: { paidPaise: 2500_00 },
    });
    await at.moveTo(5);
    expect(await at.charges(mandate)).toEqual([]);
  });

  test.each([3, 5])('while a retry is booked (day %i)', async (day) => {
    const { mandate, debit } = await at.withFailedDebit({}, 'insufficient_funds');
    await at.moveTo(day, '09:00');
    await at.shop.post(`/debits/${debit.id}/paid-outside`);
    await at.moveTo(12);
    expect(await at.charges(mandate)).toHaveLength(1);
  });

  test('but a late success of its failed attempt is kept and raised', async () => {
    const { mandate, debit } = await at.withFailedDebit();
    await at.shop.post(`/debits/${debit.id}/paid-outside`);
    await at.server.event('debit_succeeded', debit.providerPaymentRef);
    expect((await at.debit(mandate)).status).toBe('succeeded');
    expect(await at.cases(mandate)).toMatchObject([{ kind: 'success_on_skipped_debit' }]);
  });
});

describe('Send again', () => {
  async function revokedWithArrears() {
    const { mandate, debit } = await at.withFailedDebit();
    await at.server.event('revoked', mandate.providerMandateRef);
    return {
      old: mandate,
      debit,
      terms: { customerId: mandate.customerId, replacesMandateId: mandate.id },
    };
  }
  const balance = async ({ customerId }) => (await at.shop.get(`/customers/${customerId}`)).balance;

  test('carries arrears that are owed once and collected once', async () => {
    const { old, terms } = await revokedWithArrears();
    const next = await at.shop.pendingMandate(terms);
    expect(await balance(old)).toMatchObject({
      paidPaise: 0,
      overduePaise: 2500_00,
      uncollectedPaise: 5000_00,
      toComePaise: 0,
    });
    const first = await at.debit(next);
    expect(first.canMarkPaid).toBe(false);
    expect(await at.refusal(`/debits/${first.id}/paid-outside`)).toBe('409 dues_on_old_mandate');

    await at.server.event('authorised', next.providerMandateRef);
    expect(await balance(old)).toMatchObject({
      paidPaise: 0,
      overduePaise: 0,
      uncollectedPaise: 0,
      toComePaise: 7500_00,
    });
    await at.moveTo(100);
    expect(await balance(old)).toMatchObject({
      paidPaise: 7500_00,
      overduePaise: 0,
      uncollectedPaise: 0,
      toComePaise: 0,
    });
    expect(await at.refusal('/mandates', await at.shop.terms(terms))).toBe('409 already_replaced');
  });

  test('allows one live successor, and another once that has lapsed', async () => {
    const { terms } = await revokedWithArrears();
    const second = await at.shop.draftMandate(terms);
    await at.shop.pendingMandate(terms);
    expect(await at.refusal(`/mandates/${second.id}/send`)).toBe('409 already_replaced');
    await at.moveTo(4, '09:00');
    expect((await at.shop.post(`/mandates/${second.id}/send`)).status).toBe(
      'pending_authorisation',
    );
  });

  test('that lapses brings dismissed dues back to attention', async () => {
    const { old, terms } = await revokedWithArrears();
    await at.shop.post('/attention/dismiss', { kind: 'mandate_revoked', mandateId: old.id });
    await at.shop.pendingMandate(terms);
    await at.moveTo(4, '09:00');
    expect(await at.shop.list('/attention')).toMatchObject([
      { mandateId: old.id, amountPaise: 7500_00 },
    ]);
  });

  test.each(['drafted', 'sent'])('never collects what is paid once it is %s', async (when) => {
    const { old, debit, terms } = await revokedWithArrears();
    const { id } = await at.shop.draftMandate(terms);
    const pay = () => at.shop.post(`/debits/${debit.id}/paid-outside`);
    if (when === 'drafted') await pay();
    const next = await at.shop.post(`/mandates/${id}/send`);
    if (when === 'sent') await pay();
    await at.server.event('authorised', next.providerMandateRef);
    expect(await at.debit(next)).toMatchObject({
      status: 'skipped',
      skipReason: 'settled_earlier',
    });
    await at.moveTo(80);
    expect(await at.charges(next)).toHaveLength(2);
    expect(await balance(old)).toMatchObject({ paidPaise: 7500_00, overduePaise: 0 });
  });

  test('waits while a debit is processing', async () => {
    const mandate = await at.shop.activeMandate();
    await at.server.behave({ debits: 'hold' });
    await at.moveTo(3);
    await at.shop.post(`/mandates/${mandate.id}/cancel`);
    const terms = await at.shop.terms({
      customerId: mandate.customerId,
      replacesMandateId: mandate.id,
      totalDebits: 2,
    });
    expect(await at.refusal('/mandates', terms)).toBe('409 debit_processing');
  });
});
