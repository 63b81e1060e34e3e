import { expect, test, vi } from 'vitest';
import { BUSINESS } from '../support/samples';
import { serverForFile } from '../support/shared-server';

const server = await serverForFile({ env: { METRICS_PORT: '0' } });
const { db, providers } = server.context;

const scrape = async () => (await fetch(server.metricsUrl!)).text();

async function gauges() {
  const lines = (await scrape()).matchAll(/^upi_autopay_(\w+) (\d+)$/gm);
  return Object.fromEntries([...lines].map(([, name, value]) => [name, Number(value)]));
}

test('metrics are on their own loopback port, and name routes by pattern', async () => {
  expect(server.metricsUrl).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect((await server.call('GET', '/metrics')).status).toBe(404);
  await server.call('GET', '/a/someones-token');
  expect(await scrape()).toContain('_seconds_count{method="GET",route="/a/:token",status="404"} 1');
});

test('the gauges follow what an operator must act on', async () => {
  const quiet = {
    overdue_debits: 0,
    unsent_debits: 0,
    collection_held: 0,
    unknown_debits: 0,
    open_cases: 0,
    waiting_events: 0,
  };
  const merchant = await server.merchant();
  const { startDate } = await merchant.activeMandate();
  expect(await gauges()).toEqual(quiet);

  const charge = vi.spyOn(providers.inBackground.rails.upi!, 'charge');
  charge.mockResolvedValue({ kind: 'unknown', detail: 'Timed out' });
  await server.moveTo(startDate);
  expect(await gauges()).toEqual({ ...quiet, unknown_debits: 1 });
  await server.moveTo('2040-01-07');
  expect(await gauges()).toEqual({ ...quiet, unknown_debits: 1, open_cases: 1 });

  const { providerMerchantId } = await (await server.signIn()).post('/business', BUSINESS);
  const business = db
    .updateTable('businesses')
    .where('providerMerchantId', '=', providerMerchantId);
  await business.set({ providerMerchantId: null }).execute();
  await server.event('kyc_approved', providerMerchantId);
  expect((await gauges()).waiting_events).toBe(1);
});

test('closing lets a request under way finish, and takes no new ones', async () => {
  const send = vi.spyOn(providers, 'sendSignInCode');
  let letGo;
  send.mockReturnValue(new Promise((resolve) => (letGo = resolve)));
  const underWay = server.call('POST', '/auth/otp', { mobile: '9876543210' });
  await vi.waitUntil(() => send.mock.calls.length > 0, 30_000);

  const closing = server.close();
  await vi.waitFor(() => expect(server.get('/health')).rejects.toThrow('fetch failed'), 30_000);
  letGo({ kind: 'ok', value: null });
  expect((await underWay).status).toBe(200);
  await closing;
});
