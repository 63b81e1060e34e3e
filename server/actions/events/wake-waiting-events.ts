import { sql } from 'kysely';
import type { Context } from '../context';

/**
 * Has the collector look again at events that arrived before we knew these references. It runs
 * after the commit that made them known, and only saves time: such events have their own timer.
 */
export async function wakeWaitingEvents(context: Context, refs: string[]): Promise<void> {
  if (refs.length === 0) return;
  await sql`
    update provider_events set due_at = ${context.clock.now()}
    where not processed and provider_ref = any(${refs})`
    .execute(context.db)
    .catch((error: unknown) => context.log.warn({ err: error }, 'Could not wake waiting events'));
}
