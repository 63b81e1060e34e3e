import { newMobile } from '../support/samples';
import type { App } from './support/app';
import { expect, test } from './support/fixtures';
import { beginMandate } from './support/steps';

/** Keys go wherever the focus is, so a field that the app does not focus costs a tap. */
async function countTaps(app: App, walk: (type: (text: string) => Promise<void>) => Promise<void>) {
  await expect(app.figures).toBeVisible();
  const taps = await app.page.evaluateHandle(() => {
    const seen = [];
    addEventListener('pointerdown', (event) => event.isTrusted && seen.push(event.type), true);
    return seen;
  });
  await walk((text) => app.page.keyboard.type(text));
  return (await taps.jsonValue()).length;
}

test('a recent customer takes 3 taps and the amount', async ({ app, shop }) => {
  const customer = await shop.addCustomer();
  await app.start(shop);
  const taps = await countTaps(app, async (type) => {
    await app.tap('New mandate', 'New mandate');
    await app.tap(/^Asha Verma/);
    await type('2500');
    await app.tap('Send', 'Mandate');
  });

  expect(taps).toBe(3);
  expect(await shop.list('/mandates')).toMatchObject([
    { customerId: customer.id, amountPaise: 2500_00, status: 'pending_authorisation' },
  ]);
});

test('a new customer takes 5 taps and typing', async ({ app, shop }) => {
  await app.start(shop);
  const taps = await countTaps(app, async (type) => {
    await app.tap('New mandate', 'New mandate');
    await app.tap('New customer');
    await type('Bina Shah');
    await app.field('Mobile number').tap();
    await type(newMobile());
    await app.field('Amount').tap();
    await type('2500');
    await app.tap('Send', 'Mandate');
  });

  expect(taps).toBe(5);
  expect(await shop.list('/mandates')).toMatchObject([
    { customerName: 'Bina Shah', amountPaise: 2500_00, status: 'pending_authorisation' },
  ]);
});

test('10.005 is refused, and 159.20 is 15920 paise', async ({ app, shop }) => {
  await beginMandate(app, shop);
  await app.fill({ Amount: '10.005' });
  await app.tap('Send');
  await expect(app.field('Amount')).toHaveAccessibleDescription(/at most two decimals/);
  expect(await shop.list('/mandates')).toEqual([]);

  await app.fill({ Amount: '159.20' });
  await app.tap('Send', 'Mandate');
  await expect(app.rows('Schedule').first()).toContainText('₹159.20');
  expect(await shop.list('/mandates')).toMatchObject([{ amountPaise: 15920 }]);
});

test('three spellings are one mobile', async ({ app, shop }) => {
  await app.start(shop, '/tabs/customers');
  await app.tap('Add customer', 'Add customer');
  await app.fill({ Name: 'Asha Verma', 'Mobile number': '+91 91609 12345' });
  await app.tap('Save', 'Customers');
  await expect(app.rows('Customers')).toHaveText([/Asha Verma.*91609\s12345/]);
  expect(await shop.list('/customers')).toMatchObject([{ mobile: '9160912345' }]);

  await app.tab('Home');
  await app.tap('New mandate', 'New mandate');
  await app.tap('New customer');
  const warning = app.text('Asha Verma already has this mobile number.');
  for (const spelling of ['9160912345', '+91 91609 12345', '09160912345']) {
    await app.fill({ 'Mobile number': '9160912346' });
    await expect(warning).toBeHidden();
    await app.fill({ 'Mobile number': spelling });
    await expect(warning).toBeVisible();
  }
  await app.tap('Use that customer');
  await app.fill({ Amount: '500' });
  await app.tap('Send', 'Mandate');
  expect(await shop.list('/customers')).toHaveLength(1);
});

test('above ₹15,000 the form speaks of the PIN, and offers eNACH', async ({ app, shop }) => {
  const hint = app.text('Above ₹15,000, the customer must enter their UPI PIN for every debit.');
  await beginMandate(app, shop);
  await app.fill({ Amount: '15000' });
  await expect(app.text('₹15,000 × 12')).toBeVisible();
  await expect(hint).toBeHidden();

  await app.fill({ Amount: '15000.01' });
  await expect(hint).toBeVisible();
  await app.tap('Use eNACH instead');
  await expect(app.radio('eNACH')).toBeChecked();
  await expect(hint).toBeHidden();
});

test("a provider's refusal shows its reason and leaves one draft", async ({
  app,
  shop,
  server,
}) => {
  await beginMandate(app, shop);
  await app.fill({ Amount: '2500' });
  await server.behave({ mandates: 'refuse' });
  await app.tap('Send');
  const problem = app.page.getByRole('alert');
  const asSeen = { useInnerText: true };
  await expect(problem).toHaveText(/^The payment provider refused\.\s+Details$/, asSeen);
  await problem.getByText('Details').tap();
  await expect(problem).toHaveText(/Details\s+\w+/, asSeen);
  await expect(app.field('Amount')).toHaveValue('2500');
  const drafts = await shop.list('/mandates');
  expect(drafts).toMatchObject([{ status: 'draft' }]);

  await server.behave({ mandates: 'accept' });
  await app.tap('Send', 'Mandate');
  expect(await shop.list('/mandates')).toMatchObject([
    { id: drafts[0].id, status: 'pending_authorisation' },
  ]);
});

test('a second live mandate for the same dues is sent only after a warning', async ({
  app,
  shop,
}) => {
  const { customerId } = await shop.activeMandate();
  await app.start(shop, `/customers/${customerId}`);
  await app.tap('New mandate', 'New mandate');
  await app.fill({ Amount: '2500' });
  await app.tap('Send');
  await expect(app.text('Asha Verma already has a live mandate of ₹2,500')).toBeVisible();
  await app.answer('Not now');
  await expect(app.button('Send')).toBeEnabled();
  expect(await shop.list('/mandates')).toHaveLength(1);

  await app.tap('Send');
  await app.answer('Send anyway');
  await app.expectScreen('Mandate');
  expect(await shop.list('/mandates')).toHaveLength(2);
});
