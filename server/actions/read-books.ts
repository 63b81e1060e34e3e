import type { Book, DebitState } from '../../domain/book/book';
import { LoadedBooks } from '../db/books/loaded-books';
import type { Database } from '../db/database';
import { found } from '../db/reads/paging';
import type { Context } from './context';

/** Books with all their dues, for a rule that only looks. They are neither locked nor saved. */
export async function readBooks(
  { clock, noticeLeadHours }: Context,
  db: Database,
  mandateIds: string[],
  debitIds: string[] = [],
): Promise<Book[]> {
  const loaded = new LoadedBooks(db, { now: clock.now(), noticeLeadHours });
  await loaded.load(mandateIds, debitIds);
  await loaded.loadDues(mandateIds);
  return [...loaded.books.values()];
}

/** The same, with every debit. */
export async function readWholeBooks(
  { clock, noticeLeadHours }: Context,
  db: Database,
  mandateIds: string[],
): Promise<Book[]> {
  const loaded = new LoadedBooks(db, { now: clock.now(), noticeLeadHours });
  await loaded.loadWhole(mandateIds);
  return [...loaded.books.values()];
}

export async function readOwnBook(context: Context, businessId: string, id: string): Promise<Book> {
  const books = await readWholeBooks(context, context.db, [id]);
  return found(books.filter(({ mandate }) => mandate.businessId === businessId));
}

export async function readOwnDebit(
  context: Context,
  businessId: string,
  id: string,
): Promise<{ book: Book; debit: DebitState }> {
  const own = context.db.selectFrom('debits').select('mandateId').where('id', '=', id);
  const book = await readOwnBook(context, businessId, found(await own.execute()).mandateId);
  return { book, debit: found(book.loadedDebits.filter((debit) => debit.id === id)) };
}
