import { setTimeout as sleep } from 'node:timers/promises';
import type { SandboxControl } from './control';
import { SECOND_MS } from './time';

export interface Backlog {
  due: number;
  claimed: number;
  nextDueAt: Date | null;
}

/** The server's side of the work that time makes due. */
export interface ServerWork {
  /** Runs this process's collector until nothing is due or in flight. Absent if it has none. */
  drain?: () => Promise<void>;
  backlog(): Promise<Backlog>;
}

export interface Sides {
  control: SandboxControl;
  work: ServerWork;
  /** How long the counts may stand still before nobody is taken to be working on them. */
  patienceMs?: number;
}

/** Several of a worker's polls, and still short enough to wait for in a test. */
const DEFAULT_PATIENCE_MS = 4 * SECOND_MS;
const POLL_MS = 20;

/** Brings the server and the sandbox to rest, for one request: it gives up on a stall only once. */
export class Settling {
  readonly #control: SandboxControl;
  readonly #work: ServerWork;
  readonly #patienceMs: number;
  #hasNoWorker = false;
  /** Rows that a dead worker holds until their lease ends. */
  #abandoned = 0;

  private constructor({ control, work, patienceMs = DEFAULT_PATIENCE_MS }: Sides) {
    this.#control = control;
    this.#work = work;
    this.#patienceMs = patienceMs;
  }

  /** The server is evidently up, so webhooks that it missed need not wait out their back-off. */
  static async begin(sides: Sides): Promise<Settling> {
    const settling = new Settling(sides);
    await sides.control.retryWebhooks();
    await settling.settle();
    return settling;
  }

  /** Alternates the two sides until neither has anything to do. */
  async settle(): Promise<Backlog> {
    let delivered = await this.#control.settle();
    const deliveredMore = async (): Promise<boolean> => {
      const before = delivered;
      delivered = await this.#control.settle();
      return delivered !== before;
    };
    let lastCounts = '';
    let changedAt = 0;
    for (;;) {
      await this.#work.drain?.();
      // A count is worth taking only after a lull, and holds only if the lull outlasts it.
      const backlog = (await deliveredMore()) ? null : await this.#work.backlog();
      if (!backlog || (await deliveredMore())) {
        lastCounts = '';
        continue;
      }

      this.#abandoned = Math.min(this.#abandoned, backlog.claimed);
      const isQuiet = backlog.due === 0 && backlog.claimed === this.#abandoned;
      if (isQuiet || this.#hasNoWorker) return backlog;

      const counts = `${backlog.due} ${backlog.claimed}`;
      if (counts !== lastCounts) {
        lastCounts = counts;
        changedAt = performance.now();
      } else if (performance.now() - changedAt >= this.#patienceMs) {
        this.#hasNoWorker = backlog.due > 0;
        this.#abandoned = backlog.claimed;
        return backlog;
      }
      await sleep(POLL_MS);
    }
  }

  async jumpTo(target: number): Promise<void> {
    await this.#setClock(target);
    await this.settle();
  }

  /** Stops at each time that either side has work due, and does it there. */
  async walkTo(target: number): Promise<void> {
    // Work that stays in the past must not hold the clock, so each such stop steps further.
    let leastStepMs = 0;
    for (;;) {
      const backlog = await this.settle();
      const dueTimes = [backlog.nextDueAt, await this.#control.nextDueAt()];
      const next = Math.min(...dueTimes.map((dueAt) => dueAt?.getTime() ?? Infinity));
      const now = this.#control.estimateNow().getTime();
      const stop = next > now ? next : now + leastStepMs;
      if (stop >= target || this.#hasNoWorker) return this.jumpTo(target);
      leastStepMs = next > now ? 0 : leastStepMs * 2 + 1;
      await this.#setClock(stop);
    }
  }

  async #setClock(at: number): Promise<void> {
    // The lease may end with this step, and a live worker's claim on those rows counts the same.
    this.#abandoned = 0;
    await this.#control.setClock(new Date(at));
  }
}
