import { dayOf } from '../calendar';
import type { Book, DebitState } from './book';

/**
 * Only Adyen's report shows a Pay now that a restore lost, on either rail's mandate. No key stops a
 * debit from following one, so until the report is read nothing collects what was due by then.
 */
export function mayBePaidUnseen(
  { upiUnchecked, resumedAt, business }: Book,
  { scheduledDate }: DebitState,
): boolean {
  if (!upiUnchecked || !resumedAt || !business.upiAccount) return false;
  return scheduledDate <= dayOf(resumedAt);
}
