const SECOND_MS = 1000;
const LONGEST_BACKOFF_MS = 60 * SECOND_MS;
/** A mistaken Retry-After must not cost a whole day's debits. */
const LONGEST_RETRY_AFTER_MS = 15 * 60 * SECOND_MS;
const GOLDEN_RATIO = 0.618_033_988_75;

export interface PacerOptions {
  /** At most this many calls start in any one second. */
  rate: number;
  maxWaitMs: number;
  now: () => Date;
}

export interface Pacer {
  /** False, at once, when the turn would come too late. */
  takeTurn(): Promise<boolean>;
  /** The provider answered 429. */
  backOff(retryAfter: string | undefined): void;
}

function retryAfterMs(header: string | undefined, nowMs: number): number {
  if (!header) return 0;
  const ms = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - nowMs;
  return Math.min(ms || 0, LONGEST_RETRY_AFTER_MS);
}

/** From 1 to 1.25. Taken from the clock, so that processes differ and a simulation replays. */
const jitter = (nowMs: number): number => 1 + (((nowMs % 100_000) * GOLDEN_RATIO) % 1) / 4;

export function createPacer({ rate, maxWaitMs, now }: PacerOptions): Pacer {
  // Start times in order. Those before `oldest` are more than a second old.
  let starts: number[] = [];
  let oldest = 0;
  let resumeAt = 0;
  let backoffMs = 0;
  let lastReading = 0;
  let setBackMs = 0;

  /** Never runs backwards, so that a corrected system clock cannot stall the calls. */
  function clock(): number {
    const reading = now().getTime();
    setBackMs += Math.max(0, lastReading - reading);
    lastReading = reading;
    return reading + setBackMs;
  }

  function nextStart(from: number): number {
    while ((starts[oldest] ?? Infinity) <= from - SECOND_MS) oldest += 1;
    if (oldest > starts.length / 2) [starts, oldest] = [starts.slice(oldest), 0];
    const windowOpens = starts.length - oldest < rate ? 0 : (starts.at(-rate) ?? 0) + SECOND_MS;
    return Math.max(from, windowOpens, resumeAt, starts.at(-1) ?? 0);
  }

  return {
    async takeTurn() {
      let from = clock();
      const giveUpAt = from + maxWaitMs;
      do {
        const start = nextStart(from);
        if (start > giveUpAt) return false;
        starts.push(start);
        if (start > from) await new Promise((resolve) => setTimeout(resolve, start - from));
        from = start;
        // A 429 may have come in the meantime.
      } while (resumeAt > from);
      return true;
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
