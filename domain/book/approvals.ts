import { hasEnded } from '../mandate-lifecycle';
import type { MandateEvent } from '../rail-events';
import type { Book } from './book';
import { raiseCase } from './cases';
import { queueCancellation, endMandate } from './endings';
import { moveMandate, note } from './moves';

type Approval = Extract<MandateEvent, { kind: 'approved' | 'payer_finished' }>;

/** Returns false for an event that makes sense only once we know the mandate's token. */
export function applyMandateEvent(book: Book, event: MandateEvent, at: Date): boolean {
  const { mandate } = book;
  const pending = mandate.status === 'pending_authorisation';
  if (event.kind === 'declined') {
    if (pending) endMandate(book, event.byBank ? 'approval_rejected' : 'approval_declined');
  } else if (event.kind === 'refund_failed') {
    raiseCase(book, 'refund_failed', mandate, event.detail);
  } else if (event.kind === 'revoked') {
    if (pending && mandate.token === null) return false;
    if (event.token === mandate.token && !hasEnded(mandate.status)) {
      endMandate(book, 'revoked_by_payer');
    }
  } else {
    applyApproval(book, event, at);
  }
  return true;
}

function applyApproval(book: Book, event: Approval, at: Date): void {
  const { mandate } = book;
  if (mandate.token !== null && mandate.token !== event.token) {
    return queueCancellation(book, event.token);
  }
  if (mandate.approvedAt) return;
  mandate.token = event.token;
  mandate.providerDetails = { ...mandate.providerDetails, ...event.details };

  if (hasEnded(mandate.status)) return queueCancellation(book, event.token);
  // A provider's own link keeps the deadline itself, and its bank may answer days later.
  if (!mandate.providerLink && mandate.approveBy && at > mandate.approveBy) {
    return endMandate(book, 'approval_lapsed');
  }
  if (event.kind === 'approved') {
    moveMandate(book, 'approve', 'approved');
    mandate.approvedAt = book.now;
    mandate.awaitingBank = false;
  } else if (!mandate.awaitingBank) {
    note(book, null, 'awaiting_bank');
    mandate.awaitingBank = true;
  }
}
