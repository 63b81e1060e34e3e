// A book is one mandate with its debits, attempts and payments: the unit that is locked, changed and saved.
// The functions in this folder change a book in place, do no I/O and are handed the time.
import type { Day } from '../calendar';
import type { RailDetails } from '../rail-events';
import type { HistoryChange } from '../schemas/term-changes';
import type {
  AmountType,
  AttemptState,
  EndReason,
  FailureReason,
  Frequency,
  HistoryCause,
  Language,
  MandateStatus,
  PaymentKind,
  PaymentMethod,
  PaymentSource,
  Purpose,
  RailName,
  RetryKind,
  SkipReason,
  StoredDebitStatus,
  WaiverReason,
} from '../vocabulary';
import type { RaisedCase } from './cases';
import type { PayRequest } from './pay-requests';
import type { Refund } from './refunds';

export interface MandateState {
  id: string;
  businessId: string;
  customerId: string;
  purpose: Purpose;
  label: string | null;
  /** The instalment. On a variable mandate it is the maximum. */
  amountPaise: number;
  /** What the payer approves: a period's debits never total more. */
  maxAmountPaise: number;
  lastAmountPaise: number | null;
  amountType: AmountType;
  frequency: Frequency;
  rail: RailName;
  startDate: Day;
  endDate: Day | null;
  totalDebits: number | null;
  periodCount: number;
  validUntil: Day;
  replacesMandateId: string | null;
  /** How much of its predecessor's dues its terms stand for. */
  takesOverPaise: number;
  /** What was unpaid, when this was drafted, of a sale that nobody had approved. */
  unpaidPaise?: number | null;
  /** Its debits are owed even if it is never approved. */
  keepDues: boolean;
  status: MandateStatus;
  /** The first day on which debits run again, if its pause names one. */
  pausedUntil: Day | null;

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
  /** Where the last notice went, once that is no longer the mobile in `payer`. */
  noticedMobile?: string | null;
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
  /** The day that decides its period, where that is not `scheduledDate`. */
  countsOn: Day | null;
  billLabel: string | null;
  amountPaise: number;
  status: StoredDebitStatus;
  attempts: number;
  /** The date of its first run or booked retry. Null once nothing more is to run. */
  runDate: Day | null;
  /** A copy of the mandate's being active, so that Home's figures need no join. */
  mandateActive: boolean;
  /** A copy too, so that each rail's due debits are found apart. */
  mandateRail: RailName;

  // How many payment rows it has, and their sums.
  paymentRows: number;
  paidPaise: number;
  waivedPaise: number;
  carriedPaise: number;
  /** Refunds that were asked for, and are not yet confirmed. */
  refundingPaise: number;
  /** A Pay now request may pay it, so no attempt starts before this. */
  payingUntil: Date | null;
  /** The day on which it first failed. A retry does not clear it. */
  failedOn: Day | null;
  /** The last day on which it was to run and was found missed. That day still expected it. */
  missedOn: Day | null;

  // Stored by `restate` for reads, and out of date until then. Rules call `outstanding` instead.
  outstandingPaise: number;
  overpaidPaise: number;
  holdsDues: boolean;
  overdueFrom: Day | null;
  /** Its customer's running total includes it. */
  countedOverdue: boolean;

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

  /** When the collector next has work on it. */
  dueAt: Date | null;
  /** Calls in a row that settled nothing. Each lengthens the wait before the next. */
  waits: number;
  /** What last put off the next step of this run, which decides what a lost date means. */
  stalledBy: 'provider' | 'suspension' | null;
  /** How often it was booked again after a provider had lost it its date. */
  rebookings: number;
}

export interface Attempt {
  /** Also its idempotency key. */
  id: string;
  debitId: string;
  attemptNo: number;
  /** What it asked for. */
  amountPaise: number;
  /** What the provider says that it took instead. */
  disputedPaise: number | null;
  state: AttemptState;
  paymentRef: string | null;
  startedAt: Date;
  closedAt: Date | null;
}

/** One change to what is owed on one debit. */
export interface PaymentRow {
  id: string;
  /** Shared by the rows of one entry, such as cash that clears several debits. */
  paymentId: string;
  businessId: string;
  customerId: string;
  mandateId: string;
  debitId: string;
  kind: PaymentKind;
  /** Its kind, or for a reversal the kind that it reverses. */
  source: PaymentSource;
  /** Negative when it makes more owed. */
  amountPaise: number;
  /** The `paymentId` that it reverses. */
  reversesId: string | null;
  receivedOn: Day;
  recordedAt: Date;
  method: PaymentMethod | null;
  note: string | null;
  reason: WaiverReason | 'settled_earlier' | null;
  providerRef: string | null;
  attemptId: string | null;
}

export interface HistoryEntry {
  mandateId: string;
  debitId: string | null;
  fromStatus: string | null;
  toStatus: string;
  cause: HistoryCause;
  change: HistoryChange | null;
  at: Date;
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
  readonly business: {
    name: string;
    language: Language;
    active: boolean;
    /** It is not active only until the provider has accepted its new details. */
    underReview: boolean;
    autoRetry: boolean;
    /** Where Pay now's money goes, on either rail. Null while the business may not take any. */
    upiAccount: string | null;
  };
  /** No notice or debit goes: the database was restored, or the business is suspended. */
  readonly hold: 'restore' | 'suspension' | null;
  /** When the last restore's hold was lifted. */
  readonly resumedAt: Date | null;
  /** What Adyen took in the time that the restore lost is not known yet. */
  readonly upiUnchecked: boolean;
  /** The time, or what has happened by now, is in doubt, so time ends no mandate. */
  readonly endingsWait: boolean;
  /** As it is now, which is where messages go. `mandate.payer` is what the provider was told. */
  readonly customerMobile: string;
  readonly mandate: MandateState;
  /**
   * Not the whole schedule, which may hold 730 debits, but enough to decide anything: those asked
   * for, every one under way or booked for a retry, and the first other one that is still scheduled.
   * `needsAllDues` says when the rest must be loaded before the book is closed.
   */
  readonly loadedDebits: DebitState[];
  // Everything that those debits have.
  attempts: Attempt[];
  readonly payments: PaymentRow[];
  readonly refunds: Refund[];
  /** Only in a book that holds every debit: those that were paid, are recent, or were asked for. */
  readonly payRequests: PayRequest[];

  // Rows to add when the book is saved.
  readonly history: HistoryEntry[];
  readonly cases: RaisedCase[];
  readonly cancellations: Cancellation[];
}

/** A book's lists, before anything is loaded into them. */
export function emptyLists(): Pick<Book, ListName> {
  return {
    loadedDebits: [],
    attempts: [],
    payments: [],
    refunds: [],
    payRequests: [],
    history: [],
    cases: [],
    cancellations: [],
  };
}

type ListName = { [Name in keyof Book]: Book[Name] extends unknown[] ? Name : never }[keyof Book];
