// One-off UPI payments, which no mandate stands behind.
import { z } from 'zod';
import type { LinkPayment, Webhook } from '../books/records';
import { MIN_DEBIT_PAISE } from '../debit-rules';
import { FAILURES, type PaymentResult } from '../failures';
import { type Answer, type Call, enforce, readBody } from '../protocol';
import type { World } from '../world';
import { amountFrom, paymentFields, shopperFields } from './fields';
import { awaitPayer, MAX_UPI_PAISE, refuseRequest, upiMethod } from './upi-request';
import { authorisationWebhook, type PaymentItem } from './webhooks';

const paymentSchema = z.object({
  ...shopperFields,
  returnUrl: paymentFields.returnUrl,
  amount: amountFrom(MIN_DEBIT_PAISE),
  paymentMethod: upiMethod,
  storePaymentMethod: z.literal(false).optional(),
});

/** Adyen takes no underscore, so the id of an eNACH link arrives without its own. */
function mandateRefOf(world: World, shopperReference: string): string {
  return world.books.invoices.get(shopperReference.replace(/^inv/, 'inv_'))?.id ?? shopperReference;
}

export function requestPayment(world: World, call: Call): Answer {
  const { amount, paymentMethod, reference, shopperReference, ...body } = readBody(
    call,
    paymentSchema,
  );
  enforce(amount.value <= MAX_UPI_PAISE, 'above_upi_limit', 'The amount is above the UPI limit.');
  const names = { pspReference: world.newReference(), merchantReference: reference };
  if (world.behaviour.linkPayments === 'refuse') return refuseRequest(names);

  const { at, amountPaise } = world.books.linkPayments.put(names.pspReference, {
    paymentRef: names.pspReference,
    mandateRef: mandateRefOf(world, shopperReference),
    reference,
    account: body.merchantAccount,
    shopperReference,
    method: paymentMethod.type,
    amountPaise: amount.value,
    status: 'pending',
    at: world.now(),
  });
  return awaitPayer(names, paymentMethod, { path: 'pay', amountPaise }, at);
}

export function linkPaymentItem(payment: LinkPayment): PaymentItem {
  return {
    pspReference: payment.paymentRef,
    merchantAccountCode: payment.account,
    merchantReference: payment.reference,
    amount: { currency: 'INR', value: payment.amountPaise },
    paymentMethod: payment.method,
    additionalData: { shopperReference: payment.shopperReference },
  };
}

/**
 * `ref` is a payment's own, or a mandate's: then its newest open request is decided, however long
 * ago that expired. Undefined if there is none that has not been paid.
 */
export function decideLinkPayment(
  world: World,
  ref: string,
  result: PaymentResult,
  at: number,
): Webhook[] | undefined {
  const { linkPayments } = world.books;
  const payment =
    linkPayments.get(ref) ?? linkPayments.group(ref).findLast(({ status }) => status === 'pending');
  if (!payment || payment.status === 'succeeded') return undefined;
  const failure = result === 'succeeded' ? undefined : result;
  linkPayments.update(payment.paymentRef, { status: failure ? 'failed' : 'succeeded', failure });
  return [authorisationWebhook(linkPaymentItem(payment), failure ? FAILURES[failure] : null, at)];
}
