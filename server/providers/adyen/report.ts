// Adyen's Received payment details report.
import { parseRupees } from '../../../domain/money';
import type { ListedPayment, PaymentState } from '../rail';
import { isAttemptRef, isOurShopper, payRequestIdOf } from './references';
import { readRefusal } from './refusals';
import { readReport, type Row, timeIn } from './report-file';

const COLUMNS = [
  'Merchant Account',
  'Psp Reference',
  'Merchant Reference',
  'Creation Date',
  'Creation Date Time Zone',
  'Amount',
  'Acquirer Response',
];

/** The response need not be the last word, so whatever is not a plain yes or no stays pending. */
function stateOf(response: string, paymentRef: string, amountPaise: number): PaymentState {
  const words = response.replaceAll('_', ' ');
  if (/^(approved|authorised)$/i.test(words)) return { kind: 'succeeded', paymentRef, amountPaise };
  const { reading, detail } = readRefusal(words, null);
  const isPlainNo =
    /^(declined|refused)$/i.test(words) || !['other', 'undecided'].includes(reading);
  return isPlainNo && reading !== 'undecided'
    ? { kind: 'failed', paymentRef, reason: reading, detail }
    : { kind: 'pending', paymentRef };
}

/** Null for a set-up charge, an unpaid request, or a payment that is not this product's. */
function readRow(row: Row): ListedPayment | null {
  const reference = row('Merchant Reference');
  const payRequestId = payRequestIdOf(reference);
  if (!payRequestId && !isAttemptRef(reference)) return null;

  const [account, paymentRef] = [row('Merchant Account'), row('Psp Reference')];
  const amountPaise = parseRupees(row('Amount'));
  if (!amountPaise) throw new Error(`The Amount "${row('Amount')}" is not an amount of rupees.`);
  if (!/^[A-Za-z0-9]+$/.test(paymentRef)) {
    throw new Error(`The Psp Reference "${paymentRef}" is not letters and digits.`);
  }
  if (!account) throw new Error('The Merchant Account is empty.');
  const facts = { account, at: timeIn(row, 'Creation Date'), amountPaise };
  const state = stateOf(row('Acquirer Response'), paymentRef, amountPaise);
  if (payRequestId) {
    return state.kind === 'succeeded'
      ? { kind: 'link_paid', ...facts, payRequestId, paymentRef }
      : null;
  }
  const shopper = row('Shopper Reference');
  const drawnOn = { mandateRef: isOurShopper(shopper) ? shopper : null, token: null };
  return { ...state, ...facts, attemptRef: reference, drawnOn };
}

/** Our payments in the report. */
export function readAdyenReport(file: Buffer): ListedPayment[] {
  return readReport(file, { name: 'Received payment details', columns: COLUMNS }, readRow);
}
