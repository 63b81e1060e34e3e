import { expect, test } from './support/fixtures';
import { beginMandate, openMandate } from './support/steps';

test('edits after a refused Send change one draft', async ({ app, shop, server }) => {
  await beginMandate(app, shop);
  await server.behave({ mandates: 'refuse' });
  for (const rupees of [2500, 2400]) {
    await app.fill({ Amount: String(rupees) });
    const refused = app.page.waitForResponse(/\/send$/);
    await app.tap('Send');
    await refused;
    await expect(app.text('The payment provider refused.')).toBeVisible();
    expect(await shop.list('/mandates')).toMatchObject([
      { status: 'draft', amountPaise: rupees * 100 },
    ]);
  }
  await server.behave({ mandates: 'accept' });
  await app.fill({ Amount: '2300' });
  await app.tap('Send', 'Mandate');
  expect(await shop.list('/mandates')).toMatchObject([
    { status: 'pending_authorisation', amountPaise: 2300_00 },
  ]);
});

test('a draft whose date has passed is edited and sent', async ({ app, shop, calendar }) => {
  const draft = await shop.draftMandate({ label: 'Sofa', keepDues: true });
  await calendar.moveTo('01-20');
  await openMandate(app, shop, draft);
  await expect(app.text(/Its start date, 5\sJan\s\d+, is now too early/)).toBeVisible();
  await app.tap('Edit draft', 'Edit draft');
  await expect(app.field('Amount')).toHaveValue('2500');
  await app.fill({ 'Start date': calendar.day('02-01') });
  await app.tap('Send', 'Mandate');
  await expect(app.status).toHaveText('Waiting for approval');
  expect(await shop.list('/mandates')).toMatchObject([
    {
      id: draft.id,
      label: 'Sofa',
      startDate: calendar.day('02-01'),
      totalDebits: 3,
      keepDues: true,
    },
  ]);
});

test('a draft warns that its sale was made since, and can be deleted', async ({ app, shop }) => {
  const draft = await shop.draftMandate();
  const live = await shop.activeMandate({ customerId: draft.customerId });
  await openMandate(app, shop, draft);
  await app.tap('Send');
  await expect(app.text('Asha Verma already has a live mandate of ₹2,500')).toBeVisible();
  await app.answer('Not now');
  await app.choose('Delete draft');
  await app.answer('Delete draft');
  await app.expectScreen('Mandates');
  await expect(app.rows('Mandates')).toHaveText([/Active/]);
  expect(await shop.list('/mandates')).toMatchObject([{ id: live.id }]);
});

test('the list says who ended each mandate', async ({ app, shop, server }) => {
  await shop.turnOnEnach();
  await shop.post(`/mandates/${(await shop.activeMandate({ label: 'One' })).id}/cancel`);
  await server.event('revoked', (await shop.activeMandate({ label: 'Two' })).providerMandateRef);
  for (const [label, reason] of [
    ['Three', 'payer_declined'],
    ['Four', 'account_closed'],
  ]) {
    const { providerMandateRef: providerRef } = await shop.pendingMandate({ label, rail: 'enach' });
    await shop.post('/test/events', { type: 'declined', providerRef, reason });
  }
  await app.start(shop, '/tabs/mandates');
  for (const [label, ending] of [
    ['One', 'Cancelled by you'],
    ['Two', 'The customer stopped the mandate'],
    ['Three', 'The customer declined to approve'],
    ['Four', "The customer's bank rejected the mandate"],
  ]) {
    await expect(app.rows('Mandates').filter({ hasText: label })).toContainText(ending);
  }
});

test('a sale sent again is one row, which leads to the earlier try', async ({
  app,
  shop,
  calendar,
}) => {
  const first = await shop.pendingMandate();
  await calendar.moveTo('01-04');
  await shop.pendingMandate({ customerId: first.customerId, replacesMandateId: first.id });
  await calendar.moveTo('01-06');
  await app.start(shop, '/tabs/mandates');
  await expect(app.rows('Mandates')).toHaveText([/did not approve in time/]);
  await app.openRow('Mandates', 'Asha Verma', 'Mandate');
  await expect(app.button('Send again')).toBeVisible();
  await app.tap(/^Earlier mandate/);
  await expect(app.page).toHaveURL(new RegExp(first.id));
});
