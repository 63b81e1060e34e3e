// What a change would do, found by making it. The book holds every debit, and is never saved.
import { sumOutstanding } from '../allocation';
import type { Day } from '../calendar';
import { needsPin } from '../instalments';
import { sumPaise } from '../money';
import { PastLimit, refusalOf } from '../problems';
import type {
  BillPreview,
  BillQuery,
  ChangePreview,
  DebitChange,
  PausePreview,
  PreviewedRefusal,
  TermsChange,
} from '../schemas/term-changes';
import { addBill, earliestBillDate, placeBill, requireBillable } from './bills';
import type { Book, DebitState } from './book';
import { isCollectedByHand } from './changeable';
import {
  changeLimits,
  changeOneDebit,
  changeRemaining,
  chooseDebit,
  chooseRemaining,
  type Chosen,
} from './changes';
import { outstanding } from './dues';
import { pause } from './pauses';
import { daysOfPeriod, periodOn, periodUses } from './periods';
import { isSwallowedBy, outlivesBreak } from './plan';

function tryRule(rule: () => unknown): PreviewedRefusal {
  const refusal = refusalOf(rule);
  if (!refusal) return null;
  const { code, message, field } = refusal;
  return { code, message, field, ...(refusal instanceof PastLimit && refusal.limits) };
}

function previewOf(book: Book, choose: () => Chosen, change: (() => void) | null): ChangePreview {
  const byHand = isCollectedByHand(book.mandate);
  const bar = tryRule(choose);
  if (bar)
    return { byHand, refusal: bar, limits: null, debits: [], oldTotalPaise: 0, newTotalPaise: 0 };
  const chosen = choose();
  const limits = changeLimits(book, chosen);
  const before = chosen.map((debit) => ({ ...debit }));
  const refusal = change && tryRule(change);
  const after = refusal ? before : chosen;

  const debits = before.map((old, index) => {
    const fresh = after[index] ?? old;
    return {
      id: old.id,
      sequenceNo: old.sequenceNo,
      billLabel: old.billLabel,
      oldPaise: old.amountPaise,
      newPaise: fresh.amountPaise,
      oldDate: old.scheduledDate,
      newDate: fresh.scheduledDate,
      runDate: fresh.runDate,
      freshNotice: old.status === 'notified' && fresh.status !== 'notified' && !!fresh.runDate,
      needsPin: !byHand && needsPin(book.mandate.rail, outstanding(fresh)),
    };
  });
  return {
    byHand,
    refusal,
    limits,
    debits,
    oldTotalPaise: sumPaise(before),
    newTotalPaise: sumPaise(after),
  };
}

export function previewChange(book: Book, change: TermsChange): ChangePreview {
  const make = change.amountPaise || change.nextDate ? () => changeRemaining(book, change) : null;
  return previewOf(book, () => chooseRemaining(book, change.fromDebitId), make);
}

export function previewDebitChange(
  book: Book,
  debit: DebitState,
  change: DebitChange,
): ChangePreview {
  const make =
    change.amountPaise || change.scheduledDate ? () => changeOneDebit(book, debit, change) : null;
  return previewOf(book, () => chooseDebit(book, debit), make);
}

export function previewBill(book: Book, { amountPaise, label, date }: BillQuery): BillPreview {
  const { mandate } = book;
  const { countsOn, scheduledDate } = placeBill(book, date);
  const period = periodOn(mandate, countsOn);
  const { roomPaise } = periodUses(book)(period);
  const byHand = isCollectedByHand(mandate);
  return {
    byHand,
    refusal: tryRule(() =>
      amountPaise ? addBill(book, { id: '', amountPaise, label, date }) : requireBillable(book),
    ),
    period: daysOfPeriod(mandate, period),
    roomPaise,
    runDate: scheduledDate,
    needsPin: !byHand && needsPin(mandate.rail, amountPaise ?? 0),
    earliestDate: earliestBillDate(book),
    lastDate: mandate.validUntil,
  };
}

export function previewPause(book: Book, until: Day | null): PausePreview {
  const refusal = tryRule(() => pause(book, until));
  // A booked retry is dropped, and its debit stays owed.
  const waiting = book.loadedDebits
    .filter(({ runDate, status, retryKind }) => runDate && status !== 'processing' && !retryKind)
    .sort((one, other) => ((one.runDate ?? '') < (other.runDate ?? '') ? -1 : 1));
  const inPause = until && !refusal ? waiting.filter((debit) => isSwallowedBy(until, debit)) : [];
  const waived = inPause.filter((debit) => !outlivesBreak(debit));
  const skipped = waived.map(({ id, sequenceNo, billLabel, scheduledDate, outstandingPaise }) => ({
    id,
    sequenceNo,
    billLabel,
    scheduledDate,
    outstandingPaise,
  }));
  return {
    refusal,
    skipped,
    skippedPaise: sumOutstanding(skipped),
    stillOwedPaise: sumOutstanding(inPause.filter(outlivesBreak)),
    nextDebitDate: until && !refusal ? (waiting[inPause.length]?.runDate ?? null) : null,
    lastDate: book.mandate.validUntil,
  };
}
