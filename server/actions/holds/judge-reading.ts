// Tells a restore and a jump of the clock from an outage and a failover, which hold nothing.
import { DAY_MS, earliest, later, latest, MINUTE_MS } from '../../../domain/calendar';
import { isHeldForRestore, type Reading, type WatchRow } from '../../db/watch';

const BEAT_EVERY_MS = 5000;
/** A standby takes over within this. A new timeline after a longer silence is a recovery. */
const PROMPT_FAILOVER_MS = 5 * MINUTE_MS;
/** More than NTP ever corrects a running clock by. */
const JUMP_MS = MINUTE_MS;
/** A silence this long is as likely a wrong clock or an old disk snapshot as an outage. */
const LONGEST_OUTAGE_MS = 3 * DAY_MS;

/** What a process that has been running knows for itself. */
export interface Witness {
  /** The database's time, going by its last trusted reading and a clock that cannot be set. */
  expectedNow: Date;
  beatOnBooks: Date;
}

const between = (from: Date, to: Date): number => to.getTime() - from.getTime();

export function restoreHold(stored: WatchRow, restoredTo: Date, now: Date): Partial<WatchRow> {
  const earlier = isHeldForRestore(stored) || stored.upiUnchecked ? stored.restoredTo : null;
  return {
    restoredTo: earliest(restoredTo, earlier ?? restoredTo),
    restoreSeenAt: now,
    reconciledAt: null,
    resumedAt: null,
    upiUnchecked: true,
  };
}

/** The row's change, if any. `now` is the books' time. */
export function judgeReading(
  { stored, identity, timeline, databaseNow }: Reading,
  now: Date,
  witness: Witness | null,
): Partial<WatchRow> | null {
  const { beatAt, beatOnBooks, clockDoubtedAt } = stored;
  const beat = {
    identity,
    timeline,
    beatAt: databaseNow,
    beatOnBooks: latest(now, beatOnBooks ?? now),
    clockDoubtedAt: null,
  };
  if (!beatAt || !beatOnBooks) return beat;

  const isCopy = stored.identity !== identity;
  const isRecovered =
    stored.timeline !== timeline && between(beatOnBooks, now) > PROMPT_FAILOVER_MS;
  const wentBack = witness && between(beatOnBooks, witness.beatOnBooks) > PROMPT_FAILOVER_MS;
  if (isCopy || isRecovered || wentBack) {
    return { ...beat, ...restoreHold(stored, beatOnBooks, now) };
  }

  const silenceMs = between(beatAt, databaseNow);
  if (clockDoubtedAt) {
    const hadJumpedAhead = clockDoubtedAt > beatAt;
    const isPutRight = silenceMs >= 0 && (!hadJumpedAhead || databaseNow < clockDoubtedAt);
    if (!isPutRight) return null;
  }

  const sawJump = witness && Math.abs(between(witness.expectedNow, databaseNow)) > JUMP_MS;
  const jumpedAhead = silenceMs > (sawJump && !clockDoubtedAt ? JUMP_MS : LONGEST_OUTAGE_MS);
  if (jumpedAhead || silenceMs < -JUMP_MS) return { clockDoubtedAt: databaseNow };

  // Nobody saw whether this silence was an outage or a jump, and an ending cannot be taken back.
  if (silenceMs > PROMPT_FAILOVER_MS) return { ...beat, endingsWaitUntil: later(now, silenceMs) };
  const isDue = Math.max(silenceMs, between(beatOnBooks, now)) >= BEAT_EVERY_MS;
  return isDue || clockDoubtedAt || stored.timeline !== timeline ? beat : null;
}
