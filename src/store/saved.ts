import { Preferences } from '@capacitor/preferences';
import { useToken } from './session/token';

/** These belong to the phone. Everything else that is saved belongs to the merchant. */
const PHONE_KEYS = ['language', 'phone-token', 'sign-outs'];

/** One value that outlives a restart of the app. */
export interface Saved<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function saved<Value>(key: string): Saved<Value> {
  return {
    async read() {
      const { value } = await Preferences.get({ key });
      return value === null ? null : (JSON.parse(value) as Value);
    },
    async write(value) {
      // Work that finishes after its sign-in must not leave anything on an emptied phone.
      if (useToken.getState() === null && !PHONE_KEYS.includes(key)) return;
      await Preferences.set({ key, value: JSON.stringify(value) });
    },
    remove: () => Preferences.remove({ key }),
  };
}

export async function savedKeys(): Promise<string[]> {
  return (await Preferences.keys()).keys.filter((key) => !PHONE_KEYS.includes(key));
}

export async function forgetSaved(): Promise<void> {
  await Promise.all((await savedKeys()).map((key) => Preferences.remove({ key })));
}
