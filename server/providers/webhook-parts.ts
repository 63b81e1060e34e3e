import { createHash } from 'node:crypto';
import type { RailEvent } from '../../domain/rail-events';

type Without<Union, Key extends PropertyKey> = Union extends unknown ? Omit<Union, Key> : never;

/** What an event says, apart from whose it is and when it happened. */
export type Meaning = Without<RailEvent, 'account' | 'at'>;

export const IGNORED: Meaning = { kind: 'ignored' };

/** Names an event that has no id of its own. */
export function digest(body: string): string {
  return createHash('sha256').update(body).digest('base64url');
}

/** A signed event is worth keeping even when its time is not: it then counts from its arrival. */
export function eventTime(time: string | number | undefined, now: () => Date): string {
  const stated = new Date(time ?? NaN);
  const year = stated.getUTCFullYear();
  return (year >= 1970 && year <= 9999 ? stated : now()).toISOString();
}

const PAYER = '(?:customer|payer|user|shopper)';
const SAID_NO = '(?:declined|rejected|cancell?ed|stopped)';
const PAYERS_REFUSAL = new RegExp(
  `${SAID_NO} by (?:the )?${PAYER}|${PAYER} (?:has )?${SAID_NO}`,
  'i',
);

/** For a bank's free text, where there is no code to go by. */
export const saysPayerRefused = (text: string): boolean => PAYERS_REFUSAL.test(text);
