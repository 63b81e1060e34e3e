// Steps that several tests take on the way to their subject.
import { expect } from '@playwright/test';
import { BUSINESS } from '../../support/samples';
import { type App, HOME } from './app';

export async function signIn(app: App, mobile: string) {
  await app.expectScreen('Sign in');
  await app.fill({ 'Mobile number': mobile });
  await app.tap('Get code');
  const [code] = /\d{6}/.exec(await app.text('Sandbox code:').innerText());
  await app.fill({ '6-digit code': code });
  await app.tap('Sign in');
}

/** From any screen, by the way that a merchant would go. */
export async function signOut(app: App) {
  const tab = app.page.getByRole('tab', { name: 'Settings' });
  const ways = [app.button('Close'), app.button(/^back$/i), tab];
  await expect(async () => {
    for (const way of ways) if (await way.isVisible()) await way.tap({ timeout: 2000 });
    await expect(app.button('Sign out')).toBeVisible({ timeout: 1000 });
  }).toPass();
  const isSetUp = await tab.isVisible();
  await app.tap('Sign out');
  if (isSetUp) await app.answer('Yes, sign out');
  await app.expectScreen('Sign in');
}

export async function fillBusiness(app: App) {
  await app.expectScreen('Set up your business');
  await app.field('Category').selectOption('Electronics');
  await app.fill({
    'Business name': BUSINESS.name,
    'Account number': BUSINESS.bankAccount,
    'Account number again': BUSINESS.bankAccount,
    IFSC: BUSINESS.bankIfsc,
    PAN: BUSINESS.pan,
  });
}

export async function setUpBusiness(app: App) {
  await fillBusiness(app);
  await app.tap('Save', HOME);
}

export async function fillEnach(app: App, shop) {
  await app.fill({
    "Owner's full name": 'Ramesh Sharma',
    Email: `owner${shop.mobile}@example.com`,
    'Account number': BUSINESS.bankAccount,
    'Building and street': '12 MG Road',
    City: 'Jaipur',
    'PIN code': '302001',
  });
  await app.field('State').selectOption('Rajasthan');
  await app.page.getByRole('checkbox', { name: "I accept Razorpay's terms" }).check();
}

/** From Home to New Mandate, with a new customer who is already in the books picked. */
export async function beginMandate(app: App, shop, fields = {}) {
  const customer = await shop.addCustomer(fields);
  await app.start(shop);
  await app.tap('New mandate', 'New mandate');
  await app.tap(new RegExp(`^${customer.name}`));
  return customer;
}

export async function openMandate(app: App, shop, mandate) {
  await app.start(shop, `/mandates/${mandate.id}`);
  await expect(app.status).toBeVisible();
}

export async function recordPayment(app: App, amount: string) {
  await app.tap('Record payment');
  await app.fill({ Amount: amount });
  await app.tap('Save');
}

/** One mandate for each name, whose first debit failed this morning, 5 January. */
export async function failedMandates(
  { server, shop, calendar },
  names: string[],
  { failureReason = 'payer_declined', ...terms } = {},
) {
  const mandates = [];
  for (const name of names) {
    const { id: customerId } = await shop.addCustomer({ name });
    mandates.push(await shop.activeMandate({ customerId, ...terms }));
  }
  await server.behave({ debits: 'fail', failureReason });
  await calendar.moveTo('01-05');
  await server.behave({ debits: 'succeed' });
  return mandates;
}

/** Each charge at the provider, as its status and amount. */
export async function chargesOf(server, mandate) {
  const { charges } = await server.ledger(mandate);
  return charges.map(({ status, amountPaise }) => [status, amountPaise]);
}

/** Drafts for Owner 101 of Flat 101, and so on. */
export async function manyMandates(shop, count: number) {
  for (let flat = 101; flat < 101 + count; flat++) {
    // A random mobile could hold another flat's number, and be found by a search for it.
    const owner = { name: `Owner ${flat}`, mobile: `9000000${flat}` };
    const { id: customerId } = await shop.addCustomer(owner);
    await shop.draftMandate({ customerId, label: `Flat ${flat}` });
  }
}
