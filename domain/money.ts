import { asciiDigits } from './normalise';
import type { RailName } from './vocabulary';

export const MIN_DEBIT_PAISE = 100;
export const MAX_DEBIT_PAISE: Record<RailName, number> = { upi: 1_00_000_00, enach: 10_00_000_00 };
/** Above this, UPI asks the payer for their PIN at every debit. */
export const UPI_PIN_THRESHOLD_PAISE = 15_000_00;
/** Taken when a UPI mandate is approved, and refunded. */
export const SET_UP_CHARGE_PAISE = 200;

const CURRENCY = /^(?:₹|rs\.?|inr|रु\.?|रू\.?)\s*|\s*(?:\/-|₹|rs\.?|inr|rupees?|रुपये|रुपए)$/gi;
// A separator must sit where Indian or international grouping puts it: "2,50" could mean 2.50.
const AMOUNT = /^(\d{0,12}|\d{1,3}(?:[, ]\d{2,3}){0,3}[, ]\d{3})(?:\.(\d{0,2}))?$/;

/** Paise from typed rupees, without passing through a float. Null when it is not an amount. */
export function parseRupees(text: string): number | null {
  const bare = asciiDigits(text).trim().replace(CURRENCY, '');
  const [, whole = '', fraction = ''] = AMOUNT.exec(bare) ?? [];
  if (whole === '' && fraction === '') return null;
  return Number(whole.replace(/[, ]/g, '') + fraction.padEnd(2, '0'));
}

// Made at its first use, by when the app has had the locales loaded on another thread.
let grouping: Intl.NumberFormat | undefined;

/** "1,50,000.00" with `grouped`, else "150000.00". */
export function decimalRupees(paise: number, { grouped = false } = {}): string {
  if (paise < 0) return `-${decimalRupees(-paise, { grouped })}`;
  const whole = Math.trunc(paise / 100);
  const rupees = grouped ? (grouping ??= new Intl.NumberFormat('en-IN')).format(whole) : whole;
  return `${rupees}.${String(paise % 100).padStart(2, '0')}`;
}

/** "₹1,00,000", or "₹159.20" where there are paise. */
export function formatRupees(paise: number): string {
  if (paise < 0) return `−${formatRupees(-paise)}`;
  return `₹${decimalRupees(paise, { grouped: true }).replace(/\.00$/, '')}`;
}

export function sumPaise(items: readonly { amountPaise: number }[]): number {
  return items.reduce((sum, item) => sum + item.amountPaise, 0);
}
