// The only code that changes a status. Each move is checked against its lifecycle table and recorded.
import { DEBIT_LIFECYCLE, type DebitStep } from '../debit-lifecycle';
import { MANDATE_LIFECYCLE, type MandateStep } from '../mandate-lifecycle';
import { Refusal } from '../problems';
import type { HistoryChange } from '../schemas/term-changes';
import type { HistoryCause, MandateStatus } from '../vocabulary';
import type { Book, DebitState } from './book';

export function statusAfter({ mandate }: Book, step: MandateStep): MandateStatus {
  const next = MANDATE_LIFECYCLE[mandate.status][step];
  if (!next) throw new Refusal('wrong_mandate_status');
  return next;
}

/** Adds a timeline row for something that happened without a change of status. */
export function note(
  book: Book,
  debit: DebitState | null,
  cause: HistoryCause,
  change?: HistoryChange,
): void {
  const { status } = debit ?? book.mandate;
  record(book, debit, status, cause, change);
}

function record(
  book: Book,
  debit: DebitState | null,
  fromStatus: string,
  cause: HistoryCause,
  change?: HistoryChange,
): void {
  book.history.push({
    mandateId: book.mandate.id,
    debitId: debit?.id ?? null,
    fromStatus,
    toStatus: (debit ?? book.mandate).status,
    cause,
    change: change ?? null,
    at: book.now,
  });
}

export function moveMandate(
  book: Book,
  step: MandateStep,
  cause: HistoryCause,
  change?: HistoryChange,
): void {
  const from = book.mandate.status;
  book.mandate.status = statusAfter(book, step);
  book.mandate.updatedAt = book.now;
  record(book, null, from, cause, change);
}

export function moveDebit(
  book: Book,
  debit: DebitState,
  step: DebitStep,
  cause: HistoryCause,
): void {
  const from = debit.status;
  const next = DEBIT_LIFECYCLE[from][step];
  if (!next) throw new Refusal(from === 'processing' ? 'debit_processing' : 'wrong_debit_status');
  debit.status = next;
  record(book, debit, from, cause);
}
