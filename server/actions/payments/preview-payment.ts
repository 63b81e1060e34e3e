import { allocate, sumOutstanding } from '../../../domain/allocation';
import { standingOf } from '../../../domain/book/dues';
import { payableDues } from '../../../domain/book/recorded-payments';
import type { PaymentPreview, PreviewQuery } from '../../../domain/schemas/payment-requests';
import type { Context } from '../context';
import { readBooks } from '../read-books';
import { mandateIdsOf } from './customer-books';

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
    sequenceNo: debit.sequenceNo,
    isOverdue: standingOf(debit, book.today) === 'overdue',
    clearsPaise: shares[place]?.amountPaise ?? 0,
  }));
  const overduePaise = sumOutstanding(dues.filter((due) => due.isOverdue));
  return { payablePaise: sumOutstanding(dues), overduePaise, dues };
}
