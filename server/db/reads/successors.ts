// What followed a mandate that was sent again. Each of these is about the nearest `mandates`.
import { sql } from 'kysely';
import type { Predecessor } from '../../../domain/send-again';

const IS_PENDING = sql`status = 'pending_authorisation'`;
const HOLDS_DUES = sql`(approved_at is not null or keep_dues)`;
const SUCCESSORS = sql`mandates as later where replaces_mandate_id = mandates.id
  and provider_mandate_ref is not null and (${IS_PENDING} or ${HOLDS_DUES})`;

/** The successor that waits for approval, or else the latest. Null when it has none. */
export const successorId = sql<string | null>`(
  select id from ${SUCCESSORS} order by ${IS_PENDING} desc, created_at desc, id limit 1)`;

export const successorFacts = sql<Pick<Predecessor, 'hasPendingSuccessor' | 'wasReplaced'>>`(
  select json_build_object(
    'hasPendingSuccessor', coalesce(bool_or(${IS_PENDING}), false),
    'wasReplaced', coalesce(bool_or(${HOLDS_DUES}), false))
  from ${SUCCESSORS})`;

/**
 * Never approved, owed by nobody, and sent again since: only an earlier try at the same sale.
 * Every try names the first mandate as the one that it replaces.
 */
export const wasTriedAgain = sql<boolean>`case
  when ended_at is null or approved_at is not null or keep_dues then false
  else (
    select true from mandates as later
    where later.replaces_mandate_id in (mandates.id, mandates.replaces_mandate_id)
      and later.provider_mandate_ref is not null and later.status <> 'draft'
      and (later.replaces_mandate_id = mandates.id or later.ended_at is null
        or (later.ended_at, later.id) > (mandates.ended_at, mandates.id))
    limit 1) is not null end`;
