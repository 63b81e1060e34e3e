import { isInForce, type MandateStep } from '../mandate-lifecycle';
import type { EndReason } from '../vocabulary';
import type { Book } from './book';
import { moveMandate } from './moves';
import { canBeRetried } from './retries';

const ENDING_STEP: Record<EndReason, MandateStep> = {
  cancelled_by_merchant: 'revoke',
  revoked_by_payer: 'revoke',
  account_closed: 'revoke',
  mandate_inactive: 'revoke',
  approval_declined: 'fail',
  approval_rejected: 'fail',
  approval_lapsed: 'fail',
  completed: 'complete',
  expired: 'expire',
};

export function queueCancellation({ mandate, cancellations }: Book, token: string | null): void {
  if (!mandate.providerAccount || !mandate.providerMandateRef) return;
  cancellations.push({
    mandateId: mandate.id,
    rail: mandate.rail,
    account: mandate.providerAccount,
    mandateRef: mandate.providerMandateRef,
    token,
    details: mandate.providerDetails,
  });
}

export function endMandate(book: Book, reason: EndReason): void {
  const { mandate } = book;
  moveMandate(book, ENDING_STEP[reason], reason);
  mandate.endedAt = book.now;
  mandate.endReason = reason;
  mandate.awaitingBank = false;
  mandate.dismissed = false;
  if (reason !== 'revoked_by_payer') queueCancellation(book, mandate.token);
}

/** Waits for every debit to close, so that one lost to an outage shows as missed and not as removed. */
function hasNothingToRun({ mandate, loadedDebits }: Book): boolean {
  return isInForce(mandate.status) && loadedDebits.every((debit) => debit.runDate === null);
}

export function mayComplete(book: Book): boolean {
  return book.mandate.lastDebitPaid && hasNothingToRun(book);
}

export function mayExpire(book: Book): boolean {
  return book.today > book.mandate.validUntil && hasNothingToRun(book);
}

export function endIfOver(book: Book): void {
  // Only a mandate with nothing failed completes without regard to the time.
  const isPaidUp =
    mayComplete(book) && book.loadedDebits.every(({ status }) => status !== 'failed');
  if (book.endingsWait && !isPaidUp) return;
  if (mayComplete(book)) {
    if (!book.loadedDebits.some((debit) => canBeRetried(book, debit)))
      endMandate(book, 'completed');
  } else if (mayExpire(book)) {
    endMandate(book, 'expired');
  }
}
