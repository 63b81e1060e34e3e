import { Preferences } from '@capacitor/preferences';
import type { CodeSent, SignedIn } from '../../../domain/schemas/records';
import { request } from '../api/request';
import { forgetRecords } from '../cache/query-client';
import { LANGUAGE_KEY } from '../language/language';
import { keepToken, onSignOut, restoreToken, useToken } from './token';

/** The language belongs to the phone. Everything else that was saved belongs to the merchant. */
async function forgetMerchant(): Promise<void> {
  forgetRecords();
  const { keys } = await Preferences.keys();
  await Promise.all(
    keys.filter((key) => key !== LANGUAGE_KEY).map((key) => Preferences.remove({ key })),
  );
}

export async function restoreSession(): Promise<void> {
  await restoreToken();
  onSignOut(forgetMerchant);
}

export function requestCode(mobile: string): Promise<CodeSent> {
  return request('/auth/otp', { method: 'POST', body: { mobile } });
}

export async function signIn(body: { mobile: string; code: string }): Promise<void> {
  const { token } = await request<SignedIn>('/auth/verify', { method: 'POST', body });
  // An answer that came after the last sign-out may have left a record behind.
  forgetRecords();
  await keepToken(token);
}

/** Works offline too: a phone that is being handed over must not wait for a signal. */
export function signOut(): void {
  request('/auth/sign-out', { method: 'POST', body: {} }).catch(() => undefined);
  useToken.setState(null);
}
