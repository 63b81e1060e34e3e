import { addDebitNow } from '../../../domain/book/collect-now';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

/** Does nothing if a debit has that `id`, so that a request repeated after a crash makes one. */
export function collectNow(
  context: Context,
  businessId: string,
  mandateId: string,
  amountPaise: number,
  id: string,
): Promise<void> {
  return changeMandate(context, businessId, mandateId, async (book, trx) => {
    const earlier = await trx
      .selectFrom('debits')
      .select(['id', 'scheduledDate', 'status'])
      .where('mandateId', '=', mandateId)
      .execute();
    if (!earlier.some((debit) => debit.id === id)) addDebitNow(book, { id, amountPaise }, earlier);
  });
}
