import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../domain/calendar';
import type {
  AttentionRow,
  Mandate,
  TimelineEntry,
  UpiRequest,
} from '../../../domain/schemas/records';
import type { SuccessorProposal } from '../../../domain/schemas/successor';
import { matchesSearch } from '../../../domain/search/search';
import type { MandateStatus, Purpose } from '../../../domain/vocabulary';
import { deleteRecord, write } from '../api/write';
import { cachedRows, keepRecord } from '../cache/query-client';
import { type List, useList } from '../cache/use-list';
import { type Freshness, type Loaded, useRecord } from '../cache/use-record';
import { firstOfEach } from './search';

export type MandateAction =
  | 'send'
  | 'pause'
  | 'resume'
  | 'cancel'
  | 'write-off'
  | 'keep-dues'
  | 'restore'
  | 'message'
  | 'change';

export type MandateFilters = {
  status?: MandateStatus | '';
  purpose?: Purpose | '';
  customerId?: string;
  q?: string;
};

/** The payer is at the counter, and the screen should turn Active as they approve. */
const APPROVAL_POLL_MS = 2500;

function cachedMandates(): Mandate[] {
  return firstOfEach([
    ...cachedRows<Mandate>(/^\/mandates$/),
    ...cachedRows<AttentionRow>(/^\/attention$/).map((row) => row.mandate),
  ]);
}

function passes(mandate: Mandate, { q = '', ...exact }: MandateFilters): boolean {
  return (
    Object.entries(exact).every(
      ([key, value]) => !value || mandate[key as keyof Mandate] === value,
    ) &&
    matchesSearch(q, {
      name: mandate.customerName,
      mobile: mandate.customerMobile,
      label: mandate.label,
    })
  );
}

export function useMandates(filters: MandateFilters): List<Mandate> {
  return useList('/mandates', {
    query: filters,
    fromCache: () => cachedMandates().filter((mandate) => passes(mandate, filters)),
  });
}

export function useMandate(id: string, { fresh }: Freshness = {}): Loaded<Mandate> {
  return useRecord<Mandate>(`/mandates/${id}`, {
    fresh,
    fromCache: () => cachedMandates().find((mandate) => mandate.id === id),
    pollMs: (mandate) =>
      mandate?.status === 'pending_authorisation' && !mandate.awaitingBank && APPROVAL_POLL_MS,
  });
}

export function useSuccessorProposal(id: string): Loaded<SuccessorProposal> {
  return useRecord(`/mandates/${id}/send-again`, { fresh: true });
}

export function useTimeline(mandateId: string): List<TimelineEntry> {
  return useList(`/mandates/${mandateId}/timeline`);
}

export function keepMandate(mandate: Mandate): Mandate {
  return keepRecord(`/mandates/${mandate.id}`, mandate);
}

export async function actOnMandate(
  id: string,
  action: MandateAction,
  body?: object,
): Promise<Mandate> {
  return keepMandate(await write<Mandate>(`/mandates/${id}/${action}`, { body }));
}

export function deleteDraft(id: string): Promise<void> {
  return deleteRecord(`/mandates/${id}`);
}

/** Under the five minutes that a request lives. */
const UPI_REQUEST_RENEWAL_MS = 4 * MINUTE_MS;

/** A `upi://` request that is renewed for as long as its QR code is on screen, and never saved. */
export function useUpiRequest(id: string, enabled: boolean): UseQueryResult<UpiRequest> {
  return useQuery({
    queryKey: ['upi-request', id],
    queryFn: () => write<UpiRequest>(`/mandates/${id}/upi-request`),
    enabled,
    staleTime: UPI_REQUEST_RENEWAL_MS,
    refetchInterval: UPI_REQUEST_RENEWAL_MS,
    gcTime: 0,
  });
}
