import { expect, test } from 'vitest';
import { DEBIT_LIFECYCLE, debitAllows } from './debit-lifecycle';
import { hasEnded, isLive, LIVE_STATUSES, MANDATE_LIFECYCLE } from './mandate-lifecycle';
import { MANDATE_STATUSES } from './vocabulary';

test('the four endings are final, and every other status can be revoked', () => {
  const ended = MANDATE_STATUSES.filter(hasEnded);
  expect(ended).toEqual(['revoked', 'expired', 'completed', 'failed']);
  expect(ended.flatMap((status) => Object.keys(MANDATE_LIFECYCLE[status]))).toEqual([]);
  expect(MANDATE_STATUSES.filter(isLive)).toEqual(LIVE_STATUSES);
});

test('only a notified debit can start an attempt', () => {
  expect(Object.keys(DEBIT_LIFECYCLE).filter((status) => debitAllows(status, 'start'))).toEqual([
    'notified',
  ]);
});

test.each(['processing', 'succeeded'])('a %s debit cannot be skipped or marked paid', (status) => {
  expect(['skip', 'pay_outside'].filter((step) => debitAllows(status, step))).toEqual([]);
});

test('an ending cannot recall a debit that is with the bank', () => {
  expect(debitAllows('processing', 'remove')).toBe(false);
});
