import { audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { setUpBusiness, signIn } from './support/steps';
import { newMobile } from '../support/samples';

test('one tap after Business Setup shows a living shop, whose texts open', async ({ app }) => {
  await app.visit();
  await signIn(app, newMobile());
  await setUpBusiness(app);
  await app.tap(/Controls$/);
  await audit(app.page, 'Controls with the sample shop');
  await app.tap('Add the sample shop');
  await expect(app.button('Add the sample shop')).toBeHidden({ timeout: 60_000 });
  await app.expectToast('The sample shop is ready.');
  // ₹3,200 that failed, and ₹4,000 less ₹1,500 in cash.
  await expect(app.text('₹5,700').first()).toBeVisible();
  await expect(app.text('Ramesh Yadav').first()).toBeVisible();

  await app.tap(/Controls$/);
  const texts = app.page.getByRole('region', { name: 'SMS that customers got' });
  const failure = texts.getByRole('listitem').filter({ hasText: 'autopay of Rs 3,200.00' }).first();
  const [payersPage] = await Promise.all([
    app.page.context().waitForEvent('page'),
    failure.getByRole('link').tap(),
  ]);
  await expect(payersPage.getByText('₹3,200').first()).toBeVisible();
});
