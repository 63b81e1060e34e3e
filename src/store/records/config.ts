import { MINUTE_MS } from '../../../domain/calendar';
import type { Config, SteadyConfig } from '../../../domain/schemas/accounts';
import { useOffline } from '../api/connection';
import { type Loaded, useRecord } from '../cache/use-record';

const OFFLINE_POLL_MS = 4000;

/** Polled to learn that the day has changed, and that a server which was silent is back. */
function useConfigPart<Part>(select: (config: Config) => Part): Loaded<Part> {
  const offline = useOffline();
  return useRecord('/config', { select, pollMs: () => (offline ? OFFLINE_POLL_MS : MINUTE_MS) });
}

function withoutTime(config: Config): SteadyConfig {
  const { now: _now, ...steady } = config;
  return steady;
}

export const useConfig = (): Loaded<SteadyConfig> => useConfigPart(withoutTime);

export const useServerTime = (): string | undefined => useConfigPart(({ now }) => now).data;
