import { followStatusChange, summarise } from '../../domain/book/balance-book';
import type { Book, DebitState } from '../../domain/book/book';
import { endIfOver } from '../../domain/book/endings';
import { Refusal } from '../../domain/problems';
import { lockMandates } from '../db/books/locks';
import { LoadedBooks } from '../db/books/loaded-books';
import type { Database } from '../db/database';
import type { Context } from './context';

/** A mandate to open, and one of its debits that the book must hold. */
export interface BookKey {
  mandateId: string;
  debitId?: string | null;
}

export interface OpenBooks {
  book(mandateId: string): Book;
  debit(mandateId: string, debitId: string): { book: Book; debit: DebitState };
}

function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Refusal('not_found');
  return value;
}

/** Every change to a mandate, debit or attempt goes through here. The caller holds the locks. */
export async function changeLockedBooks<Result>(
  context: Context,
  trx: Database,
  keys: readonly BookKey[],
  change: (open: OpenBooks) => Result | Promise<Result>,
): Promise<Result> {
  const loaded = new LoadedBooks(trx);
  await loaded.load(
    {
      mandateIds: [...new Set(keys.map((key) => key.mandateId))],
      debitIds: [...new Set(keys.flatMap((key) => key.debitId ?? []))],
    },
    { now: context.clock.now(), noticeLeadHours: context.noticeLeadHours },
  );
  const book = (mandateId: string): Book => found(loaded.books.get(mandateId));
  const result = await change({
    book,
    debit: (mandateId, debitId) => ({
      book: book(mandateId),
      debit: found(book(mandateId).loadedDebits.find((debit) => debit.id === debitId)),
    }),
  });

  const books = [...loaded.books.values()];
  books.forEach(endIfOver);
  const moved = books.filter((each) => each.mandate.status !== loaded.statusAsLoaded(each));
  await loaded.loadSchedules(moved);
  for (const each of moved) followStatusChange(each, loaded.statusAsLoaded(each));
  books.forEach(summarise);
  await loaded.save();
  return result;
}

export function changeBooks<Result>(
  context: Context,
  keys: readonly BookKey[],
  change: (open: OpenBooks, trx: Database) => Result | Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async (trx) => {
    await lockMandates(
      trx,
      keys.map((key) => key.mandateId),
    );
    return changeLockedBooks(context, trx, keys, (open) => change(open, trx));
  });
}

/** For a merchant's action. Another business's mandate is not found, and is never locked. */
export async function changeMandate<Result>(
  context: Context,
  businessId: string,
  mandateId: string,
  change: (book: Book, trx: Database, predecessor: Book | null) => Result | Promise<Result>,
): Promise<Result> {
  const { replacesMandateId } = found(
    await context.db
      .selectFrom('mandates')
      .select('replacesMandateId')
      .where('id', '=', mandateId)
      .where('businessId', '=', businessId)
      .executeTakeFirst(),
  );
  // A successor's dues are its predecessor's, which must not be paid off while it is being sent.
  const keys = [{ mandateId }, ...(replacesMandateId ? [{ mandateId: replacesMandateId }] : [])];
  return changeBooks(context, keys, (open, trx) =>
    change(open.book(mandateId), trx, replacesMandateId ? open.book(replacesMandateId) : null),
  );
}

export async function changeDebit(
  context: Context,
  businessId: string,
  debitId: string,
  change: (book: Book, debit: DebitState) => void,
): Promise<void> {
  const { mandateId } = found(
    await context.db
      .selectFrom('debits')
      .select('mandateId')
      .where('id', '=', debitId)
      .where('businessId', '=', businessId)
      .where('status', '<>', 'removed')
      .executeTakeFirst(),
  );
  await changeBooks(context, [{ mandateId, debitId }], (open) => {
    const { book, debit } = open.debit(mandateId, debitId);
    change(book, debit);
  });
}
