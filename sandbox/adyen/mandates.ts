import { z } from 'zod';
import type { SetupRequest, Token, Webhook } from '../books/records';
import { isLive } from '../debit-rules';
import type { Failure } from '../failures';
import { type Answer, type Call, enforce, readBody, Refusal, reply } from '../protocol';
import { DAY_MS, indianDay, iso, startOfIndianDay } from '../time';
import { approveToken, inScriptedOrder, revokeToken, type TokenTerms } from '../tokens';
import type { World } from '../world';
import { amountFrom, CONTRACT_NOT_FOUND, paymentFields } from './fields';
import { awaitPayer, MAX_UPI_PAISE, refuseRequest, upiMethod } from './upi-request';
import { authorisationWebhook, type PaymentItem, tokenWebhook } from './webhooks';

const MIN_REFUNDED_CHECK_PAISE = 200;

const setupSchema = z.object({
  ...paymentFields,
  amount: amountFrom(0),
  additionalAmount: amountFrom(MIN_REFUNDED_CHECK_PAISE).optional(),
  paymentMethod: upiMethod,
  storePaymentMethod: z.literal(true),
  shopperInteraction: z.literal('Ecommerce'),
  mandate: z.object({
    amount: z
      .string()
      .regex(/^[1-9]\d*$/)
      .transform(Number)
      .pipe(z.number().max(MAX_UPI_PAISE)),
    amountRule: z.literal('max', 'only max is simulated'),
    frequency: z.literal('adhoc', 'only adhoc is simulated'),
    endsAt: z.iso.date(),
    remarks: z.string().regex(/^[A-Za-z0-9 ]{1,20}$/, 'must be 1 to 20 letters, digits or spaces'),
  }),
});

type Setup = z.infer<typeof setupSchema>;

function termsInUri({ mandate }: Setup, now: number): Record<string, string> {
  const compact = (day: string): string => day.split('-').reverse().join('');
  return {
    pn: mandate.remarks,
    amrule: 'MAX',
    recur: 'ASPRESENTED',
    validitystart: compact(indianDay(now)),
    validityend: compact(mandate.endsAt),
    txnType: 'CREATE',
  };
}

export function requestMandate(world: World, call: Call): Answer {
  const setup = readBody(call, setupSchema);
  const { mandate, amount, paymentMethod } = setup;
  const now = world.now();
  const endsAt = startOfIndianDay(mandate.endsAt) + DAY_MS - 1;
  enforce(
    amount.value > 0 || setup.additionalAmount,
    'no_first_charge',
    'A mandate needs a first charge or an additionalAmount.',
  );
  enforce(amount.value <= mandate.amount, 'above_cap', 'The first charge is above mandate.amount.');
  enforce(endsAt >= now, 'past_end_date', 'mandate.endsAt is in the past.');

  const pspReference = world.newReference();
  const names = { pspReference, merchantReference: setup.reference };
  if (world.behaviour.mandates === 'refuse') return refuseRequest(names);

  world.books.setupRequests.put(pspReference, {
    pspReference,
    reference: setup.reference,
    shopperReference: setup.shopperReference,
    account: setup.merchantAccount,
    method: paymentMethod.type,
    firstChargePaise: amount.value,
    capPaise: mandate.amount,
    endsAt,
    approved: false,
  });
  const terms = termsInUri(setup, now);
  return awaitPayer(
    names,
    paymentMethod,
    { path: 'mandate', amountPaise: mandate.amount, terms },
    now,
  );
}

export function findToken(world: World, id: string, account: unknown, shopper: unknown): Token {
  const token = world.books.tokens.get(id);
  enforce(
    token && token.account === account && token.mandateRef === shopper,
    'unknown_token',
    'Contract not found',
    CONTRACT_NOT_FOUND,
  );
  return token;
}

export function listTokens(world: World, { query }: Call): Answer {
  if (world.behaviour.mandates === 'unreachable') return 'unreachable';
  const merchantAccount = query.get('merchantAccount');
  const shopperReference = query.get('shopperReference') ?? '';
  const storedPaymentMethods = world.books.tokens
    .group(shopperReference)
    .filter((token) => token.account === merchantAccount && isLive(token))
    .map(({ id, method, at }) => ({ id, type: method, shopperReference, createdAt: iso(at) }));
  return reply({ merchantAccount, shopperReference, storedPaymentMethods });
}

export function deleteToken(world: World, { query }: Call, id: string): Answer {
  if (world.behaviour.mandates === 'unreachable') return 'unreachable';
  const token = findToken(world, id, query.get('merchantAccount'), query.get('shopperReference'));
  if (!isLive(token)) throw new Refusal(null, 'Contract not found', CONTRACT_NOT_FOUND);
  world.books.tokens.update(id, { status: 'cancelled' });
  world.send([tokenWebhook(world, token, 'disabled', world.now())]);
  return { status: 204, headers: {}, body: '' };
}

/** The newest request that is not approved; failing that, the newest asked again. */
export function openRequest(world: World, shopperReference: string): SetupRequest | undefined {
  const requests = world.books.setupRequests.group(shopperReference);
  const newest = requests.at(-1);
  return (
    requests.findLast((request) => !request.approved) ??
    (newest && { ...newest, pspReference: world.newReference() })
  );
}

function termsOf(world: World, request: SetupRequest): TokenTerms {
  const { shopperReference: mandateRef, account, method, capPaise, endsAt } = request;
  const id = world.newReference();
  return { id, mandateRef, account, method, customerId: null, capPaise, endsAt };
}

export function setupItem(request: SetupRequest, token?: Token): PaymentItem {
  return {
    pspReference: request.pspReference,
    merchantAccountCode: request.account,
    merchantReference: request.reference,
    amount: { currency: 'INR', value: request.firstChargePaise },
    paymentMethod: request.method,
    additionalData: {
      shopperReference: request.shopperReference,
      'recurring.shopperReference': request.shopperReference,
      ...(token && { 'tokenization.storedPaymentMethodId': token.id }),
    },
  };
}

export function approveRequest(world: World, request: SetupRequest, at: number): Webhook[] {
  world.books.setupRequests.put(request.pspReference, { ...request, approved: true });
  const token = approveToken(world, termsOf(world, request), 'active');
  return inScriptedOrder(
    world,
    [authorisationWebhook(setupItem(request, token), null, at)],
    [tokenWebhook(world, token, 'created', at)],
  );
}

/** Each try that fails is a payment of its own. */
export function declineRequest(
  world: World,
  request: SetupRequest,
  failure: Failure,
  at: number,
): Webhook[] {
  const item = { ...setupItem(request), pspReference: world.newReference() };
  return [authorisationWebhook(item, failure, at)];
}

export function revokeMandate(world: World, request: SetupRequest, at: number): Webhook[] {
  return [tokenWebhook(world, revokeToken(world, termsOf(world, request)), 'disabled', at)];
}
