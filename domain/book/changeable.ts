import type { Day } from '../calendar';
import { hasEnded, isInForce } from '../mandate-lifecycle';
import { PastLimit, type ProblemCode, type Refusal } from '../problems';
import type { DebitState, MandateState } from './book';
import { outstanding } from './dues';

type Standing = Pick<MandateState, 'status' | 'keepDues' | 'approvedAt' | 'providerMandateRef'>;

/** It ended unapproved and keeps its dues, so no maximum that the payer approved binds it. */
export function isCollectedByHand(mandate: Standing): boolean {
  const { status, keepDues, approvedAt, providerMandateRef } = mandate;
  return keepDues && !approvedAt && hasEnded(status) && providerMandateRef !== null;
}

/** Why a debit cannot be changed, or null when it can. Collected by hand, only its amount can. */
export function whyNoChange(
  mandate: Standing,
  debit: Pick<DebitState, 'status' | 'skipReason' | 'failureReason'> &
    Parameters<typeof outstanding>[0],
): ProblemCode | null {
  const { status, skipReason, failureReason } = debit;
  if (status === 'processing') return 'debit_processing';
  if (status === 'succeeded' || skipReason === 'paid_outside') return 'debit_paid';
  if (isCollectedByHand(mandate)) {
    return status === 'removed' && outstanding(debit) > 0 ? null : 'wrong_debit_status';
  }
  if (!isInForce(mandate.status)) return 'mandate_not_active';
  if (status === 'skipped' || status === 'removed') return 'wrong_debit_status';
  return failureReason === 'charged_back' ? failureReason : null;
}

export function pastValidity(lastDate: Day): Refusal {
  const advice = `The last possible date is ${lastDate}. For a later one, send a new mandate.`;
  return new PastLimit('past_validity', undefined, { lastDate }, advice);
}

export function tooEarly(field: string, nextDate: Day): Refusal {
  return new PastLimit('date_too_early', field, { nextDate }, `Choose ${nextDate} or after.`);
}
