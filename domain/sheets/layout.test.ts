import { expect, test } from 'vitest';
import { IMPORT_KINDS } from '../batch-words';
import { LANGUAGES } from '../vocabulary';
import { readEntries } from './entries';
import { findLayout } from './layout';
import { sampleSheet } from './samples';

function read(kind, text: string, { merges = [], dateOrder = undefined } = {}) {
  const rows = text.split('\n').map((line, index) => ({ line: index + 1, cells: line.split('|') }));
  const sheet = { name: 'Sheet', rows, merges, cutShort: false };
  const layout = findLayout(kind, sheet, {});
  return { ...layout, entries: readEntries(sheet, { kind, layout, dateOrder, mends: {} }) };
}

const ASHA = { name: 'Asha', mobile: '9876543210' };

test.each([
  [
    'Wing|Unit|Name|Contact No.|Maintenance',
    'A|101|Asha|9,87,65,43,210.00|2500',
    { label: 'A-101' },
  ],
  ['ownerName|flatNo|ownerMobileNo|maintenanceAmount', 'Asha|7|9876543210.0|2500', { label: '7' }],
  ['क्र.|फ़्लैट नं|मालिक का नाम|मोबाइल नंबर|मासिक शुल्क', '1|7|Asha|9876543210|2500', { label: '7' }],
  [
    "Father Name|Student Name|Aadhaar|Father's Phone|Fee",
    'Ram|Asha|919999999999|9876543210|2500',
    {},
  ],
  ['Name|Phone 1 - Value|Phone 2 - Value|Rent (Rs.)', 'Asha|0141 222333|9876543210|2500', {}],
  ['Name|Mobile|Mode|Amount|Amount paid', 'Asha|9876543210|Cash|2500|100', {}],
  [
    'Name|Mobile|Mode|EMI|Duration in months',
    'Asha|9876543210|Weekly|2500|6',
    { frequency: 'weekly', totalDebits: 6 },
  ],
])('%s', (header, row, more) => {
  const { entries } = read(
    'mandates',
    `Shanti Society\nMaintenance for members\n${header}\n${row}`,
  );
  expect(entries).toEqual([{ line: 4, fields: { ...ASHA, amountPaise: 2500_00, ...more } }]);
});

test('cells pasted without a header lose no row', () => {
  const { entries } = read('mandates', 'Asha|9876543210|2500');
  expect(entries).toEqual([{ line: 1, fields: { ...ASHA, amountPaise: 2500_00 } }]);
});

test.each([
  ['Name|Mobile|Maintenance|Previous Year Balance', 'Asha|9876543210|2500|900', [2, 3]],
  ['Name|Mobile|Loan amount', 'Asha|9876543210|25000', [2]],
  ['Name|Mobile|April', 'Asha|9876543210|2500', [2]],
])('%s asks which column is the amount', (header, row, columns) => {
  const { questions, entries } = read('mandates', `${header}\n${row}`);
  expect(questions).toEqual([{ field: 'amountPaise', columns }]);
  expect(entries[0].problem).toEqual({ field: 'amountPaise', code: 'column_needed' });
});

test('twelve unnamed digits are not taken for a mobile', () => {
  expect(read('mandates', 'Name|UID|Fee\nAsha|919876543210|500').columns.mobile).toBeUndefined();
});

test("Tally's totals and advances are left out, and a party called Total is not", () => {
  const { entries } = read(
    'bills',
    `Receivables
Date|Ref. No.|Party's Name|Pending Amount|Due on|Overdue by days
1-Jan-40|17|Total Solutions|2,36,000.00 Dr|9-Jan-40|3
1-Jan-40|On Account|Gupta Stores|4,000.00 Cr||
||Total|2,32,000.00 Dr||`,
  );
  expect(entries.map((entry) => entry.leftOut)).toEqual([undefined, 'advance', 'total']);
  expect(entries[0].fields).toEqual({
    name: 'Total Solutions',
    label: '17',
    amountPaise: 2_36_000_00,
    date: '2040-01-09',
  });
});

test("a party's row names the bills below it, and is not billed itself", () => {
  const { entries } = read('bills', 'Party name|Bill no|Balance\nGupta||300\n|1|100\n|2|200');
  expect(entries.map(({ fields, leftOut }) => leftOut ?? `${fields.name} ${fields.label}`)).toEqual(
    ['total', 'Gupta 1', 'Gupta 2'],
  );
});

test('a merged name is filled down, and a merged amount is not', () => {
  const merges = [0, 1, 3].map((column) => ({ column, from: 2, to: 3 }));
  const { entries } = read('mandates', 'Name|Mobile|Flat|Amount\nAsha|9876543210|1|500\n||2|', {
    merges,
  });
  expect(entries[1].fields).toEqual({ ...ASHA, label: '2' });
});

test('a column with the month first is never read half one way', () => {
  const text = 'Party|Amount|Due date\nA|1|02/03/2040\nB|1|02/25/2040';
  const codes = read('bills', text).entries.map((entry) => entry.problem?.code);
  expect(codes).toEqual(['date_order_unclear', 'date_order_unclear']);
  const { entries } = read('bills', text, { dateOrder: 'month_first' });
  expect(entries.map((entry) => entry.fields.date)).toEqual(['2040-02-03', '2040-02-25']);
});

test.each(IMPORT_KINDS.flatMap((kind) => LANGUAGES.map((language) => [kind, language])))(
  'each column of the sample of %s in %s is recognised',
  (kind, language) => {
    const text = sampleSheet(kind, language, '2040-01-02')
      .map((cells) => cells.join('|'))
      .join('\n');
    const date = kind === 'bills' ? 'date' : 'startDate';
    expect(read(kind, text).columns).toEqual({
      name: 0,
      mobile: 1,
      label: 2,
      amountPaise: 3,
      [date]: 4,
    });
  },
);
