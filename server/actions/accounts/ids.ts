import { randomBytes } from 'node:crypto';
import { type AccountContext, keyedHash } from './account-context';

const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 20;

function idFrom(bytes: Buffer): string {
  let id = '';
  for (const byte of bytes.subarray(0, ID_LENGTH)) id += ALPHABET[byte % ALPHABET.length];
  return id;
}

export function randomId(): string {
  return idFrom(randomBytes(ID_LENGTH));
}

/** As unguessable as a random id, but the same each time, so that a repeat finds its record. */
export function derivedId(context: AccountContext, ...parts: string[]): string {
  return idFrom(Buffer.from(keyedHash(context, 'id', ...parts), 'hex'));
}
