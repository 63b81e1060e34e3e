import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyPluginAsync,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import type { Config } from '../../domain/schemas/accounts';
import { errorBody } from '../../domain/schemas/error-body';
import * as field from '../../domain/schemas/fields';
import type { AccountContext } from '../actions/accounts/account-context';
import type { EnachRequestFor } from '../actions/accounts/turn-on-enach';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface AnsweredRequest {
  method: string;
  /** The route's pattern. A real path or query may hold a token, a name or a mobile. */
  route: string;
  status: number;
  ms: number;
}

export interface HttpOptions {
  context: AccountContext;
  mode: 'sandbox' | 'live';
  appDir: string;
  /** Addresses or ranges whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  requestsPerMinute: number;
  crashReportOrigin: string | undefined;
  support: Config['support'];
  /** Tells a collector in this process that work may be due. */
  wake(): void;
  onAnswered(request: AnsweredRequest): void;
  /** The sandbox's /test routes. */
  testRoutes: FastifyPluginAsync | undefined;
  /** The sandbox's made-up application for eNACH. */
  sampleEnach?: EnachRequestFor;
  /** Gives an owner's business the sandbox's sample trade. */
  fillWithSample?: (ownerUid: string) => Promise<void>;
}

export const byId = z.object({ id: field.id });

/** A route's response schemas. Whatever `record` does not name is left out of the answer. */
export function answers<Schema extends z.ZodMiniType>(
  record: Schema,
): { 200: Schema; '4xx': typeof errorBody; '5xx': typeof errorBody } {
  return { 200: record, '4xx': errorBody, '5xx': errorBody };
}
