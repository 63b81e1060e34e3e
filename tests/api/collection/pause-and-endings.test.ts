import { describe, expect, test } from 'vitest';
import { settingForFile } from './setting';

const at = settingForFile();
const act = (mandate, action) => at.shop.post(`/mandates/${mandate.id}/${action}`);
const weekly = () => at.shop.activeMandate({ frequency: 'weekly' });

describe('pause', () => {
  test('skips the debit whose date passes, and never extends the schedule', async () => {
    const mandate = await weekly();
    await act(mandate, 'pause');
    await at.moveTo(4);
    await act(mandate, 'resume');
    expect(await at.statuses(mandate)).toEqual(['skipped', 'scheduled', 'scheduled']);
    expect(await at.notices(mandate)).toEqual([]);
    await at.moveTo(30);
    expect(await at.statuses(mandate)).toEqual(['skipped', 'succeeded', 'succeeded']);
    expect((await at.shop.mandate(mandate.id)).status).toBe('completed');
  });

  test('skips a debit for whose notice it left no time', async () => {
    const mandate = await weekly();
    await act(mandate, 'pause');
    await at.moveTo(3, '05:00');
    await act(mandate, 'resume');
    expect(await at.debit(mandate)).toMatchObject({ status: 'skipped', skipReason: 'paused' });
  });

  test('holds a notified debit, which runs if resumed on its date', async () => {
    const mandate = await weekly();
    await at.moveTo(2);
    await act(mandate, 'pause');
    await at.moveTo(3, '15:00');
    expect(await at.charges(mandate)).toEqual([]);
    await act(mandate, 'resume');
    await at.moveTo(3, '15:01');
    expect((await at.debit(mandate)).status).toBe('succeeded');
  });

  test.each([3, 5])('returns a booked retry to failed (day %i)', async (day) => {
    const { mandate } = await at.withFailedDebit({}, 'insufficient_funds');
    await at.moveTo(day, '09:00');
    await act(mandate, 'pause');
    expect(await at.debit(mandate)).toMatchObject({
      status: 'failed',
      failureReason: 'insufficient_funds',
      nextAttemptAt: null,
      retryBar: 'mandate_not_active',
    });
    await act(mandate, 'resume');
    await at.moveTo(12);
    expect(await at.charges(mandate)).toHaveLength(1);
  });

  test('ends in expiry', async () => {
    const mandate = await at.shop.activeMandate({ frequency: 'weekly', endDate: at.day(10) });
    await act(mandate, 'pause');
    await at.moveTo(10, '23:59');
    expect((await at.shop.mandate(mandate.id)).status).toBe('paused');
    await at.moveTo(11, '00:01');
    expect((await at.shop.mandate(mandate.id)).status).toBe('expired');
    expect(await at.statuses(mandate)).toEqual(['skipped', 'skipped']);
  });

  test("takes the mandate out of Home's figures", async () => {
    const mandate = await weekly();
    await at.moveTo(3, '05:00');
    expect(await at.shop.get('/dashboard')).toMatchObject({
      todayExpectedPaise: 2500_00,
      activeMandates: 1,
      upcoming: { length: 1 },
    });
    await act(mandate, 'pause');
    expect(await at.shop.get('/dashboard')).toMatchObject({
      todayExpectedPaise: 0,
      activeMandates: 0,
      upcoming: [],
    });
    await act(mandate, 'resume');
    await at.moveTo(3);
    expect(await at.shop.get('/dashboard')).toMatchObject({
      todayExpectedPaise: 2500_00,
      todayReceivedPaise: 2500_00,
      upcoming: [],
    });
  });
});

describe('cancel', () => {
  test('takes effect while the provider is down, and reaches it later', async () => {
    const mandate = await weekly();
    await at.moveTo(9);
    await at.server.behave({ mandates: 'unreachable' });
    expect(await act(mandate, 'cancel')).toMatchObject({
      status: 'revoked',
      endReason: 'cancelled_by_merchant',
      balance: { uncollectedPaise: 5000_00 },
    });
    await at.moveTo(12);
    expect(await at.statuses(mandate)).toEqual(['succeeded']);
    expect(await at.tokens(mandate)).toEqual(['active']);
    expect(await at.cases(mandate)).toMatchObject([{ kind: 'cancellation_stuck' }]);
    await at.server.behave({ mandates: 'accept' });
    await at.moveTo(13);
    expect(await at.tokens(mandate)).toEqual(['cancelled']);
    expect(await at.charges(mandate)).toHaveLength(1);
  });

  test('keeps the result of a debit that was processing', async () => {
    const mandate = await weekly();
    await at.server.behave({ debits: 'hold' });
    await at.moveTo(3);
    const debit = await at.debit(mandate);
    expect(await at.refusal(`/debits/${debit.id}/skip`)).toBe('409 debit_processing');
    expect((await act(mandate, 'cancel')).processingDebits).toBe(1);
    await at.server.event('debit_succeeded', debit.providerPaymentRef);
    expect(await at.statuses(mandate)).toEqual(['succeeded']);
  });

  test.each(['pause', 'resume', 'cancel', 'send', 'resend'])('is final: no %s', async (action) => {
    const mandate = await weekly();
    await act(mandate, 'cancel');
    expect(await at.refusal(`/mandates/${mandate.id}/${action}`)).toBe('409 wrong_mandate_status');
  });
});

test('paying the last debit early leaves the earlier ones to run', async () => {
  const mandate = await weekly();
  await at.shop.post(`/debits/${(await at.debit(mandate, 2)).id}/paid-outside`);
  expect((await at.shop.mandate(mandate.id)).status).toBe('active');
  await at.moveTo(11);
  expect((await at.shop.mandate(mandate.id)).status).toBe('completed');
  expect(await at.charges(mandate)).toHaveLength(2);
});

test('expiry waits for a processing debit', async () => {
  const mandate = await at.shop.activeMandate({ endDate: at.day(3) });
  await at.server.behave({ debits: 'hold' });
  await at.moveTo(6);
  expect((await at.shop.mandate(mandate.id)).status).toBe('active');
  await at.server.event('debit_failed', (await at.debit(mandate)).providerPaymentRef);
  expect((await at.shop.mandate(mandate.id)).status).toBe('expired');
});

test('an outage past the end leaves debits missed, not removed', async () => {
  const mandate = await weekly();
  await at.moveTo(60, '08:00', { outage: true });
  expect(await at.statuses(mandate)).toEqual(['failed', 'failed', 'failed']);
  expect(await at.shop.mandate(mandate.id)).toMatchObject({
    status: 'expired',
    owedPaise: 7500_00,
  });
});

describe('Collect now', () => {
  const variable = (terms) =>
    at.shop.activeMandate({
      amountType: 'variable_max',
      frequency: 'weekly',
      startDate: at.today,
      totalDebits: 2,
      ...terms,
    });
  const collect = (mandate, amountPaise) =>
    at.shop.post(`/mandates/${mandate.id}/collect`, { amountPaise });
  const refused = (mandate, amountPaise) =>
    at.refusal(`/mandates/${mandate.id}/collect`, { amountPaise });

  test('is the only thing that debits a variable mandate', async () => {
    const mandate = await variable();
    await at.moveTo(40);
    expect(await at.charges(mandate)).toEqual([]);
    expect((await at.shop.mandate(mandate.id)).status).toBe('expired');
  });

  test('notifies at once, debits tomorrow, once a period, and completes with the last', async () => {
    const mandate = await variable();
    expect(await collect(mandate, 159_20)).toMatchObject({
      scheduledDate: at.day(1),
      amountPaise: 159_20,
    });
    expect(await at.notices(mandate)).toMatchObject([
      { amountPaise: 159_20, billingDate: at.day(1) },
    ]);
    await at.moveTo(6);
    expect(await refused(mandate, 100)).toBe('409 period_already_collected');
    await at.moveTo(7);
    await collect(mandate, 2500_00);
    await at.moveTo(9);
    expect((await at.charges(mandate)).map(({ amountPaise }) => amountPaise)).toEqual([
      159_20, 2500_00,
    ]);
    expect((await at.shop.mandate(mandate.id)).status).toBe('completed');
  });

  test('a skipped debit frees its period', async () => {
    const mandate = await variable({ frequency: 'one_time', totalDebits: undefined });
    await at.shop.post(`/debits/${(await collect(mandate, 900_00)).id}/skip`);
    await collect(mandate, 90_00);
    await at.moveTo(2);
    expect((await at.charges(mandate)).map(({ amountPaise }) => amountPaise)).toEqual([90_00]);
  });

  test('is refused outside its terms', async () => {
    const mandate = await variable();
    expect(await refused(mandate, 2500_01)).toBe('422 amount_above_maximum');
    expect(await refused(mandate, 99)).toBe('422 amount_too_small');
    expect(await refused(await weekly(), 100)).toBe('409 not_variable');
    await act(mandate, 'pause');
    expect(await refused(mandate, 100)).toBe('409 mandate_not_active');
    await act(mandate, 'resume');
    await at.moveTo(28);
    expect(await refused(mandate, 100)).toBe('409 past_validity');
  });
});
