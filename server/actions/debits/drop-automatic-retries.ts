import { dropAutomaticRetry } from '../../../domain/book/retries';
import { changeBooks } from '../change-books';
import type { Context } from '../context';

const BATCH_SIZE = 250;

/** The merchant has switched automatic retry off. The debits go back to Needs attention. */
export async function dropAutomaticRetries(context: Context, businessId: string): Promise<void> {
  const booked = await context.db
    .selectFrom('debits')
    .select(['mandateId', 'id as debitId'])
    .where((where) => where.and({ businessId, status: 'failed', retryKind: 'automatic' }))
    .execute();
  while (booked.length > 0) {
    const keys = booked.splice(0, BATCH_SIZE);
    await changeBooks(context, keys, (open) => {
      for (const { mandateId, debitId } of keys) {
        const { book, debit } = open.debit(mandateId, debitId);
        dropAutomaticRetry(book, debit);
      }
    });
  }
}
