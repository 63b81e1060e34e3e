// The closed sets of words that app, server and database share. Free of zod, so that the app's
// first screen can import it cheaply.

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

export const BUSINESS_CATEGORIES = [
  'fmcg',
  'electronics',
  'mobiles',
  'grocery',
  'clothing',
  'pharma',
  'jewellery',
  'restaurant',
  'online_seller',
  'coaching',
  'tuition',
  'landlord',
  'housing_society',
  'other',
] as const;
export type BusinessCategory = (typeof BUSINESS_CATEGORIES)[number];

export const BUSINESS_TYPES = [
  'individual',
  'proprietorship',
  'partnership',
  'llp',
  'private_limited',
  'public_limited',
  'trust',
  'society',
] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];

export const BUSINESS_STATUSES = ['kyc_pending', 'active', 'rejected'] as const;
export type BusinessStatus = (typeof BUSINESS_STATUSES)[number];

export const ENACH_STATUSES = ['not_started', 'pending', 'active', 'rejected'] as const;
export type EnachStatus = (typeof ENACH_STATUSES)[number];

export const PURPOSES = [
  'emi_credit',
  'subscription',
  'rent_maintenance',
  'loan',
  'deposit_advance',
  'other',
] as const;
export type Purpose = (typeof PURPOSES)[number];

export const AMOUNT_TYPES = ['fixed', 'variable_max'] as const;
export type AmountType = (typeof AMOUNT_TYPES)[number];

export const USUAL_FREQUENCIES = ['one_time', 'daily', 'weekly', 'monthly'] as const;
export const LONG_FREQUENCIES = ['quarterly', 'half_yearly', 'yearly'] as const;
export const FREQUENCIES = [...USUAL_FREQUENCIES, ...LONG_FREQUENCIES] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const RAILS = ['upi', 'enach'] as const;
export type RailName = (typeof RAILS)[number];

export const MANDATE_STATUSES = [
  'draft',
  'pending_authorisation',
  'active',
  'paused',
  'revoked',
  'expired',
  'completed',
  'failed',
] as const;
export type MandateStatus = (typeof MANDATE_STATUSES)[number];

/** Why a mandate ended, which also says who ended it. */
export const END_REASONS = [
  'cancelled_by_merchant',
  'revoked_by_payer',
  'account_closed',
  'mandate_inactive',
  'approval_declined',
  'approval_rejected',
  'approval_lapsed',
  'completed',
  'expired',
] as const;
export type EndReason = (typeof END_REASONS)[number];

export const DEBIT_STATUSES = [
  'scheduled',
  'notified',
  'processing',
  'succeeded',
  'failed',
  'skipped',
] as const;

/** A debit that an ending removed leaves its mandate's schedule, but is still owed. */
export const STORED_DEBIT_STATUSES = [...DEBIT_STATUSES, 'removed'] as const;
export type StoredDebitStatus = (typeof STORED_DEBIT_STATUSES)[number];

export const FAILURE_REASONS = [
  'insufficient_funds',
  'bank_unavailable',
  'mandate_not_ready',
  'limit_exceeded',
  'payer_declined',
  'account_closed',
  'mandate_inactive',
  'notice_refused',
  'missed',
  'charged_back',
  'reopened',
  'other',
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export const WAIVER_REASONS = [
  'paused',
  'suspended',
  'skipped_by_merchant',
  'written_off',
] as const;
export type WaiverReason = (typeof WAIVER_REASONS)[number];

/** `settled_earlier`: paid or written off on the old mandate while this one awaited approval. */
export const SKIP_REASONS = [...WAIVER_REASONS, 'paid_outside', 'settled_earlier'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const PAYMENT_SOURCES = [
  'autopay',
  'pay_link',
  'paid_outside',
  'waived',
  'carried_over',
] as const;
export type PaymentSource = (typeof PAYMENT_SOURCES)[number];

export const REVERSAL_KINDS = ['undo', 'chargeback', 'chargeback_won', 'refund'] as const;
export type ReversalKind = (typeof REVERSAL_KINDS)[number];

export const PAYMENT_KINDS = [...PAYMENT_SOURCES, ...REVERSAL_KINDS] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const PAYMENT_METHODS = ['cash', 'upi', 'bank', 'cheque'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const RETRY_KINDS = ['manual', 'automatic'] as const;
export type RetryKind = (typeof RETRY_KINDS)[number];

/** Why a failed debit has no Retry. Each is also a problem code. */
export const NO_RETRY_REASONS = [
  'attempts_exhausted',
  'mandate_not_active',
  'past_validity',
  'charged_back',
  'nothing_to_debit',
  'notices_exhausted',
  'retry_booked',
  'collection_held',
  'payments_unchecked',
] as const;
export type NoRetryReason = (typeof NO_RETRY_REASONS)[number];

/** `disputed`: the provider reports a success for another amount, and an operator must decide. */
export type AttemptState = 'sending' | 'unknown' | 'pending' | 'disputed' | 'succeeded' | 'failed';

const DEBIT_ATTENTION_KINDS = [
  'overpaid',
  'charged_twice',
  'charged_back',
  'debit_failed',
] as const;
export type DebitAttentionKind = (typeof DEBIT_ATTENTION_KINDS)[number];
export const isAboutDebit = (kind: string): kind is DebitAttentionKind =>
  DEBIT_ATTENTION_KINDS.some((each) => each === kind);

export const ATTENTION_KINDS = [
  ...DEBIT_ATTENTION_KINDS,
  'mandate_revoked',
  'approval_lapsed',
  'approval_declined',
  'link_expiring',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

export const ATTENTION_ACTIONS = ['retry', 'send_again', 'share', 'call', 'refund'] as const;

export const FEEDBACK_CATEGORIES = ['issue', 'suggestion'] as const;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

/** What brought about a row of a mandate's timeline. */
export const HISTORY_CAUSES = [
  'created',
  'sent',
  'approved',
  'awaiting_bank',
  'resumed',
  'pause_ended',
  'collect_now',
  'bill_added',
  'instalment_changed',
  'dates_moved',
  'debit_changed',
  'debit_moved',
  'notice_sent',
  'attempt_started',
  'never_sent',
  'paid',
  'paid_by_link',
  'wrong_amount',
  'retry_booked',
  'auto_retry_booked',
  'retry_dropped',
  'approved_late',
  'part_paid',
  'amount_changed',
  'notice_void',
  'undone',
  'carried_over',
  'dues_kept',
  'refund_asked',
  'refund_dropped',
  'refunded',
  'refund_failed',
  'chargeback_won',
  'link_texted',
  'failure_texted',
  'reminder_texted',
  'text_unconfirmed',
  'text_refused',
  ...END_REASONS,
  ...FAILURE_REASONS,
  ...SKIP_REASONS,
] as const;
export type HistoryCause = (typeof HISTORY_CAUSES)[number];
