import { MINUTE_MS } from './calendar';

/** What Adyen advises where its answer names no expiry. */
export const REQUEST_LIFE_MS = 5 * MINUTE_MS;

/** A short-lived request: a `upi://` address, or a ready QR code as a `data:` address. */
export type UpiRequest = { expiresAt: Date } & (
  { uri: string; qrImage: null } | { uri: null; qrImage: string }
);

/** Each notice has a sequence number of its own, from 2 to 999. */
export const MAX_UPI_NOTICES = 998;

/** The apps that a payer can name, most used first. An iPhone has no chooser of its own. */
export const UPI_APPS = {
  phonepe: 'PhonePe',
  gpay: 'Google Pay',
  paytm: 'Paytm',
  bhim: 'BHIM',
  navi: 'Navi',
  supermoney: 'super.money',
  cred: 'CRED',
  amazonpay: 'Amazon Pay',
  wapay: 'WhatsApp',
  mobikwik: 'MobiKwik',
  jupiter: 'Jupiter',
  freecharge: 'Freecharge',
} as const;

export type UpiApp = keyof typeof UPI_APPS;

/** How a request reaches the payer: a code to scan, Android's chooser, or one app. */
export type UpiForm = 'qr' | 'intent' | UpiApp;

export const UPI_FORMS = ['qr', 'intent', ...Object.keys(UPI_APPS)] as UpiForm[];
