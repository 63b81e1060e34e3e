import { sql } from 'kysely';
import { later } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import type { Database } from '../../db/database';

export interface TryLimit {
  name: string;
  most: number;
  windowMs: number;
}

export class TooManyTries extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(waitMs: number) {
    super('too_many_requests');
    this.retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  }
}

/** Counts and checks in one statement, so the limit holds for tries made at once, in any process. */
export async function countTry(db: Database, { name, most, windowMs }: TryLimit): Promise<void> {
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
  if (tries > most) throw new TooManyTries(expiresAt.getTime() - now.getTime());
}

export async function refundTry(db: Database, { name }: TryLimit): Promise<void> {
  await db
    .updateTable('tryCounts')
    .set({ tries: sql`tries - 1` })
    .where('name', '=', name)
    .execute();
}
