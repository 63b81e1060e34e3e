import type { FailureReason } from '../../../domain/vocabulary';
import { scrub } from '../redact';
import { saysPayerRefused } from '../webhook-parts';

/** `undecided`: money may have moved all the same, so the debit must not become retryable. */
type Reading = FailureReason | 'undecided';

const UPI_CODES: [Reading, string[]][] = [
  ['insufficient_funds', ['Z9', 'IE']],
  ['bank_unavailable', ['XY', 'XT', 'IR']],
  ['limit_exceeded', ['Z7', 'ZU', 'Z8']],
  // QA and VT are the payer's own pause, which they can lift.
  ['payer_declined', ['ZA', 'ZM', 'Z6', 'U69', 'QA', 'VT']],
  ['account_closed', ['XH']],
  ['mandate_inactive', ['VA', 'QC', 'QD', 'VU']],
  // A frozen or dormant account can be revived; the rest are faults in the request.
  ['other', ['YE', 'ZX', 'B1', '59', 'VI', 'QR', 'VD', 'QH', 'VF']],
  // Timed out, "deemed" or already paid.
  ['undecided', ['UP', 'U09', '01', 'RB', 'QB', 'VE']],
];

const BY_UPI_CODE = new Map(
  UPI_CODES.flatMap(([reading, codes]) => codes.map((code) => [code, reading] as const)),
);

/** Adyen's own words, for when the bank's code is missing, unknown or the catch-all U30. */
const BY_REASON = new Map<string, Reading>([
  ['not enough balance', 'insufficient_funds'],
  ['issuer unavailable', 'bank_unavailable'],
  ['acquirer error', 'undecided'],
  ['withdrawal amount exceeded', 'limit_exceeded'],
  ['withdrawal count exceeded', 'limit_exceeded'],
  ['shopper cancelled', 'payer_declined'],
  ['invalid pin', 'payer_declined'],
  ['pin tries exceeded', 'payer_declined'],
  ['revocation of auth', 'mandate_inactive'],
  ['token revoked', 'mandate_inactive'],
]);

/** The request reached somebody who gave no answer, or it is still on its way. */
const NO_ANSWER = /timed? ?out|deemed|pending|initiated|in progress|no response/i;

export interface BankRefusal {
  reading: Reading;
  detail: string;
  /** `stated`: the bank says that the payer said no. `implied`: only Adyen's own wording does. */
  payersNo: 'stated' | 'implied' | null;
}

function payersNoIn(code: string, adyenText: string, bankText: string): BankRefusal['payersNo'] {
  if (code === 'ZA' || saysPayerRefused(bankText)) return 'stated';
  const hasOtherCause =
    BY_UPI_CODE.has(code) ||
    NO_ANSWER.test(bankText) ||
    /expir|pin\b|balance|funds/i.test(bankText);
  return saysPayerRefused(adyenText) && !hasOtherCause ? 'implied' : null;
}

export function readRefusal(reason: unknown, raw: unknown): BankRefusal {
  const [adyenText = '', bankText = ''] = [reason, raw].map((text) =>
    typeof text === 'string' && text !== 'null' ? text.trim() : '',
  );
  const said = [adyenText, bankText].filter(Boolean).join(': ');
  // Autopay's codes can also be the acquirer's own, such as MD200, of which no list is published.
  const code = /^[A-Z0-9]{2,5}(?=\s*(:|-|$))/.exec(bankText)?.[0] ?? '';
  const byWords = NO_ANSWER.test(said) ? 'undecided' : BY_REASON.get(adyenText.toLowerCase());
  return {
    reading: BY_UPI_CODE.get(code) ?? byWords ?? 'other',
    detail: scrub(said || 'Refused'),
    payersNo: payersNoIn(code, adyenText, bankText),
  };
}
