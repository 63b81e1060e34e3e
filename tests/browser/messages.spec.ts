import type { App } from './support/app';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { failedMandates, openMandate } from './support/steps';

const textsTo = async (server, { customerMobile }) =>
  (await server.ledger()).messages.filter(({ to }) => to === customerMobile);

/** Read from the link, which is never followed. */
async function whatsAppMessage({ page }: App) {
  const link = page.getByRole('link', { name: 'Send on WhatsApp' });
  const { origin, pathname, searchParams } = new URL(await link.getAttribute('href'));
  return [origin + pathname, ...searchParams.get('text').split('\n')];
}

const reminderOf = (mandate, ...dues: string[]) => [
  `https://wa.me/91${mandate.customerMobile}`,
  `Hello ${mandate.customerName}, this is a reminder from Sharma Electronics.`,
  ...dues,
];
const dueOn = ({ label, authUrl }, amount: string) =>
  `${amount} is overdue for ${label}. See the details and how to pay: ${authUrl}`;

test('the link is texted, and opens from the sandbox controls', async ({ app, shop, server }) => {
  const mandate = await shop.pendingMandate();
  await openMandate(app, shop, mandate);
  await app.tap('Text the link');
  await expect(app.text(/^Last told by SMS on 2\sJan/)).toBeVisible();
  await app.tap('Text the link');
  await expect(app.text('was texted about this in the last three days')).toBeVisible();
  expect(await textsTo(server, mandate)).toHaveLength(1);

  await app.tap(/Controls$/);
  const texts = app.page.getByRole('region', { name: 'SMS that customers got' });
  const newest = texts.getByRole('listitem').first();
  await expect(newest).toContainText('Sharma Electronics asks you to approve');
  await audit(app.page, 'Controls with messages');
  const [payersPage] = await Promise.all([
    app.page.context().waitForEvent('page'),
    newest.getByRole('link').tap(),
  ]);
  await expect(payersPage.getByText('₹2,500').first()).toBeVisible();
});

test('Remind has the amount and the link, on a mandate and on its debit', async ({
  app,
  shop,
  server,
  calendar,
}) => {
  const [mandate] = await failedMandates({ server, shop, calendar }, ['Asha & Sons #1'], {
    label: 'Flat 12',
  });
  const cash = { amountPaise: 400_00, method: 'cash' };
  await shop.post(`/customers/${mandate.customerId}/payments`, cash);
  const expected = reminderOf(mandate, dueOn(mandate, '₹2,100'));

  await openMandate(app, shop, mandate);
  await app.tap('Remind');
  expect(await whatsAppMessage(app)).toEqual(expected);
  await audit(app.page, 'Remind');
  await app.tap('Share another way');
  await expect.poll(() => app.clipboard()).toBe(expected.slice(1).join('\n'));
  await app.tap('Close');

  await app.openRow('Schedule', 'Debit 2', 'Debit 2');
  await expect(app.button('Remind')).toHaveCount(0);
  await app.back('Mandate');
  await app.openRow('Schedule', 'Debit 1', 'Debit 1');
  await app.tap('Remind');
  expect(await whatsAppMessage(app)).toEqual(expected);
});

test("a customer's reminder has each overdue mandate's own link", async ({
  app,
  shop,
  server,
  calendar,
}) => {
  const { id: customerId } = await shop.addCustomer();
  await shop.activeMandate({ customerId, label: 'Flat 3', startDate: calendar.day('02-01') });
  const first = await shop.activeMandate({ customerId, label: 'Flat 1' });
  const second = await shop.activeMandate({ customerId, label: 'Flat 2', amountPaise: 900_00 });
  await server.behave({ debits: 'fail', failureReason: 'payer_declined' });
  await calendar.moveTo('01-05');

  await app.start(shop, `/customers/${customerId}`);
  await app.tap('Remind');
  expect(await whatsAppMessage(app)).toEqual(
    reminderOf(first, dueOn(second, '₹900'), dueOn(first, '₹2,500')),
  );
});

test('Needs attention offers Remind before Call, and says when the payer was told', async ({
  app,
  shop,
  server,
  calendar,
}) => {
  await shop.activeMandate();
  await server.behave({ debits: 'fail', failureReason: 'insufficient_funds' });
  await calendar.moveTo('01-11', '10:00');
  await app.start(shop);
  const row = app.page.getByRole('group', { name: 'Asha Verma' });
  await expect(row).toContainText(/Last told by SMS on 11\sJan, 9:00\sam/);
  await expect(row.locator('.button')).toHaveText(['Remind', 'Call', 'Dismiss']);

  await app.tap('Remind');
  await expect(app.text('₹2,500 is overdue')).toBeVisible();
});

test('with reminders off, a payer is texted only when the merchant asks', async ({
  app,
  shop,
  server,
  calendar,
}) => {
  await app.start(shop, '/tabs/settings');
  const reminders = app.page.getByRole('switch', { name: /^Remind customers by SMS/ });
  await expect(reminders).toBeChecked();
  await reminders.tap();
  await expect.poll(async () => (await shop.get('/business')).reminders).toBe(false);

  const [mandate] = await failedMandates({ server, shop, calendar }, ['Asha Verma']);
  await calendar.moveTo('01-09', '10:00');
  expect(await textsTo(server, mandate)).toEqual([]);

  await openMandate(app, shop, mandate);
  await app.tap('Remind');
  await app.tap('Have us send an SMS');
  await app.expectToast(/^A reminder goes to/);
  expect(await textsTo(server, mandate)).toMatchObject([
    { text: expect.stringMatching(/^Rs 2,500.00 is overdue/) },
  ]);
});
