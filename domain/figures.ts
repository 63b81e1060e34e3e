/** Home's figures. Each opens the list that adds up to it. */
export const FIGURES = [
  'failed',
  'overdue',
  'expected',
  'with-bank',
  'collected',
  'paid-outside',
  'active',
] as const;
export type Figure = (typeof FIGURES)[number];
