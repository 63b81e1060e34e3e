import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { use, useCallback, useMemo } from 'react';
import { MINUTE_MS } from '../../../domain/calendar';
import type { Page } from '../../../domain/schemas/records';
import { problemText } from '../api/problem-text';
import { type Query, request } from '../api/request';
import { PageReads } from '../navigation/page-shown';
import { listKey, type Pages, queryClient, staleBefore, usualPollMs } from './query-client';
import { useLastError } from './use-last-error';
import type { Loaded } from './use-record';

/** A small first page shows sooner. Whoever scrolls past it gets the largest that the API gives. */
const LATER_PAGE_SIZE = 200;

/** Reading a list again takes a request a page, so one that was scrolled far is read less often. */
const FRESH_MS_PER_LATER_PAGE = 10_000;

export interface List<Item> extends Loaded<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
  /** The rows are those of the previous search or filter, kept while the new ones load. */
  isOutdated: boolean;
  /** The list could not be read, and these are only such rows as the phone has. */
  isPartial: boolean;
}

interface ListOptions<Item> {
  query?: Query;
  enabled?: boolean;
  /** Rows from other cached lists, shown when this one has never been read and cannot be. */
  fromCache?: () => Item[];
  /** A first page that came with another answer. */
  firstPage?: Page<Item>;
}

function pagesOf<Item>(path: string, query: Query, firstPage?: Page<Item>) {
  const filled = Object.fromEntries(Object.entries(query).filter(([, value]) => value));
  return {
    queryKey: listKey(path, firstPage ? { ...filled, after: firstPage.nextCursor } : filled),
    queryFn: ({ pageParam: cursor }: { pageParam: string | null }) =>
      request<Page<Item>>(path, {
        query: { limit: cursor && LATER_PAGE_SIZE, ...filled, cursor },
      }),
    initialPageParam: firstPage?.nextCursor ?? null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    ...(filled.q && { gcTime: MINUTE_MS }),
  };
}

export function prefetchList(
  path: string,
  query: Query = {},
  freshSince = Date.now(),
): Promise<void> {
  return queryClient.prefetchInfiniteQuery({
    ...pagesOf(path, query),
    staleTime: staleBefore(freshSince),
  });
}

export function useList<Item>(path: string, options: ListOptions<Item> = {}): List<Item> {
  const { query = {}, enabled = true, fromCache, firstPage } = options;
  const result = useInfiniteQuery<
    Page<Item>,
    Error,
    Pages<Item>,
    readonly unknown[],
    string | null
  >({
    ...pagesOf(path, query, firstPage),
    enabled,
    staleTime: ({ state }) => ((state.data?.pages.length ?? 1) - 1) * FRESH_MS_PER_LATER_PAGE,
    refetchInterval: ({ state }) => usualPollMs(state.error) * (state.data?.pages.length ?? 1),
    placeholderData: firstPage ? undefined : keepPreviousData,
    subscribed: use(PageReads),
  });
  const { data, refetch, hasNextPage, fetchNextPage, isPlaceholderData } = result;
  const error = useLastError(result);

  const rows = useMemo(() => {
    const read =
      enabled && !(error && isPlaceholderData)
        ? data?.pages.flatMap((page) => page.items)
        : undefined;
    return firstPage ? [...firstPage.items, ...(read ?? [])] : read;
  }, [data, enabled, error, firstPage, isPlaceholderData]);
  const standIns = error && !rows ? fromCache?.() : undefined;

  return {
    data: standIns?.length ? standIns : rows,
    problem: error && problemText(error),
    reload: () => void refetch(),
    hasMore: firstPage && !data ? firstPage.nextCursor !== null : hasNextPage,
    loadMore: useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]),
    isOutdated: isPlaceholderData,
    isPartial: Boolean(standIns?.length),
  };
}
