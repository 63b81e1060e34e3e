import { Preferences } from '@capacitor/preferences';
import { create } from 'zustand';
import { SignedOut } from '../api/errors';

const KEY = 'token';

/** One stay of one owner on this phone. The time between two of them is one with no token. */
export interface SignIn {
  token: string | null;
  ended: AbortSignal;
}

export const useToken = create<string | null>(() => null);

/** The server ended the last sign-in, and its owner did not ask for that. */
export const useSignInExpired = create<boolean>(() => false);

let ending = new AbortController();

function setToken(token: string | null): void {
  const before = ending;
  ending = new AbortController();
  useToken.setState(token);
  before.abort(new SignedOut());
}

/** Work that waits takes this first, and does nothing more once it has ended. */
export function currentSignIn(): SignIn {
  return { token: useToken.getState(), ended: ending.signal };
}

export async function restoreToken(): Promise<void> {
  setToken((await Preferences.get({ key: KEY })).value);
}

/** Not once this sign-in has ended, here or in another of the browser's tabs. */
export async function ownsStorage(): Promise<boolean> {
  const { token, ended } = currentSignIn();
  const { value } = await Preferences.get({ key: KEY });
  return token !== null && token === value && !ended.aborted;
}

export async function keepToken(token: string): Promise<void> {
  await Preferences.set({ key: KEY, value: token });
  useSignInExpired.setState(false);
  setToken(token);
}

export function dropToken(why: 'signed_out' | 'expired'): Promise<void> {
  useSignInExpired.setState(why === 'expired');
  setToken(null);
  return Preferences.remove({ key: KEY });
}

/** A browser's tabs share their storage, so a tab starts again when another signs in or out. */
export function followOtherTabs(): void {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key?.endsWith(`.${KEY}`) && newValue !== useToken.getState()) location.reload();
  });
}

/** Whatever holds the merchant's data registers here, and is emptied however a sign-in ends. */
export function onSignOut(forget: () => unknown): void {
  useToken.subscribe((token) => {
    if (token === null) forget();
  });
}
