import { MINUTE_MS } from '../../domain/calendar';
import type { AccountContext } from '../actions/accounts/account-context';
import { purgeExpired } from '../actions/accounts/purge-expired';
import { createCollector } from '../collector/collector';
import { measureBacklog } from '../collector/backlog';
import { buildApp } from '../http/build-app';
import { listen } from './listener';
import { type Launch, openContext } from './open-context';
import { openParts, type Running } from './parts';

const WATCH_EVERY_MS = 1000;
const PURGE_EVERY_MS = 10 * MINUTE_MS;

export interface RunningServer extends Running {
  url: string;
  metricsUrl: string | undefined;
  context: AccountContext;
}

export function startServer(
  launch: Launch,
  { worker }: { worker: boolean },
): Promise<RunningServer> {
  const { settings, log } = launch;
  return openParts(async (onClose) => {
    const listener = await listen(settings, 'HOST and PORT');
    onClose(() => listener.close(0));
    const publicUrl = settings.publicUrl ?? listener.url;
    const { context, simulator, setbacks } = await openContext(launch, publicUrl, onClose);
    const metrics =
      settings.metrics &&
      (await (
        await import('./metrics')
      ).serveMetrics(context, setbacks, settings.metrics, onClose));

    const { callsInFlight } = settings;
    const collector = worker ? createCollector(context, { callsInFlight }) : undefined;
    const app = await buildApp({
      ...settings,
      context,
      wake: () => collector?.wake(),
      onAnswered: (request) => metrics?.onAnswered(request),
      sampleEnach: simulator?.sampleEnach,
      fillWithSample:
        simulator &&
        (async (ownerUid) =>
          (await import('./sample-shop')).fillWithSample(context, simulator, ownerUid)),
      testRoutes: simulator?.testRoutes({
        drain: collector && (() => collector.drain()),
        backlog: () => measureBacklog(context),
      }),
    });
    onClose(() => app.close());
    listener.serve(app.routing);
    onClose(() => listener.close(context.providerTimeoutMs));

    // A database that is down is reported by whatever needs it.
    const watching = setInterval(() => context.watch.check().catch(() => {}), WATCH_EVERY_MS);
    onClose(() => clearInterval(watching));
    const purging = setInterval(() => {
      if (!context.watch.trustsClock()) return;
      purgeExpired(context.db).catch((err: unknown) => log.warn({ err }, 'A purge failed'));
    }, PURGE_EVERY_MS);
    onClose(() => clearInterval(purging));

    collector?.start();
    onClose(() => collector?.stop());
    return { url: listener.url, metricsUrl: metrics?.url, context };
  });
}
