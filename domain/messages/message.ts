import { DAY_MS, HOUR_MS } from '../calendar';
import type { Hours } from '../sending-hours';

export const MESSAGE_HOURS: Hours = [{ opens: 9 * HOUR_MS, closes: 19 * HOUR_MS }];
/** The least time between two messages about one mandate's dues. */
export const MESSAGE_GAP_MS = 3 * DAY_MS;
/** One that could not go for this long is no longer news. */
export const STALE_AFTER_MS = 7 * DAY_MS;
/** Counted from the day on which a due was left overdue with nothing booked. */
export const REMINDER_DAYS = [3, 10, 24];
/** From one business. One owner may have several flats, each with its own mandate. */
export const DAILY_MESSAGES_TO_NUMBER = 10;
/** The largest import's links, with room for that day's failures and reminders. */
export const DAILY_MESSAGES_FROM_BUSINESS = 15_000;

/** One SMS to a payer. Whether it goes, and what it says, is decided only when its time comes. */
export interface Message {
  id: string;
  businessId: string;
  mandateId: string;
  kind: 'approve' | 'failure' | 'reminder';
  /** The due that it is about. Null when the merchant asked for it. */
  debitId: string | null;
  /** `sending` is committed before the call. `unconfirmed` may have gone, so is never sent again. */
  state: 'waiting' | 'sending' | 'sent' | 'unconfirmed' | 'refused' | 'dropped';
  /** When there was first reason to send it. */
  wantedAt: Date;
  dueAt: Date | null;
  /** Null unless it has gone, or may have. */
  sentAt: Date | null;
  mobile: string;
  /** Calls in a row that certainly never left. */
  waits: number;
}
