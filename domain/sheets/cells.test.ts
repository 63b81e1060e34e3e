import { expect, test } from 'vitest';
import { matchKey, readAmount, readDate } from './cells';

test.each([
  ['2,500/-', 2500_00],
  ['Rs. 2,500.50', 2500_50],
  ['₹ २५००', 2500_00],
  ['2,36,000.00 Dr', 2_36_000_00],
  ['4,000.00 Cr', -4000_00],
  ['4000Cr.', -4000_00],
  ['-500', -500_00],
  ['₹-500', -500_00],
  ['500-', -500_00],
  ['(500.00)', -500_00],
  ['(-)500', -500_00],
  ['2500.0000', 2500_00],
  ['2.500', null],
  ['2500,50', null],
  ['2500.555', null],
  ['25-00', null],
  ['two', null],
])('the amount %s', (cell, paise) => {
  expect(readAmount(cell)).toBe(paise);
});

test.each([
  '05/02/2040',
  '5-2-40',
  '5.02.2040',
  '2040-02-05',
  '2040-02-05 00:00:00',
  '20400205',
  '05-Feb-40',
  '5th February, 2040',
  'Sun, Feb 5, 2040',
  '५ फ़रवरी २०४०',
  '51171',
])('%s is the fifth of February', (cell) => {
  expect(readDate(cell)).toBe('2040-02-05');
});

test.each(['30/02/2040', '02/25/2040', 'Feb 2040', '5', '5/2/204', 'soon'])(
  '%s is no date',
  (cell) => {
    expect(readDate(cell)).toBeNull();
  },
);

test('a flat is the same however it is spaced, but its numbers are not run together', () => {
  expect(new Set(['A-101', 'a 101', 'A101', 'A/१०१'].map(matchKey)).size).toBe(1);
  expect(matchKey('1-101')).not.toBe(matchKey('11-01'));
});
