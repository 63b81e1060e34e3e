// The closed sets of words for imports and bulk actions. Free of zod, like the vocabulary.

export const IMPORT_KINDS = ['mandates', 'bills'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What can be done to many mandates at once. */
export const BULK_ACTIONS = [
  'retry',
  'pause',
  'resume',
  'restore',
  'send_again',
  'message',
  'change',
] as const;
export type BulkAction = (typeof BULK_ACTIONS)[number];

export const BATCH_KINDS = [...IMPORT_KINDS, ...BULK_ACTIONS] as const;
export type BatchKind = (typeof BATCH_KINDS)[number];

export const BATCH_STATUSES = ['preview', 'running', 'done'] as const;

export const ROW_STATUSES = ['ready', 'problem', 'exists', 'done', 'failed', 'left_out'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

export const LEFT_OUT_REASONS = [
  'total',
  'heading',
  'advance',
  'no_amount',
  'by_merchant',
] as const;
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];

/** What a sheet's column can be used for. `surname` joins the name, and `block` the flat. */
export const SHEET_FIELDS = [
  'name',
  'surname',
  'mobile',
  'email',
  'block',
  'label',
  'mandateLabel',
  'amountPaise',
  'frequency',
  'startDate',
  'endDate',
  'totalDebits',
  'date',
] as const;
export type SheetField = (typeof SHEET_FIELDS)[number];

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
