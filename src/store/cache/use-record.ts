import { useQuery } from '@tanstack/react-query';
import { isRefusal } from '../api/errors';
import { problemText } from '../api/problem-text';
import { request } from '../api/request';
import { usePageShown } from '../navigation/page-shown';
import { recordKey } from './query-client';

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

interface RecordOptions<Item> {
  read?: () => Promise<Item>;
  /** The same record as a row of a cached list: it shows at once, and offline. */
  fromCache?: () => Item | undefined;
  pollMs?: (record: Item | undefined) => number | false;
}

export function useRecord<Item>(
  path: string,
  options: RecordOptions<Item> = {},
): LoadedRecord<Item> {
  const { read = () => request<Item>(path), fromCache, pollMs } = options;
  const { data, error, refetch } = useQuery<Item>({
    queryKey: recordKey(path),
    queryFn: read,
    initialData: fromCache,
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) => pollMs?.(state.data) ?? false,
    subscribed: usePageShown(),
  });
  return {
    data,
    problem: error && problemText(error),
    reload: () => void refetch(),
    isGone: isRefusal(error, 'not_found'),
  };
}
