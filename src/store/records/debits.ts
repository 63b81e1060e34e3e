import type { AttentionRow, Dashboard, Debit } from '../../../domain/schemas/records';
import { write } from '../api/write';
import { cachedRows, keepRecord, queryClient, recordKey } from '../cache/query-client';
import { type List, useList } from '../cache/use-list';
import { type Loaded, useRecord } from '../cache/use-record';
import { firstOfEach } from './search';

export type DebitAction = 'retry' | 'skip' | 'paid-outside' | 'restore';

const RESULT_POLL_MS = 8000;

function cachedDebits(): Debit[] {
  return [
    ...cachedRows<Debit>(/\/(debits(\/upcoming)?|dues)$/),
    ...cachedRows<AttentionRow>(/^\/attention$/).flatMap((row) => row.debit ?? []),
    ...(queryClient.getQueryData<Dashboard>(recordKey('/dashboard'))?.upcoming ?? []),
  ];
}

export function useDebit(id: string): Loaded<Debit> {
  return useRecord<Debit>(`/debits/${id}`, {
    fromCache: () => cachedDebits().find((debit) => debit.id === id),
    pollMs: (debit) => debit?.status === 'processing' && RESULT_POLL_MS,
  });
}

export function useDues(customerId: string): List<Debit> {
  return useList(`/customers/${customerId}/dues`);
}

export function useSkippedDebits(mandateId: string): List<Debit> {
  return useList(`/mandates/${mandateId}/debits`, { query: { status: 'skipped' } });
}

/** So that a bill stands among the instalments, and not after them. */
export const BY_DATE = { sort: 'date' };

export function useSchedule(mandateId: string): List<Debit> {
  return useList(`/mandates/${mandateId}/debits`, {
    query: BY_DATE,
    fromCache: () =>
      firstOfEach(cachedDebits())
        .filter((debit) => debit.mandateId === mandateId)
        .sort((first, second) => first.scheduledDate.localeCompare(second.scheduledDate)),
  });
}

export async function actOnDebit(id: string, action: DebitAction): Promise<Debit> {
  return keepRecord(`/debits/${id}`, await write<Debit>(`/debits/${id}/${action}`));
}
