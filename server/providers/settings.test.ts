import { expect, test } from 'vitest';
import { CREDENTIALS, sandboxSettings } from '../../sandbox/settings';
import { createProviders } from './providers';
import { readProviderSettings } from './settings';

const full = sandboxSettings('http://127.0.0.1:1');
const without = (pattern) =>
  Object.fromEntries(Object.entries(full).filter(([name]) => !pattern.test(name)));
const providersOf = (env) => createProviders(readProviderSettings(env), { now: () => new Date(0) });

test('a provider with none of its keys is absent', async () => {
  expect(Object.keys(providersOf(full).rails)).toEqual(['upi', 'enach']);
  expect(Object.keys(providersOf(without(/^RAZORPAY_(CLIENT|WEBHOOK)/)).rails)).toEqual(['upi']);
  expect(Object.keys(providersOf(without(/^ADYEN/)).rails)).toEqual(['enach']);
  const none = providersOf({ ADYEN_API_KEY: ' ' });
  expect(none.rails).toEqual({});
  expect((await none.sendSignInCode('9876501234', '123456')).kind).toBe('never_sent');
});

test("without Adyen's onboarding keys, accounts are left to the operator", () => {
  const { upi } = providersOf(without(/COMPANY|LEGAL_ENTITY|MANAGEMENT/)).rails;
  expect(upi.onboard).toBeUndefined();
  expect(upi.webhookEndpoints).toEqual(['adyen/payments', 'adyen/tokens']);
});

test.each(Object.keys(full).filter((name) => !name.endsWith('_RATE')))(
  'a missing %s is named',
  (name) => {
    expect(() => readProviderSettings({ ...full, [name]: '' })).toThrow(`${name} is not set.`);
  },
);

test('eNACH cannot start without the notice templates', () => {
  expect(() => readProviderSettings(without(/NOTICE/))).toThrow(/TEMPLATE_EN.*TEMPLATE_HI/);
});

test('every malformed setting is named, and no value is shown', () => {
  const bad = {
    ADYEN_API_KEY: 'oops\nkey',
    ADYEN_HMAC_KEY: 'AB,oops',
    ADYEN_CHECKOUT_URL: 'https://user:oops@example.com',
    RAZORPAY_WEBHOOK_SECRET: 'oops,',
    MSG91_RATE: '0',
    PROVIDER_TIMEOUT_MS: '1e3',
  };
  const read = () => readProviderSettings({ ...full, ...bad });
  for (const name of Object.keys(bad)) expect(read).toThrow(name);
  expect(read).toThrow(/^(?!.*oops)/s);
});

test('only live mode has real hosts as defaults, and it insists on https', () => {
  const keys = Object.fromEntries(
    Object.entries(CREDENTIALS).filter(([name]) => !name.startsWith('ADYEN')),
  );
  expect(() => readProviderSettings(keys)).toThrow(
    'RAZORPAY_URL is not set. MSG91_URL is not set.',
  );
  expect(readProviderSettings({ ...keys, MODE: 'live' }).razorpay.url).toBe(
    'https://api.razorpay.com',
  );
  expect(() => readProviderSettings({ ...full, MODE: 'live' })).toThrow(
    'ADYEN_CHECKOUT_URL must be an https URL',
  );
});
