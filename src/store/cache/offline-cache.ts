import { Preferences } from '@capacitor/preferences';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from '../../../domain/calendar';
import { isUnreachable, useConnection } from '../api/connection';
import { watchNetwork } from '../device/network';
import { ownsStorage } from '../session/token';
import { forgetRecords, isRead, queryClient, refreshShown } from './query-client';
import { trimCache } from './trim-cache';

/** As long as a sign-in lasts. */
const MAX_AGE_MS = 30 * DAY_MS;

const MIN_REFRESH_GAP_MS = 3000;
let refreshedAt = 0;

/** Saving holds up a slow phone for a tenth of a second, so it waits until nothing is being opened or read. */
const SAVE_AFTER_CALM_MS = 1000;

const persister = createAsyncStoragePersister({
  key: 'cache',
  throttleTime: 0,
  serialize: (client) => JSON.stringify(trimCache(client)),
  storage: {
    getItem: async (key) => (await Preferences.get({ key })).value,
    setItem: async (key, value) => (await ownsStorage()) && Preferences.set({ key, value }),
    removeItem: (key) => Preferences.remove({ key }),
  },
});

const saving = {
  queryClient,
  persister,
  // Records change their shape between releases, so each release reads only what it saved.
  buster: import.meta.env.VITE_RELEASE,
  // The default would drop a list as soon as one refresh failed, which is when it is needed.
  dehydrateOptions: {
    shouldDehydrateQuery: (query: Query) => isRead(query) && query.state.data !== undefined,
  },
};

function saveChanges(): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isUnsaved = false;

  function save(): void {
    if (isUnsaved) void persistQueryClientSave(saving);
    isUnsaved = false;
  }

  function putOff(): void {
    clearTimeout(timer);
    timer = setTimeout(save, SAVE_AFTER_CALM_MS);
  }

  queryClient.getQueryCache().subscribe(({ type }) => {
    if (type !== 'added' && type !== 'updated' && type !== 'removed') return;
    isUnsaved = true;
    putOff();
  });
  for (const touch of ['pointerdown', 'keydown']) addEventListener(touch, putOff, true);
  // An app that is out of sight can be closed at any moment.
  document.addEventListener('visibilitychange', save);
}

/** Resolves once the saved cache is back in memory, and saves every change from then on. */
export async function restoreCache(): Promise<void> {
  // An unreadable cache is discarded, and the app starts without one.
  await persistQueryClientRestore({ ...saving, maxAge: MAX_AGE_MS }).catch(() => undefined);
  saveChanges();
}

export async function forgetCache(): Promise<void> {
  forgetRecords();
  await persister.removeClient();
}

export function refreshOnReconnect(): void {
  void watchNetwork((hasNetwork) => useConnection.setState({ hasNetwork }));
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
