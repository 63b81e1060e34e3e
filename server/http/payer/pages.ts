import type { MandateState } from '../../../domain/book/book';
import { type Day, startOfDay } from '../../../domain/calendar';
import { formatRupees, SET_UP_CHARGE_PAISE, UPI_PIN_THRESHOLD_PAISE } from '../../../domain/money';
import { lastPeriodStart } from '../../../domain/schedule';
import type { Language } from '../../../domain/vocabulary';
import { framed } from './frame';
import { type Html, markup } from './html';
import type { Offer } from './offer';
import { type Hitch, inIndia, type Notice, TEXTS, type Texts } from './texts';
import { appPicker, freshRequest, type OpenedRequest } from './upi-request';

export type Tap = { hitch: Hitch } | OpenedRequest;

interface Setting {
  language: Language;
  sandbox: boolean;
}

function terms(mandate: MandateState, language: Language): Html {
  const texts = TEXTS[language];
  const date = (day: Day): string => inIndia(startOfDay(day), language, { dateStyle: 'long' });
  const { amountPaise, periodCount, startDate } = mandate;
  const rows = [[texts.reason, mandate.label ?? texts.purpose[mandate.purpose]]];
  if (mandate.amountType === 'variable_max') {
    rows.push([texts.mostPayments, String(periodCount)], [texts.starts, date(startDate)]);
  } else if (periodCount === 1) {
    rows.push([texts.paymentDate, date(startDate)]);
  } else {
    rows.push(
      [texts.payments, String(periodCount)],
      [texts.firstPayment, date(startDate)],
      [texts.lastPayment, date(lastPeriodStart(mandate))],
      [texts.total, formatRupees(amountPaise * periodCount)],
    );
  }
  rows.push([texts.validUntil, date(mandate.validUntil)]);
  const lines = rows.map(([name, value]) => markup`<div><dt>${name}</dt><dd>${value}</dd></div>`);
  return markup`<dl class="card">${lines}</dl>`;
}

function sandboxButtons(texts: Texts, mandateRef: string): Html {
  const button = (type: string, label: string): Html =>
    markup`<button class="plain" data-type="${type}" data-provider-ref="${mandateRef}">${label}</button>`;
  return markup`<section class="note wait">${texts.sandbox} ${texts.sandboxHint}
<div>${button('authorised', texts.sandboxApprove)}${button('declined', texts.sandboxDecline)}</div>
</section>`;
}

export function offerPage(
  { mandate, businessName }: Offer,
  { language, sandbox, tap, picksApp }: Setting & { tap?: Tap; picksApp: boolean },
): string {
  const texts = TEXTS[language];
  const { amountPaise, amountType, frequency, providerMandateRef } = mandate;
  const request = tap && 'request' in tap && freshRequest(tap, language);
  const pinNote =
    amountPaise > UPI_PIN_THRESHOLD_PAISE && texts.pin(formatRupees(UPI_PIN_THRESHOLD_PAISE));
  const content = markup`
<section class="panel"><h1><bdi>${businessName}</bdi></h1><p>${texts.asks}</p>
<p>${amountType === 'variable_max' && texts.upTo} <strong>${formatRupees(amountPaise)}</strong>
${texts.frequency[frequency]}</p></section>
${tap && 'hitch' in tap && markup`<p class="note bad" role="alert">${texts.hitch[tap.hitch]}</p>`}
${sandbox && sandboxButtons(texts, providerMandateRef ?? '')}
${request}
${terms(mandate, language)}
<p class="small">${texts.check(formatRupees(SET_UP_CHARGE_PAISE))} ${texts.rights} ${pinNote}</p>
${mandate.providerLink !== null && markup`<a class="button" href="${mandate.providerLink}">${texts.atBank}</a>`}
${picksApp && appPicker(texts)}
${!mandate.providerLink && !picksApp && !request && markup`<form method="post"><button>${texts.approve}</button></form>`}`;
  return framed({ language, title: texts.title, content, watching: true });
}

/** Leaves out the terms, since a link may be passed on long after it has done its job. */
export function noticePage(
  notice: Notice,
  { language, sandbox }: Setting,
  businessName?: string,
): string {
  const [title, advice] = TEXTS[language].notice[notice];
  const [tone, sign] = notice === 'approved' ? ['good', '✓'] : ['wait', '!'];
  const content = markup`<section class="card centred">
<p class="mark ${tone}" aria-hidden="true">${sign}</p>
<h1>${title}</h1>
${businessName && markup`<p><strong><bdi>${businessName}</bdi></strong></p>`}
<p>${advice}</p></section>
${sandbox && markup`<p class="note wait">${TEXTS[language].sandbox}</p>`}`;
  return framed({ language, title, content, watching: false });
}
