import { expect, test } from 'vitest';
import { readAdyenReport } from './report';

const HEADER =
  'Merchant Account,Psp Reference,Merchant Reference,Creation Date,Creation Date Time Zone,Amount,Acquirer Response,Shopper Reference';
const PAID = 'Shop,PSP1,DxA1,2027-03-02 06:00:00,IST,2143.10,APPROVED,Mx';
const CLEAN = `${HEADER}\n${PAID}\n`;
const read = (text, encoding) => readAdyenReport(Buffer.from(text, encoding));
const reversed = (line) => line.split(',').reverse().join();

test.each([
  ['as it comes', CLEAN],
  ['with its columns reordered', `${reversed(HEADER)}\n${reversed(PAID)}`],
  ['with a title, empty rows and a mark', `\uFEFFMarch\r\n\r\n${HEADER}\r\n,,\r\n${PAID}\r\n\r\n`],
  ['with mixed line ends', `${HEADER}\r\n${PAID}\n,,\r\n`],
  ['with semicolons', CLEAN.replaceAll(',', ';')],
  ['in UTF-16 with tabs', `\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le'],
  ['with a grouped amount', CLEAN.replace('2143.10', '"2,143.1"')],
  ['in the older layout', CLEAN.replace('Creation Date Time Zone', 'TimeZone')],
  ["in Amsterdam's time", CLEAN.replace('06:00:00,IST', '01:30:00,CET')],
  ["among other people's payments", `${CLEAN}Shop,PSP2,Order 7,x,x,x,APPROVED,\n`],
])('the report is read %s', (_how, text, encoding) => {
  expect(read(text, encoding)).toEqual([
    {
      kind: 'succeeded',
      account: 'Shop',
      paymentRef: 'PSP1',
      attemptRef: 'DxA1',
      amountPaise: 2_143_10,
      at: '2027-03-02T00:30:00.000Z',
      drawnOn: { mandateRef: 'Mx', token: null },
    },
  ]);
});

test.each([
  ['NOT_ENOUGH_BALANCE', { kind: 'failed', reason: 'insufficient_funds' }],
  ['Declined', { kind: 'failed', reason: 'other' }],
  ['ERROR', { kind: 'pending' }],
  ['Unknown', { kind: 'pending' }],
  ['', { kind: 'pending' }],
])('the response %j is %j', (response, state) => {
  expect(read(CLEAN.replace('APPROVED', response))).toMatchObject([state]);
});

test.each([
  ['', 'no line has the heading Psp Reference'],
  [CLEAN.replace('Amount', 'Sum'), 'no column Amount'],
  [CLEAN.replace('2143.10', '"2143,10"'), 'Line 2 of the report: The Amount "2143,10"'],
  [CLEAN.replace('2143.10', '2,143.10'), 'It has 9 cells, and the header has 8'],
  [CLEAN.replace('2027-03-02', '02/03/2027'), 'is not YYYY-MM-DD'],
  [CLEAN.replace('IST', 'PST'), 'The time zone "PST"'],
  [CLEAN.replace('PSP1', '8.82601E+15'), 'is not letters and digits'],
])('%j is refused: %s', (text, message) => {
  expect(() => read(text)).toThrow(message);
});
