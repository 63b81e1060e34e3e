// What an owner typed outlives a sign-in that the server ended, and waits for that owner alone.
import { forgetSaved, saved } from '../saved';

const ownerMobile = saved<string>('owner');
const forgetters: (() => unknown)[] = [];

/** Whatever keeps typing in memory registers here. */
export function onOwnerChange(forget: () => unknown): void {
  forgetters.push(forget);
}

export function keepOwner(mobile: string): Promise<void> {
  return ownerMobile.write(mobile);
}

export function forgetOwner(): Promise<void> {
  for (const forget of forgetters) forget();
  return forgetSaved();
}

export async function forgetOwnerUnless(mobile: string): Promise<void> {
  if ((await ownerMobile.read()) !== mobile) await forgetOwner();
}
