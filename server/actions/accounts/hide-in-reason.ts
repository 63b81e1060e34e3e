import type { Outcome } from '../../providers/rail';

/** A provider's reason may quote what it was sent, and reasons are shown and stored. */
export function hideInReason<Value>(outcome: Outcome<Value>, secret: string): Outcome<Value> {
  if (outcome.kind === 'ok') return outcome;
  return { ...outcome, detail: outcome.detail.replaceAll(secret, '…') };
}
