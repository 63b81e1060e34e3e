import { expect, test } from 'vitest';
import { localUrl, readSettings } from './settings';

const read = (env) => readSettings(env, 'dist/app');

const LIVE = {
  MODE: 'live',
  DATABASE_URL: 'postgres://app@db/autopay',
  PUBLIC_URL: 'https://Pay.Example.com/',
  SECRET: 's'.repeat(32),
  MSG91_AUTH_KEY: 'key',
  RAZORPAY_CLIENT_ID: 'id',
};

test('the defaults are the safe ones, and a blank setting is unset', () => {
  expect(read({ PORT: ' ', MODE: '' })).toMatchObject({
    mode: 'sandbox',
    host: '127.0.0.1',
    port: 8100,
    noticeLeadHours: 24,
    trustedProxies: [],
    metrics: undefined,
  });
  expect(read({ MODE: 'sandbox', HOST: '0.0.0.0', METRICS_PORT: '9100' }).metrics?.host).toBe(
    '127.0.0.1',
  );
});

test.each([
  ['HOST', '0.0.0.0'],
  ['HOST', '::'],
  ['HOST', '192.0.2.7'],
  ['HOST', '127.0.0.1.example.com'],
  ['PUBLIC_URL', 'https://pay.example.com'],
  ['TRUST_PROXY', 'loopback'],
])('with %s=%s, sandbox mode must be asked for by name', (name, value) => {
  expect(() => read({ [name]: value, MODE: ' ' })).toThrow(new RegExp(`^MODE .*${name}`));
  expect(read({ [name]: value, MODE: 'sandbox' }).mode).toBe('sandbox');
});

test('on loopback it need not be', () => {
  for (const HOST of ['127.0.0.2', '::1', 'LocalHost']) expect(read({ HOST }).mode).toBe('sandbox');
  expect(read({ PUBLIC_URL: 'http://[::1]:8100' }).mode).toBe('sandbox');
});

test('live mode has strict limits', () => {
  expect(read({ ...LIVE, TRUST_PROXY: '10.0.0.0/8, loopback' })).toMatchObject({
    publicUrl: 'https://pay.example.com',
    trustedProxies: ['10.0.0.0/8', 'loopback'],
    signInSendsPerAddress: 30,
    requestsPerMinute: 600,
  });
});

test.each([
  ['MODE', 'production'],
  ['PORT', '80a'],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'pay.example.com'],
  ['PUBLIC_URL', 'http://pay.example.com'],
  ['PUBLIC_URL', 'https://example.com/pay'],
  ['DATABASE_URL', 'mysql://user:password@db'],
  ['DATABASE_URL', ''],
  ['SECRET', 'tiny'],
  ['SANDBOX_URL', 'http://127.0.0.1:8101'],
  ['NOTICE_LEAD_HOURS', '23'],
  ['NOTICE_LEAD_HOURS', '24.5'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['METRICS_PORT', '8100'],
])('%s=%s is refused by name, without its value', (name, value) => {
  expect(() => read({ ...LIVE, [name]: value })).toThrow(new RegExp(`^${name} [^\n]+$`));
  expect(() => read({ ...LIVE, [name]: value })).not.toThrow(value || 'undefined');
});

test('a wildcard or IPv6 host gives an address that can be opened', () => {
  expect(localUrl('0.0.0.0', 80)).toBe('http://127.0.0.1:80');
  expect(localUrl('::1', 80)).toBe('http://[::1]:80');
});
