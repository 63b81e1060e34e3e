export const lanes: string[] = [
  `alter table debits rename setbacks to waits`,
  `alter table cancellations rename setbacks to waits`,
  `alter table debits
    add mandate_rail text not null default 'upi',
    add stalled_by text,
    add rebookings integer not null default 0`,
  `alter table debits alter mandate_rail drop default`,
  `update debits set mandate_rail = 'enach'
    where mandate_id in (select id from mandates where rail = 'enach')`,

  // Each rail's work is claimed apart, and must not be looked for among the other's.
  `drop index debits_due, mandates_due, cancellations_due, refunds_due`,
  `create index debits_due on debits (mandate_rail, coalesce(leased_until, due_at), business_id)
    where coalesce(leased_until, due_at) is not null`,
  `create index mandates_due on mandates (rail, due_at) where due_at is not null`,
  `create index cancellations_due on cancellations (rail, due_at)`,
  `create index refunds_due on refunds (rail, due_at) where due_at is not null`,
];
