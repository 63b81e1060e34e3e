import { endMandate } from '../../../domain/book/endings';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

/** Takes effect here at once. The collector tells the provider, for as long as that takes. */
export function cancelMandate(
  context: Context,
  businessId: string,
  mandateId: string,
): Promise<void> {
  return changeMandate(context, businessId, mandateId, (book) =>
    endMandate(book, 'cancelled_by_merchant'),
  );
}
