import { createHash } from 'node:crypto';
import type { Language } from '../../../domain/vocabulary';
import { Html, markup } from './html';
import { TEXTS } from './texts';

const STYLE = `
:root{color-scheme:light dark;--brand:#14233F;--on-brand:#FFF;--panel:#14233F;--ground:#F2F4F7;
--card:#FFF;--line:#DDE1E8;--text:#11182A;--quiet:#535D70;--good:#0B6B3A;--good-tint:#E1F3E8;
--wait:#7A4B00;--wait-tint:#FDF0D5;--bad:#B3261E;--bad-tint:#FCE8E6}
@media(prefers-color-scheme:dark){:root{--brand:#B9CCF2;--on-brand:#0C1526;--panel:#1D2F52;
--ground:#0B0F17;--card:#161C28;--line:#2A3242;--text:#EEF1F6;--quiet:#A3ADBF;--good:#7ADBA4;
--good-tint:#12301F;--wait:#F2C56B;--wait-tint:#372A0C;--bad:#FFA79E;--bad-tint:#3D1714}}
*{box-sizing:border-box;margin:0}
body{max-width:480px;margin:auto;padding:0 16px;background:var(--ground);color:var(--text);
font:1rem/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
header{display:flex;justify-content:space-between;align-items:center;color:var(--quiet)}
header a{padding:12px 0 12px 24px;color:var(--brand);font-weight:600}
main,form{display:grid;gap:12px}
h1{font-size:1.25rem}
.panel,.card,.note{border-radius:12px;padding:16px}
.panel{background:var(--panel);color:#FFF}
.panel strong{font-size:2rem}
strong,dd{font-variant-numeric:tabular-nums}
.card{background:var(--card)}
dl.card{padding:4px 16px}
dl div{display:flex;justify-content:space-between;gap:16px;padding:8px 0}
dl div+div{border-top:1px solid var(--line)}
dt{flex:none;color:var(--quiet)}
dd{font-weight:600;text-align:right}
.small{color:var(--quiet);font-size:.875rem}
.centred{display:grid;gap:12px;text-align:center}
.centred svg,.centred img{width:min(100%,240px);margin:auto;border-radius:8px}
.mark{width:64px;margin:16px auto 0;border-radius:50%;font-size:2rem;line-height:64px}
.note{padding:12px 16px;font-size:.875rem}
.note div{display:flex;gap:12px;margin-top:8px}
.good{background:var(--good-tint);color:var(--good)}
.wait{background:var(--wait-tint);color:var(--wait)}
.bad{background:var(--bad-tint);color:var(--bad)}
form{position:sticky;bottom:0;padding:8px 0 16px;background:var(--ground)}
.card form{position:static;padding:0;background:none}
.apps{grid-template-columns:1fr 1fr}
h2{font-size:1rem}
button,.button{display:block;width:100%;min-height:48px;padding:11px;border:1px solid var(--brand);
border-radius:12px;background:var(--brand);color:var(--on-brand);font:600 1rem/1.5 system-ui,sans-serif;
text-decoration:none;cursor:pointer}
button.plain{border-color:currentColor;background:none;color:var(--brand)}
button:active,.button:active,button:disabled{opacity:.7}
main>:last-child:not(form){margin-bottom:16px}`;

// Leaves the page once the mandate stops waiting, and works the sandbox's two buttons.
const SCRIPT = `
const check = async () => {
  if (document.hidden) return;
  const answer = await fetch(location.pathname + '/state').catch(() => null);
  const settled = answer?.ok && (await answer.json()).state !== 'waiting';
  if (settled) location.replace(location.pathname + location.search);
};
setInterval(check, 3000);
document.addEventListener('visibilitychange', check);
for (const button of document.querySelectorAll('[data-type]')) {
  button.onclick = async () => {
    button.disabled = true;
    const headers = { 'content-type': 'application/json' };
    const body = JSON.stringify(button.dataset);
    await fetch('/test/events', { method: 'POST', headers, body }).catch(() => null);
    await check();
    button.disabled = false;
  };
}`;

const allow = (source: string): string =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'x-robots-tag': 'noindex, nofollow',
  'content-security-policy':
    `default-src 'none'; style-src ${allow(STYLE)}; script-src ${allow(SCRIPT)}; img-src data:; ` +
    "connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
};

export function framed(page: {
  language: Language;
  title: string;
  content: Html;
  watching: boolean;
}): string {
  const other = page.language === 'en' ? 'hi' : 'en';
  return markup`<!doctype html>
<html lang="${page.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${page.title}</title>
<link rel="icon" href="data:,">
<style>${new Html(STYLE)}</style>
</head>
<body>
<header>UPI Autopay <a href="?lang=${other}" lang="${other}">${TEXTS[other].ownName}</a></header>
<main>${page.content}</main>
${page.watching && markup`<script>${new Html(SCRIPT)}</script>`}
</body>
</html>`.markup;
}
