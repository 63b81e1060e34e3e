export const batches: string[] = [
  `create table batches (
    id text collate "C" primary key,
    business_id text collate "C" not null references businesses,
    kind text not null,
    facts json,
    created_at timestamptz not null,
    started_at timestamptz,
    expires_at timestamptz,
    check ((started_at is null) <> (expires_at is null))
  )`,
  `create index batches_listed on batches (business_id, created_at, id)`,
  `create index batches_expiry on batches (expires_at) where expires_at is not null`,

  `create table batch_sheets (
    batch_id text collate "C" primary key references batches on delete cascade,
    sheets text not null,
    choices text not null
  )`,
  // Kept for hours at most, so not worth compressing.
  `alter table batch_sheets alter sheets set storage external`,

  `create table batch_rows (
    id text collate "C",
    batch_id text collate "C" not null,
    line integer not null,
    status text not null,
    fields json not null,
    amount_paise integer,
    problem json,
    left_out text,
    customer_id text collate "C",
    mandate_id text collate "C",
    debit_id text collate "C",
    due_at timestamptz,
    tries integer not null default 0,
    primary key (batch_id, line)
  )`,
  // A foreign key is checked row by row, which is a third of the time that saving a preview takes.
  `create function delete_batch_rows() returns trigger language plpgsql as $$
    begin delete from batch_rows where batch_id = old.id; return null; end $$`,
  `create trigger delete_batch_rows after delete on batches
    for each row execute function delete_batch_rows()`,
  `create unique index batch_rows_by_id on batch_rows (id) where id is not null`,
  `create index batch_rows_due on batch_rows (due_at) where due_at is not null`,
  `create index batch_rows_to_run on batch_rows (batch_id, line)
    where status = 'ready' and id is not null`,
];
