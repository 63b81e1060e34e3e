import { createHmac } from 'node:crypto';
import type { Context } from '../context';

export interface AccountContext extends Context {
  /** Keys the hashes of values short enough to guess: codes and account numbers. */
  secret: string;
  signInSendsPerAddress: number;
}

/** The first part says what the hash is for, so that one kind never passes as another. */
export function keyedHash({ secret }: AccountContext, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
