import { useEffect } from 'react';
import type { List } from './use-list';
import type { Loaded } from './use-record';

/** Reads on to the list's end. There is no data until then. */
export function useWholeList<Item>(list: List<Item>): Loaded<Item[]> {
  const { data, hasMore, loadMore } = list;
  useEffect(() => {
    if (hasMore) loadMore();
  }, [data, hasMore, loadMore]);
  return { ...list, data: hasMore ? undefined : data };
}
