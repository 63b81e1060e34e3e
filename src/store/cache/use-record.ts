import { useQuery } from '@tanstack/react-query';
import { use, useState } from 'react';
import { isRefusal } from '../api/errors';
import { problemText } from '../api/problem-text';
import { request } from '../api/request';
import { PageReads } from '../navigation/page-shown';
import { copyReadAt } from './copies';
import { queryClient, recordKey, staleBefore, usualPollMs } from './query-client';
import { useLastError } from './use-last-error';

export interface Loaded<Item> {
  data: Item | undefined;
  /** Why the last read failed. */
  problem: string | null;
  reload: () => void;
}

export interface LoadedRecord<Item> extends Loaded<Item> {
  /** The server no longer has it, whatever the cache holds. */
  isGone: boolean;
}

export interface Freshness {
  /** For a form: there is no data until it has been read since the page opened. */
  fresh?: boolean;
}

interface RecordOptions<Item, Shown> extends Freshness {
  read?: () => Promise<Item>;
  /** The same record as a row of a cached list: it shows at once, and offline. */
  fromCache?: () => Item | undefined;
  /** Where it is to be read more often than usual, or less. */
  pollMs?: (record: Item | undefined) => number | false;
  /** The part that the screen shows. It is not drawn again for a change in the rest. */
  select?: (record: Item) => Shown;
}

export function prefetchRecord(path: string, freshSince: number): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: recordKey(path),
    queryFn: () => request(path),
    staleTime: staleBefore(freshSince),
  });
}

export function useRecord<Item, Shown = Item>(
  path: string,
  options: RecordOptions<Item, Shown> = {},
): LoadedRecord<Shown> {
  const { read = () => request<Item>(path), fromCache, pollMs, fresh, select } = options;
  const queryKey = recordKey(path);
  const countReads = (): number => queryClient.getQueryState(queryKey)?.dataUpdateCount ?? 0;
  const [readsAtOpening] = useState(countReads);
  const result = useQuery<Item, Error, Shown>({
    queryKey,
    select,
    queryFn: read,
    initialData: fromCache,
    initialDataUpdatedAt: () =>
      copyReadAt(queryClient.getQueryCache(), path.slice(path.lastIndexOf('/') + 1)),
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => pollMs?.(state.data) || usualPollMs(state.error),
    subscribed: use(PageReads),
    // An answer that changes nothing must still open the form.
    notifyOnChangeProps: fresh ? 'all' : undefined,
  });
  const { data, refetch } = result;
  const error = useLastError(result);
  return {
    data: fresh && countReads() === readsAtOpening ? undefined : data,
    problem: error && problemText(error),
    reload: () => void refetch(),
    isGone: isRefusal(error, 'not_found'),
  };
}
