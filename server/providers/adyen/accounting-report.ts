// Adyen's Payment accounting report, for what the report of payments received leaves out.
import { parseRupees } from '../../../domain/money';
import type { ListedReversal } from '../rail';
import { isAttemptRef, payRequestIdOf, refundIdOf } from './references';
import { type Extent, readExtent, readReport, type Row, timeIn } from './report-file';

const COLUMNS = [
  'Merchant Account',
  'Psp Reference',
  'Merchant Reference',
  'Booking Date',
  'TimeZone',
  'Record Type',
  'Main Amount',
  'Modification Psp Reference',
  'Modification Merchant Reference',
];
const REPORT = { name: 'Payment accounting', columns: COLUMNS };

const REFUNDED = ['SentForRefund', 'Refunded'];
const NOT_REFUNDED = ['RefundFailed', 'RefundedReversed'];
const DISPUTED = ['Chargeback', 'ChargebackReversed', 'SecondChargeback'];

function factsOf(row: Row): { account: string; at: string; amountPaise: number } {
  const amountPaise = parseRupees(row('Main Amount').replace(/^-/, ''));
  if (!amountPaise) throw new Error(`The Main Amount "${row('Main Amount')}" is not in rupees.`);
  return { account: row('Merchant Account'), at: timeIn(row, 'Booking Date'), amountPaise };
}

function readRow(row: Row): ListedReversal | null {
  const [detail, paymentRef] = [row('Record Type'), row('Psp Reference')];
  const refundId = refundIdOf(row('Modification Merchant Reference'));
  if (refundId && [...REFUNDED, ...NOT_REFUNDED].includes(detail)) {
    const refund = { ...factsOf(row), refundId, refundOf: paymentRef };
    return REFUNDED.includes(detail)
      ? { kind: 'refunded', ...refund }
      : { kind: 'not_refunded', ...refund, detail };
  }

  const reference = row('Merchant Reference');
  const payRequestId = payRequestIdOf(reference);
  if (!DISPUTED.includes(detail) || !(payRequestId || isAttemptRef(reference))) return null;
  const [won, isSecond] = [detail === 'ChargebackReversed', detail === 'SecondChargeback'];
  const chargebackRef = row('Modification Psp Reference') + (isSecond ? '-2' : '');
  const chargeback = { ...factsOf(row), paymentRef, chargebackRef, isSecond, detail };
  return payRequestId
    ? { kind: won ? 'link_chargeback_won' : 'link_charged_back', payRequestId, ...chargeback }
    : { kind: won ? 'chargeback_won' : 'chargeback', attemptRef: reference, ...chargeback };
}

/** The refunds and chargebacks of our payments. */
export function readAccountingReport(file: Buffer): ListedReversal[] {
  return readReport(file, REPORT, readRow);
}

export const extentOfAccounting = (file: Buffer): Extent =>
  readExtent(file, REPORT, 'Booking Date');
