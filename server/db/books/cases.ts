import { sql } from 'kysely';
import type { RaisedCase } from '../../../domain/book/cases';
import type { Database } from '../database';
import { insertRows } from './bulk';

export async function saveCases(db: Database, cases: RaisedCase[]): Promise<void> {
  await insertRows(db, 'cases', cases, sql`on conflict do nothing`);
}
