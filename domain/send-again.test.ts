import { expect, test } from 'vitest';
import { successorTerms } from './send-again';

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
