import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { COLLECTED } from '../api/reading';
import { expect, test } from './support/fixtures';

async function download(app, button) {
  const [file] = await Promise.all([app.page.waitForEvent('download'), app.tap(button)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test.beforeEach(async ({ app, shop, server, calendar }) => {
  const { id: customerId } = await shop.addCustomer({ name: 'रमेश कुमार' });
  await shop.activeMandate({ customerId, amountPaise: 159_20 });
  await calendar.moveTo('01-06');
  await server.behave({ debits: 'fail', failureReason: 'payer_declined' });
  await calendar.moveTo('02-06');
  await shop.post(`/customers/${customerId}/payments`, { amountPaise: 100_00, method: 'cash' });
  await app.start(shop, '/tabs/settings');
});

test("an earlier month's statement downloads, as Excel needs it", async ({ app, calendar }) => {
  await app.tap(/^Statement/, 'Statement');
  await app.field('Period').selectOption(`January ${calendar.year}`);
  const { name, bytes } = await download(app, 'CSV file');

  expect(name).toBe(`statement-${calendar.day('01-01')}-to-${calendar.day('01-31')}.csv`);
  expect(bytes.toString()[0]).toBe('\uFEFF');
  expect(parse(bytes, { columns: true, bom: true })).toMatchObject([
    { Customer: 'रमेश कुमार', 'Due date': calendar.day('01-05'), [COLLECTED]: '159.20' },
  ]);
});

test('any dates give their totals and a workbook, and wrong ones say why', async ({
  app,
  calendar,
}) => {
  await app.tap(/^Statement/, 'Statement');
  await app.fill({ From: calendar.day('01-05'), To: calendar.day('01-04') });
  await expect(app.text('The end date is before the start date.')).toBeVisible();
  await expect(app.button('Excel file')).toBeDisabled();

  await app.fill({ To: calendar.day('02-06') });
  await expect(app.text('₹259.20')).toBeVisible();
  await expect(app.fact('Autopay and pay links')).toHaveText('₹159.20');
  await expect(app.fact('Paid outside')).toHaveText('₹100');
  await expect(app.fact('Due in this period')).toHaveText('₹318.40');
  await expect(app.fact('1 to 30 days')).toHaveText('₹59.20');

  const { name, bytes } = await download(app, 'Excel file');
  expect(name).toBe(`statement-${calendar.day('01-05')}-to-${calendar.day('02-06')}.xlsx`);
  expect(bytes.toString('latin1', 0, 2)).toBe('PK');
});

test("the file is in the phone's language, whatever the business's is", async ({ app }) => {
  await app.page.evaluate(() => localStorage.setItem('CapacitorStorage.language', '"hi"'));
  await app.visit('/statement');
  const [headings] = parse((await download(app, 'CSV फ़ाइल')).bytes, { bom: true });
  expect(headings).toContain('ग्राहक');
});
