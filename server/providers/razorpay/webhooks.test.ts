import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { readWebhook } from './webhooks';

const sign = (body) => createHmac('sha256', 'secret').update(body).digest('hex');
const readText = (body, signature = sign(body), secret = 'secret') =>
  readWebhook(
    { headers: { 'x-razorpay-signature': signature }, body },
    [secret],
    () => new Date(0),
  );
const read = (event, payload) =>
  readText(JSON.stringify({ event, account_id: 'acc_1', created_at: 1, payload }));
const payment = (changes) => ({
  payment: {
    entity: {
      id: 'pay_1',
      status: 'captured',
      amount: 100,
      token_id: 'token_1',
      notes: [],
      ...changes,
    },
  },
});

const disputed = (changes, refundedPaise = 0) => ({
  ...payment({ amount_refunded: refundedPaise }),
  dispute: {
    entity: { id: 'disp_1', amount: 100, amount_deducted: 0, phase: 'chargeback', ...changes },
  },
});

test("the signature is hex HMAC-SHA256, as in RFC 4231's second case", () => {
  const signature = '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843';
  expect(readText('what do ya want for nothing?', signature, 'Jefe')).toBe('malformed');
  expect(readText('what do ya want for nothing!', signature, 'Jefe')).toBe('bad_signature');
});

test.each([
  ['payment.authorized', payment(), { kind: 'ignored' }],
  ['payment.captured', payment(), { kind: 'succeeded', attemptRef: null, paymentRef: 'pay_1' }],
  ['payment.captured', payment({ token_id: null }), { kind: 'ignored' }],
  ['payment.failed', payment({ error_reason: null }), { kind: 'failed', reason: 'other' }],
  ['payment.failed', payment({ amount: 0, invoice_id: 'inv_1' }), { kind: 'ignored' }],
  [
    'invoice.paid',
    { ...payment({ amount: 0 }), invoice: { entity: { id: 'inv_1' } } },
    { kind: 'payer_finished', mandateRef: 'inv_1', token: 'token_1' },
  ],
  [
    'token.confirmed',
    { token: { entity: { id: 'token_1' } } },
    { kind: 'approved', details: { confirmedAt: '1970-01-01T00:00:01.000Z' } },
  ],
  ['token.paused', { token: { entity: { id: 'token_1' } } }, { kind: 'ignored' }],
  ['account.suspended', {}, { kind: 'kyc', verdict: 'rejected', account: 'acc_1' }],
  ['product.payment_gateway.activated_kyc_pending', {}, { kind: 'ignored' }],
  [
    'payment.dispute.won',
    disputed(),
    { kind: 'chargeback_won', chargebackRef: 'disp_1', amountPaise: 100 },
  ],
  ['payment.dispute.won', disputed({ amount_deducted: 30 }), { amountPaise: 70 }],
  ['payment.dispute.closed', disputed({ phase: 'fraud' }), { kind: 'chargeback_won' }],
  ['payment.dispute.closed', disputed({ phase: 'fraud' }, 100), { kind: 'ignored' }],
  ['payment.dispute.lost', disputed({ amount_deducted: 100 }), { kind: 'ignored' }],
  [
    'payment.dispute.lost',
    disputed({ phase: 'pre_arbitration' }),
    { kind: 'chargeback', chargebackRef: 'disp_1-2', isSecond: true },
  ],
  ['invoice.expired', {}, { kind: 'ignored' }],
])('%s with %j means %j', (type, payload, event) => {
  expect(read(type, payload)[0].event).toMatchObject(event);
});

test('a payment event without its payment is malformed', () => {
  expect(read('payment.captured', {})).toBe('malformed');
});
