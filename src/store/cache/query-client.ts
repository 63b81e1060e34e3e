import {
  type InfiniteData,
  notifyManager,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { DAY_MS } from '../../../domain/calendar';
import type { Page } from '../../../domain/schemas/records';
import { isOutage } from '../api/errors';
import type { Query } from '../api/request';
import { keepCopiesAlike } from './copies';

export type Pages<Item> = InfiniteData<Page<Item>, string | null>;

export const recordKey = (path: string): QueryKey => ['record', path];
export const listKey = (path: string, query: Query): QueryKey => ['list', path, query];

/** Records and lists can be read again at will, and saved. A query under any other key cannot. */
export function isRead({ queryKey }: { queryKey: QueryKey }): boolean {
  return queryKey[0] === 'record' || queryKey[0] === 'list';
}

// The default is a timer, and after a tap Chromium holds timers back for up to a tenth of a second.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export const queryClient = new QueryClient({
  // A request that fails is how the app learns that it is offline, so none is paused or retried.
  defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: DAY_MS } },
});
keepCopiesAlike(queryClient.getQueryCache());

/** For `useSyncExternalStore`. */
export const watchCache = (onChange: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));

/** Debits run, payers answer and other phones write, and none of them tells an open screen. */
const POLL_MS = 20_000;
const POLL_AFTER_FAILURE_MS = 4000;

export function usualPollMs(error: unknown): number {
  return isOutage(error) ? POLL_AFTER_FAILURE_MS : POLL_MS;
}

/** As a `staleTime`: what was read before this moment is read again. */
export const staleBefore = (moment: number): number => Math.max(0, Date.now() - moment);

/** Reads again what the open screen shows. Other screens read again when they are entered. */
export function refreshShown(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: isRead });
}

/** A read that began before the write could still land after it, so it is dropped first. */
export function keepRecord<Item>(path: string, record: Item): Item {
  void queryClient.cancelQueries({ queryKey: recordKey(path) }, { revert: false, silent: true });
  queryClient.setQueryData(recordKey(path), record);
  return record;
}

export function forgetRecords(): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[1] !== '/config' });
}

/** The rows of every cached list whose path matches, from the most recently read list first. */
export function cachedRows<Item>(path: RegExp): Item[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['list'], predicate: ({ queryKey }) => path.test(String(queryKey[1])) })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Pages<Item> | undefined)?.pages ?? [])
    .flatMap((page) => page.items);
}
