import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { furnishMerchant, listRoutes, type Route, type RouteRequest } from '../support/routes';
import { serverForFile } from '../support/shared-server';

const server = await serverForFile();
const { merchant, pending, requestFor } = await furnishMerchant(server);
// A good time would move the clock under the other routes, and sign-out would end their session.
const LAST = ['POST /test/clock', 'POST /auth/sign-out'];
const routes = (await listRoutes(server)).toSorted(
  (a, b) => LAST.indexOf(a.name) - LAST.indexOf(b.name),
);

const base64 = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');

const ODD_TEXTS = [
  ['', ' ', '\0', 'a\0b', '%', '\\', "'; drop table owners; --", '<script>alert(1)</script>'],
  ['__proto__', 'constructor', '-1', '0', '1e3', 'NaN', '9'.repeat(30), 'x'.repeat(3000)],
  ['2040-02-30', '0000-01-01', '9999-12-31', '2199-12-31', '2000-01-01', '\u202Eabc', '😀'],
  [[], ['\0', '\0'], [1e30, {}], ['2040-02-30', 'a'], null].map(base64),
].flat();
const ODD_VALUES = [
  ODD_TEXTS,
  ['\ud800', null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, [], ['a'], {}, { toString: 1 }],
].flat();

function goodRequest(route: Route): RouteRequest {
  if (route.needsSignIn) return requestFor(route);
  const body = { mobile: merchant.mobile, code: '123456', type: 'declined', providerRef: 'none' };
  return { id: pending.authUrl.split('/').at(-1), body: route.method === 'GET' ? undefined : body };
}

function* spoilt(route: Route): Generator<RouteRequest> {
  const good = goodRequest(route);
  if (route.path.includes('{')) for (const id of ODD_TEXTS) yield { ...good, id };
  for (const field of route.queryFields) {
    for (const text of ODD_TEXTS) yield { ...good, query: { [field]: text } };
  }
  if (route.method === 'GET') return;
  for (const body of [null, 1, 'text', [], [good.body]]) yield { ...good, body };
  const generated = fc.sample(fc.jsonValue({ maxDepth: 3 }), { seed: 6, numRuns: 8 });
  for (const field of route.bodyFields) {
    for (const value of [...ODD_VALUES, ...generated]) {
      yield { ...good, body: { ...(good.body as object), [field]: value } };
    }
  }
}

const WITH_LIMIT = new Set([
  'amount_above_maximum',
  'amount_below_paid',
  'date_too_early',
  'date_not_later',
]);

function expectOrderly({ status, body }, label: string) {
  // 502 is a provider's own refusal of input that is fine by our rules.
  expect(status, label).toBeOneOf([200, 401, 404, 409, 413, 422, 429, 502]);
  if (status !== 422 || typeof body === 'string') return;
  const named = {
    code: expect.any(String),
    field: expect.any(String),
    message: expect.any(String),
  };
  const { outstandingPaise, minPaise, maxPaise, nextDate, ...rest } = body;
  expect(rest, label).toEqual(named);
  expect(outstandingPaise !== undefined, label).toBe(body.code === 'exceeds_outstanding');
  expect((minPaise ?? maxPaise ?? nextDate) !== undefined, label).toBe(WITH_LIMIT.has(body.code));
}

test.each(routes)('$name survives bad input', async (route) => {
  const good = goodRequest(route);
  for (const request of [good, ...spoilt(route)]) {
    expectOrderly(await route.send(merchant, request), JSON.stringify(request).slice(0, 300));
  }
  const unreadable = ['{', '{"a":', '{"__proto__":{"a":1}}', new Uint8Array([0xff, 0xfe, 0])];
  for (const raw of route.method === 'GET' ? [] : unreadable) {
    expectOrderly(await route.send(merchant, good, { raw, key: String(raw.length) }), String(raw));
  }
  expect(server.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});
