import { keepDues } from '../../../domain/book/recorded-payments';
import { requireCustomer, requireLatestTry } from '../payments/customer-books';
import { changeMandate } from '../change-books';
import type { Context } from '../context';
import { successorsOf } from './find-predecessor';

export function keepMandateDues(
  context: Context,
  businessId: string,
  mandateId: string,
): Promise<void> {
  return changeMandate(context, businessId, mandateId, async (book, trx) => {
    const { customerId, replacesMandateId } = book.mandate;
    await requireCustomer(trx, businessId, customerId);
    // Another try at the same terms may have taken its place, and has the cash paid since.
    await requireLatestTry(trx, mandateId);
    const others = await successorsOf(trx, replacesMandateId ?? mandateId);
    const isOwnLink = book.mandate.status === 'pending_authorisation';
    keepDues(book, {
      isReplaced: others.wasReplaced || (others.hasPendingSuccessor && !isOwnLink),
    });
  });
}
