import * as z from 'zod/mini';
import { paise, text } from './record-parts';
import { limits } from './term-changes';

/** 422 adds `field`, 409 `reason` and 502 `providerReason`. */
export const errorBody = z.object({
  code: text,
  message: text,
  field: z.optional(text),
  reason: z.optional(text),
  providerReason: z.optional(text),
  /** With `exceeds_outstanding`: the most that can be paid. */
  outstandingPaise: z.optional(paise),
  ...limits.shape,
  /** On a 429, where waiting helps. */
  retryAfterSeconds: z.optional(z.int()),
});
export type ErrorBody = z.output<typeof errorBody>;
