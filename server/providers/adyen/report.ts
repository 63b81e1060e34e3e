// Adyen's Received payment details report.
import { parseRupees } from '../../../domain/money';
import type { ListedMandate, ListedPayment, PaymentState } from '../rail';
import { isAttemptRef, isOurShopper, mandateOfSetUp, payRequestIdOf } from './references';
import { readRefusal } from './refusals';
import { type Extent, readExtent, readReport, type Row, timeIn } from './report-file';

const COLUMNS = [
  'Merchant Account',
  'Psp Reference',
  'Merchant Reference',
  'Creation Date',
  'Creation Date Time Zone',
  'Amount',
  'Acquirer Response',
];
const REPORT = { name: 'Received payment details', columns: COLUMNS };

const isApproved = (response: string): boolean => /^(approved|authorised)$/i.test(response);

/** The response need not be the last word, so whatever is not a plain yes or no stays pending. */
function stateOf(response: string, paymentRef: string, amountPaise: number): PaymentState {
  const words = response.replaceAll('_', ' ');
  if (isApproved(words)) return { kind: 'succeeded', paymentRef, amountPaise };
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

/** From its set-up, or from a debit on it, in case the report leaves out set-ups of ₹0. */
function readMandate(row: Row): ListedMandate | null {
  const [reference, shopper] = [row('Merchant Reference'), row('Shopper Reference')];
  const drawnOn = isAttemptRef(reference) && isOurShopper(shopper) ? shopper : null;
  const mandateRef = isApproved(row('Acquirer Response')) ? mandateOfSetUp(reference) : null;
  const named = mandateRef ?? drawnOn;
  if (!named) return null;
  const [account, at] = [row('Merchant Account'), timeIn(row, 'Creation Date')];
  return { account, at, mandateRef: named, token: null, details: {} };
}

/** The mandates that the report shows were approved, once for each row that names one. */
export function readAdyenMandates(file: Buffer): ListedMandate[] {
  return readReport(file, REPORT, readMandate);
}

/** Our payments in the report. */
export function readAdyenReport(file: Buffer): ListedPayment[] {
  return readReport(file, REPORT, readRow);
}

export const extentOfReceived = (file: Buffer): Extent => readExtent(file, REPORT, 'Creation Date');
