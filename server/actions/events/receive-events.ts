import { sql } from 'kysely';
import type { RailName } from '../../../domain/vocabulary';
import { inserting, updating, write } from '../../db/books/bulk';
import type { Database } from '../../db/database';
import type { ProviderEventRow } from '../../db/tables';
import type { ReceivedEvent } from '../../providers/rail';
import { isolating } from '../batching';
import type { Context } from '../context';
import { applyEvents } from './apply-events';
import { refOf } from './find-subjects';
import { wakeWaitingEvents } from './wake-waiting-events';

export type InboundEvent = ReceivedEvent & { rail: RailName };

/** Returns the rows that are new. A redelivery waits here for the first delivery's transaction. */
async function storeOnce(
  db: Database,
  rows: readonly ProviderEventRow[],
): Promise<ProviderEventRow[]> {
  const tail = sql`order by id on conflict do nothing returning id`;
  const stored = await write(db, inserting<{ id: string }>('providerEvents', rows, tail));
  const fresh = new Set(stored.map(({ id }) => id));
  return rows.filter(({ id }) => fresh.delete(id));
}

/**
 * Stores events and applies them in the same transaction. Once it returns, each is either applied
 * or kept for the collector to apply, so the provider may be told that we have it.
 */
export async function receiveEvents(
  context: Context,
  events: readonly InboundEvent[],
): Promise<void> {
  const now = context.clock.now();
  const forLater = (row: ProviderEventRow): ProviderEventRow => ({
    ...row,
    processed: false,
    dueAt: now,
  });
  const rows = events.map(({ id, rail, type, event, original }): ProviderEventRow => ({
    id,
    rail,
    type,
    providerRef: refOf(event),
    payload: { event, original },
    receivedAt: now,
    processed: true,
    dueAt: null,
  }));

  await isolating(
    rows,
    async (batch) => {
      const learnt = await context.db.transaction().execute(async (trx) => {
        const applied = await applyEvents(context, trx, await storeOnce(trx, batch));
        await write(
          trx,
          updating('providerEvents', ['processed', 'dueAt'], applied.waiting.map(forLater)),
        );
        return applied.learnt;
      });
      await wakeWaitingEvents(context, learnt);
    },
    async (row, error) => {
      context.log.error(
        { err: error, eventId: row.id },
        'Could not apply an event; keeping it for later',
      );
      await storeOnce(context.db, [forLater(row)]);
    },
  );
}
