import { createCollector } from '../collector/collector';
import { type Launch, openContext } from './open-context';
import { openParts, type Running } from './parts';
import { serverUrl } from './settings';
import { fitHeapToBatches } from './worker-heap';

export async function startWorker(launch: Launch): Promise<Running & { metricsUrl?: string }> {
  const { settings } = launch;
  if (!settings.databaseUrl) {
    throw new Error(
      'A worker needs DATABASE_URL: the database in DATA_DIR serves one process only.',
    );
  }
  if (settings.mode === 'sandbox' && !settings.sandboxUrl) {
    throw new Error('A worker needs SANDBOX_URL in sandbox mode. Start `upi-autopay sandbox`.');
  }

  fitHeapToBatches();

  return openParts(async (onClose) => {
    const { context, setbacks } = await openContext(launch, serverUrl(settings), onClose);
    const metrics =
      settings.metrics &&
      (await (
        await import('./metrics')
      ).serveMetrics(context, setbacks, settings.metrics, onClose));
    const collector = createCollector(context, { callsInFlight: settings.callsInFlight });
    collector.start();
    onClose(() => collector.stop());
    return { metricsUrl: metrics?.url };
  });
}
