import { DAY_MS } from '../../../domain/calendar';
import type { Database } from '../../db/database';
import { hashOfToken, newToken } from './tokens';

const SESSION_LIFE_MS = 30 * DAY_MS;

export interface Session {
  tokenHash: string;
  ownerUid: string;
  /** Null until the business is set up. */
  businessId: string | null;
}

/** Returns the token, which is kept only as a hash. */
export async function openSession(db: Database, ownerUid: string): Promise<string> {
  const token = newToken();
  const expiresAt = new Date(Date.now() + SESSION_LIFE_MS);
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashOfToken(token), ownerUid, expiresAt })
    .execute();
  return token;
}

export function findSession(db: Database, token: string): Promise<Session | undefined> {
  return db
    .selectFrom('sessions')
    .leftJoin('businesses', 'businesses.ownerUid', 'sessions.ownerUid')
    .select(['tokenHash', 'sessions.ownerUid', 'businesses.id as businessId'])
    .where('tokenHash', '=', hashOfToken(token))
    .where('expiresAt', '>', new Date())
    .executeTakeFirst();
}

export async function closeSession(db: Database, { tokenHash }: Session): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
