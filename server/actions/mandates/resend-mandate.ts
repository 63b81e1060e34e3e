import { statusAfter } from '../../../domain/book/moves';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

/** The merchant's phone shares the link. It stays the same link, with the same deadline. */
export async function resendMandate(
  context: Context,
  businessId: string,
  mandateId: string,
): Promise<void> {
  await changeMandate(context, businessId, mandateId, (book) => statusAfter(book, 'resend'));
}
