import { expect, test } from 'vitest';
import { redact, scrub } from './redact';

test.each([
  'ABCPE1234F',
  'abcpe1234f',
  '50100123456789',
  '9876501234',
  '98765 01234',
  'asha.v+1@example.co.in',
  'asha@okhdfc',
  'the-key',
])('%s is hidden in text', (secret) => {
  expect(scrub(`"${secret}" is wrong`, ['the-key'])).toBe('"[hidden]" is wrong');
});

test('codes, dates and amounts stay, and what cannot be stored goes', () => {
  const text = 'Z9 : 1,50,000.00 on 2027-01-05T10:00:00+05:30';
  expect(scrub(text)).toBe(text);
  expect(scrub('a\0b\ud800')).toBe('a b ');
  expect(scrub('x'.repeat(1e6))).toHaveLength(500);
});

test('a body keeps its references and loses its personal fields', () => {
  const body = {
    pspReference: '7914073381342284',
    amount: 250000,
    entity: { id: 'token_1', bank_details: { ifsc: 'HDFC0001234' }, contact: 9876501234 },
    additionalData: { 'upi.vpa': 'asha', shopperEmail: 'asha', payerId: 'asha@okhdfc' },
    notes: ['PAN ABCPE1234F'],
  };
  expect(redact(body)).toEqual({
    pspReference: '7914073381342284',
    amount: 250000,
    entity: { id: 'token_1', bank_details: '[hidden]', contact: '[hidden]' },
    additionalData: { 'upi.vpa': '[hidden]', shopperEmail: '[hidden]', payerId: '[hidden]' },
    notes: ['PAN [hidden]'],
  });
});

test('deep nesting is cut off', () => {
  const deep = JSON.parse('['.repeat(50_000) + ']'.repeat(50_000));
  expect(JSON.stringify(redact(deep))).toHaveLength(42);
});
