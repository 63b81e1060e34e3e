export const businessControls: string[] = [
  `alter table businesses
    add suspended boolean not null default false,
    add bank_unlocked boolean not null default false,
    add enach_awaits_bank boolean not null default false,
    add enach_application jsonb`,

  `alter table mandates add noticed_mobile text`,
  `alter table leases rename to locks`,

  `create table known_phones (
    mobile text not null,
    token_hash text collate "C" not null,
    expires_at timestamptz not null,
    primary key (mobile, token_hash)
  )`,

  // A code that is waiting stays good, unless its tries are spent.
  `delete from sign_in_codes where tries >= 5`,
  `alter table sign_in_codes
    drop constraint sign_in_codes_pkey,
    drop tries,
    add asker text collate "C" not null default 'address unknown',
    add primary key (mobile, asker)`,
];
