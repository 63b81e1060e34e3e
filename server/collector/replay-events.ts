import { sql } from 'kysely';
import { DAY_MS, later } from '../../domain/calendar';
import { isAboutDispute } from '../../domain/rail-events';
import { isolating } from '../actions/batching';
import type { Context } from '../actions/context';
import { applyEvents } from '../actions/events/apply-events';
import { unmatchedCase } from '../actions/events/unmatched-case';
import { wakeWaitingEvents } from '../actions/events/wake-waiting-events';
import { updating, write } from '../db/books/bulk';
import { saveCases } from '../db/books/cases';
import type { ProviderEventRow } from '../db/tables';

const SHORTEST_WAIT_MS = 5000;
/** After this an event is raised, and most are looked at again only when their reference is known. */
const RAISE_AFTER_MS = DAY_MS;
/** Nothing wakes a chargeback that overtook its payment, whose result can be weeks late. */
const CHARGEBACK_WAITS_MS = 90 * DAY_MS;

const ageOf = ({ receivedAt }: ProviderEventRow, now: Date): number =>
  now.getTime() - receivedAt.getTime();

/** Each wait is as long as the event has waited so far, up to a day. */
function nextLook(row: ProviderEventRow, now: Date): Date | null {
  const ageMs = ageOf(row, now);
  if (ageMs >= (isAboutDispute(row.payload.event) ? CHARGEBACK_WAITS_MS : RAISE_AFTER_MS))
    return null;
  return later(now, Math.min(DAY_MS, Math.max(SHORTEST_WAIT_MS, ageMs)));
}

/** Applies stored events that arrived ahead of their records, or could not be applied at first. */
export async function replayEvents(
  context: Context,
  leased: readonly ProviderEventRow[],
): Promise<void> {
  await isolating(
    leased.map(({ id }) => id),
    async (ids) => {
      const learnt = await context.db.transaction().execute(async (trx) => {
        const now = context.clock.now();
        const { rows } = await sql<ProviderEventRow>`
          select * from provider_events where id = any(${ids}) and not processed
          order by received_at, id for no key update`.execute(trx);
        const applied = await applyEvents(context, trx, rows);

        for (const row of rows) {
          row.processed = !applied.waiting.includes(row);
          row.dueAt = row.processed ? null : nextLook(row, now);
        }
        await write(trx, updating('providerEvents', ['processed', 'dueAt'], rows));
        const unmatched = applied.waiting.filter((row) => ageOf(row, now) >= RAISE_AFTER_MS);
        for (const row of unmatched) await saveCases(trx, [await unmatchedCase(trx, row, now)]);
        return applied.learnt;
      });
      await wakeWaitingEvents(context, learnt);
    },
    (eventId, error) =>
      context.log.error({ err: error, eventId }, 'Could not apply a stored event'),
  );
}
