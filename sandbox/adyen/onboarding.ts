import { z } from 'zod';
import type { AdyenResource, Webhook } from '../books/records';
import {
  type Answer,
  type Call,
  enforce,
  type Handler,
  readBody,
  Refusal,
  reply,
} from '../protocol';
import { CREDENTIALS } from '../settings';
import { iso } from '../time';
import type { World } from '../world';
import { bodySignedWebhook } from './webhooks';

const text = z.string().min(1);
const address = z.looseObject({ country: z.string().length(2) });

const legalEntity = z.looseObject({
  type: z.enum([
    'individual',
    'organization',
    'soleProprietorship',
    'trust',
    'unincorporatedPartnership',
  ]),
  organization: z.looseObject({ legalName: text, registeredAddress: address }).optional(),
  individual: z.looseObject({ name: z.looseObject({}), residentialAddress: address }).optional(),
});

const businessLine = z.looseObject({
  legalEntityId: text,
  industryCode: text,
  service: z.literal('paymentProcessing'),
  salesChannels: z.array(text).min(1),
});

const transferInstrument = z.looseObject({
  legalEntityId: text,
  type: z.literal('bankAccount'),
  bankAccount: z.looseObject({}),
});

const merchant = z.object({
  companyId: z.literal(CREDENTIALS.ADYEN_COMPANY_ID),
  legalEntityId: text.optional(),
  businessLineId: text.optional(),
  description: z.string().max(300).optional(),
  reference: text.optional(),
  pricingPlan: text.optional(),
});

/** Fields that an answer must have and a correction may leave out. None of them is private. */
const KEPT_FIELDS = ['type', 'legalEntityId', 'industryCode', 'service'];

function find(world: World, kind: AdyenResource['kind'], id: string): AdyenResource {
  const resource = world.books.adyenResources.get(id);
  enforce(resource?.kind === kind, 'unknown_id', `${id} is not among the ${kind}.`);
  return resource;
}

function save(
  world: World,
  kind: AdyenResource['kind'],
  id: string,
  body: Record<string, unknown>,
): Answer {
  const { legalEntityId, businessLineId } = body;
  if (legalEntityId) find(world, 'legalEntities', String(legalEntityId));
  if (businessLineId) find(world, 'businessLines', String(businessLineId));
  const fields = Object.fromEntries(KEPT_FIELDS.map((name) => [name, body[name]?.toString()]));
  world.books.adyenResources.put(id, { kind, fields });
  return reply({ ...body, id });
}

function legalEntityRoutes(
  kind: AdyenResource['kind'],
  prefix: string,
  creation: z.ZodType<Record<string, unknown>>,
  correction: z.ZodType<Record<string, unknown>>,
): Record<string, Handler> {
  return {
    [`POST /lem/v4/${kind}`]: (world, call) =>
      save(world, kind, prefix + world.newReference(), readBody(call, creation)),
    [`PATCH /lem/v4/${kind}/:id`]: (world, call, id) =>
      save(world, kind, id, { ...find(world, kind, id).fields, ...readBody(call, correction) }),
  };
}

function addPayoutSetting(world: World, call: Call, merchantId: string): Answer {
  find(world, 'merchants', merchantId);
  const { transferInstrumentId } = readBody(call, z.object({ transferInstrumentId: text }));
  find(world, 'transferInstruments', transferInstrumentId);
  const id = `PS${world.newReference()}`;
  return reply({ id, transferInstrumentId, enabled: true, verificationStatus: 'pending' });
}

function requestActivation(world: World, _call: Call, merchantId: string): Answer {
  find(world, 'merchants', merchantId);
  return reply({ companyId: CREDENTIALS.ADYEN_COMPANY_ID, merchantId });
}

function answerIf(isKnown: boolean, id: string, fields: object): Answer {
  if (!isKnown) throw new Refusal(null, `${id} was not found.`);
  return reply({ ...fields, id });
}

export const onboardingRoutes: Record<string, Handler> = {
  'GET /management/v3/companies/:id': (_world, _call, id) =>
    answerIf(id === CREDENTIALS.ADYEN_COMPANY_ID, id, {}),
  'GET /lem/v4/legalEntities/:id': (world, _call, id) => {
    const resource = world.books.adyenResources.get(id);
    return answerIf(resource?.kind === 'legalEntities', id, { ...resource?.fields });
  },
  ...legalEntityRoutes('legalEntities', 'LE', legalEntity, legalEntity.partial()),
  ...legalEntityRoutes('businessLines', 'SE', businessLine, businessLine.partial()),
  ...legalEntityRoutes('transferInstruments', 'SE', transferInstrument, transferInstrument),
  'POST /management/v3/merchants': (world, call) =>
    save(world, 'merchants', `Shop${world.newReference()}`, readBody(call, merchant)),
  'POST /management/v3/merchants/:id/payoutSettings': addPayoutSetting,
  'POST /management/v3/merchants/:id/activate': requestActivation,
};

/** A `rejection` of null approves. Undefined if there is no such merchant. */
export function decideMerchant(
  world: World,
  merchantId: string,
  rejection: string | null,
  at: number,
): Webhook[] | undefined {
  const resource = world.books.adyenResources.get(merchantId);
  if (resource?.kind !== 'merchants') return undefined;
  const verificationErrors = [{ code: '1_10', type: 'invalidInput', message: rejection }];
  const verdict = rejection
    ? { allowed: false, verificationStatus: 'rejected', problems: [{ verificationErrors }] }
    : { allowed: true, verificationStatus: 'valid' };
  const receivePayments = { requested: true, requestedLevel: 'notApplicable', ...verdict };
  return [
    bodySignedWebhook('/webhooks/adyen/merchants', CREDENTIALS.ADYEN_MANAGEMENT_HMAC_KEY, {
      type: 'merchant.updated',
      createdAt: iso(at),
      data: {
        merchantId,
        legalEntityId: resource.fields.legalEntityId,
        status: rejection ? 'PreActive' : 'Active',
        capabilities: { receivePayments },
      },
    }),
  ];
}
