import type { Webhook } from '../../providers/rail';
import { batched } from '../batching';
import type { Context } from '../context';
import { refuseWhileClockInDoubt } from '../holds/clock-in-doubt';
import { type InboundEvent, receiveEvents } from './receive-events';

export type WebhookInbox = (
  webhook: Webhook,
) => Promise<'accepted' | 'bad_signature' | 'malformed' | 'unknown_endpoint'>;

/** A sender waits for each answer before its next, so smaller batches keep both sides busy. */
const BATCHES = { maxSize: 170, atOnce: 3 };

/** Answers `accepted` only once the webhook's events are committed. */
export function createWebhookInbox(context: Context): WebhookInbox {
  const receive = batched<InboundEvent>((events) => receiveEvents(context, events), BATCHES);
  const rails = Object.values(context.providers.rails);

  return async (webhook) => {
    const rail = rails.find(({ webhookEndpoints }) => webhookEndpoints.includes(webhook.endpoint));
    if (!rail) return 'unknown_endpoint';
    const events = rail.readWebhook(webhook);
    if (!Array.isArray(events)) return events;
    // The provider will send it again.
    refuseWhileClockInDoubt(context);
    await Promise.all(events.map((event) => receive({ rail: rail.name, ...event })));
    return 'accepted';
  };
}
