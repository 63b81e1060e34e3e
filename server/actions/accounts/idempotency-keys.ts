import { HOUR_MS } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import { type AccountContext, keyedHash } from './account-context';
import { derivedId } from './ids';
import { takeLock } from './exclusive';

/** Outlasts a phone that is off for a weekend. */
const KEY_LIFE_MS = 72 * HOUR_MS;

export interface Answer {
  status: number;
  body: string;
}

/** The right to handle the request that a key names. */
export interface KeyClaim {
  /** For the record that the request makes, so that a repeat after a crash makes no second one. */
  recordId: string;
  /** An earlier try got no definite answer, and may have done the work. */
  isRepeat: boolean;
  /** Without an answer, the next repeat handles the request again. */
  finish(answer: Answer | null): Promise<void>;
}

/** Gives the first answer where there is one. `request` is any text that tells requests apart. */
export async function claimKey(
  context: AccountContext,
  { ownerUid, key, request }: { ownerUid: string; key: string; request: string },
): Promise<KeyClaim | Answer> {
  const { db, log } = context;
  // Keyed, since the body may hold an account number.
  const requestHash = keyedHash(context, 'request', request);
  const release = await takeLock(context, `key ${ownerUid} ${key}`);

  async function finish(answer: Answer | null): Promise<void> {
    if (answer) {
      await db
        .updateTable('idempotencyKeys')
        .set(answer)
        .where((where) => where.and({ ownerUid, key }))
        .execute()
        .catch((err: unknown) => log.error({ err }, 'An answer could not be kept for repeats'));
    }
    await release();
  }

  let claim: KeyClaim | undefined;
  try {
    const earlier = await db
      .selectFrom('idempotencyKeys')
      .select(['requestHash', 'status', 'body'])
      .where((where) => where.and({ ownerUid, key }))
      .executeTakeFirst();
    if (!earlier) {
      const expiresAt = new Date(Date.now() + KEY_LIFE_MS);
      await db
        .insertInto('idempotencyKeys')
        .values({ ownerUid, key, requestHash, expiresAt })
        .execute();
    } else if (earlier.requestHash !== requestHash) {
      throw new Refusal('idempotency_key_reused');
    } else if (earlier.status !== null && earlier.body !== null) {
      return { status: earlier.status, body: earlier.body };
    }
    const recordId = derivedId(context, ownerUid, key, requestHash);
    claim = { recordId, isRepeat: earlier !== undefined, finish };
    return claim;
  } finally {
    if (!claim) await release();
  }
}
