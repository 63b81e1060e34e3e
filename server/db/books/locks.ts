// A mandate's row is the lock for everything in its book.
import { sql } from 'kysely';
import type { Database } from '../database';

/** Waits for the locks, in id order so that two batches cannot deadlock. */
export async function lockMandates(trx: Database, ids: string[]): Promise<void> {
  await sql`select from mandates where id = any(${ids}) order by id for no key update`.execute(trx);
}
