import { Preferences } from '@capacitor/preferences';
import { create } from 'zustand';

const KEY = 'token';

export const useToken = create<string | null>(() => null);

export async function restoreToken(): Promise<void> {
  useToken.setState((await Preferences.get({ key: KEY })).value);
}

export async function keepToken(token: string): Promise<void> {
  await Preferences.set({ key: KEY, value: token });
  useToken.setState(token);
}

/** Whatever holds the merchant's data registers here, and is emptied on sign-out and on 401. */
export function onSignOut(forget: () => unknown): void {
  useToken.subscribe((token) => {
    if (token === null) forget();
  });
}
