import { MINUTE_MS } from '../../domain/calendar';
import { newMobile } from '../support/samples';
import type { App } from './support/app';
import { expect, test } from './support/fixtures';

const WRITES_OF_SEND = {
  'adding the customer': /^\/customers$/,
  'making the draft': /^\/mandates$/,
  'sending it': /^\/mandates\/\w+\/send$/,
};

/** The server does the work, and the app never hears of it. */
async function sendAndTimeOut(app: App, shop, path: RegExp) {
  await app.page.clock.install();
  await app.start(shop);
  await app.tap('New mandate', 'New mandate');
  await app.tap('New customer');
  await app.fill({ Name: 'Bina Shah', 'Mobile number': newMobile(), Amount: '2500' });

  let isDone = false;
  await app.page.route(
    ({ pathname }) => path.test(pathname),
    async (route) => {
      if (route.request().method() !== 'POST') return route.continue();
      if (!isDone) isDone = (await route.fetch()).ok();
    },
  );
  await app.tap('Send');
  await expect.poll(() => isDone).toBe(true);
  await app.page.clock.fastForward(MINUTE_MS);
  await expect(app.button('Checking…')).toBeVisible();
}

async function expectOneMandate(app: App, shop) {
  await app.expectScreen('Mandate');
  await expect(app.status).toHaveText('Waiting for approval');
  expect(await shop.list('/mandates')).toMatchObject([{ status: 'pending_authorisation' }]);
  expect(await shop.list('/customers')).toHaveLength(1);
}

for (const [write, path] of Object.entries(WRITES_OF_SEND)) {
  test(`Send times out at ${write}; after a reload it makes one mandate`, async ({ app, shop }) => {
    await sendAndTimeOut(app, shop, path);
    await app.page.reload();
    await app.page.unrouteAll();

    await expect(app.field('Amount')).toHaveValue('2500');
    await app.tap('Send');
    await expectOneMandate(app, shop);
  });
}

test('Send times out, and finishes by itself once replies come', async ({ app, shop }) => {
  await sendAndTimeOut(app, shop, WRITES_OF_SEND['making the draft']);
  await app.page.route('**/mandates', (route) => route.continue());
  await app.page.clock.fastForward(MINUTE_MS);
  await expectOneMandate(app, shop);
});

test('Send again goes through unanswered; a reload opens that mandate', async ({ app, shop }) => {
  const old = await shop.activeMandate();
  await shop.post(`/mandates/${old.id}/cancel`);
  await app.start(shop, `/mandates/${old.id}/send-again`);
  await app.page.route('**/send', (route) => route.fetch());
  await app.tap('Send');
  await expect.poll(() => shop.list('/mandates?status=pending_authorisation')).toHaveLength(1);
  await app.page.reload();
  await app.expectScreen('Mandate');
  await app.expectToast('Your earlier Send had gone through.');
  await expect(app.status).toHaveText('Waiting for approval');
  expect(await app.saved()).not.toContain('unsent-');
});
