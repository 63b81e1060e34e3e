import { isLive } from '../../../domain/mandate-lifecycle';
import { PROBLEMS } from '../../../domain/problems';
import { MAX_PAGE_SIZE } from '../../../domain/paging';
import type { Balance, Mandate, Page } from '../../../domain/schemas/records';
import { ApiError } from '../api/errors';
import { request } from '../api/request';

function refuse(code: 'customer_has_mandate' | 'customer_has_debit'): never {
  throw new ApiError(409, { code, message: PROBLEMS[code] });
}

/** Refuses as Delete would, before anyone is asked. Else gives the paise that it would write off. */
export async function checkDeletable(customerId: string): Promise<number> {
  const [{ balance }, { items: mandates }] = await Promise.all([
    request<{ balance: Balance }>(`/customers/${customerId}`),
    request<Page<Mandate>>('/mandates', { query: { customerId, limit: MAX_PAGE_SIZE } }),
  ]);
  if (mandates.some(({ status }) => isLive(status))) refuse('customer_has_mandate');
  if (mandates.some(({ processingDebits }) => processingDebits > 0)) refuse('customer_has_debit');
  return balance.overduePaise + balance.uncollectedPaise;
}
