// The parts of the payer's page that lead into a UPI app.
import { renderSVG } from 'uqr';
import { UPI_APPS, type UpiForm, type UpiRequest } from '../../../domain/upi';
import type { Language } from '../../../domain/vocabulary';
import { Html, markup } from './html';
import { inIndia, TEXTS, type Texts } from './texts';

export interface OpenedRequest {
  request: UpiRequest;
  form: UpiForm;
}

const formButton = (form: string, label: string): Html =>
  markup`<button class="plain" name="form" value="${form}">${label}</button>`;

export function appPicker(texts: Texts): Html {
  const buttons = Object.entries(UPI_APPS).map(([app, name]) => formButton(app, name));
  return markup`<section class="card centred"><h2>${texts.pickApp}</h2>
<form class="apps" method="post">${buttons}</form></section>`;
}

function wayIn({ request, form }: OpenedRequest, texts: Texts): Html {
  const { uri, qrImage } = request;
  const scanHint = markup`<p>${texts.scanHint}</p>`;
  if (uri === null) return markup`<img src="${qrImage}" alt="${texts.qr}">${scanHint}`;
  if (form === 'qr') {
    const code = new Html(renderSVG(uri, { border: 4 }));
    return markup`<div role="img" aria-label="${texts.qr}">${code}</div>${scanHint}`;
  }
  const [label, hint] =
    form === 'intent'
      ? [texts.openApp, texts.openHint]
      : [texts.openNamed(UPI_APPS[form]), texts.namedHint];
  return markup`<a class="button" href="${uri}">${label}</a><p>${hint}</p>`;
}

export function freshRequest(opened: OpenedRequest, language: Language): Html {
  const texts = TEXTS[language];
  const until = inIndia(opened.request.expiresAt, language, { timeStyle: 'short' });
  return markup`<section class="card centred">${wayIn(opened, texts)}
<p class="small">${texts.lasts(until)}</p>
<form method="post">
${formButton(opened.form, texts.again)}
${opened.form !== 'qr' && formButton('qr', texts.useQr)}
</form></section>`;
}
