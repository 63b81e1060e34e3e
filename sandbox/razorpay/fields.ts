import { z } from 'zod';
import type { Table } from '../books/table';
import { type Call, enforce } from '../protocol';

export const email = z.string().regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'must be an email address');
export const contact = z.string().regex(/^\+?\d{8,15}$/, 'must be a phone number');
export const currency = z.literal('INR');
export const receipt = z.string().max(40).optional();

export const notes = z
  .record(z.string(), z.union([z.string().max(256), z.number()]))
  .refine((pairs) => Object.keys(pairs).length <= 15, 'must have at most 15 pairs')
  .default({});

/** The sub-merchant that a partner's call is for. */
export function accountOf(call: Call): string {
  const account = call.headers['x-razorpay-account'];
  enforce(account, 'no_account', 'The X-Razorpay-Account header is missing.');
  return account;
}

export const NO_SUCH_ID = 'The id provided does not exist';

/** One sub-merchant cannot see another's records. */
export function findOwn<Row extends { account: string }>(
  table: Table<Row>,
  call: Call,
  id: string,
): Row {
  const row = table.get(id);
  const account = accountOf(call);
  enforce(row?.account === account, 'unknown_id', NO_SUCH_ID);
  return row;
}
