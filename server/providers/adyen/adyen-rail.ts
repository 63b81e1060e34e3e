import type { ModificationsApi } from '@adyen/api-library/lib/src/services/checkout/modificationsApi';
import type { PaymentsApi } from '@adyen/api-library/lib/src/services/checkout/paymentsApi';
import type { RecurringApi as TokensApi } from '@adyen/api-library/lib/src/services/checkout/recurringApi';
import type { RecurringApi } from '@adyen/api-library/lib/src/services/recurring/recurringApi';
import type { PaymentRequest } from '@adyen/api-library/lib/src/typings/checkout/paymentRequest';
import type { PaymentResponse } from '@adyen/api-library/lib/src/typings/checkout/paymentResponse';
import { MAX_UPI_NOTICES, type UpiRequest } from '../../../domain/upi';
import { ok, type Gateway } from '../gateway';
import { optionalId } from '../json';
import type { Outcome, PaymentState, Rail } from '../rail';
import type { AdyenSettings } from '../settings';
import { detailsOfToken } from './events';
import { connect, type CallOptions, postPlain } from './library';
import { createOnboarding } from './onboarding';
import { shopperReferenceOf, trialRequestId } from './references';
import { readRefusal } from './refusals';
import { debitRequest, noticeRequest, payRequest, refundRequest, setUpRequest } from './requests';
import { readUpiRequest } from './upi-request';
import { createWebhookReader } from './webhooks';

/** "Contract not found" and "PaymentDetail not found". */
const TOKEN_GONE = /^80[03]\b/;

const refusalIn = (response: PaymentResponse): ReturnType<typeof readRefusal> =>
  readRefusal(response.refusalReason, response.additionalData?.refusalReasonRaw);

/** Null for a result that does not say what became of the payment. */
function readPayment(response: PaymentResponse, amountPaise: number): PaymentState | null {
  const paymentRef = optionalId.parse(response.pspReference) ?? null;
  switch (String(response.resultCode)) {
    case 'Received':
    case 'Pending':
      return { kind: 'pending', paymentRef };
    case 'Authorised':
      return { kind: 'succeeded', paymentRef, amountPaise: response.amount?.value ?? amountPaise };
    case 'Refused':
    case 'Cancelled': {
      const { reading, detail } = refusalIn(response);
      if (reading === 'undecided') return { kind: 'pending', paymentRef };
      return { kind: 'failed', paymentRef, reason: reading, detail };
    }
    default:
      return null;
  }
}

export function createAdyenRail(settings: AdyenSettings, gateway: Gateway, now: () => Date): Rail {
  const checkout = { gateway, apiKey: settings.apiKey, url: settings.checkoutUrl };
  const recurring = { ...checkout, url: settings.recurringUrl };
  const payments = connect<PaymentsApi>(checkout, 'checkout/paymentsApi', 'PaymentsApi');
  const tokens = connect<TokensApi>(checkout, 'checkout/recurringApi', 'RecurringApi');
  const refunds = connect<ModificationsApi>(
    checkout,
    'checkout/modificationsApi',
    'ModificationsApi',
  );
  const notices = connect<RecurringApi>(recurring, 'recurring/recurringApi', 'RecurringApi');

  async function openRequest(
    request: PaymentRequest,
    idempotencyKey: string,
  ): Promise<Outcome<UpiRequest>> {
    const sent = await payments((api) => api.payments(request, { idempotencyKey }));
    if (sent.kind !== 'ok') return sent;
    if (['Refused', 'Error', 'Cancelled'].includes(String(sent.value.resultCode))) {
      return gateway.setback('refused', refusalIn(sent.value).detail);
    }
    const opened = readUpiRequest(sent.value.action ?? {}, now());
    return opened ? ok(opened) : gateway.unreadable();
  }

  return {
    name: 'upi',
    ...createWebhookReader(settings, now),
    ...(settings.onboarding && createOnboarding(settings.onboarding, settings.apiKey, gateway)),
    requestApproval: (proposal, form) =>
      openRequest(setUpRequest(proposal, form), proposal.requestId),
    requestPayment: (call, form) => openRequest(payRequest(call, form), call.payRequestId),

    // Adyen keeps nothing until the payer approves. A first request shows that it takes the terms.
    async register(proposal) {
      const trial = { ...proposal, requestId: trialRequestId(proposal.requestId) };
      const requested = await openRequest(setUpRequest(trial, 'qr'), trial.requestId);
      if (requested.kind !== 'ok') return requested;
      return ok({ mandateRef: shopperReferenceOf(proposal.mandateId), link: null, details: {} });
    },

    async findApprovals({ account, mandateRef }) {
      const sent = await tokens((api) => api.getTokensForStoredPaymentDetails(mandateRef, account));
      if (sent.kind !== 'ok') return sent;
      return ok(
        (sent.value.storedPaymentMethods ?? []).flatMap(({ id, type, mandate, createdAt }) => {
          if (!id || (mandate?.status ?? 'active').toLowerCase() !== 'active') return [];
          // Without its time it counts as given before the deadline, after which our page opens none.
          const at = (createdAt ?? new Date(0)).toISOString();
          const details = detailsOfToken(type);
          return { kind: 'approved' as const, account, at, mandateRef, token: id, details };
        }),
      );
    },

    async notify(call) {
      if (call.noticeNo > MAX_UPI_NOTICES) {
        return {
          kind: 'refused',
          detail: `A UPI mandate takes ${MAX_UPI_NOTICES} notices at most`,
        };
      }
      const request = noticeRequest(call);
      // With the date in the key, the answer for one date can never pass for another's notice.
      const idempotencyKey = `${request.reference}-${call.billingDate}`;
      const options: CallOptions = { idempotencyKey, sendBy: call.sendBy };
      const sent = await notices((api) => api.notifyShopper(request, options));
      if (sent.kind !== 'ok') return sent;
      const { resultCode, shopperNotificationReference: noticeRef, message } = sent.value;
      if (resultCode === 'Success' && noticeRef) return ok(String(noticeRef));
      if (resultCode === 'Refused') return gateway.setback('refused', String(message ?? 'Refused'));
      return gateway.unreadable();
    },

    async charge(call) {
      const options: CallOptions = { idempotencyKey: call.attemptRef, sendBy: call.sendBy };
      const sent = await payments((api) =>
        postPlain<PaymentResponse>(api, '/payments', debitRequest(call), options),
      );
      // It may not be sent again, so only a webhook or the operator can tell what became of it.
      if (sent.kind === 'unknown' && sent.final) return { kind: 'pending', paymentRef: null };
      if (sent.kind !== 'ok') return sent;
      return (
        readPayment(sent.value, call.amountPaise) ??
        gateway.setback('unknown', `Adyen's result was ${sent.value.resultCode ?? 'missing'}`)
      );
    },

    async refund(call) {
      const request = refundRequest(call);
      const options: CallOptions = { idempotencyKey: request.reference, sendBy: call.sendBy };
      const sent = await refunds((api) =>
        api.refundCapturedPayment(call.paymentRef, request, options),
      );
      if (sent.kind !== 'ok') return sent;
      return String(sent.value.status) === 'received' ? { kind: 'pending' } : gateway.unreadable();
    },

    async cancel({ token, mandateRef, account }) {
      // An open request cannot be withdrawn. It runs out within minutes.
      if (!token) return ok(null);
      const sent = await tokens((api) =>
        api.deleteTokenForStoredPaymentDetails(token, mandateRef, account),
      );
      const gone = sent.kind === 'ok' || (sent.kind === 'refused' && TOKEN_GONE.test(sent.detail));
      return gone ? ok(null) : sent;
    },
  };
}
