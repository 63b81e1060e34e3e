// A token whose mandate a restore lost is cancelled too, from when the hold is lifted.
export const lostTokens: string[] = [
  `alter table cancellations alter mandate_id drop not null, alter due_at drop not null`,
];
