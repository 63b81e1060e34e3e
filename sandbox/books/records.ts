// Times are milliseconds on the sandbox's clock. No record holds a PAN, an account number or a
// sign-in code, because the journal lies on the same disk as the server's own data.
import type { FailureName, PaymentResult } from '../failures';

export type Notes = Record<string, string | number>;

export interface Token {
  id: string;
  mandateRef: string;
  account: string;
  /** The Adyen request's UPI type, or Razorpay's `emandate`. */
  method: string;
  customerId: string | null;
  capPaise: number;
  endsAt: number;
  /** `revoked` is the payer's doing, `cancelled` the merchant's, `rejected` the bank's. */
  status: 'pending' | 'active' | 'rejected' | 'revoked' | 'cancelled';
  /** False while its revocation has overtaken the news of its approval. */
  announced: boolean;
  at: number;
}

export interface Notice {
  id: string;
  mandateRef: string;
  amountPaise: number;
  billingDate: string;
  /** Adyen's notices name a token and a sequence number; an SMS has neither. */
  token?: string;
  sequence?: string;
  at: number;
}

export interface Charge {
  paymentRef: string;
  mandateRef: string;
  reference: string | null;
  token: string;
  noticeId: string;
  amountPaise: number;
  status: 'pending' | 'succeeded' | 'failed';
  failure?: FailureName;
  at: number;
}

/** Money that a provider took, by a debit or by a one-off payment. */
export type Taken = Pick<Charge, 'paymentRef' | 'mandateRef' | 'amountPaise' | 'status'>;

/** A one-off UPI payment. It stays pending if the payer never answers. */
export interface LinkPayment extends Taken {
  reference: string;
  account: string;
  shopperReference: string;
  method: string;
  failure?: FailureName;
  at: number;
}

export interface Refund extends Taken {
  id: string;
  /** The caller's own name for it. */
  reference: string | null;
  notes: Notes;
  at: number;
}

export interface Chargeback extends Omit<Taken, 'status'> {
  /** The dispute's own reference. */
  id: string;
  at: number;
  /** When the merchant won it, and had the money back. */
  wonAt?: number;
  /** The won chargeback that this one reopens. */
  reopens?: string;
}

/** An SMS as its reader sees it. */
export interface Message {
  /** Ten digits. */
  to: string;
  text: string;
  at: number;
}

export interface Violation {
  provider: string;
  rule: string;
  call: string;
  detail: string;
  at: number;
}

export interface SetupRequest {
  pspReference: string;
  reference: string;
  shopperReference: string;
  account: string;
  method: string;
  firstChargePaise: number;
  capPaise: number;
  endsAt: number;
  approved: boolean;
}

/** What a repeat under the same idempotency key gets. */
export interface AdyenAnswer {
  digest: string;
  /** Names a debit, whatever its notice. */
  purpose?: string;
  status?: number;
  body: string;
  at: number;
}

export interface AdyenResource {
  kind: 'legalEntities' | 'businessLines' | 'transferInstruments' | 'merchants';
  /** What its answers must repeat. */
  fields: Record<string, string | undefined>;
}

export interface RazorpayAccount {
  id: string;
  name: string;
  stakeholderId: string | null;
  productId: string | null;
  status: 'needs_clarification' | 'activated' | 'rejected';
  /** The fields that a reviewer has asked about. Then no other may be sent. */
  queried?: string[];
  verdictAt: number;
}

export interface Invoice {
  id: string;
  account: string;
  customerId: string;
  customer: { name: string; email: string; contact: string };
  orderId: string;
  paymentId: string | null;
  description: string;
  receipt: string | null;
  notes: Notes;
  capPaise: number;
  endsAt: number;
  expireBy: number | null;
  status: 'issued' | 'paid' | 'cancelled' | 'expired';
  at: number;
}

export interface Order {
  id: string;
  account: string;
  amountPaise: number;
  receipt: string | null;
  notes: Notes;
  at: number;
}

export interface RazorpayPayment {
  id: string;
  account: string;
  orderId: string;
  /** Only the ₹0 payment of a registration has one. */
  invoiceId: string | null;
  tokenId: string;
  customerId: string;
  email: string;
  contact: string;
  amountPaise: number;
  notes: Notes;
  status: 'created' | 'captured' | 'failed';
  failure: FailureName | null;
  at: number;
}

/** It holds a path, not a URL, so that it still arrives after the server's address changes. */
export interface Webhook {
  path: string;
  headers: Record<string, string>;
  body: string;
}

export type Task =
  | { kind: 'confirm_token'; token: string }
  | { kind: 'expire_invoice'; invoiceId: string }
  | { kind: 'decide_payment'; paymentRef: string; result: PaymentResult };

export interface Delivery {
  kind: 'deliver';
  /** Sent one after another. */
  webhooks: Webhook[];
  failingSince?: number;
}

export interface Job {
  serial: number;
  dueAt: number;
  work: Task | Delivery;
}
