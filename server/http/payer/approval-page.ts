import { dayOf } from '../../../domain/calendar';
import { needsPin } from '../../../domain/instalments';
import { formatRupees, SET_UP_CHARGE_PAISE, UPI_PIN_THRESHOLD_PAISE } from '../../../domain/money';
import type { Page } from './frame';
import { type Html, markup, type Part } from './html';
import { addressOf, collectedBy, note, sandboxButtons } from './parts';
import { paymentsList } from './receipts';
import { duesList, termsFacts } from './terms';
import { appPicker, formButton, wayIn } from './upi-request';
import type { Visit } from './visit';

function headline({ book: { mandate }, link, texts }: Visit): Html {
  const { amountPaise, maxAmountPaise, amountType, frequency, rail } = mandate;
  const hasRoom = maxAmountPaise > amountPaise;
  return markup`<section class="panel"><h1><bdi>${link.business.name}</bdi></h1>
<p>${texts.asks(texts.rail[rail])}</p>
<p class="figure">${amountType === 'variable_max' && texts.upTo} <strong>${formatRupees(amountPaise)}</strong>
${texts.frequency[frequency]}</p>
${hasRoom && markup`<p>${texts.room(formatRupees(maxAmountPaise))}</p>`}</section>`;
}

function beforeApproving({ book: { mandate }, texts }: Visit): Html {
  const { approveBy, takesOverPaise } = mandate;
  const deadline =
    approveBy && texts.approveBy(texts.date(dayOf(approveBy)), texts.time(approveBy));
  return markup`<p>${deadline} ${takesOverPaise > 0 && texts.takesOver}</p>`;
}

function smallPrint({ book: { mandate }, texts }: Visit): Html {
  const isUpi = mandate.rail === 'upi';
  const asksPin = needsPin(mandate.rail, mandate.maxAmountPaise);
  return markup`<p class="small">${isUpi && texts.check(formatRupees(SET_UP_CHARGE_PAISE))}
${texts.limits} ${asksPin && texts.pin(formatRupees(UPI_PIN_THRESHOLD_PAISE))}
${texts.howToStop[mandate.rail]}</p>`;
}

function freshRequest(visit: Visit): Part {
  const { approval, form, texts } = visit;
  return (
    approval &&
    markup`<section class="card centred">${wayIn(approval, form, texts)}
<form method="post" action="${addressOf(visit)}">${formButton(form, texts.again)}
${form !== 'qr' && formButton('qr', texts.useQr)}</form></section>`
  );
}

function wayToApprove(visit: Visit): Part {
  const { book, texts, picksApp, approval } = visit;
  const { providerLink } = book.mandate;
  if (providerLink) {
    return markup`<div class="sticky"><a class="button" href="${providerLink}">${texts.atBank}</a></div>`;
  }
  if (picksApp) {
    return markup`<section id="apps" class="card centred"><h2>${texts.pickApp}</h2>${appPicker(addressOf(visit))}</section>`;
  }
  return (
    !approval &&
    markup`<form class="sticky" method="post" action="${addressOf(visit)}"><button>${texts.approve}</button></form>`
  );
}

export function approvalPage(visit: Visit): Page {
  const { texts, hitch, link, book } = visit;
  const waits = link.state === 'waiting';
  const answers = { authorised: texts.sandboxApprove, declined: texts.sandboxDecline };
  const picksApp = visit.picksApp && !book.mandate.providerLink;
  const content = markup`${headline(visit)}
${hitch && note('bad', texts.hitch[hitch])}
${waits ? sandboxButtons(visit, answers) : note('wait', texts.bankDeciding)}
${freshRequest(visit)}
${waits && beforeApproving(visit)}
${waits && picksApp && !visit.approval && markup`<a class="button" href="#apps">${texts.pickApp}</a>`}
${termsFacts(visit)}
${smallPrint(visit)}
${waits && picksApp && wayToApprove(visit)}
${duesList(visit, texts.schedule)}
${paymentsList(visit)}
${collectedBy(visit)}
${waits && !picksApp && wayToApprove(visit)}`;
  return { title: texts.approveTitle(texts.rail[book.mandate.rail]), content, watching: true };
}
