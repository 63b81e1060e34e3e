// The expressions and conditions here are repeated in ../reads, where they must stay the same for
// the planner to use these indexes. Included columns let a search skip the table itself.
export const lists: string[] = [
  `create index customers_by_name on customers (business_id, lower(name collate "C"), id)
    include (name, mobile, deleted_at)`,
  `create index customers_by_use on customers (business_id, last_used_at, id)
    include (name, mobile) where deleted_at is null`,

  `create index mandates_listed on mandates (
    business_id,
    coalesce(next_debit_date, date '9999-12-31'),
    date_part('epoch', to_timestamp(0) - created_at),
    id
  ) include (next_debit_date, created_at, status, purpose, customer_id, label)`,
  `create index mandates_pending on mandates (business_id, approve_by, id)
    where status = 'pending_authorisation'`,
  `create index mandates_ended on mandates (business_id, status, ended_at, id)
    where not dismissed and end_reason in (
      'revoked_by_payer', 'account_closed', 'mandate_inactive', 'approval_lapsed', 'approval_declined'
    )`,
  `create index mandates_by_predecessor on mandates (replaces_mandate_id)
    where replaces_mandate_id is not null`,

  // The only one of these that a debit which is paid on its day enters at every step.
  `create index debits_listed on debits (business_id, status, scheduled_date, id)
    where status <> 'removed'`,
  `create index debits_upcoming on debits (business_id, run_date, id)
    where mandate_active and run_date is not null and status <> 'processing'`,
  `create index debits_unattended on debits (business_id, scheduled_date, id)
    where status = 'failed' and run_date is null and not dismissed`,
  `create index debits_settled_off_date on debits (business_id, settled_at, id)
    where (settled_at at time zone interval '05:30')::date <> scheduled_date`,
];
