import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../../../domain/problems';
import type { Context } from '../context';

/** A holder that dies blocks others for this long. A living one keeps renewing. */
const LOCK_LIFE_MS = 8000;
const RENEW_EVERY_MS = 2000;
/** Longer than a lock, so that one wait outlasts a dead holder. */
const WAIT_MS = 10_000;
const LONGEST_PAUSE_MS = 200;

const lockEnd = (): Date => new Date(Date.now() + LOCK_LIFE_MS);

async function tryLock({ db }: Context, name: string, holder: string): Promise<boolean> {
  const lock = { holder, expiresAt: lockEnd() };
  const taken = await db
    .insertInto('locks')
    .values({ name, ...lock })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet(lock).where('locks.expiresAt', '<=', new Date()),
    )
    .returning('name')
    .executeTakeFirst();
  return taken !== undefined;
}

/**
 * Keeps other requests, in any process, out of work that calls a provider and so cannot hold a
 * row lock. Waits briefly for its turn, and returns the function that releases the lock.
 */
export async function takeLock(context: Context, name: string): Promise<() => Promise<void>> {
  const { db, log } = context;
  const holder = context.newId();
  const giveUpAt = Date.now() + WAIT_MS;
  for (let pauseMs = 10; !(await tryLock(context, name, holder)); pauseMs *= 1.5) {
    if (Date.now() >= giveUpAt) throw new Refusal('request_in_progress');
    await sleep(Math.min(pauseMs, LONGEST_PAUSE_MS));
  }

  const warn = (err: unknown): void => log.warn({ err }, 'A lock was left to run out');
  const renewal = setInterval(() => {
    db.updateTable('locks')
      .set({ expiresAt: lockEnd() })
      .where((where) => where.and({ name, holder }))
      .execute()
      .catch(warn);
  }, RENEW_EVERY_MS).unref();

  return async () => {
    clearInterval(renewal);
    await db
      .deleteFrom('locks')
      .where((where) => where.and({ name, holder }))
      .execute()
      .catch(warn);
  };
}
