import type { StoredDebitStatus } from './vocabulary';

export type DebitStep =
  | 'notify'
  | 'start'
  | 'unsend'
  | 'succeed'
  | 'fail'
  | 'skip'
  | 'pay_outside'
  | 'settle'
  | 'reschedule'
  | 'dispute'
  | 'remove';

const WAITING = {
  succeed: 'succeeded',
  fail: 'failed',
  skip: 'skipped',
  pay_outside: 'skipped',
  settle: 'skipped',
  remove: 'removed',
} as const;

/** A reversal makes a closed debit owe again, or leaves it settled in another way. */
const REOPENING = {
  reschedule: 'scheduled',
  fail: 'failed',
  remove: 'removed',
  settle: 'skipped',
} as const;

/**
 * What may happen to a debit in each status. `succeed` and `dispute` are open wherever an attempt
 * may lie behind the status, because the provider's word that money moved is never dropped.
 * `skip` and `pay_outside` say where the merchant may; `settle` follows once nothing is owed.
 */
export const DEBIT_LIFECYCLE: Record<
  StoredDebitStatus,
  Partial<Record<DebitStep, StoredDebitStatus>>
> = {
  scheduled: { ...WAITING, notify: 'notified' },
  notified: { ...WAITING, start: 'processing', reschedule: 'scheduled', dispute: 'processing' },
  processing: { unsend: 'notified', succeed: 'succeeded', fail: 'failed', settle: 'skipped' },
  failed: {
    notify: 'notified',
    succeed: 'succeeded',
    dispute: 'processing',
    fail: 'failed',
    pay_outside: 'skipped',
    settle: 'skipped',
  },
  skipped: { ...REOPENING, succeed: 'succeeded' },
  succeeded: { ...REOPENING, dispute: 'processing' },
  removed: { pay_outside: 'removed', succeed: 'succeeded' },
};

export function debitAllows(status: StoredDebitStatus, step: DebitStep): boolean {
  return step in DEBIT_LIFECYCLE[status];
}
