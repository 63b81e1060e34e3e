export const terms: string[] = [
  `alter table mandates add last_amount_paise integer, add paused_until date`,
  `alter table debits add bill_label text, add counts_on date`,
  `alter table history add change jsonb`,
];
