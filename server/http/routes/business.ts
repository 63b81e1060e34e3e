import type { FastifyRequest } from 'fastify';
import { type Business, business, enachTerms } from '../../../domain/schemas/accounts';
import { businessEdit } from '../../../domain/schemas/edits';
import { businessRequest, enachRequest } from '../../../domain/schemas/requests';
import { changeBusiness } from '../../actions/accounts/change-business';
import { createBusiness } from '../../actions/accounts/create-business';
import { findBusiness } from '../../actions/accounts/find-business';
import {
  applyForEnach,
  readEnachTerms,
  type Submitter,
  turnOnEnach,
} from '../../actions/accounts/turn-on-enach';
import type { Context } from '../../actions/context';
import { answers, type Api, type HttpOptions } from '../api';

const response = answers(business);

async function ownBusiness({ db }: Context, { session }: FastifyRequest): Promise<Business> {
  const row = await findBusiness(db, session.ownerUid);
  return { ...row, createdAt: row.createdAt.toISOString() };
}

function submitter(request: FastifyRequest): Submitter {
  const { session, keyClaim, ip } = request;
  return { ownerUid: session.ownerUid, isRepeat: keyClaim?.isRepeat ?? false, ip };
}

export function businessRoutes(api: Api, { context }: HttpOptions): void {
  api.get('/business', { schema: { summary: 'Read the business', response } }, (request) =>
    ownBusiness(context, request),
  );

  api.post(
    '/business',
    { schema: { summary: 'Set up the business', body: businessRequest, response } },
    async (request) => {
      await createBusiness(context, submitter(request), request.body);
      return ownBusiness(context, request);
    },
  );

  api.put(
    '/business',
    { schema: { summary: 'Change the business', body: businessEdit, response } },
    async (request) => {
      await changeBusiness(context, request.session.ownerUid, request.body);
      return ownBusiness(context, request);
    },
  );
}

export function enachRoutes(api: Api, { context }: HttpOptions): void {
  api.get(
    '/business/enach/terms',
    { schema: { summary: 'The pages to accept for eNACH', response: answers(enachTerms) } },
    () => readEnachTerms(context),
  );

  api.post(
    '/business/enach',
    { schema: { summary: 'Turn on eNACH', body: enachRequest, response } },
    async (request) => {
      await turnOnEnach(context, submitter(request), request.body);
      return ownBusiness(context, request);
    },
  );
}

/** The /test routes that need sign-in. */
export function sampleRoutes(
  api: Api,
  { context, sampleEnach, fillWithSample }: HttpOptions,
): void {
  if (!sampleEnach || !fillWithSample) return;
  api.post(
    '/test/enach',
    { schema: { summary: 'Apply for eNACH with sample details', response } },
    async (request) => {
      await applyForEnach(context, submitter(request), sampleEnach);
      return ownBusiness(context, request);
    },
  );

  api.post(
    '/test/sample',
    { schema: { summary: 'Fill the business with sample trade', response } },
    async (request) => {
      await fillWithSample(request.session.ownerUid);
      return ownBusiness(context, request);
    },
  );
}
