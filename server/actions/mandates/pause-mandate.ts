import { pause } from '../../../domain/book/pauses';
import type { Day } from '../../../domain/calendar';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

export function pauseMandate(
  context: Context,
  businessId: string,
  mandateId: string,
  until: Day | null = null,
): Promise<void> {
  return changeMandate(context, businessId, mandateId, (book) => pause(book, until));
}
