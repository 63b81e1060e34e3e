// Adyen's Received payment details report. Its columns can be reordered, so it is read by header.
import { parse } from 'csv-parse/sync';
import { parseRupees } from '../../../domain/money';
import type { ListedPayment, PaymentState } from '../rail';
import { isAttemptRef, isOurShopper, payRequestIdOf } from './references';
import { readRefusal } from './refusals';

const COLUMNS = [
  'Merchant Account',
  'Psp Reference',
  'Merchant Reference',
  'Creation Date',
  'Creation Date Time Zone',
  'Amount',
  'Acquirer Response',
] as const;

type Column = (typeof COLUMNS)[number] | 'Shopper Reference';
type Row = (column: Column) => string;
type Line = { record: string[]; info: { lines: number } };

const ADVICE = 'Use the file as Adyen gives it: a spreadsheet changes dates and numbers.';
const DELIMITERS = [',', ';', '\t'];
/** Adyen's own default, and the settings that an Indian company would choose instead. */
const ZONES = new Map(
  Object.entries({ IST: '+05:30', UTC: 'Z', GMT: 'Z', CET: '+01:00', CEST: '+02:00' }),
);
const CREATION_DATE = /^(\d{4}-\d\d-\d\d)[ T](\d\d:\d\d(?::\d\d)?)$/;

/** Older reports call the zone's column TimeZone. */
const keyOf = (heading: string): string =>
  heading
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace(/^timezone$/, 'creationdatetimezone');

const isHeader = ({ record }: Line): boolean => record.map(keyOf).includes('pspreference');

/** The lines from the header on. A spreadsheet may have saved them with another separator. */
function linesOf(file: Buffer): [Line, ...Line[]] {
  for (const delimiter of DELIMITERS) {
    const options = {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      info: true,
      relax_column_count: true,
      relax_quotes: true,
    };
    const lines = parse(file, options) as unknown as Line[];
    const start = lines.findIndex(isHeader);
    if (start >= 0) return lines.slice(start) as [Line, ...Line[]];
  }
  throw new Error(
    'This is not a Received payment details report in CSV: no line has the heading Psp Reference.',
  );
}

function createdAt(row: Row): string {
  const zone = row('Creation Date Time Zone');
  const offset = ZONES.get(zone.toUpperCase());
  if (!offset) throw new Error(`The time zone "${zone}" is not known. Have Adyen report in IST.`);
  const [, day, time] = CREATION_DATE.exec(row('Creation Date')) ?? [];
  const at = new Date(`${day}T${time}${offset}`);
  if (Number.isNaN(at.getTime())) {
    throw new Error(`The Creation Date "${row('Creation Date')}" is not YYYY-MM-DD HH:MM:SS.`);
  }
  return at.toISOString();
}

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
  const facts = { account, at: createdAt(row), amountPaise };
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

/** Our payments in the report. Throws an error that names the line and the fault. */
export function readAdyenReport(file: Buffer): ListedPayment[] {
  const [header, ...lines] = linesOf(file);
  const keys = header.record.map(keyOf);
  const missing = COLUMNS.filter((column) => !keys.includes(keyOf(column)));
  if (missing.length > 0) throw new Error(`The report has no column ${missing.join(', ')}.`);

  return lines.flatMap(({ record, info }) => {
    try {
      // Its cells would otherwise be read under the wrong headings.
      if (record.join('').trim() && record.length !== keys.length) {
        throw new Error(`It has ${record.length} cells, and the header has ${keys.length}.`);
      }
      return readRow((column) => record[keys.indexOf(keyOf(column))]?.trim() ?? '') ?? [];
    } catch (cause) {
      throw new Error(`Line ${info.lines} of the report: ${(cause as Error).message} ${ADVICE}`, {
        cause,
      });
    }
  });
}
