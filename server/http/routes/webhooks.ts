import { Refusal } from '../../../domain/problems';
import { createWebhookInbox } from '../../actions/events/webhook-inbox';
import type { Api, HttpOptions } from '../api';
import { readTextBodies, refuseDeepNesting, textOf } from '../bodies';
import { addressOf, limitRate } from '../request-rate';

const MAX_WEBHOOK_BYTES = 1024 * 1024;

export function webhookRoutes(api: Api, options: HttpOptions): void {
  const { context, requestsPerMinute, wake } = options;
  const receive = createWebhookInbox(context);
  const limitRefused = limitRate(api, requestsPerMinute, addressOf);
  // Signatures cover the exact text.
  readTextBodies(api, MAX_WEBHOOK_BYTES);

  const endpoints = Object.values(context.providers.rails).flatMap((rail) => rail.webhookEndpoints);
  const schema = { summary: "A provider's signed events" };
  for (const endpoint of endpoints) {
    api.post(`/webhooks/${endpoint}`, { schema }, async (request) => {
      const body = textOf(request.body);
      refuseDeepNesting(body);
      const verdict = await receive({ endpoint, headers: request.headers, body });
      if (verdict === 'accepted') {
        wake();
        // Adyen looks for these words, and Razorpay only at the status.
        return '[accepted]';
      }
      await limitRefused(request);
      request.log.warn({ endpoint, verdict }, 'A webhook was refused');
      if (verdict === 'malformed') throw new Refusal('malformed_request', 'body');
      throw new Refusal(verdict === 'bad_signature' ? 'unauthorised' : 'not_found');
    });
  }
}
