import hindi from '../../src/store/language/hi';
import { expect, test } from './support/fixtures';
import { beginMandate } from './support/steps';

test('Hindi comes at once, with its dates, errors and shared message', async ({
  app,
  shop,
  calendar,
}) => {
  const mandate = await shop.pendingMandate({ amountPaise: 1_00_000_00 });
  await app.start(shop, '/tabs/mandates');
  await app.tab('Settings');
  let loads = 0;
  app.page.on('load', () => (loads += 1));
  await app.radio('हिन्दी').tap();
  await app.expectScreen('सेटिंग');
  await expect(app.page.locator('html')).toHaveAttribute('lang', 'hi');

  await app.tab(hindi.tab.mandates);
  await app.openRow(hindi.tab.mandates, '₹1,00,000', hindi.mandate.title);
  await expect(app.status).toHaveText(hindi.mandateStatus.pending_authorisation);
  const date = new RegExp(`5\\sजन\\S*\\s${calendar.year}`);
  await expect(app.rows(hindi.mandate.view.schedule).first()).toContainText(date);
  await app.tap(hindi.approval.share);
  await app.expectToast(hindi.share.copied);
  const message = await app.clipboard();
  expect(message).toMatch(/^नमस्ते Asha Verma, Sharma Electronics ने .*₹1,00,000 हर महीने × 3/);
  expect(message).toMatch(date);
  expect(message).toContain(mandate.authUrl);

  await app.tap(/^Asha Verma/, hindi.customers.one);
  await app.tap(hindi.common.menu);
  await app.tap(hindi.customers.delete.action);
  await expect(app.text(hindi.problems.customer_has_mandate)).toBeVisible();
  await app.tap(hindi.common.menu);
  await app.tap(hindi.customers.edit, hindi.customers.editTitle);
  await app.fill({ [hindi.field.mobile]: '12345' });
  await app.tap(hindi.common.save);
  await expect(app.text(hindi.problems.invalid_mobile)).toBeVisible();
  expect(loads).toBe(0);

  await app.visit('/tabs/settings');
  await app.expectScreen('सेटिंग');
  await expect.poll(async () => (await shop.get('/business')).language).toBe('hi');
});

test('on Sign-in, an error that is showing changes language too', async ({ app }) => {
  await app.visit();
  await app.fill({ 'Mobile number': '12345' });
  await app.tap('Get code');
  await expect(app.text('Enter a 10-digit mobile number')).toBeVisible();
  await app.radio('हिन्दी').tap();
  await expect(app.text(hindi.problems.invalid_mobile)).toBeVisible();
  await expect(app.field(hindi.field.mobile)).toHaveValue('12345');
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles', locale: 'en-US' });

  test("dates, times and amounts are India's", async ({ app, shop, calendar }) => {
    await beginMandate(app, shop);
    await app.fill({ Amount: '100000' });
    await expect(app.field('Start date')).toHaveValue(calendar.day('01-04'));
    await app.tap('Send', 'Mandate');
    await expect(app.rows('Schedule').first()).toContainText(`4 Jan ${calendar.year}₹1,00,000`);
    await expect(app.text(/They can approve until 3\sJan,\s8:\d\d\sam/)).toBeVisible();
    expect(await shop.list('/mandates')).toMatchObject([{ startDate: calendar.day('01-04') }]);
  });
});
