import { expect, test } from './support/fixtures';
import { openMandate } from './support/steps';

async function withConfig(app, change) {
  await app.page.unrouteAll({ behavior: 'wait' });
  await app.page.route('**/config', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), ...change } }),
  );
}

test('Home says that collection is on hold, and then from when to check', async ({ app, shop }) => {
  const restoredTo = '2040-03-01T01:00:00.000Z';
  const check = /Anything you entered after 1\sMar\s2040, 6:30\sam was lost/;
  await withConfig(app, { collectionHeld: true, restoredTo });
  await app.start(shop);
  await expect(app.page.getByRole('alert')).toContainText('Collection is on hold');
  await expect(app.text(check)).toBeVisible();

  await withConfig(app, { restoredTo });
  await app.page.reload();
  await expect(app.text('Check your recent entries')).toBeVisible();
  await expect(app.text(check)).toBeVisible();
  await expect(app.text('Collection is on hold')).toBeHidden();
});

test('Collect now is not offered during a hold', async ({ app, shop }) => {
  const mandate = await shop.activeMandate({ amountType: 'variable_max' });
  await withConfig(app, { collectionHeld: true });
  await openMandate(app, shop, mandate);
  await expect(app.button('Pause')).toBeVisible();
  await expect(app.button('Collect now')).toBeHidden();

  await withConfig(app, { collectionHeld: false });
  await app.page.reload();
  await expect(app.button('Collect now')).toBeVisible();
});
