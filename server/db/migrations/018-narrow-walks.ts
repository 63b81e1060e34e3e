export const narrowWalks: string[] = [
  // A search walks this without opening a row, and sweeps it for a word too short for a trigram.
  `drop index customers_by_name, customers_swept`,
  `create index customers_by_name on customers (business_id, lower(name collate "C"), id)
    include (name, search_text, mobile, deleted_at)`,

  // Tried or missed, and then booked again or skipped. A debit paid on its day never enters it.
  `create index debits_tried_before on debits (business_id, status, scheduled_date, id)
    where status in ('scheduled', 'notified', 'skipped')
      and (attempted_at is not null or missed_on is not null)`,
];
