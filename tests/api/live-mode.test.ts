import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { listenSandbox } from '../../sandbox/listen';
import { sandboxSettings } from '../../sandbox/settings';
import { listen } from '../../server/startup/listener';
import { Client } from '../support/client';
import { freePort } from '../support/free-port';
import { Merchant } from '../support/merchant';
import { listRoutes } from '../support/routes';
import { BUSINESS, enachDetails, newMobile } from '../support/samples';
import { serverForFile } from '../support/shared-server';

// The providers are on loopback: the sandbox for Adyen, and an SMS service that keeps its texts.
const port = await freePort();
const loopback = { host: '127.0.0.1', port: 0 };
const adyen = await listenSandbox({ ...loopback, publicUrl: `http://127.0.0.1:${port}` });
const sms = await listen(loopback, 'a free port');
const texts = [];
sms.serve(async (request, response) => {
  texts.push(...JSON.parse(await text(request)).recipients);
  response.end(JSON.stringify({ type: 'success', message: 'sent' }));
});
afterAll(() => Promise.all([adyen.close(), sms.close(0)]));

const withoutEnachOrMessages = Object.entries(sandboxSettings(adyen.url)).filter(
  ([name]) => !/^(RAZORPAY|MSG91_(APPROVE|FAILED|RETRY|REMINDER))/.test(name),
);
const server = await serverForFile({
  start: null,
  env: {
    MODE: 'sandbox',
    PORT: String(port),
    PUBLIC_URL: 'https://pay.example.com',
    LOG_LEVEL: 'debug',
  },
  // Set past the checks of start-up, which would insist on https providers and on PostgreSQL.
  overrides: {
    mode: 'live',
    secret: 's'.repeat(32),
    env: { ...Object.fromEntries(withoutEnachOrMessages), MSG91_URL: sms.url },
  },
});

async function activeMerchant() {
  const mobile = newMobile();
  const reply = await server.post('/auth/otp', { mobile });
  const { code } = texts.at(-1);
  const { token } = await server.post('/auth/verify', { mobile, code });
  const merchant = new Merchant(server.url, token);
  const { providerMerchantId } = await merchant.post('/business', BUSINESS, { key: 'k' });
  await adyen.control.sendEvent({ type: 'kyc_approved', providerRef: providerMerchantId });
  await adyen.control.settle();
  return { merchant, mobile, code, reply };
}

test('there are no /test routes', async () => {
  expect((await listRoutes(server)).filter(({ path }) => path.startsWith('/test'))).toEqual([]);
  for (const path of ['events', 'provider', 'clock', 'ledger', 'enach', 'bank/inv_1']) {
    expect((await server.call('GET', `/test/${path}`)).status).toBe(404);
    expect((await server.call('POST', `/test/${path}`, {})).status).toBe(404);
  }
});

test('the code goes by SMS only', async () => {
  const { mobile, reply } = await activeMerchant();
  expect(texts.at(-1)).toMatchObject({
    mobiles: `91${mobile}`,
    code: expect.stringMatching(/^\d{6}$/),
  });
  expect(reply).toEqual({ expiresInSeconds: 600 });
});

test('without the templates, the server says that it texts no payer', async () => {
  expect((await server.get('/config')).messages).toBe(false);
  const { merchant } = await activeMerchant();
  const { id } = await merchant.pendingMandate();
  const answer = await merchant.call('POST', `/mandates/${id}/message`);
  expect(answer).toMatchObject({ status: 409, body: { code: 'messages_unavailable' } });
});

test('a rail without keys is unavailable', async () => {
  expect(await server.get('/config')).toMatchObject({
    mode: 'live',
    rails: { upi: true, enach: false },
  });
  const { merchant, mobile } = await activeMerchant();
  const answer = await merchant.call('POST', '/business/enach', enachDetails(mobile));
  expect(answer).toMatchObject({ status: 409, body: { code: 'rail_unavailable' } });
});

test("the payer's page is at PUBLIC_URL, insists on https and has no sandbox buttons", async () => {
  const { authUrl } = await (await activeMerchant()).merchant.pendingMandate();
  expect(authUrl).toMatch(/^https:\/\/pay\.example\.com\/a\/\w{20,}$/);
  const { body, headers } = await server.call('GET', new URL(authUrl).pathname);
  expect(headers.get('strict-transport-security')).toContain('max-age');
  expect(body).toContain('Approve with UPI');
  expect(body).not.toMatch(/Sandbox:|data-provider-ref/);
});

test('logs hold no PAN, account number, mobile, code or token, even when the database objects', async () => {
  const { merchant, mobile, code } = await activeMerchant();
  const link = new URL((await merchant.pendingMandate()).authUrl).pathname;
  await new Client(server.url).post(link);
  await server.call('GET', `${link}/nothing`);
  await merchant.get(`/customers?q=${mobile}`);

  vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  const { db, log } = server.context;
  // PostgreSQL quotes the whole row in the first error, and the value in the second.
  await sql`alter table businesses add constraint no_x check (name <> 'x')`.execute(db);
  expect((await merchant.call('PUT', '/business', { name: 'x' })).status).toBe(500);
  await sql`select ${link}::text::int`.execute(db).catch((err) => log.error({ err }, 'Failed'));
  log.error({ err: new Error(`${BUSINESS.pan} ${BUSINESS.bankAccount}`) });
  vi.restoreAllMocks();

  const logs = server.logs.join('');
  for (const kept of ['"route":"/a/:token"', 'no_x', 'invalid input syntax'])
    expect(logs).toContain(kept);
  for (const secret of [
    BUSINESS.pan,
    BUSINESS.bankAccount,
    mobile,
    merchant.token,
    link.slice(3),
  ]) {
    expect(logs).not.toContain(secret);
  }
  expect(logs).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
});
