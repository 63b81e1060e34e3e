import type { Database } from '../database';

/** One business's records, as they stand at one moment. */
export interface View {
  db: Database;
  businessId: string;
  now: Date;
  publicUrl: string;
  noticeLeadHours: number;
}
