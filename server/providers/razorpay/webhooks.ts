import { createHmac, timingSafeEqual } from 'node:crypto';
import * as z from 'zod/mini';
import { optionalId, parseJson, providerId } from '../json';
import type { Rail, Webhook } from '../rail';
import { redact, scrub } from '../redact';
import { digest, eventTime, IGNORED, type Meaning } from '../webhook-parts';
import { chargebackOf, Dispute, winOf } from './disputes';
import { Created, Payment, readToken, stateOf, Token, tokenOf } from './entities';
import { readRefund, Refund } from './refunds';
import { Requirement } from './review';

const part = <Entity>(
  entity: z.ZodMiniType<Entity>,
): z.ZodMiniType<{ entity: Entity } | undefined> =>
  z.catch(z.optional(z.object({ entity })), undefined);

const Body = z.object({
  event: providerId,
  account_id: optionalId,
  created_at: z.catch(z.number(), NaN),
  payload: z.object({
    payment: part(Payment),
    invoice: part(Created),
    token: part(Token),
    refund: part(Refund),
    dispute: part(Dispute),
    merchant_product: z.catch(
      z.optional(z.object({ data: z.object({ requirements: z.array(Requirement) }) })),
      undefined,
    ),
  }),
});
type Payload = z.infer<typeof Body>['payload'];

/** What each event says of its payment, whatever has become of the payment since. */
const PAYMENT_STATUSES = new Map([
  ['payment.authorized', 'authorized'],
  ['payment.captured', 'captured'],
  ['payment.failed', 'failed'],
  ['payment.dispute.created', 'disputed'],
  ['payment.dispute.won', 'won'],
  ['payment.dispute.closed', 'closed'],
  ['payment.dispute.lost', 'lost'],
  ['order.paid', 'captured'],
  ['invoice.paid', 'captured'],
]);

const DISPUTE_STEPS = ['disputed', 'won', 'closed', 'lost'];

/** A request for clarification is a rejection to us, because only then can details be corrected. */
const KYC_VERDICTS = new Map<string, 'approved' | 'rejected'>([
  ['product.payment_gateway.activated', 'approved'],
  ['product.payment_gateway.rejected', 'rejected'],
  ['product.payment_gateway.needs_clarification', 'rejected'],
  ['account.suspended', 'rejected'],
]);

function readPayment(
  payment: Payment,
  status: string,
  { invoice, dispute }: Payload,
): Meaning | null {
  if (payment.amount === 0) {
    // After a failed try the link stays open, and the payer can try again.
    const token = tokenOf({ ...payment, status });
    const mandateRef = payment.invoice_id ?? invoice?.entity.id;
    return token && mandateRef ? { kind: 'payer_finished', mandateRef, token } : IGNORED;
  }
  const attemptRef = payment.notes?.attempt ?? null;
  // The merchant may take other payments through the same account.
  if (!attemptRef && !payment.token_id) return IGNORED;
  if (DISPUTE_STEPS.includes(status)) {
    if (!dispute) return null;
    const opened = chargebackOf(dispute.entity);
    // A later round may go without an event of its own until it is lost.
    const isTaken = status === 'disputed' || (status === 'lost' && opened.isSecond);
    const step = isTaken ? opened : winOf(dispute.entity, status, payment.amount_refunded);
    return step ? { ...step, attemptRef, paymentRef: payment.id } : IGNORED;
  }
  const state = stateOf(payment, status);
  return state.kind === 'pending' ? IGNORED : { ...state, attemptRef };
}

function kycDetail(type: string, payload: Payload): string | null {
  if (type === 'account.suspended') return 'Razorpay suspended the account';
  const reasons = (payload.merchant_product?.data.requirements ?? []).map((one) =>
    [one.field_reference, one.description ?? one.reason_code].filter(Boolean).join(': '),
  );
  return scrub(reasons.join('; ')) || null;
}

/** Null where the event lacks what its type promises. */
function meaningOf(type: string, payload: Payload, at: string): Meaning | null {
  const { payment, token, refund } = payload;
  const status = PAYMENT_STATUSES.get(type);
  if (status) return payment ? readPayment(payment.entity, status, payload) : null;
  if (type.startsWith('refund.')) {
    return refund ? readRefund(refund.entity, type.slice('refund.'.length)) : null;
  }
  if (type.startsWith('token.')) {
    const state = type.slice('token.'.length);
    return token ? readToken(token.entity, state, { mandateRef: null, at }) : null;
  }
  const verdict = KYC_VERDICTS.get(type);
  return verdict ? { kind: 'kyc', verdict, detail: kycDetail(type, payload) } : IGNORED;
}

function isSigned({ headers, body }: Webhook, secret: string): boolean {
  const given = Buffer.from(String(headers['x-razorpay-signature']));
  const expected = Buffer.from(createHmac('sha256', secret).update(body).digest('hex'));
  return given.length === expected.length && timingSafeEqual(given, expected);
}

export function readWebhook(
  webhook: Webhook,
  secrets: string[],
  now: () => Date,
): ReturnType<Rail['readWebhook']> {
  if (!secrets.some((secret) => isSigned(webhook, secret))) return 'bad_signature';
  const original = parseJson(webhook.body);
  const body = Body.safeParse(original).data;
  if (!body) return 'malformed';
  const at = eventTime(body.created_at * 1000, now);
  const meaning = meaningOf(body.event, body.payload, at);
  if (!meaning) return 'malformed';

  const eventId = optionalId.parse(webhook.headers['x-razorpay-event-id']) ?? digest(webhook.body);
  return [
    {
      id: `razorpay:${eventId}`,
      type: body.event,
      event: { account: body.account_id ?? null, at, ...meaning },
      original: redact(original),
    },
  ];
}
