/** Why a payment failed, in each provider's own words. */
export interface Failure {
  adyen: { code: string; reason: string };
  /** NPCI's code and text, which Adyen passes on as `refusalReasonRaw`. */
  upi: string;
  razorpay: { reason: string; description: string };
}

export const FAILURES = {
  insufficient_funds: {
    adyen: { code: '12', reason: 'Not enough balance' },
    upi: 'Z9 : Insufficient funds in customer account',
    razorpay: { reason: 'insufficient_funds', description: 'The account has insufficient funds.' },
  },
  bank_unavailable: {
    adyen: { code: '9', reason: 'Issuer Unavailable' },
    upi: 'XY : Remitter bank is offline',
    razorpay: { reason: 'bank_technical_error', description: 'The bank had a technical error.' },
  },
  limit_exceeded: {
    adyen: { code: '28', reason: 'Withdrawal amount exceeded' },
    upi: 'ZU : Limit exceeded for remitting bank',
    razorpay: {
      reason: 'transaction_limit_exceeded',
      description: "The amount is above the account's limit.",
    },
  },
  payer_declined: {
    adyen: { code: '16', reason: 'Shopper Cancelled' },
    upi: 'ZA : Transaction declined by customer',
    razorpay: { reason: 'payment_cancelled', description: 'The customer stopped the payment.' },
  },
  payer_paused: {
    adyen: { code: '2', reason: 'Refused' },
    upi: 'QA : Mandate is paused by user',
    razorpay: { reason: 'payment_cancelled', description: 'The customer suspended the mandate.' },
  },
  account_closed: {
    adyen: { code: '2', reason: 'Refused' },
    upi: 'XH : Account does not exist',
    razorpay: { reason: 'bank_account_invalid', description: 'The bank account is closed.' },
  },
  mandate_inactive: {
    adyen: { code: '26', reason: 'Revocation Of Auth' },
    upi: 'VA : Mandate has been revoked',
    razorpay: { reason: 'mandate_not_active', description: 'The mandate is no longer active.' },
  },
  wrong_pin: {
    adyen: { code: '17', reason: 'Invalid Pin' },
    upi: 'ZM : Invalid MPIN',
    razorpay: {
      reason: 'authentication_failed',
      description: 'The bank could not sign the account holder in.',
    },
  },
  // An acquirer's own code, which does not say whether money moved.
  timed_out: {
    adyen: { code: '4', reason: 'Acquirer Error' },
    upi: 'MD299:No response from NPCI',
    razorpay: { reason: 'payment_timed_out', description: 'The bank did not answer in time.' },
  },
  // Neither provider has a code of its own for the next two, so only the text tells them apart.
  notice_refused: {
    adyen: { code: '2', reason: 'Refused' },
    upi: 'U30 : Pre-debit notification was not delivered',
    razorpay: { reason: 'payment_failed', description: 'The customer was not notified.' },
  },
  missed: {
    adyen: { code: '2', reason: 'Refused' },
    upi: 'VI : Execution day does not match the mandate',
    razorpay: { reason: 'payment_failed', description: 'The debit was presented too late.' },
  },
  other: {
    adyen: { code: '2', reason: 'Refused' },
    upi: 'U30 : Debit has failed',
    razorpay: { reason: 'payment_failed', description: 'The bank returned the debit.' },
  },
} satisfies Record<string, Failure>;

export type FailureName = keyof typeof FAILURES;

export const FAILURE_NAMES = Object.keys(FAILURES) as FailureName[];

export function isFailureName(text: string | undefined): text is FailureName {
  return text !== undefined && Object.hasOwn(FAILURES, text);
}

export type PaymentResult = 'succeeded' | FailureName;
