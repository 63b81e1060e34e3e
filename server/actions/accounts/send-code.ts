import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../../domain/calendar';
import { valueOrFailure } from '../provider-failure';
import { type AccountContext, keyedHash } from './account-context';
import { countTry, refundTry } from './try-limits';

export const CODE_LIFE_MS = 10 * MINUTE_MS;
const SENDS_PER_NUMBER = 5;

/** Texts a new code, which replaces any earlier one, and returns it. */
export async function sendCode(
  context: AccountContext,
  { mobile, address }: { mobile: string; address: string },
): Promise<string> {
  const { db, providers, signInSendsPerAddress } = context;
  const perNumber = { name: `send to ${mobile}`, most: SENDS_PER_NUMBER, windowMs: HOUR_MS };
  await countTry(db, {
    name: `send from ${address}`,
    most: signInSendsPerAddress,
    windowMs: HOUR_MS,
  });
  await countTry(db, perNumber);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const outcome = await providers.sendSignInCode(mobile, code);
  // An outage of the SMS service must not lock the number out for the rest of the hour.
  if (outcome.kind === 'never_sent') await refundTry(db, perNumber);
  valueOrFailure(outcome);

  const fresh = {
    codeHash: keyedHash(context, 'code', mobile, code),
    tries: 0,
    expiresAt: new Date(Date.now() + CODE_LIFE_MS),
  };
  await db
    .insertInto('signInCodes')
    .values({ mobile, ...fresh })
    .onConflict((conflict) => conflict.column('mobile').doUpdateSet(fresh))
    .execute();
  return code;
}
