// What the provider's word on a Pay now request does to the book, in any order and however late.
import { allocate } from '../allocation';
import { earliest } from '../calendar';
import { type Chargeback, isWin, type LinkPaymentEvent } from '../rail-events';
import type { Book, PaymentRow } from './book';
import { bookDispute } from './disputes';
import { outstanding } from './dues';
import { openDues } from './open-dues';
import { addPayRequest, debitsOf, firstDebitOf, holdDebits, type PayRequest } from './pay-requests';
import { bookReceipt, spread } from './receipts';

type Result<Kind> = Extract<LinkPaymentEvent, { kind: Kind }>;

const receiptsOf = ({ payments }: Book, paymentRef: string): PaymentRow[] =>
  payments.filter(({ kind, providerRef }) => kind === 'pay_link' && providerRef === paymentRef);

/** A restore lost the request. Its id names its first debit, and the rest went to the oldest dues. */
function recallRequest(book: Book, paid: Result<'link_paid'>): PayRequest | null {
  const first = book.loadedDebits.find(({ id }) => id === firstDebitOf(paid.payRequestId));
  const account = book.business.upiAccount;
  if (!first || !account) return null;
  const firstPaise = Math.min(paid.amountPaise, outstanding(first) || first.amountPaise);
  const others = openDues([book]).filter(({ debit }) => debit !== first);
  const shares = [
    { debitId: first.id, amountPaise: firstPaise },
    ...allocate(others, paid.amountPaise - firstPaise).map(({ due, amountPaise }) => ({
      debitId: due.id,
      amountPaise,
    })),
  ];
  return addPayRequest(book, { id: paid.payRequestId, account, shares, form: 'qr' });
}

function bookPayment(book: Book, request: PayRequest, paid: Result<'link_paid'>, at: Date): void {
  if (receiptsOf(book, paid.paymentRef).length > 0) return;
  request.state = 'paid';
  request.paidPaise += paid.amountPaise;
  holdDebits(book);

  const receipt = {
    source: 'pay_link',
    paymentId: `${request.id}L${book.payments.length}`,
    providerRef: paid.paymentRef,
    attemptId: null,
    at: earliest(at, book.now),
  } as const;
  const parts = spread(paid.amountPaise, request.shares);
  for (const debit of debitsOf(book, request)) {
    const amountPaise = parts.get(debit.id);
    if (amountPaise) bookReceipt(book, debit, { ...receipt, amountPaise });
  }
}

function applyDispute(
  book: Book,
  request: PayRequest,
  event: LinkPaymentEvent & Chargeback,
): boolean {
  const receiptOn = new Map(receiptsOf(book, event.paymentRef).map((row) => [row.debitId, row]));
  const receipts = debitsOf(book, request).flatMap(({ id }) => receiptOn.get(id) ?? []);
  return bookDispute(book, receipts, { ...event, won: isWin(event) });
}

/** The book is whole. Returns false for an event that fits nothing in it yet. */
export function applyLinkEvent(
  book: Book,
  event: LinkPaymentEvent & { account: string | null; at: string },
): boolean {
  const known = book.payRequests.find(({ id }) => id === event.payRequestId);
  const account = known?.account ?? book.business.upiAccount;
  if ((event.account ?? account) !== account) return false;

  if (event.kind === 'link_failed') {
    if (known && known.state !== 'paid') known.state = 'failed';
    holdDebits(book);
    return true;
  }
  if (event.kind !== 'link_paid') return known ? applyDispute(book, known, event) : false;
  const request = known ?? recallRequest(book, event);
  if (request) bookPayment(book, request, event, new Date(event.at));
  return request !== null;
}
