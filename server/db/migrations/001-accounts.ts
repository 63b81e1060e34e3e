export const accounts: string[] = [
  `create table owners (
    id text collate "C" primary key,
    mobile text not null unique
  )`,

  `create table businesses (
    id text collate "C" primary key,
    owner_uid text collate "C" not null unique references owners,
    name text not null,
    category text not null,
    pan text not null,
    bank_ifsc text not null,
    bank_account_masked text not null,
    bank_account_hash text not null,
    provider_merchant_id text unique,
    status text not null,
    rejection_reason text,
    verdict_at timestamptz,
    enach_merchant_id text unique,
    enach_status text not null,
    enach_rejection_reason text,
    enach_verdict_at timestamptz,
    language text not null,
    auto_retry boolean not null,
    created_at timestamptz not null
  )`,

  `create table onboardings (
    owner_uid text collate "C" not null references owners,
    rail text not null,
    progress jsonb not null,
    primary key (owner_uid, rail)
  )`,

  `create table customers (
    id text collate "C" primary key,
    business_id text collate "C" not null references businesses,
    name text not null,
    mobile text not null,
    upi_id text,
    email text,
    notes text,
    last_used_at timestamptz not null,
    deleted_at timestamptz,
    created_at timestamptz not null,
    updated_at timestamptz not null
  )`,

  `create table feedback (
    id text collate "C" primary key,
    business_id text collate "C" not null references businesses,
    category text not null,
    text text not null,
    created_at timestamptz not null
  )`,

  `create table installation (
    only_row boolean primary key default true check (only_row),
    mode text not null,
    secret text
  )`,

  `create table sign_in_codes (
    mobile text primary key,
    code_hash text not null,
    tries integer not null,
    expires_at timestamptz not null
  )`,

  `create table sessions (
    token_hash text collate "C" primary key,
    owner_uid text collate "C" not null references owners,
    expires_at timestamptz not null
  )`,
  `create index sessions_expiry on sessions (expires_at)`,

  `create table try_counts (
    name text collate "C" primary key,
    tries integer not null,
    expires_at timestamptz not null
  )`,

  // A lease lasts seconds, so it is not worth a disk flush.
  `create unlogged table leases (
    name text collate "C" primary key,
    holder text not null,
    expires_at timestamptz not null
  )`,

  `create table idempotency_keys (
    owner_uid text collate "C" not null references owners,
    key text collate "C" not null,
    request_hash text not null,
    status integer,
    body text,
    expires_at timestamptz not null,
    primary key (owner_uid, key)
  )`,
  `create index idempotency_keys_expiry on idempotency_keys (expires_at)`,
];
