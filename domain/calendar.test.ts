import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayOf, endOfDay, monthOf, startOfDay } from './calendar';
import { isSendingTime, nextSendingTime, sendingMsLeftInDay } from './sending-hours';

const india = (time) => new Date(`${time}+05:30`);

test('a day begins at midnight in India', () => {
  expect(dayOf(new Date('2027-01-31T18:29:59.999Z'))).toBe('2027-01-31');
  expect(dayOf(new Date('2027-01-31T18:30:00.000Z'))).toBe('2027-02-01');
  expect(startOfDay('2027-02-01')).toEqual(endOfDay('2027-01-31'));
});

test("agrees with the zone database's Asia/Kolkata", () => {
  const format = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Kolkata' });
  const instants = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2090-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, (instant) => {
      expect(dayOf(instant)).toBe(format.format(instant));
    }),
    { seed: 7 },
  );
});

test.each([
  ['2028-02-10', '2028-02-01', '2028-02-29'],
  ['2027-12-31', '2027-12-01', '2027-12-31'],
  ['2027-04-01', '2027-04-01', '2027-04-30'],
])('the month of %s', (day, from, to) => expect(monthOf(day)).toEqual({ from, to }));

test.each([
  ['05T00:00:00.000', '05T06:00:00.000'],
  ['05T05:59:59.999', '05T06:00:00.000'],
  ['05T06:00:00.000', '05T06:00:00.000'],
  ['05T09:59:59.999', '05T09:59:59.999'],
  ['05T10:00:00.000', '05T13:00:00.000'],
  ['05T16:59:59.999', '05T16:59:59.999'],
  ['05T17:00:00.000', '05T21:30:00.000'],
  ['05T23:59:59.999', '05T23:59:59.999'],
])('from %s, sending may start at %s', (from, expected) => {
  expect(nextSendingTime(india(`2027-02-${from}`))).toEqual(india(`2027-02-${expected}`));
  expect(isSendingTime(india(`2027-02-${from}`))).toBe(from === expected);
});

test.each([
  ['00:00', 10.5],
  ['09:30', 7],
  ['18:00', 2.5],
  ['23:15', 0.75],
])('at %s, %f sending hours are left', (time, hours) => {
  expect(sendingMsLeftInDay(india(`2027-02-05T${time}:00`))).toBe(hours * 3_600_000);
});
