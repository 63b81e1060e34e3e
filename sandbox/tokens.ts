// Which token a scripted event is about, on either rail.
import type { Token } from './books/records';
import { isLive } from './debit-rules';
import type { World } from './world';

export type TokenTerms = Omit<Token, 'status' | 'announced' | 'at'>;

/** A new token, unless this is the late news of one that is already revoked. */
export function approveToken(world: World, terms: TokenTerms, status: Token['status']): Token {
  const { tokens } = world.books;
  const overtaken = tokens.group(terms.mandateRef).find((token) => !token.announced);
  return overtaken
    ? tokens.update(overtaken.id, { announced: true })
    : tokens.put(terms.id, { ...terms, status, announced: true, at: world.now() });
}

/** The first live token, else the first there was, else one whose approval has yet to be told. */
export function revokeToken(world: World, terms: TokenTerms): Token {
  const { tokens } = world.books;
  const issued = tokens.group(terms.mandateRef);
  const live = issued.find(isLive);
  if (live) return tokens.update(live.id, { status: 'revoked' });
  return (
    issued[0] ??
    tokens.put(terms.id, { ...terms, status: 'revoked', announced: false, at: world.now() })
  );
}

export function inScriptedOrder<Item>(world: World, payment: Item[], token: Item[]): Item[] {
  return world.behaviour.webhookOrder === 'reversed'
    ? [...token, ...payment]
    : [...payment, ...token];
}
