import type { MandateStep } from '../mandate-lifecycle';
import type { EndReason } from '../vocabulary';
import type { Book } from './book';
import { moveMandate } from './moves';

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

export function cancelAtProvider({ mandate, cancellations }: Book, token: string | null): void {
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
  if (reason !== 'revoked_by_payer') cancelAtProvider(book, mandate.token);
}

/** Waits for every debit to close, so that one lost to an outage shows as missed and not as removed. */
export function endIfOver(book: Book): void {
  const { mandate } = book;
  if (mandate.status !== 'active' && mandate.status !== 'paused') return;
  if (book.loadedDebits.some((debit) => debit.runDate !== null)) return;
  if (mandate.lastDebitPaid) endMandate(book, 'completed');
  else if (book.today > mandate.validUntil) endMandate(book, 'expired');
}
