export const missedDays: string[] = [
  `alter table debits add missed_on date`,
  `update debits set missed_on = failed_on
    where failure_reason = 'missed' and failed_on = scheduled_date`,
  `create index debits_missed_later on debits (business_id, missed_on)
    where missed_on <> scheduled_date`,
];
