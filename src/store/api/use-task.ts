import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { refreshShown } from '../cache/query-client';
import { reportCrash } from '../crash-reports/crash-reports';
import { useConnection, isOffline } from './connection';
import { ApiError, NoAnswer, SignedOut, Unconfirmed } from './errors';
import { problemText } from './problem-text';

export interface Task {
  /** Does the work unless some is under way, then refreshes what is shown. It never rejects. */
  run: (work: () => Promise<unknown>, name?: string) => Promise<void>;
  busy: boolean;
  /** The name of the work under way, where several buttons share the task. */
  running: string | null;
  problem: string | null;
  /** The provider's own words about the problem. */
  detail: string | undefined;
}

const EXPECTED_ERRORS = [ApiError, NoAnswer, Unconfirmed];

/** Long enough to read that the connection is back. */
const RECONNECTED_NOTE_MS = 8000;

/** "No answer" is true only until the server answers again, and the screen shows what came of it. */
function useFailureText(failure: unknown, clear: (none: null) => void): string | null {
  const isAnswered = useConnection((now) => failure instanceof Unconfirmed && !isOffline(now));
  useEffect(() => {
    if (!isAnswered) return;
    const timer = setTimeout(clear, RECONNECTED_NOTE_MS, null);
    return () => clearTimeout(timer);
  }, [isAnswered, clear]);
  if (isAnswered) return t('connection.back');
  return failure ? problemText(failure) : null;
}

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

  return {
    run,
    busy: running !== null,
    running,
    problem: useFailureText(failure, setFailure),
    detail: failure instanceof ApiError ? failure.providerReason : undefined,
  };
}
