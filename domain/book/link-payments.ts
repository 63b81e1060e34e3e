// What the provider's word on a Pay now request does to the book, in any order and however late.
import { allocate } from '../allocation';
import { earliest } from '../calendar';
import { sumPaise } from '../money';
import type { LinkPaymentEvent } from '../rail-events';
import type { Book, PaymentRow } from './book';
import { outstanding } from './dues';
import { rowsOf } from './ledger';
import { openDues } from './open-dues';
import {
  addPayRequest,
  debitsOf,
  firstDebitOf,
  holdDebits,
  type PayRequest,
  type PayShare,
} from './pay-requests';
import { bookChargeback, bookReceipt, chargebackId } from './receipts';

type Result<Kind> = Extract<LinkPaymentEvent, { kind: Kind }>;

/** Fills each share in turn. The last takes whatever is over, since every rupee is a row. */
function spread(amountPaise: number, shares: readonly PayShare[]): Map<string, number> {
  const parts = new Map<string, number>();
  let leftPaise = amountPaise;
  for (const share of shares) {
    const partPaise = share === shares.at(-1) ? leftPaise : Math.min(leftPaise, share.amountPaise);
    if (partPaise > 0) parts.set(share.debitId, partPaise);
    leftPaise -= partPaise;
  }
  return parts;
}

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

/** A part of the payment comes off its latest debits first. */
function takeBack(book: Book, request: PayRequest, event: Result<'link_charged_back'>): boolean {
  const receipts = receiptsOf(book, event.paymentRef);
  if (!receipts[0]) return false;
  const id = chargebackId(receipts[0], event.chargebackRef);
  if (book.payments.some(({ paymentId }) => paymentId === id)) return true;

  const receiptOn = new Map(receipts.map((row) => [row.debitId, row]));
  const debits = debitsOf(book, request).filter((debit) => receiptOn.has(debit.id));
  const standing = debits.toReversed().map((debit) => {
    const rows = rowsOf(book, debit).filter(
      ({ kind, providerRef }) =>
        providerRef === event.paymentRef && (kind === 'pay_link' || kind === 'chargeback'),
    );
    return { debitId: debit.id, amountPaise: Math.max(0, sumPaise(rows)) };
  });
  const parts = spread(event.amountPaise, standing);
  const names = { providerRef: event.paymentRef, attemptId: null };
  for (const debit of debits) {
    const amountPaise = parts.get(debit.id);
    if (amountPaise) bookChargeback(book, debit, names, { ...event, amountPaise });
  }
  return true;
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
  if (event.kind === 'link_charged_back') return known ? takeBack(book, known, event) : false;
  const request = known ?? recallRequest(book, event);
  if (request) bookPayment(book, request, event, new Date(event.at));
  return request !== null;
}
