import type { Logger } from 'pino';
import type { AccountContext } from '../actions/accounts/account-context';
import { randomId } from '../actions/accounts/ids';
import type { Clock } from '../actions/context';
import { createHttpTransport } from '../providers/http-transport';
import { createProviders } from '../providers/providers';
import { readProviderSettings } from '../providers/settings';
import { openDatabase } from './open-database';
import type { OnClose } from './parts';
import type { Settings } from './settings';
import { openSimulator, type Simulator, type SimulatorKit } from './simulator';

/** What every command starts from. */
export interface Launch {
  settings: Settings;
  log: Logger;
  loadSandbox(): Promise<SimulatorKit>;
}

const realClock: Clock = { now: () => new Date(), sync: async () => {} };

export async function openContext(
  { settings, log, loadSandbox }: Launch,
  publicUrl: string,
  onClose: OnClose,
): Promise<{ context: AccountContext; simulator: Simulator | undefined }> {
  // Read first, so that a start with faulty keys leaves the database unmarked.
  const live = settings.mode === 'live' ? readProviderSettings(settings.env) : undefined;
  const { db, secret } = await openDatabase(settings, log, onClose);
  const simulator = live
    ? undefined
    : await openSimulator(await loadSandbox(), { ...settings, publicUrl }, onClose);
  // No address or key comes from the environment in sandbox mode, so it can reach no real provider.
  const { PROVIDER_TIMEOUT_MS } = settings.env;
  const providerSettings = live ?? readProviderSettings({ PROVIDER_TIMEOUT_MS, ...simulator?.env });

  const http = createHttpTransport({ timeoutMs: providerSettings.timeoutMs });
  onClose(() => http.close());
  const transport = simulator?.simulateNetwork(http.transport) ?? http.transport;
  const clock = simulator?.clock ?? realClock;
  const context = {
    db,
    providers: createProviders(providerSettings, { transport, now: () => clock.now() }),
    clock,
    newId: randomId,
    log,
    publicUrl,
    noticeLeadHours: settings.noticeLeadHours,
    providerTimeoutMs: providerSettings.timeoutMs,
    secret,
    signInSendsPerAddress: settings.signInSendsPerAddress,
  };
  return { context, simulator };
}
