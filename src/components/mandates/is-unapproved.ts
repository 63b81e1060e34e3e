import type { Mandate } from '../../../domain/schemas/records';

/** Sent, and either still waiting for approval or ended without it. */
export function isUnapproved({ status, linkExpired }: Mandate): boolean {
  return status === 'pending_authorisation' || linkExpired;
}
