import { Merchant } from '../support/merchant';
import { BUSINESS, newMobile } from '../support/samples';
import { HOME } from './support/app';
import { expect, test } from './support/fixtures';
import { beginMandate, fillBusiness, signIn } from './support/steps';

test("New mandate for another customer keeps the first one's form", async ({ app, shop }) => {
  const other = await shop.addCustomer({ name: 'Bina Shah' });
  await beginMandate(app, shop);
  await app.fill({ Amount: '2500' });
  await app.visit(`/customers/${other.id}/new-mandate`);
  await expect(app.field('Amount')).toHaveValue('');
  await app.fill({ Amount: '700' });

  await app.visit('/new-mandate');
  await expect(app.field('Amount')).toHaveValue('2500');
  await app.visit(`/customers/${other.id}/new-mandate`);
  await expect(app.field('Amount')).toHaveValue('700');
});

test("release 1's unfinished Send is taken up, and makes no second mandate", async ({
  app,
  shop,
}) => {
  const {
    id,
    customerId,
    customerName: name,
    customerMobile: mobile,
  } = await shop.pendingMandate();
  const form = {
    customerId,
    isNewCustomer: false,
    name,
    mobile,
    email: '',
    purpose: 'emi_credit',
    label: '',
    amountPaise: '2500',
    amountType: 'fixed',
    frequency: 'monthly',
    startDate: '',
    endsBy: 'count',
    totalDebits: '3',
    endDate: '',
    rail: 'upi',
    replacesMandateId: '',
  };
  await app.start(shop);
  await app.page.evaluate((saved) => Object.assign(localStorage, saved) && null, {
    'CapacitorStorage.unsent-form': JSON.stringify({ path: '/new-mandate', form }),
    'CapacitorStorage.unsent-draft': JSON.stringify({ id, request: {} }),
  });
  await app.tap('New mandate', 'New mandate');
  await expect(app.field('Amount')).toHaveValue('2500');
  await app.tap('Send', 'Mandate');
  expect(await shop.list('/mandates')).toMatchObject([{ id }]);
});

for (const isSameOwner of [true, false]) {
  const who = isSameOwner ? 'wait for their owner' : 'are gone for another owner';

  test(`when a sign-in ends the app says so, and forms ${who}`, async ({ app, shop, server }) => {
    const next = isSameOwner ? shop : await server.merchant();
    await beginMandate(app, shop);
    await app.fill({ Amount: '2500' });
    await app.back(HOME);
    await app.tab('Customers');
    await app.tap('Add customer', 'Add customer');
    await app.fill({ Name: 'Bina Shah' });
    await shop.post('/auth/sign-out');
    await app.fill({ 'Mobile number': newMobile() });
    await expect(app.text('Your sign-in has ended.')).toBeVisible();

    await signIn(app, next.mobile);
    await app.tap('New mandate', 'New mandate');
    await expect(app.field('Amount')).toHaveValue(isSameOwner ? '2500' : '');
    await app.back(HOME);
    await app.tab('Customers');
    await app.tap('Add customer', 'Add customer');
    await expect(app.field('Name')).toHaveValue(isSameOwner ? 'Bina Shah' : '');
  });
}

test('Business Setup waits for an owner whose sign-in ended', async ({ app, server }) => {
  const mobile = newMobile();
  await app.visit();
  await signIn(app, mobile);
  await fillBusiness(app);
  const token = await app.page.evaluate(() => localStorage['CapacitorStorage.token']);
  await new Merchant(server.url, token).post('/auth/sign-out');
  await app.page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
  await signIn(app, mobile);
  await expect(app.field('PAN')).toHaveValue(BUSINESS.pan);
});

test('a duplicate that was given up is not in the next Add', async ({ app, shop }) => {
  const { mobile } = await shop.addCustomer();
  await app.start(shop, '/tabs/customers');
  await app.tap('Add customer', 'Add customer');
  await app.fill({ Name: 'Asha V', 'Mobile number': mobile });
  await app.tap(/^Open/, 'Customer');
  await app.back('Customers');
  await app.tap('Add customer', 'Add customer');
  await expect(app.field('Name')).toHaveValue('');
});

test('a kept edit holds only what was typed', async ({ app, shop }) => {
  const { id, name } = await shop.addCustomer();
  await app.start(shop, `/customers/${id}`);
  await app.choose('Edit', 'Edit customer');
  await app.fill({ Name: 'Asha Rao' });
  await app.back('Customer');
  const mobile = newMobile();
  await shop.put(`/customers/${id}`, { name, mobile });
  await app.choose('Edit', 'Edit customer');
  await expect(app.field('Name')).toHaveValue('Asha Rao');
  await expect(app.field('Mobile number')).toHaveValue(mobile);
});
