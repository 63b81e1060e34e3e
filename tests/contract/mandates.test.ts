import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { BUSINESS_CATEGORIES, RAILS } from '../../domain/vocabulary';
import { merchant, newId, proposal, PAYER, progress } from './fixtures';
import { startRig, valueOf } from './rig';

const AWKWARD_NAMES = ['शर्मा किराना भंडार', '🙏🙏', 'Om', '<b>R&D</b>\r\n"x"', 'A'.repeat(300)];

describe.each(RAILS)('%s', (name) => {
  let rig;
  beforeEach(async () => {
    rig = await startRig(name);
  });
  afterEach(() => rig.close());

  const violations = async () => (await rig.control.ledger()).violations;
  const tokens = async () => (await rig.control.ledger()).tokens.map(({ status }) => status);
  const kyc = name === 'upi' ? 'kyc' : 'enach';

  test('a merchant is rejected, corrects the same account, and is approved', async () => {
    const kept = progress();
    const account = valueOf(await rig.rail.onboard(merchant(), kept));
    expect(
      await rig.send(`${kyc}_rejected`, account, { reason: 'PAN ABCPE1234F is wrong' }),
    ).toMatchObject([
      { kind: 'kyc', verdict: 'rejected', account, detail: 'PAN [hidden] is wrong' },
    ]);

    const before = { saved: kept.saved, calls: rig.exchanges.length };
    const corrected = merchant({ pan: 'ZZZPZ9999Z', bankAccount: '000111222333' });
    expect(valueOf(await rig.rail.onboard(corrected, kept))).toBe(account);
    const patches = rig.exchanges
      .slice(before.calls)
      .filter(({ request }) => request.method === 'PATCH');
    expect(patches.map(({ request }) => request.body).join()).toMatch(/ZZZPZ9999Z.*000111222333/);
    expect(kept.saved).toEqual(before.saved);
    expect(JSON.stringify(kept.saved)).not.toMatch(/ZZZPZ9999Z|000111222333/);

    expect(await rig.send(`${kyc}_approved`, account)).toMatchObject([
      { verdict: 'approved', account },
    ]);
    expect(await violations()).toEqual([]);
  });

  test("a new name reaches the provider's account, if there is one", async () => {
    const kept = progress();
    const renamed = merchant({ name: 'Verma Traders' });
    valueOf(await rig.rail.correctProfile(renamed, kept));
    expect(rig.exchanges).toEqual([]);
    valueOf(await rig.rail.onboard(merchant(), kept));
    valueOf(await rig.rail.correctProfile(renamed, kept));
    expect(rig.exchanges.map(({ request }) => request.body).join()).toContain('Verma Traders');
  });

  test('onboarding resumes after a crash at each saved id, making nothing twice', async () => {
    const kept = progress();
    const crashing = () => ({
      saved: kept.saved,
      save: (details) => kept.save(details).then(() => Promise.reject(new Error('crash'))),
    });
    let outcome;
    for (let tries = 0; !outcome && tries < 10; tries += 1) {
      outcome = await rig.rail.onboard(merchant(), crashing()).catch(() => null);
    }
    expect(outcome.kind).toBe('ok');
    const posts = rig.exchanges.filter(({ request }) => request.method === 'POST');
    expect(new Set(posts.map(({ request }) => request.url)).size).toBe(posts.length);
  });

  test("every trade, and a company's PAN, can be onboarded", async () => {
    for (const category of BUSINESS_CATEGORIES) {
      const company = merchant({ category, pan: 'ABCCE1234F' });
      Object.assign(company.enach, { ownerPan: 'ABCPE1234F', businessType: 'private_limited' });
      expect((await rig.rail.onboard(company, progress())).kind).toBe('ok');
    }
  });

  test.each(AWKWARD_NAMES)('the name %j is accepted at every step', async (text) => {
    const shop = merchant({ name: text });
    shop.enach.ownerName = text;
    valueOf(await rig.rail.onboard(shop, progress()));
    const mandate = await rig.approved({ businessName: text, payer: { ...PAYER, name: text } });
    await rig.notified(mandate, { businessName: text, language: 'hi' });
    expect(await violations()).toEqual([]);
    expect(rig.exchanges.map(({ request }) => request.body).join()).not.toMatch(/🙏|<b>|\\r/u);
  });

  test('a mandate of ₹1 can be registered and debited', async () => {
    const call = await rig.notified(await rig.approved({ maxAmountPaise: 100 }), {
      amountPaise: 100,
    });
    expect((await rig.rail.charge(call)).kind).toBe('pending');
  });

  test('an approval ties a token to the mandate, and its set-up charge is no payment', async () => {
    const { mandateRef, account } = await rig.registered();
    const events = await rig.send('authorised', mandateRef);
    const { token } = events.find(({ kind }) => kind === 'approved');
    expect(events).toContainEqual(expect.objectContaining({ mandateRef, token, account }));
    expect(events.filter((event) => 'paymentRef' in event)).toEqual([]);
    expect(await rig.send('revoked', mandateRef)).toMatchObject([{ kind: 'revoked', token }]);
  });

  test.each(['wrong_pin', 'insufficient_funds', 'timed_out', 'bank_unavailable'])(
    'a try at approving that ends in %s leaves the mandate open',
    async (reason) => {
      const { mandateRef } = await rig.registered();
      expect(await rig.send('approval_failed', mandateRef, { reason })).toEqual([]);
      expect(rig.webhooks).toHaveLength(1);
      expect((await rig.send('authorised', mandateRef)).at(-1).kind).toBe('approved');
    },
  );

  test('a decline can be traced to its mandate', async () => {
    const { mandateRef } = await rig.registered();
    const events = await rig.send('declined', mandateRef, { reason: 'Not me' });
    const declined = events.find(({ kind }) => kind === 'declined');
    expect(declined.detail).toContain('Not me');
    expect(events).toContainEqual(expect.objectContaining({ mandateRef, token: declined.token }));
    expect(events.map(({ kind }) => kind)).not.toContain('approved');
  });

  test.each([
    ['refuse', 'refused'],
    ['unreachable', 'never_sent'],
  ])('registering while mandates are set to %s is %s', async (mandates, kind) => {
    const { account } = await rig.registered();
    await rig.control.setBehaviour({ mandates });
    expect(await rig.rail.register(proposal(account, rig.now()))).toEqual({
      kind,
      detail: expect.stringMatching(/\w+ \w+/),
    });
  });

  test('cancelling ends the token, fails while unreachable, and can be repeated', async () => {
    const mandate = await rig.approved();
    await rig.control.setBehaviour({ mandates: 'unreachable' });
    expect((await rig.rail.cancel(mandate)).kind).toBe('never_sent');
    await rig.control.setBehaviour({ mandates: 'accept' });
    expect((await rig.rail.cancel(mandate)).kind).toBe('ok');
    expect((await rig.rail.cancel(mandate)).kind).toBe('ok');
    expect(await tokens()).toEqual(['cancelled']);
    expect(await violations()).toEqual([]);
  });

  test('an unapproved registration can be cancelled, twice or after it has lapsed', async () => {
    const [open, lapsed] = [await rig.registered(), await rig.registered()];
    expect((await rig.rail.cancel(open)).kind).toBe('ok');
    expect((await rig.rail.cancel(open)).kind).toBe('ok');
    await rig.wait(2);
    expect(await rig.news()).toEqual([]);
    expect((await rig.rail.cancel(lapsed)).kind).toBe('ok');
  });

  test('a wrong key is never_sent', async () => {
    const { account } = await rig.registered();
    const { rails } = rig.providersWith({
      ADYEN_API_KEY: 'wrong',
      RAZORPAY_CLIENT_SECRET: 'wrong',
    });
    expect((await rails[name].register(proposal(account, rig.now()))).kind).toBe('never_sent');
  });

  describe('webhooks', () => {
    const NEW_KEY = 'D4'.repeat(32);
    const railWithKeys = (change) => {
      const settings = Object.entries(rig.env).filter(([key]) => /HMAC|WEBHOOK/.test(key));
      return rig.providersWith(Object.fromEntries(settings.map(([key, old]) => [key, change(old)])))
        .rails[name];
    };

    beforeEach(async () => {
      const mandate = await rig.approved();
      await rig.send(`${kyc}_approved`, mandate.account);
      await rig.rail.charge(await rig.notified(mandate));
      await rig.news();
    });

    test('reach every endpoint, and keep no personal details', () => {
      const endpoints = new Set(rig.webhooks.map(({ endpoint }) => endpoint));
      expect(endpoints).toEqual(new Set(rig.rail.webhookEndpoints));
      const stored = JSON.stringify(rig.webhooks.map((webhook) => rig.rail.readWebhook(webhook)));
      for (const detail of Object.values(PAYER)) expect(stored).not.toContain(detail);
    });

    test('are refused when unsigned, altered or signed with another key', () => {
      const stranger = railWithKeys(() => NEW_KEY);
      for (const webhook of rig.webhooks) {
        const unsigned = {
          ...webhook,
          headers: {},
          body: webhook.body.replace('hmacSignature', 'x'),
        };
        const altered = { ...webhook, body: webhook.body.replace(/"(Shop|acc_)/g, '"$1x') };
        expect(rig.rail.readWebhook(unsigned)).toBe('bad_signature');
        expect(rig.rail.readWebhook(altered)).toBe('bad_signature');
        expect(stranger.readWebhook(webhook)).toBe('bad_signature');
      }
    });

    test('signed with the previous key are accepted during a rotation', () => {
      const rotated = railWithKeys((old) => `${NEW_KEY}, ${old}`);
      for (const webhook of rig.webhooks) {
        expect(rotated.readWebhook(webhook)).toEqual([
          expect.objectContaining({ id: expect.any(String) }),
        ]);
      }
    });

    test('have one id for each event, the same on redelivery', async () => {
      const ids = () => new Set(rig.webhooks.map((webhook) => rig.rail.readWebhook(webhook)[0].id));
      const { mandateRef } = await rig.registered();
      const id = newId();
      await rig.send('authorised', mandateRef, { id });
      const count = rig.webhooks.length;
      expect(ids().size).toBe(count);
      await rig.send('authorised', mandateRef, { id });
      expect(rig.webhooks.length).toBeGreaterThan(count);
      expect(ids().size).toBe(count);
    });
  });
});
