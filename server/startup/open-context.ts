import type { Logger } from 'pino';
import type { AccountContext } from '../actions/accounts/account-context';
import { randomId } from '../actions/accounts/ids';
import type { Clock } from '../actions/context';
import { embeddedWatch, postgresWatch } from '../actions/holds/watch';
import { createHttpTransport } from '../providers/http-transport';
import { createProviders } from '../providers/providers';
import { readProviderSettings } from '../providers/settings';
import { openDatabase } from './open-database';
import type { OnClose } from './parts';
import { type SetbackWatch, watchSetbacks } from './setbacks';
import type { Settings } from './settings';
import { openSimulator, type Simulator, type SimulatorKit } from './simulator';

/** What every command starts from. */
export interface Launch {
  settings: Settings;
  log: Logger;
  loadSandbox(): Promise<SimulatorKit>;
}

const PACING_SETTING = /^(PROVIDER_TIMEOUT_MS|(ADYEN|RAZORPAY|MSG91)_RATE)$/;

const realClock: Clock = { now: () => new Date(), sync: async () => {} };

export async function openContext(
  { settings, log, loadSandbox }: Launch,
  publicUrl: string,
  onClose: OnClose,
): Promise<{ context: AccountContext; simulator: Simulator | undefined; setbacks: SetbackWatch }> {
  // Read first, so that a start with faulty keys leaves the database unmarked.
  const live = settings.mode === 'live' ? readProviderSettings(settings.env) : undefined;
  const { db, secret } = await openDatabase(settings, log, onClose);
  const simulator = live
    ? undefined
    : await openSimulator(await loadSandbox(), { ...settings, publicUrl }, onClose);
  // No address or key comes from the environment in sandbox mode, so it can reach no real provider.
  const pacing = Object.entries(settings.env).filter(([name]) => PACING_SETTING.test(name));
  const providerSettings =
    live ?? readProviderSettings({ ...simulator?.env, ...Object.fromEntries(pacing) });

  const http = createHttpTransport({ timeoutMs: providerSettings.timeoutMs });
  onClose(() => http.close());
  const transport = simulator?.simulateNetwork(http.transport) ?? http.transport;
  const clock = simulator?.clock ?? realClock;
  const watch = settings.databaseUrl ? postgresWatch(db, clock, log) : embeddedWatch(db);
  await watch.check();
  const setbacks = watchSetbacks({ db, clock }, log);
  const context = {
    db,
    providers: createProviders(providerSettings, {
      transport,
      now: () => clock.now(),
      onSetback: setbacks.note,
    }),
    clock,
    watch,
    newId: randomId,
    log,
    publicUrl,
    noticeLeadHours: settings.noticeLeadHours,
    providerTimeoutMs: providerSettings.timeoutMs,
    secret,
    signInSendsPerAddress: settings.signInSendsPerAddress,
  };
  return { context, simulator, setbacks };
}
