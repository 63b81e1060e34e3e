import { HOME } from './support/app';
import { expect, test } from './support/fixtures';
import { openMandate, signIn } from './support/steps';

/** The first page of each tab, which the app reads ahead, is on the phone. */
async function expectTabsSaved(app) {
  for (const path of ['/dashboard', '/attention', '/customers', '/mandates']) {
    await expect.poll(() => app.saved()).toContain(path);
  }
}

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('with no network it restarts, and saved rows open', async ({ app, shop }) => {
    await shop.activeMandate({ label: 'Flat 12' });
    await app.start(shop);
    await expectTabsSaved(app);
    await app.goOffline();
    await app.visit();

    await expect(app.text(/^Offline\. Showing data from/)).toBeVisible();
    await expect(app.figures).toContainText('Active mandates1');
    await expect(app.button('New mandate')).toBeDisabled();
    await app.openRow('Upcoming debits', 'Asha Verma', 'Debit 1');
    await expect(app.status).toHaveText('Scheduled');
    await expect(app.button('Skip')).toBeDisabled();
    await app.back(HOME);

    await app.tab('Customers');
    await app.openRow('Customers', 'Asha Verma', 'Customer');
    await expect(app.rows('Mandates')).toHaveText([/Flat 12/]);
    await app.tap('Menu');
    await expect(app.button('Delete')).toBeDisabled();
    await app.tap('Close');
    await app.back('Customers');

    await app.tab('Mandates');
    await app.openRow('Mandates', 'Flat 12', 'Mandate');
    await expect(app.status).toHaveText('Active');
    await expect(app.button('Pause')).toBeDisabled();
    await app.back('Mandates');

    await app.tab('Settings');
    await app.radio('हिन्दी').tap();
    await app.expectScreen('सेटिंग');
  });

  test('a write confirmed as the network drops is not queued', async ({ app, shop, context }) => {
    const mandate = await shop.activeMandate();
    await openMandate(app, shop, mandate);
    await app.choose('Cancel mandate');
    await expect(app.text('Cancel this mandate?')).toBeVisible();
    await app.goOffline();
    await expect(app.text(/^Offline\./)).toBeVisible();
    await app.answer('Cancel mandate');
    await expect(app.page.getByRole('alert').filter({ hasText: /connect/ })).toBeVisible();

    await context.setOffline(false);
    await app.tap('Pause');
    await expect(app.status).toHaveText('Paused');
    await app.page.reload();
    await expect(app.button('Resume')).toBeEnabled();
    expect((await shop.mandate(mandate.id)).status).toBe('paused');
  });
});

test('a silent server shows saved lists, until it answers again', async ({ app, shop }) => {
  await shop.activeMandate();
  await app.start(shop);
  await expectTabsSaved(app);
  await app.page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort('timedout'),
  );
  await app.tab('Customers');
  await expect(app.text(/^Offline\./)).toBeVisible();
  await expect(app.rows('Customers')).toHaveText([/Asha Verma/]);
  await expect(app.button('Add customer')).toBeDisabled();

  await shop.addCustomer({ name: 'Bina Shah' });
  await app.page.unrouteAll();
  await expect(app.rows('Customers')).toHaveText([/Asha Verma/, /Bina Shah/]);
  await expect(app.button('Add customer')).toBeEnabled();
});

for (const [how, leave] of Object.entries({
  async 'sign-out'(app) {
    await app.tab('Settings');
    await app.tap('Sign out');
    await app.answer('Yes, sign out');
  },
  async 'a 401'(app, shop) {
    await shop.post('/auth/sign-out');
    // Coming back to the app reads again. A tap could come after a read ahead had met the 401.
    await app.page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
  },
})) {
  test(`${how} leaves nothing for the next merchant`, async ({ app, shop, server }) => {
    await shop.activeMandate();
    const next = await server.merchant({ business: { name: 'Gupta Stores' } });
    await app.start(shop);
    await expectTabsSaved(app);
    await leave(app, shop);

    await app.expectScreen('Sign in');
    await expect.poll(() => app.saved()).not.toMatch(/Asha|Sharma|token/);
    await expect.poll(async () => (await shop.call('GET', '/business')).status).toBe(401);
    await signIn(app, next.mobile);
    await app.expectScreen('Gupta Stores');
    await app.tab('Customers');
    await expect(app.text('No customers yet')).toBeVisible();
    expect(await app.saved()).not.toMatch(/Asha|Sharma/);
  });
}
