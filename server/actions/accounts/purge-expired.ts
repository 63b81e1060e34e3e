import type { Database } from '../../db/database';

const EXPIRING = [
  'signInCodes',
  'sessions',
  'knownPhones',
  'tryCounts',
  'locks',
  'idempotencyKeys',
  'batches',
] as const;

export async function purgeExpired(db: Database): Promise<void> {
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where('expiresAt', '<=', new Date()).execute();
  }
}
