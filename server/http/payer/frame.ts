import { createHash } from 'node:crypto';
import type { Language } from '../../../domain/vocabulary';
import { Html, markup } from './html';
import { STYLE } from './style';
import { TEXTS } from './texts/texts';

// Draws the page again when its stamp changes, and works the sandbox's buttons.
const SCRIPT = `
const main = () => document.querySelector('main');
const { path } = main().dataset;
const address = path + location.search;
history.replaceState(null, '', address + location.hash);
const check = async () => {
  if (document.hidden) return;
  const stamp = (await fetch(path + '/state')).headers.get('x-stamp');
  if (!stamp || stamp === main().dataset.stamp) return;
  const answer = await fetch(address);
  const page = new DOMParser().parseFromString(await answer.text(), 'text/html');
  if (!answer.ok || page.querySelector('main').dataset.stamp === main().dataset.stamp) return;
  document.title = page.title;
  main().replaceWith(page.querySelector('main'));
  main().focus({ preventScroll: true });
  scrollTo(0, 0);
};
const look = () => check().catch(() => null);
setInterval(() => main().dataset.watching && look(), 3000);
document.addEventListener('visibilitychange', look);
document.addEventListener('click', async ({ target }) => {
  if (!target.dataset.type) return;
  target.disabled = true;
  const headers = { 'content-type': 'application/json' };
  const body = JSON.stringify(target.dataset);
  await fetch('/test/events', { method: 'POST', headers, body }).catch(() => null);
  await look();
  target.disabled = false;
});`;

const MARK = markup`<svg aria-hidden="true" viewBox="0 0 100 100" fill="none" stroke="#fff" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"><path d="M92 50A42 42 0 1 1 79.7 20.3L86 27M86.5 13.5V27.5H72.5M36 32H63M36 43.5H63M41 32H44.5A11.5 11.5 0 0 1 44.5 55H37L55 72"/></svg>`;

const allow = (source: string): string =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'x-robots-tag': 'noindex, nofollow',
  'content-security-policy':
    `default-src 'none'; style-src ${allow(STYLE)}; script-src ${allow(SCRIPT)}; img-src data:; ` +
    "connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
};

export interface Page {
  title: string;
  content: Html;
  /** An answer from the payer's app or bank is expected at any moment. */
  watching?: boolean;
}

/** A page that belongs to no link has no script. */
export function framed(
  page: Page,
  language: Language,
  link?: { path: string; stamp: string },
): string {
  const other = language === 'en' ? 'hi' : 'en';
  const live =
    link &&
    markup` tabindex="-1" data-path="${link.path}" data-stamp="${link.stamp}" data-watching="${page.watching && 'yes'}"`;
  return markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title>${page.title}</title>
<link rel="icon" href="data:,">
<style>${new Html(STYLE)}</style>
</head>
<body>
<header>${MARK} ${TEXTS[language].rail.upi} <a href="?lang=${other}" lang="${other}">${TEXTS[other].ownName}</a></header>
<main${live}>${page.content}</main>
${link && markup`<script>${new Html(SCRIPT)}</script>`}
</body>
</html>`.markup;
}
