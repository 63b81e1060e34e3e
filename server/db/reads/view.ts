import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database';

/** One business's records, as they stand at one moment. */
export interface View {
  db: Database;
  businessId: string;
  now: Date;
  publicUrl: string;
  noticeLeadHours: number;
}

/**
 * For rows that are fetched by id. No index can serve this form, so a planner that takes the business
 * for a small one cannot choose to read all of its rows.
 */
export function ownedBy(
  { businessId }: View,
  table: 'customers' | 'mandates' | 'debits' | 'payments',
): RawBuilder<boolean> {
  return sql`${sql.table(table)}.business_id || '' = ${businessId}`;
}
