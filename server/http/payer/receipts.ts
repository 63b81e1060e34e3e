// Each payment as a row that opens into its receipt. The merchant's own notes stay out.
import type { DebitState, PaymentRow } from '../../../domain/book/book';
import { isFromProvider, leftOf } from '../../../domain/book/ledger';
import { groupBy } from '../../../domain/group-by';
import { formatRupees, sumPaise } from '../../../domain/money';
import { type Html, markup, type Part } from './html';
import { facts, pagedList } from './parts';
import type { Texts } from './texts/texts';
import type { Visit } from './visit';

/** The rows of one payment on this mandate. */
type Entry = [PaymentRow, ...PaymentRow[]];

function entriesNewestFirst(rows: readonly PaymentRow[]): Entry[] {
  const entries = groupBy(rows, (row) => row.paymentId) as Map<string, Entry>;
  const place = ([first]: Entry): string => first.receivedOn + first.recordedAt.toISOString();
  return [...entries.values()].reverse().sort((a, b) => place(b).localeCompare(place(a)));
}

function nameOf(row: PaymentRow, texts: Texts): string {
  if (row.kind === 'undo' && isFromProvider(row)) return texts.refundReturned;
  if (row.kind === 'waived' && row.reason === 'paused') return texts.skippedByPause;
  if (row.kind === 'paid_outside' && row.method) return texts.method[row.method];
  return texts.kind[row.kind];
}

function whatFor(debits: DebitState[], texts: Texts): string {
  const days = debits.map(({ scheduledDate }) => scheduledDate).sort();
  const [from = '', to = ''] = [days[0], days.at(-1)].map((day) => day && texts.date(day));
  if (days.length > 1) return texts.duesBetween(days.length, from, to);
  return texts.dueOn(from);
}

/** Says so where the amount is not the bills' alone. */
function billsAmong(debits: DebitState[], texts: Texts): Html | false {
  const labels = debits.flatMap(({ billLabel }) => billLabel ?? []);
  const others = debits.length - labels.length;
  const more = others > 0 && ` ${texts.andOtherDues(others)}`;
  return labels.length > 0 && markup`<bdi>${labels.join(', ')}</bdi>${more} · `;
}

function receipt(
  { texts, link, book }: Visit,
  entry: Entry,
  debits: Map<string, DebitState>,
): Html {
  const [first] = entry;
  const amount = formatRupees(sumPaise(entry));
  const isMoney = first.source !== 'waived' && first.source !== 'carried_over';
  const isPayment = isMoney && first.reversesId === null;
  const isReversed = isPayment && entry.every((row) => leftOf(book, row) <= 0);
  const isReceipt = isPayment && !isReversed;
  const name = markup`${nameOf(first, texts)} · ${isReversed && `${texts.reversed} · `}`;
  const covered = entry
    .flatMap(({ debitId }) => debits.get(debitId) ?? [])
    .sort((one, other) => one.sequenceNo - other.sequenceNo);
  const bills = billsAmong(covered, texts);
  return markup`<details><summary class="row"><span>${texts.date(first.receivedOn)}
<span class="small">${name}${bills}<u>${isReceipt ? texts.receipt : texts.details}</u></span></span>
<b>${amount}</b></summary>${facts([
    [texts.paidTo, isReceipt && markup`<bdi>${link.business.name}</bdi>`],
    [texts.amount, amount],
    [texts.reason, markup`${bills}${whatFor(covered, texts)}`],
    [texts.reference, isMoney && (first.providerRef ?? first.paymentId)],
  ])}</details>`;
}

export function paymentsList(visit: Visit): Part {
  const { payments, loadedDebits } = visit.book;
  const debits = new Map(loadedDebits.map((debit) => [debit.id, debit]));
  const items = entriesNewestFirst(payments);
  const list = { name: 'payments', title: visit.texts.passbook, items } as const;
  return pagedList(visit, list, (entry) => receipt(visit, entry, debits));
}
