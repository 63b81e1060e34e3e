import * as z from 'zod/mini';
import { endOfDay } from '../../../domain/calendar';
import type { RailEvent } from '../../../domain/rail-events';
import { ok } from '../gateway';
import { providerId, webLink } from '../json';
import { asciiName, plainName } from '../names';
import type { MandateProposal, Outcome, Rail, RegisteredMandate, Registration } from '../rail';
import type { Meaning } from '../webhook-parts';
import type { Api } from './api';
import { Invoice, listOf, Payment, readToken, seconds, Token, tokenOf } from './entities';

/** Razorpay registers no lower cap. The exact amount is kept to by our own guard. */
const LEAST_CAP_PAISE = 500;

const Link = z.object({
  id: providerId,
  customer_id: providerId,
  short_url: webLink,
});
const Deleted = z.object({ deleted: z.literal(true) });
const Tokens = listOf(Token);

const TOKEN_GONE = /does not exist|no db records|token.* (not found|already)/i;

async function register(api: Api, proposal: MandateProposal): Promise<Outcome<Registration>> {
  const { payer } = proposal;
  if (!payer.email) return { kind: 'refused', detail: "eNACH needs the customer's email address" };
  const made = await api({
    method: 'POST',
    path: '/v1/subscription_registration/auth_links',
    account: proposal.account,
    body: {
      type: 'link',
      amount: 0,
      currency: 'INR',
      description: `Automatic payments to ${plainName(proposal.businessName, 200) || 'the merchant'}`,
      customer: {
        // Only a label: the payer types the account holder's name on Razorpay's page.
        name: asciiName(payer.name, 50)?.padEnd(3, '.') ?? 'Customer',
        email: payer.email,
        contact: payer.mobile,
      },
      subscription_registration: {
        method: 'emandate',
        max_amount: Math.max(proposal.maxAmountPaise, LEAST_CAP_PAISE),
        expire_at: seconds(endOfDay(proposal.validUntil)) - 1,
      },
      expire_by: seconds(proposal.approveBy),
      receipt: proposal.requestId,
      notes: { mandate: proposal.mandateId },
      // The merchant shares the link, so one whose reply was lost reaches nobody and just expires.
      sms_notify: false,
      email_notify: false,
    },
    reply: Link,
  });
  if (made.kind !== 'ok') return made;
  const { id, short_url, customer_id } = made.value;
  return ok({ mandateRef: id, link: short_url, details: { customerId: customer_id } });
}

/** The link's status, and the token that the payer has made through it. */
async function readLink(
  api: Api,
  { account, mandateRef }: RegisteredMandate,
): Promise<Outcome<{ status: string; token?: string }>> {
  const path = `/v1/invoices/${mandateRef}`;
  const invoice = await api({ method: 'GET', path, account, reply: Invoice });
  if (invoice.kind !== 'ok') return invoice;
  const { status, payment_id: id } = invoice.value;
  if (!id) return ok({ status });
  const payment = await api({ method: 'GET', path: `/v1/payments/${id}`, account, reply: Payment });
  return payment.kind === 'ok' ? ok({ status, token: tokenOf(payment.value) }) : payment;
}

const tokensPath = ({ details }: RegisteredMandate): string =>
  `/v1/customers/${details.customerId}/tokens`;

/** Razorpay's list leaves out expired and unused tokens, so a missing one tells nothing. */
export async function findToken(
  api: Api,
  mandate: RegisteredMandate,
  token: string,
): Promise<Outcome<Token | undefined>> {
  const { account } = mandate;
  const listed = await api({ method: 'GET', path: tokensPath(mandate), account, reply: Tokens });
  return listed.kind === 'ok' ? ok(listed.value.items.find(({ id }) => id === token)) : listed;
}

async function poll(
  api: Api,
  mandate: RegisteredMandate,
  at: string,
): Promise<Outcome<RailEvent[]>> {
  const { account, mandateRef } = mandate;
  const link = mandate.token ? ok({ token: mandate.token }) : await readLink(api, mandate);
  if (link.kind !== 'ok') return link;
  const { token } = link.value;
  if (!token) return ok([]);

  const found = await findToken(api, mandate, token);
  if (found.kind !== 'ok') return found;
  const meanings: Meaning[] = [{ kind: 'payer_finished', mandateRef, token }];
  const held = found.value;
  if (held) meanings.push(readToken(held, held.recurring_details?.status, { mandateRef, at }));
  return ok(
    meanings.filter(({ kind }) => kind !== 'ignored').map((one) => ({ account, at, ...one })),
  );
}

async function cancel(api: Api, mandate: RegisteredMandate): Promise<Outcome<null>> {
  const { account, mandateRef, token } = mandate;
  if (token) {
    const path = `${tokensPath(mandate)}/${token}`;
    const sent = await api({ method: 'DELETE', path, account, reply: Deleted });
    const gone = sent.kind === 'ok' || (sent.kind === 'refused' && TOKEN_GONE.test(sent.detail));
    return gone ? ok(null) : sent;
  }

  const path = `/v1/invoices/${mandateRef}/cancel`;
  const sent = await api({ method: 'POST', path, account, reply: Invoice });
  if (sent.kind !== 'refused') return sent.kind === 'ok' ? ok(null) : sent;

  // Only an open link can be cancelled. This one has ended, or the payer got there first.
  const link = await readLink(api, mandate);
  if (link.kind !== 'ok') return link;
  if (link.value.token) return cancel(api, { ...mandate, token: link.value.token });
  return ['cancelled', 'expired'].includes(link.value.status) ? ok(null) : sent;
}

export function createMandates(
  api: Api,
  now: () => Date,
): Pick<Rail, 'register' | 'pollApproval' | 'cancel'> {
  return {
    register: (proposal) => register(api, proposal),
    pollApproval: (mandate) => poll(api, mandate, now().toISOString()),
    cancel: (mandate) => cancel(api, mandate),
  };
}
