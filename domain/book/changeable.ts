import type { Day } from '../calendar';
import { isInForce } from '../mandate-lifecycle';
import { PastLimit, type ProblemCode, type Refusal } from '../problems';
import type { MandateStatus } from '../vocabulary';
import type { DebitState } from './book';

/** Why a debit's amount and date cannot be changed, or null when they can. */
export function whyNoChange(
  mandateStatus: MandateStatus,
  {
    status,
    skipReason,
    failureReason,
  }: Pick<DebitState, 'status' | 'skipReason' | 'failureReason'>,
): ProblemCode | null {
  if (status === 'processing') return 'debit_processing';
  if (status === 'succeeded' || skipReason === 'paid_outside') return 'debit_paid';
  if (!isInForce(mandateStatus)) return 'mandate_not_active';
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
