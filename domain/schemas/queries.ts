import * as z from 'zod/mini';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../paging';
import { DEBIT_STATUSES, LANGUAGES, MANDATE_STATUSES, PURPOSES } from '../vocabulary';
import * as field from './fields';

export const pageQuery = z.object({
  limit: z._default(
    z.coerce.number('invalid_value').check(z.multipleOf(1), z.minimum(1), z.maximum(MAX_PAGE_SIZE)),
    DEFAULT_PAGE_SIZE,
  ),
  cursor: field.orBlank(field.line(1000)),
});
export type PageQuery = z.output<typeof pageQuery>;

const search = field.orBlank(field.line(field.MAX_NAME_LENGTH));

export const customerQuery = z.extend(pageQuery, {
  /** Words of the name, the mobile and one mandate's label, in any order. */
  q: search,
  /** By name. `recent` puts first those last added or given a mandate, `overdue` who owes most. */
  sort: field.orBlank(field.oneOf(['name', 'recent', 'overdue'])),
});
export type CustomerQuery = z.output<typeof customerQuery>;

export const mandateQuery = z.extend(pageQuery, {
  status: field.orBlank(field.oneOf(MANDATE_STATUSES)),
  purpose: field.orBlank(field.oneOf(PURPOSES)),
  customerId: field.orBlank(field.id),
  /** Words of the label and the customer's name and mobile, in any order. */
  q: search,
  /** `show` adds the mandates that were never approved and have been sent again since. */
  replaced: field.orBlank(field.oneOf(['hide', 'show'])),
});
export type MandateQuery = z.output<typeof mandateQuery>;

/** `from` and `to` are inclusive, and go by `scheduledDate`. */
export const debitQuery = z.extend(pageQuery, {
  status: field.orBlank(field.oneOf(DEBIT_STATUSES)),
  from: field.orBlank(field.day),
  to: field.orBlank(field.day),
});
export type DebitQuery = z.output<typeof debitQuery>;

export const scheduleQuery = z.extend(debitQuery, {
  /** By date, a bill stands among the instalments. Otherwise debits come in the order made. */
  sort: field.orBlank(field.oneOf(['date'])),
});

export const figureQuery = z.extend(debitQuery, {
  /** The debits behind one of Home's figures. `expected` is today's, and takes no other filter. */
  figure: field.orBlank(field.oneOf(['failed', 'expected'])),
});
export type FigureQuery = z.output<typeof figureQuery>;

/** `from` and `to` are inclusive, and go by `receivedOn`. */
export const paymentQuery = z.extend(pageQuery, {
  source: field.orBlank(field.oneOf(['collected', 'paid_outside'])),
  from: field.orBlank(field.day),
  to: field.orBlank(field.day),
});
export type PaymentQuery = z.output<typeof paymentQuery>;

export const customerPaymentQuery = z.extend(pageQuery, {
  /** Only those that went to this debit, in whole or part. */
  debitId: field.orBlank(field.id),
});
export type CustomerPaymentQuery = z.output<typeof customerPaymentQuery>;

export const dashboardQuery = z.object({
  /** YYYY-MM. This month by default. */
  month: field.orBlank(
    field.line(7).check(z.regex(/^2[01]\d\d-(?:0[1-9]|1[0-2])$/, 'invalid_date')),
  ),
});

/** Inclusive. Each end defaults to that of the current month. */
export const statementQuery = z.object({
  from: field.orBlank(field.day),
  to: field.orBlank(field.day),
  /** The business's language by default. */
  lang: field.orBlank(field.oneOf(LANGUAGES)),
});
export type StatementQuery = z.output<typeof statementQuery>;
