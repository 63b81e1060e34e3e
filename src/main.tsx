// The plugin would fetch this at its first call, and everything at the start waits for that call.
import '@capacitor/preferences/dist/esm/web';
import './components/theme/theme.css';
import { formatInstant } from './components/wording/dates';
import { refreshOnReconnect, restoreCache } from './store/cache/offline-cache';
import { watchForOldData } from './store/cache/old-data';
import { startCrashReports } from './store/crash-reports/crash-reports';
import { startShell } from './store/device/shell';
import { startTapShield } from './store/device/tap-shield';
import { restoreLanguage } from './store/language/language';
import { readHomeUnlessSaved } from './store/records/first-reads';
import { restoreSession } from './store/session/session';

async function restoreStore(): Promise<void> {
  await Promise.all([restoreSession(), restoreCache()]);
  refreshOnReconnect();
  watchForOldData();
  const restored = Promise.all([readHomeUnlessSaved(), restoreLanguage()]);
  // The first date takes the browser long to format, and now there is time.
  formatInstant(new Date(), 'en', 'dayAndMonth');
  await restored;
}

async function start(): Promise<void> {
  const [{ drawApp }] = await Promise.all([import('./routes/draw-app'), restoreStore()]);
  drawApp();
  startTapShield();
  startShell();
}

startCrashReports();
void start();
