/** Refuses a setting that would otherwise fail only once the app is on a merchant's phone. */
export function readBuildSettings(
  settings: Record<string, string | undefined>,
  native: boolean,
): { apiAddress: string } {
  const dsn = settings.VITE_SENTRY_DSN;
  if (dsn && !/^https?:\/\/\w+@[\w.-]+(:\d+)?\/(\S+\/)?\d+$/.test(dsn)) {
    throw new Error('VITE_SENTRY_DSN must look like https://key@host/project-number, or be unset.');
  }
  // The web app is served by its own API, so its calls are relative.
  if (!native) return { apiAddress: '' };

  const address = URL.parse(settings.VITE_API_URL ?? '');
  if (address?.protocol !== 'https:' || address.href !== address.origin + address.pathname) {
    throw new Error(
      "A phone build needs VITE_API_URL: the server's https address, with no password or query, " +
        'such as https://pay.example.com.',
    );
  }
  return { apiAddress: address.href.replace(/\/+$/, '') };
}
