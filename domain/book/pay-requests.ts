// Pay now, from the payer's tap until its result. A request is committed before its call, and the
// guard starts no attempt on its debits while it may still be paid.
import { allocate, sumOutstanding } from '../allocation';
import { later, latest, MINUTE_MS } from '../calendar';
import { MAX_DEBIT_PAISE, MIN_DEBIT_PAISE, sumPaise } from '../money';
import { REQUEST_LIFE_MS, type UpiForm, type UpiRequest } from '../upi';
import type { Book, DebitState } from './book';
import { standingOf } from './dues';
import { type OpenDue, openDues } from './open-dues';
import { runTime } from './timing';
import { mayBePaidUnseen } from './unchecked';

/** A payment made in a request's last second may take this long to be reported. */
const RESULT_WITHIN_MS = 15 * MINUTE_MS;
/** What a debit keeps of its day after waiting, so that a busy collector still gets to it. */
const SPARE_MS = 30 * MINUTE_MS;
const RANDOM_ID_LENGTH = 10;

export const PAY_CHOICES = ['overdue', 'all'] as const;
export type PayChoice = (typeof PAY_CHOICES)[number];

export interface PayShare {
  debitId: string;
  amountPaise: number;
}

export interface PayRequest {
  /** Also its idempotency key. It starts with its first debit's id, which outlives a restore. */
  id: string;
  mandateId: string;
  /** The business's UPI account, whichever rail holds the mandate. */
  account: string;
  /** Oldest first. The payment goes to these debits, however late it comes. */
  shares: PayShare[];
  form: UpiForm;
  /** `dropped`: the payer was never shown it. */
  state: 'opening' | 'open' | 'dropped' | 'failed' | 'paid';
  uri: string | null;
  qrImage: string | null;
  paidPaise: number;
  openedAt: Date;
  expiresAt: Date;
}

export const firstDebitOf = (payRequestId: string): string =>
  payRequestId.slice(0, -RANDOM_ID_LENGTH);

/** Requests that expired before this hold nothing. */
export const forgetBefore = (now: Date): Date => later(now, -RESULT_WITHIN_MS);

const holdEnd = (expiresAt: Date): Date => later(expiresAt, RESULT_WITHIN_MS);

export function mayStillBePaid({ state, expiresAt }: PayRequest, now: Date): boolean {
  return (state === 'opening' || state === 'open') && now < holdEnd(expiresAt);
}

export function isBeingPaid(
  { now }: Pick<Book, 'now'>,
  { payingUntil }: Pick<DebitState, 'payingUntil'>,
): boolean {
  return payingUntil !== null && now < payingUntil;
}

/** No request may do that, so a payer who keeps opening them puts a debit off by hours at most. */
function wouldCostItsDate(book: Book, debit: DebitState, expiresAt: Date): boolean {
  const { runDate } = debit;
  if (runDate === null || !runTime(book, debit, runDate)) return false;
  return !runTime({ ...book, now: later(holdEnd(expiresAt), SPARE_MS) }, debit, runDate);
}

function payersDues(book: Book): OpenDue[] {
  return openDues([book]).filter((due) => due.holdsDues && !due.willBeSkipped);
}

/** What a request opened now would pay. Empty when there is nothing that UPI can take. */
export function payableNow(book: Book, choice: PayChoice): PayShare[] {
  if (book.hold || !book.business.upiAccount) return [];
  const expiresAt = later(book.now, REQUEST_LIFE_MS);
  const dues = payersDues(book).filter(
    ({ debit }) =>
      (choice === 'all' || standingOf(debit, book.today) === 'overdue') &&
      !mayBePaidUnseen(book) &&
      !wouldCostItsDate(book, debit, expiresAt),
  );
  if (sumOutstanding(dues) < MIN_DEBIT_PAISE) return [];
  return allocate(dues, MAX_DEBIT_PAISE.upi).map(({ due, amountPaise }) => ({
    debitId: due.id,
    amountPaise,
  }));
}

export function debitsOf(book: Book, { shares }: PayRequest): DebitState[] {
  const debits = new Map(book.loadedDebits.map((debit) => [debit.id, debit]));
  return shares.flatMap(({ debitId }) => debits.get(debitId) ?? []);
}

/** It can still be paid, and all that it asks for is still owed. */
export function isPayable(book: Book, request: PayRequest): boolean {
  if (book.hold || !mayStillBePaid(request, book.now) || book.now >= request.expiresAt)
    return false;
  const owed = new Map(payersDues(book).map((due) => [due.id, due.outstandingPaise]));
  return request.shares.every(
    ({ debitId, amountPaise }) => amountPaise <= (owed.get(debitId) ?? 0),
  );
}

/** A plain `upi://` address serves both as a link and as a code. One app's address does not. */
export function servesForm({ form, qrImage }: PayRequest, wanted: UpiForm): boolean {
  const isPlain = (each: UpiForm): boolean => each === 'qr' || each === 'intent';
  return form === wanted || (isPlain(form) && isPlain(wanted) && qrImage === null);
}

/** Makes each debit wait for the last of the requests that may still pay it. */
export function holdDebits(book: Book): void {
  const holds = new Map<string, Date>();
  for (const request of book.payRequests.filter((each) => mayStillBePaid(each, book.now))) {
    const end = holdEnd(request.expiresAt);
    for (const { debitId } of request.shares) {
      holds.set(debitId, latest(holds.get(debitId) ?? end, end));
    }
  }
  for (const debit of book.loadedDebits) {
    const wasWaiting =
      debit.dueAt !== null && debit.dueAt.getTime() === debit.payingUntil?.getTime();
    debit.payingUntil = holds.get(debit.id) ?? null;
    if (wasWaiting && debit.payingUntil === null) debit.dueAt = book.now;
  }
}

export function addPayRequest(
  book: Book,
  fields: Pick<PayRequest, 'id' | 'account' | 'shares' | 'form'>,
): PayRequest {
  const request: PayRequest = {
    ...fields,
    mandateId: book.mandate.id,
    state: 'opening',
    uri: null,
    qrImage: null,
    paidPaise: 0,
    openedAt: book.now,
    expiresAt: later(book.now, REQUEST_LIFE_MS),
  };
  book.payRequests.push(request);
  return request;
}

/** A second tap gets the first one's request, which can be paid only once. The book is whole. */
export function openPayRequest(
  book: Book,
  { choice, form, randomId }: { choice: PayChoice; form: UpiForm; randomId: string },
): { request: PayRequest; isNew: boolean } | null {
  const shares = payableNow(book, choice);
  const [first] = shares;
  const account = book.business.upiAccount;
  if (!first || !account) return null;

  const same = book.payRequests.findLast(
    (each) =>
      each.shares[0]?.debitId === first.debitId &&
      sumPaise(each.shares) === sumPaise(shares) &&
      servesForm(each, form) &&
      isPayable(book, each),
  );
  if (same) return { request: same, isNew: false };

  const id = first.debitId + randomId.slice(0, RANDOM_ID_LENGTH);
  const request = addPayRequest(book, { id, account, shares, form });
  holdDebits(book);
  return { request, isNew: true };
}

/** The provider may keep it open for longer than we had allowed for. */
export function acceptPayRequest(book: Book, request: PayRequest, opened: UpiRequest): void {
  if (request.state !== 'opening') return;
  const lastsTooLong =
    opened.expiresAt > later(request.expiresAt, MINUTE_MS) &&
    debitsOf(book, request).some((debit) => wouldCostItsDate(book, debit, opened.expiresAt));
  if (lastsTooLong || !isPayable(book, request)) return dropPayRequest(book, request);
  Object.assign(request, opened, { state: 'open' });
  holdDebits(book);
}

export function dropPayRequest(book: Book, request: PayRequest): void {
  if (request.state !== 'opening') return;
  request.state = 'dropped';
  holdDebits(book);
}
