import * as z from 'zod/mini';
import { DAY_MS, dayOf, later } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import { config } from '../../../domain/schemas/accounts';
import { answers, type Api, type HttpOptions } from '../api';

/** Long enough for a merchant who opens the app once a week to have seen it twice. */
const TELL_OF_RESTORE_FOR_MS = 14 * DAY_MS;

export function healthRoute(api: Api, { context }: HttpOptions): void {
  const response = answers(z.object({ status: z.literal('ok') }));
  api.get(
    '/health',
    { schema: { summary: 'Check the database and the clock', response } },
    async () => {
      // A load balancer can turn to another server only when the fault is this one's alone.
      if ((await context.watch.check()).hold === 'own_clock') throw new Refusal('clock_in_doubt');
      return { status: 'ok' as const };
    },
  );
}

export function serviceRoutes(api: Api, { context, mode, support }: HttpOptions): void {
  const { clock, noticeLeadHours, providers } = context;
  const rails = { upi: Boolean(providers.rails.upi), enach: Boolean(providers.rails.enach) };

  api.get(
    '/config',
    { schema: { summary: "The server's mode, time and rails", response: answers(config) } },
    async () => {
      const { hold, restoredTo, resumedAt } = await context.watch.check();
      const now = clock.now();
      const isRecent = !resumedAt || now < later(resumedAt, TELL_OF_RESTORE_FOR_MS);
      return {
        mode,
        now: now.toISOString(),
        today: dayOf(now),
        noticeLeadHours,
        rails,
        messages: providers.sendMessage !== null,
        support,
        collectionHeld: hold !== null,
        restoredTo: restoredTo && isRecent ? restoredTo.toISOString() : null,
      };
    },
  );

  api.get('/openapi.json', { schema: { summary: 'This document' } }, async () => api.swagger());
}
