// Work waits in a lane with slots of its own, so that one slow provider holds up no other.
import pLimit from 'p-limit';
import type { PacedProviders, ProviderName } from '../providers/providers';

/** The providers that a lane's work calls. */
const LANES = {
  upi: ['Adyen'],
  enach: ['Razorpay', 'MSG91'],
  sms: ['MSG91'],
  batches: [],
  local: [],
} satisfies Record<string, ProviderName[]>;

export type LaneName = keyof typeof LANES;

/** Runs a provider call when one of the lane's slots is free. */
export type InSlot = <Result>(call: () => Promise<Result>) => Promise<Result>;

/** Counts a task as the lane's until it ends, and reports its error. */
export type Follow = (task: Promise<void>) => void;

/** Claims up to `limit` due rows, starts their work, and says how many it claimed. */
export type Claimer = (limit: number, follow: Follow) => Promise<number>;

export interface Lane {
  inSlot: InSlot;
  /** Tasks that were claimed and have not saved their results. */
  unfinished: number;
  /** Rows whose claims are being committed, and that will then want slots. */
  claiming: number;
  /** How many rows may be claimed now. A claim has a deadline, so none may wait long for its turn. */
  room(): number;
}

const MAX_BATCH = 250;

export function createLane(
  name: LaneName,
  providers: PacedProviders,
  callsInFlight: number,
  onSlotFree: () => void,
): Lane {
  const batchSize = Math.min(MAX_BATCH, callsInFlight);
  // A claim puts a debit past stopping, so only a worker that is set for speed claims further ahead.
  const mostExtra = callsInFlight >= MAX_BATCH ? 2 * MAX_BATCH : 0;
  const slots = pLimit(callsInFlight);
  const lane: Lane = {
    inSlot(call) {
      const result = slots(call);
      void result.then(onSlotFree, onSlotFree);
      return result;
    },
    unfinished: 0,
    claiming: 0,
    room() {
      const waiting = slots.pendingCount + lane.claiming;
      // While no call waits for a slot, the database sets the pace, so it is given more at once.
      const extra = slots.pendingCount === 0 ? Math.min(lane.claiming, mostExtra) : 0;
      // Claiming ahead keeps every slot busy, and the bound keeps a slow database from piling up answers.
      const isFull =
        slots.activeCount + waiting >= callsInFlight + batchSize + extra ||
        lane.unfinished + lane.claiming > callsInFlight + 3 * batchSize + extra;
      const byRate = LANES[name].map((provider) => providers.room(provider) - waiting);
      return isFull ? 0 : Math.max(0, Math.min(batchSize, ...byRate));
    },
  };
  return lane;
}
