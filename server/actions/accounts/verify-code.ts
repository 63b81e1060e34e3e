import { Refusal } from '../../../domain/problems';
import type { SignedIn } from '../../../domain/schemas/accounts';
import type { Database } from '../../db/database';
import { type AccountContext, keyedHash } from './account-context';
import { type Asker, BY_ADDRESS, identifyAsker, rememberPhone, type Visit } from './known-phones';
import { openSession } from './sessions';
import { triesFromAddress, triesOfCode, wrongTriesForNumber } from './sign-in-limits';
import { countTries, refundTries } from './try-limits';

/**
 * A try is judged against one code only: the asker's own, or else the newest sent to any address,
 * since a phone's address can change while its SMS is on the way.
 */
function findWaitingCode(
  db: Database,
  { mobile, name }: Asker,
): Promise<{ asker: string; expiresAt: Date } | undefined> {
  return db
    .selectFrom('signInCodes')
    .select(['asker', 'expiresAt'])
    .where('mobile', '=', mobile)
    .where('expiresAt', '>', new Date())
    .where((where) => where('asker', '=', name).or('asker', 'like', `${BY_ADDRESS}%`))
    .orderBy((where) => where('asker', '=', name), 'desc')
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function verifyCode(
  context: AccountContext,
  { code, ...visit }: Visit & { code: string },
): Promise<SignedIn> {
  const { db } = context;
  const { mobile } = visit;
  const asker = await identifyAsker(db, visit);
  await countTries(db, triesFromAddress(context, asker));

  const waiting = await findWaitingCode(db, asker);
  if (!waiting) throw new Refusal('wrong_code', 'code');
  // Each try is counted before it is judged, so that tries made at once cannot outrun the count.
  const wrongTries = wrongTriesForNumber(asker);
  await countTries(db, [...wrongTries, triesOfCode(asker, waiting)]);

  return db.transaction().execute(async (tx) => {
    const codeHash = keyedHash(context, 'code', mobile, code);
    const used = await tx
      .deleteFrom('signInCodes')
      .where((where) => where.and({ mobile, asker: waiting.asker, codeHash }))
      .returning('mobile')
      .executeTakeFirst();
    if (!used) throw new Refusal('wrong_code', 'code');
    await refundTries(tx, wrongTries);

    const newId = context.newId();
    const owner = await tx
      .insertInto('owners')
      .values({ id: newId, mobile })
      .onConflict((conflict) => conflict.column('mobile').doUpdateSet({ mobile }))
      .returning('id')
      .executeTakeFirstOrThrow();
    return {
      token: await openSession(tx, owner.id),
      isNew: owner.id === newId,
      phoneToken: await rememberPhone(tx, visit),
    };
  });
}
