import { HOME } from './support/app';
import { expect, test } from './support/fixtures';
import { chargesOf, failedMandates } from './support/steps';

/** Opens a figure by its name and value, and checks the amounts of its rows. */
async function expectBehind(app, name, value, amounts, list = name) {
  await app.tap(new RegExp(`^${name} ${value}( |$)`), name);
  await expect(app.page.locator('.headline .amount').filter({ visible: true })).toHaveText(value);
  const shown = async () => (await app.rows(list).locator('.amount').allInnerTexts()).sort();
  await expect.poll(shown).toEqual(amounts);
  await app.back(HOME);
}

async function mandateOf(shop, name, terms) {
  const { id: customerId } = await shop.addCustomer({ name });
  return shop.activeMandate({ customerId, ...terms });
}

test('each figure opens the rows that add up to it', async ({ app, shop, server, calendar }) => {
  const partPaid = await mandateOf(shop, 'Asha Verma', { amountPaise: 2143_00 });
  await mandateOf(shop, 'Bina Shah', { amountPaise: 800_00, startDate: calendar.day('01-06') });
  await mandateOf(shop, 'Chand Bibi', { amountPaise: 300_00, startDate: calendar.day('01-07') });
  await shop.post(`/customers/${partPaid.customerId}/payments`, {
    amountPaise: 1000_00,
    method: 'cash',
  });
  await calendar.moveTo('01-05');
  await app.start(shop);
  await expectBehind(app, 'Expected today', '₹1,143', ['₹1,143']);

  await server.behave({ debits: 'fail', failureReason: 'payer_declined' });
  await calendar.moveTo('01-06');
  await server.behave({ debits: 'hold' });
  await calendar.moveTo('01-07');
  await app.visit();
  await expect(app.figures).toContainText('of ₹3,243 due');
  await expectBehind(app, 'Collected this month', '₹1,143', ['₹1,143']);
  await expectBehind(app, 'Paid outside', '₹1,000', ['₹1,000']);
  await expectBehind(app, 'Failed this month', '₹800', ['₹800']);
  await expectBehind(app, 'Total overdue', '₹800', ['₹800'], 'Customers');
  await expect(app.figures).toContainText('With the bank₹300');
  await expectBehind(app, 'With the bank', '₹300', ['₹300']);
  await expectBehind(app, 'Active mandates', '3', ['₹2,143', '₹300', '₹800'], 'Mandates');
});

test('an earlier month shows its own figures and lists', async ({
  app,
  shop,
  server,
  calendar,
}) => {
  await mandateOf(shop, 'Bina Shah', { amountPaise: 800_00, startDate: calendar.day('01-20') });
  await failedMandates({ server, shop, calendar }, ['Asha Verma']);
  await calendar.moveTo('02-02');
  await app.start(shop);
  await expect(app.figures).toContainText('Collected this month₹0');

  await app.field('Month').selectOption(`${calendar.year}-01`);
  await expectBehind(app, `Collected in Jan ${calendar.year}`, '₹800', ['₹800']);
  await expectBehind(app, `Failed in Jan ${calendar.year}`, '₹2,500', ['₹2,500']);
  await expectBehind(app, 'Total overdue', '₹2,500', ['₹2,500'], 'Customers');
});

test("on a quiet day the week's bars show without scrolling", async ({ app, shop }) => {
  await shop.activeMandate();
  await app.start(shop);
  await expect(app.page.getByRole('list', { name: 'Due on each day' })).toBeInViewport({
    ratio: 1,
  });
});

test('the figures and first rows need none of the code that comes later', async ({ app, shop }) => {
  await shop.activeMandate();
  await app.page.route(/\/assets\/upcoming-/, () => undefined);
  await app.start(shop);
  await expect(app.button(/^Asha Verma ₹2,500/)).toBeVisible();
  await expect(app.rows('Upcoming debits')).toHaveCount(0);
  await app.tap(/^Asha Verma ₹2,500/, 'Debit 1');
});

test('Retry all collects every debit that its row adds up', async ({
  app,
  shop,
  server,
  calendar,
}) => {
  const mandate = await shop.activeMandate({ label: 'Flat B-179' });
  await server.behave({ debits: 'fail', failureReason: 'payer_declined' });
  await calendar.moveTo('02-06');
  await server.behave({ debits: 'succeed' });
  await app.start(shop);

  const row = app.page.getByRole('group', { name: 'Asha Verma' });
  await expect(row).toContainText('₹5,000Flat B-179 · 2 failed debits');
  await app.tap('Retry all');
  await expect(app.text(/₹5,000 in all, for 5\sJan, 5\sFeb/)).toBeVisible();
  await app.answer('Retry debits');
  await app.expectToast('₹5,000 from Asha Verma will be tried again');
  await expect(row).toBeHidden();

  await calendar.moveTo('02-12');
  const paid = (await chargesOf(server, mandate)).filter(([status]) => status === 'succeeded');
  expect(paid).toEqual(Array(2).fill(['succeeded', 2500_00]));
});
