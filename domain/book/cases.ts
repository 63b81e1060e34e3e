import type { Book } from './book';

export type CaseKind =
  | 'unresolved_debit'
  | 'second_success'
  | 'failure_after_success'
  | 'success_on_skipped_debit'
  | 'success_after_carry_over'
  | 'wrong_amount'
  | 'chargeback'
  | 'refund_failed'
  | 'unresolved_refund'
  | 'unmatched_event'
  | 'lost_mandate'
  | 'keys_rejected'
  | 'unresolved_registration'
  | 'cancellation_stuck';

/** Something that a person must look at. Each kind is raised once for its subject. */
export interface RaisedCase {
  kind: CaseKind;
  /** The attempt, event, mandate or cancellation that it is about. */
  subject: string;
  mandateId: string | null;
  debitId: string | null;
  detail: string;
  raisedAt: Date;
}

export function raiseCase(
  book: Book,
  kind: CaseKind,
  about: { id: string; debitId?: string },
  detail: string,
): void {
  book.cases.push({
    kind,
    subject: about.id,
    mandateId: book.mandate.id,
    debitId: about.debitId ?? null,
    detail,
    raisedAt: book.now,
  });
}
