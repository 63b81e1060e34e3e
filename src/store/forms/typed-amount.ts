import * as z from 'zod/mini';
import { decimalRupees, parseRupees } from '../../../domain/money';
import { amountPaise } from '../../../domain/schemas/fields';

/** Rupees as typed, which come out as paise. Text that is no amount fails as itself. */
export function fromRupees(paise: z.ZodMiniType<number>): z.ZodMiniType<number, string> {
  const parsed = z.transform((typed: string): unknown => parseRupees(typed) ?? typed.trim());
  return z.pipe(z.pipe(z.string(), parsed), paise);
}

export const typedAmount = fromRupees(amountPaise);

export function typedRupees(paise: number): string {
  return decimalRupees(paise).replace(/\.00$/, '');
}
