// The expressions and conditions here are repeated in ../reads, where they must stay the same for
// the planner to use these indexes. A debit that is paid on its day enters none of them.
export const bookLists: string[] = [
  `drop index debits_settled_off_date`,
  `create index debits_tried_off_date on debits
    (business_id, ((attempted_at at time zone interval '05:30')::date), id)
    where (attempted_at at time zone interval '05:30')::date <> scheduled_date`,
  `create index debits_failed on debits (business_id, scheduled_date, id)
    where failed_on is not null and outstanding_paise > 0`,

  `drop index debits_unattended`,
  `create index debits_unattended on debits (business_id, scheduled_date, id)
    where status = 'failed' and run_date is null and outstanding_paise > 0 and not dismissed
      and failure_reason <> 'charged_back'`,
  `create index debits_charged_back on debits (business_id, scheduled_date, id)
    where status = 'failed' and outstanding_paise > 0 and not dismissed
      and failure_reason = 'charged_back'`,

  `drop index mandates_ended`,
  `create index mandates_ended on mandates (business_id, status, ended_at, id)
    where not dismissed and end_reason in (
      'revoked_by_payer', 'account_closed', 'mandate_inactive',
      'approval_lapsed', 'approval_declined', 'approval_rejected'
    )`,

  `create index payments_refunded on payments (business_id, received_on) where kind = 'refund'`,
  `create index payments_outside on payments (business_id, received_on, seq)
    where source = 'paid_outside'`,
];
