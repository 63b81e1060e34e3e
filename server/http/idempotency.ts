import type { FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { isDefinite } from '../../domain/definite-answer';
import { Refusal } from '../../domain/problems';
import { claimKey, type KeyClaim } from '../actions/accounts/idempotency-keys';
import type { Context } from '../actions/context';
import type { Api, HttpOptions } from './api';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set while a write that carries an Idempotency-Key is handled. */
    keyClaim: KeyClaim | undefined;
  }
}

const KEY = /^[ -~]{1,255}$/;
const keyHeader = z.looseObject({ 'idempotency-key': z.optional(z.string().check(z.regex(KEY))) });

export function isWrite(method: unknown): boolean {
  return method === 'POST' || method === 'PUT' || method === 'DELETE';
}

function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).toSorted(([a], [b]) => (a < b ? -1 : 1)));
}

/** The id for the record that this request makes. */
export function newRecordId(context: Context, request: FastifyRequest): string {
  return request.keyClaim?.recordId ?? context.newId();
}

/** Makes every write of the scope safe to repeat under an Idempotency-Key. */
export function honourIdempotencyKeys(scope: Api, { context }: HttpOptions): void {
  scope.decorateRequest('keyClaim');
  scope.addHook('onRoute', (route) => {
    if (isWrite(route.method)) route.schema = { ...route.schema, headers: keyHeader };
  });

  scope.addHook('preValidation', async (request, reply) => {
    const key = request.headers['idempotency-key'];
    if (key === undefined || !isWrite(request.method)) return;
    if (typeof key !== 'string' || !KEY.test(key)) {
      throw new Refusal('invalid_value', 'Idempotency-Key');
    }
    const claim = await claimKey(context, {
      ownerUid: request.session.ownerUid,
      key,
      request: JSON.stringify([request.method, request.url, request.body], withSortedKeys),
    });
    if ('body' in claim) return reply.code(claim.status).type('application/json').send(claim.body);
    request.keyClaim = claim;
  });

  scope.addHook('onSend', async (request, { statusCode: status }, body) => {
    const { keyClaim } = request;
    if (!keyClaim) return;
    if (typeof body !== 'string') return keyClaim.finish(null);
    const code: string | undefined = status === 409 ? JSON.parse(body).code : undefined;
    await keyClaim.finish(isDefinite({ status, code }) ? { status, body } : null);
  });
}
