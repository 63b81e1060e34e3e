// Whatever the merchant, the provider and time do to a book, in any order, it stays sound.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayOf, HOUR_MS, later, startOfDay } from '../calendar';
import { sumPaise } from '../money';
import { Refusal } from '../problems';
import { awaitsResult, isWithBank } from './attempts';
import { auditBook } from './audit';
import { startAttempt, unsendAttempt } from './charges';
import { closeBook } from './close-book';
import { addDebit } from './debits';
import { endMandate } from './endings';
import { isFromProvider } from './ledger';
import { moveMandate } from './moves';
import { acceptNotice, numberNotice } from './notices';
import { applyResult } from './payments';
import { planDebit } from './plan';
import { bookChargeback } from './receipts';
import { recordPayment, undoEntry, writeOff } from './recorded-payments';
import { applyRefundResult, refundByHand } from './refunds';
import { retryByHand } from './retries';
import { markPaidOutside, restoreDebit, skipByHand } from './skips';

const START = '2040-01-05';
const INSTALMENT = 2000_00;

function activeBook() {
  const now = startOfDay(addDays(START, -2));
  const book = {
    now,
    today: dayOf(now),
    noticeLeadHours: 24,
    business: { active: true, autoRetry: true, upiAccount: null },
    hold: null,
    mandate: {
      id: 'M',
      status: 'active',
      rail: 'upi',
      amountType: 'fixed',
      frequency: 'weekly',
      maxAmountPaise: INSTALMENT,
      startDate: START,
      validUntil: addDays(START, 22),
      periodCount: 2,
      approvedAt: now,
      providerAccount: 'account',
      noticesSent: 0,
    },
    loadedDebits: [],
    attempts: [],
    payments: [],
    refunds: [],
    payRequests: [],
    history: [],
    cases: [],
    cancellations: [],
  };
  for (const week of [0, 1]) {
    const fields = { id: `d${week}`, sequenceNo: week + 1, amountPaise: INSTALMENT };
    planDebit(book, addDebit(book, { ...fields, scheduledDate: addDays(START, 7 * week) }));
  }
  return book;
}

const pick = (items, choice) => items[choice % items.length];
const debitOf = (book, { debitId }) => book.loadedDebits.find(({ id }) => id === debitId);
const owedOn = (book, debit) =>
  debit.amountPaise - sumPaise(book.payments.filter(({ debitId }) => debitId === debit.id));

function collect(book, debit) {
  debit.dueAt = null;
  planDebit(book, debit);
  if (!debit.dueAt || debit.dueAt > book.now) return;
  const amountPaise = owedOn(book, debit);
  if (debit.status === 'notified') {
    expect(debit.noticeAmountPaise).toBe(amountPaise);
    expect(startAttempt(book, debit)).toMatchObject({ amountPaise });
    debit.dueAt = null;
  } else {
    numberNotice(book, debit);
    acceptNotice(book, debit, { ref: 'notice', billingDate: debit.runDate, amountPaise });
    planDebit(book, debit);
  }
}

function passTime(book, choice) {
  for (let hour = 0; hour < 12 * (1 + (choice % 6)); hour += 1) {
    book.now = later(book.now, HOUR_MS);
    book.today = dayOf(book.now);
    const due = book.loadedDebits.filter(({ dueAt }) => dueAt && dueAt <= book.now);
    for (const debit of due) if (!isWithBank(book, debit)) collect(book, debit);
  }
}

const onDebit = (act) => (book, choice) => act(book, pick(book.loadedDebits, choice));
const on = (rowsIn, act) => (book, choice) => {
  const row = pick(rowsIn(book), choice);
  if (row) act({ book, debit: debitOf(book, row), attempt: row }, row, choice);
};
const result =
  (fields) =>
  (payment, { id, amountPaise }) =>
    applyResult(payment, { paymentRef: `paid-${id}`, amountPaise, ...fields }, payment.book.now);
const nextId = (book) => `entry${book.payments.length}`;

const MERCHANT = {
  pay: (book, choice) => {
    const payment = { amountPaise: pick([50, 700_00, 1999_50, 2000_00], choice), method: 'cash' };
    recordPayment([book], payment, { paymentId: nextId(book), today: book.today });
  },
  undo: on(
    (book) => book.payments,
    ({ book }, row) => undoEntry([book], row.paymentId),
  ),
  refund: on(
    (book) => book.payments,
    (paid, row) => refundByHand([paid], row.paymentId),
  ),
  skip: onDebit(skipByHand),
  markPaid: onDebit(markPaidOutside),
  restore: onDebit(restoreDebit),
  retry: onDebit(retryByHand),
  writeOff: (book, choice) => writeOff([book], pick(['future', 'all'], choice), nextId(book)),
  pause: (book) => moveMandate(book, 'pause', 'paused'),
  resume: (book) => moveMandate(book, 'resume', 'resumed'),
  cancel: (book) => endMandate(book, 'cancelled_by_merchant'),
};

/** None of these may ever be refused. */
const WORLD = {
  passTime,
  succeed: on((book) => book.attempts, result({ kind: 'succeeded' })),
  fail: on(
    (book) => book.attempts.filter(awaitsResult),
    result({ kind: 'failed', reason: 'insufficient_funds' }),
  ),
  neverSent: on(
    (book) => book.attempts.filter(({ state }) => state === 'sending'),
    (payment) => {
      unsendAttempt(payment);
      planDebit(payment.book, payment.debit);
    },
  ),
  chargeBack: on(
    (book) => book.payments.filter(({ kind }) => kind === 'autopay'),
    ({ book, debit }, row) => bookChargeback(book, debit, row, { detail: '' }),
  ),
  answerRefund: on(
    (book) => book.refunds,
    ({ book, debit }, refund, choice) =>
      applyRefundResult(book, debit, refund, { kind: choice > 30 ? 'refunded' : 'not_refunded' }),
  ),
};

function takeStep(book, name, choice) {
  const opening = { ...book.mandate };
  try {
    (WORLD[name] ?? MERCHANT[name])(book, choice);
  } catch (error) {
    if (name in WORLD || !(error instanceof Refusal)) throw error;
  }
  closeBook(book, opening);
}

function unsoundnessOf(book, debit) {
  const { status, runDate } = debit;
  const owes = owedOn(book, debit) > 0;
  const isClosed = status === 'succeeded' || status === 'skipped';
  const taken = book.payments.filter((row) => row.debitId === debit.id && isFromProvider(row));
  if ((status === 'succeeded') !== (debit.settledAt !== null)) return 'settled, yet not succeeded';
  if (isWithBank(book, debit)) return null;
  if (status === 'processing') return 'processing with no attempt';
  if (owes === isClosed && status !== 'removed') return `${status}, and owes ${owes}`;
  if (runDate && !debit.dueAt) return 'a run that nothing wakes';
  if (runDate && taken.some(({ kind }) => kind === 'chargeback')) return 'runs after a chargeback';
  return debit.refundingPaise > sumPaise(taken.filter(({ kind }) => kind === 'autopay'))
    ? 'refunds more than was taken'
    : null;
}

test('any order of events leaves a book sound', () => {
  const often = [...Array(8).fill('passTime'), 'fail', 'fail', 'succeed', 'retry', 'pay', 'undo'];
  const names = fc.constantFrom(...Object.keys({ ...MERCHANT, ...WORLD }), ...often);
  const lives = fc.array(fc.tuple(names, fc.nat(99)), { maxLength: 40, size: 'max' });
  const property = fc.property(lives, (steps) => {
    const book = activeBook();
    for (const [name, choice] of steps) {
      takeStep(book, name, choice);
      const unsound = book.loadedDebits.flatMap((debit) => unsoundnessOf(book, debit) ?? []);
      expect([...auditBook(book), ...unsound]).toEqual([]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
