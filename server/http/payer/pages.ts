import { renderSVG } from 'uqr';
import type { MandateState } from '../../../domain/book/book';
import { type Day, startOfDay } from '../../../domain/calendar';
import { formatRupees, SET_UP_CHARGE_PAISE, UPI_PIN_THRESHOLD_PAISE } from '../../../domain/money';
import { lastPeriodStart } from '../../../domain/schedule';
import type { Language } from '../../../domain/vocabulary';
import type { ApprovalRequest } from '../../providers/rail';
import { framed } from './frame';
import { Html, markup } from './html';
import type { Offer } from './offer';
import { type Hitch, type Notice, TEXTS, type Texts } from './texts';

export type Tap = { hitch: Hitch } | { request: ApprovalRequest; form: 'qr' | 'intent' };

interface Setting {
  language: Language;
  sandbox: boolean;
}

function inIndia(instant: Date, language: Language, style: Intl.DateTimeFormatOptions): string {
  return instant.toLocaleString(`${language}-IN`, { timeZone: 'Asia/Kolkata', ...style });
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

function freshRequest(tap: Extract<Tap, { form: string }>, language: Language): Html {
  const texts = TEXTS[language];
  const { uri, expiresAt } = tap.request;
  const wayIn =
    tap.form === 'qr'
      ? markup`<div role="img" aria-label="${texts.qr}">${new Html(renderSVG(uri, { border: 4 }))}</div>
<p>${texts.scanHint}</p>`
      : markup`<a class="button" href="${uri}">${texts.openApp}</a><p>${texts.openHint}</p>`;
  const useQr = markup`<button class="plain" name="form" value="qr">${texts.useQr}</button>`;
  return markup`<section class="card centred">${wayIn}
<p class="small">${texts.lasts(inIndia(expiresAt, language, { timeStyle: 'short' }))}</p>
<form method="post">
<button class="plain" name="form" value="${tap.form}">${texts.again}</button>
${tap.form === 'intent' && useQr}
</form></section>`;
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
  { language, sandbox, tap }: Setting & { tap?: Tap },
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
${!request && markup`<form method="post"><button>${texts.approve}</button></form>`}`;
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
