import { oweOnLaterTries } from '../../../domain/book/later-tries';
import type { Undone } from '../../../domain/book/skips';
import type { Database } from '../../db/database';
import { changeBooks, type OpenBooks } from '../change-books';
import type { Context } from '../context';
import { requireCustomer } from './customer-books';

/** Every try that was sent at the same sale as one of these that is owed by nobody. */
async function triesBeside(db: Database, mandateIds: string[]): Promise<string[]> {
  const unowed = await db
    .selectFrom('mandates')
    .select(['id', 'replacesMandateId'])
    .where('id', 'in', mandateIds)
    .where('approvedAt', 'is', null)
    .where('keepDues', '=', false)
    .execute();
  if (unowed.length === 0) return [];
  const firstIds = unowed.map(({ id, replacesMandateId }) => replacesMandateId ?? id);
  const later = await db
    .selectFrom('mandates')
    .select('id')
    .where('replacesMandateId', 'in', firstIds)
    .where('providerMandateRef', 'is not', null)
    .execute();
  return [...firstIds, ...later.map(({ id }) => id)];
}

/** Undoes a merchant's entry on these mandates, with the later tries open that may have to owe it. */
export async function undoInBooks(
  context: Context,
  businessId: string,
  mandateIds: [string, ...string[]],
  undo: (open: OpenBooks) => Undone[],
): Promise<void> {
  const ids = [...mandateIds, ...(await triesBeside(context.db, mandateIds))];
  const keys = ids.map((mandateId) => ({ mandateId, holding: 'everything' as const }));
  const wasSentMeanwhile = await changeBooks(context, keys, async (open, trx) => {
    if ((await triesBeside(trx, mandateIds)).some((id) => !ids.includes(id))) return true;
    await requireCustomer(trx, businessId, open.book(mandateIds[0]).mandate.customerId);
    oweOnLaterTries(open.all, undo(open), context.newId);
    return false;
  });
  if (wasSentMeanwhile) await undoInBooks(context, businessId, mandateIds, undo);
}
