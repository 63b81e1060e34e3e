import { expect, test } from 'vitest';
import { financialYearOf, monthsToShow } from './months';

const business = { createdAt: '2026-11-30T19:00:00Z' };

test("the months run back to the one in which the business was set up, by India's calendar", () => {
  const months = monthsToShow(business, '2028-02-29');
  expect([months[0], months.at(-1), months.length]).toEqual(['2028-02-01', '2026-12-01', 15]);
});

test('a new business can look back a year', () => {
  expect(monthsToShow(business, '2026-12-01').at(-1)).toBe('2026-01-01');
});

test('the financial year turns on 1 April', () => {
  expect(financialYearOf('2027-03-31')).toEqual({ from: '2026-04-01', to: '2027-03-31' });
  expect(financialYearOf('2027-04-01')).toEqual({ from: '2027-04-01', to: '2028-03-31' });
});
