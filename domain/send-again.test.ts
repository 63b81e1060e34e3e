import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountBeforeRise, successorStart, successorTerms } from './send-again';

const ended = {
  amountType: 'fixed',
  amountPaise: 250000,
  frequency: 'monthly',
  rail: 'upi',
  periodCount: 12,
  balance: { paidPaise: 0 },
};

test('a fixed mandate repeats its instalment as often as it is owed', () => {
  expect(successorTerms({ ...ended, owedPaise: 750000 })).toMatchObject({
    amountPaise: 250000,
    totalDebits: 3,
  });
});

test("a variable mandate's dues become one fixed debit, or several above the rail's limit", () => {
  const variable = { ...ended, amountType: 'variable_max' };
  expect(successorTerms({ ...variable, owedPaise: 123456 })).toMatchObject({
    amountType: 'fixed',
    amountPaise: 123456,
    frequency: 'one_time',
  });
  expect(successorTerms({ ...variable, owedPaise: 1_50_000_00 })).toMatchObject({
    amountPaise: 75_000_00,
    frequency: 'monthly',
    totalDebits: 2,
  });
});

test('a variable mandate that was never approved keeps its terms', () => {
  expect(successorTerms({ ...ended, amountType: 'variable_max', owedPaise: 0 })).toMatchObject({
    amountType: 'variable_max',
    amountPaise: 250000,
    totalDebits: 12,
  });
});

test('an uneven debt never makes a larger instalment, or asks for more than is owed', () => {
  expect(successorTerms({ ...ended, owedPaise: 6000_00 })).toMatchObject({
    amountPaise: 2000_00,
    totalDebits: 3,
  });
});

test('whole rupees that are owed become whole-rupee instalments that add up to them', () => {
  const rupees = (max) => fc.integer({ min: 1, max }).map((whole) => whole * 100);
  fc.assert(
    fc.property(
      rupees(20_000),
      fc.integer({ min: 1, max: 60 }),
      rupees(20_000),
      (amountPaise, whole, part) => {
        const owedPaise = amountPaise * (whole - 1) + Math.min(part, amountPaise);
        const terms = successorTerms({ ...ended, amountPaise, periodCount: 60, owedPaise });
        const lastPaise = terms.lastAmountPaise ?? terms.amountPaise;
        expect(terms.amountPaise * (terms.totalDebits - 1) + lastPaise).toBe(owedPaise);
        expect([terms.amountPaise % 100, lastPaise % 100]).toEqual([0, 0]);
        expect(terms.amountPaise).toBeLessThanOrEqual(amountPaise);
      },
    ),
    { seed: 1 },
  );
});

test('cash paid on a mandate that was never approved is not asked for again', () => {
  const terms = successorTerms({ ...ended, owedPaise: 0, balance: { paidPaise: 2500_00 } });
  expect(terms).toMatchObject({ amountPaise: 2500_00, totalDebits: 11 });
});

test.each([
  ['monthly', '2040-01-31', '2040-02-10', '2040-02-29'],
  ['monthly', '2040-01-31', '2040-02-28', '2040-02-29'],
  ['monthly', '2040-01-31', '2040-02-29', '2040-03-31'],
  ['monthly', '2040-04-30', '2040-02-10', '2040-04-30'],
  ['weekly', '2040-01-31', '2040-02-10', '2040-02-14'],
  ['one_time', '2040-01-31', '2040-02-10', '2040-02-12'],
])(
  '%s from 31 January, unpaid since %s, sent on %s, starts on %s',
  (frequency, oldestDueDate, today, start) => {
    const agreed = { ...ended, frequency, startDate: '2040-01-31' };
    expect(
      successorStart(agreed, ended, {
        dueDates: ['2040-12-31', oldestDueDate],
        today,
        noticeLeadHours: 24,
      }),
    ).toBe(start);
  },
);

test.each([
  [['2040-01-31', '2040-03-20', '2040-02-20'], '2040-03-20'],
  [['2040-01-31', '2040-02-05'], '2040-02-12'],
])('bills of %s, sent again on 10 February, are taken on %s', (dueDates, start) => {
  const agreed = { ...ended, amountType: 'variable_max', startDate: '2040-01-01' };
  const facts = { dueDates, today: '2040-02-10', noticeLeadHours: 24 };
  expect(successorStart(agreed, ended, facts)).toBe(start);
});

test.each([
  ['a rise ahead', [2000, 2000, 5000], 2000],
  ['one discount', [100, 5000, 5000], 5000],
  ['a smaller last instalment', [300], 5000],
  ['nothing ahead', [], 5000],
])('with %s, instalments of 5,000 are offered as %j allows', (_, ahead, offered) => {
  expect(amountBeforeRise(5000, ahead)).toBe(offered);
});
