import hindi from '../../src/store/language/hi';
import { BUSINESS, newMobile } from '../support/samples';
import { HOME } from './support/app';
import { expect, test } from './support/fixtures';
import { fillBusiness, fillEnach, signIn, signOut } from './support/steps';

test('Business Setup catches a slip in the PAN or the account number', async ({ app, server }) => {
  const owner = await server.signIn();
  await app.start(owner);
  await fillBusiness(app);
  await app.fill({ PAN: 'ABCDE1234F', 'Account number again': '50100234567819' });
  await app.tap('Save');
  await expect(app.text('Check the PAN card: the fourth letter')).toBeVisible();
  await expect(app.text('The two account numbers are not the same.')).toBeVisible();

  await app.fill({ PAN: BUSINESS.pan, 'Account number again': '5010 0234 5678 91' });
  await app.tap('Save', HOME);
  expect((await owner.get('/business')).bankAccountMasked).toBe('XXXXXXXXXX7891');
});

test('a business that was set up on another phone opens on this one', async ({ app, server }) => {
  const owner = await server.signIn();
  await app.start(owner);
  await app.expectScreen('Set up your business');
  await expect.poll(() => app.saved()).toContain('/business');
  // While it is open, the app could read the new business and save that.
  await app.page.goto('about:blank');
  await owner.setUp();
  await app.visit('/tabs/settings');
  await app.expectScreen(HOME);
});

test('the account is corrected under review, and afterwards leads to support', async ({
  app,
  server,
}) => {
  const owner = await server.signIn();
  const { providerMerchantId } = await owner.post('/business', BUSINESS);
  await app.start(owner, '/profile');
  await app.tap('Change bank account or PAN', 'Correct details');
  await app.fill({ 'Account number': '30987654321', 'Account number again': '30987654321' });
  await app.tap('Send for review', 'Settings');
  expect((await owner.get('/business')).bankAccountMasked).toBe('XXXXXXX4321');

  await server.event('kyc_approved', providerMerchantId);
  await app.visit('/profile');
  await app.tap('Write to support', 'Feedback');
});

test("eNACH shows Razorpay's three pages, and a rejected application comes back", async ({
  app,
  shop,
  server,
}) => {
  const pages = await shop.get('/business/enach/terms');
  await app.start(shop, '/enach');
  const link = (name) => app.page.getByRole('link', { name, exact: true });
  await expect(link('Terms')).toHaveAttribute('href', pages.terms);
  await expect(link('Privacy policy')).toHaveAttribute('href', pages.privacy);
  await expect(link('Agreement')).toHaveAttribute('href', pages.agreement);
  await fillEnach(app, shop);
  await app.tap('Turn on', 'Settings');

  const { enachMerchantId } = await shop.get('/business');
  await server.event('enach_rejected', enachMerchantId, { reason: 'The address is unclear' });
  await app.visit('/enach');
  await expect(app.text('The address is unclear')).toBeVisible();
  await expect(app.field("Owner's full name")).toHaveValue('Ramesh Sharma');
  await expect(app.field('Building and street')).toHaveValue('12 MG Road');
  await expect(app.field('State')).toHaveValue('Rajasthan');
});

test("a phone in Hindi leaves the business's language alone until it is asked", async ({
  app,
  shop,
}) => {
  const changes = [];
  app.page.on('request', (request) => request.method() === 'PUT' && changes.push(request));
  await app.visit();
  await app.radio('हिन्दी').tap();
  await app.expectScreen(hindi.signIn.title);
  await app.start(shop, '/tabs/settings');
  await expect(app.text(hindi.settings.smsLanguage.en)).toBeVisible();
  await app.tap(/^Sharma Electronics/, hindi.business.profile);
  await app.page.goBack();
  await app.expectScreen(hindi.tab.settings);
  expect(changes).toEqual([]);

  await app.tap(hindi.settings.sendSmsIn.hi);
  await expect(app.text(hindi.settings.smsLanguage.hi)).toBeVisible();
  expect((await shop.get('/business')).language).toBe('hi');
});

test.describe('advice on Sign-in', () => {
  test('a spent code says to ask for a new one', async ({ app, server }) => {
    const mobile = newMobile();
    await app.visit();
    await app.fill({ 'Mobile number': mobile });
    await app.tap('Get code');
    const [code] = /\d{6}/.exec(await app.text('Sandbox code:').innerText());
    const wrong = { mobile, code: code === '000000' ? '000001' : '000000' };
    for (let tries = 0; tries < 5; tries += 1) await server.call('POST', '/auth/verify', wrong);
    await app.fill({ '6-digit code': code });
    await app.tap('Sign in');
    await expect(app.text('Ask for a new one.')).toBeVisible();
  });

  test('a wait says how long it is, and a phone that has signed in has none', async ({
    app,
    shop,
    server,
  }) => {
    await app.visit();
    await signIn(app, shop.mobile);
    await app.expectScreen(HOME);
    await signOut(app);
    const other = newMobile();
    for (const mobile of [shop.mobile, other]) {
      for (let sends = 0; sends < 5; sends += 1) await server.call('POST', '/auth/otp', { mobile });
    }

    await app.fill({ 'Mobile number': other });
    await app.tap('Get code');
    await expect(app.text(/Try again in (59|60) minutes\./)).toBeVisible();
    await signIn(app, shop.mobile);
    await app.expectScreen(HOME);
  });

  test("an SMS fault is called one, without the service's own words", async ({ app }) => {
    const json = {
      code: 'sms_unavailable',
      message: '',
      providerReason: 'MSG91 answered HTTP 500',
    };
    await app.page.route('**/auth/otp', (route) => route.fulfill({ status: 502, json }));
    await app.visit();
    await app.fill({ 'Mobile number': newMobile() });
    await app.tap('Get code');
    await expect(app.text('We cannot send SMS just now.')).toBeVisible();
    await expect(app.text(/MSG91|payment provider/)).toHaveCount(0);
  });
});
