import { sql } from 'kysely';
import * as z from 'zod/mini';
import { dayOf } from '../../../domain/calendar';
import { config } from '../../../domain/schemas/records';
import { answers, type Api, type HttpOptions } from '../api';

export function healthRoute(api: Api, { context }: HttpOptions): void {
  const response = answers(z.object({ status: z.literal('ok') }));
  api.get('/health', { schema: { summary: 'Check the database', response } }, async () => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok' as const };
  });
}

export function serviceRoutes(api: Api, { context, mode, support }: HttpOptions): void {
  const { clock, noticeLeadHours, providers } = context;
  const rails = { upi: Boolean(providers.rails.upi), enach: Boolean(providers.rails.enach) };

  api.get(
    '/config',
    { schema: { summary: "The server's mode, time and rails", response: answers(config) } },
    async () => {
      const now = clock.now();
      return { mode, now: now.toISOString(), today: dayOf(now), noticeLeadHours, rails, support };
    },
  );

  api.get('/openapi.json', { schema: { summary: 'This document' } }, async () => api.swagger());
}
