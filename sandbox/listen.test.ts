import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sandboxClock } from './clock';
import { remoteControl } from './control';
import { listenSandbox } from './listen';
import { simulateNetwork } from './network';
import { sandboxSettings } from './settings';
import { HEADERS, inr, SHOPPER, UPI_SETUP } from './test-caller';

const transport = simulateNetwork(async ({ url, body }) => {
  try {
    const answer = await fetch(url, {
      method: 'POST',
      headers: HEADERS,
      body: JSON.stringify(body),
    });
    const headers = Object.fromEntries(answer.headers);
    return { kind: 'answered', headers, body: await answer.text() };
  } catch {
    return { kind: 'unknown' };
  }
});

async function start() {
  const received = [];
  const server = Fastify().post('/webhooks/*', async ({ body }) => received.push(body));
  const publicUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const sandbox = await listenSandbox({ host: '127.0.0.1', port: 0, publicUrl });
  onTestFinished(async () => {
    await sandbox.close();
    await server.close();
  });
  return { sandbox, received, remote: remoteControl(sandbox.url) };
}

test('over HTTP a debit can be unreachable, or cut with its webhook sent later unasked', async () => {
  const { sandbox, received, remote } = await start();
  const { ADYEN_CHECKOUT_URL, ADYEN_RECURRING_URL } = sandboxSettings(sandbox.url);
  const pay = (body) => transport({ url: `${ADYEN_CHECKOUT_URL}/payments`, body });
  await remote.setClock(new Date('2127-03-01T06:00+05:30'));
  await pay({ ...UPI_SETUP, mandate: { ...UPI_SETUP.mandate, endsAt: '2127-04-01' } });
  await remote.sendEvent({ type: 'authorised', providerRef: 'M01' });
  expect(await remote.settle()).toBe(2);

  const names = {
    storedPaymentMethodId: received[1].data.storedPaymentMethodId,
    billingSequenceNumber: '2',
  };
  const money = { ...SHOPPER, reference: 'D1N1', amount: inr(100) };
  const notice = await transport({
    url: `${ADYEN_RECURRING_URL}/notifyShopper`,
    body: { ...money, ...names, billingDate: '2127-03-03' },
  });
  const { shopperNotificationReference } = JSON.parse(notice.body);
  const paymentMethod = { ...names, type: 'upi_qr', shopperNotificationReference };
  const debit = () => pay({ ...money, paymentMethod, shopperInteraction: 'ContAuth' });

  await remote.setClock(new Date('2127-03-03T06:00+05:30'));
  await remote.setBehaviour({ debits: 'unreachable' });
  expect((await debit()).kind).toBe('never_sent');
  await remote.setBehaviour({ debits: 'drop_reply' });
  expect((await debit()).kind).toBe('unknown');
  expect(await remote.ledger()).toMatchObject({ charges: [{ amountPaise: 100 }], violations: [] });
  await remote.setClock(await remote.nextDueAt());
  await vi.waitUntil(() => received.length === 3, { timeout: 30_000 });
});

test('the built-in clock follows a move at once, and a remote one after a sync', async () => {
  const { sandbox, remote } = await start();
  const [builtIn, other] = [sandbox.control, remoteControl(sandbox.url)].map(sandboxClock);
  await remote.setClock(new Date('2127-06-01'));
  expect(builtIn.now().getFullYear()).toBe(2127);
  expect(sandboxClock(remote).now().getFullYear()).toBe(2127);
  expect(other.now().getFullYear()).toBeLessThan(2127);
  await other.sync();
  expect(other.now().getFullYear()).toBe(2127);
});

test('the control port checks what it is sent', async () => {
  const { remote } = await start();
  await expect(remote.setBehaviour({ debits: 'explode' })).rejects.toThrow(/refused setBehaviour/);
  expect(await remote.sendEvent({ type: 'revoked', providerRef: 'none' })).toBeNull();
});
