import { expect, test } from './support/fixtures';
import { beginMandate, openMandate } from './support/steps';

test('the amount is in sight, unscrolled, once a customer is picked', async ({
  app,
  shop,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await beginMandate(app, shop);
  await expect(app.field('Amount')).toBeFocused();
  await expect(app.field('Amount')).toBeInViewport({ ratio: 1 });
  await expect(app.button('Change')).toBeInViewport({ ratio: 1 });
});

test('the form warns of no time to approve and no room to retry, and mends each', async ({
  app,
  shop,
  calendar,
}) => {
  const [noTime, noRetry] = [
    app.text('almost no time to approve'),
    app.text('before it can be retried'),
  ];
  await beginMandate(app, shop);
  await app.fill({ Amount: '2500', 'Start date': calendar.day('01-03') });
  await expect(noTime).toBeVisible();
  await app.tap(/^Use 4\sJan/);
  await expect(noTime).toBeHidden();

  await app.radio('End date').check();
  await app.fill({ 'End date': calendar.day('03-05') });
  await expect(noRetry).toContainText('4 Mar');
  await app.fill({ 'End date': calendar.day('03-06') });
  await expect(noRetry).toBeHidden();
  await app.fill({ 'End date': calendar.day('03-04') });
  await app.tap('End after 3 debits instead');
  await expect(noRetry).toBeHidden();
  await app.tap('Send', 'Mandate');
  expect(await shop.list('/mandates')).toMatchObject([
    { startDate: calendar.day('01-04'), periodCount: 3, validUntil: calendar.day('03-19') },
  ]);
});

test('a kept form and an edited draft carry the terms behind More', async ({ app, shop }) => {
  const terms = {
    amountPaise: 2143_00,
    lastAmountPaise: 2141_00,
    maxAmountPaise: 3000_00,
    frequency: 'half_yearly',
    totalDebits: 7,
    keepDues: true,
  };
  const { id } = await shop.draftMandate(terms);
  await app.start(shop, `/mandates/${id}/edit`);
  await expect(app.field('Total or price')).toHaveValue('14999');
  await app.fill({ 'Allow up to': '3500' });
  await expect.poll(() => app.saved()).toContain('3500');
  await app.page.reload();
  await expect(app.field('Allow up to')).toHaveValue('3500');
  await app.tap('Send', 'Mandate');
  expect(await shop.list('/mandates')).toMatchObject([
    { ...terms, id, maxAmountPaise: 3500_00, status: 'pending_authorisation' },
  ]);
});

test('Send again offers the same room, period and last instalment', async ({
  app,
  shop,
  server,
}) => {
  const terms = {
    amountPaise: 2143_00,
    lastAmountPaise: 2141_00,
    maxAmountPaise: 3000_00,
    frequency: 'quarterly',
    totalDebits: 7,
  };
  const declined = await shop.pendingMandate(terms);
  await server.event('declined', declined.providerMandateRef);
  await openMandate(app, shop, declined);
  await app.tap('Send again', 'Send again');
  await app.tap('Send', 'Mandate');
  await app.tap('Share link');
  await expect
    .poll(() => app.clipboard())
    .toContain('(The last is ₹2,141 · Can go up to ₹3,000 a quarter)');
  expect(await shop.list('/mandates')).toMatchObject([
    { ...terms, replacesMandateId: declined.id },
  ]);
});

test('a change past a limit gives the limit, keeps the typing and changes nothing', async ({
  app,
  shop,
  calendar,
}) => {
  const { day, year } = calendar;
  const mandate = await shop.activeMandate();
  const before = await shop.debitsOf(mandate.id);
  await openMandate(app, shop, mandate);

  await app.choose('Change amount');
  await app.fill({ 'New amount': '2500.01' });
  await app.tap('Save amount');
  await expect(
    app.text(
      'The most that fits is ₹2,500. To go past that, the customer must approve a new mandate.',
    ),
  ).toBeVisible();
  await expect(app.field('New amount')).toHaveValue('2500.01');
  await app.tap('Close');

  await app.choose('Move date');
  await app.fill({ 'New date': day('01-04') });
  await expect(app.field('New date')).toHaveAccessibleDescription(/only to a later date/);
  await expect(app.text(`The first date that would do is 6 Jan ${year}.`)).toBeVisible();
  await app.fill({ 'New date': day('01-21') });
  await app.tap('Save date');
  await expect(app.text(`The last date that would do is 20 Jan ${year}.`)).toBeVisible();
  expect(await shop.debitsOf(mandate.id)).toEqual(before);

  await app.radio('Only this one').check();
  await expect(app.rows('After the change')).toHaveText([/21\sJan.*was 5\sJan/]);
  await app.tap('Save date');
  await expect(app.rows('Schedule')).toHaveText([/21\sJan/, /5\sFeb/, /5\sMar/]);
});

test('a debit that was paid while its sheet was open is not changed', async ({ app, shop }) => {
  const [{ id }] = await shop.debitsOf((await shop.activeMandate()).id);
  await app.start(shop, `/debits/${id}`);
  await app.choose('Change amount');
  await app.fill({ 'New amount': '2000' });
  await expect(app.rows('After the change')).toHaveText([/was ₹2,500.*₹2,000/]);
  await shop.post(`/debits/${id}/paid-outside`);
  await app.tap('Save amount');
  await expect(app.text('This debit is paid, so it cannot be changed.')).toBeVisible();
  await expect(app.field('New amount')).toHaveValue('2000');
  expect(await shop.get(`/debits/${id}`)).toMatchObject({ amountPaise: 2500_00 });
});

test('a pause with no end can be given one', async ({ app, shop, calendar }) => {
  const { id } = await shop.activeMandate();
  await openMandate(app, shop, await shop.post(`/mandates/${id}/pause`));
  await app.choose('Pause until');
  await expect(app.button('Save')).toBeEnabled();
  await expect(app.page.getByRole('alert')).toHaveCount(0);
  await app.fill({ 'Collect again from': calendar.day('02-01') });
  await app.tap('Save');
  await expect(app.text(`Paused until 1 Feb ${calendar.year}.`)).toBeVisible();
});
