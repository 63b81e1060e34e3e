import type { Book } from './book';

type RestoreFacts = Pick<Book, 'upiUnchecked' | 'resumedAt'> & {
  business: Pick<Book['business'], 'upiAccount'>;
  mandate: Pick<Book['mandate'], 'createdAt'>;
};

/**
 * Only Adyen's report shows a Pay now that a restore lost, on either rail's mandate, and it may have
 * paid all that was left. No key stops a debit from following one, so until the report is read
 * nothing collects on a mandate from before the hold was lifted.
 */
export function mayBePaidUnseen({
  upiUnchecked,
  resumedAt,
  business,
  mandate,
}: RestoreFacts): boolean {
  return upiUnchecked && !!resumedAt && !!business.upiAccount && mandate.createdAt <= resumedAt;
}
