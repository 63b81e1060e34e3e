import { createHash } from 'node:crypto';
import type { LinkSummary } from './razorpay/registration';

const STYLE = `
:root { color-scheme: light dark; --ground: #f2f4f7; --card: #fff; --ink: #14202e; --soft: #4d5b6b;
  --line: #d5dbe3; --action: #17407a; --on-action: #fff; }
@media (prefers-color-scheme: dark) { :root { --ground: #0f151d; --card: #1a232f; --ink: #eef2f7;
  --soft: #a9b6c5; --line: #334153; --action: #9cc2ff; --on-action: #0b1b33; } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--ground); color: var(--ink); font: 1rem/1.45 system-ui, sans-serif;
  overflow-wrap: anywhere; }
header { padding: 0.75rem 1rem; background: #ffe08a; color: #3d2c00; text-align: center; }
main { max-width: 28rem; margin: 0 auto; padding: 1.25rem 1rem 2rem; }
h1 { margin: 0 0 0.25rem; font-size: 1.375rem; }
p { margin: 0; color: var(--soft); }
section { margin: 1.25rem 0; padding: 1rem; border: 1px solid var(--line); border-radius: 0.5rem;
  background: var(--card); }
.amount { color: var(--ink); font-size: 2rem; font-weight: 700; font-variant-numeric: tabular-nums; }
dl { margin: 0; }
dt { margin-top: 0.75rem; color: var(--soft); font-size: 0.875rem; }
dd { margin: 0; }
form { display: grid; gap: 0.75rem; }
button { min-height: 3rem; border: 2px solid var(--action); border-radius: 0.5rem; background: none;
  color: var(--action); font: inherit; font-weight: 600; cursor: pointer; }
button:first-child { background: var(--action); color: var(--on-action); }
button:active { opacity: 0.75; }
`;

const STYLE_HASH = createHash('sha256').update(STYLE).digest('base64');

export const BANK_PAGE_POLICY = `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`;

const ASK_AGAIN = 'Ask the business for a new link.';

const WORDS: Record<LinkSummary['state'] | 'unknown', [title: string, advice: string]> = {
  issued: ['Approve this eNACH mandate?', 'Approving takes no money now.'],
  pending: ['Waiting for the bank', 'Your part is done. You can close this page.'],
  active: ['Mandate approved', 'You can close this page.'],
  rejected: ['Mandate declined', 'Nothing will be debited.'],
  revoked: ['Mandate revoked', 'Nothing more will be debited.'],
  cancelled: ['Mandate cancelled', 'The business ended it. Nothing more will be debited.'],
  expired: ['This link has expired', ASK_AGAIN],
  unknown: ['This link is not known', ASK_AGAIN],
};

const FORM = `<form method="post">
<button name="decision" value="authorised">Approve</button>
<button name="decision" value="declined">Decline</button>
</form>`;

function escapeHtml(text: string): string {
  return text.replaceAll(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function terms(link: LinkSummary): string {
  const cap = (link.capPaise / 100).toLocaleString('en-IN', { style: 'currency', currency: 'INR' });
  const until = new Date(link.endsAt).toLocaleDateString('en-IN', {
    dateStyle: 'medium',
    timeZone: 'Asia/Kolkata',
  });
  const rows = Object.entries({
    'Collected by': link.business,
    'Account holder': link.payer,
    For: link.description,
    'Valid until': until,
  }).map(([label, value]) => (value ? `<dt>${label}</dt><dd>${escapeHtml(value)}</dd>` : ''));
  return `<section><p>Each debit is at most</p><p class="amount">${cap}</p><dl>${rows.join('')}</dl></section>`;
}

export function bankPage(link: LinkSummary | null): string {
  const [title, advice] = WORDS[link?.state ?? 'unknown'];
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sandbox bank: ${title}</title>
<style>${STYLE}</style>
</head>
<body>
<header><strong>Sandbox bank.</strong> No real money moves.</header>
<main>
<h1>${title}</h1>
<p>${advice}</p>
${link ? terms(link) : ''}
${link?.state === 'issued' ? FORM : ''}
</main>
</body>
</html>`;
}
