import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitTotal } from './instalments';
import { successorTerms } from './send-again';

const amountsOf = ({ amountPaise, lastAmountPaise }, count) => [
  ...Array(count - 1).fill(amountPaise),
  lastAmountPaise ?? amountPaise,
];
const sum = (amounts) => amounts.reduce((total, paise) => total + paise, 0);

test.each([
  [14999_00, 7, 2143_00, 2141_00],
  [12000_00, 6, 2000_00, null],
  [1000_50, 3, 334_00, 332_50],
  [999_99, 1, 999_99, null],
  // Whole rupees would be 364 × ₹28, which is more than the total already.
  [10000_00, 365, 27_40, 26_40],
])('%i paise in %i is %i, and last %s', (total, count, amountPaise, lastAmountPaise) => {
  expect(splitTotal(total, count)).toEqual({ amountPaise, lastAmountPaise });
});

test('a total too small for its count cannot be split', () => {
  expect(splitTotal(5_99, 6)).toBeNull();
});

test('instalments add up to the total, and only the last is smaller', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 730 }),
    fc.nat(10_00_000_00),
    (count, more) => {
      // From ₹9 each, rounding up by a paisa cannot eat the last of 730.
      const total = count * 9_00 + more;
      const split = splitTotal(total, count);
      const amounts = amountsOf(split, count);
      expect(sum(amounts)).toBe(total);
      expect(amounts.at(-1)).toBeGreaterThanOrEqual(1_00);
      expect(amounts.at(-1)).toBeLessThanOrEqual(split.amountPaise);
      const canBeWhole = count > 1 && total >= count * count * 1_00;
      expect(canBeWhole ? split.amountPaise % 1_00 : 0).toBe(0);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('Send again covers all that is owed, in instalments no larger than before', () => {
  const property = fc.property(
    fc.integer({ min: 9_00, max: 5000_00 }),
    fc.nat(2999),
    (amountPaise, share) => {
      const owedPaise = 1_00 + Math.floor((amountPaise * share) / 100);
      const ended = { amountType: 'fixed', frequency: 'monthly', rail: 'upi', periodCount: 30 };
      const terms = successorTerms({ ...ended, amountPaise, owedPaise, balance: { paidPaise: 0 } });
      const amounts = amountsOf(terms, terms.totalDebits);
      expect(sum(amounts)).toBe(owedPaise);
      expect(Math.max(...amounts)).toBeLessThanOrEqual(amountPaise);
      expect(Math.min(...amounts)).toBeGreaterThanOrEqual(1_00);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
