// What the Adyen reports that were read since a restore are known to cover.
export const reportSpans: string[] = [
  `create table report_spans (
    restore_seen_at timestamptz not null,
    report text not null,
    account text not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    primary key (restore_seen_at, report, account, starts_at, ends_at)
  )`,
];
