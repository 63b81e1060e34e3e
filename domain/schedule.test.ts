import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, monthOf } from './calendar';
import { debitDates, periodOf, validUntil } from './schedule';
import { defaultStart, termsProblem } from './terms';

const fixed = (frequency, startDate, length) => ({
  amountType: 'fixed',
  frequency,
  startDate,
  ...length,
});

describe('schedule', () => {
  test('counts every month from the start date', () => {
    expect(debitDates(fixed('monthly', '2027-12-31', { totalDebits: 5 }))).toEqual([
      '2027-12-31',
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
      '2028-04-30',
    ]);
  });

  test.each([
    ['quarterly', '2027-11-30', ['2027-11-30', '2028-02-29', '2028-05-30']],
    ['half_yearly', '2027-08-31', ['2027-08-31', '2028-02-29', '2028-08-31']],
    ['yearly', '2028-02-29', ['2028-02-29', '2029-02-28', '2030-02-28']],
  ])('counts %s dates from %s as it does months', (frequency, startDate, dates) => {
    expect(debitDates(fixed(frequency, startDate, { endDate: dates[2] }))).toEqual(dates);
  });

  test('includes the end date', () => {
    expect(debitDates(fixed('weekly', '2027-02-01', { endDate: '2027-02-15' }))).toHaveLength(3);
    expect(debitDates(fixed('monthly', '2027-01-31', { endDate: '2027-02-28' }))).toHaveLength(2);
    expect(debitDates(fixed('monthly', '2027-01-31', { endDate: '2027-02-27' }))).toHaveLength(1);
  });

  test('a one-time mandate has one debit, and a variable mandate none', () => {
    expect(debitDates(fixed('one_time', '2027-02-05', { endDate: '2027-06-01' }))).toEqual([
      '2027-02-05',
    ]);
    expect(
      debitDates({
        ...fixed('daily', '2027-02-05', { totalDebits: 9 }),
        amountType: 'variable_max',
      }),
    ).toEqual([]);
  });

  test('validity leaves 15 days after the last debit or period, unless an end date is given', () => {
    const monthly = fixed('monthly', '2027-02-05', { totalDebits: 2 });
    expect(validUntil(monthly)).toBe('2027-03-20');
    expect(validUntil({ ...monthly, amountType: 'variable_max' })).toBe('2027-04-19');
    expect(validUntil({ ...fixed('one_time', '2027-02-05'), amountType: 'variable_max' })).toBe(
      '2027-02-20',
    );
    expect(validUntil(fixed('monthly', '2027-02-05', { endDate: '2027-03-05' }))).toBe(
      '2027-03-05',
    );
  });

  const schedules = fc.record({
    amountType: fc.constant('fixed'),
    frequency: fc.constantFrom('daily', 'weekly', 'monthly'),
    startDate: fc.integer({ min: 0, max: 1500 }).map((days) => addDays('2027-01-01', days)),
    totalDebits: fc.integer({ min: 1, max: 50 }),
  });

  test('a count and the end date that it reaches give the same dates, each in its own period', () => {
    fc.assert(
      fc.property(schedules, (schedule) => {
        const dates = debitDates(schedule);
        expect(new Set(dates).size).toBe(schedule.totalDebits);
        expect(dates.toSorted()).toEqual(dates);
        expect(debitDates({ ...schedule, totalDebits: null, endDate: dates.at(-1) })).toEqual(
          dates,
        );
        dates.forEach((date, period) => expect(periodOf(schedule, date)).toBe(period));
        dates
          .slice(1)
          .forEach((date, period) => expect(periodOf(schedule, addDays(date, -1))).toBe(period));
      }),
      { seed: 31, numRuns: 150 },
    );
  });

  test("a monthly debit falls on the start date's day, or on the last day of a shorter month", () => {
    fc.assert(
      fc.property(schedules, (schedule) => {
        for (const date of debitDates({ ...schedule, frequency: 'monthly' })) {
          const [wanted, last] = [schedule.startDate.slice(8), monthOf(date).to.slice(8)];
          expect(date.slice(8)).toBe(wanted < last ? wanted : last);
        }
      }),
      { seed: 32, numRuns: 150 },
    );
  });
});

describe('terms', () => {
  const today = '2027-01-05';
  const terms = {
    ...fixed('monthly', '2027-01-06', { totalDebits: 12 }),
    amountPaise: 250000,
    rail: 'upi',
  };

  test.each([
    [{}],
    [{ amountPaise: 1_00_000_00 }],
    [{ amountPaise: 1_00_000_01, rail: 'enach' }],
    [{ amountType: 'variable_max', startDate: today }],
    [{ frequency: 'one_time', totalDebits: null }],
    [{ frequency: 'daily', totalDebits: null, endDate: addDays('2027-01-06', 729) }],
    [{ totalDebits: 360 }],
  ])('accepts %j', (change) => expect(termsProblem({ ...terms, ...change }, today, 24)).toBeNull());

  test.each([
    [{ amountPaise: 1_00_000_01 }, 'amountPaise', 'amount_above_upi_limit'],
    [{ startDate: today }, 'startDate', 'start_too_early'],
    [{ amountType: 'variable_max', startDate: '2027-01-04' }, 'startDate', 'start_too_early'],
    [{ endDate: '2027-06-01' }, 'endDate', 'end_date_or_count'],
    [{ totalDebits: null }, 'totalDebits', 'end_date_or_count'],
    [{ frequency: 'one_time' }, 'totalDebits', 'one_time_has_one_debit'],
    [{ totalDebits: null, endDate: today }, 'endDate', 'end_before_start'],
    [
      { frequency: 'daily', totalDebits: null, endDate: addDays('2027-01-06', 730) },
      'endDate',
      'too_many_debits',
    ],
    [{ totalDebits: 361 }, 'totalDebits', 'too_many_years'],
  ])('refuses %j', (change, field, code) => {
    expect(termsProblem({ ...terms, ...change }, today, 24)).toEqual({ field, code });
  });

  test('the earliest and default dates move with the notice lead', () => {
    expect(termsProblem(terms, today, 48)?.code).toBe('start_too_early');
    expect(defaultStart(terms, today, 24)).toBe('2027-01-07');
    expect(defaultStart(terms, today, 48)).toBe('2027-01-08');
    expect(defaultStart({ ...terms, rail: 'enach' }, today, 24)).toBe('2027-01-12');
  });
});
