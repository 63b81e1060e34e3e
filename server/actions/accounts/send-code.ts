import { randomInt } from 'node:crypto';
import { SmsFailure } from '../provider-failure';
import { type AccountContext, keyedHash } from './account-context';
import { identifyAsker, type Visit } from './known-phones';
import { CODE_LIFE_MS, sendsFromAddress, sendsToNumber } from './sign-in-limits';
import { countTries, refundTries } from './try-limits';

/** Texts a new code, which replaces the one that this asker had, and returns it. */
export async function sendCode(context: AccountContext, visit: Visit): Promise<string> {
  const { db, providers, log } = context;
  const { mobile } = visit;
  const asker = await identifyAsker(db, visit);
  const toNumber = sendsToNumber(asker);
  const limits = [...sendsFromAddress(context, asker), ...toNumber];
  await countTries(db, limits);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const outcome = await providers.sendSignInCode(mobile, code);
  if (outcome.kind !== 'ok') {
    log.warn({ setback: outcome }, 'A sign-in code could not be sent');
    // A fault of the SMS service must not use up the number's hour. An SMS that may have gone
    // still counts against the address, which bounds a flood while the fault lasts.
    await refundTries(db, outcome.kind === 'unknown' ? toNumber : limits);
    throw new SmsFailure(outcome);
  }

  const fresh = {
    codeHash: keyedHash(context, 'code', mobile, code),
    expiresAt: new Date(Date.now() + CODE_LIFE_MS),
  };
  await db
    .insertInto('signInCodes')
    .values({ mobile, asker: asker.name, ...fresh })
    .onConflict((conflict) => conflict.columns(['mobile', 'asker']).doUpdateSet(fresh))
    .execute();
  return code;
}
