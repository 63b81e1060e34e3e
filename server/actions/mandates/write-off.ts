import type { Book } from '../../../domain/book/book';
import { writeOff } from '../../../domain/book/recorded-payments';
import { Refusal } from '../../../domain/problems';
import type { WriteOffScope } from '../../../domain/schemas/payment-requests';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

export function writeOffMandate(
  context: Context,
  businessId: string,
  mandateId: string,
  scope: WriteOffScope | null = null,
): Promise<void> {
  const change = (book: Book): void => {
    if (!writeOff([book], scope ?? 'all', context.newId()))
      throw new Refusal('nothing_to_write_off');
  };
  return changeMandate(context, businessId, mandateId, change, 'dues');
}
