// What the payer, the bank and the clock do to a registration link.
import type { Invoice, RazorpayPayment, Token, Webhook } from '../books/records';
import { isLive } from '../debit-rules';
import type { FailureName } from '../failures';
import { HOUR_MS } from '../time';
import { approveToken, inScriptedOrder, revokeToken, type TokenTerms } from '../tokens';
import type { World } from '../world';
import {
  captureWebhooks,
  invoiceEntity,
  orderEntity,
  paymentEntity,
  tokenWebhooks,
  webhook,
} from './entities';

function termsOf(world: World, invoice: Invoice): TokenTerms {
  const { id: mandateRef, account, customerId, capPaise, endsAt } = invoice;
  const id = world.newId('token');
  return { id, mandateRef, account, method: 'emandate', customerId, capPaise, endsAt };
}

function bookPayment(
  world: World,
  invoice: Invoice,
  { tokenId, failure, at }: Pick<RazorpayPayment, 'tokenId' | 'failure' | 'at'>,
): RazorpayPayment {
  const { account, orderId, customerId, customer, notes } = invoice;
  const id = world.newId('pay');
  return world.books.payments.put(id, {
    id,
    account,
    orderId,
    invoiceId: invoice.id,
    tokenId,
    customerId,
    email: customer.email,
    contact: customer.contact,
    amountPaise: 0,
    notes,
    status: failure ? 'failed' : 'captured',
    failure,
    at,
  });
}

/** One try at the bank's page fails, and the link stays open. */
export function failTry(
  world: World,
  invoice: Invoice,
  failure: FailureName,
  at: number,
): Webhook[] {
  const payment = bookPayment(world, invoice, { tokenId: world.newId('token'), failure, at });
  const payload = { payment: { entity: paymentEntity(world, payment) } };
  return [webhook(world, invoice.account, 'payment.failed', payload, at)];
}

/** The ₹0 payment, which alone ties a token to its link. */
function payLink(world: World, invoice: Invoice, token: Token, at: number): Webhook[] {
  const { invoices, orders } = world.books;
  const { account, orderId } = invoice;
  const payment = bookPayment(world, invoice, { tokenId: token.id, failure: null, at });
  const paid = invoices.update(invoice.id, {
    status: 'paid',
    paymentId: invoice.paymentId ?? payment.id,
  });
  const payload = {
    payment: { entity: paymentEntity(world, payment) },
    order: { entity: orderEntity(world, orders.require(orderId)) },
    invoice: { entity: invoiceEntity(world, paid) },
  };
  return [
    ...captureWebhooks(world, payment, at),
    webhook(world, account, 'invoice.paid', payload, at),
  ];
}

export function approveLink(world: World, invoice: Invoice, at: number): Webhook[] {
  const delayMs = Math.round(world.behaviour.bankDelayHours * HOUR_MS);
  const token = approveToken(world, termsOf(world, invoice), delayMs > 0 ? 'pending' : 'active');
  const paid = payLink(world, invoice, token, at);
  if (delayMs === 0) {
    return inScriptedOrder(world, paid, tokenWebhooks(world, { ...token, status: 'active' }, at));
  }
  world.agenda.add({ kind: 'confirm_token', token: token.id }, world.now() + delayMs);
  return paid;
}

/**
 * A failed ₹0 payment leaves the link open, so the only final no is a rejected token. One that the
 * bank has already confirmed is reported as asked, and stays confirmed.
 */
export function declineLink(world: World, invoice: Invoice, reason: string, at: number): Webhook[] {
  const { tokens } = world.books;
  const live = tokens.group(invoice.id).findLast(isLive);
  const token = live ?? approveToken(world, termsOf(world, invoice), 'rejected');
  if (token.status === 'pending') tokens.update(token.id, { status: 'rejected' });
  const paid = live ? [] : payLink(world, invoice, token, at);
  const rejected = tokenWebhooks(world, { ...token, status: 'rejected' }, at, reason);
  return inScriptedOrder(world, paid, rejected);
}

export function revokeLink(world: World, invoice: Invoice, at: number): Webhook[] {
  const token = revokeToken(world, termsOf(world, invoice));
  return tokenWebhooks(world, { ...token, status: 'revoked' }, at);
}

export function confirmToken(world: World, id: string, at: number): Webhook[] {
  const { tokens } = world.books;
  if (tokens.require(id).status !== 'pending') return [];
  return tokenWebhooks(world, tokens.update(id, { status: 'active' }), at);
}

export function expireLink(world: World, id: string, at: number): Webhook[] {
  const { invoices } = world.books;
  if (invoices.require(id).status !== 'issued') return [];
  const expired = invoices.update(id, { status: 'expired' });
  const payload = { invoice: { entity: invoiceEntity(world, expired) } };
  return [webhook(world, expired.account, 'invoice.expired', payload, at)];
}

export interface LinkSummary {
  business: string | null;
  payer: string;
  description: string;
  capPaise: number;
  endsAt: number;
  state: Exclude<Invoice['status'], 'paid'> | Token['status'];
}

/** What the payer's bank would show about a link. */
export function summariseLink(world: World, id: string): LinkSummary | null {
  const { invoices, tokens, razorpayAccounts } = world.books;
  const invoice = invoices.get(id);
  if (!invoice) return null;
  const { status, description, capPaise, endsAt } = invoice;
  return {
    business: razorpayAccounts.get(invoice.account)?.name ?? null,
    payer: invoice.customer.name,
    description,
    capPaise,
    endsAt,
    state: status === 'paid' ? (tokens.group(id)[0]?.status ?? 'pending') : status,
  };
}
