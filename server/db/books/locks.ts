// A mandate's row is the lock for everything in its book.
import { sql } from 'kysely';
import type { Database } from '../database';

/**
 * Waits for the locks, in id order so that two batches cannot deadlock. A successor that is not yet
 * approved brings its predecessor, whose dues its approval would take over.
 */
export async function lockMandates(trx: Database, ids: string[]): Promise<void> {
  await sql`
    select from mandates
    where id = any(${ids}::text[] || array(
      select replaces_mandate_id from mandates
      where id = any(${ids}) and replaces_mandate_id is not null and approved_at is null))
    order by id for no key update`.execute(trx);
}
