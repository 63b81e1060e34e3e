// Whatever the merchant, the provider and time do to a book, in any order, it stays sound.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayOf, daysBetween, HOUR_MS, later, startOfDay } from '../calendar';
import { sumPaise } from '../money';
import { Refusal } from '../problems';
import { awaitsResult, isWithBank } from './attempts';
import { auditBook } from './audit';
import { addBill } from './bills';
import { emptyLists } from './book';
import { changeOneDebit, changeRemaining } from './changes';
import { startAttempt, unsendAttempt } from './charges';
import { closeBook } from './close-book';
import { addDebit } from './debits';
import { bookDispute } from './disputes';
import { endMandate } from './endings';
import { isFromProvider } from './ledger';
import { acceptNotice, numberNotice } from './notices';
import { endPauseIfDue, pause, resume } from './pauses';
import { applyResult } from './payments';
import { planDebit } from './plan';
import { recordPayment, undoEntry, writeOff } from './recorded-payments';
import { applyRefundResult, refundByHand } from './refunds';
import { retryByHand } from './retries';
import { markPaidOutside, restoreDebit, skipByHand } from './skips';

const START = '2040-01-05';
const INSTALMENT = 2000_00;
const MAXIMUM = 3000_00;

function activeBook(amountType = 'fixed') {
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
      amountType,
      frequency: 'weekly',
      maxAmountPaise: MAXIMUM,
      pausedUntil: null,
      startDate: START,
      validUntil: addDays(START, 22),
      periodCount: 2,
      approvedAt: now,
      providerAccount: 'account',
      noticesSent: 0,
    },
    ...emptyLists(),
  };
  for (const week of amountType === 'fixed' ? [0, 1] : []) {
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
    expect(book.today >= debit.scheduledDate).toBe(true);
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
    const opening = { ...book.mandate };
    endPauseIfDue(book);
    if (book.mandate.status !== opening.status) closeBook(book, opening);
    const due = book.loadedDebits.filter(({ dueAt }) => dueAt && dueAt <= book.now);
    for (const debit of due) if (!isWithBank(book, debit)) collect(book, debit);
  }
}

const onDebit = (act) => (book, choice) => {
  const debit = pick(book.loadedDebits, choice);
  if (debit) act(book, debit, choice);
};
const on = (rowsIn, act) => (book, choice) => {
  const row = pick(rowsIn(book), choice);
  if (row) act({ book, debit: debitOf(book, row), attempt: row }, row, choice);
};
const result =
  (fields) =>
  (payment, { id, amountPaise }) =>
    applyResult(payment, { paymentRef: `paid-${id}`, amountPaise, ...fields }, payment.book.now);
const nextId = (book) => `entry${book.payments.length}`;
const someAmount = (choice) =>
  pick([500_00, 1000_00, 1000_01, 2500_00, MAXIMUM, MAXIMUM + 1, null], choice);
const someDay = (book, choice) =>
  choice % 3 ? addDays(book.today, Math.floor(choice / 6) - 1) : null;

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
  pause: (book, choice) => pause(book, someDay(book, choice)),
  resume,
  changeAll: (book, choice) =>
    changeRemaining(book, {
      amountPaise: someAmount(choice),
      nextDate: someDay(book, choice),
      fromDebitId: null,
    }),
  changeOne: onDebit((book, debit, choice) =>
    changeOneDebit(book, debit, {
      amountPaise: someAmount(choice),
      scheduledDate: someDay(book, choice),
    }),
  ),
  bill: (book, choice) => {
    const id = `d${book.loadedDebits.length}`;
    const bill = { amountPaise: someAmount(choice) ?? 1_00, date: someDay(book, choice) };
    addBill(book, { ...bill, id, label: choice % 4 ? id : null });
  },
  cancel: (book) => endMandate(book, 'cancelled_by_merchant'),
};

/** None of these may ever be refused. */
const WORLD = {
  passTime,
  succeed: on((book) => book.attempts, result({ kind: 'succeeded' })),
  confirm: on((book) => book.attempts.filter(awaitsResult), result({ kind: 'succeeded' })),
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
    ({ book }, row) => bookDispute(book, [row], { detail: '', won: false }),
  ),
  answerRefund: on(
    (book) => book.refunds,
    ({ book, debit }, refund, choice) =>
      applyRefundResult(book, debit, refund, { kind: choice > 30 ? 'refunded' : 'not_refunded' }),
  ),
};

function takeStep(book, name, choice) {
  const before = structuredClone(book);
  try {
    (WORLD[name] ?? MERCHANT[name])(book, choice);
  } catch (error) {
    if (name in WORLD || !(error instanceof Refusal)) throw error;
    // As its transaction would be rolled back.
    Object.assign(book, before);
  }
  // Time closes the book itself, when it ends a pause.
  closeBook(book, name === 'passTime' ? { ...book.mandate } : before.mandate);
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

/** The book's own reckoning of periods is not used: a debit's week is noted when it is first seen. */
function watchTerms(book) {
  const agreed = new Map();
  const weekOf = (day) => Math.min(1, Math.max(0, Math.floor(daysBetween(START, day) / 7)));
  return (askedFor) => {
    for (const { id, scheduledDate } of book.loadedDebits) {
      const { week = weekOf(askedFor ?? scheduledDate), date = START } = agreed.get(id) ?? {};
      expect(scheduledDate >= date && scheduledDate <= book.mandate.validUntil).toBe(true);
      agreed.set(id, { week, date: scheduledDate });
    }
    for (const debit of book.loadedDebits.filter(({ runDate }) => runDate)) {
      expect(debit.runDate >= debit.scheduledDate).toBe(true);
    }
    for (const week of [0, 1]) {
      const inWeek = (id) => agreed.get(id).week === week;
      const debits = book.loadedDebits.filter(
        ({ id, status }) => inWeek(id) && status !== 'skipped',
      );
      const taken = book.attempts.filter(
        ({ debitId, state }) => inWeek(debitId) && state !== 'failed',
      );
      expect(sumPaise(taken)).toBeLessThanOrEqual(MAXIMUM);
      expect(book.mandate.endedAt ? 0 : sumPaise(debits)).toBeLessThanOrEqual(MAXIMUM);
    }
  };
}

test.each(['fixed', 'variable_max'])(
  'no changes, bills, pauses and part payments take a %s mandate past what was approved',
  (amountType) => {
    const terms = ['changeAll', 'changeOne', 'changeOne', 'bill', 'bill', 'pause', 'resume'];
    const dues = ['pay', 'undo', 'skip', 'markPaid', 'restore', 'writeOff', 'retry', 'fail'];
    const names = fc.constantFrom(...terms, ...dues, 'confirm', ...Array(5).fill('passTime'));
    const lives = fc.array(fc.tuple(names, fc.nat(99)), { maxLength: 40, size: 'max' });
    let attempts = 0;
    const property = fc.property(lives, (steps) => {
      const book = activeBook(amountType);
      const check = watchTerms(book);
      check();
      for (const [name, choice] of steps) {
        takeStep(book, name, choice);
        check(name === 'bill' ? (someDay(book, choice) ?? book.today) : undefined);
      }
      attempts += book.attempts.length;
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
    expect(attempts).toBeGreaterThan(50);
  },
);
