import { expect, test } from './support/fixtures';
import { chargesOf, openMandate } from './support/steps';

test('the link is copied where there is no share sheet, and shared where there is', async ({
  app,
  shop,
}) => {
  const mandate = await shop.pendingMandate();
  await openMandate(app, shop, mandate);
  await app.tap('Copy link');
  await app.expectToast('Link copied');
  expect(await app.clipboard()).toBe(mandate.authUrl);

  await app.tap('Share link');
  await app.expectToast('Copied. Paste it into WhatsApp or an SMS.');
  const message = await app.clipboard();
  expect(message).toMatch(/^Hello Asha Verma, Sharma Electronics .*₹2,500 monthly × 3/);
  expect(message).toContain(mandate.authUrl);

  const shared = await app.page.evaluateHandle(() => {
    const texts = [];
    navigator.share = async ({ text }) => void texts.push(text.replaceAll('\u00A0', ' '));
    return texts;
  });
  // The link stays the same, so nothing offers to send a new one.
  await expect(app.button(/Resend/)).toBeHidden();
  await app.tap('Share link');
  await expect.poll(() => shared.jsonValue()).toEqual([message]);
});

test('a draft is sent from its own page, and has a QR code for UPI apps', async ({ app, shop }) => {
  await openMandate(app, shop, await shop.draftMandate());
  await expect(app.status).toHaveText('Draft');
  await app.tap('Send');
  await expect(app.rows('Schedule')).toHaveCount(3);
  await app.radio('UPI app').check();
  await expect(app.page.getByRole('img', { name: 'QR code for a UPI app' })).toBeVisible();
});

test('Collect now takes up to the maximum, once a period', async ({
  app,
  shop,
  server,
  calendar,
}) => {
  const terms = { amountType: 'variable_max', startDate: calendar.day('01-02') };
  const mandate = await shop.activeMandate(terms);
  await openMandate(app, shop, mandate);
  await app.tap('Collect now');
  await app.fill({ Amount: '2500.01' });
  await app.tap('Collect');
  await expect(app.field('Amount')).toHaveAccessibleDescription(/more than the mandate's maximum/);

  await app.fill({ Amount: '1,200.50' });
  await app.tap('Collect');
  await app.expectToast(`₹1,200.50 will be debited on 3 Jan ${calendar.year}`);
  await expect(app.rows('Schedule')).toHaveText([/₹1,200\.50/]);
  await expect(app.field('Amount')).toBeHidden();

  await app.tap('Collect now');
  await app.fill({ Amount: '100' });
  await app.tap('Collect');
  await expect(app.text('This period already has a debit.')).toBeVisible();
  await calendar.moveTo('01-04');
  expect(await chargesOf(server, mandate)).toEqual([['succeeded', 1200_50]]);
});

test('Pause and Resume show in the list and the timeline', async ({ app, shop }) => {
  await shop.activeMandate();
  await app.start(shop, '/tabs/mandates');
  await app.openRow('Mandates', 'Active', 'Mandate');
  await app.tap('Pause');
  await app.expectToast('Mandate paused');
  await app.back('Mandates');
  await app.openRow('Mandates', 'Paused', 'Mandate');
  await app.tap('Resume');
  await app.radio('Timeline').check();
  for (const entry of ['Approved by the customer', 'Paused by you', 'Resumed by you']) {
    await expect(app.rows('Timeline').filter({ hasText: entry })).toHaveCount(1);
  }

  await app.choose('Cancel mandate');
  await app.answer('Keep it');
  await app.back('Mandates');
  await expect(app.rows('Mandates')).toHaveText([/Active/]);
});

test('mandates come by next debit, and are found by label, status and purpose', async ({
  app,
  shop,
  calendar,
}) => {
  const rent = { purpose: 'rent_maintenance' };
  await shop.activeMandate({ ...rent, label: 'Flat B-204', startDate: calendar.day('01-20') });
  await shop.activeMandate({ label: 'IMEI 3567', startDate: calendar.day('01-10') });
  await shop.draftMandate({ ...rent, label: 'Flat A-101' });
  await app.start(shop, '/tabs/mandates');
  const rows = app.rows('Mandates');
  await expect(rows).toHaveText([/IMEI 3567/, /Flat B-204/, /Flat A-101/]);

  await app.fill({ 'Search name, mobile or label': 'b-204' });
  await expect(rows).toHaveText([/Flat B-204/]);
  await app.tap('Clear');
  await app.field('Purpose').selectOption('Rent / maintenance');
  await expect(rows).toHaveText([/Flat B-204/, /Flat A-101/]);
  await app.field('Status').selectOption('Draft');
  await expect(rows).toHaveText([/Flat A-101/]);
  await app.field('Status').selectOption('Paused');
  await expect(app.text('Nothing matches')).toBeVisible();
});
