// What follows from any change to a book, done once before it is saved.
import { type Day, endOfDay } from '../calendar';
import { hasEnded } from '../mandate-lifecycle';
import type { MandateStatus } from '../vocabulary';
import type { Book } from './book';
import { endIfOver } from './endings';
import { planDebit } from './plan';

/** The mandate's status has changed, and the book now holds all its open debits. */
export function followStatusChange(book: Book, before: MandateStatus): void {
  for (const debit of book.loadedDebits) planDebit(book, debit, before);
  endIfOver(book);
}

export function summarise({ mandate, loadedDebits, today }: Book): void {
  let next: Day | null = null;
  for (const { runDate, status } of loadedDebits) {
    if (runDate && status !== 'processing' && (!next || runDate < next)) next = runDate;
  }
  mandate.nextDebitDate = next;

  // While approval is pending, `dueAt` follows the deadline and the polls.
  if (mandate.status === 'pending_authorisation' || mandate.status === 'draft') return;
  const awaitsExpiry = !hasEnded(mandate.status) && today <= mandate.validUntil;
  mandate.dueAt = awaitsExpiry ? endOfDay(mandate.validUntil) : null;
}
