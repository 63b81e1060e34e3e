import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MINUTE_MS } from '../../domain/calendar';
import { TooManyTries } from '../actions/accounts/try-limits';

/** Mobile networks put many phones behind one address. */
export const SESSIONS_PER_ADDRESS = 10;

/** An IPv6 network counts as one address, since its owner can use any address in it. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** A hook that counts in this process's memory, so that a flood never reaches the database. */
export function limitRate(
  app: FastifyInstance,
  perMinute: number,
  keyGenerator: (request: FastifyRequest) => string,
): (request: FastifyRequest) => Promise<void> {
  const count = app.createRateLimit({ max: perMinute, timeWindow: MINUTE_MS, keyGenerator });
  return async (request) => {
    const tally = await count(request);
    if (!tally.isAllowed && tally.isExceeded) throw new TooManyTries(tally.ttl);
  };
}
