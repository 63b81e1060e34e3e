// Which records need attention. Each test of another table is a subquery for one value, which the
// planner runs row by row: a join might read a large business's whole book to fill one page.
import { sql } from 'kysely';
import { HOUR_MS, later } from '../../../domain/calendar';
import { successorOf } from './dues';
import { BY_ID, type Listing, type Sql } from './paging';
import type { View } from './view';

const LINK_WARNING_MS = 6 * HOUR_MS;

const ENDED_BY_PAYER = sql`('revoked_by_payer', 'account_closed', 'mandate_inactive')`;
const UNATTENDED = sql`debits.status = 'failed' and run_date is null and not debits.dismissed`;

// These conditions are all on the nearest `mandates`.
const hasDebit = (condition: Sql): Sql =>
  sql`(select true from debits where mandate_id = mandates.id and ${condition} limit 1) is not null`;
const HAS_DUES = hasDebit(sql`debits.status in ('failed', 'removed')`);
const IS_OPEN = sql`${successorOf('mandates.id', sql`true`)} is null
  and (select deleted_at is null from customers where id = mandates.customer_id)`;
const HAS_OWN_ROW = sql`(mandates.status = 'failed' or mandates.end_reason in ${ENDED_BY_PAYER}
  or ${hasDebit(UNATTENDED)})`;

const isLatestAttempt = sql`(
  select id from mandates as sibling
  where sibling.replaces_mandate_id = unapproved.replaces_mandate_id and sibling.status = 'failed'
  order by ended_at desc, id desc limit 1) = unapproved.id`;

export interface Section extends Listing {
  name: 'links' | 'debits' | 'revoked' | 'unapproved';
}

/** Most urgent first: a link has hours left, and a failed debit has until its mandate ends. */
export function attentionSections({ businessId, now }: View): Section[] {
  const lastEndedFirst: Omit<Listing, 'sources'> = {
    keys: [[sql`ended_at`, 'timestamptz'], BY_ID],
    descending: true,
  };
  const links = sql`mandates where business_id = ${businessId} and not dismissed
    and status = 'pending_authorisation' and not awaiting_bank
    and approve_by > ${now} and approve_by < ${later(now, LINK_WARNING_MS)}`;

  const debits = sql`debits where business_id = ${businessId} and ${UNATTENDED} and (
    select (end_reason in ${ENDED_BY_PAYER}) is not true and ${IS_OPEN}
    from mandates where id = debits.mandate_id)`;

  const revoked = sql`mandates where business_id = ${businessId} and not dismissed
    and status = 'revoked' and end_reason in ${ENDED_BY_PAYER}
    and (approved_at is not null or replaces_mandate_id is null) and ${IS_OPEN} and ${HAS_DUES}`;

  // A successor that was not approved stands for its predecessor, which still holds the dues.
  const unapproved = sql`mandates as unapproved where business_id = ${businessId} and not dismissed
    and status = 'failed' and end_reason in ('approval_lapsed', 'approval_declined', 'approval_rejected') and (
      select not mandates.dismissed and ${IS_OPEN} and (
        mandates.id = unapproved.id or (${isLatestAttempt} and ${HAS_DUES} and not ${HAS_OWN_ROW}))
      from mandates where id = coalesce(unapproved.replaces_mandate_id, unapproved.id))`;

  return [
    { name: 'links', sources: [links], keys: [[sql`approve_by`, 'timestamptz'], BY_ID] },
    {
      name: 'debits',
      sources: [debits],
      keys: [[sql`scheduled_date`, 'date'], BY_ID],
      descending: true,
    },
    { name: 'revoked', sources: [revoked], ...lastEndedFirst },
    { name: 'unapproved', sources: [unapproved], ...lastEndedFirst },
  ];
}
