// What the merchant has changed within the terms that the payer approved.
import type { DebitState } from '../../../domain/book/book';
import { dayOf } from '../../../domain/calendar';
import { formatRupees } from '../../../domain/money';
import { markup, type Part } from './html';
import { pagedList } from './parts';
import type { TermChange } from './payer-link';
import type { Texts } from './texts/texts';
import type { Visit } from './visit';

function describe({ cause, change }: TermChange, texts: Texts, debit?: DebitState): string {
  const { oldPaise, newPaise, oldDate, newDate, firstSequenceNo } = change;
  const words = texts.change;
  const [was, now] = [formatRupees(oldPaise ?? 0), formatRupees(newPaise ?? 0)];
  const [from = '', to = ''] = [oldDate, newDate].map((day) => day && texts.date(day));
  if (cause === 'bill_added' || cause === 'collect_now') {
    return words.bill(debit?.billLabel ?? words.aBill, now, to);
  }
  if (cause === 'paused') return to ? texts.pausedUntil(to) : texts.status.paused;

  const subject = debit
    ? (debit.billLabel ?? words.payment(debit.sequenceNo))
    : words.paymentsFrom(firstSequenceNo ?? 1);
  const moves = [newPaise && words.amount(was, now), newDate && words.date(from, to)];
  return `${subject}: ${moves.filter(Boolean).join(', ')}`;
}

export function changesList(visit: Visit): Part {
  const { texts, changes, book } = visit;
  const title = book.mandate.approvedAt ? texts.changes : texts.changesUnapproved;
  return pagedList(visit, { name: 'changes', title, items: changes }, (entry) => {
    const debit = book.loadedDebits.find(({ id }) => id === entry.debitId);
    return markup`<div class="row"><span>${describe(entry, texts, debit)}
<span class="small">${texts.date(dayOf(entry.at))}</span></span></div>`;
  });
}
