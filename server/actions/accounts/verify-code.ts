import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import type { SignedIn } from '../../../domain/schemas/records';
import { type AccountContext, keyedHash } from './account-context';
import { openSession } from './sessions';
import { countTry, refundTry } from './try-limits';

const TRIES_PER_CODE = 5;
/** A fresh code does not reset this, so a day's guessing wins at most once in 50,000 days. */
const WRONG_TRIES_PER_NUMBER = 20;

export async function verifyCode(
  context: AccountContext,
  { mobile, code, address }: { mobile: string; code: string; address: string },
): Promise<SignedIn> {
  const { db } = context;
  await countTry(db, {
    name: `try from ${address}`,
    most: context.signInSendsPerAddress * TRIES_PER_CODE,
    windowMs: HOUR_MS,
  });

  // Each try is counted before it is judged, so that tries made at once cannot outrun the count.
  const waiting = await db
    .updateTable('signInCodes')
    .set({ tries: sql`tries + 1` })
    .where('mobile', '=', mobile)
    .where('expiresAt', '>', new Date())
    .returning('tries')
    .executeTakeFirst();
  if (!waiting) throw new Refusal('wrong_code', 'code');
  if (waiting.tries > TRIES_PER_CODE) throw new Refusal('too_many_requests');
  const perNumber = { name: `try for ${mobile}`, most: WRONG_TRIES_PER_NUMBER, windowMs: DAY_MS };
  await countTry(db, perNumber);

  return db.transaction().execute(async (tx) => {
    const used = await tx
      .deleteFrom('signInCodes')
      .where('mobile', '=', mobile)
      .where('codeHash', '=', keyedHash(context, 'code', mobile, code))
      .returning('mobile')
      .executeTakeFirst();
    if (!used) throw new Refusal('wrong_code', 'code');
    await refundTry(tx, perNumber);

    const newId = context.newId();
    const owner = await tx
      .insertInto('owners')
      .values({ id: newId, mobile })
      .onConflict((conflict) => conflict.column('mobile').doUpdateSet({ mobile }))
      .returning('id')
      .executeTakeFirstOrThrow();
    return { token: await openSession(tx, owner.id), isNew: owner.id === newId };
  });
}
