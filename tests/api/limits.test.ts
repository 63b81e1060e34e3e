import { describe, expect, test } from 'vitest';
import { Client } from '../support/client';
import { serverForFile } from '../support/shared-server';

const PER_MINUTE = 20;
const server = await serverForFile({ env: { REQUESTS_PER_MINUTE: String(PER_MINUTE) } });
const CUSTOMER = { name: 'Asha', mobile: '9876543210' };

async function statusesOf(count: number, send: (index: number) => Promise<{ status: number }>) {
  const answers = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  return answers.map(({ status }) => status);
}

test('a refusal says what is allowed', async () => {
  const merchant = await server.merchant();
  const terms = await merchant.terms();
  const messageOf = async (...call) => (await merchant.call(...call)).body.message;
  expect(await messageOf('GET', '/mandates?limit=201')).toBe('This must be at most 200.');
  expect(await messageOf('POST', '/mandates', { ...terms, rail: 'card' })).toBe(
    'This must be one of: upi, enach.',
  );
  expect(await messageOf('POST', '/mandates', { ...terms, label: 'x'.repeat(61) })).toBe(
    'This must be at most 60 characters.',
  );
  expect(await messageOf('POST', '/mandates', { ...terms, amountPaise: 159.2 })).toBe(
    'This must be a whole number of paise.',
  );
});

describe('bodies', () => {
  const padded = (bytes: number) => JSON.stringify(CUSTOMER).padEnd(bytes);
  const nested = (depth: number) =>
    JSON.stringify(CUSTOMER).replace('}', `,"x":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`);

  test('a body may have 100 kB and 20 levels, and no more', async () => {
    const merchant = await server.merchant();
    const send = (raw: string) =>
      merchant.call('POST', '/customers', undefined, { raw, key: `${raw.length}` });
    expect((await send(padded(102_400))).status).toBe(200);
    expect(await send(padded(102_401))).toMatchObject({ status: 413, body: { code: 'too_large' } });
    expect((await send(nested(20))).status).toBe(200);
    for (const depth of [21, 40_000]) {
      const refused = { status: 422, body: { message: expect.stringContaining('20 deep') } };
      expect(await send(nested(depth))).toMatchObject(refused);
    }
  });

  test('brackets and quotes inside text are not nesting', async () => {
    const notes = `\\"${'[{'.repeat(100)}\\`;
    expect((await (await server.merchant()).addCustomer({ notes })).notes).toBe(notes);
  });

  test('a step takes no body, an empty one of any type, or an empty object', async () => {
    const merchant = await server.merchant();
    const path = `/mandates/${(await merchant.pendingMandate()).id}/resend`;
    const form = { 'content-type': 'application/x-www-form-urlencoded' };
    for (const options of [{}, { raw: '' }, { raw: '{}' }, { raw: '', headers: form }]) {
      expect((await merchant.call('POST', path, undefined, options)).status).toBe(200);
    }
  });

  test('what cannot be read is a 422 that says where', async () => {
    const send = (options) => server.call('POST', '/auth/otp', undefined, options);
    const at = (field: string) => ({ status: 422, body: { field } });
    expect(await send({})).toMatchObject(at('mobile'));
    expect(await send({ raw: '{"mobile":' })).toMatchObject(at('body'));
    const plain = { raw: JSON.stringify(CUSTOMER), headers: { 'content-type': 'text/plain' } };
    expect(await send(plain)).toMatchObject(at('Content-Type'));
    expect(await server.call('GET', '/customers/%E0%A4')).toMatchObject(at('url'));
  });

  test('an amount is never read from text, and a page is at most 200 rows', async () => {
    const merchant = await server.merchant();
    const terms = await merchant.terms({ amountPaise: '250000' });
    expect((await merchant.call('POST', '/mandates', terms)).body.field).toBe('amountPaise');
    expect((await merchant.call('GET', '/customers?limit=201')).body.field).toBe('limit');
  });
});

describe('request rate', () => {
  test('a session has its own limit', async () => {
    const [busy, calm] = [await server.signIn(), await server.signIn()];
    const statuses = await statusesOf(PER_MINUTE + 3, () => busy.call('GET', '/business'));
    expect(statuses.filter((status) => status === 429)).toHaveLength(3);
    const refused = await busy.call('GET', '/business');
    expect(refused.body.code).toBe('too_many_requests');
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await calm.call('GET', '/business')).status).toBe(404);
  });

  test('an address has ten times that, whatever it claims, and signed webhooks still arrive', async () => {
    const { id, providerMandateRef, businessId } = await (await server.merchant()).pendingMandate();
    const statuses = await statusesOf(PER_MINUTE * 10 + 1, (index) =>
      new Client(server.url, `token${index}`).call('GET', '/business', undefined, {
        headers: { 'x-forwarded-for': `198.51.100.${index}` },
      }),
    );
    expect(new Set(statuses)).toEqual(new Set([401, 429]));
    const unsigned = await statusesOf(PER_MINUTE + 1, () =>
      server.call('POST', '/webhooks/razorpay', {}),
    );
    expect(new Set(unsigned)).toEqual(new Set([401, 429]));

    expect((await server.call('GET', '/health')).status).toBe(200);
    await server.event('authorised', providerMandateRef);
    const mandates = server.context.db.selectFrom('mandates').select('status');
    const row = await mandates.where((where) => where.and({ id, businessId })).executeTakeFirst();
    expect(row).toEqual({ status: 'active' });
  });
});
