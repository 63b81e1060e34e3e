import { moveMandate } from '../../../domain/book/moves';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

/** Neither rail lets a merchant pause, so a pause is simply our sending nothing. */
export function pauseMandate(
  context: Context,
  businessId: string,
  mandateId: string,
): Promise<void> {
  return changeMandate(context, businessId, mandateId, (book) =>
    moveMandate(book, 'pause', 'paused'),
  );
}
