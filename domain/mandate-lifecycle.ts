import type { MandateStatus } from './vocabulary';

export type MandateStep =
  | 'send'
  | 'resend'
  | 'approve'
  | 'fail'
  | 'pause'
  | 'resume'
  | 'collect'
  | 'revoke'
  | 'complete'
  | 'expire';

/** What may happen to a mandate in each status. It also decides which buttons show. */
export const MANDATE_LIFECYCLE: Record<
  MandateStatus,
  Partial<Record<MandateStep, MandateStatus>>
> = {
  draft: { send: 'pending_authorisation', revoke: 'revoked' },
  pending_authorisation: {
    resend: 'pending_authorisation',
    approve: 'active',
    fail: 'failed',
    revoke: 'revoked',
  },
  active: {
    collect: 'active',
    pause: 'paused',
    revoke: 'revoked',
    complete: 'completed',
    expire: 'expired',
  },
  paused: { resume: 'active', revoke: 'revoked', complete: 'completed', expire: 'expired' },
  revoked: {},
  expired: {},
  completed: {},
  failed: {},
};

export function mandateAllows(status: MandateStatus, step: MandateStep): boolean {
  return step in MANDATE_LIFECYCLE[status];
}

export function hasEnded(status: MandateStatus): boolean {
  return !mandateAllows(status, 'revoke');
}

/** Sent and not yet ended. */
export const LIVE_STATUSES = ['pending_authorisation', 'active', 'paused'] as const;

export function isLive(status: MandateStatus): boolean {
  return status !== 'draft' && !hasEnded(status);
}

/** Approved and not yet ended. */
export function isInForce(status: MandateStatus): boolean {
  return status === 'active' || status === 'paused';
}
