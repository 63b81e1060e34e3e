// What follows from any change to a book, done once before it is saved.
import { type Day, earliest, endOfDay, later } from '../calendar';
import { hasEnded } from '../mandate-lifecycle';
import type { Book, MandateState } from './book';
import { carryOver } from './carry-over';
import { closeRun, setRunDate } from './debits';
import { holdsDues, restate } from './dues';
import { endIfOver, mayComplete, mayExpire } from './endings';
import { missDebitsOfGap } from './lost-approval';
import { note } from './moves';
import { pauseEnd } from './pauses';
import { planDebit } from './plan';
import { earliestRunDate, ENDING_RECHECK_MS, runTime } from './timing';

/** The mandate as it was when the book was opened. */
export type Opening = Pick<MandateState, 'status' | 'approvedAt' | 'keepDues' | 'pausedUntil'>;

/** Whether `closeBook` must be given every debit that still owes something. */
export function needsAllDues(book: Book, opening: Opening): boolean {
  const { mandate } = book;
  const changed =
    mandate.status !== opening.status ||
    mandate.pausedUntil !== opening.pausedUntil ||
    holdsDues(mandate) !== holdsDues(opening);
  return changed || mayComplete(book) || mayExpire(book);
}

/** The mandate whose dues this one has just taken on. `closeBook` must be given its book. */
export function predecessorToSettle({ mandate }: Book, opening: Opening): string | null {
  const justApproved = mandate.approvedAt !== null && opening.approvedAt === null;
  return justApproved && mandate.takesOverPaise > 0 ? mandate.replacesMandateId : null;
}

export function closeBook(book: Book, opening: Opening, predecessor?: Book): void {
  const { mandate } = book;
  if (predecessor) {
    carryOver(book, predecessor);
    closeBook(predecessor, predecessor.mandate);
  }
  if (mandate.status === 'active' && !opening.approvedAt) {
    if (book.hold === 'restore') missDebitsOfGap(book);
    else rescueFirstDebit(book);
  }
  if (mandate.status !== opening.status) {
    for (const debit of book.loadedDebits) planDebit(book, debit, opening.status);
  }
  endIfOver(book);
  dropRemainders(book);
  if (mandate.status !== 'paused') mandate.pausedUntil = null;
  for (const debit of book.loadedDebits) restate(book, debit);
  mandate.nextDebitDate = nextRunDate(book);
  wakeAtExpiry(book);
  const resumesAt = pauseEnd(book);
  if (resumesAt) mandate.dueAt = earliest(mandate.dueAt ?? resumesAt, resumesAt);
}

/** A date lost to a late approval is nobody's failure, so the debit runs on the first lawful day. */
function rescueFirstDebit(book: Book): void {
  const runDate = nextRunDate(book);
  const first = book.loadedDebits.find((debit) => debit.runDate === runDate);
  if (!runDate || !first || runTime(book, first, runDate)) return;
  setRunDate(first, earliestRunDate({ ...book, rail: book.mandate.rail, lastFailedAt: null }));
  note(book, first, 'approved_late');
}

/** A debit with under ₹1 left has no run for an ending to close, yet leaves the schedule too. */
function dropRemainders(book: Book): void {
  const { endReason } = book.mandate;
  if (!endReason) return;
  for (const debit of book.loadedDebits) {
    if (debit.status === 'scheduled') closeRun(book, debit, 'remove', endReason);
  }
}

function nextRunDate({ loadedDebits }: Book): Day | null {
  let next: Day | null = null;
  for (const { runDate, status } of loadedDebits) {
    if (runDate && status !== 'processing' && (!next || runDate < next)) next = runDate;
  }
  return next;
}

function wakeAtExpiry(book: Book): void {
  const { mandate, now, today, endingsWait } = book;
  // While approval is pending, `dueAt` follows the deadline and the polls.
  if (mandate.status === 'pending_authorisation' || mandate.status === 'draft') return;
  const isPastValidity = today > mandate.validUntil;
  if (hasEnded(mandate.status)) mandate.dueAt = null;
  else if (endingsWait && (isPastValidity || mayComplete(book)))
    mandate.dueAt = later(now, ENDING_RECHECK_MS);
  else mandate.dueAt = isPastValidity ? null : endOfDay(mandate.validUntil);
}
