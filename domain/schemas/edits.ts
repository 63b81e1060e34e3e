import * as z from 'zod/mini';
import { because } from './fields';
import { businessChange, customerRequest } from './requests';

/** The optional precondition of a PUT: see `editedFields`. */
const seen = z.optional(
  z.record(
    z.string(),
    z.union([z.string(), z.number(), z.boolean(), z.null()], because('invalid_value')),
    because('invalid_value'),
  ),
);

export const customerEdit = z.extend(customerRequest, { seen });
export type CustomerEdit = z.output<typeof customerEdit>;

export const businessEdit = z.extend(businessChange, { seen });
export type BusinessEdit = z.output<typeof businessEdit>;
