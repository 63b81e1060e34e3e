// Scripted events and delayed tasks, passed to the provider whose record they name.
import { decideDebit } from './adyen/debits';
import { decideLinkPayment } from './adyen/link-payments';
import { approveRequest, declineRequest, openRequest, revokeMandate } from './adyen/mandates';
import { decideMerchant } from './adyen/onboarding';
import { chargeBack, decideAdyenRefund } from './adyen/refunds';
import type { Task, Webhook } from './books/records';
import { type Failure, type FailureName, FAILURES, isFailureName } from './failures';
import { decidePayment } from './razorpay/debits';
import { decideAccount } from './razorpay/onboarding';
import { decideRazorpayRefund, dispute } from './razorpay/refunds';
import {
  approveLink,
  confirmToken,
  declineLink,
  expireLink,
  failTry,
  revokeLink,
} from './razorpay/registration';
import { bookChargeback, bookWin } from './refund-rules';
import { readInstant, type SentEvent, type TestEvent } from './script';
import type { World } from './world';

const DEFAULT_REJECTION = 'The documents could not be verified.';
const DEFAULT_DISPUTE = 'The payer does not recognise this debit.';

/** A reason that is none of ours becomes the bank's own words. */
function declineFor(reason = 'payer_declined'): Failure {
  if (isFailureName(reason)) return FAILURES[reason];
  const { adyen, razorpay } = FAILURES.payer_declined;
  return { adyen, upi: `ZA : ${reason}`, razorpay: { ...razorpay, description: reason } };
}

const failureOf = ({ reason }: TestEvent, otherwise: FailureName): FailureName =>
  isFailureName(reason) ? reason : otherwise;

function mandateEvent(world: World, event: TestEvent, at: number): Webhook[] | undefined {
  const { type, providerRef, reason } = event;
  const invoice = world.books.invoices.get(providerRef);
  if (invoice) {
    if (type === 'authorised') return approveLink(world, invoice, at);
    if (type === 'revoked') return revokeLink(world, invoice, at);
    if (type === 'approval_failed')
      return failTry(world, invoice, failureOf(event, 'wrong_pin'), at);
    return declineLink(world, invoice, declineFor(reason).razorpay.description, at);
  }
  const request = openRequest(world, providerRef);
  if (!request) return undefined;
  if (type === 'authorised') return approveRequest(world, request, at);
  if (type === 'revoked') return revokeMandate(world, request, at);
  const failure =
    type === 'declined' ? declineFor(reason) : FAILURES[failureOf(event, 'wrong_pin')];
  return declineRequest(world, request, failure, at);
}

const isEnach = (world: World, paymentRef: string): boolean =>
  world.books.payments.get(paymentRef) !== undefined;

function chargebackEvent(world: World, event: TestEvent, at: number): Webhook[] | undefined {
  const { providerRef, reason = DEFAULT_DISPUTE } = event;
  const taken = world.books.charges.get(providerRef) ?? world.books.linkPayments.get(providerRef);
  if (!taken) return undefined;
  const chargeback =
    event.type === 'chargeback'
      ? bookChargeback(world, taken, event.amountPaise)
      : bookWin(world, providerRef);
  return (
    chargeback &&
    (isEnach(world, providerRef) ? dispute : chargeBack)(world, chargeback, reason, at)
  );
}

/** It names a payment, and decides that payment's latest refund. */
function refundEvent(
  world: World,
  { type, providerRef }: TestEvent,
  at: number,
): Webhook[] | undefined {
  const refund = world.books.refunds.group(providerRef).at(-1);
  const decide = isEnach(world, providerRef) ? decideRazorpayRefund : decideAdyenRefund;
  return refund && decide(world, refund, type === 'refund_failed' ? 'failed' : 'succeeded', at);
}

function paymentEvent(world: World, event: TestEvent, at: number): Webhook[] | undefined {
  const { type, providerRef } = event;
  const charge = world.books.charges.get(providerRef);
  if (!charge) return undefined;
  const result = type === 'debit_succeeded' ? 'succeeded' : failureOf(event, 'insufficient_funds');
  return (isEnach(world, providerRef) ? decidePayment : decideDebit)(world, charge, result, at);
}

function applyEvent(world: World, event: TestEvent): Webhook[] | undefined {
  const { providerRef, reason: rejection = DEFAULT_REJECTION } = event;
  const at = event.at ? readInstant(event.at) : world.now();
  switch (event.type) {
    case 'authorised':
    case 'declined':
    case 'approval_failed':
    case 'revoked':
      return mandateEvent(world, event, at);
    case 'debit_succeeded':
    case 'debit_failed':
      return paymentEvent(world, event, at);
    case 'paid_by_link':
      return decideLinkPayment(world, providerRef, 'succeeded', at);
    case 'link_failed':
      return decideLinkPayment(world, providerRef, failureOf(event, 'wrong_pin'), at);
    case 'chargeback':
    case 'chargeback_won':
      return chargebackEvent(world, event, at);
    case 'refund_succeeded':
    case 'refund_failed':
      return refundEvent(world, event, at);
    case 'kyc_approved':
      return decideMerchant(world, providerRef, null, at);
    case 'kyc_rejected':
      return decideMerchant(world, providerRef, rejection, at);
    case 'enach_approved':
      return decideAccount(world, providerRef, null, at);
    case 'enach_rejected':
      return decideAccount(world, providerRef, rejection, at, event.fields);
  }
}

/** Null if no provider knows the reference as what this type of event is about. */
export function sendEvent(world: World, event: TestEvent): SentEvent | null {
  const { sentEvents } = world.books;
  const id = event.id ?? world.newId('test');
  const earlier = sentEvents.get(id);
  const webhooks = earlier ? [...earlier] : applyEvent(world, event);
  if (!webhooks) return null;
  if (!earlier) sentEvents.put(id, webhooks);
  world.send(webhooks);
  return { id, webhooks: webhooks.length };
}

export function performTask(world: World, task: Task, at: number): Webhook[] {
  switch (task.kind) {
    case 'confirm_token':
      return confirmToken(world, task.token, at);
    case 'expire_invoice':
      return expireLink(world, task.invoiceId, at);
    case 'decide_payment': {
      const charge = world.books.charges.require(task.paymentRef);
      return charge.status === 'pending' ? decidePayment(world, charge, task.result, at) : [];
    }
  }
}
