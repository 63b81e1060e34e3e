import { expect, test } from './support/fixtures';
import { failedMandates, manyMandates } from './support/steps';

const box = (app, name) => app.page.getByRole('checkbox', { name });
const count = (app) => app.page.locator('.selection').getByRole('status');

test('ticks are gathered from several searches, and open nothing', async ({ app, shop }) => {
  await manyMandates(shop, 3);
  await app.start(shop, '/tabs/mandates');
  await app.tap('Select');
  await box(app, 'Flat 101').tap();
  await app.page.getByRole('searchbox').fill('103');
  await expect(app.rows('Mandates')).toHaveCount(1);
  await box(app, 'Select all').tap();
  await expect(count(app)).toHaveText('2 selected');

  await app.tap('Clear');
  await expect(box(app, 'Flat 102')).not.toBeChecked();
  await expect(box(app, 'Select all')).not.toBeChecked();
  await app.tap('Cancel', 'Mandates');
  await app.openRow('Mandates', 'Flat 102', 'Mandate');
});

test('all that a filter finds is never carried over to another filter', async ({ app, shop }) => {
  await manyMandates(shop, 51);
  await app.start(shop, '/tabs/mandates');
  await app.tap('Select');
  await box(app, 'Select all').tap();
  await expect(count(app)).toHaveText('The whole list');
  await app.field('Status').selectOption('Draft');
  await expect(count(app)).toHaveText('0 selected');
});

test('unticking one row after Select all keeps the rows not yet read', async ({ app, shop }) => {
  await manyMandates(shop, 52);
  await app.start(shop, '/tabs/mandates');
  await app.tap('Select');
  await box(app, 'Select all').tap();
  await box(app, 'Flat 152').tap();
  await expect(count(app)).toHaveText('All but 1');
  await app.tap('Resume', 'Resume');
  // Drafts cannot be resumed, so each one chosen is a problem.
  await expect(app.radio('Problems 51')).toBeChecked();
  await expect(app.text('Flat 151')).toBeVisible();
  await expect(app.text('Flat 152')).toHaveCount(0);
});

test('two rows of Needs attention are ticked in quick succession', async ({
  app,
  shop,
  server,
  calendar,
}) => {
  await failedMandates({ server, shop, calendar }, ['Asha Verma', 'Bina Shah']);
  await app.start(shop, '/attention');
  await app.tap('Select');
  await expect(app.page.locator('#tap-shield')).toBeHidden();
  const { y } = await app.rows('Needs attention').last().boundingBox();
  // Closer together than the shield is wide.
  await app.page.touchscreen.tap(180, y - 10);
  await app.page.touchscreen.tap(180, y + 10);
  await expect(count(app)).toHaveText('2 selected');
  await expect(box(app, 'Select all')).toBeChecked();
});
