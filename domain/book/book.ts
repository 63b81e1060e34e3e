// A book is one mandate with its debits and attempts: the unit that is locked, changed and saved.
// The functions in this folder change a book in place, do no I/O and are handed the time.
import type { Day } from '../calendar';
import type { RailDetails } from '../rail-events';
import type {
  AmountType,
  AttemptState,
  EndReason,
  FailureReason,
  Frequency,
  HistoryCause,
  Language,
  MandateStatus,
  Purpose,
  RailName,
  RetryKind,
  SkipReason,
  StoredDebitStatus,
} from '../vocabulary';

export interface MandateState {
  id: string;
  businessId: string;
  customerId: string;
  purpose: Purpose;
  label: string | null;
  amountPaise: number;
  amountType: AmountType;
  frequency: Frequency;
  rail: RailName;
  startDate: Day;
  endDate: Day | null;
  totalDebits: number | null;
  periodCount: number;
  validUntil: Day;
  replacesMandateId: string | null;
  status: MandateStatus;

  // Fixed at Send, so that later edits to the customer or business never redirect the mandate.
  payer: { name: string; mobile: string; email: string | null } | null;
  providerAccount: string | null;
  providerMandateRef: string | null;
  /** The provider's own approval page. Without one, the payer uses ours, at `approvalToken`. */
  providerLink: string | null;
  approvalToken: string | null;
  approveBy: Date | null;

  providerDetails: RailDetails;
  token: string | null;
  awaitingBank: boolean;
  approvedAt: Date | null;
  noticesSent: number;
  /** The earliest `runDate` among its debits. */
  nextDebitDate: Day | null;
  lastDebitPaid: boolean;
  endedAt: Date | null;
  endReason: EndReason | null;
  /** The merchant dismissed its row in Needs attention. An ending brings the row back. */
  dismissed: boolean;
  /** When the collector next has work on the mandate itself. */
  dueAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
}

export interface DebitState {
  id: string;
  mandateId: string;
  businessId: string;
  sequenceNo: number;
  scheduledDate: Day;
  amountPaise: number;
  status: StoredDebitStatus;
  attempts: number;
  /** The date of its first run or booked retry. Null once nothing more is to run. */
  runDate: Day | null;
  /** A copy of the mandate's being active, so that Home's figures need no join. */
  mandateActive: boolean;

  /** Numbers the notice for `runDate`, from the moment that it is first sent. */
  noticeNo: number | null;
  // The last notice that the provider accepted.
  noticeRef: string | null;
  noticeSentAt: Date | null;
  noticeDate: Day | null;
  noticeAmountPaise: number | null;

  attemptedAt: Date | null;
  /** When we learnt that its last attempt had failed. */
  lastFailedAt: Date | null;
  providerPaymentRef: string | null;
  settledAt: Date | null;
  failureReason: FailureReason | null;
  failureDetail: string | null;
  retryKind: RetryKind | null;
  nextAttemptAt: Date | null;
  skipReason: SkipReason | null;
  /** The merchant dismissed its row in Needs attention. Another failure brings the row back. */
  dismissed: boolean;

  /** When the collector next has work on it. While `claimed`, the end of the worker's lease. */
  dueAt: Date | null;
  /** A worker is calling the provider about it. */
  claimed: boolean;
  /** Calls in a row that settled nothing. Each lengthens the wait before the next. */
  setbacks: number;
}

export interface Attempt {
  /** `attemptRef` of the notice that it used, and so its idempotency key. */
  id: string;
  debitId: string;
  attemptNo: number;
  state: AttemptState;
  paymentRef: string | null;
  startedAt: Date;
  closedAt: Date | null;
}

export interface HistoryEntry {
  mandateId: string;
  debitId: string | null;
  fromStatus: string | null;
  toStatus: string;
  cause: HistoryCause;
  at: Date;
}

export type CaseKind =
  | 'unresolved_debit'
  | 'second_success'
  | 'failure_after_success'
  | 'success_on_skipped_debit'
  | 'success_after_carry_over'
  | 'wrong_amount'
  | 'chargeback'
  | 'refund_failed'
  | 'unmatched_event'
  | 'keys_rejected'
  | 'unresolved_registration'
  | 'cancellation_stuck';

/** Something that a person must look at. Each kind is raised once for its subject. */
export interface RaisedCase {
  kind: CaseKind;
  /** The attempt, event, mandate or cancellation that it is about. */
  subject: string;
  mandateId: string | null;
  debitId: string | null;
  detail: string;
  raisedAt: Date;
}

/** A registration or token to end at the provider. */
export interface Cancellation {
  mandateId: string;
  rail: RailName;
  account: string;
  mandateRef: string;
  token: string | null;
  details: RailDetails;
}

export interface Book {
  readonly now: Date;
  readonly today: Day;
  readonly noticeLeadHours: number;
  readonly business: { name: string; language: Language; active: boolean; autoRetry: boolean };
  readonly mandate: MandateState;
  /** A new mandate for its dues is waiting for approval, or was approved. */
  readonly hasSuccessor: boolean;
  /**
   * Not the whole schedule, which may hold 730 debits, but enough to decide anything: those asked
   * for, every one under way or booked for a retry, and the first other one that is still scheduled.
   * When the mandate's status changes, the rest are loaded before the book is saved.
   */
  readonly loadedDebits: DebitState[];
  /** Every attempt of those debits. */
  attempts: Attempt[];

  // Rows to add when the book is saved.
  readonly history: HistoryEntry[];
  readonly cases: RaisedCase[];
  readonly cancellations: Cancellation[];
}
