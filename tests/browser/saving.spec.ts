// When what has been read is saved for offline use.
import { expect, test } from './support/fixtures';

const savedCache = (page) => page.evaluate(() => localStorage['CapacitorStorage.cache'] ?? '');

/** Each key puts the saving off. */
const keepTyping = (page) =>
  page.addInitScript(() => setInterval(() => dispatchEvent(new Event('keydown')), 50));

test('what was read is saved once the app is left alone', async ({ app, shop }) => {
  await shop.activeMandate();
  await app.start(shop);
  await expect.poll(() => savedCache(app.page)).toContain('Asha Verma');
});

test('what was read is saved when the app is closed in mid-use', async ({ app, shop }) => {
  await shop.activeMandate();
  await keepTyping(app.page);
  await app.start(shop);
  await expect(app.text('Asha Verma')).toBeVisible();
  await app.page.goto(`${app.url}/app/icon.svg`);
  expect(await savedCache(app.page)).toContain('Asha Verma');
});

test('a tab saves nothing for whoever signed in in another', async ({
  app,
  shop,
  server,
  context,
}) => {
  await shop.activeMandate();
  const next = await server.merchant({ business: { name: 'Gupta Stores' } });
  await keepTyping(app.page);
  await app.start(shop);
  await expect(app.text('Asha Verma')).toBeVisible();
  const other = await context.newPage();
  await other.goto(`${app.url}/app/icon.svg`);
  await other.evaluate((token) => {
    localStorage.clear();
    localStorage['CapacitorStorage.token'] = token;
  }, next.token);
  await app.expectScreen('Gupta Stores');
  expect(await savedCache(other)).not.toContain('Asha Verma');
});
