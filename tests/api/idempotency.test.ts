import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { BOOKKEEPING, dumpDatabase } from '../support/dump';
import { furnishMerchant, listRoutes } from '../support/routes';
import { BUSINESS } from '../support/samples';
import { serverForFile } from '../support/shared-server';

const server = await serverForFile();
const { db, providers } = server.context;
const writes = (await listRoutes(server)).filter(({ method }) => method !== 'GET');
const CUSTOMER = { name: 'Meena Iyer', mobile: '9876543210' };

afterEach(() => vi.restoreAllMocks());

const outcome = ({ status, body }) => ({ status, body });

async function records() {
  await server.now();
  return dumpDatabase(db, BOOKKEEPING);
}

/** What a server leaves behind when it dies after the action's commit. */
function forgetAnswer(key: string) {
  return db
    .updateTable('idempotencyKeys')
    .set({ status: null, body: null })
    .where('key', '=', key)
    .execute();
}

test('every write, repeated in turn, gives its first answer and changes nothing', async () => {
  const { merchant, requestFor, succeeding } = await furnishMerchant(server);
  for (const route of succeeding(writes)) {
    const send = () => route.send(merchant, requestFor(route), { key: route.name });
    const first = await send();
    expect(first.status, route.name).toBe(200);
    const before = await records();
    expect(outcome(await send()), route.name).toEqual(outcome(first));
    expect(await records(), route.name).toBe(before);
  }
});

test('every write, sent four times at once, gives one answer', async () => {
  const { merchant, requestFor, succeeding } = await furnishMerchant(server);
  const customersBefore = (await merchant.list('/customers')).length;
  const mandatesBefore = (await merchant.list('/mandates')).length;
  for (const route of succeeding(writes)) {
    const send = () => route.send(merchant, requestFor(route), { key: route.name });
    const [first, ...rest] = (await Promise.all([send(), send(), send(), send()])).map(outcome);
    expect(first.status, route.name).toBe(200);
    expect(rest, route.name).toEqual([first, first, first]);
  }
  // Of each, one was added and one deleted.
  expect(await merchant.list('/customers')).toHaveLength(customersBefore);
  expect(await merchant.list('/mandates')).toHaveLength(mandatesBefore);
});

test('a repeat after a crash that lost the answer makes no second record', async () => {
  const { merchant, requestFor } = await furnishMerchant(server);
  const making = /^POST \/(customers|mandates|feedback|business\/enach|mandates\/\{id\}\/collect)$/;
  const makers = writes.filter(({ name }) => making.test(name));
  expect(makers).toHaveLength(5);
  for (const route of makers) {
    const key = randomUUID();
    const first = await route.send(merchant, requestFor(route), { key });
    await forgetAnswer(key);
    const before = await records();
    const repeat = await route.send(merchant, requestFor(route), { key });
    expect(repeat, route.name).toMatchObject({ status: 200, body: { id: first.body.id } });
    expect(await records(), route.name).toBe(before);
  }
});

test('setting up a business can be repeated in turn, at once and after a crash', async () => {
  const owner = await server.signIn();
  const key = randomUUID();
  const send = () => owner.post('/business', BUSINESS, { key });
  const [first, second] = await Promise.all([send(), send()]);
  expect([second, await send()]).toEqual([first, first]);
  await forgetAnswer(key);
  expect(await send()).toEqual(first);
});

test("a repeat waits out a dead server's hold on the key, and takes over", async () => {
  const merchant = await server.merchant();
  const name = `key ${merchant.business.ownerUid} held`;
  const expiresAt = new Date(Date.now() + 500);
  await db.insertInto('locks').values({ name, holder: 'dead', expiresAt }).execute();
  await merchant.post('/customers', CUSTOMER, { key: 'held' });
  expect(Date.now()).toBeGreaterThanOrEqual(expiresAt.getTime());
});

test('a first request that is slow keeps its key, and answers a repeat once it is done', async () => {
  const merchant = await server.merchant();
  const path = `/mandates/${(await merchant.draftMandate()).id}/send`;
  const upi = providers.rails.upi!;
  const register = upi.register;
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  const spy = vi
    .spyOn(upi, 'register')
    .mockImplementation((proposal) => held.then(() => register(proposal)));

  // The phone gives up on the first request, as it does on a bad network.
  const phone = new AbortController();
  const headers = { authorization: `Bearer ${merchant.token}`, 'idempotency-key': 'slow' };
  const first = fetch(server.url + path, { method: 'POST', headers, signal: phone.signal });
  await vi.waitUntil(() => spy.mock.calls.length > 0, 30_000);
  phone.abort();
  await expect(first).rejects.toThrow('aborted');

  const early = await merchant.call('POST', path, undefined, { key: 'slow' });
  expect(early).toMatchObject({ status: 409, body: { code: 'request_in_progress' } });
  letGo();
  expect((await merchant.post(path, undefined, { key: 'slow' })).status).toBe(
    'pending_authorisation',
  );
  expect(spy).toHaveBeenCalledOnce();
});

test('the same key with another body or path is refused, while field order does not matter', async () => {
  const merchant = await server.merchant();
  const made = await merchant.post('/customers', CUSTOMER, { key: 'k' });
  const reused = { status: 409, body: { code: 'idempotency_key_reused' } };
  const other = { ...CUSTOMER, name: 'Other' };
  expect(await merchant.call('POST', '/customers', other, { key: 'k' })).toMatchObject(reused);
  expect(await merchant.call('POST', '/feedback', CUSTOMER, { key: 'k' })).toMatchObject(reused);
  const reordered = { mobile: CUSTOMER.mobile, name: CUSTOMER.name };
  expect(await merchant.post('/customers', reordered, { key: 'k' })).toEqual(made);
  expect(await merchant.list('/customers')).toHaveLength(1);
});

test("a key is its owner's: another owner's is separate, another session's is the same", async () => {
  const [one, other] = [await server.merchant(), await server.merchant()];
  const made = await one.post('/customers', CUSTOMER, { key: 'k' });
  expect((await other.post('/customers', CUSTOMER, { key: 'k' })).id).not.toBe(made.id);
  const secondPhone = await server.signIn(one.mobile);
  expect(await secondPhone.post('/customers', CUSTOMER, { key: 'k' })).toEqual(made);
});

test("a provider's refusal is the key's answer, and a new key tries again", async () => {
  const merchant = await server.merchant();
  const path = `/mandates/${(await merchant.draftMandate()).id}/send`;
  await server.behave({ mandates: 'refuse' });
  const refused = await merchant.call('POST', path, undefined, { key: 'k' });
  await server.behave({ mandates: 'accept' });
  expect(refused).toMatchObject({ status: 502, body: { providerReason: expect.any(String) } });
  expect(outcome(await merchant.call('POST', path, {}, { key: 'k' }))).toEqual(outcome(refused));
  expect((await merchant.post(path, undefined, { key: 'new' })).status).toBe(
    'pending_authorisation',
  );
});

test('a 500 is not kept, so the same key tries again', async () => {
  const owner = await server.signIn();
  vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  vi.spyOn(providers.rails.upi!, 'onboard').mockRejectedValueOnce(new Error('A bug'));
  const failed = await owner.call('POST', '/business', BUSINESS, { key: 'k' });
  expect(outcome(failed)).toEqual({
    status: 500,
    body: { code: 'internal_error', message: expect.not.stringContaining('bug') },
  });
  expect((await owner.post('/business', BUSINESS, { key: 'k' })).status).toBe('kyc_pending');
});

test('an overlong key is refused', async () => {
  const merchant = await server.merchant();
  const answer = await merchant.call('POST', '/customers', CUSTOMER, { key: 'k'.repeat(256) });
  expect(answer).toMatchObject({ status: 422, body: { field: 'Idempotency-Key' } });
});
