// Which records need attention. Each test of another table is a subquery for one value, which the
// planner runs row by row: a join might read a large business's whole book to fill one page.
import { sql } from 'kysely';
import { addDays, dayOf, HOUR_MS, later } from '../../../domain/calendar';
import type { DebitAttentionKind } from '../../../domain/vocabulary';
import { BY_ID, type Order, type Section, type Sql } from './paging';
import { refundablePaymentId } from './refundable';
import { successorId } from './successors';
import type { View } from './view';

const LINK_WARNING_MS = 6 * HOUR_MS;
/** A double charge that has been refunded asks nothing of the merchant, so its row goes by itself. */
const REFUND_SHOWN_DAYS = 30;

const ENDED_BY_PAYER = sql`('revoked_by_payer', 'account_closed', 'mandate_inactive')`;
const NOT_APPROVED = sql`('approval_lapsed', 'approval_declined', 'approval_rejected')`;

// These conditions are all on the nearest `debits`.
const UNPAID = sql`status = 'failed' and run_date is null and outstanding_paise > 0`;
export const AWAITS_RETRY = sql`${UNPAID} and failure_reason <> 'charged_back'`;
const CHARGED_TWICE = sql`not dismissed and (
  select count(*) > 1 from payments where debit_id = debits.id and kind in ('autopay', 'pay_link'))`;

const whenFailed = (table: string): Sql => sql`(
  greatest(${sql.table(table)}.last_failed_at, ${sql.table(table)}.scheduled_date),
  ${sql.table(table)}.sequence_no)`;

/** It stands for all its mandate's failures, so Dismiss hides them until the next one. */
const STANDS_FOR_FAILURES = sql`${AWAITS_RETRY} and not dismissed and (
  select true from debits as other where mandate_id = debits.mandate_id and ${AWAITS_RETRY}
    and ${whenFailed('other')} > ${whenFailed('debits')} limit 1) is null`;

// These conditions are all on the nearest `mandates`.
const hasDebit = (condition: Sql): Sql =>
  sql`(select true from debits where mandate_id = mandates.id and ${condition} limit 1) is not null`;
const HAS_DUES = hasDebit(sql`status in ('failed', 'removed') and outstanding_paise > 0`);
const IS_OPEN = sql`${successorId} is null
  and (select deleted_at is null from customers where id = mandates.customer_id)`;
const HAS_OWN_ROW = sql`(mandates.status = 'failed' or mandates.end_reason in ${ENDED_BY_PAYER}
  or ${hasDebit(STANDS_FOR_FAILURES)})`;

const isLatestAttempt = sql`(
  select id from mandates as sibling
  where sibling.replaces_mandate_id = unapproved.replaces_mandate_id and sibling.status = 'failed'
  order by ended_at desc, id desc limit 1) = unapproved.id`;

type MandateSection = 'link_expiring' | 'mandate_revoked' | 'unapproved';

const LATEST_DUE: Order = { keys: [[sql`scheduled_date`, 'date'], BY_ID], descending: true };
const LAST_ENDED: Order = { keys: [[sql`ended_at`, 'timestamptz'], BY_ID], descending: true };

/** Money that moved wrongly. */
function moneySections({ businessId, now }: View): Section<DebitAttentionKind>[] {
  const own = sql`debits where business_id = ${businessId}`;
  // Only an excess that no provider will refund can be put away.
  const overpaid = sql`${own} and overpaid_paise > 0 and overpaid_paise > refunding_paise
    and (not dismissed or ${refundablePaymentId} is not null)`;
  const refunding = sql`${own} and overpaid_paise > 0 and overpaid_paise <= refunding_paise
    and ${CHARGED_TWICE}`;
  const refunded = sql`(
      select distinct debit_id as id from payments where business_id = ${businessId}
        and kind = 'refund' and received_on > ${addDays(dayOf(now), -REFUND_SHOWN_DAYS)}) as refunded
    where (select overpaid_paise = 0 and ${CHARGED_TWICE} from debits where id = refunded.id)`;
  const chargedBack = sql`${own} and ${UNPAID} and failure_reason = 'charged_back' and not dismissed`;
  return [
    { name: 'overpaid', sources: [overpaid], keys: [BY_ID] },
    { name: 'charged_twice', sources: [refunding, refunded], keys: [BY_ID] },
    { name: 'charged_back', sources: [chargedBack], ...LATEST_DUE },
  ];
}

/** The payer's money first. Then a link has hours left, and a failed debit until its mandate ends. */
export function attentionSections(view: View): Section<DebitAttentionKind | MandateSection>[] {
  const { businessId, now } = view;
  const links = sql`mandates where business_id = ${businessId} and not dismissed
    and status = 'pending_authorisation' and not awaiting_bank
    and approve_by > ${now} and approve_by < ${later(now, LINK_WARNING_MS)}`;

  const failed = sql`debits where business_id = ${businessId} and ${STANDS_FOR_FAILURES} and (
    select (end_reason in ${ENDED_BY_PAYER}) is not true and status <> 'failed' and ${IS_OPEN}
    from mandates where id = debits.mandate_id)`;

  const revoked = sql`mandates where business_id = ${businessId} and not dismissed
    and status = 'revoked' and end_reason in ${ENDED_BY_PAYER}
    and (approved_at is not null or replaces_mandate_id is null) and ${IS_OPEN} and ${HAS_DUES}`;

  // A successor that was not approved stands for its predecessor, which still holds the dues.
  const unapproved = sql`mandates as unapproved where business_id = ${businessId} and not dismissed
    and status = 'failed' and end_reason in ${NOT_APPROVED} and (
      select not mandates.dismissed and ${IS_OPEN} and (
        (mandates.id = unapproved.id and (amount_type <> 'fixed' or ${HAS_DUES}))
        or (${isLatestAttempt} and ${HAS_DUES} and not ${HAS_OWN_ROW}))
      from mandates where id = coalesce(unapproved.replaces_mandate_id, unapproved.id))`;

  return [
    ...moneySections(view),
    { name: 'link_expiring', sources: [links], keys: [[sql`approve_by`, 'timestamptz'], BY_ID] },
    { name: 'debit_failed', sources: [failed], ...LATEST_DUE },
    { name: 'mandate_revoked', sources: [revoked], ...LAST_ENDED },
    { name: 'unapproved', sources: [unapproved], ...LAST_ENDED },
  ];
}
