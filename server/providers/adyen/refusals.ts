import type { FailureReason } from '../../../domain/vocabulary';
import { scrub } from '../redact';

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

/** Adyen's own words, for when the bank's code is missing or is the catch-all U30. */
const BY_REASON = new Map<string, Reading>([
  ['not enough balance', 'insufficient_funds'],
  ['issuer unavailable', 'bank_unavailable'],
  ['acquirer error', 'bank_unavailable'],
  ['withdrawal amount exceeded', 'limit_exceeded'],
  ['withdrawal count exceeded', 'limit_exceeded'],
  ['shopper cancelled', 'payer_declined'],
  ['invalid pin', 'payer_declined'],
  ['pin tries exceeded', 'payer_declined'],
  ['revocation of auth', 'mandate_inactive'],
  ['token revoked', 'mandate_inactive'],
]);

export interface Refusal {
  reading: Reading;
  detail: string;
  /** Nobody said no: the request ran out, or the bank did not answer. */
  unanswered: boolean;
}

export function readRefusal(reason: unknown, raw: unknown): Refusal {
  const [adyenText = '', bankText = ''] = [reason, raw].map((text) =>
    typeof text === 'string' && text !== 'null' ? text.trim() : '',
  );
  const code = /^[A-Z0-9]{2,3}(?=\s*(:|-|$))/.exec(bankText)?.[0] ?? '';
  const reading = BY_UPI_CODE.get(code) ?? BY_REASON.get(adyenText.toLowerCase()) ?? 'other';
  const detail = scrub([adyenText, bankText].filter(Boolean).join(': ') || 'Refused');
  const unanswered =
    code === 'U69' ||
    reading === 'undecided' ||
    reading === 'bank_unavailable' ||
    /expired|timed? ?out/i.test(detail);
  return { reading, detail, unanswered };
}
