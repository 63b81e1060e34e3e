// What a screen links to is read before it is asked for, so that it opens at once, and offline too.
import { MINUTE_MS } from '../../../domain/calendar';
import type { AttentionRow, Customer, Dashboard, Mandate } from '../../../domain/schemas/records';
import { isOffline, useConnection } from '../api/connection';
import { cachedRows, listKey, queryClient, recordKey } from '../cache/query-client';
import { prefetchList } from '../cache/use-list';
import { prefetchRecord } from '../cache/use-record';
import { currentSignIn } from '../session/token';
import { BY_OVERDUE, RECENT_CUSTOMERS } from './customers';
import { figureLists } from './figures';
import { BY_DATE } from './debits';
import { paymentsPath } from './payments';

/** Each takes three reads, of the merchant's own mobile data. */
const MANDATES_READ_AHEAD = 12;
/** Sooner where Home's own rows have changed. */
const READ_AGAIN_MS = 30 * MINUTE_MS;

/** So that the other tabs and New Mandate open at once, and offline. */
export async function prefetchTabs(): Promise<void> {
  await Promise.all([
    prefetchList('/customers', BY_OVERDUE),
    prefetchList('/mandates'),
    prefetchList('/customers', RECENT_CUSTOMERS),
  ]);
}

const prefetchSchedule = (mandateId: string, freshSince?: number): Promise<void> =>
  prefetchList(`/mandates/${mandateId}/debits`, BY_DATE, freshSince);

/** What the detail of a table's row shows that the row does not have. */
export const readBehindRow = {
  mandate({ id }: Mandate): void {
    void prefetchSchedule(id);
  },
  customer({ id }: Customer): void {
    void prefetchRecord(`/customers/${id}`, Date.now());
    void prefetchList('/mandates', { customerId: id });
    void prefetchList(paymentsPath(id));
  },
};

function readsBehindHome(dashboard: Dashboard, freshSince: number): (() => Promise<void>)[] {
  const linked = [
    ...cachedRows<AttentionRow>(/^\/attention$/).map(({ mandate }) => [
      mandate.id,
      mandate.customerId,
    ]),
    ...dashboard.upcoming.map(({ mandateId, customerId }) => [mandateId, customerId]),
  ] as [string, string][];
  return [
    ...Object.values(figureLists(dashboard.month)).map(
      ([path, query]) =>
        () =>
          prefetchList(path, query, freshSince),
    ),
    ...[...new Map(linked)]
      .slice(0, MANDATES_READ_AHEAD)
      .flatMap(([mandateId, customerId]) => [
        () => prefetchRecord(`/mandates/${mandateId}`, freshSince),
        () => prefetchSchedule(mandateId, freshSince),
        () => prefetchRecord(`/customers/${customerId}`, freshSince),
      ]),
  ];
}

const HOME_KEYS = [recordKey('/dashboard'), listKey('/attention', {})];
const homeData = (): unknown[] => HOME_KEYS.map((key) => queryClient.getQueryData(key));

/** Follows Home until the function that it returns is called. */
export function readAheadOfHome(): () => void {
  const { ended } = currentSignIn();
  let readFor: unknown[] = [];
  let changedAt = 0;
  let isUnderWay = false;

  async function readAhead(): Promise<void> {
    const data = homeData();
    const dashboard = data[0] as Dashboard | undefined;
    if (isUnderWay || !dashboard?.hasMandates) return;
    if (data.some((part, index) => part !== readFor[index])) changedAt = Date.now();
    readFor = data;
    isUnderWay = true;
    // One at a time, so that a tap never waits behind more than one of them.
    const freshSince = Math.max(changedAt, Date.now() - READ_AGAIN_MS);
    for (const read of readsBehindHome(dashboard, freshSince)) {
      if (ended.aborted || isOffline(useConnection.getState())) break;
      await read();
    }
    isUnderWay = false;
    if (!ended.aborted && homeData().some((part, index) => part !== readFor[index])) {
      await readAhead();
    }
  }

  void readAhead();
  return queryClient.getQueryCache().subscribe((event) => {
    const isRead = event.type === 'updated' && event.action.type === 'success';
    if (isRead && HOME_KEYS.some((key) => key[1] === event.query.queryKey[1])) void readAhead();
  });
}
