// What the API answers about customers, mandates and debits. The app imports only the types of
// answers, which keeps zod off its first screen.
import * as z from 'zod/mini';
import * as words from '../vocabulary';
import { day, instant, maybeText, paise, text } from './record-parts';
import { historyChange } from './term-changes';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(
  item: z.ZodMiniType<Item, Item>,
): z.ZodMiniType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: maybeText });
}

export const customer = z.object({
  id: text,
  businessId: text,
  name: text,
  mobile: text,
  upiId: maybeText,
  email: maybeText,
  notes: maybeText,
  activeMandates: z.int(),
  /** Of their newest live mandate that has one, or else their newest. */
  label: maybeText,
  overduePaise: paise,
  overdueSince: z.nullable(day),
  createdAt: instant,
  updatedAt: instant,
});
export type Customer = z.output<typeof customer>;

/** A customer's balance is the sum of their mandates'. */
export const balance = z.object({
  /** By autopay, pay link or outside, less what was reversed. */
  paidPaise: paise,
  /** Outstanding on debits that have failed, or whose date has passed. */
  overduePaise: paise,
  /** The rest of what a live mandate will collect. */
  toComePaise: paise,
  /** Outstanding and not yet due, which no mandate will collect. */
  uncollectedPaise: paise,
  waivedPaise: paise,
  /** The part of `paidPaise` that was more than was owed. */
  overpaidPaise: paise,
});
export type Balance = z.output<typeof balance>;

/** The part of what is overpaid that is on its way back. */
const refundingPaise = paise;

export const customerDetail = z.extend(customer, { balance, refundingPaise });
export type CustomerDetail = z.output<typeof customerDetail>;

export const mandate = z.object({
  id: text,
  businessId: text,
  customerId: text,
  customerName: text,
  customerMobile: text,
  purpose: z.enum(words.PURPOSES),
  label: maybeText,
  amountPaise: paise,
  /** What the payer approves. */
  maxAmountPaise: paise,
  lastAmountPaise: z.nullable(paise),
  /** Its instalments as they stand, without bills. Null on a variable mandate. */
  totalPaise: z.nullable(paise),
  /** The first day on which debits run again, while it is paused until one. */
  pausedUntil: z.nullable(day),
  /** Its debits are owed even if it is never approved. */
  keepDues: z.boolean(),
  amountType: z.enum(words.AMOUNT_TYPES),
  frequency: z.enum(words.FREQUENCIES),
  rail: z.enum(words.RAILS),
  startDate: day,
  endDate: z.nullable(day),
  totalDebits: z.nullable(z.int()),
  /** The number of debits or periods, however the length was given. */
  periodCount: z.int(),
  validUntil: day,
  status: z.enum(words.MANDATE_STATUSES),
  authUrl: maybeText,
  approveBy: z.nullable(instant),
  linkExpired: z.boolean(),
  /** It ended unapproved and keeps its dues. Until it is sent again, it takes a new amount and bills. */
  collectedByHand: z.boolean(),
  /** The payer has approved an eNACH mandate, and their bank is deciding. */
  awaitingBank: z.boolean(),
  providerMandateRef: maybeText,
  nextDebitDate: z.nullable(day),
  paidDebits: z.int(),
  processingDebits: z.int(),
  balance,
  /** Moved to a successor, or settled on the mandate that it replaces. */
  carriedOverPaise: paise,
  /** The part of what is waived that `POST /mandates/{id}/restore` makes owed again. */
  skippedInPausePaise: paise,
  refundingPaise,
  /** What is still owed on it once it has ended, which Send again would cover. */
  owedPaise: paise,
  canSendAgain: z.boolean(),
  /** The last SMS: of the link while it waits for approval, and after that about its dues. */
  lastTextedAt: z.nullable(instant),
  replacesMandateId: maybeText,
  /** Something is owed on it, or it is the latest try at a sale that is not approved. */
  takesPayment: z.boolean(),
  /** The successor that is waiting for approval, or was approved. */
  replacedByMandateId: maybeText,
  endedAt: z.nullable(instant),
  endReason: z.nullable(z.enum(words.END_REASONS)),
  createdAt: instant,
  updatedAt: instant,
});
export type Mandate = z.output<typeof mandate>;

/** `POST /mandates/{id}/upi-request`: a fresh `upi://` request, for scanning inside a UPI app. */
export const upiRequest = z.object({
  uri: maybeText,
  /** A `data:` address, in place of `uri` where the provider draws the code itself. */
  qrImage: maybeText,
  expiresAt: instant,
});
export type UpiRequest = z.output<typeof upiRequest>;

/** `GET /mandates/{id}/timeline`, newest first. A row with `debitId` is about that debit. */
export const timelineEntry = z.object({
  id: z.int(),
  debitId: maybeText,
  sequenceNo: z.nullable(z.int()),
  billLabel: maybeText,
  change: z.nullable(historyChange),
  from: maybeText,
  to: text,
  cause: z.enum(words.HISTORY_CAUSES),
  at: instant,
});
export type TimelineEntry = z.output<typeof timelineEntry>;

export const debit = z.object({
  id: text,
  mandateId: text,
  businessId: text,
  customerId: text,
  customerName: text,
  customerMobile: text,
  purpose: z.enum(words.PURPOSES),
  /** The bill's, or else the mandate's. */
  label: maybeText,
  billLabel: maybeText,
  mandateLabel: maybeText,
  rail: z.enum(words.RAILS),
  sequenceNo: z.int(),
  scheduledDate: day,
  /** The date on which it will run or is running: later than `scheduledDate` for a retry. */
  runDate: z.nullable(day),
  amountPaise: paise,
  outstandingPaise: paise,
  paidPaise: paise,
  waivedPaise: paise,
  overpaidPaise: paise,
  refundingPaise,
  /** Where its outstanding counts in a balance. Null when nobody owes anything on it. */
  standing: z.nullable(z.enum(['overdue', 'to_come', 'uncollected'])),
  overdueSince: z.nullable(day),
  noticeSentAt: z.nullable(instant),
  /** What its last notice named, which is what the bank is asked for. */
  noticeAmountPaise: z.nullable(paise),
  /** `removed` is met only by id and among a customer's dues. */
  status: z.enum(words.STORED_DEBIT_STATUSES),
  attempts: z.int(),
  failureReason: z.nullable(z.enum(words.FAILURE_REASONS)),
  failureDetail: maybeText,
  providerPaymentRef: maybeText,
  settledAt: z.nullable(instant),
  skipReason: z.nullable(z.enum(words.SKIP_REASONS)),
  /** When the booked retry runs. */
  nextAttemptAt: z.nullable(instant),
  /** The payer has a Pay now request open, and no attempt starts before this. */
  payingUntil: z.nullable(instant),
  retryKind: z.nullable(z.enum(words.RETRY_KINDS)),
  canRetry: z.boolean(),
  /** Why a failed debit has no Retry. */
  retryBar: z.nullable(z.enum(words.NO_RETRY_REASONS)),
  canSkip: z.boolean(),
  canMarkPaid: z.boolean(),
  canRestore: z.boolean(),
  /** Its amount or date. */
  canChange: z.boolean(),
  /** Its dues moved to a successor that was approved. */
  carriedOver: z.boolean(),
});
export type Debit = z.output<typeof debit>;

export const dashboard = z.object({
  today: day,
  todayExpectedPaise: paise,
  todayReceivedPaise: paise,
  /** YYYY-MM: the month that the figures for "this month" are of. */
  month: text,
  /** What falls due in it, less what was waived or carried over. */
  dueThisMonthPaise: paise,
  outstandingThisMonthPaise: paise,
  collectedThisMonthPaise: paise,
  paidOutsideThisMonthPaise: paise,
  failedThisMonthPaise: paise,
  overduePaise: paise,
  withBankPaise: paise,
  withBankDebits: z.int(),
  activeMandates: z.int(),
  /** False until the first mandate is made. */
  hasMandates: z.boolean(),
  /** Today and the six days after it, each with all that is still to run. */
  upcomingDays: z.array(z.object({ date: day, amountPaise: paise, debits: z.int() })),
  /** The first page of those debits, by `runDate`. `GET /debits/upcoming` has the rest. */
  upcoming: z.array(debit),
  upcomingCursor: maybeText,
});
export type Dashboard = z.output<typeof dashboard>;

export const attentionRow = z.object({
  kind: z.enum(words.ATTENTION_KINDS),
  mandateId: text,
  debitId: z.optional(text),
  customerName: text,
  customerMobile: text,
  label: maybeText,
  /** The provider's payment that it is about, which `refund` sends back. */
  paymentId: z.optional(text),
  amountPaise: paise,
  /** How many debits a `debit_failed` row stands for. `debit` is the last of them to fail. */
  failedDebits: z.int(),
  action: z.enum(words.ATTENTION_ACTIONS),
  canDismiss: z.boolean(),
  mandate,
  debit: z.optional(debit),
});
export type AttentionRow = z.output<typeof attentionRow>;
