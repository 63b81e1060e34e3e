// Each asker has a share of a number's limits. Strangers also have a total, of two shares, so one
// address cannot use it up. A known phone answers only to its own share.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/calendar';
import type { Database } from '../../db/database';
import type { AccountContext } from './account-context';
import type { Asker } from './known-phones';
import type { TryLimit } from './try-limits';

export const CODE_LIFE_MS = 10 * MINUTE_MS;
const TRIES_PER_CODE = 5;
const SENDS_PER_ASKER = 5;
/** A fresh code does not reset this. With two shares, a day's guessing wins once in 50,000. */
const WRONG_TRIES_PER_ASKER = 10;
const SHARES_FOR_STRANGERS = 2;

const aboutNumber = (mobile: string): string => `number ${mobile} `;

function sharedOut(asker: Asker, { name, most, windowMs }: TryLimit): TryLimit[] {
  const total = aboutNumber(asker.mobile) + name;
  const share = { name: `${total} by ${asker.name}`, most, windowMs };
  if (asker.isKnownPhone) return [share];
  return [share, { name: total, most: most * SHARES_FOR_STRANGERS, windowMs }];
}

/** Mobile networks put many phones behind one address, so a known phone does not answer for it. */
function perAddress({ isKnownPhone, address }: Asker, what: string, most: number): TryLimit[] {
  return isKnownPhone ? [] : [{ name: `${what} from ${address}`, most, windowMs: HOUR_MS }];
}

export function sendsFromAddress(context: AccountContext, asker: Asker): TryLimit[] {
  return perAddress(asker, 'send', context.signInSendsPerAddress);
}

export function triesFromAddress(context: AccountContext, asker: Asker): TryLimit[] {
  return perAddress(asker, 'try', context.signInSendsPerAddress * TRIES_PER_CODE);
}

export function sendsToNumber(asker: Asker): TryLimit[] {
  return sharedOut(asker, { name: 'sends', most: SENDS_PER_ASKER, windowMs: HOUR_MS });
}

export function wrongTriesForNumber(asker: Asker): TryLimit[] {
  return sharedOut(asker, { name: 'wrong tries', most: WRONG_TRIES_PER_ASKER, windowMs: DAY_MS });
}

/** Counted for each asker, so that a stranger's tries never spend the owner's code. */
export function triesOfCode(asker: Asker, code: { expiresAt: Date }): TryLimit {
  const name = `${aboutNumber(asker.mobile)}code ${code.expiresAt.getTime()} by ${asker.name}`;
  return { name, most: TRIES_PER_CODE, windowMs: CODE_LIFE_MS, refusal: 'code_spent' };
}

export async function unlockSignIn(db: Database, mobile: string): Promise<void> {
  await db
    .deleteFrom('tryCounts')
    .where('name', 'like', `${aboutNumber(mobile)}%`)
    .execute();
}
