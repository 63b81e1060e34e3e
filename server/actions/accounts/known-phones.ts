// A phone that has signed in keeps a token through sign-out. It opens nothing: it only gives that
// phone sign-in limits of its own, which no stranger can use up.
import { DAY_MS } from '../../../domain/calendar';
import type { Database } from '../../db/database';
import { hashOfToken, newToken } from './tokens';

const KNOWN_FOR_MS = 400 * DAY_MS;
const PHONES_PER_NUMBER = 5;

export interface Visit {
  mobile: string;
  address: string;
  phoneToken: string | null;
}

/** Who asks for a number's code, or tries one. */
export interface Asker {
  mobile: string;
  address: string;
  isKnownPhone: boolean;
  /** Tells them from the number's other askers. */
  name: string;
}

/** How the name of every asker but a known phone begins. */
export const BY_ADDRESS = 'address ';

export async function identifyAsker(db: Database, visit: Visit): Promise<Asker> {
  const { mobile, address, phoneToken } = visit;
  const phone =
    phoneToken &&
    (await db
      .selectFrom('knownPhones')
      .select('tokenHash')
      .where((where) => where.and({ mobile, tokenHash: hashOfToken(phoneToken) }))
      .where('expiresAt', '>', new Date())
      .executeTakeFirst());
  const name = phone ? `phone ${phone.tokenHash}` : BY_ADDRESS + address;
  return { mobile, address, isKnownPhone: Boolean(phone), name };
}

/** Returns the phone's token. A shared phone keeps one token for all its numbers. */
export async function rememberPhone(db: Database, { mobile, phoneToken }: Visit): Promise<string> {
  const token = phoneToken ?? newToken();
  const expiresAt = new Date(Date.now() + KNOWN_FOR_MS);
  await db
    .insertInto('knownPhones')
    .values({ mobile, tokenHash: hashOfToken(token), expiresAt })
    .onConflict((conflict) => conflict.columns(['mobile', 'tokenHash']).doUpdateSet({ expiresAt }))
    .execute();

  const latest = db
    .selectFrom('knownPhones')
    .select('tokenHash')
    .where('mobile', '=', mobile)
    .orderBy('expiresAt', 'desc')
    .limit(PHONES_PER_NUMBER);
  await db
    .deleteFrom('knownPhones')
    .where('mobile', '=', mobile)
    .where('tokenHash', 'not in', latest)
    .execute();
  return token;
}
