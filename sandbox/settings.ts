/** What the simulated providers expect. These open nothing outside the sandbox. */
export const CREDENTIALS = {
  ADYEN_API_KEY: 'sandbox-adyen-api-key',
  ADYEN_HMAC_KEY: 'A1'.repeat(32),
  ADYEN_TOKEN_HMAC_KEY: 'B2'.repeat(32),
  ADYEN_COMPANY_ID: 'SandboxCompany',
  ADYEN_LEGAL_ENTITY_API_KEY: 'sandbox-adyen-legal-entity-key',
  ADYEN_MANAGEMENT_HMAC_KEY: 'C3'.repeat(32),
  RAZORPAY_CLIENT_ID: 'rzp_test_partner_sandbox',
  RAZORPAY_CLIENT_SECRET: 'sandbox-razorpay-client-secret',
  RAZORPAY_WEBHOOK_SECRET: 'sandbox-razorpay-webhook-secret',
  MSG91_AUTH_KEY: 'sandbox-msg91-auth-key',
  MSG91_CODE_TEMPLATE: 'sandbox-code',
  MSG91_NOTICE_TEMPLATE_EN: 'sandbox-notice-en',
  MSG91_NOTICE_TEMPLATE_HI: 'sandbox-notice-hi',
  MSG91_APPROVE_TEMPLATE_EN: 'sandbox-approve-en',
  MSG91_APPROVE_TEMPLATE_HI: 'sandbox-approve-hi',
  MSG91_FAILED_TEMPLATE_EN: 'sandbox-failed-en',
  MSG91_FAILED_TEMPLATE_HI: 'sandbox-failed-hi',
  MSG91_RETRY_TEMPLATE_EN: 'sandbox-retry-en',
  MSG91_RETRY_TEMPLATE_HI: 'sandbox-retry-hi',
  MSG91_REMINDER_TEMPLATE_EN: 'sandbox-reminder-en',
  MSG91_REMINDER_TEMPLATE_HI: 'sandbox-reminder-hi',
} as const;

/** The sandbox has no rate limit, so the server need not pace itself. */
const CALLS_A_SECOND = '100000';

/** The server's settings for a sandbox at `url`. */
export function sandboxSettings(url: string): Record<string, string> {
  const base = withoutTrailingSlash(url);
  return {
    ...CREDENTIALS,
    ADYEN_CHECKOUT_URL: `${base}/adyen/checkout/v72`,
    ADYEN_RECURRING_URL: `${base}/adyen/recurring/v68`,
    ADYEN_LEGAL_ENTITY_URL: `${base}/adyen/lem/v4`,
    ADYEN_MANAGEMENT_URL: `${base}/adyen/management/v3`,
    RAZORPAY_URL: `${base}/razorpay`,
    MSG91_URL: `${base}/msg91`,
    ADYEN_RATE: CALLS_A_SECOND,
    RAZORPAY_RATE: CALLS_A_SECOND,
    MSG91_RATE: CALLS_A_SECOND,
  };
}

export function withoutTrailingSlash(url: string): string {
  return url.replace(/\/$/, '');
}
