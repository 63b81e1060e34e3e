import { DAY_MS } from '../../domain/calendar';
import { newMobile } from '../support/samples';
import { HOME } from './support/app';
import { expect, test } from './support/fixtures';
import { beginMandate, failedMandates, openMandate } from './support/steps';

const isApi = ({ pathname }) => !pathname.startsWith('/app/');
const outage = (route) => route.fulfill({ status: 503, json: { code: 'internal_error' } });
const cutOff = (app) => app.page.route(isApi, (route) => route.abort());
const expectSaved = (app, text) => expect.poll(() => app.saved()).toContain(text);

for (const [reads, isFailing] of Object.entries({
  'every read answers': isApi,
  'only the figures answer': ({ pathname }) => pathname === '/dashboard',
})) {
  test(`when ${reads} 503, Home says how old it is and takes no write`, async ({ app, shop }) => {
    await shop.activeMandate();
    await app.start(shop);
    await expectSaved(app, '/dashboard');
    await app.page.route(isFailing, outage);
    await app.page.reload();
    await expect(app.text(/Showing data from/)).toBeVisible();
    await expect(app.button('New mandate')).toBeDisabled();

    await shop.activeMandate();
    await app.page.unrouteAll();
    await expect(app.figures).toContainText('Active mandates2');
    await expect(app.button('New mandate')).toBeEnabled();
    await expect(app.text(/Showing data from/)).toBeHidden();
  });
}

test('figures two days old say so while their read hangs', async ({ app, shop }) => {
  await shop.activeMandate();
  await app.start(shop);
  await expectSaved(app, '/dashboard');
  // A clock that is installed under a running app passes through 1970.
  await app.page.goto('about:blank');
  await app.page.clock.install({ time: Date.now() + 2 * DAY_MS });
  await app.page.route(isApi, () => {});
  await app.visit();
  await expect(app.text(/^Updating… Showing data from/)).toBeVisible();
});

test("release 1's sign-in opens, and its cache is not shown", async ({ app, shop }) => {
  await app.start(shop);
  await expectSaved(app, '/dashboard');
  await app.page.goto(`${app.url}/app/icon.svg`);
  await app.page.evaluate(() => {
    const cache = JSON.parse(localStorage['CapacitorStorage.cache']);
    const token = localStorage['CapacitorStorage.token'];
    localStorage.clear();
    localStorage['CapacitorStorage.token'] = token;
    localStorage['CapacitorStorage.cache'] = JSON.stringify({ ...cache, buster: '' });
  });
  await cutOff(app);
  await app.visit();
  await expect(app.button('Try again')).toBeVisible();
  await expect(app.figures).toBeHidden();
  await app.page.unrouteAll();
  await app.expectScreen(HOME);
});

test('Send again offers what is owed now', async ({ app, shop }) => {
  const mandate = await shop.activeMandate();
  await app.start(shop, '/tabs/mandates');
  await expectSaved(app, mandate.id);
  await app.page.goto('about:blank');
  await shop.post('/test/events', { type: 'revoked', providerRef: mandate.providerMandateRef });
  await app.visit(`/mandates/${mandate.id}/send-again`);
  await expect(app.field('Number of debits')).toHaveValue('3');
});

test('Edit customer starts from the newest details', async ({ app, shop }) => {
  const { id, name } = await shop.addCustomer();
  await app.start(shop, `/customers/${id}`);
  await expect(app.fact('Paid')).toBeVisible();
  const mobile = newMobile();
  await shop.put(`/customers/${id}`, { name, mobile, email: 'new@example.com' });
  await app.choose('Edit', 'Edit customer');
  await expect(app.field('Mobile number')).toHaveValue(mobile);
  await expect(app.field('Email (optional)')).toHaveValue('new@example.com');
});

test('an open form leaves what another phone changed, or asks first', async ({ app, shop }) => {
  const { id, name } = await shop.addCustomer();
  await app.start(shop, `/customers/${id}/edit`);
  await app.fill({ Name: 'Asha Rao', 'Email (optional)': 'mine@example.com' });
  const theirs = { name, mobile: newMobile(), email: 'theirs@example.com' };
  await shop.put(`/customers/${id}`, theirs);

  await app.tap('Save');
  await expect(app.text(/changed this to “theirs@example.com”/)).toBeVisible();
  expect(await shop.get(`/customers/${id}`)).toMatchObject(theirs);
  await app.tap('Save', 'Customers');
  expect(await shop.get(`/customers/${id}`)).toMatchObject({
    name: 'Asha Rao',
    mobile: theirs.mobile,
    email: 'mine@example.com',
  });
});

test('offline, a debit that Home shows as failed opens as failed', async ({
  app,
  shop,
  server,
  calendar,
}) => {
  const mandate = await shop.activeMandate();
  const [debit] = await shop.debitsOf(mandate.id);
  await app.start(shop, `/debits/${debit.id}`);
  await expect(app.status).toHaveText('Scheduled');
  await expectSaved(app, `/debits/${debit.id}`);
  await server.behave({ debits: 'fail', failureReason: 'payer_declined' });
  await calendar.moveTo('01-05');
  await app.visit();
  await expectSaved(app, 'debit_failed');
  await cutOff(app);
  await app.visit(`/debits/${debit.id}`);
  await expect(app.text(/^Offline\./)).toBeVisible();
  await expect(app.status).toHaveText('Failed');
});

test('offline, what Home links to opens though it never was', async ({
  app,
  shop,
  server,
  calendar,
}) => {
  const [{ id, customerId }] = await failedMandates({ shop, server, calendar }, ['Asha Verma']);
  await app.start(shop);
  await expectSaved(app, `/customers/${customerId}`);
  await cutOff(app);
  await app.visit('/figures/overdue');
  await expect(app.rows('Customers')).toHaveText([/Asha Verma/]);
  await app.visit('/figures/active');
  await expect(app.rows('Mandates')).toHaveText([/Asha Verma/]);
  await app.visit('/figures/collected');
  await expect(app.text('Nothing was collected')).toBeVisible();
  await app.visit('/figures/failed');
  await expect(app.rows('Failed this month')).toHaveText([/Asha Verma/]);
  await app.visit(`/mandates/${id}`);
  await expect(app.rows('Schedule')).toHaveCount(3);
  await app.visit(`/customers/${customerId}`);
  await expect(app.fact('Overdue')).toHaveText('₹2,500');
});

test('an offline search says that it is partial', async ({ app, shop }) => {
  await shop.addCustomer({ name: 'Alpha Beta Traders' });
  await app.start(shop, '/tabs/customers');
  await expect(app.rows('Customers')).toHaveCount(1);
  await cutOff(app);
  await app.page.getByRole('searchbox').fill('traders alpha');
  await expect(app.text('There may be more.')).toBeVisible();
  await expect(app.rows('Customers')).toHaveText([/Alpha Beta Traders/]);
});

test.describe('within half a minute', () => {
  const wait = (app) => app.page.clock.fastForward(30_000);
  test.beforeEach(({ app }) => app.page.clock.install());

  test('an open Home shows a failure', async ({ app, shop, server, calendar }) => {
    await shop.activeMandate();
    await app.start(shop);
    await expectSaved(app, '/attention');
    await server.behave({ debits: 'fail', failureReason: 'payer_declined' });
    await calendar.moveTo('01-05');
    await wait(app);
    await expect(app.button('Retry')).toBeVisible();
  });

  test('an open mandate shows a revoke', async ({ app, shop }) => {
    const mandate = await shop.activeMandate();
    await openMandate(app, shop, mandate);
    await shop.post('/test/events', { type: 'revoked', providerRef: mandate.providerMandateRef });
    await wait(app);
    await expect(app.button('Send again')).toBeVisible();
  });

  test('an open profile offers the correction that a KYC verdict asks for', async ({
    app,
    shop,
  }) => {
    await app.start(shop, '/profile');
    await app.expectScreen('Business profile');
    const providerRef = shop.business.providerMerchantId;
    await shop.post('/test/events', { type: 'kyc_rejected', providerRef });
    await wait(app);
    await expect(app.field('PAN')).toBeEditable();
  });
});

test('"No answer yet" goes once the answer has come', async ({ app, shop, context }) => {
  const mandate = await shop.activeMandate();
  await openMandate(app, shop, mandate);
  await app.page.route('**/pause', async (route) => {
    await route.fetch();
    await context.setOffline(true);
    await route.abort();
  });
  await app.tap('Pause');
  await expect(app.text('may have gone through')).toBeVisible();
  await context.setOffline(false);
  await expect(app.status).toHaveText('Paused');
  await expect(app.text('No answer yet')).toBeHidden();
});

test('the profile opens with the name that another phone gave', async ({ app, shop }) => {
  await app.start(shop);
  await app.tab('Settings');
  await app.page.route('**/business', (route) => route.abort());
  await app.tap(/Business profile/, 'Business profile');
  await shop.put('/business', { name: 'Sharma and Sons' });
  await app.page.unrouteAll();
  await expect(app.field('Business name')).toHaveValue('Sharma and Sons');
});

test("sending an eNACH mandate does not put back the customer's older email", async ({
  app,
  shop,
}) => {
  await shop.turnOnEnach();
  const { id, name, mobile } = await beginMandate(app, shop);
  await app.fill({ Amount: '150000' });
  await shop.put(`/customers/${id}`, { name, mobile, email: 'new@example.com' });
  await app.tap('Send', 'Mandate');
  expect((await shop.get(`/customers/${id}`)).email).toBe('new@example.com');
});
