import { expect, test } from 'vitest';
import { Client } from '../support/client';
import { BOOKKEEPING, dumpDatabase } from '../support/dump';
import { furnishMerchant, listRoutes, type Route, type RouteRequest } from '../support/routes';
import { serverForFile } from '../support/shared-server';

const server = await serverForFile();
const routes = await listRoutes(server);
const guarded = routes.filter((route) => route.needsSignIn);
const stranger = await furnishMerchant(server, 'Bharat Rao');
const owner = await furnishMerchant(server, 'Zubeida Private');

const OPEN =
  /^\w+ \/(health|config|openapi\.json|auth\/(otp|verify)|a\/\{token\}.*|webhooks\/.*|test\/.*)$/;

const OWNERS_IDS = {
  customerId: owner.customer.id,
  mandateId: owner.toDismiss.mandateId,
  debitId: owner.toDismiss.id,
  fromDebitId: owner.toDismiss.id,
  replacesMandateId: owner.pending.id,
};

function ownersId(route: Route, field: string) {
  if (field === 'mandateIds' || field === 'exceptIds') return [OWNERS_IDS.mandateId];
  if (!OWNERS_IDS[field]) throw new Error(`${route.name} takes ${field}: add it to OWNERS_IDS.`);
  return OWNERS_IDS[field];
}

const isRecordId = (field: string) => /Ids?$|^id$/.test(field) && field !== 'upiId';

/** The stranger's own good request, with one of the owner's ids at a time, and then with all. */
function borrowings(route: Route): RouteRequest[] {
  const own = stranger.requestFor(route);
  const inBody = route.bodyFields.filter(isRecordId);
  return [
    ...(route.path.includes('{') || inBody.length > 0 ? [owner.requestFor(route)] : []),
    ...inBody.map((field) => ({
      ...own,
      body: { ...(own.body as object), [field]: ownersId(route, field) },
    })),
  ];
}

function expectNothingOfOwners(body: unknown, route: Route) {
  const text = JSON.stringify(body);
  for (const mark of ['Zubeida', owner.merchant.business.id, ...Object.values(OWNERS_IDS)]) {
    expect(text, route.name).not.toContain(mark);
  }
}

test('only the known routes are open without sign-in', () => {
  const open = routes.filter((route) => !route.needsSignIn).map((route) => route.name);
  expect(open.filter((name) => !OPEN.test(name))).toEqual([]);
});

test.each(guarded)('$name refuses a missing or unknown token', async (route) => {
  for (const token of [undefined, 'x'.repeat(43)]) {
    const answer = await route.send(new Client(server.url, token), owner.requestFor(route));
    expect(answer).toMatchObject({ status: 401, body: { code: 'unauthorised' } });
  }
});

test("another business's id, in a path or a body, is not found and changes nothing", async () => {
  await server.now();
  const before = await dumpDatabase(server.context.db, BOOKKEEPING);
  let tried = 0;
  for (const route of guarded) {
    for (const request of borrowings(route)) {
      const { status, body } = await route.send(stranger.merchant, request);
      expect({ status, code: body.code }, route.name).toEqual({ status: 404, code: 'not_found' });
      tried += 1;
    }
  }
  expect(tried).toBeGreaterThan(20);
  expect(await dumpDatabase(server.context.db, BOOKKEEPING)).toBe(before);
});

test("no read shows another business's records, even given its ids, names or cursors", async () => {
  for (const route of guarded.filter(({ method }) => method === 'GET')) {
    const { body: ownersPage } = await route.send(owner.merchant, owner.requestFor(route));
    const own = stranger.requestFor(route);
    const queries = [
      { limit: '200' },
      { q: 'Zubeida' },
      { businessId: owner.merchant.business.id },
      { limit: '200', cursor: ownersPage.nextCursor ?? '' },
      ...route.queryFields.filter(isRecordId).map((field) => ({ [field]: ownersId(route, field) })),
    ];
    for (const query of queries) {
      const answer = await route.send(stranger.merchant, {
        ...own,
        query: { ...own.query, ...query },
      });
      expect(answer.status, route.name).toBe(200);
      expectNothingOfOwners(answer.body, route);
    }
  }
});

test('an owner without a business reaches no records', async () => {
  const newcomer = await server.signIn();
  for (const route of owner.succeeding(routes)) {
    const { status, body } = await route.send(newcomer, owner.requestFor(route));
    expect(`${status} ${body.code}`, route.name).toMatch(/^(409 business_needed|404 not_found)$/);
  }
});

test('a businessId or id in a body is ignored', async () => {
  const made = await stranger.merchant.addCustomer({
    businessId: owner.merchant.business.id,
    id: owner.customer.id,
  });
  expect(made.businessId).toBe(stranger.merchant.business.id);
  expect(made.id).not.toBe(owner.customer.id);
});

test('the requests that the stranger was refused all work for their owner', async () => {
  for (const route of owner.succeeding(routes)) {
    const answer = await route.send(owner.merchant, owner.requestFor(route));
    expect(answer.status, `${route.name} ${JSON.stringify(answer.body)}`).toBe(200);
  }
});
