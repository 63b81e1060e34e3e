const indianDay = (instant: string): string => `(${instant} at time zone interval '05:30')::date`;

const tables = [
  `alter table mandates
    add max_amount_paise integer,
    add keep_dues boolean not null default false,
    add takes_over_paise bigint not null default 0`,
  `update mandates set max_amount_paise = amount_paise`,
  `alter table mandates alter max_amount_paise set not null,
    add constraint mandates_maximum check (
      max_amount_paise between amount_paise
        and case rail when 'upi' then 10000000 else 100000000 end)`,
  // What one successor does not cover can be sent again.
  `drop index mandates_one_successor`,
  `create unique index mandates_one_successor on mandates (replaces_mandate_id)
    where replaces_mandate_id is not null and status = 'pending_authorisation'`,

  `alter table debits
    add payment_rows integer not null default 0,
    add paid_paise integer not null default 0,
    add waived_paise integer not null default 0,
    add carried_paise integer not null default 0,
    add refunding_paise integer not null default 0,
    add outstanding_paise integer not null default 0,
    add overpaid_paise integer not null default 0,
    add holds_dues boolean not null default false,
    add failed_on date,
    add overdue_from date,
    add counted_overdue boolean not null default false,
    add leased_until timestamptz`,
  `update debits set leased_until = due_at, due_at = null where claimed`,
  `alter table debits drop claimed`,
  `drop index debits_due`,

  `alter table attempts add amount_paise integer, add disputed_paise integer`,
  `update attempts set amount_paise = debits.amount_paise from debits where debits.id = debit_id`,
  `alter table attempts alter amount_paise set not null`,

  `create table payments (
    id text collate "C" primary key,
    seq bigint generated always as identity,
    payment_id text collate "C" not null,
    business_id text collate "C" not null,
    customer_id text collate "C" not null,
    mandate_id text collate "C" not null,
    debit_id text collate "C" not null references debits,
    kind text not null,
    source text not null,
    amount_paise integer not null,
    reverses_id text collate "C",
    received_on date not null,
    recorded_at timestamptz not null,
    method text,
    note text,
    reason text,
    provider_ref text collate "C",
    attempt_id text collate "C",
    check (amount_paise > 0 or (amount_paise < 0 and reverses_id is not null))
  )`,
  `create index payments_by_debit on payments (debit_id)`,
  `create index payments_by_payment on payments (payment_id)`,
  `create index payments_by_customer on payments (customer_id, received_on, seq)`,
  `create index payments_by_day on payments (business_id, received_on, seq)`,
  `create index payments_by_provider_ref on payments (provider_ref) where provider_ref is not null`,

  `create table refunds (
    id text collate "C" primary key,
    mandate_id text collate "C" not null references mandates,
    debit_id text collate "C" not null references debits,
    payment_id text collate "C" not null,
    rail text not null,
    account text not null,
    payment_ref text collate "C" not null,
    amount_paise integer not null check (amount_paise > 0),
    state text not null,
    calls integer not null,
    asked_at timestamptz not null,
    due_at timestamptz,
    waits integer not null
  )`,
  `create index refunds_by_debit on refunds (debit_id)`,
  `create index refunds_due on refunds (due_at) where due_at is not null`,

  `alter table daily_totals
    add processing_paise bigint not null default 0,
    add processing_debits integer not null default 0,
    add paid_outside_paise bigint not null default 0,
    add billed_paise bigint not null default 0,
    add outstanding_paise bigint not null default 0,
    add overdue_paise bigint not null default 0`,
  `create table customer_totals (
    customer_id text collate "C" primary key,
    business_id text collate "C" not null,
    overdue_paise bigint not null
  )`,
  `create index customer_totals_overdue on customer_totals (business_id, overdue_paise, customer_id)
    where overdue_paise > 0`,
];

/** `entries` gives at most one row for each debit and `at`. Rows are numbered as `addRow` does. */
function enter(entries: string, more: Record<string, string> = {}): string[] {
  const columns = { payment_id: 'id', kind: 'source', ...more };
  return [
    `insert into payments (id, business_id, customer_id, mandate_id, debit_id, source, amount_paise,
      received_on, recorded_at, ${Object.keys(columns).join(', ')})
    select id, business_id, customer_id, mandate_id, debit_id, source, paise,
      ${indianDay('at')}, at, ${Object.values(columns).join(', ')}
    from (
      select e.*, d.business_id, d.mandate_id, m.customer_id,
        d.id || 'P' || d.payment_rows + row_number() over (partition by d.id order by e.at) as id
      from (${entries}) as e
        join debits d on d.id = e.debit_id join mandates m on m.id = d.mandate_id
      where e.paise <> 0) as numbered
    order by at, id`,
    `update debits set payment_rows = count, paid_paise = paid, waived_paise = waived,
      carried_paise = carried
    from (
      select debit_id, count(*),
        sum(case when source in ('waived', 'carried_over') then 0 else amount_paise end) as paid,
        sum(case when source = 'waived' then amount_paise else 0 end) as waived,
        sum(case when source = 'carried_over' then amount_paise else 0 end) as carried
      from payments group by debit_id) as sums
    where id = debit_id and payment_rows <> count`,
  ];
}

const LEFT = 'd.amount_paise - d.paid_paise - d.waived_paise - d.carried_paise';
const openCase = (kind: string): string =>
  `select debit_id from cases where kind = '${kind}' and settled_at is null`;

// A payer charged twice gets both rows, unless the operator has since settled the case by hand.
const rows = [
  ...enter(
    `select d.id as debit_id, d.amount_paise as paise, h.at, h.cause,
      case h.cause when 'paid_outside' then h.cause else 'waived' end as source
    from debits d join history h on h.mandate_id = d.mandate_id and h.debit_id = d.id
    where h.to_status = 'skipped' and h.from_status <> 'skipped'
      and (d.status = 'skipped' or d.id in (${openCase('success_on_skipped_debit')}))`,
    { reason: `nullif(cause, 'paid_outside')` },
  ),
  ...enter(
    `select debit_id, paise, 'autopay' as source, attempt_id, payment_ref,
      case place when 1 then coalesce(settled_at, closed_at) else closed_at end as at
    from (
      select a.debit_id, a.amount_paise as paise, a.id as attempt_id, a.payment_ref, a.closed_at,
        d.settled_at, row_number() over (partition by d.id order by a.closed_at, a.id) as place
      from attempts a join debits d on d.id = a.debit_id where a.state = 'succeeded') as paid
    where place = 1 or debit_id in (${openCase('second_success')})`,
    { provider_ref: 'payment_ref', attempt_id: 'attempt_id' },
  ),
  ...enter(
    `select debit_id, paise, 'carried_over' as source, at, successor from (
      select d.id as debit_id, s.approved_at as at, s.id as successor,
        least(d.amount_paise, s.amount_paise::bigint * s.period_count + d.amount_paise
          - sum(d.amount_paise) over (partition by s.id order by d.scheduled_date, d.id)) as paise
      from mandates s join mandates m on m.id = s.replaces_mandate_id
        join debits d on d.mandate_id = m.id
      where s.approved_at is not null and s.amount_type = 'fixed' and m.approved_at is not null
        and d.status in ('failed', 'removed')) as taken
    where paise > 0`,
    { payment_id: `successor || 'C'` },
  ),
  ...enter(
    `select p.debit_id, -p.amount_paise as paise, p.source, c.raised_at as at,
      p.payment_id as reversed, p.provider_ref, p.attempt_id
    from cases c join payments p on p.attempt_id = c.subject where c.kind = 'chargeback'`,
    {
      kind: `'chargeback'`,
      reverses_id: 'reversed',
      provider_ref: 'provider_ref',
      attempt_id: 'attempt_id',
    },
  ),
  `update debits d set status = 'failed', settled_at = null, failure_reason = 'charged_back',
    dismissed = false, failed_on = p.received_on
  from payments p where p.debit_id = d.id and p.kind = 'chargeback' and ${LEFT} > 0`,
  ...enter(
    `select d.id as debit_id, ${LEFT} as paise, 'waived' as source, c.deleted_at as at
    from debits d join mandates m on m.id = d.mandate_id join customers c on c.id = m.customer_id
    where c.deleted_at is not null and m.approved_at is not null and ${LEFT} > 0`,
    { payment_id: `customer_id || 'W'`, reason: `'written_off'` },
  ),
];

const dues = [
  `update debits set failed_on = least(failed_on, first.day)
  from (
    select debit_id, min(${indianDay('at')}) as day from history
    where to_status = 'failed' and debit_id is not null group by debit_id) as first
  where id = debit_id`,
  `update debits d set
    outstanding_paise = greatest(0, ${LEFT}),
    overpaid_paise = greatest(0, -(${LEFT})),
    holds_dues = m.approved_at is not null,
    counted_overdue = m.approved_at is not null and ${LEFT} > 0 and failed_on is not null,
    overdue_from = case
      when m.approved_at is not null and ${LEFT} > 0
        and (d.status <> 'processing' or failed_on is not null)
      then least(failed_on, scheduled_date + 1) end
  from mandates m where m.id = d.mandate_id`,
  `update debits set due_at = overdue_from::timestamp at time zone interval '05:30'
  where due_at is null and overdue_from is not null and not counted_overdue`,
  `update mandates s set takes_over_paise = least(amount_paise::bigint * period_count, (
    select coalesce(sum(greatest(0, d.amount_paise - d.paid_paise - d.waived_paise)), 0)
    from debits d where d.mandate_id = s.replaces_mandate_id and d.holds_dues))
  where replaces_mandate_id is not null and amount_type = 'fixed' and status <> 'draft'`,
  `create index debits_due on debits (coalesce(leased_until, due_at), business_id)
    where coalesce(leased_until, due_at) is not null`,
  `create index debits_leased on debits (leased_until) where leased_until is not null`,
  `create index debits_overpaid on debits (business_id, id) where overpaid_paise > 0`,
];

const FIGURES = [
  'expected_paise',
  'received_paise',
  'upcoming_paise',
  'upcoming_debits',
  'processing_paise',
  'processing_debits',
  'collected_paise',
  'paid_outside_paise',
  'billed_paise',
  'outstanding_paise',
  'failed_paise',
  'overdue_paise',
];
const TO_RUN = `case when mandate_active and status <> 'processing' then run_date end`;
const WITH_BANK = `case when status = 'processing' then run_date end`;

const totals = [
  `delete from daily_totals`,
  `insert into daily_totals (business_id, day, ${FIGURES.join(', ')})
  select business_id, day,
    ${FIGURES.map((name) => `sum(case figure when '${name}' then amount else 0 end)`).join(', ')}
  from (
    select business_id, counted.* from debits, lateral (values
      (scheduled_date, 'billed_paise', amount_paise - waived_paise - carried_paise),
      (scheduled_date, 'outstanding_paise', outstanding_paise),
      (overdue_from, 'overdue_paise', outstanding_paise),
      (case when failed_on is not null then scheduled_date end, 'failed_paise', outstanding_paise),
      (case when failure_reason = 'missed' and failed_on = scheduled_date then failed_on end,
        'expected_paise', outstanding_paise),
      (${WITH_BANK}, 'processing_paise', coalesce(notice_amount_paise, outstanding_paise)),
      (${WITH_BANK}, 'processing_debits', 1),
      (${TO_RUN}, 'expected_paise', outstanding_paise),
      (${TO_RUN}, 'upcoming_paise', outstanding_paise),
      (${TO_RUN}, 'upcoming_debits', 1)) as counted (day, figure, amount)
    where holds_dues
    union all
    select business_id, ${indianDay('started_at')}, figure, a.amount_paise
    from attempts a join debits d on d.id = a.debit_id,
      (values ('expected_paise'), ('received_paise')) as counted (figure)
    where figure = 'expected_paise' or state = 'succeeded'
    union all
    select business_id, received_on,
      case source when 'autopay' then 'collected_paise' else 'paid_outside_paise' end, amount_paise
    from payments where source in ('autopay', 'paid_outside')) as amounts
  where day is not null group by business_id, day`,
  `insert into customer_totals (customer_id, business_id, overdue_paise)
  select m.customer_id, m.business_id, sum(outstanding_paise)
  from debits d join mandates m on m.id = d.mandate_id
  where counted_overdue group by m.customer_id, m.business_id`,
];

/** Turns what 1.0.0 kept as debits' statuses into payment rows, and works the totals out again. */
export const payments: string[] = [...tables, ...rows, ...dues, ...totals];
