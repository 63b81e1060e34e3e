import type { Book } from '../../domain/book/book';
import { LoadedBooks } from '../db/books/loaded-books';
import type { Database } from '../db/database';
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
