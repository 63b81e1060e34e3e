// The plugin would fetch this at its first call, and everything at the start waits for that call.
import '@capacitor/preferences/dist/esm/web';
import { setupIonicReact } from '@ionic/react';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import './components/theme/theme.css';
import { App } from './routes/app';
import { refreshOnReconnect, restoreCache } from './store/cache/offline-cache';
import { watchForOldData } from './store/cache/old-data';
import { startCrashReports } from './store/crash-reports/crash-reports';
import { startShell } from './store/device/shell';
import { startTapShield } from './store/device/tap-shield';
import { restoreLanguage } from './store/language/language';
import { readHomeUnlessSaved } from './store/records/first-reads';
import { restoreSession } from './store/session/session';

async function start(): Promise<void> {
  await Promise.all([restoreSession(), restoreCache()]);
  startTapShield();
  refreshOnReconnect();
  watchForOldData();
  await Promise.all([readHomeUnlessSaved(), restoreLanguage()]);
  setupIonicReact({
    mode: 'md',
    rippleEffect: false,
    animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
  });
  createRoot(document.getElementById('root')!).render(
    <StrictMode>
      <App />
    </StrictMode>,
  );
  startShell();
}

startCrashReports();
void start();
