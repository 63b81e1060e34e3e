import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Client } from '../support/client';
import { newMobile } from '../support/samples';
import { tally, watchLinks } from './books';
import { Cluster, passOn } from './cluster';

const SENDS_PER_ADDRESS = 20;

const cluster = new Cluster();
beforeAll(() =>
  cluster.start({
    servers: 2,
    workers: 0,
    env: { MODE: 'sandbox', SIGN_IN_SENDS_PER_ADDRESS: SENDS_PER_ADDRESS, TRUST_PROXY: 'loopback' },
  }),
);
afterAll(() => cluster.close());

/** The same request many times at once, half of them to each server. */
function atOnce(count: number, send, token?: string) {
  const clients = cluster.servers.map(({ url }) => new Client(url, token));
  return Promise.all(Array.from({ length: count }, (_, index) => send(clients[index % 2], index)));
}

const statuses = (answers) => tally(answers.map(({ status }) => status));

describe('sign-in, across two servers', () => {
  const askForCode = async (mobile: string) =>
    (await cluster.visitor().post('/auth/otp', { mobile })).sandboxCode;

  test('a number gets five codes an hour from one address', async () => {
    const mobile = newMobile();
    let texts = 0;
    cluster.onProviderCall = (_call, pass) => {
      texts += 1;
      return pass();
    };
    const answers = await atOnce(10, (client) => client.call('POST', '/auth/otp', { mobile }));
    cluster.onProviderCall = passOn;
    expect(statuses(answers)).toEqual({ 200: 5, 429: 5 });
    expect(texts).toBe(5);
  });

  test('an address gets its share of codes, whatever the numbers', async () => {
    // Only a label, as the proxy in front would pass it on.
    const headers = { 'x-forwarded-for': '192.0.2.1' };
    const answers = await atOnce(SENDS_PER_ADDRESS + 8, (client) =>
      client.call('POST', '/auth/otp', { mobile: newMobile() }, { headers }),
    );
    expect(statuses(answers)).toEqual({ 200: SENDS_PER_ADDRESS, 429: 8 });
  });

  test('a code takes five tries, and then not even the right one', async () => {
    const mobile = newMobile();
    const code = await askForCode(mobile);
    const wrong = { mobile, code: code === '000000' ? '000001' : '000000' };
    const answers = await atOnce(10, (client) => client.call('POST', '/auth/verify', wrong));
    expect(statuses(answers)).toEqual({ 422: 5, 429: 5 });
    const late = await atOnce(2, (client) => client.call('POST', '/auth/verify', { mobile, code }));
    expect(statuses(late)).toEqual({ 429: 2 });
  });

  test('a code signs in once, and signing out on one server ends the session on both', async () => {
    const mobile = newMobile();
    const code = await askForCode(mobile);
    const answers = await atOnce(4, (each) => each.call('POST', '/auth/verify', { mobile, code }));
    expect(statuses(answers)).toEqual({ 200: 1, 422: 3 });

    const { token } = answers.find(({ status }) => status === 200).body;
    const readBusiness = () => atOnce(2, (client) => client.call('GET', '/business'), token);
    expect(statuses(await readBusiness())).toEqual({ 404: 2 });
    await new Client(cluster.servers[1].url, token).post('/auth/sign-out');
    expect(statuses(await readBusiness())).toEqual({ 401: 2 });
  });
});

describe('idempotency keys, across two servers', () => {
  let merchant;
  beforeAll(async () => {
    merchant = await cluster.visitor().merchant({ enach: true });
  });

  async function repeat(path: string, body?: unknown) {
    const post = (client) => client.post(path, body, { key: `key for ${path}` });
    const answers = await atOnce(6, post, merchant.token);
    expect(answers).toEqual(Array(6).fill(answers[0]));
    return answers[0];
  }

  test('repeats at once make one customer, one mandate, one link and one debit', async () => {
    const mobile = newMobile();
    const customer = await repeat('/customers', { name: 'Asha', mobile, email: 'a@example.com' });
    expect(await merchant.list(`/customers?q=${mobile}`)).toHaveLength(1);

    const terms = { customerId: customer.id, rail: 'enach', amountType: 'variable_max' };
    const { id } = await repeat('/mandates', await merchant.terms(terms));
    expect(await merchant.list(`/mandates?customerId=${customer.id}`)).toHaveLength(1);

    const links = watchLinks(cluster);
    const { providerMandateRef } = await repeat(`/mandates/${id}/send`);
    expect(links).toEqual([providerMandateRef]);

    await cluster.sandbox.sendEvent({ type: 'authorised', providerRef: providerMandateRef });
    await cluster.sandbox.settle();
    await repeat(`/mandates/${id}/collect`, { amountPaise: 900_00 });
    expect(await merchant.debitsOf(id)).toHaveLength(1);
  });

  test('of different bodies under one key, one is taken and the rest are refused', async () => {
    const mobile = newMobile();
    const answers = await atOnce(
      6,
      (client, index) =>
        client.call('POST', '/customers', { name: `Asha ${index}`, mobile }, { key: 'one key' }),
      merchant.token,
    );
    expect(tally(answers.map(({ status, body }) => body.code ?? status))).toEqual({
      200: 1,
      idempotency_key_reused: 5,
    });
    expect(await merchant.list(`/customers?q=${mobile}`)).toHaveLength(1);
  });
});
