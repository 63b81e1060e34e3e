// The parts of the payer's page that lead into a UPI app.
import { renderSVG } from 'uqr';
import { UPI_APPS, type UpiForm, type UpiRequest } from '../../../domain/upi';
import { Html, markup, type Part } from './html';
import type { Texts } from './texts/texts';

export const formButton = (form: string, label: string): Html =>
  markup`<button class="plain" name="form" value="${form}">${label}</button>`;

export function appPicker(action: string, fields?: Part): Html {
  const buttons = Object.entries(UPI_APPS).map(([app, name]) => formButton(app, name));
  return markup`<form class="apps" method="post" action="${action}">${fields}${buttons}</form>`;
}

type Opened = Record<keyof Omit<UpiRequest, 'expiresAt'>, string | null> & { expiresAt: Date };

function doorway({ uri, qrImage }: Opened, form: UpiForm, texts: Texts): Html {
  const scanHint = markup`<p>${texts.scanHint}</p>`;
  if (uri === null) return markup`<img src="${qrImage}" alt="${texts.qr}">${scanHint}`;
  if (form === 'qr') {
    const code = new Html(renderSVG(uri, { border: 4 }));
    return markup`<div role="img" aria-label="${texts.qr}">${code}</div>${scanHint}`;
  }
  const label = form === 'intent' ? texts.openApp : texts.openNamed(UPI_APPS[form]);
  return markup`<a class="button" href="${uri}">${label}</a><p>${texts.openHint}</p>`;
}

export function wayIn(request: Opened, form: UpiForm, texts: Texts): Html {
  return markup`${doorway(request, form, texts)}
<p class="small">${texts.lasts(texts.time(request.expiresAt))}</p>`;
}
