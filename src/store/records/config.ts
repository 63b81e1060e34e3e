import { MINUTE_MS } from '../../../domain/calendar';
import type { Config } from '../../../domain/schemas/accounts';
import { useOffline } from '../api/connection';
import { type Loaded, useRecord } from '../cache/use-record';

const OFFLINE_POLL_MS = 4000;

/** Polled to learn that the day has changed, and that a server which was silent is back. */
export function useConfig(): Loaded<Config> {
  const offline = useOffline();
  return useRecord<Config>('/config', { pollMs: () => (offline ? OFFLINE_POLL_MS : MINUTE_MS) });
}
