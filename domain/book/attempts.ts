import type { Attempt, Book, DebitState } from './book';

/** A notice serves one attempt at most, so its number names that attempt too. */
export function attemptRef({ id, noticeNo }: DebitState): string {
  return `D${id}N${noticeNo}`;
}

export function attemptsOf(book: Book, debit: DebitState): Attempt[] {
  return book.attempts.filter((attempt) => attempt.debitId === debit.id);
}

export function awaitsResult({ state }: Attempt): boolean {
  return state === 'sending' || state === 'unknown' || state === 'pending';
}

export function attemptInFlight(book: Book, debit: DebitState): Attempt | undefined {
  return attemptsOf(book, debit).find(awaitsResult);
}

/** Money may be moving, or has moved in an amount that the operator must decide on. */
export function isWithBank(book: Book, debit: DebitState): boolean {
  return attemptsOf(book, debit).some(
    (attempt) => awaitsResult(attempt) || attempt.state === 'disputed',
  );
}
