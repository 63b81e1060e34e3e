import * as z from 'zod/mini';
import type { Chargeback, RailDetails } from '../../../domain/rail-events';
import { optionalText, providerId } from '../json';
import { scrub } from '../redact';
import { IGNORED, type Meaning } from '../webhook-parts';
import {
  isAttemptRef,
  isOurShopper,
  isTrial,
  mandateOfSetUp,
  payRequestIdOf,
  refundIdOf,
} from './references';
import { readRefusal, type BankRefusal } from './refusals';

export const PaymentItem = z.object({
  eventCode: z.string(),
  success: z.string(),
  pspReference: z.string(),
  originalReference: optionalText,
  merchantAccountCode: z.string(),
  merchantReference: optionalText,
  amount: z.object({ value: z.int(), currency: z.string() }),
  // The signature covers none of what follows, so it never names a mandate, token or payment.
  eventDate: optionalText,
  reason: optionalText,
  additionalData: z.catch(
    z.object({ hmacSignature: optionalText, refusalReasonRaw: optionalText }),
    { hmacSignature: undefined, refusalReasonRaw: undefined },
  ),
});

type PaymentItem = z.infer<typeof PaymentItem>;

const CHARGEBACKS = ['NOTIFICATION_OF_CHARGEBACK', 'CHARGEBACK', 'SECOND_CHARGEBACK'];
const REFUNDS = ['REFUND', 'REFUND_FAILED', 'REFUNDED_REVERSED'];

const detailOf = ({ eventCode, reason }: PaymentItem): string =>
  scrub(`${eventCode} ${reason === 'null' ? '' : (reason ?? '')}`.trim());

/** Every event of one dispute bears its reference, though a second chargeback takes money again. */
function chargebackOf(item: PaymentItem): Chargeback & { paymentRef: string } {
  const { eventCode, pspReference, originalReference, amount } = item;
  const isSecond = eventCode === 'SECOND_CHARGEBACK';
  return {
    paymentRef: originalReference || pspReference,
    chargebackRef: isSecond ? `${pspReference}-2` : pspReference,
    isSecond,
    amountPaise: amount.value,
    detail: detailOf(item),
  };
}

/** Of the events that tell of a dispute going the merchant's way, only this one moves money. */
const isReversed = ({ eventCode, success }: PaymentItem): boolean =>
  eventCode === 'CHARGEBACK_REVERSED' && success === 'true';

function readRefund(item: PaymentItem, refundId: string): Meaning {
  const names = { refundId, amountPaise: item.amount.value };
  return item.eventCode === 'REFUND' && item.success === 'true'
    ? { kind: 'refunded', ...names }
    : { kind: 'not_refunded', ...names, detail: detailOf(item) };
}

const refusalIn = (item: PaymentItem): BankRefusal =>
  readRefusal(item.reason, item.additionalData.refusalReasonRaw);

function readLinkPayment(item: PaymentItem, payRequestId: string): Meaning {
  if (CHARGEBACKS.includes(item.eventCode)) {
    return { kind: 'link_charged_back', payRequestId, ...chargebackOf(item) };
  }
  if (isReversed(item)) return { kind: 'link_chargeback_won', payRequestId, ...chargebackOf(item) };
  if (item.eventCode !== 'AUTHORISATION') return IGNORED;
  const names = { payRequestId, paymentRef: item.pspReference };
  if (item.success === 'true')
    return { kind: 'link_paid', ...names, amountPaise: item.amount.value };
  const { reading, detail } = refusalIn(item);
  return reading === 'undecided' ? IGNORED : { kind: 'link_failed', ...names, detail };
}

export function readPaymentItem(item: PaymentItem): Meaning {
  const reference = item.merchantReference ?? '';
  const refundId = refundIdOf(reference);
  if (refundId && REFUNDS.includes(item.eventCode)) return readRefund(item, refundId);
  const payRequestId = payRequestIdOf(reference);
  if (payRequestId) return readLinkPayment(item, payRequestId);

  const attemptRef = isAttemptRef(reference) ? reference : null;
  const mandateRef = mandateOfSetUp(reference);
  if (CHARGEBACKS.includes(item.eventCode) && !mandateRef) {
    return { kind: 'chargeback', attemptRef, ...chargebackOf(item) };
  }
  if (isReversed(item) && !mandateRef) {
    return { kind: 'chargeback_won', attemptRef, ...chargebackOf(item) };
  }
  if (item.eventCode === 'REFUND_FAILED' && mandateRef) {
    const detail = `The refund of set-up payment ${item.originalReference} failed.`;
    return { kind: 'refund_failed', mandateRef, token: null, detail };
  }
  if (item.eventCode !== 'AUTHORISATION') return IGNORED;

  const names = { attemptRef, paymentRef: item.pspReference };
  if (item.success === 'true') {
    // An approved set-up is learnt from the token's own webhook.
    return attemptRef ? { kind: 'succeeded', ...names, amountPaise: item.amount.value } : IGNORED;
  }
  if (item.success !== 'false') return IGNORED;

  const { reading, detail, payersNo } = refusalIn(item);
  // Adyen may word a request that ran out as the shopper's doing, and the trial always runs out.
  const isDeclined = payersNo === 'stated' || (payersNo === 'implied' && !isTrial(reference));
  if (mandateRef && isDeclined) return { kind: 'declined', mandateRef, token: null, detail };
  if (!attemptRef || reading === 'undecided') return IGNORED;
  return { kind: 'failed', ...names, reason: reading, detail };
}

export const TokenData = z.object({
  merchantAccount: z.string(),
  shopperReference: z.string(),
  storedPaymentMethodId: providerId,
  type: optionalText,
});

export const detailsOfToken = (type: string | undefined): RailDetails => ({
  upiType: type === 'upi_intent' ? 'upi_intent' : 'upi_qr',
});

export function readToken(type: string, data: z.infer<typeof TokenData>): Meaning {
  if (!isOurShopper(data.shopperReference)) return IGNORED;
  const names = { mandateRef: data.shopperReference, token: data.storedPaymentMethodId };
  if (type === 'recurring.token.disabled') return { kind: 'revoked', ...names };
  return { kind: 'approved', ...names, details: detailsOfToken(data.type) };
}

const VerificationError = z.object({ type: optionalText, message: optionalText });
const Capability = z.object({
  verificationStatus: optionalText,
  problems: z.catch(z.array(z.object({ verificationErrors: z.array(VerificationError) })), []),
});

export const MerchantData = z.object({
  merchantId: z.string(),
  status: z.string(),
  capabilities: z.catch(z.record(z.string(), Capability), {}),
});

export function readMerchant({ status, capabilities }: z.infer<typeof MerchantData>): Meaning {
  const all = Object.values(capabilities);
  const errors = all.flatMap(({ problems }) => problems.flatMap((one) => one.verificationErrors));
  const isRejected = all.some(({ verificationStatus }) => verificationStatus === 'rejected');
  if (status === 'Active' && !isRejected) return { kind: 'kyc', verdict: 'approved', detail: null };

  // Wrong details count as a rejection, because only then can the merchant correct them.
  const isWrong = errors.some(({ type }) => type === 'invalidInput');
  if (!isRejected && !isWrong && !/^(Inactive|Closed)/.test(status)) return IGNORED;
  const reasons = [...new Set(errors.flatMap(({ message }) => message ?? []))].join(' ');
  return { kind: 'kyc', verdict: 'rejected', detail: scrub(reasons) || null };
}
