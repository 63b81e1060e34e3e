// What the pages share.
import { type Html, markup, type Part } from './html';
import type { ListName, Visit } from './visit';

const FIRST_ROWS = 6;
/** Keeps the page small however long the mandate is. */
const MORE_ROWS = 60;

export type Fact = [name: string, value: Part];

/** Leaves out a fact that has no value. */
export function facts(all: Fact[]): Html {
  const known = all.filter(([, value]) => value);
  const lines = known.map(([name, value]) => markup`<div><dt>${name}</dt><dd>${value}</dd></div>`);
  return markup`<dl class="card">${lines}</dl>`;
}

export function note(tone: 'good' | 'wait' | 'bad', text: Part): Html {
  return markup`<p class="note ${tone}" role="${tone === 'bad' ? 'alert' : 'status'}">${text}</p>`;
}

export function folded(title: string, content: Html): Html {
  return markup`<details class="card"><summary>${title}</summary>${content}</details>`;
}

export function addressOf({ link, language }: Visit, rest = ''): string {
  return `${link.path}${rest}?lang=${language}`;
}

/** One stretch of a list, with links to those before and after it. */
export function pagedList<Item>(
  visit: Visit,
  list: { name: ListName; title: string; items: Item[] },
  row: (item: Item) => Html,
): Part {
  const { name, title, items } = list;
  if (items.length === 0) return null;
  const from = visit.startOf(name) < items.length ? visit.startOf(name) : 0;
  const to = from + (from === 0 ? FIRST_ROWS : MORE_ROWS);
  const link = (start: number, label: string): Html =>
    markup`<li><a class="more" href="${addressOf(visit)}&amp;${name}=${String(start)}#${name}">${label}</a></li>`;
  const before = from > MORE_ROWS ? from - MORE_ROWS : 0;
  return markup`<section id="${name}"><h2>${title}</h2><ul class="card">
${from > 0 && link(before, visit.texts.showBefore)}
${items.slice(from, to).map((item) => markup`<li>${row(item)}</li>`)}
${to < items.length && link(to, visit.texts.showMore(items.length - to))}</ul></section>`;
}

export function collectedBy({ link, texts }: Visit): Html {
  const { name, mobile } = link.business;
  const digits = mobile.slice(-10);
  const shown = `${digits.slice(0, 5)} ${digits.slice(5)}`;
  return markup`<section><h2>${texts.collectedBy}</h2><div class="card stack">
<p><b><bdi>${name}</bdi></b></p>
<a class="button plain" href="tel:+91${digits}">${texts.call(shown)}</a>
<p class="small">${texts.neverSharePin}</p></div></section>`;
}

export function wayOn({ successorPath, texts, language }: Visit): Part {
  return (
    successorPath &&
    markup`<section class="card"><p>${texts.hasSuccessor}</p>
<a class="button" href="${successorPath}?lang=${language}">${texts.openSuccessor}</a></section>`
  );
}

/** Each button is one of the sandbox's events, with its label. */
export function sandboxButtons(
  { sandbox, texts, book }: Visit,
  buttons: Record<string, string>,
): Part {
  const mandateRef = book.mandate.providerMandateRef;
  const button = ([type, label]: [string, string]): Html =>
    markup`<button class="plain" data-type="${type}" data-provider-ref="${mandateRef}">${label}</button>`;
  return (
    sandbox &&
    markup`<div class="note wait">${texts.sandbox} ${texts.sandboxHint}
<div>${Object.entries(buttons).map(button)}</div></div>`
  );
}
