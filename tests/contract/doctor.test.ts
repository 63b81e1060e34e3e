import { afterEach, beforeEach, expect, test } from 'vitest';
import { DAY_MS } from '../../domain/calendar';
import { checkProviders } from '../../server/providers/check-providers';
import { readProviderSettings } from '../../server/providers/settings';
import { freePort } from '../support/free-port';
import { startRig } from './rig';

let rig;
beforeEach(async () => {
  rig = await startRig('enach');
});
afterEach(() => rig.close());

async function complaints(changes = {}, { razorpay = [], transport = rig.transport } = {}) {
  const settings = readProviderSettings({ ...rig.env, ...changes });
  const accounts = { adyen: [], razorpay };
  const findings = await checkProviders(settings, { transport, now: rig.now(), accounts });
  return findings
    .filter(({ level }) => level !== 'ok')
    .map((one) => `${one.level} ${one.subject}: ${one.text}`);
}

test('good keys raise nothing, and checking them leaves no trace at a provider', async () => {
  const before = await rig.control.ledger();
  expect(await complaints()).toEqual([]);
  expect(rig.exchanges.length).toBeGreaterThan(10);
  expect(await rig.control.ledger()).toEqual(before);
});

test.each([
  'ADYEN_API_KEY',
  'ADYEN_COMPANY_ID',
  'ADYEN_LEGAL_ENTITY_API_KEY',
  'RAZORPAY_CLIENT_SECRET',
  'MSG91_AUTH_KEY',
  'MSG91_RETRY_TEMPLATE_HI',
])('a wrong %s is named, and its value is not shown', async (name) => {
  const found = await complaints({ [name]: 'mistyped' });
  expect(found).not.toEqual([]);
  for (const line of found) expect(line).toMatch(new RegExp(`^wrong (?!.*mistyped).*${name}`));
});

test('an address with the wrong version, or with nothing behind it, is named', async () => {
  const ADYEN_CHECKOUT_URL = rig.env.ADYEN_CHECKOUT_URL.replace('v72', 'v7');
  const RAZORPAY_URL = `http://127.0.0.1:${await freePort()}`;
  expect(await complaints({ ADYEN_CHECKOUT_URL, RAZORPAY_URL })).toEqual([
    expect.stringContaining('ADYEN_CHECKOUT_URL is not this API'),
    expect.stringContaining('Nothing answers at RAZORPAY_URL'),
  ]);
});

test('a new Razorpay account is said to need a balance, until a registration is captured', async () => {
  const { account, mandateRef } = await rig.registered();
  const razorpay = [account];
  expect(await complaints({}, { razorpay })).toEqual([
    expect.stringMatching(/^note .*top the account up/),
  ]);
  await rig.send('authorised', mandateRef);
  expect(await complaints({}, { razorpay })).toEqual([]);
});

test('a registration left uncaptured for six days is a fault', async () => {
  const created_at = (rig.now().getTime() - 6 * DAY_MS) / 1000;
  const body = JSON.stringify({
    items: [{ id: 'pay_1', amount: 0, status: 'authorized', created_at }],
  });
  const transport = async (request) =>
    request.url.includes('/v1/payments')
      ? { kind: 'answered', status: 200, headers: {}, body }
      : rig.transport(request);
  expect(await complaints({}, { razorpay: ['acc_1'], transport })).toEqual([
    expect.stringMatching(/^wrong Razorpay acc_1: .*top the account up/),
  ]);
});
