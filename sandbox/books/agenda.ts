import TinyQueue from 'tinyqueue';
import type { Job } from './records';
import type { Table } from './table';

/**
 * Delayed work, earliest first. A job stays in the books until it is finished, so one that was
 * taken when the process died is done again.
 */
export class Agenda {
  readonly #jobs: Table<Job>;
  readonly #queue: TinyQueue<Job>;
  #lastSerial: number;

  constructor(jobs: Table<Job>) {
    const waiting = jobs.all();
    this.#jobs = jobs;
    this.#lastSerial = waiting.at(-1)?.serial ?? 0;
    this.#queue = new TinyQueue(waiting, (a, b) => a.dueAt - b.dueAt || a.serial - b.serial);
  }

  add(work: Job['work'], dueAt: number): Job {
    const job = { serial: ++this.#lastSerial, dueAt, work };
    this.#queue.push(this.#jobs.put(String(job.serial), job));
    return job;
  }

  finish(job: Job): void {
    this.#jobs.delete(String(job.serial));
  }

  nextDueAt(): number | null {
    for (let job = this.#queue.peek(); job; job = this.#queue.peek()) {
      if (this.#jobs.get(String(job.serial))) return job.dueAt;
      this.#queue.pop();
    }
    return null;
  }

  takeDue(now: number): Job | undefined {
    return (this.nextDueAt() ?? Infinity) <= now ? this.#queue.pop() : undefined;
  }
}
