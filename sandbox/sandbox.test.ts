import { createHash } from 'node:crypto';
import { appendFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { CREDENTIALS } from './settings';
import { march, TestCaller, UPI_SETUP } from './test-caller';

async function approve(shop, shopperReference = 'M01') {
  await shop.call('POST /adyen/checkout/v72/payments', { ...UPI_SETUP, shopperReference });
  await shop.event({ type: 'authorised', providerRef: shopperReference, id: shopperReference });
}

function temporaryDir() {
  const directory = mkdtempSync(join(tmpdir(), 'sandbox-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

test('the same id redelivers the same bytes and changes nothing', async () => {
  const shop = new TestCaller();
  await approve(shop);
  const first = shop.received.splice(0);
  await shop.at('02 06:00');
  await shop.event({ type: 'authorised', providerRef: 'M01', id: 'M01' });
  expect(shop.received).toEqual(first);
  expect(shop.statusesOf('tokens')).toEqual(['active']);
});

test('the same time and chance replay the same webhooks', async () => {
  async function run(seed) {
    const shop = new TestCaller({
      random: () => (seed = (seed * 48271) % 2147483647) / 2147483647,
    });
    await approve(shop);
    return shop.received;
  }
  expect(await run(1)).toEqual(await run(1));
  expect(await run(1)).not.toEqual(await run(2));
});

test('a refused webhook comes again after growing gaps, for thirty days', async () => {
  const shop = new TestCaller({ deliver: () => Promise.reject(new Error('Connection refused')) });
  await approve(shop);
  const gaps = [];
  for (let next = shop.sandbox.nextDueAt(); next; next = shop.sandbox.nextDueAt()) {
    gaps.push((next - shop.sandbox.now()) / 1000);
    shop.sandbox.setClock(next);
    await shop.sandbox.settle();
  }
  expect(gaps.slice(0, 4)).toEqual([1, 1, 2, 4]);
  expect(gaps.at(-1)).toBe(8 * 3600);
  expect(shop.sandbox.now().toISOString().slice(0, 10)).toBe('2027-03-31');
});

test('deliveries overlap up to a bound, and every settle waits for all of them', async () => {
  let open = 0;
  let mostOpen = 0;
  const shop = new TestCaller({
    async deliver() {
      mostOpen = Math.max(mostOpen, ++open);
      await setImmediate();
      open -= 1;
      return true;
    },
  });
  await approve(shop);
  for (let n = 0; n < 200; n++) shop.sandbox.sendEvent({ type: 'revoked', providerRef: 'M01' });
  expect(await Promise.all([shop.sandbox.settle(), shop.sandbox.settle()])).toEqual([202, 202]);
  expect(mostOpen).toBe(128);
});

test('books, clock, script and owed webhooks survive a death in mid-write', async () => {
  const journalDir = temporaryDir();
  const refused = [];
  const before = new TestCaller({ journalDir, deliver: async (hook) => refused.push(hook) < 0 });
  await before.at('02 06:00');
  before.sandbox.setBehaviour({ debits: 'hold' });
  await approve(before);
  before.sandbox.close();
  appendFileSync(join(journalDir, 'journal.jsonl'), '[["clock","offs');

  const after = new TestCaller({ journalDir });
  expect(after.sandbox.now()).toEqual(march('02 06:00'));
  expect(after.sandbox.setBehaviour({}).debits).toBe('hold');
  expect(after.sandbox.ledger()).toEqual(before.sandbox.ledger());
  after.sandbox.retryWebhooks();
  await after.sandbox.settle();
  expect(after.received).toEqual(refused);
  await approve(after, 'M02');
  after.sandbox.close();

  const last = new TestCaller({ journalDir });
  expect(last.statusesOf('tokens')).toEqual(['active', 'active']);
  expect(last.sandbox.nextDueAt()).toBeNull();
  last.sandbox.close();
});

test("books from release 1.0.0, which lack today's fields, open and go on", async () => {
  const journalDir = temporaryDir();
  const body = JSON.stringify(UPI_SETUP);
  const digest = createHash('sha256').update(body).digest('base64');
  const at = march('01 05:00').getTime();
  const stored = [
    ['behaviour', 'current', { debits: 'hold', mandates: 'accept', notices: 'accept' }],
    ['adyenAnswers', '/checkout/v72/payments/K1', { digest, body: '{"resultCode":"Pending"}', at }],
  ];
  appendFileSync(join(journalDir, 'journal.jsonl'), `${JSON.stringify(stored)}\n`);

  const shop = new TestCaller({ journalDir });
  expect(shop.sandbox.setBehaviour({})).toMatchObject({ debits: 'hold', refunds: 'succeed' });
  const key = { 'Idempotency-Key': 'K1' };
  expect(await shop.call('POST /adyen/checkout/v72/payments', UPI_SETUP, key)).toEqual({
    status: 200,
    json: { resultCode: 'Pending' },
  });
  expect(shop.sandbox.ledger()).toMatchObject({ refunds: [], messages: [], violations: [] });
  shop.sandbox.close();
});

test('onboarding ends in a verdict, and leaves no account number on disk', async () => {
  const journalDir = temporaryDir();
  const shop = new TestCaller({ journalDir });
  const key = { 'X-API-Key': CREDENTIALS.ADYEN_LEGAL_ENTITY_API_KEY };
  const create = async (kind, body) =>
    (await shop.call(`POST /adyen/lem/v4/${kind}`, body, key)).json.id;
  const legalEntityId = await create('legalEntities', { type: 'organization' });
  const bankAccount = { accountIdentification: { accountNumber: '50100123456789' } };
  await create('transferInstruments', { legalEntityId, type: 'bankAccount', bankAccount });
  const merchant = { companyId: CREDENTIALS.ADYEN_COMPANY_ID, legalEntityId };
  const providerRef = (await shop.call('POST /adyen/management/v3/merchants', merchant)).json.id;

  expect(await shop.event({ type: 'enach_approved', providerRef })).toBeNull();
  await shop.event({ type: 'kyc_rejected', providerRef, reason: 'Blurred PAN', at: '2027-02-01' });
  await shop.event({ type: 'kyc_approved', providerRef });
  const [rejected, approved] = shop.take();
  expect(rejected.createdAt).toBe('2027-01-31T18:30:00.000Z');
  expect(rejected.data.capabilities.receivePayments).toMatchObject({
    verificationStatus: 'rejected',
    problems: [{ verificationErrors: [{ message: 'Blurred PAN' }] }],
  });
  expect(approved.data).toMatchObject({ merchantId: providerRef, status: 'Active' });
  expect(shop.brokenRules()).toEqual([]);
  expect(readFileSync(join(journalDir, 'journal.jsonl'), 'utf8')).not.toContain('50100123456789');
  shop.sandbox.close();
});
