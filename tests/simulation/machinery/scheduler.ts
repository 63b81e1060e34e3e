import TinyQueue from 'tinyqueue';

/**
 * Simulated time. One task runs at a time, until it ends or sleeps, so their order depends on the
 * seed alone. A task's owner is a server process: a dead one's tasks never go on, and a stalled
 * one's wait.
 */
export class Scheduler {
  now;
  #queue = new TinyQueue([], (first, second) => first.at - second.at || first.no - second.no);
  #count = 0;
  #running;

  constructor(now) {
    this.now = now;
  }

  after(delayMs, task, owner = null) {
    this.#add(delayMs, owner, async () => {
      try {
        await task();
        this.#running.resolve();
      } catch (error) {
        this.#running.reject(error);
      }
    });
  }

  /** Only for the running task, which must have nothing else under way. */
  sleep(delayMs) {
    return new Promise((wake) => {
      this.#add(delayMs, this.#running.owner, wake);
      this.#running.resolve();
    });
  }

  /** False once nothing is left to happen. */
  async step() {
    const next = this.#queue.pop();
    if (!next) return false;
    const { at, owner, run } = next;
    this.now = at;
    if (owner?.isDead) return true;
    if (owner?.stalledUntil > at) {
      this.#add(owner.stalledUntil - at, owner, run);
      return true;
    }
    await new Promise((resolve, reject) => {
      this.#running = { owner, resolve, reject };
      run();
    });
    return true;
  }

  #add(delayMs, owner, run) {
    const at = this.now + Math.max(0, Math.round(delayMs));
    this.#queue.push({ at, no: this.#count++, owner, run });
  }
}
