import type { Book } from '../../../domain/book/book';
import { endMandate } from '../../../domain/book/endings';
import { cancelAndWriteOff } from '../../../domain/book/recorded-payments';
import type { WriteOffScope } from '../../../domain/schemas/payment-requests';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

/** Takes effect here at once. The collector tells the provider, for as long as that takes. */
export function cancelMandate(
  context: Context,
  businessId: string,
  mandateId: string,
  writeOff: WriteOffScope | null = null,
): Promise<void> {
  const cancel = (book: Book): void =>
    writeOff
      ? cancelAndWriteOff(book, writeOff, context.newId())
      : endMandate(book, 'cancelled_by_merchant');
  return changeMandate(context, businessId, mandateId, cancel, 'dues');
}
