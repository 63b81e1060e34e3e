import type { PaymentRefundRequest } from '@adyen/api-library/lib/src/typings/checkout/paymentRefundRequest';
import type { PaymentRequest } from '@adyen/api-library/lib/src/typings/checkout/paymentRequest';
import type { NotifyShopperRequest } from '@adyen/api-library/lib/src/typings/recurring/notifyShopperRequest';
import { SET_UP_CHARGE_PAISE } from '../../../domain/money';
import type { UpiForm } from '../../../domain/upi';
import { asciiName } from '../names';
import type { ChargeCall, MandateProposal, NoticeCall, PayCall, RefundCall } from '../rail';
import {
  noticeReference,
  payReference,
  refundReference,
  sequenceNumber,
  setUpReference,
  shopperReferenceOf,
} from './references';

// The casts stand for the library's enums, whose values would have to be imported at start-up.

const MAX_REMARKS_LENGTH = 20;

const inRupees = (value: number): PaymentRequest['amount'] => ({ currency: 'INR', value });

function upiMethod(form: UpiForm): object {
  return form === 'qr' || form === 'intent'
    ? { type: `upi_${form}` }
    : { type: 'upi_intent', appId: form };
}

export function setUpRequest(proposal: MandateProposal, form: UpiForm): PaymentRequest {
  return {
    merchantAccount: proposal.account,
    reference: setUpReference(proposal.mandateId, proposal.requestId),
    shopperReference: shopperReferenceOf(proposal.mandateId),
    countryCode: 'IN',
    returnUrl: proposal.returnUrl,
    amount: inRupees(0),
    additionalAmount: inRupees(SET_UP_CHARGE_PAISE),
    paymentMethod: upiMethod(form),
    storePaymentMethod: true,
    shopperInteraction: 'Ecommerce',
    recurringProcessingModel: 'UnscheduledCardOnFile',
    // The schedule is ours, so every mandate is "as presented, up to a cap".
    mandate: {
      amount: String(Math.max(proposal.maxAmountPaise, SET_UP_CHARGE_PAISE)),
      amountRule: 'max',
      frequency: 'adhoc',
      endsAt: proposal.validUntil,
      remarks: asciiName(proposal.businessName, MAX_REMARKS_LENGTH) ?? 'UPI Autopay',
    },
  } as PaymentRequest;
}

export function noticeRequest(call: NoticeCall): NotifyShopperRequest {
  return {
    merchantAccount: call.mandate.account,
    reference: noticeReference(call.attemptRef),
    shopperReference: call.mandate.mandateRef,
    storedPaymentMethodId: call.mandate.token,
    amount: inRupees(call.amountPaise),
    billingDate: call.billingDate,
    billingSequenceNumber: sequenceNumber(call.noticeNo),
  };
}

/** Its fields are in the library's order, so that the body is the one that the library would send. */
export function debitRequest(call: ChargeCall): PaymentRequest {
  return {
    amount: inRupees(call.amountPaise),
    countryCode: 'IN',
    merchantAccount: call.mandate.account,
    paymentMethod: {
      billingSequenceNumber: sequenceNumber(call.noticeNo),
      shopperNotificationReference: call.noticeRef,
      storedPaymentMethodId: call.mandate.token,
      type: call.mandate.details.upiType ?? 'upi_qr',
    },
    recurringProcessingModel: 'UnscheduledCardOnFile',
    reference: call.attemptRef,
    returnUrl: call.returnUrl,
    shopperInteraction: 'ContAuth',
    shopperReference: call.mandate.mandateRef,
  } as PaymentRequest;
}

export function payRequest(call: PayCall, form: UpiForm): PaymentRequest {
  return {
    merchantAccount: call.account,
    reference: payReference(call.payRequestId),
    // Names the mandate in Adyen's reports, in the only characters that its acquirer takes.
    shopperReference: call.mandateRef.replace(/[^A-Za-z0-9]/g, ''),
    countryCode: 'IN',
    returnUrl: call.returnUrl,
    amount: inRupees(call.amountPaise),
    paymentMethod: upiMethod(form),
    shopperInteraction: 'Ecommerce',
  } as PaymentRequest;
}

export function refundRequest(call: RefundCall): PaymentRefundRequest {
  return {
    merchantAccount: call.account,
    reference: refundReference(call.refundId),
    amount: inRupees(call.amountPaise),
  };
}
