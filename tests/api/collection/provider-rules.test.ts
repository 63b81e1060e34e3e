// What the providers' own documents ask of the product, beyond the adapters.
import { describe, expect, test } from 'vitest';
import { inIndia, settingForFile } from './setting';

const at = settingForFile();
const read = (mandate) => at.shop.get(`/mandates/${mandate.id}`);
const retry = (debit) => at.shop.post(`/debits/${debit.id}/retry`);

describe('on UPI', () => {
  test('a timeout under an unknown code is not retried, by itself or by a tap', async () => {
    const { mandate, debit } = await at.withFailedDebit({}, 'timed_out');
    expect(await at.refusal(`/debits/${debit.id}/retry`)).toBe('409 debit_processing');
    await at.moveTo(12);
    expect(await at.debit(mandate)).toMatchObject({ status: 'processing', attempts: 1 });
    expect(await at.charges(mandate)).toHaveLength(1);
    expect(await at.cases(mandate)).toMatchObject([{ kind: 'unresolved_debit' }]);
  });

  // Twelve debits, in the first period: twelve numbers are kept back, and 998 - 12 = 986.
  test.each([
    [985, '200 undefined'],
    [986, '409 notices_exhausted'],
  ])('after %i notices, Retry is %s', async (noticesSent, answer) => {
    const { mandate, debit } = await at.withFailedDebit({ totalDebits: 12 });
    const { db } = at.server.context;
    await db.updateTable('mandates').set({ noticesSent }).where('id', '=', mandate.id).execute();
    expect((await at.debit(mandate)).canRetry).toBe(noticesSent === 985);
    expect(await at.refusal(`/debits/${debit.id}/retry`)).toBe(answer);
  });
});

describe('on eNACH', () => {
  const terms = { rail: 'enach' };

  test('a failed try leaves the link open, and a rejection by the bank is told from a refusal', async () => {
    const [tried, rejected] = [
      await at.shop.pendingMandate(terms),
      await at.shop.pendingMandate(terms),
    ];
    await at.server.event('approval_failed', tried.providerMandateRef);
    expect((await read(tried)).status).toBe('pending_authorisation');
    await at.server.event('declined', tried.providerMandateRef);
    await at.server.event('declined', rejected.providerMandateRef, { reason: 'account_closed' });
    expect((await read(tried)).endReason).toBe('approval_declined');
    expect((await read(rejected)).endReason).toBe('approval_rejected');
  });

  test('a debit asked for in the afternoon is presented before 09:00 on the day that its SMS names', async () => {
    const mandate = await at.shop.activeMandate({
      ...terms,
      amountType: 'variable_max',
      startDate: at.today,
    });
    await at.moveTo(0, '14:00');
    await at.shop.post(`/mandates/${mandate.id}/collect`, { amountPaise: 500_00 });
    await at.moveTo(3);
    expect(await at.notices(mandate)).toMatchObject([{ billingDate: at.day(2) }]);
    expect((await at.charges(mandate)).map((charge) => inIndia(charge.at))).toEqual([
      `${at.day(2)} 06:00`,
    ]);
  });

  test('a debit that could not go before 09:00 does not go later that day', async () => {
    const mandate = await at.shop.activeMandate({ ...terms, startDate: at.day(3) });
    await at.moveTo(2);
    await at.moveTo(3, '09:00', { outage: true });
    await at.moveTo(3, '23:00');
    expect(await at.charges(mandate)).toEqual([]);
    expect(await at.debit(mandate)).toMatchObject({ status: 'failed', failureReason: 'missed' });
  });

  test('"not active" in the first month waits five days for a retry, and later ends the mandate', async () => {
    const { mandate, debit } = await at.withFailedDebit(terms, 'mandate_inactive');
    expect(debit.failureReason).toBe('mandate_not_ready');
    expect(inIndia((await retry(debit)).nextAttemptAt)).toBe(`${at.day(8)} 06:00`);
    await at.moveTo(9);
    expect((await at.debit(mandate)).status).toBe('succeeded');
    await at.server.behave({ debits: 'fail', failureReason: 'mandate_inactive' });
    await at.moveTo(36);
    expect(await read(mandate)).toMatchObject({ status: 'revoked', endReason: 'mandate_inactive' });
  });

  test('a refused notice does not shorten those five days', async () => {
    await at.shop.put('/business', { autoRetry: false });
    const { mandate, debit } = await at.withFailedDebit(terms, 'mandate_inactive');
    await retry(debit);
    await at.server.behave({ notices: 'refuse' });
    await at.moveTo(6, '06:30');
    expect(await at.debit(mandate)).toMatchObject({ status: 'failed', nextAttemptAt: null });
    await at.server.behave({ notices: 'accept' });
    expect(inIndia((await retry(debit)).nextAttemptAt)).toBe(`${at.day(8)} 06:00`);
  });

  test('a revocation without a webhook ends the mandate in place of its next notice', async () => {
    const mandate = await at.shop.activeMandate({ ...terms, startDate: at.day(5) });
    await at.server.behave({ tokenWebhooks: 'withhold' });
    await at.server.event('revoked', mandate.providerMandateRef);
    await at.moveTo(6);
    await at.server.behave({ tokenWebhooks: 'send' });
    expect(await read(mandate)).toMatchObject({ status: 'revoked', endReason: 'revoked_by_payer' });
    expect([await at.notices(mandate), await at.charges(mandate)]).toEqual([[], []]);
  });
});
