import { t } from 'i18next';
import { ApiError, NoAnswer, Unconfirmed } from './errors';

/** What to tell the merchant about an error, in their language. */
export function problemText(error: unknown): string {
  if (error instanceof Unconfirmed) return t('connection.unconfirmed');
  if (error instanceof NoAnswer) return t('connection.needed');
  if (!(error instanceof ApiError)) return t('problems.internal_error');
  return t(`problems.${error.code}`);
}
