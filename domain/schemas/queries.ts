import * as z from 'zod/mini';
import { DEBIT_STATUSES, MANDATE_STATUSES, PURPOSES } from '../vocabulary';
import * as field from './fields';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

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
  /** By name, or with `recent` the customers last added or given a mandate first. */
  sort: field.orBlank(field.oneOf(['name', 'recent'])),
});
export type CustomerQuery = z.output<typeof customerQuery>;

export const mandateQuery = z.extend(pageQuery, {
  status: field.orBlank(field.oneOf(MANDATE_STATUSES)),
  purpose: field.orBlank(field.oneOf(PURPOSES)),
  customerId: field.orBlank(field.id),
  /** Words of the label and the customer's name and mobile, in any order. */
  q: search,
});
export type MandateQuery = z.output<typeof mandateQuery>;

/** `from` and `to` are inclusive, and go by `scheduledDate`. */
export const debitQuery = z.extend(pageQuery, {
  status: field.orBlank(field.oneOf(DEBIT_STATUSES)),
  from: field.orBlank(field.day),
  to: field.orBlank(field.day),
});
export type DebitQuery = z.output<typeof debitQuery>;

/** Inclusive. Each end defaults to that of the current month. */
export const statementQuery = z.object({
  from: field.orBlank(field.day),
  to: field.orBlank(field.day),
});
