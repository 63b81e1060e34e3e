// The lists behind Home's figures.
import { monthOf } from '../../../domain/calendar';
import type { Figure } from '../../../domain/figures';
import type { Customer } from '../../../domain/schemas/records';
import type { Query } from '../api/request';
import { type List, useList } from '../cache/use-list';
import { BY_OVERDUE } from './customers';

/** `month` is YYYY-MM. */
export function figureLists(month: string): Record<Figure, [path: string, query: Query]> {
  const period = monthOf(`${month}-01`);
  return {
    failed: ['/debits', { figure: 'failed', ...period }],
    overdue: ['/customers', BY_OVERDUE],
    expected: ['/debits', { figure: 'expected' }],
    'with-bank': ['/debits', { status: 'processing' }],
    collected: ['/payments', { source: 'collected', ...period }],
    'paid-outside': ['/payments', { source: 'paid_outside', ...period }],
    active: ['/mandates', { status: 'active' }],
  };
}

export function useFigureList<Item>(figure: Figure, month: string): List<Item> {
  const [path, query] = figureLists(month)[figure];
  return useList(path, { query });
}

/** Those who owe come first, so the list ends at the first who does not. */
export function onlyOverdue(list: List<Customer>): List<Customer> {
  const data = list.data?.filter(({ overduePaise }) => overduePaise > 0);
  return { ...list, data, hasMore: list.hasMore && data?.length === list.data?.length };
}
