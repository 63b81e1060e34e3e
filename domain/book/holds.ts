// What a hold, or a provider that fails us, does to a debit that is waiting for its run.
import { addDays, HOUR_MS, later, latest, type Day } from '../calendar';
import type { Book, DebitState } from './book';
import { failDebit } from './debits';
import { planDebit, postponeDebit } from './plan';
import { retryAfterOutage } from './retries';
import { mayBePaidUnseen } from './unchecked';

/** A debit that was due for longer than this had no collector, so we cannot say what happened. */
const UNATTENDED_AFTER_MS = HOUR_MS;
/** Its notice goes two days before, which is tomorrow: asked again at once, the answer is the same. */
const DAYS_AFTER_REFUSAL = 3;

/** Runs a step that may lose the debit its date through no fault of the payer's. */
function rebookingIfLost(
  book: Book,
  debit: DebitState,
  step: () => void,
  from: Day = book.today,
): void {
  const { runDate } = debit;
  step();
  const isLost = debit.status === 'failed' && debit.runDate === null;
  if (!runDate || !isLost) return;
  retryAfterOutage(book, debit, latest(from, addDays(runDate, 1)));
}

/** The merchant may have paused or settled it in the time that the restore lost. */
function fellInRestore(book: Book, debit: DebitState, dueAt: Date): boolean {
  const { hold, resumedAt, mandate } = book;
  const wasToRun =
    mandate.status === 'active' && debit.runDate !== null && debit.status !== 'processing';
  const fellDueMeanwhile = hold === 'restore' || (resumedAt !== null && dueAt < resumedAt);
  return wasToRun && (fellDueMeanwhile || mayBePaidUnseen(book));
}

/** Plans a debit whose next step has fallen due, at `dueAt`. */
export function planDueDebit(book: Book, debit: DebitState, dueAt: Date): void {
  if (fellInRestore(book, debit, dueAt)) return failDebit(book, debit, 'missed', null);
  const wasAttended = book.now <= later(dueAt, UNATTENDED_AFTER_MS);
  if (debit.stalledBy !== 'provider' || !wasAttended) return planDebit(book, debit);
  rebookingIfLost(book, debit, () => planDebit(book, debit));
}

/** The provider could not be reached, or has yet to accept the business's new bank account. */
export function waitForProvider(book: Book, debit: DebitState): void {
  debit.stalledBy = 'provider';
  rebookingIfLost(book, debit, () => postponeDebit(book, debit));
}

export function refuseNotice(book: Book, debit: DebitState, detail: string): void {
  const from = addDays(book.today, DAYS_AFTER_REFUSAL);
  rebookingIfLost(book, debit, () => failDebit(book, debit, 'notice_refused', detail), from);
}

/** Puts off the debit's step, and returns true, while its business may not collect. */
export function waitsForBusiness(book: Book, debit: DebitState): boolean {
  const { hold, business } = book;
  if (!hold && business.active) return false;
  if (!hold && business.underReview) {
    waitForProvider(book, debit);
  } else {
    debit.stalledBy = hold === 'suspension' ? hold : null;
    postponeDebit(book, debit);
  }
  return true;
}
