import { Preferences } from '@capacitor/preferences';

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
    write: (value) => Preferences.set({ key, value: JSON.stringify(value) }),
    remove: () => Preferences.remove({ key }),
  };
}
