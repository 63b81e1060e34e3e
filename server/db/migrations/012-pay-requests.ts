export const payRequests: string[] = [
  `create table pay_requests (
    id text collate "C" primary key,
    mandate_id text collate "C" not null references mandates,
    account text not null,
    shares jsonb not null,
    form text not null,
    state text not null,
    uri text,
    qr_image text,
    paid_paise integer not null,
    opened_at timestamptz not null,
    expires_at timestamptz not null,
    seq bigint generated always as identity
  )`,
  `create index pay_requests_by_mandate on pay_requests (mandate_id, seq)`,
  `alter table debits add paying_until timestamptz`,
];
