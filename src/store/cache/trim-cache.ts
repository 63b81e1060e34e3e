import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { Query } from '../api/request';
import type { Pages } from './query-client';

type SavedQuery = PersistedClient['clientState']['queries'][number];

/** Beyond what the tabs show. It holds what Home links to, and keeps the cache to a few megabytes. */
export const MAX_OTHER_QUERIES = 70;

const TAB_PATHS = /^\/(config|business|dashboard|attention|customers|mandates)$/;

const filtersOf = ({ queryKey }: SavedQuery): Query => (queryKey[2] ?? {}) as Query;

const isShownByTab = (query: SavedQuery): boolean =>
  TAB_PATHS.test(String(query.queryKey[1])) && !Object.values(filtersOf(query)).some(Boolean);

function firstPage({ pages, pageParams }: Pages<unknown>): Pages<unknown> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

function lastGoodData(query: SavedQuery): SavedQuery {
  const { state, queryKey } = query;
  const data = queryKey[0] === 'list' ? firstPage(state.data as Pages<unknown>) : state.data;
  return {
    ...query,
    promise: undefined,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** What is worth keeping for offline use: the tabs, and the screens read most recently. */
export function trimCache(client: PersistedClient): PersistedClient {
  const { queries } = client.clientState;
  const others = queries
    .filter((query) => !isShownByTab(query) && !filtersOf(query).q)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_OTHER_QUERIES);
  const kept = [...queries.filter(isShownByTab), ...others].map(lastGoodData);
  return { ...client, clientState: { mutations: [], queries: kept } };
}
