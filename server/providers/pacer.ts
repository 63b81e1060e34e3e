const SECOND_MS = 1000;
const LONGEST_BACKOFF_MS = 60 * SECOND_MS;
/** A mistaken Retry-After must not cost a whole day's debits. */
const LONGEST_RETRY_AFTER_MS = 15 * 60 * SECOND_MS;
const GOLDEN_RATIO = 0.618_033_988_75;
/** The part of the rate that background calls leave free, so that a tap seldom waits at all. */
const KEPT_FOR_TAPS = 0.08;
/** How late a timer may fire without the calls that it delayed losing their turns. */
const TIMER_SLACK_MS = 20;

/** `tap`: a person is waiting for the answer. `batch`: for a row of an import or a bulk action. */
export type Urgency = 'tap' | 'background' | 'batch';

export interface PacerOptions {
  /** At most this many calls start in any one second. */
  rate: number;
  maxWaitMs: number;
  now: () => Date;
}

export interface Pacer {
  /** False, as soon as that is known, when the turn would come too late. */
  takeTurn(urgency: Urgency): Promise<boolean>;
  /** How many more background calls could start within about a second. */
  room(): number;
  /** The provider answered 429. */
  backOff(retryAfter: string | undefined): void;
}

interface Waiter {
  urgency: Urgency;
  giveUpAt: number;
  resolve(mayStart: boolean): void;
}

function retryAfterMs(header: string | undefined, nowMs: number): number {
  if (!header) return 0;
  const ms = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - nowMs;
  return Math.min(ms || 0, LONGEST_RETRY_AFTER_MS);
}

/** From 1 to 1.25. Taken from the clock, so that processes differ and a simulation replays. */
const jitter = (nowMs: number): number => 1 + (((nowMs % 100_000) * GOLDEN_RATIO) % 1) / 4;

/** Lets `size` calls start in any one second. */
class SlidingSecond {
  private starts: number[] = [];
  /** The starts before this one are more than a second old. */
  private oldest = 0;

  constructor(private readonly size: number) {}

  opensAt(): number {
    const isFull = this.starts.length - this.oldest >= this.size;
    return isFull ? (this.starts.at(-this.size) ?? 0) + SECOND_MS : 0;
  }

  add(start: number): void {
    while ((this.starts[this.oldest] ?? Infinity) <= start - SECOND_MS) this.oldest += 1;
    if (this.oldest > this.starts.length / 2) {
      [this.starts, this.oldest] = [this.starts.slice(this.oldest), 0];
    }
    this.starts.push(start);
  }
}

export function createPacer({ rate, maxWaitMs, now }: PacerOptions): Pacer {
  const backgroundRate = rate - Math.floor(rate * KEPT_FOR_TAPS);
  const everyCall = new SlidingSecond(rate);
  const backgroundCalls = new SlidingSecond(backgroundRate);
  const waiting: Record<Urgency, Waiter[]> = { tap: [], background: [], batch: [] };
  let isBatchNext = false;
  let timer: NodeJS.Timeout | undefined;
  /** Background calls that queue are spread over the second, so that a turn is never far off. */
  let spreadUntil = 0;
  let resumeAt = 0;
  let backoffMs = 0;
  let lastReading = 0;
  let setBackMs = 0;
  let reached = 0;

  /** Never runs backwards, so that a corrected system clock cannot stall the calls. */
  function clock(): number {
    const reading = now().getTime();
    setBackMs += Math.max(0, lastReading - reading);
    lastReading = reading;
    return Math.max(reached, reading + setBackMs);
  }

  function nextStart(urgency: Urgency): number {
    const open = Math.max(resumeAt, everyCall.opensAt());
    return urgency === 'tap' ? open : Math.max(open, backgroundCalls.opensAt(), spreadUntil);
  }

  function start(urgency: Urgency, at: number): void {
    everyCall.add(at);
    if (urgency === 'tap') return;
    backgroundCalls.add(at);
    isBatchNext = urgency === 'background';
    if (waiting.background.length + waiting.batch.length === 1) return;
    spreadUntil = Math.max(spreadUntil, at - TIMER_SLACK_MS) + SECOND_MS / backgroundRate;
  }

  /** After taps, batches and the rest take turns, so that imports never keep a debit from its day. */
  function nextWaiter(): Waiter | undefined {
    const { tap, background, batch } = waiting;
    return tap[0] ?? (isBatchNext ? (batch[0] ?? background[0]) : (background[0] ?? batch[0]));
  }

  function giveTurns(): void {
    clearTimeout(timer);
    const at = clock();
    for (let next = nextWaiter(); next; next = nextWaiter()) {
      const startsAt = nextStart(next.urgency);
      if (startsAt > at && startsAt <= next.giveUpAt) return comeBack(startsAt, at);
      if (startsAt <= at) start(next.urgency, at);
      waiting[next.urgency].shift();
      next.resolve(startsAt <= at);
    }
  }

  function comeBack(startsAt: number, at: number): void {
    timer = setTimeout(
      () => {
        reached = startsAt;
        giveTurns();
      },
      Math.ceil(startsAt - at),
    );
  }

  return {
    async takeTurn(urgency) {
      if (waiting[urgency].length >= rate * Math.ceil(maxWaitMs / SECOND_MS)) return false;
      return new Promise((resolve) => {
        waiting[urgency].push({ urgency, giveUpAt: clock() + maxWaitMs, resolve });
        giveTurns();
      });
    },

    // None until the line is down to half a second, so that work is not claimed a row at a time.
    room() {
      const room = backgroundRate - waiting.background.length;
      return room < backgroundRate / 2 ? 0 : room;
    },

    backOff(retryAfter) {
      const at = clock();
      // Calls that were in flight together are one offence; a quiet minute forgives.
      if (at >= resumeAt) {
        const repeated = at - resumeAt < LONGEST_BACKOFF_MS;
        backoffMs = repeated ? Math.min(backoffMs * 2, LONGEST_BACKOFF_MS) : SECOND_MS;
      }
      const waitMs = Math.max(backoffMs, retryAfterMs(retryAfter, lastReading)) * jitter(at);
      resumeAt = Math.max(resumeAt, at + Math.ceil(waitMs));
    },
  };
}
