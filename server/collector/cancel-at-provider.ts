import type { Selectable } from 'kysely';
import { backOff } from '../../domain/book/timing';
import { HOUR_MS, later } from '../../domain/calendar';
import type { Context } from '../actions/context';
import { saveCases } from '../db/books/cases';
import type { CancellationRow } from '../db/tables';

const LONGEST_WAIT_MS = 12 * HOUR_MS;
/** With the waits doubling from a minute, this is about a day and a half. */
const RAISE_AT_WAITS = 12;
const CALL_UNDER_WAY_WAIT_MS = 5000;

async function hasCallUnderWay({ db, clock }: Context, mandateId: string): Promise<boolean> {
  const claimed = await db
    .selectFrom('debits')
    .select('id')
    .where('mandateId', '=', mandateId)
    .where('leasedUntil', '>', clock.now())
    .limit(1)
    .execute();
  return claimed.length > 0;
}

/** Ends a registration or token at the provider, trying until it lands. */
export async function cancelAtProvider(
  context: Context,
  row: Selectable<CancellationRow>,
): Promise<void> {
  const { db } = context;
  const thisRow = db.updateTable('cancellations').where('id', '=', row.id);
  // An ending cannot recall a call that is on its way, and that call must not find its token dead.
  if (row.mandateId && (await hasCallUnderWay(context, row.mandateId))) {
    await thisRow.set({ dueAt: later(context.clock.now(), CALL_UNDER_WAY_WAIT_MS) }).execute();
    return;
  }

  const outcome = await context.providers.rails[row.rail]?.cancel(row);
  if (outcome?.kind === 'ok') {
    await db.deleteFrom('cancellations').where('id', '=', row.id).execute();
    return;
  }

  const now = context.clock.now();
  const waits = row.waits + 1;
  if (waits === RAISE_AT_WAITS) {
    const detail = `${row.mandateRef} is not cancelled yet: ${outcome?.detail ?? 'its rail has no keys'}`;
    const about = { subject: String(row.id), mandateId: row.mandateId, debitId: null };
    await saveCases(db, [{ kind: 'cancellation_stuck', ...about, detail, raisedAt: now }]);
  }
  await thisRow.set({ waits, dueAt: backOff(now, waits, LONGEST_WAIT_MS) }).execute();
}
