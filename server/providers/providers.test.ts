// Answers that the sandbox never gives, and what each must be taken to mean.
import { describe, expect, test, vi } from 'vitest';
import { CREDENTIALS, sandboxSettings } from '../../sandbox/settings';
import { debitCall, proposal } from '../../tests/contract/fixtures';
import { createProviders } from './providers';
import { readProviderSettings } from './settings';

const NOW = new Date('2027-01-05T01:30:00Z');
const mandate = {
  account: 'acc_1',
  mandateRef: 'inv_1',
  token: 't1',
  details: { customerId: 'c1' },
};
const call = debitCall(mandate, NOW, { noticeRef: 'order_1:1' });

const answer = (status, body, headers = {}) => ({
  kind: 'answered',
  status,
  headers,
  body: typeof body === 'string' ? body : JSON.stringify(body),
});

const TRANSIENT = { 'transient-error': 'true' };

function answering(answers, env = {}, now = () => NOW) {
  const transport = vi.fn(async () => answers.shift());
  const settings = readProviderSettings({ ...sandboxSettings('http://127.0.0.1:1'), ...env });
  const { rails, sendSignInCode } = createProviders(settings, { transport, now });
  return { ...rails, sendSignInCode, transport };
}

describe.each(['upi', 'enach'])('a charge on %s', (rail) => {
  test.each([
    [answer(500, { errorCode: '905', error: { code: 'BAD_REQUEST_ERROR' } }, TRANSIENT), 'unknown'],
    [answer(502, '<html>', TRANSIENT), 'unknown'],
    [answer(302, ''), 'unknown'],
    [answer(408, ''), 'unknown'],
    [answer(400, '<html>'), 'unknown'],
    [answer(200, ''), 'unknown'],
    [answer(200, 'null'), 'unknown'],
    [answer(200, '"ok"'), 'unknown'],
    [answer(204, ''), 'unknown'],
    [answer(200, { resultCode: 'Novel' }), 'unknown'],
    [answer(200, { fraudResult: { results: 5 } }), 'unknown'],
    [answer(401, ''), 'never_sent'],
    [answer(403, ''), 'never_sent'],
    [answer(429, ''), 'never_sent'],
  ])('answered %j is %s, and is not repeated', async (given, kind) => {
    const providers = answering([given]);
    expect((await providers[rail].charge(call)).kind).toBe(kind);
    expect(providers.transport).toHaveBeenCalledOnce();
  });

  test('after a 429 waits for Retry-After', async () => {
    const providers = answering([answer(429, '', { 'retry-after': '60' })]);
    await providers[rail].charge(call);
    expect((await providers[rail].charge(call)).kind).toBe('never_sent');
    expect(providers.transport).toHaveBeenCalledOnce();
  });

  test('whose time passes while it waits its turn is dropped', async () => {
    vi.useFakeTimers({ now: NOW });
    const rates = { ADYEN_RATE: '1', RAZORPAY_RATE: '1' };
    const providers = answering([answer(500, '', TRANSIENT)], rates, () => new Date());
    const hurried = { ...call, sendBy: new Date(NOW.getTime() + 500) };
    const both = Promise.all([providers[rail].charge(hurried), providers[rail].charge(hurried)]);
    await vi.runAllTimersAsync();
    vi.useRealTimers();
    expect((await both).map(({ kind }) => kind)).toEqual(['unknown', 'never_sent']);
  });

  test('never quotes a key or a personal detail', async () => {
    const key = rail === 'upi' ? CREDENTIALS.ADYEN_API_KEY : CREDENTIALS.RAZORPAY_CLIENT_SECRET;
    const { detail } = await answering([answer(500, `${key} 9876501234`, TRANSIENT)])[rail].charge(
      call,
    );
    expect(detail).toMatch(/500 \[hidden\] \[hidden\]$/);
  });
});

describe('Adyen', () => {
  const refused = (refusalReason, refusalReasonRaw) =>
    answer(200, { resultCode: 'Refused', refusalReason, additionalData: { refusalReasonRaw } });

  test.each([
    [answer(422, { errorCode: '704' }), { kind: 'unknown' }],
    [answer(409, { errorCode: '704' }), { kind: 'unknown' }],
    [answer(422, { errorCode: '1' }, { 'transient-error': 'true' }), { kind: 'unknown' }],
    [answer(422, { errorCode: '137', message: 'Bad' }), { kind: 'refused', detail: '137 Bad' }],
    [answer(200, { resultCode: 'Error' }), { kind: 'unknown' }],
    [
      answer(200, { resultCode: 'Authorised', amount: { value: 7 } }),
      { kind: 'succeeded', amountPaise: 7 },
    ],
    [refused('Not enough balance', 'U30 : Debit failed'), { reason: 'insufficient_funds' }],
    [refused('Revocation Of Auth', 'QA : Paused'), { reason: 'payer_declined' }],
    [answer(500, { errorCode: '905' }), { kind: 'pending', paymentRef: null }],
    [answer(503, '', { 'transient-error': 'false' }), { kind: 'pending' }],
    [refused('Acquirer Error', 'MD210:Technical failure'), { kind: 'pending' }],
    [refused('Acquirer Error'), { kind: 'pending' }],
    [refused('Issuer Unavailable', 'MD211:Request timed out'), { kind: 'pending' }],
    [
      refused('Refused', 'MD200:Mandate Execution request is initiated to NPCI'),
      { kind: 'pending' },
    ],
    [refused('Acquirer Error', 'XY : Remitter bank is offline'), { reason: 'bank_unavailable' }],
    [refused('Not enough balance', 'MD212:Declined'), { reason: 'insufficient_funds' }],
    [refused('Token Revoked'), { reason: 'mandate_inactive' }],
    [refused('Refused', 'YE : Frozen'), { reason: 'other' }],
    [refused('Refused', 'VA NOT A CODE'), { reason: 'other' }],
    [refused('Refused', 'RB : Deemed'), { kind: 'pending' }],
  ])('a charge answered %j is %j', async (given, result) => {
    expect(await answering([given]).upi.charge(call)).toMatchObject(result);
  });

  test.each([
    ['gpay://upi/mandate?tr=1', 'ok'],
    ['javascript://%0Aalert(1)', 'unknown'],
    [undefined, 'unknown'],
  ])('an approval request at %s is %s', async (url, kind) => {
    const { upi } = answering([
      answer(200, { resultCode: 'Pending', action: { type: 'await', url } }),
    ]);
    expect((await upi.requestApproval(proposal('Shop', NOW), 'intent')).kind).toBe(kind);
  });

  test.each([
    [
      { qrCodeData: 'iVBORw0KGgoAAA==' },
      { uri: null, qrImage: 'data:image/png;base64,iVBORw0KGgoAAA==' },
    ],
    [
      { qrCodeData: 'iVBORw0KGgoAAA==', url: 'upi://pay?tr=1' },
      { uri: 'upi://pay?tr=1', qrImage: null },
    ],
    [{ url: 'upi://mandate?tr=1' }, { uri: 'upi://mandate?tr=1' }],
  ])('the QR code %j is %j', async (data, value) => {
    const action = { type: 'qrCode', ...data };
    const { upi } = answering([answer(200, { resultCode: 'Pending', action })]);
    expect(await upi.requestApproval(proposal('Shop', NOW), 'qr')).toMatchObject({ value });
  });

  test('a notice without its reference is unknown, and a bare 404 is no cancellation', async () => {
    const { upi } = answering([
      answer(200, { resultCode: 'Success' }),
      answer(404, { errorCode: '000' }),
    ]);
    expect((await upi.notify(call)).kind).toBe('unknown');
    expect((await upi.cancel(mandate)).kind).toBe('refused');
  });
});

describe('Razorpay', () => {
  const error = (reason, code = 'BAD_REQUEST_ERROR') => answer(400, { error: { code, reason } });
  const order = (attempts, status = 'attempted') =>
    answer(200, { id: 'order_1', amount: 1, attempts, status });
  const payments = (...items) =>
    answer(200, { items: items.map((item) => ({ id: 'pay_1', amount: 1, ...item })) });
  const own = { notes: { attempt: call.attemptRef } };

  test.each([
    ['already paid, look-up down', [error('order_already_paid'), answer(401, '')], 'unknown'],
    [
      'already paid, nothing listed',
      [error('order_already_paid'), payments(), order(1)],
      'unknown',
    ],
    [
      'already paid, own failure listed',
      [error('order_already_paid'), payments({ ...own, status: 'failed' })],
      'unknown',
    ],
    ['a gateway error', [error('x', 'GATEWAY_ERROR')], 'unknown'],
    [
      'an error that made a payment',
      [error('x'), payments({ ...own, status: 'failed' })],
      'failed',
    ],
    ['an error that made none', [error('x'), payments(), order(1)], 'refused'],
    ['an error, look-up down', [error('x'), answer(429, '')], 'unknown'],
  ])('a charge: %s', async (_name, answers, kind) => {
    expect((await answering(answers).enach.charge(call)).kind).toBe(kind);
  });

  test.each([
    ['mandate_not_active', undefined, 'mandate_not_ready'],
    ['mandate_not_active', '2026-12-06T01:30:00Z', 'mandate_not_ready'],
    ['mandate_not_active', '2026-12-06T01:29:59Z', 'mandate_inactive'],
    ['payment_mandate_not_active', '2026-01-01T00:00:00Z', 'mandate_not_ready'],
  ])('%s, confirmed at %s, is %s', async (given, confirmedAt, reason) => {
    const { enach } = answering([error(given), payments(), order(1)]);
    const result = await enach.charge({
      ...call,
      mandate: { ...mandate, details: { confirmedAt } },
    });
    expect(result).toMatchObject({ kind: 'failed', reason });
  });

  test.each([
    ['only the earlier bounce', [payments({ status: 'failed', notes: [] }), order(1)], 'absent'],
    ['one attempt more', [payments(), order(2)], 'pending'],
    ['fewer attempts than before', [payments(), order(0)], 'unknown'],
    ['a paid order with no payment', [payments(), order(1, 'paid')], 'unknown'],
    ['our payment, not captured', [payments({ ...own, status: 'authorized' })], 'pending'],
    ['an earlier payment come alive', [payments({ status: 'authorized' })], 'unknown'],
    ['a refusal', [error('x')], 'unknown'],
  ])('a look-up that finds %s', async (_name, answers, kind) => {
    expect((await answering(answers).enach.lookUp(call)).kind).toBe(kind);
  });

  test('the notice is worded for the payer, and a name in it is no link', async () => {
    const found = answer(200, {
      id: 'order_1',
      amount: 1_50_000_00,
      attempts: 1,
      status: 'attempted',
    });
    const { enach, transport } = answering([payments(), found, answer(200, { type: 'success' })]);
    const businessName = 'https://pay．example.com/x\n##code## and a long tail';
    const notice = {
      businessName,
      language: 'hi',
      amountPaise: 1_50_000_00,
      earlierNoticeRef: 'order_1:0',
    };
    expect(await enach.notify({ ...call, ...notice })).toEqual({ kind: 'ok', value: 'order_1:1' });
    expect(JSON.parse(transport.mock.lastCall[0].body)).toEqual({
      template_id: CREDENTIALS.MSG91_NOTICE_TEMPLATE_HI,
      short_url: '0',
      recipients: [
        {
          mobiles: '919876501234',
          business: 'https pay example com x code a',
          amount: '1,50,000.00',
          date: '07-01-2027',
          ref: 'inv_1',
        },
      ],
    });
  });
});

test.each([
  [
    { type: 'error', message: 'Bad code 123456' },
    { kind: 'refused', detail: 'Bad code [hidden]' },
  ],
  [{ type: 'error', message: 'Authentication failure' }, { kind: 'never_sent' }],
  [{ message: 'queued' }, { kind: 'unknown' }],
])("MSG91's %j under HTTP 200 is %j", async (body, outcome) => {
  expect(await answering([answer(200, body)]).sendSignInCode('9876501234', '123456')).toMatchObject(
    outcome,
  );
});
