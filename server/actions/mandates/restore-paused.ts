import type { Book } from '../../../domain/book/book';
import { restorePaused } from '../../../domain/book/skips';
import type { Day } from '../../../domain/calendar';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

export function restorePausedDebits(
  context: Context,
  businessId: string,
  mandateId: string,
  from: Day | null = null,
): Promise<void> {
  const change = (book: Book): void => void restorePaused(book, from);
  return changeMandate(context, businessId, mandateId, change, 'everything');
}
