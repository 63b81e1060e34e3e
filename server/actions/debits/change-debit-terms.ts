import type { Book, DebitState } from '../../../domain/book/book';
import { changeOneDebit } from '../../../domain/book/changes';
import type { DebitChange } from '../../../domain/schemas/term-changes';
import { changeDebit } from '../change-books';
import type { Context } from '../context';

export function changeDebitTerms(
  context: Context,
  businessId: string,
  debitId: string,
  change: DebitChange,
): Promise<void> {
  const apply = (book: Book, debit: DebitState): void => changeOneDebit(book, debit, change);
  return changeDebit(context, businessId, debitId, apply, 'everything');
}
