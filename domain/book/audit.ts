// Checks what a book stores against its payment rows, which are the truth.
import { formatRupees, sumPaise } from '../money';
import type { Book, DebitState, PaymentRow } from './book';
import { holdsDues, restate } from './dues';
import { isFromProvider, rowsOf, SUM_OF } from './ledger';
import { isUnderWay } from './refunds';

const STORED = [
  'paymentRows',
  'paidPaise',
  'waivedPaise',
  'carriedPaise',
  'refundingPaise',
  'outstandingPaise',
  'overpaidPaise',
  'holdsDues',
  'overdueFrom',
] as const;

/** Works a debit's stored figures out again. */
export function recount(book: Book, debit: DebitState): void {
  const rows = rowsOf(book, debit);
  const sum = (name: keyof DebitState): number =>
    sumPaise(rows.filter(({ source }: PaymentRow) => SUM_OF[source] === name));
  debit.paymentRows = rows.length;
  debit.paidPaise = sum('paidPaise');
  debit.waivedPaise = sum('waivedPaise');
  debit.carriedPaise = sum('carriedPaise');
  debit.refundingPaise = sumPaise(
    book.refunds.filter((refund) => refund.debitId === debit.id && isUnderWay(refund)),
  );
  restate(book, debit);
}

export interface Fault {
  mandateId: string;
  /** Set when `recount` of that debit would mend it. */
  debitId?: string;
  detail: string;
}

function miscounts(book: Book, debit: DebitState): Fault[] {
  const truth = { ...debit };
  recount(book, truth);
  return STORED.filter((name) => debit[name] !== truth[name]).map((name) => ({
    mandateId: debit.mandateId,
    debitId: debit.id,
    detail: `Debit ${debit.id} stores ${name} ${debit[name]}, but its rows give ${truth[name]}.`,
  }));
}

/** Billed + overpaid = paid + waived + carried over + overdue + to come + uncollected. */
function unaccountedPaise({ loadedDebits, payments }: Book): number {
  const stillToSettle = (sum: number, debit: DebitState): number =>
    sum + debit.amountPaise + debit.overpaidPaise - debit.outstandingPaise;
  return loadedDebits.reduce(stillToSettle, 0) - sumPaise(payments);
}

/** The book holds every debit of its mandate. */
export function auditBook(book: Book): Fault[] {
  const mandateId = book.mandate.id;
  const faults = book.loadedDebits.flatMap((debit) => miscounts(book, debit));
  const gapPaise = holdsDues(book.mandate) ? Math.abs(unaccountedPaise(book)) : 0;
  if (gapPaise > 0) {
    faults.push({ mandateId, detail: `Mandate ${mandateId} is out by ${formatRupees(gapPaise)}.` });
  }
  const linkPaise = sumPaise(book.payments.filter(({ kind }) => kind === 'pay_link'));
  const reportedPaise = book.payRequests.reduce((sum, { paidPaise }) => sum + paidPaise, 0);
  if (linkPaise !== reportedPaise) {
    const detail = `Mandate ${mandateId} was paid ${formatRupees(reportedPaise)} by link, but its rows give ${formatRupees(linkPaise)}.`;
    faults.push({ mandateId, detail });
  }
  const collected = new Set(book.payments.filter(isFromProvider).map((row) => row.debitId));
  for (const { id, debitId, state } of book.attempts) {
    if (state !== 'succeeded' || collected.has(debitId)) continue;
    faults.push({ mandateId, detail: `Attempt ${id} succeeded, but its debit has no payment.` });
  }
  return faults;
}
