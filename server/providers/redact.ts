const HIDDEN = '[hidden]';
const MAX_TEXT = 500;
/** The deepest documented webhook has about ten levels. */
const MAX_DEPTH = 16;

/** Email addresses and UPI ids, PANs, account numbers and mobiles. */
const PERSONAL = /[\w.+-]{1,64}@[\w.-]+|\b[a-z]{5}\d{4}[a-z]\b|\d{9,}|\b\d{5}[ -]\d{5}\b/gi;
/** PostgreSQL stores neither NUL nor half a surrogate pair. */
const UNSTORABLE = /[\p{Cc}\p{Cs}]/gu;

const PRIVATE_KEY =
  /email|contact|phone|mobile|vpa|address|name$|account_?number|bank_?(account|details)|settlements|legal_info|kyc|iban|signature|^(pan|gst|ip|shopperIP|card|customer_details|short_url)$/i;
/** Providers' references can be long runs of digits, and an operator needs them. */
const REFERENCE_KEY = /(^id|_id|Id|Reference|AccountCode|merchantAccount|receipt|attempt)$/;

/** Makes a provider's or the network's text fit to log, store and show. */
export function scrub(text: string, secrets: readonly string[] = []): string {
  return secrets
    .reduce((rest, secret) => rest.replaceAll(secret, HIDDEN), text)
    .slice(0, 2 * MAX_TEXT)
    .replace(PERSONAL, HIDDEN)
    .slice(0, MAX_TEXT)
    .replace(UNSTORABLE, ' ');
}

/** A copy of a webhook's body without what identifies a person or a bank account. */
export function redact(value: unknown, key = '', depth = 0): unknown {
  if (typeof value === 'string') {
    return REFERENCE_KEY.test(key) && /^[\w-]{1,100}$/.test(value) ? value : scrub(value);
  }
  if (typeof value !== 'object' || value === null) return value;
  if (depth >= MAX_DEPTH) return HIDDEN;
  if (Array.isArray(value)) return value.map((item) => redact(item, key, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([name, item]) => [
      name.replace(UNSTORABLE, ' '),
      PRIVATE_KEY.test(name) ? HIDDEN : redact(item, name, depth + 1),
    ]),
  );
}
