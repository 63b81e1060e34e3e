// What the payer approves, and the dues that follow from it.
import { isWithBank } from '../../../domain/book/attempts';
import type { DebitState } from '../../../domain/book/book';
import { outstanding, standingOf } from '../../../domain/book/dues';
import { willBeSkipped } from '../../../domain/book/open-dues';
import { formatRupees, sumPaise } from '../../../domain/money';
import { type Html, markup, type Part } from './html';
import { type Fact, facts, pagedList } from './parts';
import type { Visit } from './visit';

export function purposeOf({ book: { mandate }, texts }: Visit): string {
  return mandate.label ?? texts.purpose[mandate.purpose];
}

function scheduleFacts({ book, texts }: Visit): Fact[] {
  const { amountType, periodCount, startDate } = book.mandate;
  if (amountType === 'variable_max') {
    return [[texts.starts, texts.date(startDate)]];
  }
  const instalments = book.loadedDebits.filter(({ sequenceNo }) => sequenceNo <= periodCount);
  const [first, last] = [instalments[0], instalments.at(-1)];
  if (!first || !last) return [];
  if (first === last) return [[texts.paymentDate, texts.date(first.scheduledDate)]];
  const differs = last.amountPaise !== book.mandate.amountPaise;
  return [
    [texts.payments, String(instalments.length)],
    [texts.firstPayment, texts.date(first.scheduledDate)],
    [texts.lastPayment, texts.date(last.scheduledDate)],
    [texts.lastAmount, differs && formatRupees(last.amountPaise)],
    [texts.total, formatRupees(sumPaise(instalments))],
  ];
}

export function termsFacts(visit: Visit): Html {
  const { texts } = visit;
  const { amountType, amountPaise, maxAmountPaise, frequency, rail, validUntil } =
    visit.book.mandate;
  const each = (paise: number): string => `${formatRupees(paise)} ${texts.frequency[frequency]}`;
  return facts([
    [texts.reason, markup`<bdi>${purposeOf(visit)}</bdi>`],
    [texts.instalment, amountType === 'fixed' && each(amountPaise)],
    [texts.maximum, each(maxAmountPaise)],
    ...scheduleFacts(visit),
    [texts.validUntil, texts.date(validUntil)],
    [texts.through, texts.rail[rail]],
  ]);
}

function newsOf({ book, texts }: Visit, debit: DebitState): Part[] {
  const { runDate, scheduledDate, failureReason, amountPaise } = debit;
  const standing = standingOf(debit, book.today);
  const runs = book.mandate.status === 'active' && runDate !== null && runDate !== scheduledDate;
  return [
    debit.billLabel && markup`<bdi>${debit.billLabel}</bdi>`,
    standing === 'overdue' && markup`<span class="late">${texts.overdue}</span>`,
    isWithBank(book, debit) ? texts.withBank : failureReason && texts.failure[failureReason],
    runs && !isWithBank(book, debit) && texts.runsOn(texts.date(runDate)),
    standing === 'uncollected' && texts.notAutomatic,
    outstanding(debit) < amountPaise && texts.leftOf(formatRupees(amountPaise)),
  ];
}

export function duesList(visit: Visit, title: string): Part {
  const { book } = visit;
  const items = book.loadedDebits.filter(
    (debit) => outstanding(debit) > 0 && !willBeSkipped(book, debit),
  );
  return pagedList(visit, { name: 'dues', title, items }, (debit) => {
    const news = newsOf(visit, debit)
      .filter(Boolean)
      .map((part, index) => markup`${index > 0 && ' · '}${part}`);
    return markup`<div class="row"><span>${visit.texts.date(debit.scheduledDate)}
<span class="small">${news}</span></span><b>${formatRupees(outstanding(debit))}</b></div>`;
  });
}
