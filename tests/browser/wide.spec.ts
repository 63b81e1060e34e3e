import english from '../../src/store/language/en';
import hindi from '../../src/store/language/hi';
import { auditAccess } from './support/audit';
import { expect, test } from './support/fixtures';
import { failedMandates, manyMandates } from './support/steps';

const rowsOf = (app, name) => app.page.getByRole('table', { name }).locator('tr[data-index]');
const detail = (app) => app.page.getByRole('complementary', { name: 'Details' });

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

  test('twenty flats show at once, also beside a detail, and the rest on scrolling', async ({
    app,
    page,
    shop,
  }) => {
    await manyMandates(shop, 60);
    await app.start(shop);
    await page.getByRole('link', { name: 'Mandates' }).click();
    const rows = rowsOf(app, 'Mandates');
    await expect(rows.nth(19)).toBeInViewport({ ratio: 1 });

    for (const row of [rows.nth(0), rows.nth(5)]) {
      await row.getByRole('button').click();
      await expect(row).toHaveAttribute('aria-current', 'true');
      await expect(detail(app)).toContainText(await row.getByRole('button').innerText());
    }
    await expect(rows.nth(19)).toBeInViewport({ ratio: 1 });
    await page.goBack();
    await expect(detail(app)).toBeHidden();

    await rows.nth(10).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(rows.filter({ hasText: 'Flat 101' })).toBeInViewport({ timeout: 250 });
    }).toPass();
  });

  test('the keyboard moves, ticks, opens and closes', async ({ app, page, shop }) => {
    await manyMandates(shop, 3);
    await app.start(shop, '/tabs/mandates');
    const press = async (...keys) => {
      for (const key of keys) await page.keyboard.press(key);
    };
    await page.getByRole('checkbox', { name: 'Select all' }).focus();
    await press('Tab', 'Space', 'ArrowDown', 'Space');
    await expect(app.text('2 selected')).toBeVisible();

    await press('Tab', 'Enter');
    await expect(detail(app)).toContainText('Flat 102');
    await expect(detail(app)).toBeFocused();
    await press('Escape');
    await expect(detail(app)).toBeHidden();
    await expect(app.button('Owner 102')).toBeFocused();
    await expect(app.text('2 selected')).toBeVisible();

    await press('Tab');
    await expect(page.getByRole('table').locator(':focus')).toHaveCount(0);
  });

  test('what is done in the detail shows in the table', async ({ app, shop }) => {
    await app.start(shop, `/mandates/${(await shop.activeMandate()).id}`);
    await expect(rowsOf(app, 'Mandates')).toContainText(['Active']);
    await app.button(/^Asha Verma/, detail(app)).click();
    await app.expectScreen('Customer');
    await app.button('Menu').click();
    await app.button('Edit').click();
    await app.fill({ Name: 'Asha Rao' });
    await app.button('Save').click();
    await app.expectScreen('Customer');
    await expect(rowsOf(app, 'Mandates')).toContainText(['Asha Rao']);
  });

  test("Home's week is a table, and a problem's row has room for its buttons", async ({
    app,
    shop,
    server,
    calendar,
  }) => {
    await shop.activeMandate({ startDate: calendar.day('01-09') });
    await failedMandates({ server, shop, calendar }, ['Bina Shah']);
    await app.start(shop);
    await expect(rowsOf(app, 'Upcoming debits')).toContainText(['Asha Verma']);
    await app.visit('/attention');
    await expect(app.button('Dismiss')).toBeInViewport({ ratio: 1 });
  });

  for (const [language, t] of [
    ['en', english],
    ['hi', hindi],
  ] as const) {
    test(`each table passes axe, in ${language}`, async ({ app, server, calendar }) => {
      const shop = await server.merchant({ business: { language } });
      const [{ id, customerId }] = await failedMandates({ server, shop, calendar }, ['Asha Verma']);
      await shop.post(`/customers/${customerId}/payments`, { amountPaise: 500_00, method: 'cash' });
      await app.start(shop);
      for (const [path, table] of [
        ['/tabs/customers', t.tab.customers],
        ['/attention', t.attention.title],
        ['/figures/failed', t.home.figure.failed],
        ['/figures/paid-outside', t.home.figure['paid-outside']],
        [`/mandates/${id}`, t.tab.mandates],
      ]) {
        await app.visit(path);
        await expect(rowsOf(app, table)).toContainText(['Asha Verma']);
        await auditAccess(app.page, path);
      }
    });
  }
});

test('a phone fetches the wide layout only once it is wide', async ({ app, page, shop }) => {
  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));
  await shop.activeMandate();
  await app.start(shop);
  await app.tab('Mandates');
  expect(fetched.join()).not.toContain('/wide-routes');

  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(rowsOf(app, 'Mandates')).toHaveCount(1);
  expect(fetched.join()).toContain('/wide-routes');
  await page.setViewportSize({ width: 768, height: 1024 });
  await expect(app.rows('Mandates')).toHaveCount(1);
  await app.tab('Home');
});

test('turning a tablet keeps what is typed', async ({ app, page, shop }) => {
  await app.start(shop, '/feedback');
  await app.fill({ 'Your message': 'It works well.' });
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await expect(app.field('Your message')).toHaveValue('It works well.');
  await expect(detail(app)).toHaveCount(0);
});
