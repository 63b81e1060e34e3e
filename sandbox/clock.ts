import type { SandboxControl } from './control';

export interface SandboxClock {
  now(): Date;
  /** Learns of moves that other processes made. */
  sync(): Promise<void>;
}

export function sandboxClock(control: SandboxControl): SandboxClock {
  let asking: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;

  // An answer already on its way may be too old, so callers share the question after it.
  async function askAgain(): Promise<void> {
    await Promise.allSettled([asking]);
    next = undefined;
    await (asking = control.now());
  }

  return { now: () => control.estimateNow(), sync: () => (next ??= askAgain()) };
}
