import type { Attempt, Book, DebitState } from './book';

/** It follows from the debit alone, so an attempt that a restore forgot repeats under its old key. */
export function attemptRef({ id }: DebitState, attemptNo: number): string {
  return `D${id}A${attemptNo}`;
}

/** Release 1.0.0's keys end in the number of the notice instead, which names no attempt. */
export function readAttemptRef(ref: string): { debitId: string; attemptNo: number | null } | null {
  const [, debitId, letter, number] = /^D(\w+)([AN])(\d+)$/.exec(ref) ?? [];
  return debitId ? { debitId, attemptNo: letter === 'A' ? Number(number) : null } : null;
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
