import { BUSINESS } from '../support/samples';
import { HOME } from './support/app';
import { expect, test } from './support/fixtures';
import { chargesOf, failedMandates } from './support/steps';

test('rejected KYC shows its reason, and is corrected and sent again', async ({ app, server }) => {
  const owner = await server.signIn();
  const { providerMerchantId } = await owner.post('/business', BUSINESS);
  await server.event('kyc_rejected', providerMerchantId, { reason: 'The PAN does not match' });
  await app.start(owner);
  await expect(app.text('The PAN does not match')).toBeVisible();

  await app.tap('Correct details', 'Correct details');
  await app.fill({
    PAN: 'abcpe9999z',
    'Account number': BUSINESS.bankAccount,
    'Account number again': BUSINESS.bankAccount,
  });
  await app.tap('Send for review', HOME);
  await expect(app.text('Your KYC is under review')).toBeVisible();
  expect(await owner.get('/business')).toMatchObject({ pan: 'ABCPE9999Z', status: 'kyc_pending' });
  expect(await app.saved()).not.toContain(BUSINESS.bankAccount);

  await app.inSandbox('Approve KYC');
  await app.tap('New mandate', 'New mandate');
  await expect(app.field('Amount')).toBeVisible();
});

test('with automatic retry switched off, a failure waits for the merchant', async ({
  app,
  shop,
  server,
  calendar,
}) => {
  await app.start(shop, '/tabs/settings');
  const automatic = app.page.getByRole('switch', { name: /^Automatic retry/ });
  await expect(automatic).toBeChecked();
  await automatic.tap();
  await expect.poll(async () => (await shop.get('/business')).autoRetry).toBe(false);
  await expect(automatic).not.toBeChecked();

  const [mandate] = await failedMandates({ server, shop, calendar }, ['Asha Verma'], {
    failureReason: 'insufficient_funds',
  });
  await calendar.moveTo('01-12');
  expect(await chargesOf(server, mandate)).toEqual([['failed', 2500_00]]);
  await app.tab('Home');
  await expect(app.button('Retry')).toBeVisible();
});
