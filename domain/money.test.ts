import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decimalRupees, formatRupees, parseRupees } from './money';

const seeded = { seed: 20270105, numRuns: 500 };
const anyPaise = fc.integer({ min: 0, max: 99_99_99_999_99 });

describe('parseRupees', () => {
  test.each([
    ['2500', 250000],
    ['2,500', 250000],
    ['₹ 2500.50', 250050],
    ['Rs. 1,00,000', 10000000],
    ['rs 100,000', 10000000],
    ['INR 10,00,000.00', 100000000],
    ['२५००', 250000],
    ['२,५००.५', 250050],
    ['২৫০০', 250000],
    ['２５００', 250000],
    ['2 500', 250000],
    ['2\u00a0500', 250000],
    ['2500/-', 250000],
    ['2500 रुपये', 250000],
    ['  159.20 ', 15920],
    ['159.2', 15920],
    ['1.15', 115],
    ['.5', 50],
    ['5.', 500],
  ])('reads %s', (typed, paise) => expect(parseRupees(typed)).toBe(paise));

  test.each([
    '',
    '.',
    '₹',
    '10.005',
    '2,50',
    '2.500,00',
    '1e3',
    '-5',
    '1..5',
    '0x10',
    '12 34',
    '9'.repeat(20),
  ])('refuses %j', (typed) => expect(parseRupees(typed)).toBeNull());

  test('reads back every amount that we show', () => {
    fc.assert(
      fc.property(anyPaise, (paise) => {
        expect(parseRupees(formatRupees(paise))).toBe(paise);
        expect(parseRupees(decimalRupees(paise))).toBe(paise);
      }),
      seeded,
    );
  });

  test('gives whole paise or nothing, whatever is typed', () => {
    const typed = fc.string({ unit: fc.constantFrom(...'0123456789०९.,₹ -e') });
    fc.assert(
      fc.property(typed, (text) => {
        expect(Number.isSafeInteger(parseRupees(text) ?? 0)).toBe(true);
      }),
      seeded,
    );
  });
});

test.each([
  [10000000, '₹1,00,000'],
  [100000000, '₹10,00,000'],
  [15920, '₹159.20'],
  [105, '₹1.05'],
  [0, '₹0'],
])('formats %i paise as %s', (paise, text) => expect(formatRupees(paise)).toBe(text));

test('a reversal keeps its sign, also under a rupee', () => {
  expect([-1500_50, -5].map((paise) => decimalRupees(paise))).toEqual(['-1500.50', '-0.05']);
  expect(formatRupees(-1500_50)).toBe('−₹1,500.50');
});
