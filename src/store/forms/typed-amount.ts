import * as z from 'zod/mini';
import { parseRupees } from '../../../domain/money';
import { amountPaise } from '../../../domain/schemas/fields';

/** Rupees as typed, which come out as paise. Text that is no amount fails as itself. */
export const typedAmount = z.pipe(
  z.pipe(
    z.string(),
    z.transform((typed): unknown => parseRupees(typed) ?? typed.trim()),
  ),
  amountPaise as z.ZodMiniType<number>,
);

export function amountUpTo(maximumPaise: number): typeof typedAmount {
  return typedAmount.check(z.refine((paise) => paise <= maximumPaise, 'amount_above_maximum'));
}
