import type HmacValidator from '@adyen/api-library/lib/src/utils/hmacValidator';
import * as z from 'zod/mini';
import { optionalId, optionalText, parseJson, providerId } from '../json';
import type { Rail, ReceivedEvent, Webhook } from '../rail';
import { redact } from '../redact';
import type { AdyenSettings } from '../settings';
import { digest, eventTime, IGNORED } from '../webhook-parts';
import {
  MerchantData,
  PaymentItem,
  readMerchant,
  readPaymentItem,
  readToken,
  TokenData,
} from './events';
import { loadModule, once } from './library';

type Reader = (webhook: Webhook) => ReturnType<Rail['readWebhook']>;

const validator = once(
  () => new (loadModule<{ default: typeof HmacValidator }>('utils/hmacValidator').default)(),
);

const Standard = z.object({
  notificationItems: z
    .array(z.object({ NotificationRequestItem: z.unknown() }))
    .check(z.minLength(1)),
});
const Envelope = z.object({
  type: providerId,
  eventId: optionalId,
  createdAt: optionalText,
  data: z.unknown(),
});

function readStandard(body: string, keys: string[], now: () => Date): ReturnType<Reader> {
  const items = Standard.safeParse(parseJson(body)).data?.notificationItems;
  if (!items) return 'malformed';
  const events: ReceivedEvent[] = [];
  for (const { NotificationRequestItem: original } of items) {
    const item = PaymentItem.safeParse(original).data;
    if (!item) return 'malformed';
    const isSigned = (key: string): boolean => validator().validateHMAC(item as never, key);
    if (!item.additionalData.hmacSignature || !keys.some(isSigned)) return 'bad_signature';
    const at = eventTime(item.eventDate, now);
    events.push({
      // With `success` in it, a changed outcome is a new event.
      id: `adyen:${item.eventCode}:${item.pspReference}:${item.success}`,
      type: item.eventCode,
      event: { account: item.merchantAccountCode, at, ...readPaymentItem(item) },
      original: redact(original),
    });
  }
  return events;
}

/** Token and merchant webhooks, whose signature covers the whole body. */
function readSignedBody(webhook: Webhook, keys: string[], now: () => Date): ReturnType<Reader> {
  const { body, headers } = webhook;
  const isSigned = (key: string): boolean =>
    validator().validateHMACSignature(key, String(headers.hmacsignature), body);
  if (!keys.some(isSigned)) return 'bad_signature';

  const original = parseJson(body);
  const envelope = Envelope.safeParse(original).data;
  if (!envelope) return 'malformed';
  const { type, eventId, createdAt, data } = envelope;

  let meaning = IGNORED;
  let account = null;
  if (type === 'recurring.token.created' || type === 'recurring.token.disabled') {
    const token = TokenData.safeParse(data).data;
    if (!token) return 'malformed';
    [account, meaning] = [token.merchantAccount, readToken(type, token)];
  } else if (type === 'merchant.updated') {
    const merchant = MerchantData.safeParse(data).data;
    if (!merchant) return 'malformed';
    [account, meaning] = [merchant.merchantId, readMerchant(merchant)];
  }
  const event = { account, at: eventTime(createdAt, now), ...meaning };
  const id = `adyen:${type}:${eventId ?? digest(body)}`;
  return [{ id, type, event, original: redact(original) }];
}

export function createWebhookReader(
  { hmacKeys, tokenHmacKeys, onboarding }: AdyenSettings,
  now: () => Date,
): Pick<Rail, 'webhookEndpoints' | 'readWebhook'> {
  const readers = new Map<string, Reader>([
    ['adyen/payments', ({ body }) => readStandard(body, hmacKeys, now)],
    ['adyen/tokens', (webhook) => readSignedBody(webhook, tokenHmacKeys, now)],
  ]);
  if (onboarding) {
    readers.set('adyen/merchants', (webhook) => readSignedBody(webhook, onboarding.hmacKeys, now));
  }
  return {
    webhookEndpoints: [...readers.keys()],
    readWebhook: (webhook) => readers.get(webhook.endpoint)?.(webhook) ?? 'bad_signature',
  };
}
