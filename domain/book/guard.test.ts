import { describe, expect, test } from 'vitest';
import { guardRefusal, mayResend } from './guard';

const india = (time) => new Date(`2027-02-${time}+05:30`);

function scene({
  now = '05T06:00:00',
  business,
  hold = null,
  mandate,
  debit,
  attempts = [],
  noticeLeadHours = 24,
} = {}) {
  const book = {
    now: india(now),
    today: `2027-02-${now.slice(0, 2)}`,
    noticeLeadHours,
    hold,
    business: { active: true, ...business },
    mandate: {
      status: 'active',
      rail: 'upi',
      maxAmountPaise: 250000,
      startDate: '2027-02-05',
      validUntil: '2027-02-05',
      ...mandate,
    },
    loadedDebits: [],
    attempts: attempts.map((attempt) => ({ debitId: 'x', ...attempt })),
  };
  const notified = {
    id: 'x',
    status: 'notified',
    amountPaise: 250000,
    paidPaise: 0,
    waivedPaise: 0,
    carriedPaise: 0,
    attempts: attempts.length,
    lastFailedAt: null,
    noticeNo: 7,
    noticeDate: '2027-02-05',
    noticeSentAt: india('04T06:00:00'),
    noticeAmountPaise: 250000,
    ...debit,
  };
  return [book, notified];
}

const refusal = (changes) => guardRefusal(...scene(changes));
/** Attempts that started at 06:00:01 on those days. The notice went at 06:00 on the 4th. */
const failed = (...days) =>
  days.map((day) => ({ startedAt: india(`0${day}T06:00:01`), state: 'failed' }));
const rested = { lastFailedAt: india('04T06:00:00') };

test('lets a debit through that is exactly at every limit', () => {
  expect(refusal()).toBeNull();
  expect(refusal({ debit: { paidPaise: 249900, noticeAmountPaise: 100 } })).toBeNull();
  expect(refusal({ now: '05T23:59:59.999' })).toBeNull();
  expect(refusal({ attempts: failed(1, 2), debit: rested })).toBeNull();
  expect(
    refusal({
      attempts: failed(1),
      mandate: { rail: 'enach' },
      debit: { lastFailedAt: india('02T06:00:00') },
    }),
  ).toBeNull();
});

describe('condition 1: the business and mandate are active and valid', () => {
  test.each([
    { business: { active: false } },
    { hold: 'restore' },
    { hold: 'suspension' },
    ...[
      'draft',
      'pending_authorisation',
      'paused',
      'revoked',
      'expired',
      'completed',
      'failed',
    ].map((status) => ({ mandate: { status } })),
    { mandate: { validUntil: '2027-02-04' } },
    { mandate: { startDate: '2027-02-06' } },
  ])('bars %j', (changes) => expect(refusal(changes)).toBe('mandateInForce'));
});

describe('condition 2: the noticed date, in sending hours', () => {
  test.each([
    { debit: { noticeDate: '2027-02-04' } },
    { debit: { noticeDate: '2027-02-06' } },
    { now: '05T10:00:00' },
    { now: '05T21:29:59.999' },
  ])('bars %j', (changes) => expect(refusal(changes)).toBe('onNoticedDateInSendingHours'));
});

describe('condition 3: a notice of 24 hours for exactly this amount', () => {
  test.each([
    { debit: { noticeSentAt: null } },
    { debit: { noticeSentAt: india('04T06:00:00.001') } },
    { noticeLeadHours: 25 },
    { debit: { noticeAmountPaise: 249999 } },
    { debit: { noticeAmountPaise: 250001 } },
    { mandate: { maxAmountPaise: 249999 } },
    { debit: { paidPaise: 1 } },
    { debit: { paidPaise: 250000 } },
    { debit: { waivedPaise: 1 } },
    { debit: { carriedPaise: 1 } },
    { debit: { paidPaise: 249901, noticeAmountPaise: 99 } },
  ])('bars %j', (changes) => expect(refusal(changes)).toBe('noticeOldEnoughForThisAmount'));
});

describe('condition 4: an attempt is left, and the last failed long enough ago', () => {
  test.each([
    { attempts: failed(1, 2, 3), debit: rested },
    { attempts: failed(1) },
    { attempts: failed(1), debit: { lastFailedAt: india('04T06:00:00.001') } },
    {
      attempts: failed(1),
      mandate: { rail: 'enach' },
      debit: { lastFailedAt: india('02T06:00:00.001') },
    },
  ])('bars %j', (changes) => expect(refusal(changes)).toBe('attemptLeftAndRested'));
});

describe('condition 5: notified, by an unused notice, with nothing in flight', () => {
  test.each([
    ...['scheduled', 'processing', 'succeeded', 'failed', 'skipped', 'removed'].map((status) => ({
      debit: { status },
    })),
    { attempts: failed(4), debit: rested },
    ...['sending', 'unknown', 'pending', 'disputed'].map((state) => ({
      attempts: [{ ...failed(1)[0], state }],
      debit: rested,
    })),
  ])('bars %j', (changes) => expect(refusal(changes)).toBe('freshNoticeNothingInFlight'));
});

test('condition 6: a debit that was charged back never runs again', () => {
  expect(refusal({ debit: { failureReason: 'charged_back' } })).toBe('neverChargedBack');
});

test('condition 7: no attempt starts until the last instant of a pay request has passed', () => {
  const [book, debit] = scene({});
  const until = (ms) => guardRefusal(book, { ...debit, payingUntil: new Date(+book.now + ms) });
  expect([until(1), until(0)]).toEqual(['noPayRequestOpen', null]);
});

test('an attempt in doubt is sent again only while conditions 1 to 3 hold', () => {
  const resend = (changes) => mayResend(...scene({ debit: { status: 'processing' }, ...changes }));
  expect(resend()).toBe(true);
  expect(resend({ mandate: { status: 'paused' } })).toBe(false);
  expect(resend({ now: '05T11:00:00' })).toBe(false);
  expect(resend({ now: '06T06:00:00', mandate: { validUntil: '2027-03-01' } })).toBe(false);
  expect(resend({ noticeLeadHours: 48 })).toBe(false);
  expect(resend({ debit: { status: 'succeeded' } })).toBe(false);
});
