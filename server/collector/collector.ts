import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Context } from '../actions/context';
import { nextDueTimes, QUEUES } from '../db/books/due-work';
import { createClaimers } from './due-tasks';

export interface Collector {
  /** Keeps doing whatever falls due, until `stop`. */
  start(): void;
  /** Looks for work now rather than at the next tick. */
  wake(): void;
  /** Works until nothing is due and none of this collector's calls is in flight. */
  drain(): Promise<void>;
  /** Claims nothing more, and waits for the answers to the calls that it has claimed. */
  stop(): Promise<void>;
}

const TICK_MS = 250;
const MAX_BATCH = 250;
/** The wait when work is due but another transaction holds all of it. */
const CONTENDED_WAIT_MS = 10;

/** It keeps no state that matters: any number may run on one database, and any may be killed. */
export function createCollector(
  context: Context,
  { callsInFlight }: { callsInFlight: number },
): Collector {
  const batchSize = Math.min(MAX_BATCH, callsInFlight);
  const slots = pLimit(callsInFlight);
  const claimers = createClaimers(context, slots);
  let unfinished = 0;
  let ticker: NodeJS.Timeout | undefined;
  let stopping = false;
  let shift: Promise<void> | null = null;
  let woken = false;
  let onChange = (): void => {};

  const report = (error: unknown): void =>
    context.log.error({ err: error }, 'The collector hit an error');

  async function until(condition: () => boolean): Promise<void> {
    while (!condition()) await new Promise<void>((resolve) => (onChange = resolve));
  }

  function finishOne(): void {
    unfinished -= 1;
    onChange();
  }

  // Claiming ahead keeps every slot busy, and the bound keeps a slow database from piling up answers.
  const hasRoom = (): boolean =>
    slots.pendingCount < batchSize && unfinished <= callsInFlight + 3 * batchSize;

  async function claimDueWork(): Promise<'claimed' | 'contended' | 'idle'> {
    await context.clock.sync();
    const now = context.clock.now();
    const dueTimes = await nextDueTimes(context.db);
    let result: 'claimed' | 'contended' | 'idle' = 'idle';
    for (const queue of QUEUES) {
      const dueAt = dueTimes[queue];
      if (!dueAt || dueAt > now) continue;
      const tasks = await claimers[queue](batchSize);
      if (tasks) result = 'claimed';
      else if (result === 'idle') result = 'contended';
      for (const task of tasks ?? []) {
        unfinished += 1;
        void task.catch(report).then(finishOne);
      }
    }
    return result;
  }

  async function work(): Promise<void> {
    try {
      while (!stopping) {
        woken = false;
        const wasQuiet = unfinished === 0;
        const result = await claimDueWork();
        if (result === 'claimed') await until(hasRoom);
        else if (result === 'contended') await sleep(CONTENDED_WAIT_MS);
        else if (wasQuiet && !woken) return;
        else await until(() => unfinished === 0 || woken || stopping);
      }
    } finally {
      shift = null;
    }
  }

  function drain(): Promise<void> {
    woken = true;
    onChange();
    if (stopping) return Promise.resolve();
    return (shift ??= work());
  }

  function wake(): void {
    if (!ticker) return;
    const wasWorking = shift !== null;
    const draining = drain();
    if (!wasWorking) draining.catch(report);
  }

  return {
    start() {
      ticker = setInterval(wake, TICK_MS);
      wake();
    },
    wake,
    drain,
    async stop() {
      stopping = true;
      clearInterval(ticker);
      onChange();
      await shift?.catch(report);
      await until(() => unfinished === 0);
    },
  };
}
