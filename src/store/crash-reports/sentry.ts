import { init } from '@sentry/capacitor';
import { captureException, dedupeIntegration, init as initReact } from '@sentry/react';
import { allowedReport } from './allowed-report';

const assetsAddress = new URL(`${import.meta.env.BASE_URL}assets/`, location.href).href;

// @sentry/capacitor starts its sibling a moment later, and an error captured before that is lost.
const started = new Promise<void>((resolve) => {
  init(
    {
      dsn: import.meta.env.VITE_SENTRY_DSN,
      release: import.meta.env.VITE_RELEASE,
      // The native SDKs send reports of their own, with a device id and messages, past beforeSend.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      defaultIntegrations: [dedupeIntegration()],
      transportOptions: { fetchOptions: { referrerPolicy: 'no-referrer' } },
      beforeSend: (event) => allowedReport(event, assetsAddress),
    },
    (options) => {
      initReact(options);
      resolve();
    },
  );
});

export async function sendReport(error: unknown, businessId: string | null): Promise<void> {
  await started;
  captureException(error, { tags: { businessId } });
}
