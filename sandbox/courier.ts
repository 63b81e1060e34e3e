import type { Delivery, Job, Task, Webhook } from './books/records';
import { DAY_MS, HOUR_MS, SECOND_MS } from './time';
import type { World } from './world';

/** Resolves to whether the receiver acknowledged the webhook. A rejection counts as false. */
export type Deliver = (webhook: {
  url: string;
  headers: Record<string, string>;
  body: string;
}) => Promise<boolean>;

/** Webhooks that arrive together share a transaction, and this many wait well within its timeouts. */
const MAX_DELIVERIES_AT_ONCE = 128;
/** Adyen's longest gap between redeliveries, and how long it keeps trying. */
const MAX_BACK_OFF_MS = 8 * HOUR_MS;
const GIVE_UP_AFTER_MS = 30 * DAY_MS;

/** Does the agenda's due work. It has no timer: nothing happens until `settle` is called. */
export class Courier {
  readonly #world: World;
  readonly #deliver: Deliver;
  readonly #perform: (task: Task, at: number) => void;
  readonly #backedOff: Set<Job>;
  #waiters: { resolve(acknowledged: number): void; reject(error: unknown): void }[] = [];
  #inFlight = 0;
  #acknowledged = 0;
  #isStopped = false;

  constructor(world: World, deliver: Deliver, perform: (task: Task, at: number) => void) {
    this.#world = world;
    this.#deliver = deliver;
    this.#perform = perform;
    this.#backedOff = new Set(
      world.books.jobs.all().filter(({ work }) => work.kind === 'deliver' && work.failingSince),
    );
  }

  /** Waits for deliveries that other callers began too. Counts those acknowledged since the start. */
  settle(): Promise<number> {
    return new Promise((resolve, reject) => {
      this.#waiters.push({ resolve, reject });
      this.#startDueWork();
    });
  }

  retryNow(): void {
    const { agenda } = this.#world;
    for (const job of this.#backedOff) {
      agenda.finish(job);
      agenda.add(job.work, this.#world.now());
    }
    this.#backedOff.clear();
  }

  /** Deliveries under way stay in the books, to be made again after a restart. */
  stop(): void {
    this.#isStopped = true;
  }

  #startDueWork(): void {
    const { agenda, books } = this.#world;
    while (!this.#isStopped && this.#inFlight < MAX_DELIVERIES_AT_ONCE) {
      const job = agenda.takeDue(this.#world.now());
      if (!job) break;
      const { work } = job;
      if (work.kind === 'deliver') {
        this.#carry(job, work).catch((error: unknown) => {
          for (const waiter of this.#waiters.splice(0)) waiter.reject(error);
        });
      } else {
        books.transact(() => {
          agenda.finish(job);
          this.#perform(work, job.dueAt);
        });
      }
    }
    if (this.#inFlight > 0) return;
    for (const waiter of this.#waiters.splice(0)) waiter.resolve(this.#acknowledged);
  }

  async #carry(job: Job, delivery: Delivery): Promise<void> {
    this.#inFlight += 1;
    this.#backedOff.delete(job);
    const refused: Webhook[] = [];
    for (const webhook of delivery.webhooks) {
      if (await this.#post(webhook)) this.#acknowledged += 1;
      else refused.push(webhook);
    }
    this.#inFlight -= 1;
    if (!this.#isStopped) {
      this.#world.books.transact(() => {
        this.#world.agenda.finish(job);
        if (refused.length > 0) this.#backOff({ ...delivery, webhooks: refused });
      });
    }
    this.#startDueWork();
  }

  async #post({ path, headers, body }: Webhook): Promise<boolean> {
    if (this.#isStopped) return false;
    try {
      return await this.#deliver({ url: this.#world.publicUrl + path, headers, body });
    } catch {
      return false;
    }
  }

  /** Waiting as long again as it has been failing doubles each gap. */
  #backOff(delivery: Delivery): void {
    const now = this.#world.now();
    const failingSince = delivery.failingSince ?? now;
    if (now - failingSince > GIVE_UP_AFTER_MS) return;
    const gapMs = Math.min(Math.max(now - failingSince, SECOND_MS), MAX_BACK_OFF_MS);
    this.#backedOff.add(this.#world.agenda.add({ ...delivery, failingSince }, now + gapMs));
  }
}
