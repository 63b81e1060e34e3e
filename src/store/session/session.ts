import type { CodeSent, SignedIn } from '../../../domain/schemas/accounts';
import { isOffline, useConnection } from '../api/connection';
import { request } from '../api/request';
import { forgetCache } from '../cache/offline-cache';
import { forgetOwner, forgetOwnerUnless, keepOwner } from './owner';
import { phoneToken } from './phone-token';
import { dropToken, followOtherTabs, keepToken, onSignOut, restoreToken, useToken } from './token';
import { endToken, endUnendedTokens } from './unended-tokens';

const SIGN_OUT_REPEAT_MS = 20_000;

function repeatLostSignOuts(): void {
  void endUnendedTokens();
  setInterval(endUnendedTokens, SIGN_OUT_REPEAT_MS);
  useConnection.subscribe((now, before) => {
    if (isOffline(before) && !isOffline(now)) void endUnendedTokens();
  });
}

export async function restoreSession(): Promise<void> {
  await restoreToken();
  onSignOut(forgetCache);
  followOtherTabs();
  repeatLostSignOuts();
}

export async function requestCode(mobile: string): Promise<CodeSent> {
  const body = { mobile, phoneToken: await phoneToken.read() };
  return request('/auth/otp', { method: 'POST', body });
}

export async function signIn(body: { mobile: string; code: string }): Promise<void> {
  const signedIn = await request<SignedIn>('/auth/verify', {
    method: 'POST',
    body: { ...body, phoneToken: await phoneToken.read() },
  });
  await phoneToken.write(signedIn.phoneToken);
  // The app may have been closed before the last sign-out had emptied the phone.
  await forgetCache();
  await forgetOwnerUnless(body.mobile);
  await keepToken(signedIn.token);
  await keepOwner(body.mobile);
}

/** Works offline too: a phone that is being handed over must not wait for a signal. */
export function signOut(): void {
  const token = useToken.getState();
  if (token) void endToken(token);
  void dropToken('signed_out');
  void forgetOwner();
}
