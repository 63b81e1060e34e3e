import { describe, expect, test } from 'vitest';
import { settingForFile } from './setting';

const at = settingForFile();

describe('Send', () => {
  test('lists the debits, which stay inert until approval', async () => {
    const mandate = await at.shop.pendingMandate({ startDate: at.day(1), totalDebits: 12 });
    expect(mandate).toMatchObject({ status: 'pending_authorisation', nextDebitDate: at.day(1) });
    expect(mandate.authUrl).toMatch(/\/a\/\w{40}$/);
    await at.moveTo(1, '07:00');
    expect(await at.statuses(mandate)).toEqual(Array(12).fill('scheduled'));
    expect(await at.notices(mandate)).toEqual([]);
  });

  test.each([
    ['upi', 'refuse'],
    ['upi', 'unreachable'],
    ['enach', 'refuse'],
    ['enach', 'unreachable'],
  ])('on %s leaves a draft when the provider is set to %s', async (rail, mandates) => {
    const { id } = await at.shop.draftMandate({ rail });
    await at.server.behave({ mandates });
    const answer = await at.shop.call('POST', `/mandates/${id}/send`);
    expect(answer).toMatchObject({
      status: 502,
      body: { providerReason: expect.stringMatching(/\w/) },
    });
    expect(await at.shop.mandate(id)).toMatchObject({ status: 'draft', authUrl: null });
    expect(await at.shop.debitsOf(id)).toEqual([]);

    await at.server.behave({ mandates: 'accept' });
    expect((await at.shop.post(`/mandates/${id}/send`)).status).toBe('pending_authorisation');
  });

  test('checks the start date again', async () => {
    const { id } = await at.shop.draftMandate({ startDate: at.day(1) });
    await at.moveTo(1);
    expect(await at.refusal(`/mandates/${id}/send`)).toBe('422 start_too_early');
  });

  test('refuses UPI above ₹1,00,000 and saves nothing', async () => {
    const answer = await at.shop.call(
      'POST',
      '/mandates',
      await at.shop.terms({ amountPaise: 1_00_000_01 }),
    );
    expect(answer).toMatchObject({ status: 422, body: { field: 'amountPaise' } });
    expect(await at.shop.list('/mandates')).toEqual([]);
  });

  test('on eNACH needs the rail turned on, and an email', async () => {
    const { id: customerId } = await at.shop.addCustomer({ email: null });
    expect(await at.refusal('/mandates', await at.shop.terms({ rail: 'enach', customerId }))).toBe(
      '422 email_needed',
    );
    const other = await at.server.merchant();
    const answer = await other.call('POST', '/mandates', await other.terms({ rail: 'enach' }));
    expect(answer).toMatchObject({ status: 409, body: { code: 'enach_not_active' } });
  });

  test('fixes the payer: editing the customer does not redirect the notice', async () => {
    const mandate = await at.shop.activeMandate({ rail: 'enach' });
    await at.shop.put(`/customers/${mandate.customerId}`, {
      name: 'Someone Else',
      mobile: '9000000001',
    });
    const { payer } = await at.server.context.db
      .selectFrom('mandates')
      .select('payer')
      .where('id', '=', mandate.id)
      .executeTakeFirstOrThrow();
    expect(payer.mobile).toBe(mandate.customerMobile);
    await at.moveTo(7);
    expect((await at.debit(mandate)).status).toBe('succeeded');
  });
});

describe.each(['upi', 'enach'])('approval on %s', (rail) => {
  test('lapses after 24 hours, which Resend does not extend', async () => {
    const mandate = await at.shop.pendingMandate({ rail });
    await at.moveTo(1, '07:59');
    expect(await at.shop.post(`/mandates/${mandate.id}/resend`)).toMatchObject({
      authUrl: mandate.authUrl,
      approveBy: mandate.approveBy,
    });
    await at.moveTo(1, '08:05');
    expect(await at.shop.mandate(mandate.id)).toMatchObject({
      status: 'failed',
      endReason: 'approval_lapsed',
      linkExpired: true,
    });
    expect(await at.shop.debitsOf(mandate.id)).toEqual([]);
    expect(await at.refusal(`/mandates/${mandate.id}/resend`)).toBe('409 wrong_mandate_status');
  });

  test('fails on a decline', async () => {
    const mandate = await at.shop.pendingMandate({ rail });
    await at.server.event('declined', mandate.providerMandateRef);
    expect(await at.shop.mandate(mandate.id)).toMatchObject({
      status: 'failed',
      endReason: 'approval_declined',
    });
  });

  test('that arrives after Cancel is cancelled at the provider', async () => {
    const mandate = await at.shop.pendingMandate({ rail });
    await at.shop.post(`/mandates/${mandate.id}/cancel`);
    await at.server.event('authorised', mandate.providerMandateRef);
    expect((await at.shop.mandate(mandate.id)).status).toBe('revoked');
    expect(await at.tokens(mandate)).toEqual(['cancelled']);
  });

  test('is undone by a revoke that overtook it', async () => {
    const mandate = await at.shop.pendingMandate({ rail });
    await at.server.event('revoked', mandate.providerMandateRef);
    await at.server.event('authorised', mandate.providerMandateRef);
    expect(await at.shop.mandate(mandate.id)).toMatchObject({
      status: 'revoked',
      endReason: 'revoked_by_payer',
    });
  });
});

test('a second approval is cancelled, and the mandate lives on', async () => {
  const mandate = await at.shop.activeMandate();
  await at.server.event('authorised', mandate.providerMandateRef);
  expect(await at.tokens(mandate)).toEqual(['active', 'cancelled']);
  await at.moveTo(3);
  expect((await at.debit(mandate)).status).toBe('succeeded');
});

test('a first debit whose date is lost to a late approval runs on the first lawful day', async () => {
  const mandate = await at.shop.pendingMandate({ startDate: at.day(1) });
  await at.moveTo(1, '07:00');
  await at.server.event('authorised', mandate.providerMandateRef);
  expect(await at.debit(mandate)).toMatchObject({
    status: 'notified',
    scheduledDate: at.day(1),
    runDate: at.day(2),
  });
  await at.moveTo(2);
  expect(await at.statuses(mandate)).toEqual(['succeeded', 'scheduled', 'scheduled']);
  const timeline = await at.shop.list(`/mandates/${mandate.id}/timeline`);
  expect(timeline.filter(({ to }) => to === 'failed')).toEqual([]);
});

describe('an eNACH bank', () => {
  test('that takes three days does not fail the mandate at 24 hours', async () => {
    await at.server.behave({ bankDelayHours: 72 });
    const mandate = await at.shop.activeMandate({ rail: 'enach' });
    await at.moveTo(2);
    expect(await at.shop.mandate(mandate.id)).toMatchObject({
      status: 'pending_authorisation',
      awaitingBank: true,
    });
    await at.moveTo(3, '09:00');
    expect(await at.shop.mandate(mandate.id)).toMatchObject({
      status: 'active',
      awaitingBank: false,
    });
  });

  test('whose token event arrives before its payment event is heard', async () => {
    await at.server.behave({ webhookOrder: 'reversed' });
    expect((await at.shop.activeMandate({ rail: 'enach' })).status).toBe('active');
  });

  test('whose token event never comes is found by polling', async () => {
    await at.server.behave({ tokenWebhooks: 'withhold' });
    const mandate = await at.shop.activeMandate({ rail: 'enach' });
    expect(mandate.status).toBe('pending_authorisation');
    await at.moveTo(0, '09:30');
    expect((await at.shop.mandate(mandate.id)).status).toBe('active');
  });
});

test('an older KYC verdict never undoes a newer one', async () => {
  const { providerMerchantId } = at.shop.business;
  await at.server.event('kyc_rejected', providerMerchantId, { at: `${at.day(-1)}T00:00:00Z` });
  expect((await at.shop.get('/business')).status).toBe('active');
});
