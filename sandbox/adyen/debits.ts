import { z } from 'zod';
import { groupName } from '../books/books';
import type { Charge, Notice, Token, Webhook } from '../books/records';
import {
  bookResult,
  enforceNotice,
  enforceTerms,
  MIN_DEBIT_PAISE,
  NOTICE_LEAD_MS,
  openCharge,
  resultWebhookDelayMs,
  scriptedResult,
} from '../debit-rules';
import { FAILURES, type PaymentResult } from '../failures';
import { type Answer, type Call, enforce, readBody, Refusal, reply } from '../protocol';
import { HOUR_MS, indianDay, iso, isPeakHour, startOfIndianDay } from '../time';
import type { World } from '../world';
import { amountFrom, CONTRACT_NOT_FOUND, paymentFields, shopperFields, upiType } from './fields';
import { findToken } from './mandates';
import { authorisationWebhook, type PaymentItem } from './webhooks';

/** One attempt and three retries. */
const MAX_DEBITS_PER_NOTICE = 4;

const billingSequenceNumber = z
  .string()
  .refine((text) => /^\d{1,3}$/.test(text) && Number(text) > 1, 'must be from 2 to 999');

const noticeSchema = z.object({
  ...shopperFields,
  amount: amountFrom(MIN_DEBIT_PAISE),
  storedPaymentMethodId: z.string(),
  billingDate: z.iso.date(),
  billingSequenceNumber,
});

const debitSchema = z.object({
  ...paymentFields,
  amount: amountFrom(MIN_DEBIT_PAISE),
  paymentMethod: z.object({
    type: upiType,
    storedPaymentMethodId: z.string(),
    shopperNotificationReference: z.string(),
    billingSequenceNumber,
  }),
});

function enforceCallable(token: Token, now: number): void {
  enforce(
    token.status !== 'cancelled',
    'dead_token',
    `Contract not found: the token of ${token.mandateRef} was deleted.`,
    CONTRACT_NOT_FOUND,
  );
  enforce(!isPeakHour(now), 'peak_hours', `${iso(now)} is within NPCI's peak hours.`);
}

export function notifyShopper(world: World, call: Call): Answer {
  const body = readBody(call, noticeSchema);
  const { billingDate, billingSequenceNumber: sequence, storedPaymentMethodId, reference } = body;
  const { notices } = world.books;
  const now = world.now();
  const token = findToken(
    world,
    storedPaymentMethodId,
    body.merchantAccount,
    body.shopperReference,
  );
  enforceCallable(token, now);
  enforceTerms(token, body.amount.value, startOfIndianDay(billingDate));
  enforce(
    billingDate >= indianDay(now + NOTICE_LEAD_MS),
    'notice_lead',
    `${billingDate} ends less than 24 hours from now.`,
  );
  enforce(
    notices.group(groupName(token.id, Number(sequence))).length === 0,
    'sequence_reused',
    `${token.mandateRef} has already used billingSequenceNumber ${sequence}.`,
  );
  if (world.behaviour.notices === 'refuse') {
    throw new Refusal(null, "The shopper's bank did not accept the notification.");
  }

  const names = { pspReference: world.newReference(), reference, storedPaymentMethodId };
  if (token.status === 'revoked') {
    return reply({ ...names, resultCode: 'Refused', message: FAILURES.mandate_inactive.upi });
  }
  const id = world.newReference();
  notices.put(id, {
    id,
    mandateRef: token.mandateRef,
    amountPaise: body.amount.value,
    billingDate,
    token: token.id,
    sequence,
    at: now,
  });
  const message = 'Request processed successfully';
  return reply({ ...names, resultCode: 'Success', message, shopperNotificationReference: id });
}

function enforceRetryRules(world: World, notice: Notice, now: number): void {
  const earlier = world.books.charges.group(notice.id);
  const subject = `This notice for ${notice.mandateRef}`;
  enforce(
    earlier.every((charge) => charge.status === 'failed'),
    'notice_used',
    `${subject} already has a debit that is paid or pending.`,
  );
  enforce(
    earlier.length < MAX_DEBITS_PER_NOTICE && earlier.every(({ at }) => now - at >= HOUR_MS),
    'retry_limit',
    `${subject} allows three retries, an hour apart.`,
  );
}

export function debit(world: World, call: Call): Answer {
  const { paymentMethod, amount, reference, ...body } = readBody(call, debitSchema);
  const now = world.now();
  const tokenId = paymentMethod.storedPaymentMethodId;
  const token = findToken(world, tokenId, body.merchantAccount, body.shopperReference);
  enforceCallable(token, now);
  enforceTerms(token, amount.value, now);
  const notice = world.books.notices.get(paymentMethod.shopperNotificationReference);
  enforce(notice?.token === tokenId, 'no_notice', `${token.mandateRef} has no such notification.`);
  enforce(
    notice.sequence === paymentMethod.billingSequenceNumber,
    'sequence_mismatch',
    `The notice for ${token.mandateRef} had billingSequenceNumber ${notice.sequence}.`,
  );
  enforceNotice(notice, amount.value, now);
  enforceRetryRules(world, notice, now);

  const charge = openCharge(world, {
    paymentRef: world.newReference(),
    mandateRef: token.mandateRef,
    reference,
    token: tokenId,
    noticeId: notice.id,
    amountPaise: amount.value,
  });
  const names = { pspReference: charge.paymentRef, merchantReference: reference };
  if (token.status === 'revoked') {
    world.send(decideDebit(world, charge, 'mandate_inactive', now));
    const { adyen, upi } = FAILURES.mandate_inactive;
    return reply({
      ...names,
      resultCode: 'Refused',
      refusalReason: adyen.reason,
      refusalReasonCode: adyen.code,
      additionalData: { refusalReasonRaw: upi },
    });
  }
  const result = scriptedResult(world.behaviour);
  if (result) {
    world.send(decideDebit(world, charge, result, now), resultWebhookDelayMs(world.behaviour));
  }
  return reply({ ...names, resultCode: 'Received' });
}

export function debitItem(world: World, charge: Charge): PaymentItem {
  const token = world.books.tokens.require(charge.token);
  return {
    pspReference: charge.paymentRef,
    merchantAccountCode: token.account,
    merchantReference: charge.reference ?? '',
    amount: { currency: 'INR', value: charge.amountPaise },
    paymentMethod: token.method,
    additionalData: { shopperReference: charge.mandateRef },
  };
}

export function decideDebit(
  world: World,
  charge: Charge,
  result: PaymentResult,
  at: number,
): Webhook[] {
  bookResult(world, charge, result);
  const failure = result === 'succeeded' ? null : FAILURES[result];
  return [authorisationWebhook(debitItem(world, charge), failure, at)];
}
