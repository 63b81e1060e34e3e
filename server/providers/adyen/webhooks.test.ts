import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { createWebhookReader } from './webhooks';

const KEY = '00112233445566778899AABBCCDDEEFF'.repeat(2);
const NOW = '2027-01-05T00:00:00.000Z';
const MANDATE = 'a'.repeat(20);
const settings = { hmacKeys: [KEY], tokenHmacKeys: [KEY], onboarding: { hmacKeys: [KEY] } };
const { readWebhook } = createWebhookReader(settings, () => new Date(NOW));
const sign = (text) => createHmac('sha256', Buffer.from(KEY, 'hex')).update(text).digest('base64');

function item({ additionalData, ...changes } = {}) {
  const fields = {
    pspReference: 'PSP1',
    originalReference: '',
    merchantAccountCode: 'Shop',
    merchantReference: 'DxN1',
    amount: { value: 250000, currency: 'INR' },
    eventCode: 'AUTHORISATION',
    success: 'true',
  };
  const all = { ...fields, ...changes };
  const signed = Object.keys(fields).flatMap((key) =>
    key === 'amount' ? Object.values(all.amount) : all[key],
  );
  const hmacSignature = sign(signed.join(':'));
  return {
    NotificationRequestItem: { ...all, additionalData: { hmacSignature, ...additionalData } },
  };
}
const readItems = (...notificationItems) =>
  readWebhook({
    endpoint: 'adyen/payments',
    headers: {},
    body: JSON.stringify({ notificationItems }),
  });
const readBody = (body, hmacsignature = sign(body)) =>
  readWebhook({ endpoint: 'adyen/merchants', headers: { hmacsignature }, body });

test('the known signatures verify', () => {
  const hmacSignature = 'jqz97J9Fyi3WOU+lG0dNxAYzwrIkiz3EaFADgfnsij4=';
  expect(
    readItems(item({ merchantReference: 'D1A1', additionalData: { hmacSignature } })),
  ).toHaveLength(1);
  const body = '{"type":"recurring.token.disabled"}';
  expect(readBody(body, '7fE2Gg2JQS+3Vrjno2bH1WDQVV87f0uE3pl/IbIdPkQ=')).toBe('malformed');
  expect(readBody(body, hmacSignature)).toBe('bad_signature');
});

test('one badly signed item spoils its batch', () => {
  expect(readItems(item(), item({ additionalData: { hmacSignature: 'x' } }))).toBe('bad_signature');
});

test.each([[[]], [[null]], [[{ NotificationRequestItem: { amount: 1 } }]]])(
  'items %j are malformed',
  (items) => {
    expect(readItems(...items)).toBe('malformed');
  },
);

const setUp = { merchantReference: `S${MANDATE}request1`, success: 'false' };
const raw = (refusalReasonRaw) => ({ additionalData: { refusalReasonRaw } });

test.each([
  [
    { ...setUp, success: 'true', additionalData: { 'recurring.recurringDetailReference': 'T' } },
    { kind: 'ignored' },
  ],
  [
    {
      ...setUp,
      reason: 'Shopper Cancelled',
      additionalData: { 'recurring.shopperReference': 'Mother' },
    },
    { kind: 'declined', mandateRef: `M${MANDATE}`, token: null },
  ],
  [{ ...setUp, ...raw('U69 : Collect request') }, { kind: 'ignored' }],
  [{ ...setUp, ...raw('MD201:Mandate declined by customer') }, { kind: 'declined' }],
  [{ ...setUp, reason: 'Refused' }, { kind: 'ignored' }],
  [{ ...setUp, reason: 'Not enough balance' }, { kind: 'ignored' }],
  [{ ...setUp, reason: 'Shopper Cancelled', ...raw('MD202:Request expired') }, { kind: 'ignored' }],
  [
    { ...setUp, merchantReference: `S${MANDATE}request1Trial`, reason: 'Shopper Cancelled' },
    { kind: 'ignored' },
  ],
  [
    { eventCode: 'NOTIFICATION_OF_CHARGEBACK', originalReference: 'P0' },
    { chargebackRef: 'PSP1', paymentRef: 'P0' },
  ],
  [{ eventCode: 'CHARGEBACK', originalReference: 'P0' }, { chargebackRef: 'PSP1' }],
  [
    { eventCode: 'SECOND_CHARGEBACK', originalReference: 'P0' },
    { chargebackRef: 'PSP1-2', isSecond: true },
  ],
  [
    { eventCode: 'CHARGEBACK_REVERSED', originalReference: 'P0' },
    { kind: 'chargeback_won', paymentRef: 'P0', chargebackRef: 'PSP1' },
  ],
  [{ eventCode: 'CHARGEBACK_REVERSED' }, { kind: 'chargeback_won', paymentRef: 'PSP1' }],
  [{ eventCode: 'CHARGEBACK_REVERSED', success: 'false' }, { kind: 'ignored' }],
  [{ eventCode: 'ISSUER_RESPONSE_TIMEFRAME_EXPIRED' }, { kind: 'ignored' }],
  [{ eventCode: 'REFUNDED_REVERSED', merchantReference: `R${MANDATE}` }, { kind: 'not_refunded' }],
  [{ ...setUp, reason: 'Transaction timed out' }, { kind: 'ignored' }],
  [{ ...setUp, eventCode: 'OFFER_CLOSED' }, { kind: 'ignored' }],
  [{ ...setUp, eventCode: 'CHARGEBACK' }, { kind: 'ignored' }],
  [{ merchantReference: 'Another shop order' }, { kind: 'ignored' }],
  [{ success: 'false', ...raw('01 : Deemed') }, { kind: 'ignored' }],
  [
    { success: 'false', reason: 'null' },
    { kind: 'failed', reason: 'other', detail: 'Refused' },
  ],
  [
    { eventDate: '2027-01-01T05:30:00+05:30' },
    { kind: 'succeeded', at: '2027-01-01T00:00:00.000Z' },
  ],
  [{ eventDate: 'soon' }, { kind: 'succeeded', at: NOW }],
])('the item %j means %j', (changes, event) => {
  expect(readItems(item(changes))[0].event).toMatchObject(event);
});

test('a changed outcome is a new event', () => {
  const [first, second] = readItems(item(), item({ success: 'false' }));
  expect(first.id).not.toBe(second.id);
});

test.each([
  ['PreActive', 'valid', undefined, undefined],
  ['PreActive', 'invalid', 'dataMissing', undefined],
  ['PreActive', 'invalid', 'invalidInput', 'rejected'],
  ['Closed', 'valid', undefined, 'rejected'],
  ['Active', 'valid', undefined, 'approved'],
])('a merchant that is %s and %s (%s) is %s', (status, verificationStatus, type, verdict) => {
  const capabilities = {
    pay: { verificationStatus, problems: [{ verificationErrors: [{ type }] }] },
  };
  const body = { type: 'merchant.updated', data: { merchantId: 'Shop', status, capabilities } };
  expect(readBody(JSON.stringify(body))[0].event.verdict).toBe(verdict);
});
