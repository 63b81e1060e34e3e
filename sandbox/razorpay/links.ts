// The merchant's calls about a registration link and its token.
import { z } from 'zod';
import { groupName } from '../books/books';
import { isLive } from '../debit-rules';
import {
  type Answer,
  type Call,
  enforce,
  type Handler,
  readBody,
  Refusal,
  reply,
} from '../protocol';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { World } from '../world';
import { collection, invoiceEntity, tokenEntity, tokenWebhooks } from './entities';
import { accountOf, contact, currency, email, findOwn, NO_SUCH_ID, notes, receipt } from './fields';

const MIN_CAP_PAISE = 5_00;
const MAX_CAP_PAISE = 1_00_00_000_00;
const MIN_LINK_LIFE_MS = 15 * MINUTE_MS;
const MAX_MANDATE_LIFE_MS = 40 * 365.25 * DAY_MS;

const unixTime = z.int().transform((seconds) => seconds * SECOND_MS);

const linkSchema = z.object({
  customer: z.object({ name: z.string().min(1), email, contact }),
  type: z.literal('link'),
  amount: z.literal(0),
  currency,
  description: z.string().min(1).max(2048),
  subscription_registration: z.object({
    method: z.literal('emandate'),
    max_amount: z.int().min(MIN_CAP_PAISE).max(MAX_CAP_PAISE),
    expire_at: unixTime,
  }),
  expire_by: unixTime.optional(),
  receipt,
  notes,
});

function createLink(world: World, call: Call): Answer {
  if (world.behaviour.mandates === 'unreachable') return 'unreachable';
  const account = accountOf(call);
  const { customer, subscription_registration: terms, ...link } = readBody(call, linkSchema);
  const at = world.now();
  const expireBy = link.expire_by ?? null;
  enforce(
    expireBy === null || expireBy - at >= MIN_LINK_LIFE_MS,
    'link_expiry',
    'expire_by should be at least 15 minutes after the current time.',
  );
  enforce(
    terms.expire_at > at && terms.expire_at - at <= MAX_MANDATE_LIFE_MS,
    'mandate_expiry',
    'expire_at should be within the next 40 years.',
  );
  if (world.behaviour.mandates === 'refuse') {
    throw new Refusal(null, 'Emandate is not enabled for this account.');
  }

  const { customerIds, orders, invoices } = world.books;
  // One person keeps one id across links, so it does not identify a mandate.
  const person = groupName(account, customer.contact, customer.email);
  const customerId = customerIds.get(person) ?? customerIds.put(person, world.newId('cust'));
  const id = world.newId('inv');
  const orderId = world.newId('order');
  orders.put(orderId, { id: orderId, account, amountPaise: 0, receipt: null, notes: {}, at });
  const invoice = invoices.put(id, {
    id,
    account,
    customerId,
    customer,
    orderId,
    paymentId: null,
    description: link.description,
    receipt: link.receipt ?? null,
    notes: link.notes,
    capPaise: terms.max_amount,
    endsAt: terms.expire_at,
    expireBy,
    status: 'issued',
    at,
  });
  if (expireBy) world.agenda.add({ kind: 'expire_invoice', invoiceId: id }, expireBy);
  return reply(invoiceEntity(world, invoice));
}

function cancelLink(world: World, call: Call, id: string): Answer {
  if (world.behaviour.mandates === 'unreachable') return 'unreachable';
  const { status } = findOwn(world.books.invoices, call, id);
  // No violation: the payer or the clock may have got there first.
  if (status !== 'issued') {
    throw new Refusal(null, `Operation not allowed for Invoice in ${status} status.`);
  }
  return reply(invoiceEntity(world, world.books.invoices.update(id, { status: 'cancelled' })));
}

function deleteToken(world: World, call: Call, customerId: string, id: string): Answer {
  if (world.behaviour.mandates === 'unreachable') return 'unreachable';
  const token = findOwn(world.books.tokens, call, id);
  enforce(token.customerId === customerId, 'unknown_token', NO_SUCH_ID);
  if (!isLive(token)) throw new Refusal(null, NO_SUCH_ID);
  const cancelled = world.books.tokens.update(id, { status: 'cancelled' });
  world.send(tokenWebhooks(world, cancelled, world.now()));
  return reply({ deleted: true });
}

function listTokens(world: World, call: Call, customerId: string): Answer {
  const account = accountOf(call);
  const now = world.now();
  const shown = world.books.tokens
    .group(customerId)
    .filter((token) => token.account === account && token.status !== 'cancelled')
    .filter((token) => token.endsAt >= now);
  return reply(collection(shown.reverse().map((token) => tokenEntity(token))));
}

export const linkRoutes: Record<string, Handler> = {
  'POST /v1/subscription_registration/auth_links': createLink,
  'POST /v1/invoices/:id/cancel': cancelLink,
  'GET /v1/invoices/:id': (world, call, id) =>
    reply(invoiceEntity(world, findOwn(world.books.invoices, call, id))),
  'GET /v1/invoices': (world, call) => {
    const found = world.books.invoices.group(groupName(accountOf(call), call.query.get('receipt')));
    return reply(collection(found.reverse().map((invoice) => invoiceEntity(world, invoice))));
  },
  'GET /v1/customers/:id/tokens': listTokens,
  'DELETE /v1/customers/:id/tokens/:token': deleteToken,
};
