import { Capacitor } from '@capacitor/core';
import { afterDrawing } from './after-drawing';

function registerServiceWorker(): void {
  // Browsers offer none on plain http, and may refuse one in a private window. The app still works
  // online there.
  navigator.serviceWorker?.register(`${import.meta.env.BASE_URL}service-worker.js`).catch(() => {});
}

/** Fits the app to where it runs: a phone's bars and buttons, or a browser's offline start. */
export function startShell(): void {
  if (Capacitor.isNativePlatform()) {
    void import('./phone-shell').then(({ startPhoneShell }) => startPhoneShell());
  } else if (import.meta.env.PROD) {
    // It fetches the whole app, which must not slow the first screen.
    void afterDrawing().then(registerServiceWorker);
  }
}
