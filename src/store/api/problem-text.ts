import { t } from 'i18next';
import { ApiError, NoAnswer, Unconfirmed } from './errors';

/** Rounded up, so that whoever waits that long is let in. */
function waitText(seconds: number): string {
  if (seconds < 60) return t('signIn.wait.seconds', { count: seconds });
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 120) return t('signIn.wait.minutes', { count: minutes });
  return t('signIn.wait.hours', { count: Math.ceil(minutes / 60) });
}

/** What to tell the merchant about an error, in their language. */
export function problemText(error: unknown): string {
  if (error instanceof Unconfirmed) return t('connection.unconfirmed');
  if (error instanceof NoAnswer) return t('connection.needed');
  if (!(error instanceof ApiError)) return t('problems.internal_error');
  if (error.retryAfterSeconds) return waitText(error.retryAfterSeconds);
  return t(`problems.${error.code}`);
}
