import { expect, test } from 'vitest';
import { statementMonths } from './statement';

test("the months run back to the one in which the business was set up, by India's calendar", () => {
  const business = { createdAt: '2026-11-30T19:00:00Z' };
  expect(statementMonths(business, '2027-02-28')).toEqual([
    '2027-02-01',
    '2027-01-01',
    '2026-12-01',
  ]);
});
