import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { addDays, dayOf, HOUR_MS, later, startOfDay } from '../../domain/calendar';
import { listenSandbox } from '../../sandbox/listen';
import { simulateNetwork } from '../../sandbox/network';
import { sandboxSettings } from '../../sandbox/settings';
import { createHttpTransport } from '../../server/providers/http-transport';
import { createProviders } from '../../server/providers/providers';
import { readProviderSettings } from '../../server/providers/settings';
import { debitCall, merchant, proposal, progress } from './fixtures';

export function valueOf(outcome) {
  assert.equal(outcome.kind, 'ok', outcome.detail);
  return outcome.value;
}

async function listenForWebhooks(webhooks) {
  const server = createServer(async (request, response) => {
    const endpoint = request.url.replace('/webhooks/', '');
    webhooks.push({ endpoint, headers: request.headers, body: await text(request) });
    response.writeHead(202).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/** One real adapter and a fresh sandbox, on loopback, at 07:00 in India. Keeps all the traffic. */
export async function startRig(railName) {
  const webhooks = [];
  const exchanges = [];
  const receiver = await listenForWebhooks(webhooks);
  const publicUrl = `http://127.0.0.1:${receiver.address().port}`;
  const sandbox = await listenSandbox({ host: '127.0.0.1', port: 0, publicUrl });
  const { control } = sandbox;
  const env = sandboxSettings(sandbox.url);
  const http = createHttpTransport({ timeoutMs: 60_000 });
  const now = () => control.estimateNow();

  const transport = simulateNetwork(async (request) => {
    const result = await http.transport(request);
    exchanges.push({ request, result });
    return result;
  });
  const providersWith = (changes) =>
    createProviders(readProviderSettings({ ...env, ...changes }), { transport, now });
  const providers = providersWith({});
  const rail = providers.rails[railName];
  const readerOf = ({ endpoint }) => providers.rails[endpoint === 'razorpay' ? 'enach' : 'upi'];
  let read = 0;

  const rig = {
    rail,
    providers,
    providersWith,
    env,
    transport,
    control,
    now,
    webhooks,
    exchanges,

    goTo: (day) => control.setClock(later(startOfDay(day), 7 * HOUR_MS)),
    wait: (days) => rig.goTo(addDays(dayOf(now()), days)),

    /** What the adapter makes of the webhooks since the last look, each fact once. */
    async news() {
      await control.settle();
      const received = webhooks
        .slice(read)
        .flatMap((webhook) => readerOf(webhook).readWebhook(webhook));
      read = webhooks.length;
      for (const one of received) assert.equal(typeof one, 'object', one);
      const events = received.map(({ event }) => event).filter(({ kind }) => kind !== 'ignored');
      return [...new Map(events.map((event) => [JSON.stringify(event), event])).values()];
    },

    async send(type, providerRef, more = {}) {
      assert.ok(await control.sendEvent({ type, providerRef, ...more }), `unknown ${providerRef}`);
      return rig.news();
    },

    async registered(changes) {
      const account = valueOf(await rail.onboard(merchant(), progress()));
      const terms = proposal(account, now(), changes);
      const { mandateRef, details, link } = valueOf(await rail.register(terms));
      return { account, mandateRef, details, token: null, link, terms };
    },

    async approved(changes) {
      const mandate = await rig.registered(changes);
      const events = await rig.send('authorised', mandate.mandateRef);
      const { token, details } = events.find(({ kind }) => kind === 'approved');
      return { ...mandate, token, details: { ...mandate.details, ...details } };
    },

    /** Sends a notice, moves to its date and returns the charge that may then be made. */
    async notified(mandate, changes) {
      const call = debitCall(mandate, now(), changes);
      const noticeRef = valueOf(await rail.notify(call));
      await rig.goTo(call.billingDate);
      return { ...call, noticeRef, sendBy: later(now(), HOUR_MS) };
    },

    async close() {
      await http.close();
      await sandbox.close();
      receiver.closeAllConnections();
      receiver.close();
    },
  };
  await rig.wait(1);
  return rig;
}
