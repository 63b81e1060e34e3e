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
import { restoreSession } from './store/session/session';

startCrashReports();
setupIonicReact({
  mode: 'md',
  rippleEffect: false,
  animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
});
startShell();
startTapShield();
refreshOnReconnect();
watchForOldData();

void Promise.all([restoreSession(), restoreCache(), restoreLanguage()]).then(() => {
  createRoot(document.getElementById('root')!).render(
    <StrictMode>
      <App />
    </StrictMode>,
  );
});
