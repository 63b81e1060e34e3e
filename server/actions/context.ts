import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { Providers } from '../providers/rail';

/** The time that money runs on. Sign-in and rate limits use real time instead. */
export interface Clock {
  now(): Date;
  /** Catches up with a clock that another process may have moved. */
  sync(): Promise<void>;
}

/** Everything that an action needs from outside, so that a simulation can stand in for all of it. */
export interface Context {
  db: Database;
  providers: Providers;
  clock: Clock;
  /** 20 unguessable letters and digits. */
  newId(): string;
  log: Logger;
  publicUrl: string;
  noticeLeadHours: number;
  /** The longest that one provider call can take. */
  providerTimeoutMs: number;
}
