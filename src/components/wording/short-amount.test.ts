import { expect, test } from 'vitest';
import { shortAmount } from './short-amount';

test.each([
  [999_99, 999, undefined],
  [1_000_00, 1, 'thousand'],
  [1_150_00, 1.15, 'thousand'],
  [99_600_00, 99.6, 'thousand'],
  [99_999_99, 99.9, 'thousand'],
  [1_00_000_00, 1, 'lakh'],
  [99_99_999_00, 99.9, 'lakh'],
  [125_60_00_000_00, 125, 'crore'],
])('%i paise read as %d %s', (paise, number, unit) => {
  expect(shortAmount(paise)).toEqual({ number, unit });
});
