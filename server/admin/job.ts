import type { Context } from '../actions/context';

/** Returns the lines to print. */
export type Job = (context: Context) => Promise<string[]>;

export function given(value: string | undefined, name: string): string {
  if (!value?.trim()) throw new Error(`${name} is needed. See upi-autopay admin --help.`);
  return value.trim();
}
