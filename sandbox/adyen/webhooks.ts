import { createHmac } from 'node:crypto';
import type { Token, Webhook } from '../books/records';
import type { Failure } from '../failures';
import { CREDENTIALS } from '../settings';
import { iso } from '../time';
import type { World } from '../world';

const JSON_TYPE = { 'content-type': 'application/json' };

function sign(hexKey: string, text: string): string {
  return createHmac('sha256', Buffer.from(hexKey, 'hex')).update(text).digest('base64');
}

export interface PaymentItem {
  pspReference: string;
  originalReference?: string;
  merchantAccountCode: string;
  merchantReference: string;
  amount: { currency: 'INR'; value: number };
  paymentMethod: string;
  additionalData: Record<string, string>;
}

export function standardWebhook(
  item: PaymentItem & { eventCode: string; success: 'true' | 'false'; reason: string },
  at: number,
): Webhook {
  const signed = [
    item.pspReference,
    item.originalReference,
    item.merchantAccountCode,
    item.merchantReference,
    item.amount.value,
    item.amount.currency,
    item.eventCode,
    item.success,
  ].join(':');
  const hmacSignature = sign(CREDENTIALS.ADYEN_HMAC_KEY, signed);
  const additionalData = { ...item.additionalData, hmacSignature };
  const NotificationRequestItem = { ...item, additionalData, eventDate: iso(at) };
  return {
    path: '/webhooks/adyen/payments',
    headers: JSON_TYPE,
    body: JSON.stringify({ live: 'false', notificationItems: [{ NotificationRequestItem }] }),
  };
}

export function authorisationWebhook(
  item: PaymentItem,
  failure: Failure | null,
  at: number,
): Webhook {
  const outcome = failure
    ? {
        success: 'false' as const,
        reason: failure.adyen.reason,
        additionalData: { ...item.additionalData, refusalReasonRaw: failure.upi },
      }
    : { success: 'true' as const, reason: 'null' };
  return standardWebhook({ ...item, ...outcome, eventCode: 'AUTHORISATION' }, at);
}

/** Token and management webhooks sign the whole body. */
export function bodySignedWebhook(path: string, hexKey: string, event: object): Webhook {
  const body = JSON.stringify({ environment: 'test', ...event });
  const headers = { ...JSON_TYPE, hmacsignature: sign(hexKey, body), protocol: 'HmacSHA256' };
  return { path, headers, body };
}

export function tokenWebhook(
  world: World,
  token: Token,
  change: 'created' | 'disabled',
  at: number,
): Webhook {
  return bodySignedWebhook('/webhooks/adyen/tokens', CREDENTIALS.ADYEN_TOKEN_HMAC_KEY, {
    type: `recurring.token.${change}`,
    eventId: world.newReference(),
    createdAt: iso(at),
    data: {
      merchantAccount: token.account,
      shopperReference: token.mandateRef,
      storedPaymentMethodId: token.id,
      type: token.method,
      operation: change === 'created' ? change : undefined,
    },
  });
}
