import { expect, test } from 'vitest';
import { earliestRunDate, runTime } from './timing';

const india = (time) => new Date(`2027-03-${time.replace(' ', 'T')}+05:30`);

test.each([
  ['upi', '01 14:00', '2027-03-02'],
  ['enach', '01 08:00', '2027-03-02'],
  ['enach', '01 08:01', '2027-03-03'],
  ['enach', '01 14:00', '2027-03-03'],
])('on %s, at %s, the first date that can be promised is %s', (rail, time, date) => {
  const conditions = { rail, now: india(time), noticeLeadHours: 24, lastFailedAt: null };
  expect(earliestRunDate(conditions)).toBe(date);
});

test.each([
  ['01 06:00', '02 08:59', '02 08:59'],
  ['01 06:00', '02 09:00', null],
  ['01 14:00', '01 15:00', '02 14:00'],
])('an eNACH debit noticed at %s for the 2nd, seen at %s, runs at %s', (sent, now, runs) => {
  const mandate = { rail: 'enach', validUntil: '2027-12-31' };
  const book = { mandate, now: india(now), noticeLeadHours: 24 };
  const debit = { status: 'notified', noticeSentAt: india(sent), noticeDate: '2027-03-02' };
  expect(runTime(book, debit, '2027-03-02')).toEqual(runs && india(runs));
});
