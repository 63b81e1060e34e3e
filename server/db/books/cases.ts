import { sql } from 'kysely';
import type { RaisedCase } from '../../../domain/book/cases';
import type { Database } from '../database';
import { inserting, type Write, write } from './bulk';

export const raisingCases = (cases: RaisedCase[]): Write[] =>
  inserting('cases', cases, sql`on conflict do nothing`);

export async function saveCases(db: Database, cases: RaisedCase[]): Promise<void> {
  await write(db, raisingCases(cases));
}
