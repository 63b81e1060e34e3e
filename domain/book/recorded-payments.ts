// What the merchant enters across debits: a payment, a write-off, and the undoing of either.
import { allocate, sumOutstanding } from '../allocation';
import type { Day } from '../calendar';
import { hasEnded } from '../mandate-lifecycle';
import { formatRupees } from '../money';
import { Refusal } from '../problems';
import type { PaymentRequest, WriteOffScope } from '../schemas/payment-requests';
import { isWithBank } from './attempts';
import type { Book } from './book';
import { closeBook } from './close-book';
import { holdsDues, outstanding, standingOf } from './dues';
import { endMandate } from './endings';
import { followOutstanding } from './follow-outstanding';
import { addRow, isByMerchant, leftOf, rowsOf } from './ledger';
import { note } from './moves';
import { type OpenDue, openDues } from './open-dues';
import { type Undone, undoRow, whyNotSettled } from './skips';

export class ExceedsOutstanding extends Refusal {
  readonly outstandingPaise: number;

  constructor(outstandingPaise: number, someIsWithBank: boolean) {
    const rest = someIsWithBank ? ', apart from what is with the bank' : '';
    const message = `This is more than the ${formatRupees(outstandingPaise)} that is outstanding${rest}.`;
    super('exceeds_outstanding', 'amountPaise', message);
    this.outstandingPaise = outstandingPaise;
  }
}

export type Choice = Pick<PaymentRequest, 'mandateId' | 'debitId'>;

/** One that ended unapproved owes nothing, so it takes a payment only when it is chosen. */
function mayBeOwed({ mandate }: Book): boolean {
  return holdsDues(mandate) || (!hasEnded(mandate.status) && whyNotSettled(mandate) === null);
}

function isChosen({ mandate, loadedDebits }: Book, { mandateId, debitId }: Choice): boolean {
  const hasDebit = !debitId || loadedDebits.some(({ id }) => id === debitId);
  return hasDebit && (!mandateId || mandate.id === mandateId);
}

/** The dues that a payment can go to. `books` are all the customer's, and hold all their dues. */
export function payableDues(books: readonly Book[], choice: Choice): OpenDue[] {
  const { mandateId, debitId } = choice;
  if (!mandateId && !debitId) return openDues(books.filter(mayBeOwed));
  const chosen = books.filter((book) => isChosen(book, choice) && !whyNotSettled(book.mandate));
  return openDues(chosen).filter(({ id }) => !debitId || id === debitId);
}

/** Says why the mandate or debit that was chosen takes no payment. */
function checkChoice(books: readonly Book[], choice: Choice): void {
  const { mandateId, debitId } = choice;
  if (!mandateId && !debitId) return;
  if (mandateId && books.every(({ mandate }) => mandate.id !== mandateId)) {
    throw new Refusal('not_this_customers', 'mandateId');
  }
  const book = books.find((each) => isChosen(each, choice));
  if (!book) throw new Refusal('not_this_customers', 'debitId');
  const refusal = whyNotSettled(book.mandate);
  if (refusal) throw new Refusal(refusal);
  if (book.loadedDebits.some((debit) => debit.id === debitId && isWithBank(book, debit))) {
    throw new Refusal('debit_processing');
  }
}

export function recordPayment(
  books: readonly Book[],
  payment: PaymentRequest,
  { paymentId, today }: { paymentId: string; today: Day },
): void {
  const receivedOn = payment.receivedOn ?? today;
  if (receivedOn > today) throw new Refusal('date_in_future', 'receivedOn');
  checkChoice(books, payment);
  const dues = payableDues(books, payment);
  if (payment.amountPaise > sumOutstanding(dues)) {
    const passedOver = payment.debitId ? [] : books.filter((book) => isChosen(book, payment));
    const someIsWithBank = passedOver.some((book) =>
      book.loadedDebits.some((debit) => isWithBank(book, debit)),
    );
    throw new ExceedsOutstanding(sumOutstanding(dues), someIsWithBank);
  }

  const entry = { paymentId, receivedOn, method: payment.method, note: payment.note };
  for (const { due, amountPaise } of allocate(dues, payment.amountPaise)) {
    const { book, debit } = due;
    addRow(book, debit, { ...entry, source: 'paid_outside', amountPaise });
    followOutstanding(book, debit, outstanding(debit) > 0 ? 'part_paid' : 'paid_outside');
  }
}

/** `future` spares what is overdue. Returns whether there was anything to write off. */
export function writeOff(books: readonly Book[], scope: WriteOffScope, paymentId: string): boolean {
  return writeOffDues(openDues(books), scope, paymentId);
}

export function writeOffDues(open: OpenDue[], scope: WriteOffScope, paymentId: string): boolean {
  const dues = open.filter(
    (due) =>
      due.holdsDues && (scope === 'all' || standingOf(due.debit, due.book.today) !== 'overdue'),
  );
  for (const { book, debit, outstandingPaise: amountPaise } of dues) {
    addRow(book, debit, { paymentId, source: 'waived', reason: 'written_off', amountPaise });
    followOutstanding(book, debit, 'written_off');
  }
  return dues.length > 0;
}

/** The ending comes first, so that the debits which it drops leave the schedule. */
export function cancelAndWriteOff(book: Book, scope: WriteOffScope, paymentId: string): void {
  const opening = { ...book.mandate };
  endMandate(book, 'cancelled_by_merchant');
  closeBook(book, opening);
  writeOff([book], scope, paymentId);
}

/** The books include those that the entry went to, and hold every debit. */
export function undoEntry(books: readonly Book[], paymentId: string): Undone[] {
  const parts = books.flatMap((book) =>
    book.loadedDebits.flatMap((debit) =>
      rowsOf(book, debit)
        .filter((row) => row.paymentId === paymentId)
        .map((row) => ({ book, debit, row, amountPaise: leftOf(book, row) })),
    ),
  );
  if (parts.some(({ row }) => row.reversesId !== null || !isByMerchant(row))) {
    throw new Refusal('cannot_undo');
  }
  const standing = parts.filter(({ amountPaise }) => amountPaise > 0);
  if (standing.length === 0) throw new Refusal('already_undone');
  return standing.map(({ book, debit, row }) => undoRow(book, debit, row, `${paymentId}U`));
}

/** Collect by hand: the debits of a mandate that was never approved are owed all the same. */
export function keepDues(book: Book, { isReplaced }: { isReplaced: boolean }): void {
  const { mandate } = book;
  if (mandate.keepDues) return;
  if (mandate.approvedAt) throw new Refusal('wrong_mandate_status');
  const refusal = whyNotSettled(mandate) ?? (isReplaced ? 'already_replaced' : null);
  if (refusal) throw new Refusal(refusal);
  mandate.keepDues = true;
  mandate.updatedAt = book.now;
  note(book, null, 'dues_kept');
}
