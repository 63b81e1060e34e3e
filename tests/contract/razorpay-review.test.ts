import { afterEach, beforeEach, expect, test } from 'vitest';
import { merchant, progress } from './fixtures';
import { startRig, valueOf } from './rig';

let rig;
let kept;
let account;
beforeEach(async () => {
  rig = await startRig('enach');
  kept = progress();
  account = valueOf(await rig.rail.onboard(merchant(), kept));
  rig.exchanges.length = 0;
});
afterEach(() => rig.close());

const patches = () =>
  rig.exchanges
    .filter(({ request }) => request.method === 'PATCH')
    .map(({ request }) => JSON.parse(request.body));
const violations = async () => (await rig.control.ledger()).violations;

test('a correction sends only the fields that Razorpay asked about', async () => {
  const fields = ['kyc.pan', 'settlements.account_number'];
  expect(await rig.send('enach_rejected', account, { fields })).toMatchObject([
    { verdict: 'rejected' },
  ]);
  valueOf(
    await rig.rail.onboard(merchant({ pan: 'ZZZPZ9999Z', bankAccount: '000111222333' }), kept),
  );
  expect(patches()).toEqual([
    { kyc: { pan: 'ZZZPZ9999Z' } },
    { settlements: { account_number: '000111222333' } },
  ]);
  expect(await violations()).toEqual([]);
});

test.each([
  ['enach_rejected', { fields: ['kyc.pan'] }],
  ['enach_approved', {}],
])('after %s %j, another bank account is refused and the same one is not', async (type, more) => {
  await rig.send(type, account, more);
  for (const change of [{ bankAccount: '000111222333' }, { bankIfsc: 'SBIN0000001' }]) {
    expect(await rig.rail.onboard(merchant(change), kept)).toEqual({
      kind: 'refused',
      detail: expect.stringContaining('bank account'),
    });
  }
  expect(patches()).toEqual([]);
  expect(valueOf(await rig.rail.onboard(merchant(), kept))).toBe(account);
  expect(await violations()).toEqual([]);
});

test('a name can be corrected until the account is activated', async () => {
  const renamed = merchant({ name: 'Verma Traders', category: 'other' });
  valueOf(await rig.rail.correctProfile(renamed, kept));
  expect(patches()).toMatchObject([{ legal_business_name: 'Verma Traders' }]);
  expect(patches()[0].profile).toEqual({ category: 'services', subcategory: 'business_services' });
  await rig.send('enach_approved', account);
  expect((await rig.rail.correctProfile(renamed, kept)).kind).toBe('refused');
  expect(await violations()).toEqual([]);
});

test('the terms, the privacy policy and the agreement each have a link', async () => {
  const link = expect.stringMatching(/^https:/);
  expect(valueOf(await rig.rail.terms())).toEqual({ terms: link, privacy: link, agreement: link });
});
