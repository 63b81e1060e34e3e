import type { Book } from '../../../domain/book/book';
import { changeRemaining } from '../../../domain/book/changes';
import type { TermsChange } from '../../../domain/schemas/term-changes';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

/** The figures are absolute, so a second time changes nothing. */
export function changeTerms(
  context: Context,
  businessId: string,
  mandateId: string,
  change: TermsChange,
): Promise<void> {
  const apply = (book: Book): void => changeRemaining(book, change);
  return changeMandate(context, businessId, mandateId, apply, 'everything');
}
