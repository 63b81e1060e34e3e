import { Preferences } from '@capacitor/preferences';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { DAY_MS } from '../../../domain/calendar';
import { isUnreachable, useConnection } from '../api/connection';
import { watchNetwork } from '../device/network';
import { useToken } from '../session/token';
import { forgetRecords, isRead, queryClient, refreshShown } from './query-client';
import { trimCache } from './trim-cache';

/** As long as a sign-in lasts. */
const MAX_AGE_MS = 30 * DAY_MS;

const MIN_REFRESH_GAP_MS = 3000;
let refreshedAt = 0;

const persister = createAsyncStoragePersister({
  key: 'cache',
  throttleTime: 300,
  serialize: (client) => JSON.stringify(trimCache(client)),
  storage: {
    getItem: async (key) => (await Preferences.get({ key })).value,
    setItem: (key, value) => useToken.getState() !== null && Preferences.set({ key, value }),
    removeItem: (key) => Preferences.remove({ key }),
  },
});

/** Resolves once the saved cache is back in memory, and saves every change from then on. */
export async function restoreCache(): Promise<void> {
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_AGE_MS,
    // Records change their shape between releases, so each release reads only what it saved.
    buster: import.meta.env.VITE_RELEASE,
    // The default would drop a list as soon as one refresh failed, which is when it is needed.
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isRead(query) && query.state.data !== undefined,
    },
  });
  // An unreadable cache has been discarded by now, and the app starts without one.
  await restored.catch(() => undefined);
}

export async function forgetCache(): Promise<void> {
  forgetRecords();
  await persister.removeClient();
}

export function refreshOnReconnect(): void {
  watchNetwork((hasNetwork) => useConnection.setState({ hasNetwork }));
  useConnection.subscribe((now, before) => {
    const networkReturned = now.hasNetwork && !before.hasNetwork;
    if (networkReturned || (isUnreachable(before) && !isUnreachable(now) && !isRefreshTooSoon())) {
      void refreshShown();
    }
  });
}

/** Where one route fails and another answers, each refresh would otherwise set off the next. */
function isRefreshTooSoon(): boolean {
  if (Date.now() - refreshedAt < MIN_REFRESH_GAP_MS) return true;
  refreshedAt = Date.now();
  return false;
}
