import { expect, test } from 'vitest';
import { readBuildSettings } from '../../../scripts/vite/build-settings';

test('a phone build takes an https address, and the web build none', () => {
  const settings = { VITE_API_URL: ' HTTPS://Pay.example.com/api/ ' };
  expect(readBuildSettings(settings, true).apiAddress).toBe('https://pay.example.com/api');
  expect(readBuildSettings(settings, false).apiAddress).toBe('');
});

test.each([
  undefined,
  'pay.example.com',
  'http://pay.example.com',
  'https://user:password@pay.example.com',
  'https://pay.example.com/?key=1',
])('a phone build refuses %s', (address) => {
  expect(() => readBuildSettings({ VITE_API_URL: address }, true)).toThrow('VITE_API_URL');
});

test('a DSN without its key is refused', () => {
  const settings = { VITE_SENTRY_DSN: 'https://sentry.example.com/1' };
  expect(() => readBuildSettings(settings, false)).toThrow('VITE_SENTRY_DSN');
});
