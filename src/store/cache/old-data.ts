// Cached data shows at once. This notices when it stays on screen because its read failed or is slow.
import { notifyManager, type Query } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../../domain/calendar';
import { isOffline, useConnection } from '../api/connection';
import { isOutage } from '../api/errors';
import { isRead, queryClient, watchCache } from './query-client';

/** An open screen is never further behind than this without saying so. */
const OLD_AFTER_MS = MINUTE_MS;
/** Most reads answer sooner, and a banner that only flashed would move rows under a finger. */
const SLOW_AFTER_MS = 2000;

const cache = queryClient.getQueryCache();

export function watchForOldData(): void {
  const behind = new Map<Query, 'failed' | 'slow'>();

  const publish = notifyManager.batchCalls(() => {
    const reasons = [...behind.values()];
    const readsFail = reasons.includes('failed');
    useConnection.setState({ readsFail, readsAreSlow: reasons.includes('slow') });
  });

  function mark(query: Query, reason: 'failed' | 'slow'): void {
    if (!query.isActive() || query.state.data === undefined) return;
    behind.set(query, reason);
    publish();
  }

  function markIfSlow(query: Query): void {
    const { fetchStatus, dataUpdatedAt } = query.state;
    const isOld = Math.abs(Date.now() - dataUpdatedAt) > OLD_AFTER_MS;
    if (fetchStatus === 'fetching' && isOld && !behind.has(query)) mark(query, 'slow');
  }

  cache.subscribe((event) => {
    const query = event.query as Query;
    if (!isRead(query)) return;
    const action = event.type === 'updated' ? event.action : undefined;
    if (action?.type === 'fetch') setTimeout(markIfSlow, SLOW_AFTER_MS, query);
    if (action?.type === 'error' && isOutage(action.error)) return mark(query, 'failed');

    const isAnswered = action?.type === 'success' || action?.type === 'error';
    const isOffScreen = event.type === 'removed' || query.getObserversCount() === 0;
    if ((isAnswered || isOffScreen) && behind.delete(query)) publish();
  });
}

function oldestShownRead(): number | null {
  const times = cache
    .findAll({ type: 'active' })
    .map(({ state }) => state.dataUpdatedAt)
    .filter((time) => time > 0);
  return times.length > 0 ? Math.min(...times) : null;
}

/** While the open screen is not current: when its oldest data was read, by the phone's clock. */
export function useShownDataReadAt(): number | null {
  const isBehind = useConnection((now) => isOffline(now) || now.readsAreSlow);
  return useSyncExternalStore(watchCache, () => (isBehind ? oldestShownRead() : null));
}
