import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../actions/context';
import { nextDueTimes } from '../db/books/due-work';
import { type Claimer, createLane, type Lane, type LaneName } from './lanes';
import { type Queue, QUEUES, runsUnder } from './queues';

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
/** The wait when work is due but another transaction holds all of it. */
const CONTENDED_WAIT_MS = 10;
/** A busy queue claims this often before the holds and the other queues are looked at again. */
const CLAIMS_IN_A_ROW = 4;

/** It keeps no state that matters: any number may run on one database, and any may be killed. */
export function createCollector(
  { providers, ...rest }: Context,
  { callsInFlight }: { callsInFlight: number },
): Collector {
  const context = { ...rest, providers: { ...providers, ...providers.inBackground } };
  const lanes: Partial<Record<LaneName, Lane>> = {};
  const served = QUEUES.map((queue) => {
    const lane = (lanes[queue.lane] ??= createLane(queue.lane, providers, callsInFlight, () =>
      onChange(),
    ));
    return { queue, lane, claim: queue.open(context, lane) };
  });
  let ticker: NodeJS.Timeout | undefined;
  let stopping = false;
  let shift: Promise<void> | null = null;
  let woken = false;
  let onChange = (): void => {};

  const report = (error: unknown): void =>
    context.log.error({ err: error }, 'The collector hit an error');
  const isQuiet = (): boolean => served.every(({ lane }) => lane.unfinished === 0);

  async function until(condition: () => boolean): Promise<void> {
    while (!condition()) await new Promise<void>((resolve) => (onChange = resolve));
  }

  function follow(task: Promise<void>, queue: Queue, lane: Lane): void {
    function finish(): void {
      lane.unfinished -= 1;
      if (queue.handsOn) woken = true;
      onChange();
    }
    lane.unfinished += 1;
    task.then(finish, (error: unknown) => {
      report(error);
      finish();
    });
  }

  /** False when the lane had room and nothing could be claimed. */
  async function fillLane(queue: Queue, lane: Lane, claim: Claimer): Promise<boolean> {
    for (let claims = 0; claims < CLAIMS_IN_A_ROW && !stopping; claims += 1) {
      const room = lane.room();
      if (room === 0) break;
      const claimed = await claim(room, (task) => follow(task, queue, lane));
      if (claimed === 0) return claims > 0;
      if (claimed < room) break;
    }
    return true;
  }

  /** `busy` lanes may have more due. `contended` means that some due rows were all locked. */
  async function claimDueWork(): Promise<{ busy: Lane[]; contended: boolean }> {
    await context.clock.sync();
    const now = context.clock.now();
    const [holdState, dueTimes] = await Promise.all([
      context.watch.check(),
      nextDueTimes(context.db, QUEUES),
    ]);
    const found = { busy: [] as Lane[], contended: false };
    for (const [index, { queue, lane, claim }] of served.entries()) {
      const dueAt = dueTimes[index];
      if (!dueAt || dueAt > now || !runsUnder(holdState, queue)) continue;
      if (await fillLane(queue, lane, claim)) found.busy.push(lane);
      else found.contended = true;
    }
    return found;
  }

  async function work(): Promise<void> {
    try {
      while (!stopping) {
        woken = false;
        const wasQuiet = isQuiet();
        const { busy, contended } = await claimDueWork();
        if (busy.length === 0 && contended) await sleep(CONTENDED_WAIT_MS);
        else if (busy.length === 0 && wasQuiet && !woken) return;
        else await until(() => woken || stopping || isQuiet() || busy.some((lane) => lane.room()));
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
      await until(isQuiet);
    },
  };
}
