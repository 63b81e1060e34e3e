import { earliest, later } from '../../domain/calendar';
import { type Hours, sendingWindowCloses } from '../../domain/sending-hours';
import type { Context } from '../actions/context';

/** Room for a call that leaves as the window closes to arrive within it. */
const TRAVEL_MS = 2000;

/**
 * A claimed call may wait one timeout for its turn and take another. The third covers saving its
 * result, so another worker takes the row over only when this one can no longer be sending.
 */
export function leaseEnd({ providerTimeoutMs }: Context, now: Date): Date {
  return later(now, 3 * providerTimeoutMs);
}

/** The end of a claimed call's wait for its turn. */
export function lastTurnBefore({ providerTimeoutMs }: Context, endOfLease: Date): Date {
  return later(endOfLease, -2 * providerTimeoutMs);
}

export function sendingDeadline({ providerTimeoutMs }: Context, now: Date, hours?: Hours): Date {
  return earliest(
    later(now, providerTimeoutMs),
    later(sendingWindowCloses(now, hours), -TRAVEL_MS),
  );
}
