export const watch: string[] = [
  `create table watch (
    identity text,
    timeline text,
    beat_at timestamptz,
    beat_on_books timestamptz,
    clock_doubted_at timestamptz,
    endings_wait_until timestamptz,
    restored_to timestamptz,
    restore_seen_at timestamptz,
    reconciled_at timestamptz,
    upi_unchecked boolean not null default false,
    resumed_at timestamptz
  )`,
  `create unique index watch_has_one_row on watch ((true))`,
  `insert into watch default values`,
];
