import { HOME } from './support/app';
import { expect, test } from './support/fixtures';
import { beginMandate } from './support/steps';

test('after mandate A and then B, Cancel revokes only B', async ({ app, shop }) => {
  const mandateOf = async (name) =>
    shop.activeMandate({ customerId: (await shop.addCustomer({ name })).id });
  const [a, b] = [await mandateOf('Asha Verma'), await mandateOf('Bina Shah')];
  await app.start(shop);
  await app.openRow('Upcoming debits', 'Asha Verma', 'Debit 1');
  await app.tap(/^Mandate/, 'Mandate');
  await expect(app.button(/^Asha Verma/)).toBeVisible();
  await app.back('Debit 1');
  await app.back(HOME);
  await app.tab('Mandates');
  await app.openRow('Mandates', 'Asha Verma', 'Mandate');
  await app.back('Mandates');
  await app.openRow('Mandates', 'Bina Shah', 'Mandate');

  await app.choose('Cancel mandate');
  await expect(app.text(/^Bina Shah: .*Nothing more will be collected/s)).toBeVisible();
  await app.answer('Cancel mandate');
  await expect(app.status).toHaveText('Revoked');
  await app.back('Mandates');
  await expect(app.rows('Mandates')).toHaveText([/Asha Verma.*Active/, /Bina Shah.*Revoked/]);
  expect((await shop.mandate(a.id)).status).toBe('active');
  expect((await shop.mandate(b.id)).status).toBe('revoked');
});

for (const [how, goBack] of Object.entries({
  "the app's arrow": (app) => app.back(HOME),
  "the browser's Back": (app) => app.page.goBack(),
})) {
  for (const reloaded of [false, true]) {
    test(`after Send${reloaded ? ' and a reload' : ''}, ${how} shows Home`, async ({
      app,
      shop,
    }) => {
      await beginMandate(app, shop);
      await app.fill({ Amount: '2500' });
      await app.tap('Send', 'Mandate');
      if (reloaded) await app.page.reload();
      await expect(app.status).toHaveText('Waiting for approval');
      await goBack(app);

      await app.expectScreen(HOME);
      await expect(app.figures).toBeVisible();
      await expect(app.page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
      await app.tap('New mandate', 'New mandate');
      await expect(app.field('Amount')).toHaveValue('');
    });
  }
}

test("the browser's Forward shows the page that its address names", async ({ app, shop }) => {
  await shop.activeMandate();
  await app.start(shop, '/tabs/mandates');
  await app.openRow('Mandates', 'Asha Verma', 'Mandate');
  await app.openRow('Schedule', 'Debit 2', 'Debit 2');
  for (const [move, screen] of [
    ['goBack', 'Mandate'],
    ['goBack', 'Mandates'],
    ['goForward', 'Mandate'],
    ['goForward', 'Debit 2'],
  ]) {
    await app.page[move]();
    await app.expectScreen(screen);
  }
  await app.back('Mandate');
  await app.openRow('Schedule', 'Debit 3', 'Debit 3');
});

test('a double tap opens one page, and goes back by one', async ({ app, shop }) => {
  await shop.activeMandate();
  await app.start(shop, '/tabs/mandates');
  await app.openRow('Mandates', 'Asha Verma', 'Mandate');
  // In one task, as a slow phone delivers two taps that waited.
  const tapTwice = (target) => target.evaluate((button) => [button.click(), button.click()]);
  await tapTwice(app.button(/Debit 2/));
  await app.expectScreen('Debit 2');
  await tapTwice(app.button(/^back$/i));
  await app.expectScreen('Mandate');
  await app.openRow('Schedule', 'Debit 3', 'Debit 3');
});

test('a long list reads its further pages as it scrolls', async ({ app, shop }) => {
  const mandate = await shop.pendingMandate({ frequency: 'daily', totalDebits: 300 });
  await app.start(shop, `/mandates/${mandate.id}`);
  await expect(app.rows('Schedule').first()).toContainText('Debit 1');

  await app.scrollTo(app.rows('Schedule').filter({ hasText: 'Debit 300' }));
  expect(await app.rows('Schedule').count()).toBeLessThan(50);
  await app.openRow('Schedule', 'Debit 300', 'Debit 300');
  await app.back('Mandate');
  await expect(app.rows('Schedule').filter({ hasText: 'Debit 300' })).toBeInViewport();
});
