// Pay now on the passbook: its buttons, the request that is open, and what came of the last one.
import {
  forgetBefore,
  isPayable,
  mayStillBePaid,
  payableNow,
  type PayChoice,
  type PayRequest,
  servesForm,
} from '../../../domain/book/pay-requests';
import { formatRupees, MAX_DEBIT_PAISE, sumPaise } from '../../../domain/money';
import { type Html, markup, type Part } from './html';
import { addressOf, note, sandboxButtons } from './parts';
import { appPicker, formButton, wayIn } from './upi-request';
import type { Visit } from './visit';

const choiceField = (choice: PayChoice): Html =>
  markup`<input type="hidden" name="what" value="${choice}">`;

function currentRequest({ book, payRequestId }: Visit): PayRequest | undefined {
  const recent = book.payRequests.filter(
    ({ state, expiresAt }) => state !== 'dropped' && expiresAt > forgetBefore(book.now),
  );
  return recent.find(({ id }) => id === payRequestId) ?? recent.at(-1);
}

export function awaitsPayment({ book }: Visit): boolean {
  return book.payRequests.some((request) => mayStillBePaid(request, book.now));
}

function payButton(visit: Visit, choice: PayChoice, label: string, look: string): Html {
  const action = addressOf(visit, '/pay');
  if (!visit.picksApp) {
    return markup`<form method="post" action="${action}">${choiceField(choice)}<button class="${look}">${label}</button></form>`;
  }
  return markup`<details><summary class="button ${look}">${label}</summary>${appPicker(action, choiceField(choice))}</details>`;
}

function openRequest(visit: Visit, request: PayRequest, choice: PayChoice | undefined): Html {
  const { texts, link } = visit;
  const form = servesForm(request, visit.form) ? visit.form : request.form;
  const action = addressOf(visit, '/pay');
  const otherWays =
    choice &&
    markup`${form !== 'qr' && markup`<form method="post" action="${action}">${choiceField(choice)}${formButton('qr', texts.useQr)}</form>`}
${visit.picksApp && payButton(visit, choice, texts.otherApp, 'plain')}`;
  return markup`<section class="card centred">
<p><strong>${formatRupees(sumPaise(request.shares))}</strong><br>${texts.payingTo} <bdi>${link.business.name}</bdi></p>
${wayIn(request, form, texts)}${otherWays}</section>
${sandboxButtons(visit, { paid_by_link: texts.sandboxPay, link_failed: texts.sandboxFail })}`;
}

function outcome({ texts }: Visit, request: PayRequest): Part {
  if (request.state === 'paid')
    return note('good', texts.received(formatRupees(request.paidPaise)));
  if (request.state === 'failed') return note('bad', texts.payFailed);
  return request.state === 'open' && note('wait', texts.awaitingResult);
}

export function paySection(visit: Visit, owed: Record<PayChoice, number>): Part {
  const { book, texts } = visit;
  if (!visit.takesPayments) return null;
  const overduePaise = sumPaise(payableNow(book, 'overdue'));
  const allPaise = sumPaise(payableNow(book, 'all'));
  const request = currentRequest(visit);
  const open = request?.state === 'open' && isPayable(book, request) ? request : undefined;
  const openPaise = open && sumPaise(open.shares);
  const openChoice = (openPaise === overduePaise && 'overdue') || (openPaise === allPaise && 'all');

  const allLabel = allPaise === owed.all ? texts.payAll : texts.payAhead;
  const offersOverdue = overduePaise > 0 && overduePaise !== openPaise;
  const offersAll = allPaise > overduePaise && allPaise !== openPaise;
  const isCapped = allPaise === MAX_DEBIT_PAISE.upi && owed.all > allPaise;
  const leavesSomeOut = !book.hold && overduePaise < Math.min(owed.overdue, MAX_DEBIT_PAISE.upi);
  const hints = [
    isCapped && texts.upiLimit(formatRupees(MAX_DEBIT_PAISE.upi)),
    leavesSomeOut && texts.leftOut,
    offersOverdue && book.mandate.status === 'active' && texts.notTakenTwice,
  ].filter(Boolean);

  return markup`${open ? openRequest(visit, open, openChoice || undefined) : request && outcome(visit, request)}
${offersOverdue && payButton(visit, 'overdue', texts.payNow(formatRupees(overduePaise)), open ? 'plain' : '')}
${offersAll && payButton(visit, 'all', allLabel(formatRupees(allPaise)), 'plain')}
${hints.length > 0 && markup`<p class="small">${hints.join(' ')}</p>`}`;
}
