import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { View } from '../db/reads/view';
import type { WatchRow } from '../db/watch';
import type { PacedProviders } from '../providers/providers';

/** The time that money runs on. Sign-in and rate limits use real time instead. */
export interface Clock {
  now(): Date;
  /** Catches up with a clock that another process may have moved. */
  sync(): Promise<void>;
}

export interface HoldState extends Pick<WatchRow, 'restoredTo' | 'resumedAt'> {
  /** Why collection is on hold for everyone. `own_clock` stops this process alone. */
  hold: 'own_clock' | 'clock' | 'restore' | null;
}

/** Looks out for a restored database and a wrong clock. */
export interface Watch {
  /** Looks afresh, and keeps the heartbeat. Never call it inside a transaction. */
  check(): Promise<HoldState>;
  /** By the last check, and false at once if this machine's clock has been set since. */
  trustsClock(): boolean;
}

/** Everything that an action needs from outside, so that a simulation can stand in for all of it. */
export interface Context {
  db: Database;
  providers: PacedProviders;
  clock: Clock;
  watch: Watch;
  /** 20 unguessable letters and digits. */
  newId(): string;
  log: Logger;
  publicUrl: string;
  noticeLeadHours: number;
  /** The longest that one provider call can take. */
  providerTimeoutMs: number;
}

/** What one business may read through `db`, as of now. */
export function viewIn(context: Context, db: Database, businessId: string): View {
  const { clock, publicUrl, noticeLeadHours } = context;
  return { db, businessId, now: clock.now(), publicUrl, noticeLeadHours };
}
