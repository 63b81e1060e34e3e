import { afterEach, expect, test, vi } from 'vitest';
import { BOOKKEEPING, dumpDatabase } from '../support/dump';
import { serverForFile } from '../support/shared-server';

const server = await serverForFile();
const { db, providers } = server.context;

afterEach(() => vi.restoreAllMocks());

/** Keeps the sandbox's real, signed webhooks from being applied, and returns them. */
async function intercept(rail: 'upi' | 'enach', cause: () => Promise<unknown>) {
  const reader = vi.spyOn(providers.rails[rail]!, 'readWebhook').mockReturnValue([]);
  await cause();
  const webhooks = reader.mock.calls.map(([webhook]) => webhook);
  reader.mockRestore();
  return webhooks;
}

const SIGNATURE_HEADERS = ['hmacsignature', 'x-razorpay-signature'];

function deliver({ endpoint, headers, body }) {
  const kept = [...SIGNATURE_HEADERS, 'x-razorpay-event-id'].filter((name) => headers[name]);
  return server.call('POST', `/webhooks/${endpoint}`, undefined, {
    raw: body,
    headers: Object.fromEntries(kept.map((name) => [name, headers[name]])),
  });
}

/** Adyen's standard webhook carries its signature in the body, and the others in a header. */
function withSignature(webhook, change: (signature: string) => string) {
  const signed = SIGNATURE_HEADERS.filter((name) => webhook.headers[name]);
  const headers = Object.fromEntries(signed.map((name) => [name, change(webhook.headers[name])]));
  const body = webhook.body.replace(/(?<="hmacSignature":")[^"]+/, change);
  return { ...webhook, headers: { ...webhook.headers, ...headers }, body };
}

function forgeries(webhook) {
  const altered = webhook.body.replace(/("(?:merchantAccount\w*|merchantId|account_id)":")/, '$1X');
  return [
    withSignature(webhook, () => ''),
    withSignature(webhook, () => 'short'),
    withSignature(webhook, (signature) => (signature[0] === 'a' ? 'b' : 'a') + signature.slice(1)),
    { ...webhook, body: altered },
  ];
}

test('a webhook changes nothing unless it arrives exactly as it was signed', async () => {
  const merchant = await server.merchant({ enach: true });
  const upi = await merchant.pendingMandate();
  const enach = await merchant.pendingMandate({ rail: 'enach' });
  const webhooks = [
    ...(await intercept('upi', () => server.event('authorised', upi.providerMandateRef))),
    ...(await intercept('upi', () =>
      server.event('kyc_approved', merchant.business.providerMerchantId),
    )),
    ...(await intercept('enach', () => server.event('authorised', enach.providerMandateRef))),
  ];
  const endpoints = Object.values(providers.rails).flatMap((rail) => rail.webhookEndpoints);
  expect(new Set(webhooks.map(({ endpoint }) => endpoint))).toEqual(new Set(endpoints));

  const before = await dumpDatabase(db, BOOKKEEPING);
  for (const forgery of webhooks.flatMap(forgeries)) {
    expect((await deliver(forgery)).status, forgery.endpoint).toBe(401);
  }
  expect(await dumpDatabase(db, BOOKKEEPING)).toBe(before);

  for (const webhook of webhooks) {
    expect(await deliver(webhook)).toMatchObject({ status: 200, body: '[accepted]' });
  }
  await server.now();
  expect((await merchant.list('/mandates')).map(({ status }) => status)).toEqual([
    'active',
    'active',
  ]);
});

test('an unknown endpoint, an unreadable body and a huge one are each refused', async () => {
  const send = async (endpoint: string, body: string) =>
    (await deliver({ endpoint, headers: {}, body })).status;
  expect(await send('stripe', '{}')).toBe(404);
  expect(await send('adyen/payments', 'not json')).toBe(422);
  expect(await send('adyen/payments', '['.repeat(500_000))).toBe(422);
  expect(await send('razorpay', ' '.repeat(1024 * 1024))).toBe(401);
  expect(await send('razorpay', ' '.repeat(1024 * 1024 + 1))).toBe(413);
});
