export const pausedFees: string[] = [
  // The fees that a pause with an end date will skip are no longer counted as due.
  `update daily_totals as totals
    set billed_paise = billed_paise - paise, outstanding_paise = outstanding_paise - paise
    from (
      select d.business_id, d.scheduled_date, sum(d.outstanding_paise) as paise
      from mandates as m join debits as d on d.mandate_id = m.id
      where d.run_date < m.paused_until and d.bill_label is null and not d.counted_overdue
        and d.status <> 'processing'
      group by 1, 2) as fees
    where totals.business_id = fees.business_id and totals.day = fees.scheduled_date`,
];
