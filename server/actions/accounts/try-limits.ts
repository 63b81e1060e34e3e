import { sql } from 'kysely';
import { later } from '../../../domain/calendar';
import { type ProblemCode, Refusal } from '../../../domain/problems';
import type { Database } from '../../db/database';

export interface TryLimit {
  name: string;
  most: number;
  windowMs: number;
  /** For a limit that waiting does not lift. */
  refusal?: ProblemCode;
}

export class TooManyTries extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(waitMs: number) {
    const seconds = Math.max(1, Math.ceil(waitMs / 1000));
    super('too_many_requests', undefined, `Too many tries. Try again in ${seconds} s.`);
    this.retryAfterSeconds = seconds;
  }
}

/** Returns how long the limit bars further tries: 0 where this one is within it. */
async function countTry(db: Database, { name, most, windowMs }: TryLimit): Promise<number> {
  const now = new Date();
  const lapsed = sql`try_counts.expires_at <= ${now}`;
  const { tries, expiresAt } = await db
    .insertInto('tryCounts')
    .values({ name, tries: 1, expiresAt: later(now, windowMs) })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet({
        tries: sql`case when ${lapsed} then 1 else try_counts.tries + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else try_counts.expires_at end`,
      }),
    )
    .returning(['tries', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return tries > most ? expiresAt.getTime() - now.getTime() : 0;
}

/**
 * Counts a try against every limit, or against none if one refuses it. The rows stay locked until
 * then, so the limits hold for tries made at once, in any process.
 */
export function countTries(db: Database, limits: TryLimit[]): Promise<void> {
  return db.transaction().execute(async (tx) => {
    let longestWaitMs = 0;
    let refusal: ProblemCode | undefined;
    for (const limit of limits) {
      const waitMs = await countTry(tx, limit);
      if (!limit.refusal) longestWaitMs = Math.max(longestWaitMs, waitMs);
      else if (waitMs > 0) refusal = limit.refusal;
    }
    if (longestWaitMs > 0) throw new TooManyTries(longestWaitMs);
    if (refusal) throw new Refusal(refusal);
  });
}

export async function refundTries(db: Database, limits: TryLimit[]): Promise<void> {
  for (const { name } of limits) {
    await db
      .updateTable('tryCounts')
      .set({ tries: sql`tries - 1` })
      .where('name', '=', name)
      .execute();
  }
}
