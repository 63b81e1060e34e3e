import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Merchant } from '../support/merchant';
import { newMobile } from '../support/samples';
import { expect, test } from './support/fixtures';
import { signIn, signOut } from './support/steps';
import { WRITES } from './support/writes';

const STORE = join(import.meta.dirname, '../../src/store');
/** Past the wait for an answer, and then past each of the waits between repeats. */
const WAITS_MS = [16_000, 9000, 9000];

/** The names of the store's functions that call `write`. */
function writersOfStore() {
  return readdirSync(STORE, { recursive: true })
    .filter((file) => /(?<!\.test|api.write)\.ts$/.test(file))
    .flatMap((file) =>
      readFileSync(join(STORE, file), 'utf8').split(/^(?=export |async |function )/m),
    )
    .filter((source) => /(?<![.\w])(write|deleteRecord)(<.*>)?\((?!value)/.test(source))
    .map((source) => /(?:function|const) (\w+)/.exec(source)[1]);
}

test('every write of the app is in tests/browser/support/writes.ts', () => {
  expect(Object.keys(WRITES).sort()).toEqual(writersOfStore().sort());
});

for (const [name, begin] of Object.entries(WRITES)) {
  test(`${name}, unanswered at sign-out, is not the next owner's`, async ({
    app,
    shop,
    server,
    calendar,
  }) => {
    const next = await Merchant.signIn(server.url, newMobile());
    const senders = [];
    await app.page.clock.install();
    await app.page.route(
      ({ pathname }) => !/^\/(app|auth)\//.test(pathname),
      (route) => {
        if (route.request().method() === 'GET') return route.continue();
        senders.push(route.request().headers().authorization);
      },
    );
    await begin({ app, shop, server, calendar });
    await expect.poll(() => senders).not.toEqual([]);
    await signOut(app);
    await signIn(app, next.mobile);
    await app.expectScreen('Set up your business');

    for (const ms of WAITS_MS) {
      await app.page.clock.fastForward(ms);
      // Whatever the wait set off has left by the time that a later call is back.
      await app.page.evaluate(() => fetch('/config').then(({ status }) => status));
    }
    expect(new Set(senders).size).toBe(1);
    await expect(app.field('PAN')).toHaveValue('');
    await expect(app.page.locator('ion-toast')).toHaveCount(0);
    await expect(app.text(/Checking|No answer/)).toHaveCount(0);
    expect(await app.saved()).not.toMatch(/Asha|Sharma|open-key|unsent/);
  });
}

test('a toast does not wait for the next owner', async ({ app, shop }) => {
  await app.start(shop, '/new-customer');
  await app.fill({ Name: 'Bina Shah', 'Mobile number': newMobile() });
  await app.tap('Save');
  await app.expectToast('Bina Shah');
  // Ionic starts its timer once it has slid in. With that stopped, it cannot simply run out.
  await app.page.waitForFunction(() => {
    const { durationTimeout } = document.querySelector('ion-toast');
    clearTimeout(durationTimeout);
    return durationTimeout;
  });
  await signOut(app);
  await expect(app.page.locator('ion-toast')).toHaveCount(0);
});

test('a sign-out that was lost ends the token at the next start', async ({ app, shop }) => {
  await app.start(shop);
  await app.page.route('**/auth/sign-out', (route) => route.abort());
  const lost = app.page.waitForEvent('requestfailed', (call) => call.url().endsWith('/sign-out'));
  await signOut(app);
  await lost;
  expect((await shop.call('GET', '/business')).status).toBe(200);

  await app.page.goto('about:blank');
  await app.page.unrouteAll();
  await app.visit();
  await app.expectScreen('Sign in');
  await expect.poll(async () => (await shop.call('GET', '/business')).status).toBe(401);
  await expect.poll(() => app.saved()).not.toContain(shop.token);
});

test("a sign-out in one of a browser's tabs empties the others", async ({ app, shop, context }) => {
  await app.start(shop);
  const other = await context.newPage();
  await other.goto(`${app.url}/app/`);
  await expect(other.getByRole('region', { name: 'Your figures' })).toBeVisible();
  await context.route('**/auth/sign-out', (route) => route.abort());
  await app.page.bringToFront();
  await signOut(app);
  await expect(other.getByLabel('Mobile number')).toBeVisible();
});
