import type { FailureReason } from './vocabulary';

/** Ids that an adapter needs again later. Nothing else reads them. */
export type RailDetails = Record<string, string>;

export type PaymentResult =
  | { kind: 'succeeded'; paymentRef: string | null; amountPaise: number }
  | { kind: 'failed'; paymentRef: string | null; reason: FailureReason; detail: string };

/** At least one of the two names the mandate. */
interface MandateNames {
  mandateRef: string | null;
  token: string | null;
}

export type MandateEvent = MandateNames &
  (
    | { kind: 'approved'; token: string; details?: RailDetails }
    /** The payer has done their part, and the bank is deciding. */
    | { kind: 'payer_finished'; mandateRef: string; token: string; details?: RailDetails }
    /** A final no. A try that failed or timed out is `ignored`, as the payer can try again. */
    | { kind: 'declined'; detail: string; byBank?: boolean }
    | { kind: 'revoked'; token: string }
    /** The payer has not had the set-up charge back. */
    | { kind: 'refund_failed'; detail: string }
  );

/** At least one of the two names the attempt. */
interface AttemptNames {
  attemptRef: string | null;
  paymentRef: string | null;
}

export interface Chargeback {
  /** The same in every event about one chargeback, and another for a second one on the payment. */
  chargebackRef: string;
  amountPaise: number;
  detail: string;
  /** The payer's bank has reopened a dispute that the merchant had won. */
  isSecond?: boolean;
}

export type PaymentEvent = AttemptNames &
  (PaymentResult | ({ kind: 'chargeback' | 'chargeback_won' } & Chargeback));

/** A bank can send a refund back, so `not_refunded` may follow `refunded`. It is the last word. */
export type RefundResult = { kind: 'refunded' } | { kind: 'not_refunded'; detail: string };

export type RefundEvent = RefundResult & {
  refundId: string;
  amountPaise: number;
  /** Only from the provider's listing, where the books may lack the refund. */
  refundOf?: string;
};

/** What became of a one-off payment that the payer asked for on their page. */
export type LinkPaymentEvent = { payRequestId: string; paymentRef: string } & (
  | { kind: 'link_paid'; amountPaise: number }
  | { kind: 'link_failed'; detail: string }
  | ({ kind: 'link_charged_back' | 'link_chargeback_won' } & Chargeback)
);

export type KycEvent = { kind: 'kyc'; verdict: 'approved' | 'rejected'; detail: string | null };

/** What a provider tells us, in our own words. It is stored as JSON, so `at` is ISO 8601 text. */
export type RailEvent = {
  /** The merchant's account at the provider, where the event names it. */
  account: string | null;
  /** The event's own time. */
  at: string;
} & (MandateEvent | PaymentEvent | RefundEvent | LinkPaymentEvent | KycEvent | { kind: 'ignored' });

export const isAboutDispute = (event: RailEvent): event is RailEvent & Chargeback =>
  ['chargeback', 'chargeback_won', 'link_charged_back', 'link_chargeback_won'].includes(event.kind);

export const isWin = ({ kind }: Pick<RailEvent, 'kind'>): boolean =>
  kind === 'chargeback_won' || kind === 'link_chargeback_won';
