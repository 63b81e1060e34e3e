// Changes to an approved mandate, and their previews.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Debit } from '../../../domain/schemas/records';
import type { BillRequest, DebitChange } from '../../../domain/schemas/term-changes';
import { problemText } from '../api/problem-text';
import { type Query, request } from '../api/request';
import { write } from '../api/write';
import { keepRecord } from '../cache/query-client';
import type { Loaded } from '../cache/use-record';

const TYPING_PAUSE_MS = 200;

export interface Preview<Answer> extends Loaded<Answer> {
  /** The answer is to what is typed now, and not to something typed before. */
  isCurrent: boolean;
}

/**
 * What the write at `path` would do. It is asked once typing pauses, and never saved.
 * `standIn` shows until the first answer, and is never current.
 */
export function usePreview<Answer>(
  path: string,
  query: Query = {},
  standIn?: Answer,
): Preview<Answer> {
  const wanted = JSON.stringify([path, query]);
  const [asked, setAsked] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(setAsked, TYPING_PAUSE_MS, wanted);
    return () => clearTimeout(timer);
  }, [wanted]);

  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ['preview', asked],
    queryFn() {
      const [askedPath, askedQuery] = JSON.parse(asked) as [string, Query];
      return request<Answer>(`${askedPath}/preview`, { query: askedQuery });
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    data: data ?? (error ? undefined : standIn),
    problem: error && problemText(error),
    reload: () => void refetch(),
    isCurrent: asked === wanted && data !== undefined && !isPlaceholderData,
  };
}

export async function changeDebit(id: string, body: DebitChange): Promise<Debit> {
  return keepRecord(`/debits/${id}`, await write<Debit>(`/debits/${id}`, { method: 'PUT', body }));
}

export function collectNow(mandateId: string, body: BillRequest): Promise<Debit> {
  return write(`/mandates/${mandateId}/collect`, { body });
}
