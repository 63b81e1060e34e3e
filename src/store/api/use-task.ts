import { useRef, useState } from 'react';
import { refreshShown } from '../cache/query-client';
import { reportCrash } from '../crash-reports/crash-reports';
import { ApiError, NoAnswer, SignedOut, Unconfirmed } from './errors';
import { problemText } from './problem-text';

export interface Task {
  /** Does the work unless some is under way, then refreshes what is shown. It never rejects. */
  run: (work: () => Promise<unknown>, name?: string) => Promise<void>;
  busy: boolean;
  /** The name of the work under way, where several buttons share the task. */
  running: string | null;
  problem: string | null;
}

const EXPECTED_ERRORS = [ApiError, NoAnswer, Unconfirmed];

/** Work that a tap starts. `onError` answers true where it has shown the error itself. */
export function useTask(onError?: (error: unknown) => boolean): Task {
  const [running, setRunning] = useState<string | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  // State changes only on the next render, and a double tap can come before that.
  const underWay = useRef(false);

  async function run(work: () => Promise<unknown>, name = ''): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setRunning(name);
    setFailure(null);
    try {
      await work();
    } catch (error) {
      // Its screen went with the sign-in.
      if (error instanceof SignedOut) return;
      if (!EXPECTED_ERRORS.some((kind) => error instanceof kind)) reportCrash(error);
      if (!onError?.(error)) setFailure(error);
    }
    void refreshShown();
    underWay.current = false;
    setRunning(null);
  }

  return { run, busy: running !== null, running, problem: failure ? problemText(failure) : null };
}
