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
    /** The payer or their bank said no. A request that merely timed out is `ignored`. */
    | { kind: 'declined'; detail: string }
    | { kind: 'revoked'; token: string }
    /** The payer has not had the set-up charge back. */
    | { kind: 'refund_failed'; detail: string }
  );

/** At least one of the two names the attempt. */
interface AttemptNames {
  attemptRef: string | null;
  paymentRef: string | null;
}

export type PaymentEvent = AttemptNames & (PaymentResult | { kind: 'chargeback'; detail: string });

export type KycEvent = { kind: 'kyc'; verdict: 'approved' | 'rejected'; detail: string | null };

/** What a provider tells us, in our own words. It is stored as JSON, so `at` is ISO 8601 text. */
export type RailEvent = {
  /** The merchant's account at the provider, where the event names it. */
  account: string | null;
  /** The event's own time. */
  at: string;
} & (MandateEvent | PaymentEvent | KycEvent | { kind: 'ignored' });
