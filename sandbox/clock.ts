import type { SandboxControl } from './control';

export interface SandboxClock {
  now(): Date;
  /** Learns of moves that other processes made. */
  sync(): Promise<void>;
}

export function sandboxClock(control: SandboxControl): SandboxClock {
  return {
    now: () => control.estimateNow(),
    async sync() {
      await control.now();
    },
  };
}
