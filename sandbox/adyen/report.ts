import { stringify } from 'csv-stringify/sync';
import type { Charge } from '../books/records';
import { FAILURES } from '../failures';
import { CREDENTIALS } from '../settings';
import { indianTime } from '../time';
import type { World } from '../world';
import { debitItem } from './debits';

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

/** The Received payment details report for the whole company, with the columns that UPI fills. */
export function receivedPaymentsReport(world: World): string {
  const { charges, payments } = world.books;
  const debits = charges.all().filter(({ paymentRef }) => !payments.get(paymentRef));
  const rows = debits.map((payment) => {
    const item = debitItem(world, payment);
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
  return stringify([HEADER, ...rows]);
}
