// The expressions and conditions here are repeated in ../reads, where they must stay the same for
// the planner to use these indexes.
export const lists: string[] = [
  `create index customers_by_name on customers (business_id, lower(name collate "C"), id)
    include (name, mobile, deleted_at)`,
  `create index customers_by_use on customers (business_id, last_used_at, id)
    include (name, mobile) where deleted_at is null`,

  // Filters come last, where they are tested inside the index and leave its order alone.
  `create index mandates_listed on mandates (
    business_id,
    coalesce(next_debit_date, date '9999-12-31'),
    date_part('epoch', to_timestamp(0) - created_at),
    id,
    status,
    purpose
  )`,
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

  // Every run of three characters, marked as one business's. pg_trgm would find no letters in Hindi
  // under the C locale. The cost keeps the planner from calling this row by row.
  `create function trigrams(business_id text, words text) returns text[]
    language sql immutable strict parallel safe cost 10000
    return array(
      select business_id || lower(substr(words, start, 3) collate "C")
      from generate_series(1, length(words) - 2) as start)`,
  `create index customers_search on customers
    using gin (trigrams(business_id, name || ' ' || mobile)) with (fastupdate = off)`,
  // A label never changes, so it is indexed apart from the row that the collector keeps rewriting.
  `create table labels (
    id text collate "C" not null,
    business_id text collate "C" not null,
    label text not null
  )`,
  `create index labels_search on labels
    using gin (trigrams(business_id, label)) with (fastupdate = off)`,
  `create function copy_label() returns trigger language plpgsql as $$
    begin insert into labels values (new.id, new.business_id, new.label); return null; end $$`,
  `create trigger copy_label after insert on mandates
    for each row when (new.label is not null) execute function copy_label()`,
];
