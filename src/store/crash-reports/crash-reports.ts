// An error thrown at every render or tick would otherwise spend the merchant's data.
const MAX_REPORTS_PER_RUN = 20;

let businessId: string | null = null;
let reportCount = 0;

/** Sentry loads at the first crash. Each error waits for it here, with the tag that it had then. */
export function reportCrash(error: unknown): void {
  if (!import.meta.env.VITE_SENTRY_DSN || reportCount >= MAX_REPORTS_PER_RUN) return;
  reportCount += 1;
  const tag = businessId;
  import('./sentry')
    .then(({ sendReport }) => sendReport(error, tag))
    // A failure to report must not become another crash.
    .catch(() => {});
}

export function startCrashReports(): void {
  if (!import.meta.env.VITE_SENTRY_DSN) return;
  window.addEventListener('error', ({ error }) => {
    // Without an error it is a browser's notice, such as a resize loop, and has no stack.
    if (error != null) reportCrash(error);
  });
  window.addEventListener('unhandledrejection', ({ reason }) => reportCrash(reason));
}

export function tagCrashReports(id: string | null): void {
  businessId = id;
}
