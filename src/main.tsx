// Each plugin would fetch this at its first call, which is made before anything is drawn.
import '@capacitor/network/dist/esm/web';
import '@capacitor/preferences/dist/esm/web';
import './components/theme/theme.css';
import { refreshOnReconnect, restoreCache } from './store/cache/offline-cache';
import { watchForOldData } from './store/cache/old-data';
import { startCrashReports } from './store/crash-reports/crash-reports';
import { startShell } from './store/device/shell';
import { startTapShield } from './store/device/tap-shield';
import { restoreLanguage } from './store/language/language';
import { paths } from './store/navigation/paths';
import { readHomeUnlessSaved } from './store/records/first-reads';
import { restoreSession } from './store/session/session';

/** The gates would lead there too, but only after trying every route and drawing once for nothing. */
function startAtHome(): void {
  const base = import.meta.env.BASE_URL;
  if (location.pathname === base) history.replaceState(null, '', base + paths.home.slice(1));
}

async function restoreStore(): Promise<void> {
  await Promise.all([restoreSession(), restoreCache()]);
  refreshOnReconnect();
  watchForOldData();
  await Promise.all([readHomeUnlessSaved(), restoreLanguage()]);
}

async function start(): Promise<void> {
  void new Worker(new URL('./store/language/load-locales.ts', import.meta.url));
  startAtHome();
  const [{ drawApp }] = await Promise.all([import('./routes/draw-app'), restoreStore()]);
  drawApp();
  startTapShield();
  startShell();
}

startCrashReports();
void start();
