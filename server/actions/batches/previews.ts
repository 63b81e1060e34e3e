// What imports and bulk actions share until Start.
import type { BatchKind } from '../../../domain/batch-words';
import { HOUR_MS } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import type { StoredBatch } from '../../db/batches/tables';
import { found } from '../../db/reads/paging';
import type { View } from '../../db/reads/view';
import { viewIn, type Context } from '../context';

/** A preview holds every column of its file, so it is not kept long. */
const PREVIEW_LIFE_MS = 6 * HOUR_MS;
/** Older ones are deleted, which bounds what one business can store without starting anything. */
const MAX_PREVIEWS = 10;

/** Adds nothing if `id` exists: that is a repeat of the same request. */
export async function addPreview(
  { db, businessId, now }: View,
  id: string,
  kind: BatchKind,
): Promise<StoredBatch | undefined> {
  const older = db
    .selectFrom('batches')
    .select('id')
    .where('businessId', '=', businessId)
    .where('expiresAt', 'is not', null)
    .orderBy('expiresAt', 'desc')
    .offset(MAX_PREVIEWS - 1);
  await db.deleteFrom('batches').where('id', 'in', older).where('startedAt', 'is', null).execute();
  const expiresAt = new Date(Date.now() + PREVIEW_LIFE_MS);
  return db
    .insertInto('batches')
    .values({ id, businessId, kind, createdAt: now, expiresAt })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function lockBatch({ db, businessId }: View, id: string): Promise<StoredBatch> {
  const own = db.selectFrom('batches').selectAll().where('businessId', '=', businessId);
  return found(await own.where('id', '=', id).forNoKeyUpdate().execute());
}

export function changePreview(
  context: Context,
  businessId: string,
  id: string,
  change: (view: View, batch: StoredBatch) => Promise<void>,
): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const view = viewIn(context, trx, businessId);
    const batch = await lockBatch(view, id);
    if (batch.startedAt) throw new Refusal('batch_started');
    await change(view, batch);
  });
}
