import { allocate, sumOutstanding } from '../../../domain/allocation';
import type { Book } from '../../../domain/book/book';
import { closeBook } from '../../../domain/book/close-book';
import { standingOf } from '../../../domain/book/dues';
import { isBeingPaid } from '../../../domain/book/pay-requests';
import { payableDues, recordPayment, writeOffDues } from '../../../domain/book/recorded-payments';
import { isLive } from '../../../domain/mandate-lifecycle';
import type { PaymentPreview, PreviewQuery } from '../../../domain/schemas/payment-requests';
import type { Context } from '../context';
import { readBooks } from '../read-books';
import { mandateIdsOf } from './customer-books';

/** Tries the entry on books that are never saved. */
function countCompleted(books: Book[], query: PreviewQuery): number {
  const { amountPaise = 0, writeOff } = query;
  const live = books.flatMap((book) =>
    isLive(book.mandate.status) ? [{ book, opening: { ...book.mandate } }] : [],
  );
  const dues = payableDues(books, query);
  if (writeOff) {
    writeOffDues(dues, writeOff, 'trial');
  } else if (amountPaise > 0 && amountPaise <= sumOutstanding(dues)) {
    const trial = { ...query, amountPaise, method: 'cash', receivedOn: null, note: null } as const;
    recordPayment(books, trial, { paymentId: 'trial', today: books[0]!.today });
  } else return 0;
  for (const { book, opening } of live) closeBook(book, opening);
  return live.filter(({ book }) => book.mandate.status === 'completed').length;
}

/** Which dues a payment would clear, by the rule that records it. */
export async function previewPayment(
  context: Context,
  businessId: string,
  customerId: string,
  query: PreviewQuery,
): Promise<PaymentPreview> {
  const { db } = context;
  const mandateIds = await mandateIdsOf(db, businessId, customerId);
  const books = await readBooks(context, db, mandateIds, query.debitId ? [query.debitId] : []);
  const payable = payableDues(books, query);
  const shares = allocate(payable, query.amountPaise ?? 0);

  const dues = allocate(payable, Infinity).map(({ due: { book, debit, ...due } }, place) => ({
    ...due,
    mandateId: debit.mandateId,
    purpose: book.mandate.purpose,
    label: book.mandate.label,
    billLabel: debit.billLabel,
    sequenceNo: debit.sequenceNo,
    isOverdue: standingOf(debit, book.today) === 'overdue',
    isBeingPaid: isBeingPaid(book, debit),
    clearsPaise: shares[place]?.amountPaise ?? 0,
  }));
  const overduePaise = sumOutstanding(dues.filter((due) => due.isOverdue));
  const payablePaise = sumOutstanding(dues);
  const payOffPaise = sumOutstanding(dues.filter((due) => !due.willBeSkipped));
  const completesMandates = countCompleted(books, query);
  return { payablePaise, payOffPaise, overduePaise, completesMandates, dues };
}
