export const messages: string[] = [
  `alter table businesses add reminders boolean not null default true`,
  // Release 1.0.0 could not write off an ended mandate's dues, so many were settled in the notebook.
  `alter table mandates add reminded boolean not null default true`,
  `update mandates set reminded = false where ended_at is not null`,

  `create table messages (
    id text collate "C" primary key,
    business_id text collate "C" not null,
    mandate_id text collate "C" not null references mandates,
    kind text not null,
    debit_id text collate "C",
    state text not null,
    wanted_at timestamptz not null,
    due_at timestamptz,
    sent_at timestamptz,
    mobile text not null,
    waits integer not null,
    check ((state in ('waiting', 'sending')) = (due_at is not null))
  )`,
  `create index messages_due on messages (due_at) where due_at is not null`,
  `create index messages_by_mandate on messages (mandate_id, sent_at)`,
  `create index messages_by_number on messages (business_id, mobile, sent_at)`,
  `create index messages_waiting on messages (debit_id) where state = 'waiting'`,

  `create table message_counts (
    business_id text collate "C" not null,
    day date not null,
    sent integer not null,
    primary key (business_id, day)
  )`,
];
