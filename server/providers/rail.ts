import type { Day } from '../../domain/calendar';
import type { Wording } from '../../domain/messages/judge-message';
import type { PaymentResult, RailEvent, RailDetails, RefundResult } from '../../domain/rail-events';
import type { UpiForm, UpiRequest } from '../../domain/upi';
import type { BusinessCategory, BusinessType, Language, RailName } from '../../domain/vocabulary';

/** How a call ends when it does not do what was asked. `detail` is the provider's or network's text. */
export type Setback =
  /** The provider read the request and said no. */
  | { kind: 'refused'; detail: string }
  /** The provider certainly did not act: no connection, a 429, or our credentials were rejected. */
  | { kind: 'never_sent'; detail: string }
  /** It may have acted: a timeout, a cut connection, a 5xx, or an answer that we cannot read. */
  | {
      kind: 'unknown';
      detail: string;
      /** The provider said not to send it again. */
      final?: true;
    };

export type Outcome<Value> = { kind: 'ok'; value: Value } | Setback;

/** The provider holds a payment for the attempt, decided or not. */
export type PaymentState = { kind: 'pending'; paymentRef: string | null } | PaymentResult;

/** A debit's payment as the provider's own records show it. */
export type ListedDebit = PaymentState & {
  account: string;
  /** When it was started, as ISO 8601 text. */
  at: string;
  attemptRef: string;
  amountPaise: number;
  /** Adyen's records name the mandate, and Razorpay's its token. */
  drawnOn: { mandateRef: string | null; token: string | null };
  /** Where the rail can look a payment up: what it needs for that. */
  noticeRef?: string;
};

export type ListedPayment = ListedDebit | (RailEvent & { kind: 'link_paid' });

/** Money that went back to the payer, or came back from them. */
export type ListedReversal = RailEvent & {
  kind:
    | 'refunded'
    | 'not_refunded'
    | 'chargeback'
    | 'chargeback_won'
    | 'link_charged_back'
    | 'link_chargeback_won';
};

export interface Merchant {
  businessId: string;
  name: string;
  category: BusinessCategory;
  mobile: string;
  pan: string;
  bankIfsc: string;
  bankAccount: string;
  /** Asked for only when eNACH is turned on. */
  enach?: {
    email: string;
    ownerName: string;
    /** The signatory's own PAN, where the business's is not a person's. */
    ownerPan?: string;
    businessType: BusinessType;
    address: { street: string; city: string; state: string; postalCode: string };
    /** Where the provider's terms were accepted from. */
    ip: string;
  };
}

/** What can be corrected without the bank account being typed again. */
export type MerchantProfile = Omit<Merchant, 'bankIfsc' | 'bankAccount' | 'enach'>;

/** Links to the pages that a merchant must be shown before accepting them. */
export interface ProviderTerms {
  terms: string;
  privacy: string;
  agreement: string;
}

/** Onboarding takes several calls. Each id is saved as it arrives, so that a later try resumes. */
export interface OnboardingProgress {
  saved: RailDetails;
  save(details: RailDetails): Promise<void>;
}

export interface Payer {
  name: string;
  mobile: string;
  email: string | null;
}

export interface MandateProposal {
  /** Letters and digits, like every id and reference in this file. */
  mandateId: string;
  /** The merchant's account at this provider. */
  account: string;
  businessName: string;
  payer: Payer;
  maxAmountPaise: number;
  validUntil: Day;
  approveBy: Date;
  /** New for each request, and its idempotency key. */
  requestId: string;
  returnUrl: string;
}

export interface PayCall {
  /** The merchant's account on the rail that takes the payment, whichever holds the mandate. */
  account: string;
  mandateRef: string;
  /** At least twenty characters, new for each request, and its idempotency key. */
  payRequestId: string;
  amountPaise: number;
  returnUrl: string;
}

export interface Registration {
  mandateRef: string;
  /** The provider's own approval page, where it has one that lasts until `approveBy`. */
  link: string | null;
  details: RailDetails;
}

export interface RegisteredMandate {
  account: string;
  mandateRef: string;
  /** What debits are drawn on. Null until the payer approves. */
  token: string | null;
  /** The registration's details, with those of later events merged in. */
  details: RailDetails;
}

interface DebitCall {
  mandate: RegisteredMandate & { token: string };
  payer: Payer;
  debitId: string;
  /** The notice's key, or the attempt's. Every resend repeats it. */
  attemptRef: string;
  /** Counts the mandate's notices from 1. */
  noticeNo: number;
  amountPaise: number;
  /** A call still waiting for its turn at this time is dropped, as never sent. */
  sendBy: Date;
}

export interface NoticeCall extends DebitCall {
  billingDate: Day;
  businessName: string;
  language: Language;
  /** What this debit's last accepted notice returned, if it had one. */
  earlierNoticeRef: string | null;
  /** How many of the debit's attempts the books know as paid. An undo can leave it owed again. */
  paymentsBooked?: number;
  /** Where a notice by SMS goes, if not to `payer.mobile` alone. */
  mobiles?: string[];
}

/** `revoked`: the payer has ended the mandate, though no webhook may have said so. */
export type NoticeOutcome = Outcome<string> | { kind: 'refused'; detail: string; revoked: true };

export interface ChargeCall extends DebitCall {
  noticeRef: string;
  returnUrl: string;
}

/** A mandate that the provider's records show as approved. Adyen's do not name its token. */
export type ListedMandate = RegisteredMandate & { at: string };

export interface RefundCall {
  account: string;
  paymentRef: string;
  /** At least ten characters. It is the idempotency key, so every resend repeats the whole call. */
  refundId: string;
  amountPaise: number;
  /** From then on another worker may have it, and a refused refund may be asked for anew. */
  sendBy: Date;
}

export type RefundState = { kind: 'pending' } | RefundResult;

export interface Webhook {
  /** What follows `/webhooks/`, such as `adyen/tokens`. */
  endpoint: string;
  headers: Record<string, string | string[] | undefined>;
  body: string;
}

export interface ReceivedEvent {
  /** The same for each redelivery, and unique among all providers. */
  id: string;
  /** The provider's own name for the event. */
  type: string;
  event: RailEvent;
  /** The provider's body, without PANs, account numbers and contact details. */
  original: unknown;
}

/** One way to collect. No method throws for anything that a provider or the network does. */
export interface Rail {
  readonly name: RailName;
  readonly webhookEndpoints: readonly string[];
  /**
   * Opens the merchant's account, or corrects the one in `progress`, and returns its id. It is
   * `ok` only if the provider now holds this bank account. Absent where the operator links accounts.
   */
  onboard?(merchant: Merchant, progress: OnboardingProgress): Promise<Outcome<string>>;
  /** Does nothing where `progress` holds no account. */
  correctProfile?(profile: MerchantProfile, progress: OnboardingProgress): Promise<Outcome<null>>;
  terms?(): Promise<Outcome<ProviderTerms>>;
  register(proposal: MandateProposal): Promise<Outcome<Registration>>;
  /** Present where the payer approves through short-lived requests. */
  requestApproval?(proposal: MandateProposal, form: UpiForm): Promise<Outcome<UpiRequest>>;
  /** Present where a payer can pay at once, outside any mandate. The result comes as an event. */
  requestPayment?(call: PayCall, form: UpiForm): Promise<Outcome<UpiRequest>>;
  /** Present where webhooks about approval are not promised: what they would have said so far. */
  pollApproval?(mandate: RegisteredMandate): Promise<Outcome<RailEvent[]>>;
  /** Present where they are promised, for those that a restore lost: one for each live token. */
  findApprovals?(mandate: RegisteredMandate): Promise<Outcome<RailEvent[]>>;
  /** Tells the payer, and returns the `noticeRef` that the charge must carry. */
  notify(call: NoticeCall): Promise<NoticeOutcome>;
  /** `refused` means that no payment was made; a payment that the bank declined is `failed`. */
  charge(call: ChargeCall): Promise<PaymentState | Setback>;
  /**
   * Present where a charge may not simply be sent again under its key. `absent` means that the
   * provider certainly holds no payment for this attempt.
   */
  lookUp?(call: ChargeCall): Promise<PaymentState | { kind: 'absent' } | Setback>;
  /** `refused` means that nothing was refunded. The result of a `pending` one comes as an event. */
  refund(call: RefundCall): Promise<RefundState | Setback>;
  /** Present where the provider lists the payments that were started since a time. */
  listPayments?(account: string, since: Date): Promise<Outcome<ListedPayment[]>>;
  /** Present with `listPayments`: the refunds and chargebacks since a time. */
  listReversals?(account: string, since: Date): Promise<Outcome<ListedReversal[]>>;
  /** Present with `listPayments`: the mandates of ours that payers have approved since a time. */
  listMandates?(account: string, since: Date): Promise<Outcome<ListedMandate[]>>;
  /** Ends the token, or the unapproved registration. Something already gone counts as `ok`. */
  cancel(mandate: RegisteredMandate): Promise<Outcome<null>>;
  readWebhook(webhook: Webhook): ReceivedEvent[] | 'bad_signature' | 'malformed';
}

export interface MessageAddress {
  mobile: string;
  language: Language;
  businessName: string;
  linkToken: string;
  sendBy?: Date;
}

/** An SMS to a payer. It leads to their page, whose address the registered template holds. */
export type PayerMessage = MessageAddress & Wording;

/** There is no idempotency key: one that is `unknown` may have gone. */
export type SendMessage = (message: PayerMessage) => Promise<Outcome<null>>;

export interface Providers {
  /** A rail without keys is absent. */
  rails: Partial<Record<RailName, Rail>>;
  sendSignInCode(mobile: string, code: string): Promise<Outcome<null>>;
  /** Null without the templates. */
  sendMessage: SendMessage | null;
}
