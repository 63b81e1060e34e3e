import { expect, test } from './support/fixtures';

test("a customer's page shows what is paid, overdue and to come, as Home does", async ({
  app,
  shop,
  server,
  calendar,
}) => {
  const { customerId } = await shop.activeMandate({ frequency: 'weekly', totalDebits: 5 });
  await shop.activeMandate({ customerId, amountPaise: 159_20, label: 'Cable TV' });
  await calendar.moveTo('01-05');
  await server.behave({ debits: 'fail', failureReason: 'payer_declined' });
  await calendar.moveTo('01-12');
  await app.start(shop);
  await expect(app.figures).toContainText(
    /Collected this month₹2,659\.20.*Failed this month₹2,500Active mandates2/,
  );

  await app.tab('Customers');
  await app.openRow('Customers', 'Overdue today', 'Customer');
  await expect(app.fact('Paid')).toHaveText('₹2,659.20');
  await expect(app.fact('Overdue')).toHaveText('₹2,500');
  await expect(app.fact('Still to come')).toHaveText('₹7,818.40');
  await expect(app.rows('Mandates')).toHaveText([/1 of 5 paid.*₹2,500 overdue/, /Cable TV/]);
});

test('a customer is found, edited and deleted, and the list follows', async ({ app, shop }) => {
  await shop.addCustomer();
  await shop.addCustomer({ name: 'रमेश कुमार' });
  await app.start(shop, '/tabs/customers');
  await app.fill({ 'Search name or mobile': 'रमेश' });
  await expect(app.rows('Customers')).toHaveText([/रमेश कुमार/]);

  await app.openRow('Customers', 'रमेश', 'Customer');
  await app.choose('Edit', 'Edit customer');
  await app.fill({ Name: 'रमेश यादव', 'UPI ID (optional)': 'ramesh' });
  await app.tap('Save');
  await expect(app.text('A UPI ID looks like name@bank.')).toBeVisible();
  await app.fill({ 'UPI ID (optional)': 'ramesh@okhdfc' });
  await app.tap('Save', 'Customer');
  await expect(app.text('ramesh@okhdfc')).toBeVisible();
  await app.back('Customers');

  await app.openRow('Customers', 'रमेश यादव', 'Customer');
  await app.choose('Delete');
  await app.answer('Delete customer');
  await app.expectScreen('Customers');
  await expect(app.text('Nothing matches')).toBeVisible();
  await app.tap('Clear');
  await expect(app.rows('Customers')).toHaveText([/Asha Verma/]);
});
