import { allocate, sumOutstanding } from '../../../domain/allocation';
import type { Book } from '../../../domain/book/book';
import { closeBook } from '../../../domain/book/close-book';
import { standingOf } from '../../../domain/book/dues';
import { type Choice, payableDues, recordPayment } from '../../../domain/book/recorded-payments';
import { isLive } from '../../../domain/mandate-lifecycle';
import type { PaymentPreview, PreviewQuery } from '../../../domain/schemas/payment-requests';
import type { Context } from '../context';
import { readBooks } from '../read-books';
import { mandateIdsOf } from './customer-books';

/** Tries the payment on books that are never saved. */
function countCompleted(books: Book[], payment: Choice & { amountPaise: number }): number {
  const live = books.flatMap((book) =>
    isLive(book.mandate.status) ? [{ book, opening: { ...book.mandate } }] : [],
  );
  const trial = { ...payment, method: 'cash', receivedOn: null, note: null } as const;
  recordPayment(books, trial, { paymentId: 'trial', today: books[0]!.today });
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
    clearsPaise: shares[place]?.amountPaise ?? 0,
  }));
  const overduePaise = sumOutstanding(dues.filter((due) => due.isOverdue));
  const payablePaise = sumOutstanding(dues);
  const { amountPaise = 0 } = query;
  const isPayable = amountPaise > 0 && amountPaise <= payablePaise;
  const completesMandates = isPayable ? countCompleted(books, { ...query, amountPaise }) : 0;
  return { payablePaise, overduePaise, completesMandates, dues };
}
