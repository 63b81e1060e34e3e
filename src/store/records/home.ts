import { useCallback, useMemo, useState } from 'react';
import type { AttentionRow, Dashboard, Debit, Mandate } from '../../../domain/schemas/records';
import { write } from '../api/write';
import { type List, prefetchList, useList } from '../cache/use-list';
import { type Loaded, useRecord } from '../cache/use-record';
import { BY_OVERDUE, RECENT_CUSTOMERS } from './customers';

export function useDashboard(): Loaded<Dashboard> {
  return useRecord('/dashboard');
}

/** The dashboard brings the first page. The rest is read once the merchant scrolls to it. */
export function useUpcoming({ upcoming, upcomingCursor }: Dashboard): List<Debit> {
  const firstPage = useMemo(
    () => ({ items: upcoming, nextCursor: upcomingCursor }),
    [upcoming, upcomingCursor],
  );
  const [wanted, setWanted] = useState(false);
  const want = useCallback(() => setWanted(true), []);
  const list = useList('/debits/upcoming', {
    firstPage,
    enabled: wanted && upcomingCursor !== null,
  });
  return wanted ? list : { ...list, loadMore: want };
}

export function useAttention(): List<AttentionRow> {
  return useList('/attention');
}

export function actOnAttention(
  { kind, mandateId, debitId }: AttentionRow,
  action: 'dismiss' | 'restore',
): Promise<Mandate> {
  return write(`/attention/${action}`, { body: { kind, mandateId, debitId } });
}

export async function refundPayment(id: string): Promise<void> {
  await write(`/payments/${id}/refund`);
}

/** So that the other tabs and New Mandate open at once, and offline. */
export async function prefetchTabs(): Promise<void> {
  await Promise.all([
    prefetchList('/customers', BY_OVERDUE),
    prefetchList('/mandates'),
    prefetchList('/customers', RECENT_CUSTOMERS),
  ]);
}
