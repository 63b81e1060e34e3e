import type { StoredDebitStatus } from './vocabulary';

export type DebitStep =
  | 'notify'
  | 'start'
  | 'unsend'
  | 'succeed'
  | 'fail'
  | 'skip'
  | 'pay_outside'
  | 'dispute'
  | 'remove';

/**
 * What may happen to a debit in each status. `succeed` and `dispute` are open wherever an attempt
 * may lie behind the status, because the provider's word that money moved is never dropped.
 */
export const DEBIT_LIFECYCLE: Record<
  StoredDebitStatus,
  Partial<Record<DebitStep, StoredDebitStatus>>
> = {
  scheduled: {
    notify: 'notified',
    fail: 'failed',
    skip: 'skipped',
    pay_outside: 'skipped',
    remove: 'removed',
  },
  notified: {
    start: 'processing',
    succeed: 'succeeded',
    dispute: 'processing',
    fail: 'failed',
    skip: 'skipped',
    pay_outside: 'skipped',
    remove: 'removed',
  },
  processing: { unsend: 'notified', succeed: 'succeeded', fail: 'failed' },
  failed: {
    notify: 'notified',
    succeed: 'succeeded',
    dispute: 'processing',
    fail: 'failed',
    pay_outside: 'skipped',
  },
  skipped: { succeed: 'succeeded' },
  succeeded: {},
  removed: {},
};

export function debitAllows(status: StoredDebitStatus, step: DebitStep): boolean {
  return step in DEBIT_LIFECYCLE[status];
}
