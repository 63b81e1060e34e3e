import { createHash } from 'node:crypto';
import { z } from 'zod';
import { groupName, KEY_LIFE_MS } from '../books/books';
import {
  type Answer,
  type Call,
  enforce,
  type Handler,
  type Provider,
  readBody,
  type Refusal,
  type Reply,
  reply,
} from '../protocol';
import { CREDENTIALS } from '../settings';
import type { World } from '../world';
import { debit, notifyShopper } from './debits';
import { requestPayment } from './link-payments';
import { deleteToken, listTokens, requestMandate } from './mandates';
import { onboardingRoutes } from './onboarding';
import { refundPayment } from './refunds';

const MAX_KEY_LENGTH = 64;

const interactionSchema = z.object({
  shopperInteraction: z.enum(['Ecommerce', 'ContAuth']),
  mandate: z.unknown().optional(),
});

const purposeSchema = z.object({
  reference: z.string(),
  paymentMethod: z.object({ storedPaymentMethodId: z.string() }).optional().catch(undefined),
});

/** A debit that is made again behind a fresh notice is still the same debit. */
function purposeOf(call: Call): string | undefined {
  const { reference, paymentMethod } = readBody(call, purposeSchema);
  return paymentMethod && groupName(reference, paymentMethod.storedPaymentMethodId);
}

/**
 * A repeat under the same Idempotency-Key gets the first answer. `cutsReply` loses only that first
 * answer, so that the caller can recover it.
 */
function once(world: World, call: Call, handler: Handler, cutsReply = false): Answer {
  const { adyenAnswers } = world.books;
  const key = call.headers['idempotency-key'] ?? '';
  enforce(key.length <= MAX_KEY_LENGTH, 'idempotency_key', 'The idempotency key is too long.');
  const name = groupName(call.path, key);
  const digest = createHash('sha256').update(call.body).digest('base64');
  const purpose = purposeOf(call);
  const first = adyenAnswers.get(name);
  if (first && world.now() - first.at < KEY_LIFE_MS) {
    const isRepeat = first.digest === digest || (first.purpose && first.purpose === purpose);
    enforce(isRepeat, 'idempotency_key', `${key} was used for another request.`);
    return reply(JSON.parse(first.body), first.status);
  }
  const answer = handler(world, call);
  if (key && typeof answer !== 'string') {
    adyenAnswers.put(name, {
      digest,
      purpose,
      status: answer.status,
      body: answer.body,
      at: world.now(),
    });
  }
  return cutsReply ? 'cut' : answer;
}

function pay(world: World, call: Call): Answer {
  const { debits, mandates, linkPayments } = world.behaviour;
  const { shopperInteraction, mandate } = readBody(call, interactionSchema);
  if (shopperInteraction === 'Ecommerce') {
    const scripted = mandate ? mandates : linkPayments;
    if (scripted === 'unreachable') return scripted;
    return once(world, call, mandate ? requestMandate : requestPayment);
  }
  return debits === 'unreachable' ? debits : once(world, call, debit, debits === 'drop_reply');
}

function notify(world: World, call: Call): Answer {
  const { notices } = world.behaviour;
  return notices === 'unreachable' ? notices : once(world, call, notifyShopper);
}

function refund(world: World, call: Call, paymentRef: string): Answer {
  const { refunds } = world.behaviour;
  if (refunds === 'unreachable') return refunds;
  return once(world, call, () => refundPayment(world, call, paymentRef), refunds === 'drop_reply');
}

function wordRefusal({ message, wording }: Refusal, { path }: Call): Reply {
  const { status = 422, code: errorCode = status === 401 ? '000' : '702' } = wording;
  const errorType = status === 401 ? 'security' : 'validation';
  if (!path.startsWith('/management/')) {
    return reply({ status, errorCode, message, errorType }, status);
  }
  const type = `https://docs.adyen.com/errors/${errorType}`;
  return reply({ status, errorCode, type, title: 'Request refused', detail: message }, status);
}

export const adyen: Provider = {
  name: 'adyen',
  routes: {
    'POST /checkout/v72/payments': pay,
    'POST /checkout/v72/payments/:id/refunds': refund,
    'POST /recurring/v68/notifyShopper': notify,
    'GET /checkout/v72/storedPaymentMethods': listTokens,
    'DELETE /checkout/v72/storedPaymentMethods/:id': deleteToken,
    'POST /checkout/v72/paymentMethods': () =>
      reply({ paymentMethods: [{ name: 'UPI', type: 'upi' }] }),
    // Only `doctor` asks, and for a shopper who does not exist.
    'POST /recurring/v68/listRecurringDetails': () => reply({}),
    ...onboardingRoutes,
  },
  isAuthorised: ({ path, headers }) =>
    headers['x-api-key'] ===
    (path.startsWith('/lem/') ? CREDENTIALS.ADYEN_LEGAL_ENTITY_API_KEY : CREDENTIALS.ADYEN_API_KEY),
  wordRefusal,
};
