import { backOff } from '../../domain/book/timing';
import type { RailName } from '../../domain/vocabulary';
import { isolating } from '../actions/batching';
import { changeBooks, changeLockedBooks, type OpenBooks } from '../actions/change-books';
import type { Context } from '../actions/context';
import { type DueDebit, lockDueDebits, postponeBrokenDebit, type Turn } from '../db/books/due-work';
import type { DebitJob } from './debit-jobs';
import { isDue, nextDebitJob } from './next-debit-job';

export interface LockedDebits {
  /** How many due debits are taken a step on, with or without a call. */
  handled: number;
  /** Where the next claim should go on from, so that businesses take turns. */
  nextTurn: Turn | null;
}

export function stepDebits(
  context: Context,
  open: OpenBooks,
  due: readonly DueDebit[],
): DebitJob[] {
  return due.flatMap(({ mandateId, debitId }) => {
    const { book, debit } = open.debit(mandateId, debitId);
    // Another worker may have dealt with it between our seeing it and our getting the lock.
    return (isDue(book, debit) && nextDebitJob(context, book, debit)) || [];
  });
}

/**
 * Commits the next step of up to `limit` due debits. No provider has been called when it returns.
 * Once `onLocked` is called, another claim can run beside this one and will pass over its debits.
 */
export async function claimDebits(
  context: Context,
  limit: number,
  turn: Turn | null = null,
  rail?: RailName,
  onLocked?: (locked: LockedDebits) => void,
): Promise<LockedDebits & { jobs: DebitJob[] }> {
  let due: DueDebit[] = [];
  let jobs: DebitJob[] = [];
  const locked = (): LockedDebits => ({
    handled: due.length,
    nextTurn: due.length === limit ? (due.at(-1) ?? null) : null,
  });
  try {
    jobs = await context.db.transaction().execute(async (trx) => {
      due = await lockDueDebits(trx, context.clock.now(), limit, turn, rail);
      if (due.length === 0) return [];
      onLocked?.(locked());
      return changeLockedBooks(context, trx, due, (open) => stepDebits(context, open, due));
    });
  } catch (error) {
    if (due.length === 0 || !context.watch.trustsClock()) throw error;
    jobs = await claimAroundBrokenDebits(context, due);
  }
  return { ...locked(), jobs };
}

async function claimAroundBrokenDebits(context: Context, due: DueDebit[]): Promise<DebitJob[]> {
  const jobs: DebitJob[] = [];
  await isolating(
    due,
    async (some) => {
      jobs.push(...(await changeBooks(context, some, (open) => stepDebits(context, open, some))));
    },
    async ({ debitId }, error) => {
      context.log.error(
        { err: error, debitId },
        'Could not take a debit on; trying it again later',
      );
      const now = context.clock.now();
      await postponeBrokenDebit(context.db, debitId, now, backOff(now, Infinity));
    },
  );
  return jobs;
}
