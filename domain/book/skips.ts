import { hasEnded } from '../mandate-lifecycle';
import { type ProblemCode, Refusal } from '../problems';
import type { Book, DebitState, MandateState } from './book';
import { skipDebit } from './debits';

type Standing = Pick<MandateState, 'status' | 'approvedAt' | 'replacesMandateId'>;

/**
 * Why a mandate's debits cannot be skipped or marked paid. Dues are settled only on the one mandate
 * that holds them: on the other they would still be collected.
 */
export function whyNoSkip(mandate: Standing, hasSuccessor: boolean): ProblemCode | null {
  if (hasSuccessor) return 'already_replaced';
  const holdsNoDues =
    !mandate.approvedAt && (hasEnded(mandate.status) || mandate.replacesMandateId);
  return holdsNoDues ? 'mandate_not_active' : null;
}

export function skipByHand(
  book: Book,
  debit: DebitState,
  reason: 'skipped_by_merchant' | 'paid_outside',
): void {
  const bar = whyNoSkip(book.mandate, book.hasSuccessor);
  if (bar) throw new Refusal(bar);
  skipDebit(book, debit, reason);
}
