import { isWithBank } from '../../../domain/book/attempts';
import type { DebitState } from '../../../domain/book/book';
import { holdsDues, outstanding, overpaid, standingOf } from '../../../domain/book/dues';
import { willBeSkipped } from '../../../domain/book/open-dues';
import { isLive } from '../../../domain/mandate-lifecycle';
import { formatRupees } from '../../../domain/money';
import { changesList } from './changes';
import type { Page } from './frame';
import { type Html, markup, type Part } from './html';
import { collectedBy, facts, folded, note, wayOn } from './parts';
import { awaitsPayment, paySection } from './pay-section';
import { paymentsList } from './receipts';
import { duesList, purposeOf, termsFacts } from './terms';
import type { Visit } from './visit';

type Figures = Record<
  'overdue' | 'all' | 'skipped' | 'paid' | 'withBank' | 'overpaid' | 'refunding',
  number
>;

function figuresOf({ book }: Visit): Figures {
  const sum = (paiseOf: (debit: DebitState) => number | false): number =>
    book.loadedDebits.reduce((total, debit) => total + (paiseOf(debit) || 0), 0);
  const isOwed = holdsDues(book.mandate);
  return {
    overdue: sum((debit) => standingOf(debit, book.today) === 'overdue' && outstanding(debit)),
    all: sum((debit) => isOwed && !willBeSkipped(book, debit) && outstanding(debit)),
    skipped: sum((debit) => willBeSkipped(book, debit) && outstanding(debit)),
    paid: sum((debit) => debit.paidPaise),
    withBank: sum((debit) => isWithBank(book, debit) && outstanding(debit)),
    overpaid: sum((debit) => Math.max(0, overpaid(debit) - debit.refundingPaise)),
    refunding: sum((debit) => debit.refundingPaise),
  };
}

function headline(visit: Visit, { overdue, all, paid }: Figures): Html {
  const { link, texts } = visit;
  const [tone, verdict] = overdue > 0 ? ['bad', texts.pleasePay] : ['good', texts.upToDate];
  const percent = paid > 0 ? Math.floor((100 * paid) / (paid + all)) : 0;
  return markup`<section class="panel"><h1><bdi>${link.business.name}</bdi></h1>
<p class="small"><bdi>${purposeOf(visit)}</bdi></p>
<p class="figure"><strong>${formatRupees(overdue)}</strong> ${texts.isOverdue}</p>
<p><span class="pill ${tone}">${verdict}</span></p>
<svg class="bar" aria-hidden="true"><rect width="${String(percent)}%" height="8"/></svg>
<p class="small">${texts.progress(formatRupees(paid), formatRupees(all))}</p></section>`;
}

function autopayStatus({ book: { mandate }, link, texts }: Visit): string {
  if (mandate.status === 'paused') {
    return mandate.pausedUntil
      ? texts.pausedUntil(texts.date(mandate.pausedUntil))
      : texts.status.paused;
  }
  return texts.status[link.state];
}

function nextDebit({ book, texts }: Visit): Part {
  const { status, pausedUntil } = book.mandate;
  if ((status !== 'active' && !pausedUntil) || book.hold) return null;
  const booked = book.loadedDebits.filter(
    ({ runDate, status: own }) => runDate && runDate >= (pausedUntil ?? '') && own !== 'processing',
  );
  const [day] = booked.flatMap(({ runDate }) => runDate ?? []).sort();
  if (!day) return null;
  const paise = booked
    .filter(({ runDate }) => runDate === day)
    .reduce((total, debit) => total + outstanding(debit), 0);
  return texts.amountOn(formatRupees(paise), texts.date(day));
}

export function passbookPage(visit: Visit): Page {
  const { book, texts, hitch, link, sandbox } = visit;
  const { mandate } = book;
  const figures = figuresOf(visit);
  const unlessNil = (paise: number): Part => paise > 0 && formatRupees(paise);
  const isJustApproved =
    mandate.status === 'active' && book.payments.length === 0 && figures.overdue === 0;

  const content = markup`${headline(visit, figures)}
${hitch && note('bad', texts.hitch[hitch])}
${!hitch && book.hold && note('wait', texts.hitch.held)}
${isJustApproved && !awaitsPayment(visit) && note('good', texts.justApproved)}
${wayOn(visit)}
${paySection(visit, figures)}
${facts([
  [texts.rail[mandate.rail], autopayStatus(visit)],
  [texts.skippedByPause, unlessNil(figures.skipped)],
  [texts.nextDebit, nextDebit(visit)],
  [texts.withBank, unlessNil(figures.withBank)],
  [texts.refunding, unlessNil(figures.refunding)],
  [texts.overpaid, unlessNil(figures.overpaid)],
])}
${holdsDues(mandate) && duesList(visit, texts.stillToPay)}
${paymentsList(visit)}
${changesList(visit)}
${collectedBy(visit)}
${mandate.approvedAt && folded(texts.terms, termsFacts(visit))}
${isLive(mandate.status) && folded(texts.stop, markup`<p>${texts.howToStop[mandate.rail]} ${texts.stillOwed}</p>`)}
${sandbox && markup`<p class="small centred">${texts.sandbox}</p>`}`;
  return {
    title: texts.passbookTitle(link.business.name),
    content,
    watching: awaitsPayment(visit),
  };
}
