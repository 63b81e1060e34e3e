import { z } from 'zod';
import type { RazorpayAccount, Webhook } from '../books/records';
import { type Answer, type Call, enforce, type Handler, readBody, reply } from '../protocol';
import type { World } from '../world';
import { webhook } from './entities';
import { email, NO_SUCH_ID } from './fields';

const text = z.string().min(1);

const tradeSchema = z.object({
  category: text.refine(
    (name) => name !== 'others',
    'others lists no subcategory, and one is mandatory',
  ),
  subcategory: text.refine((name) => name !== 'others', 'there is no subcategory others'),
});

const accountSchema = z.object({
  email,
  phone: z.coerce.string().regex(/^\d{10}$/, 'must be ten digits'),
  legal_business_name: z.string().min(4).max(200),
  customer_facing_business_name: text.optional(),
  business_type: z.string().regex(/^[a-z_]+$/),
  contact_name: z.string().min(4).max(255),
  profile: tradeSchema.extend({
    addresses: z.object({
      registered: z.object({
        street1: text,
        street2: text,
        city: text,
        state: text,
        postal_code: z.coerce.string().regex(/^\d{6}$/),
        country: text,
      }),
    }),
  }),
  legal_info: z
    .object({
      pan: z
        .string()
        .regex(/^[A-Z]{3}[CHFATBJGL][A-Z]\d{4}[A-Z]$/, "must be a business's PAN")
        .optional(),
    })
    .optional(),
});

const stakeholderSchema = z.object({
  name: text,
  kyc: z
    .object({ pan: z.string().regex(/^[A-Z]{3}P[A-Z]\d{4}[A-Z]$/, "must be a person's PAN") })
    .optional(),
});

const productSchema = z.object({
  product_name: z.literal('payment_gateway'),
  tnc_accepted: z.literal(true),
  ip: text,
});

const settlementSchema = z.object({
  settlements: z.object({
    account_number: z.string().regex(/^[A-Za-z0-9]{5,35}$/),
    ifsc_code: z.string().regex(/^[A-Z]{4}0[A-Z0-9]{6}$/),
    beneficiary_name: text,
  }),
});

function pathsOf(value: unknown, path = ''): string[] {
  if (typeof value !== 'object' || value === null) return [path];
  return Object.entries(value).flatMap(([name, inner]) =>
    pathsOf(inner, path ? `${path}.${name}` : name),
  );
}

function readCorrection<Body>(
  call: Call,
  account: RazorpayAccount,
  schema: z.ZodType<Body>,
): Partial<Body> {
  const { status, queried } = account;
  enforce(status !== 'activated', 'account_locked', 'An activated account is locked.');
  if (!queried) return readBody(call, schema);
  const body = readBody(call, z.looseObject({}));
  const unasked = pathsOf(body).filter((path) => !queried.includes(path));
  enforce(
    unasked.length === 0,
    'field_not_asked',
    `Only fields requested for needs clarification are allowed for update, not ${unasked.join(', ')}.`,
  );
  return body as Partial<Body>;
}

const requirementsFor = (fields: string[], description?: string): object[] =>
  fields.map((field_reference) => ({
    field_reference,
    reason_code: 'needs_clarification',
    description,
  }));

function findAccount(world: World, id: string): RazorpayAccount {
  const account = world.books.razorpayAccounts.get(id);
  enforce(account, 'unknown_id', NO_SUCH_ID);
  return account;
}

function accountReply({ id, name }: RazorpayAccount): Answer {
  return reply({ id, type: 'standard', status: 'created', customer_facing_business_name: name });
}

function productReply(world: World, { id, productId, status, queried }: RazorpayAccount): Answer {
  const missing = {
    field_reference: 'individual_proof_of_address',
    reason_code: 'document_missing',
  };
  return reply({
    id: productId,
    account_id: id,
    product_name: 'payment_gateway',
    activation_status: status,
    requirements: status === 'activated' ? [] : queried ? requirementsFor(queried) : [missing],
    active_configuration: { settlements: world.settlements.get(id) ?? {} },
  });
}

function createAccount(world: World, call: Call): Answer {
  const body = readBody(call, accountSchema);
  const id = world.newId('acc');
  return accountReply(
    world.books.razorpayAccounts.put(id, {
      id,
      name: body.customer_facing_business_name ?? body.legal_business_name,
      stakeholderId: null,
      productId: null,
      status: 'needs_clarification',
      verdictAt: 0,
    }),
  );
}

function correctAccount(world: World, call: Call, id: string): Answer {
  const account = findAccount(world, id);
  const body = readCorrection(
    call,
    account,
    accountSchema.extend({ profile: tradeSchema }).partial(),
  );
  const name = body.customer_facing_business_name ?? body.legal_business_name ?? account.name;
  return accountReply(world.books.razorpayAccounts.update(id, { name }));
}

function addStakeholder(world: World, call: Call, id: string): Answer {
  const stakeholderId = findAccount(world, id).stakeholderId ?? world.newId('sth');
  const { name } = readBody(call, stakeholderSchema);
  world.books.razorpayAccounts.update(id, { stakeholderId });
  return reply({ id: stakeholderId, entity: 'stakeholder', name });
}

function correctStakeholder(world: World, call: Call, id: string, stakeholderId: string): Answer {
  const account = findAccount(world, id);
  enforce(account.stakeholderId === stakeholderId, 'unknown_id', NO_SUCH_ID);
  const { name } = readCorrection(call, account, stakeholderSchema.partial());
  return reply({ id: stakeholderId, entity: 'stakeholder', name });
}

function requestProduct(world: World, call: Call, id: string): Answer {
  const productId = findAccount(world, id).productId ?? world.newId('acc_prd');
  readBody(call, productSchema);
  return productReply(world, world.books.razorpayAccounts.update(id, { productId }));
}

function findProduct(world: World, id: string, productId: string): RazorpayAccount {
  const account = findAccount(world, id);
  enforce(account.productId === productId, 'unknown_id', NO_SUCH_ID);
  return account;
}

function setSettlement(world: World, call: Call, id: string, productId: string): Answer {
  const { settlements } = readCorrection(call, findProduct(world, id, productId), settlementSchema);
  world.settlements.set(id, { ...world.settlements.get(id), ...settlements });
  return productReply(
    world,
    world.books.razorpayAccounts.update(id, { status: 'needs_clarification' }),
  );
}

const TERMS = {
  terms: 'https://razorpay.com/terms',
  privacy: 'https://razorpay.com/privacy',
  agreement: 'https://razorpay.com/agreement',
};

export const onboardingRoutes: Record<string, Handler> = {
  'GET /v2/products/payments/tnc': () =>
    reply({ entity: 'tnc_map', product_name: 'payments', tnc: TERMS }),
  'GET /v2/accounts/:id/products/:product': (world, _call, id, productId) =>
    productReply(world, findProduct(world, id, productId)),
  'POST /v2/accounts': createAccount,
  'PATCH /v2/accounts/:id': correctAccount,
  'POST /v2/accounts/:id/stakeholders': addStakeholder,
  'PATCH /v2/accounts/:id/stakeholders/:stakeholder': correctStakeholder,
  'POST /v2/accounts/:id/products': requestProduct,
  'PATCH /v2/accounts/:id/products/:product': setSettlement,
};

/** A `rejection` of null approves. Undefined if there is no such account. */
export function decideAccount(
  world: World,
  id: string,
  rejection: string | null,
  at: number,
  queried?: string[],
): Webhook[] | undefined {
  const { razorpayAccounts } = world.books;
  const account = razorpayAccounts.get(id);
  if (!account) return undefined;
  const refusal = queried ? 'needs_clarification' : 'rejected';
  const status = rejection ? refusal : 'activated';
  if (at >= account.verdictAt) razorpayAccounts.update(id, { status, queried, verdictAt: at });
  const product = {
    entity: { id: account.productId, merchant_id: id, activation_status: status },
    data: rejection ? { requirements: requirementsFor(queried ?? [''], rejection) } : [],
  };
  const event = `product.payment_gateway.${status}`;
  return [webhook(world, id, event, { merchant_product: product }, at)];
}
