import { stringify } from 'csv-stringify/sync';
import type { Charge } from '../books/records';
import { FAILURES } from '../failures';
import { CREDENTIALS } from '../settings';
import { indianTime } from '../time';
import type { World } from '../world';
import { debitItem } from './debits';
import { linkPaymentItem } from './link-payments';
import { setupItem } from './mandates';
import { findPayment } from './refunds';

const HEADER = [
  'Company Account',
  'Merchant Account',
  'Psp Reference',
  'Merchant Reference',
  'Payment Method',
  'Creation Date',
  'Creation Date Time Zone',
  'Currency',
  'Amount',
  'Type',
  'Acquirer Response',
  'Shopper Reference',
];

function responseOf({ status, failure = 'other' }: Pick<Charge, 'status' | 'failure'>): string {
  if (status !== 'failed') return status === 'succeeded' ? 'APPROVED' : 'UNKNOWN';
  const { reason } = FAILURES[failure].adyen;
  return reason === 'Refused' ? 'DECLINED' : reason.toUpperCase().replaceAll(' ', '_');
}

/** Before anything in the books. */
const FIRST_TRADE_MS = Date.UTC(2020, 0, 1);

/**
 * A report's dates and accounts show only in its rows. So each account has two payments that are
 * not the caller's: one long ago and one just now, both refused.
 */
function withOtherTrade(world: World, header: string[], rows: unknown[][]): string {
  const { adyenResources, setupRequests } = world.books;
  const accounts = new Set([
    ...adyenResources.keys().filter((id) => adyenResources.require(id).kind === 'merchants'),
    ...setupRequests.all().map((request) => setupItem(request).merchantAccountCode),
  ]);
  const refusedAt = (at: number): unknown[][] =>
    [...accounts].map((account, index) => {
      const cells: Record<string, string | undefined> = {
        'Company Account': CREDENTIALS.ADYEN_COMPANY_ID,
        'Merchant Account': account,
        'Psp Reference': `T${Math.floor(at / 1000)}${String(index).padStart(5, '0')}`,
        'Merchant Reference': 'other-trade',
        'Creation Date': indianTime(at),
        'Booking Date': indianTime(at),
        'Creation Date Time Zone': 'IST',
        TimeZone: 'IST',
        Currency: 'INR',
        Amount: '1.00',
        'Acquirer Response': 'DECLINED',
        'Record Type': 'Refused',
      };
      return header.map((heading) => cells[heading]);
    });
  return stringify([header, ...refusedAt(FIRST_TRADE_MS), ...rows, ...refusedAt(world.now())]);
}

/** The Received payment details report for the whole company, with the columns that UPI fills. */
export function receivedPaymentsReport(world: World): string {
  const { charges, payments, linkPayments, setupRequests, tokens } = world.books;
  const debits = charges.all().filter(({ paymentRef }) => !payments.get(paymentRef));
  const approvals = setupRequests.all().flatMap((request) => {
    const token = request.approved && tokens.group(request.shopperReference)[0];
    if (!token) return [];
    return { payment: { status: 'succeeded' as const, at: token.at }, item: setupItem(request) };
  });
  const received = [
    ...approvals,
    ...debits.map((payment) => ({ payment, item: debitItem(world, payment) })),
    ...linkPayments.all().map((payment) => ({ payment, item: linkPaymentItem(payment) })),
  ].sort((first, second) => first.payment.at - second.payment.at);
  const rows = received.map(({ payment, item }) => {
    return [
      CREDENTIALS.ADYEN_COMPANY_ID,
      item.merchantAccountCode,
      item.pspReference,
      item.merchantReference,
      item.paymentMethod,
      indianTime(payment.at),
      'IST',
      item.amount.currency,
      (item.amount.value / 100).toFixed(2),
      'Payment',
      responseOf(payment),
      item.additionalData.shopperReference,
    ];
  });
  return withOtherTrade(world, HEADER, rows);
}

const ACCOUNTING_HEADER = [
  'Merchant Account',
  'Psp Reference',
  'Merchant Reference',
  'Booking Date',
  'TimeZone',
  'Main Amount',
  'Record Type',
  'Modification Psp Reference',
  'Modification Merchant Reference',
];

/** The Payment accounting report's refunds and chargebacks. */
export function accountingReport(world: World): string {
  const { refunds, chargebacks, payments } = world.books;
  const decided = refunds.all().filter(({ status }) => status !== 'pending');
  const rows = [
    ...decided.map((refund) => ({
      ...refund,
      type: refund.status === 'failed' ? 'RefundFailed' : 'SentForRefund',
    })),
    ...chargebacks.all().flatMap(({ wonAt, reopens, ...chargeback }) => {
      const type = reopens ? 'SecondChargeback' : 'Chargeback';
      const taken = { ...chargeback, id: reopens ?? chargeback.id, type, reference: '' };
      return wonAt === undefined
        ? taken
        : [taken, { ...taken, at: wonAt, type: 'ChargebackReversed' }];
    }),
  ]
    .filter(({ paymentRef }) => !payments.get(paymentRef))
    .map(({ paymentRef, at, amountPaise, type, id, reference }) => {
      const { item } = findPayment(world, paymentRef);
      const names = [item.merchantAccountCode, paymentRef, item.merchantReference];
      return [...names, indianTime(at), 'IST', (amountPaise / 100).toFixed(2), type, id, reference];
    });
  return withOtherTrade(world, ACCOUNTING_HEADER, rows);
}
