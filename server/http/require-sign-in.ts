import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../domain/problems';
import { findSession, type Session } from '../actions/accounts/sessions';
import type { Api, HttpOptions } from './api';
import { limitRate } from './request-rate';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set within the scope of `requireSignIn`. */
    session: Session;
    /** Set within the scope of `requireBusiness`. */
    businessId: string;
  }
}

function tokenOf(request: FastifyRequest): string | undefined {
  return /^Bearer +([\w-]{1,100})$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Guards every route of the scope, and says so in the OpenAPI document. */
export function requireSignIn(scope: Api, { context, requestsPerMinute }: HttpOptions): void {
  const limitSession = limitRate(scope, requestsPerMinute, (request) => tokenOf(request) ?? '');
  scope.decorateRequest('session');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const token = tokenOf(request);
    if (!token) throw new Refusal('unauthorised');
    await limitSession(request);
    const session = await findSession(context.db, token);
    if (!session) throw new Refusal('unauthorised');
    request.session = session;
  });
}

export function requireBusiness(scope: Api): void {
  scope.decorateRequest('businessId', '');
  scope.addHook('preHandler', async (request) => {
    if (!request.session.businessId) throw new Refusal('business_needed');
    request.businessId = request.session.businessId;
  });
}
