import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../sandbox/time';
import { receiveEvents } from '../../../server/actions/events/receive-events';

/** Held-up webhooks arrive together, as when a provider's queue clears. */
const BACKLOG_CLEARS_MS = 7 * HOUR_MS;

/** The providers' post. It delivers each webhook until it is acknowledged, and some again after. */
export function createPost(world, servers) {
  const { random, scheduler, ours } = world;
  /** The process that the load balancer favours for now. */
  let favoured;

  function lateMs() {
    const at = scheduler.now + random.pick([0, 0, 0, DAY_MS, 5 * DAY_MS]);
    return Math.ceil((at + 1) / BACKLOG_CLEARS_MS) * BACKLOG_CLEARS_MS - scheduler.now;
  }

  const receive = servers.batching(async (context, deliveries, server) => {
    const events = deliveries.flatMap((delivery) => delivery.events);
    if (events.every(({ id }) => ours.events.has(id))) {
      world.hit('redelivery');
      world.mustChangeNothing = true;
    }
    await receiveEvents(context, events);
    servers.endanger(server);
    const acknowledge = async () => {
      for (const delivery of deliveries) delivery.isAcknowledged = true;
      for (const { id } of events) {
        world.check(ours.events.has(id), 'an acknowledged event is stored', id);
      }
    };
    servers.runOn(server, acknowledge, 1);
  });

  function deliver(webhook, delayMs) {
    const delivery = { isAcknowledged: false };
    servers.run(async ({ providers }, server) => {
      if (!favoured || favoured.isDead || favoured.stalledUntil > scheduler.now) favoured = server;
      const rail = providers.rails[webhook.endpoint === 'razorpay' ? 'enach' : 'upi'];
      delivery.events = rail.readWebhook(webhook).map((event) => ({ ...event, rail: rail.name }));
      receive(favoured, delivery);
      scheduler.after(MINUTE_MS, () => delivery.isAcknowledged || deliver(webhook, 0));
    }, delayMs);
  }

  return async ({ url, headers, body }) => {
    const webhook = { endpoint: url.split('/webhooks/')[1], headers, body };
    deliver(webhook, world.strikes('lateWebhook') ? lateMs() : random.between(0, 500));
    if (world.strikes('doubledWebhook')) deliver(webhook, random.chance(0.5) ? 300 : lateMs());
    return true;
  };
}
