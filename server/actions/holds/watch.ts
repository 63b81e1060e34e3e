import type { Logger } from 'pino';
import type { Database } from '../../db/database';
import { isHeldForRestore, readWatch, saveWatch, takeReading, type WatchRow } from '../../db/watch';
import type { Clock, HoldState, Watch } from '../context';
import { judgeReading, type Witness } from './judge-reading';

/** Clocks under NTP agree within milliseconds. */
export const MAX_SKEW_MS = 5000;

type Hold = NonNullable<HoldState['hold']>;

export const HOLD_WARNINGS: Record<Hold, string> = {
  own_clock:
    "This process's clock disagrees with the database's, so it does no work. Put the wrong one right",
  clock:
    'The clock has jumped since the last heartbeat, so collection is on hold. Put it right, ' +
    'or if it is right run: upi-autopay admin resume',
  restore:
    'This database is a restored copy, so collection is on hold. ' +
    'Run upi-autopay admin reconcile --adyen-report FILE, and then upi-autopay admin resume',
};

export function holdStateOf(row: WatchRow): HoldState {
  if (row.clockDoubtedAt) return { ...row, hold: 'clock' };
  return { ...row, hold: isHeldForRestore(row) ? 'restore' : null };
}

/** It changes when the system's clock is set, and otherwise stays the same. */
const clockSetting = (): number => Date.now() - performance.now();

/** The embedded database runs on its process's own clock, and is copied with the sandbox's books. */
export function embeddedWatch(db: Database): Watch {
  return { check: async () => holdStateOf(await readWatch(db)), trustsClock: () => true };
}

export function postgresWatch(db: Database, clock: Clock, log: Logger): Watch {
  let hold: Hold | null = null;
  let checkedSetting = clockSetting();
  let seen: { databaseAheadMs: number; beatOnBooks: Date } | null = null;
  let checking: Promise<HoldState> | undefined;

  const witness = (): Witness | null =>
    seen && { ...seen, expectedNow: new Date(performance.now() + seen.databaseAheadMs) };

  function conclude(holdState: HoldState, details: object): HoldState {
    const found = holdState.hold;
    if (found && found !== hold) log.error(details, HOLD_WARNINGS[found]);
    if (hold && !found) log.warn('Collection is no longer on hold');
    hold = found;
    return holdState;
  }

  async function check(): Promise<HoldState> {
    const [setting, askedAt] = [clockSetting(), Date.now()];
    const reading = await takeReading(db);
    const databaseMs = reading.databaseNow.getTime();
    const databaseAheadMs = databaseMs - performance.now();
    // The database read its clock at some time between the question and the answer.
    const skewMs = Math.max(askedAt - databaseMs, 0) || Math.min(Date.now() - databaseMs, 0);
    if (Math.abs(skewMs) > MAX_SKEW_MS) {
      return conclude(
        { ...reading.stored, hold: 'own_clock' },
        { aheadBySeconds: Math.round(skewMs / 1000) },
      );
    }

    const change = judgeReading(reading, clock.now(), witness());
    if (change && !(await saveWatch(db, reading.stored, change))) return check();
    const row = { ...reading.stored, ...change };
    const { beatOnBooks } = row;
    seen = beatOnBooks && !row.clockDoubtedAt ? { databaseAheadMs, beatOnBooks } : null;
    checkedSetting = setting;
    return conclude(holdStateOf(row), { lastHeartbeat: row.beatAt, restoredTo: row.restoredTo });
  }

  return {
    check: () => (checking ??= check().finally(() => (checking = undefined))),
    trustsClock: () =>
      hold !== 'own_clock' &&
      hold !== 'clock' &&
      Math.abs(clockSetting() - checkedSetting) <= MAX_SKEW_MS,
  };
}
