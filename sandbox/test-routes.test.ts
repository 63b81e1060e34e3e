import Fastify from 'fastify';
import { describe, expect, test } from 'vitest';
import { localControl } from './control';
import { ENACH_LINK, march, TestCaller } from './test-caller';
import { testRoutes } from './test-routes';

/** A server whose whole work is to note when each of `times` was reached. */
function serve(times = [], override = {}) {
  const shop = new TestCaller();
  const waiting = times.map(march);
  const ranAt = [];
  const dueNow = () => waiting.filter((time) => time <= shop.sandbox.now()).length;
  const work = {
    async drain() {
      ranAt.push(...waiting.splice(0, dueNow()).map(() => shop.sandbox.now()));
    },
    backlog: async () => ({ due: dueNow(), claimed: 0, nextDueAt: waiting[0] ?? null }),
    ...override,
  };
  const control = localControl(shop.sandbox);
  const app = Fastify().register(testRoutes({ control, work, patienceMs: 100 }));
  const post = (url, payload, type = 'application/json') =>
    app.inject({ method: 'POST', url, payload, headers: { 'content-type': type } });
  const move = (time, outage) => post('/test/clock', { to: march(time), outage });
  const link = async () =>
    (await shop.call('POST /razorpay/v1/subscription_registration/auth_links', ENACH_LINK)).json.id;
  return { shop, app, post, move, link, ranAt };
}

describe('the clock', () => {
  const times = ['01 09:00', '03 06:00', '09 06:00'];

  test("stops at the server's and the sandbox's due times", async () => {
    const stops = new Set();
    const { shop, move, link } = serve([], {
      async backlog() {
        stops.add(shop.sandbox.now().getTime());
        const nextDueAt = times.map(march).find((time) => time > shop.sandbox.now());
        return { due: 0, claimed: 0, nextDueAt };
      },
    });
    await link();
    expect((await move('05 00:00')).json()).toEqual({ now: '2027-03-04T18:30:00.000Z' });
    const expected = ['01 06:00', '01 09:00', '02 06:00', '03 06:00', '05 00:00'];
    expect([...stops]).toEqual(expected.map((time) => march(time).getTime()));
    expect(shop.take().map(({ event }) => event)).toEqual(['invoice.expired']);
  });

  test('does all the work at the far end of an outage', async () => {
    const { move, ranAt } = serve(times);
    await move('05 00:00', true);
    expect(ranAt).toEqual([march('05 00:00'), march('05 00:00')]);
  });

  test('takes concurrent moves in turn', async () => {
    const { move, ranAt } = serve(times);
    const answers = await Promise.all([move('04 00:00'), move('10 00:00', true), move('05 00:00')]);
    expect(answers.map(({ statusCode }) => statusCode)).toEqual([200, 200, 422]);
    expect(ranAt).toEqual(['01 09:00', '03 06:00', '10 00:00'].map(march));
  });

  test('takes a bare date as its start in India, and a repeat as no move', async () => {
    const { shop, post } = serve();
    const move = () => post('/test/clock', { to: '2027-03-05' });
    expect((await move()).json().now).toBe('2027-03-04T18:30:00.000Z');
    shop.sandbox.setClock(march('05 00:00:01'));
    expect((await move()).json().now).toBe('2027-03-04T18:30:01.000Z');
  });

  test('jumps to its target when no worker is running', async () => {
    const { move, ranAt } = serve(times, { drain: undefined });
    expect((await move('20 00:00')).json().now).toBe(march('20 00:00').toISOString());
    expect(ranAt).toEqual([]);
  });

  test("goes on to the end of a dead worker's lease, and waits there for its heir", async () => {
    const leaseEnd = march('01 06:05');
    const heirWorkedAt = [];
    const { shop, move } = serve([], {
      async backlog() {
        if (shop.sandbox.now() < leaseEnd) return { due: 0, claimed: 1, nextDueAt: leaseEnd };
        const claimed = heirWorkedAt.push(shop.sandbox.now()) < 3 ? 1 : 0;
        return { due: 0, claimed, nextDueAt: null };
      },
    });
    await move('02 00:00');
    expect(heirWorkedAt.slice(0, 3)).toEqual([leaseEnd, leaseEnd, leaseEnd]);
  });

  test('is not held by a due time that stays in the past', async () => {
    const backlog = async () => ({ due: 0, claimed: 0, nextDueAt: new Date(0) });
    expect((await serve([], { backlog }).move('20 00:00')).statusCode).toBe(200);
  });
});

test('a route answers only after the work that webhooks caused, and its webhooks', async () => {
  let providerRef;
  const { shop, post, link } = serve([], {
    async drain() {
      if (shop.received.length === 5) shop.sandbox.sendEvent({ type: 'revoked', providerRef });
    },
  });
  providerRef = await link();
  const answer = await post('/test/events', { type: 'authorised', providerRef, id: 'E1' });
  expect(answer.json()).toEqual({ id: 'E1', webhooks: 5 });
  expect(shop.take().at(-1).event).toBe('token.cancelled');
});

test('behaviour changes field by field', async () => {
  const { post } = serve();
  await post('/test/provider', { debits: 'fail' });
  const answer = await post('/test/provider', { notices: 'refuse' });
  expect(answer.json()).toMatchObject({ debits: 'fail', notices: 'refuse', mandates: 'accept' });
});

test.each([
  ['clock', { to: '2027-02-28' }, 'to'],
  ['clock', { to: '2059-01-01' }, 'to'],
  ['clock', { to: '2027-02-30' }, 'to'],
  ['clock', { to: '2027-04-01T00:00:00' }, 'to'],
  ['clock', { to: '2027-04-01', outage: 'yes' }, 'outage'],
  ['clock', '{', 'body'],
  ['provider', { debits: 'explode' }, 'debits'],
  ['provider', { debit: 'fail' }, 'debit'],
  ['provider', { bankDelayHours: -1 }, 'bankDelayHours'],
  ['events', [], 'body'],
  ['events', { type: 'authorised' }, 'providerRef'],
  ['events', { type: 'debit_failed', providerRef: 'x', reason: 'bored' }, 'reason'],
  ['events', { type: 'kyc_rejected', providerRef: 'x', reason: 'a\0b' }, 'reason'],
  ['events', { type: 'revoked', providerRef: 'x', at: 'noon' }, 'at'],
  ['events', { type: 'revoked', providerRef: 'x', at: '0000-01-01' }, 'at'],
])('/test/%s refuses %j, naming %s', async (route, payload, field) => {
  const answer = await serve().post(`/test/${route}`, payload);
  expect(answer.statusCode).toBe(422);
  expect(answer.json()).toEqual({ code: 'invalid_value', field, message: expect.any(String) });
});

test('an unknown reference is 404', async () => {
  const answer = await serve().post('/test/events', { type: 'revoked', providerRef: '__proto__' });
  expect([answer.statusCode, answer.json().code]).toEqual([404, 'not_found']);
});

test("the bank's page keeps names as text, and a double tap approves once", async () => {
  const { shop, app, post, link } = serve();
  const url = `/test/bank/${await link()}`;
  const page = (await app.inject(url)).body;
  expect(page).toContain('₹1,50,000.00');
  expect(page).toContain('Ravi &#60;b&#62;Kumar');
  const approve = () => post(url, 'decision=authorised', 'application/x-www-form-urlencoded');
  const answers = await Promise.all([approve(), approve()]);
  expect(answers.map(({ statusCode }) => statusCode)).toEqual([303, 303]);
  expect(shop.statusesOf('tokens')).toEqual(['active']);
  expect((await app.inject(url)).body).toContain('Mandate approved');
  expect((await app.inject('/test/bank/inv_none')).statusCode).toBe(404);
});
