import { readFile } from 'node:fs/promises';
import { pasted, society, xlsx } from '../support/sheets';
import { type App, HOME } from './support/app';
import { expect, test } from './support/fixtures';

const LONG = { timeout: 180_000 };
test.describe.configure({ mode: 'parallel', timeout: 400_000 });

/** Counts the taps that reach the page, and those made in the system's own pickers. */
async function countTaps({ page }: App) {
  const taps = await page.evaluateHandle(() => {
    const seen = [];
    addEventListener('pointerdown', ({ type }) => seen.push(type), true);
    return seen;
  });
  return async (inPickers: number) => (await taps.jsonValue()).length + inPickers;
}

async function chooseFile(app: App, buffer: Buffer, title: string) {
  const picker = app.page.waitForEvent('filechooser');
  await app.tap('Choose file');
  await (await picker).setFiles({ name: 'sheet.xlsx', mimeType: 'application/zip', buffer });
  await app.expectScreen(title);
}

async function pasteCells(app: App, shop, cells: unknown[][], kind = 'Customers') {
  await app.start(shop, '/import');
  await app.radio(kind).tap();
  await app.fill({ 'Or paste cells from a sheet': pasted(cells) });
  await app.tap('Preview', `Import ${kind.toLowerCase()}`);
}

async function activeMandates(shop, names: string[], terms = {}) {
  for (const name of names) {
    await shop.activeMandate({ customerId: (await shop.addCustomer({ name })).id, ...terms });
  }
}

const numbered = (word: string, length: number) =>
  Array.from({ length }, (_, index) => `${word} ${index + 1}`);

for (const width of [360, 1280]) {
  test.describe(`at ${width} px`, () => {
    test.use({ viewport: { width, height: 740 } });

    test('240 flats become 237 sent mandates in at most 8 taps', async ({ app, shop }) => {
      const sheet = [['Shanti Society'], ['Maintenance list'], [], ...society(240)];
      sheet[13][2] = '9.88E+09';
      sheet[99][3] = 'ask';
      sheet[200][1] = '';
      await app.start(shop);
      await app.expectScreen(HOME);
      const taps = await countTaps(app);
      await app.tap('Import', 'Import');
      await chooseFile(app, xlsx([...sheet, ['Total', '', '', 597_500]]), 'Import customers');
      await expect(app.rows('Problems')).toHaveText([
        /Line 14 .*Mobile number: The spreadsheet rounded/,
        /Line 100 .*Amount: Enter an amount/,
        /Line 201 .*Name: This is needed/,
      ]);
      await expect(app.text('One debit of each comes to ₹5,92,500')).toBeVisible();
      await app.tap('Start: 237 mandates');
      await expect(app.text('Waiting 237')).toBeVisible(LONG);
      expect(await taps(1)).toBeLessThanOrEqual(8);
      expect(await shop.list('/mandates?status=pending_authorisation')).toHaveLength(237);
    });

    test("a week's 80 invoices take at most 6 taps", async ({ app, shop, calendar }) => {
      const parties = numbered('Store', 10);
      await activeMandates(shop, parties, { amountType: 'variable_max', amountPaise: 10_000_00 });
      const due = `12/01/${calendar.year}`;
      const bills = numbered('INV', 80).map((bill, index) => [
        parties[index % 10],
        bill,
        1000,
        due,
      ]);
      await app.start(shop);
      await app.expectScreen(HOME);
      const taps = await countTaps(app);
      await app.tap('Import', 'Import');
      await app.radio('Bills').tap();
      await chooseFile(
        app,
        xlsx([['Party', 'Bill no', 'Amount', 'Due date'], ...bills]),
        'Import bills',
      );
      await expect(app.text('₹80,000 in all')).toBeVisible();
      await app.tap('Start: 80 bills');
      await expect(app.radio('Done 80')).toBeChecked(LONG);
      expect(await taps(1)).toBeLessThanOrEqual(6);
      for (const { id } of await shop.list('/mandates'))
        expect(await shop.debitsOf(id)).toHaveLength(8);
    });

    test("40 students' break takes at most 8 taps", async ({ app, page, shop, calendar }) => {
      await activeMandates(shop, numbered('Student', 40));
      await app.start(shop);
      await app.expectScreen(HOME);
      const taps = await countTaps(app);
      await page.getByRole(width === 360 ? 'tab' : 'link', { name: 'Mandates' }).tap();
      await app.expectScreen('Mandates');
      if (width === 360) await app.tap('Select');
      await page.getByRole('checkbox', { name: 'Select all' }).first().tap();
      await app.tap('Pause until');
      await app.field(/^Debits run again from/).fill(calendar.day('02-01'));
      await app.tap('Preview', 'Pause until');
      await expect(app.rows('Ready').first()).toContainText('skips ₹2,500');
      await app.tap('Start: 40 mandates');
      await expect(app.radio('Done 40')).toBeChecked(LONG);
      // One opens the calendar, and one picks the day.
      expect(await taps(2)).toBeLessThanOrEqual(8);
      const paused = await shop.list('/mandates?status=paused');
      expect(paused.map(({ pausedUntil }) => pausedUntil)).toEqual(
        Array(40).fill(calendar.day('02-01')),
      );
    });
  });
}

test('a sheet is corrected, and its result is found again after the app is closed', async ({
  app,
  page,
  shop,
  server,
}) => {
  await pasteCells(app, shop, [
    ['Flat', 'Owner', 'Mobile', 'Maintenance', 'Rent'],
    ['A-1', 'Asha', '9811111111', 2500, 9000],
    ['A-2', 'Bala', '98111', 2600, 9000],
    ['A-3', 'Chitra', '9833333333', 2700, 9000],
  ]);
  await expect(app.button(/^Start/)).toBeDisabled();
  await app.field('Amount').selectOption({ label: 'Maintenance · 2500' });
  await expect(app.button('Start: 2 mandates')).toBeEnabled();
  await app.tap(/^Bala.*10-digit/);
  await app.tap('Save');
  await expect(page.locator('.field-problem')).toHaveText(/10-digit/);
  await app.fill({ 'Mobile number': '98222 22222' });
  await app.tap('Save');
  await app.tap(/^Chitra/);
  await app.tap('Leave out');
  await expect(app.radio('Left out 1')).toBeVisible();
  await app.tap(/^Terms/);
  await app.fill({ 'Number of debits': '6' });
  await app.tap('Save');
  await expect(app.rows('Ready').first()).toContainText('Monthly × 6');
  const keepDues = page.getByRole('checkbox', { name: /^These dues stand/ });
  await keepDues.tap();
  await expect(keepDues).toBeChecked();
  await app.tap('Start: 2 mandates');
  await expect.poll(() => shop.list('/mandates?status=pending_authorisation')).toHaveLength(2);

  const [[asha], [bala]] = [
    await shop.list('/mandates?q=Asha'),
    await shop.list('/mandates?q=Bala'),
  ];
  expect(bala).toMatchObject({
    amountPaise: 2600_00,
    totalDebits: 6,
    customerMobile: '9822222222',
  });
  await server.event('authorised', asha.providerMandateRef);
  await server.event('declined', bala.providerMandateRef);
  await app.visit('/import');
  await app.openRow('Recent', '2 mandates', 'Import customers');
  await expect(app.rows('Done')).toHaveText([/Asha.*Approved/, /Bala.*Not approved/]);
  const download = page.waitForEvent('download');
  await app.tap('Download');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(asha.authUrl);
  await app.tap('Send again to all who have not', 'Send again');
  await app.tap('Start: 1 mandate');
  await expect(app.rows('Done')).toHaveText([/Bala.*Waiting/]);
});

test('a bill that fits two parties waits for the merchant to choose', async ({ app, shop }) => {
  for (const label of ['North', 'South']) {
    await activeMandates(shop, ['Balaji'], { amountType: 'variable_max', label });
  }
  await pasteCells(
    app,
    shop,
    [
      ['Party', 'Bill no', 'Amount'],
      ['Balaji', 'B-7', 700],
    ],
    'Bills',
  );
  await app.tap(/^Balaji.*not clear/);
  await app.tap(/^Balaji South/);
  await expect(app.rows('Ready')).toHaveText([/South · B-7/]);
});

test('a rise by a percentage keeps its ticks until it is started', async ({ app, page, shop }) => {
  await activeMandates(shop, ['Asha'], { maxAmountPaise: 3000_00 });
  await app.start(shop, '/tabs/mandates');
  await app.tap('Select');
  await page.getByRole('checkbox', { name: /^Asha/ }).tap();
  for (const [percent, row] of [
    ['25', /more than the mandate's maximum/],
    ['10%', /₹2,750.*Was ₹2,500/],
  ] as const) {
    await app.tap('Change amount');
    await app.radio('Raise by %').tap();
    await app.fill({ Percentage: percent });
    await app.tap('Preview', 'Change amount');
    await expect(page.getByRole('listitem').filter({ visible: true })).toHaveText([row]);
    if (percent === '10%') {
      await app.tap('Start: 1 mandate');
      await expect(app.radio('Done 1')).toBeChecked();
    }
    await app.back('Mandates');
  }
  await expect(app.button('Select')).toBeVisible();
  await expect(app.rows('Mandates')).toContainText(['₹2,750']);
});

test('10,000 rows are previewed with few of them drawn, and a larger file is refused', async ({
  app,
  page,
  shop,
}) => {
  await app.start(shop, '/import');
  const buffer = Buffer.alloc(10 * 1024 * 1024 + 1, 'a');
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'a.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('alert')).toContainText('larger than 10 MB');
  await chooseFile(app, xlsx(society(10_000)), 'Import customers');
  await expect(app.button('Start: 10,000 mandates')).toBeEnabled();
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.text(/^Line [3-9]\d\d /).first()).toBeVisible({ timeout: 250 });
  }).toPass({ intervals: [0] });
  expect(await app.rows('Ready').count()).toBeLessThan(50);
});

test('the fees that a late Resume skipped are restored for all at once', async ({
  app,
  page,
  shop,
  calendar,
}) => {
  await activeMandates(shop, ['Asha', 'Bala']);
  const mandates = await shop.list('/mandates');
  for (const { id } of mandates) await shop.post(`/mandates/${id}/pause`);
  await calendar.moveTo('02-10');
  for (const { id } of mandates) await shop.post(`/mandates/${id}/resume`);

  await app.start(shop, '/tabs/mandates');
  await app.tap('Select');
  await page.getByRole('checkbox', { name: 'Select all' }).tap();
  await app.tap('Restore');
  await app.fill({ 'Owed from': calendar.day('02-01') });
  await app.tap('Preview', 'Restore');
  await expect(app.text('₹5,000 in all')).toBeVisible();
  await app.tap('Start: 2 mandates');
  await expect(app.radio('Done 2')).toBeChecked();
  expect(await shop.get('/dashboard')).toMatchObject({ overduePaise: 5000_00 });
});
