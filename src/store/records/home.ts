import { useCallback, useMemo, useState } from 'react';
import type {
  AttentionRow,
  Dashboard,
  Debit,
  Mandate,
  Page,
} from '../../../domain/schemas/records';
import { request } from '../api/request';
import { write } from '../api/write';
import { type List, useList } from '../cache/use-list';
import { type Loaded, useRecord } from '../cache/use-record';

/** `month` is YYYY-MM, for the figures of an earlier one. */
export function useDashboard(month?: string): Loaded<Dashboard> {
  return useRecord(month ? `/dashboard?${new URLSearchParams({ month })}` : '/dashboard');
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

/** A mandate's failed debits that can be retried now, oldest first. */
export async function readRetriable(mandateId: string): Promise<Debit[]> {
  const debits: Debit[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Debit> = await request(`/mandates/${mandateId}/debits`, { query: { cursor } });
    debits.push(...page.items.filter(({ canRetry }) => canRetry));
    cursor = page.nextCursor;
  } while (cursor);
  return debits;
}

export function actOnAttention(
  { kind, mandateId, debitId }: AttentionRow,
  action: 'dismiss' | 'restore',
): Promise<Mandate> {
  return write(`/attention/${action}`, { body: { kind, mandateId, debitId } });
}
