// What the routes under /batches take and answer.
import * as z from 'zod/mini';
import * as words from '../batch-words';
import { MAX_ROWS } from '../sheets/sheet';
import { MANDATE_STATUSES } from '../vocabulary';
import * as field from './fields';
import { restoreRequest } from './payment-requests';
import { mandateQuery, pageQuery } from './queries';
import { customerRequest, mandateRequest } from './requests';
import { limits, pauseRequest, termsChange } from './term-changes';

type Changes<Shape> = z.ZodMiniObject<{
  [Key in keyof Shape]: z.ZodMiniOptional<z.ZodMiniType<z.output<Shape[Key]>>>;
}>;

/** Like `partial`, but a field that is left out stays out rather than taking its default. */
function changesTo<Shape extends Record<string, z.ZodMiniType>>(shape: Shape): Changes<Shape> {
  const optional = Object.entries(shape).map(([key, schema]) => [
    key,
    z.optional(schema instanceof z.ZodMiniDefault ? schema.def.innerType : schema),
  ]);
  return z.object(Object.fromEntries(optional), field.because('invalid_value')) as Changes<Shape>;
}

/** All that `POST /mandates` takes but whose mandate it is. */
export const importedTerms = z.omit(mandateRequest, {
  customerId: true,
  replacesMandateId: true,
  unpaidPaise: true,
});

export const importedCustomer = z.pick(customerRequest, { name: true, mobile: true, email: true });

export const importQuery = z.object({ kind: field.oneOf(words.IMPORT_KINDS) });

/** By its place, counted from 0, or by its name. */
const placeOrName = z.union([z.int().check(z.minimum(0)), field.line(300)], 'invalid_value');

export const batchChange = z.object({
  defaults: z.optional(changesTo({ ...importedTerms.shape, date: field.orBlank(field.day) })),
  columns: z.optional(z.partialRecord(field.oneOf(words.SHEET_FIELDS), z.nullable(placeOrName))),
  sheet: z.optional(placeOrName),
  dateOrder: z.optional(field.oneOf(words.DATE_ORDERS)),
  /** Whether rows with no amount become customers alone. */
  addCustomers: z.optional(z.boolean()),
});
export type BatchChange = z.output<typeof batchChange>;
export type Defaults = NonNullable<BatchChange['defaults']>;

export const rowMend = changesTo({
  ...importedCustomer.shape,
  ...importedTerms.shape,
  date: field.orBlank(field.day),
  /** For a bill: the mandate that it goes on. */
  mandateId: field.orBlank(field.id),
  leaveOut: z.boolean(),
});
export type RowMend = z.output<typeof rowMend>;

export const rowAddress = z.object({
  id: field.id,
  line: z.coerce.number().check(z.multipleOf(1), z.minimum(1), z.maximum(2 ** 20)),
});

const MAX_RISE_PERCENT = 1000;
/** Negative for a cut. */
export const percent = z
  .number(field.because('invalid_percent'))
  .check(
    z.refine(
      (value) => value > -100 && value !== 0 && value <= MAX_RISE_PERCENT,
      'invalid_percent',
    ),
  );

const mandateIds = z.optional(z.array(field.id).check(z.maxLength(MAX_ROWS, 'too_many_rows')));

export const bulkRequest = z.object({
  action: field.oneOf(words.BULK_ACTIONS),
  ...pauseRequest.shape,
  ...restoreRequest.shape,
  ...z.omit(termsChange, { fromDebitId: true }).shape,
  /** For `change`, in place of `amountPaise`. */
  percent: field.orBlank(percent),
  mandateIds,
  /** Left out of those that are named or found. */
  exceptIds: mandateIds,
  /** In place of ids: all that `GET /mandates` finds, or with `attention` all that need it. */
  filter: z.optional(
    z.extend(z.omit(mandateQuery, { limit: true, cursor: true }), {
      attention: z.optional(z.boolean()),
    }),
  ),
});
export type BulkRequest = z.output<typeof bulkRequest>;

export const rowQuery = z.extend(pageQuery, {
  /** Without it, every row that is not left out. */
  status: field.orBlank(field.oneOf(words.ROW_STATUSES)),
});
export type RowQuery = z.output<typeof rowQuery>;

const text = z.string();
const values = z.record(text, z.union([text, z.number(), z.boolean(), z.null()]));
export type RowValues = z.output<typeof values>;

export const sheetFacts = z.object({
  /** The tab that is read, among `sheets`. */
  sheet: text,
  sheets: z.array(text),
  headerLine: z.nullable(z.int()),
  headings: z.array(text),
  columns: z.partialRecord(z.enum(words.SHEET_FIELDS), z.nullable(z.int())),
  questions: z.array(z.object({ field: z.enum(words.SHEET_FIELDS), columns: z.array(z.int()) })),
  defaults: values,
  addCustomers: z.boolean(),
  /** What the sheet's own last total row says. */
  sheetTotalPaise: z.nullable(z.int()),
});
export type SheetFacts = z.output<typeof sheetFacts>;

export const batch = z.extend(z.partial(sheetFacts), {
  id: text,
  kind: z.enum(words.BATCH_KINDS),
  status: z.enum(words.BATCH_STATUSES),
  counts: z.record(z.enum(words.ROW_STATUSES), z.int()),
  /** Of the rows that are ready or done. */
  totalPaise: z.int(),
  /** Of those rows, the ones that make a customer and no mandate. */
  customersAlone: z.int(),
  /** Once started: of the mandates that it made or found, how many are approved, and how many not. */
  approvals: z.optional(z.object({ approved: z.int(), waiting: z.int(), ended: z.int() })),
  createdAt: text,
});
export type Batch = z.output<typeof batch>;

export const batchRow = z.object({
  line: z.int(),
  status: z.enum(words.ROW_STATUSES),
  values,
  problem: z.optional(
    z.object({
      field: text,
      code: text,
      ...limits.shape,
      /** For `party_unclear`: some of the mandates that the bill could be for. */
      mandateIds: z.optional(z.array(text)),
    }),
  ),
  leftOut: z.optional(z.enum(words.LEFT_OUT_REASONS)),
  mandateId: z.optional(text),
  /** That mandate as it stands now, or the one that was sent again in its place. */
  mandate: z.optional(
    z.object({
      id: text,
      status: z.enum(MANDATE_STATUSES),
      approved: z.boolean(),
      authUrl: z.nullable(text),
    }),
  ),
});
export type BatchRow = z.output<typeof batchRow>;

export const firstCells = z.object({
  rows: z.array(z.object({ line: z.int(), cells: z.array(text) })),
});
