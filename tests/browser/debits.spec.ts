import { expect, test } from './support/fixtures';
import { chargesOf, failedMandates, openMandate } from './support/steps';

test('a debit that is skipped or paid outside is never charged', async ({
  app,
  shop,
  server,
  calendar,
}) => {
  const [mandate] = await failedMandates({ server, shop, calendar }, ['Asha Verma'], {
    failureReason: 'insufficient_funds',
  });
  await openMandate(app, shop, mandate);
  await app.openRow('Schedule', 'Retry on 8 Jan', 'Debit 1');
  await app.tap('Paid outside');
  await app.expectToast(/₹2,500 of 5\sJan.* marked as paid by Asha Verma/);
  await expect(app.status).toHaveText('Paid outside');
  await app.back('Mandate');

  await app.openRow('Schedule', 'Debit 2', 'Debit 2');
  await app.tap('Skip');
  await expect(app.status).toHaveText('Skipped');
  await app.back('Mandate');
  await expect(app.rows('Schedule')).toHaveText([/Paid outside/, /Skipped/, /Scheduled/]);

  await calendar.moveTo('03-01');
  expect(await chargesOf(server, mandate)).toEqual([['failed', 2500_00]]);
});

test('Skip is undone from its toast, and Paid outside is restored later', async ({ app, shop }) => {
  await openMandate(app, shop, await shop.activeMandate());
  await app.openRow('Schedule', 'Debit 2', 'Debit 2');
  await app.tap('Skip');
  await expect(app.status).toHaveText('Skipped');
  await app.tap('Undo');
  await expect(app.status).toHaveText('Scheduled');

  await app.tap('Paid outside');
  await expect(app.status).toHaveText('Paid outside');
  await app.page.reload();
  await app.tap('Restore');
  await expect(app.status).toHaveText('Scheduled');
});

test('a paid debit has its reference, and a receipt to share', async ({
  app,
  shop,
  server,
  calendar,
}) => {
  const mandate = await shop.activeMandate({ label: 'Flat 12' });
  await calendar.moveTo('01-05');
  const [{ paymentRef }] = (await server.ledger(mandate)).charges;
  await openMandate(app, shop, mandate);
  await app.openRow('Schedule', 'Paid', 'Debit 1');
  await expect(app.fact('Notice sent')).toContainText(`3 Jan ${calendar.year}`);
  await expect(app.fact('Provider reference')).toHaveText(paymentRef);

  await app.tap('Share receipt');
  await expect
    .poll(async () => (await app.clipboard()).split('\n'))
    .toEqual([
      'Receipt from Sharma Electronics',
      `Received ₹2,500 from Asha Verma on 5 Jan ${calendar.year} (Autopay).`,
      `For: Flat 12, payment 1, due 5 Jan ${calendar.year}`,
      'Left after this payment: ₹5,000',
      `Reference: ${paymentRef}`,
      'Thank you.',
    ]);
});
