import type { Book, DebitState } from '../../domain/book/book';
import { closeBook, needsAllDues, predecessorToSettle } from '../../domain/book/close-book';
import { Refusal } from '../../domain/problems';
import { type Write, write } from '../db/books/bulk';
import { lockMandates } from '../db/books/locks';
import { LoadedBooks } from '../db/books/loaded-books';
import type { Database } from '../db/database';
import type { StoredDebit } from '../db/tables';
import type { Context } from './context';
import { refuseWhileClockInDoubt } from './holds/clock-in-doubt';

/** A mandate to open, and one of its debits that the book must hold. */
export interface BookKey {
  mandateId: string;
  debitId?: string | null;
  /** The book must also hold every debit that still owes something, or every debit at all. */
  holding?: 'dues' | 'everything';
  /** With `everything`: a pay request that it must hold, however old. */
  payRequestId?: string;
}

export interface OpenBooks {
  all: Book[];
  book(mandateId: string): Book;
  debit(mandateId: string, debitId: string): { book: Book; debit: StoredDebit };
}

function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Refusal('not_found');
  return value;
}

/** Every change to a mandate, debit, attempt or payment goes through here. The caller holds the locks. */
export async function changeLockedBooks<Result>(
  context: Context,
  trx: Database,
  keys: readonly BookKey[],
  change: (open: OpenBooks) => Result | Promise<Result>,
): Promise<Result> {
  refuseWhileClockInDoubt(context);
  const { clock, noticeLeadHours } = context;
  const loaded = new LoadedBooks(trx, { now: clock.now(), noticeLeadHours });
  await loaded.load(
    [...new Set(keys.map((key) => key.mandateId))],
    [...new Set(keys.flatMap((key) => key.debitId ?? []))],
  );
  const idsHolding = (holding: BookKey['holding']): string[] =>
    keys.filter((key) => key.holding === holding).map((key) => key.mandateId);
  await loaded.loadDues(idsHolding('dues'));
  await loaded.loadWhole(
    idsHolding('everything'),
    keys.flatMap((key) => key.payRequestId ?? []),
  );
  const book = (mandateId: string): Book => found(loaded.books.get(mandateId));
  const result = await change({
    all: [...loaded.books.values()],
    book,
    debit: (mandateId, debitId) => ({
      book: book(mandateId),
      debit: found(
        book(mandateId).loadedDebits.find((debit) => debit.id === debitId),
      ) as StoredDebit,
    }),
  });

  await closeBooks(loaded);
  return writeThenGive(trx, loaded.writes(), result);
}

/** A function of its own, so that nothing holds a batch's books while the database writes them. */
async function writeThenGive<Result>(
  trx: Database,
  writes: Write[],
  result: Result,
): Promise<Result> {
  await write(trx, writes);
  return result;
}

/** Loads what closing each book needs, and closes it. */
async function closeBooks(loaded: LoadedBooks): Promise<void> {
  const closing = [...loaded.books.values()].map((book) => {
    const opening = loaded.opening(book);
    return { book, opening, predecessorId: predecessorToSettle(book, opening) };
  });
  const predecessorIds = closing.flatMap(({ predecessorId }) => predecessorId ?? []);
  const incomplete = closing.filter(({ book, opening }) => needsAllDues(book, opening));
  await loaded.load(predecessorIds);
  await loaded.loadDues([...predecessorIds, ...incomplete.map(({ book }) => book.mandate.id)]);
  for (const { book, opening, predecessorId } of closing) {
    closeBook(book, opening, predecessorId ? loaded.books.get(predecessorId) : undefined);
  }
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
  holding?: BookKey['holding'],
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
  const keys = [
    { mandateId, holding },
    ...(replacesMandateId ? [{ mandateId: replacesMandateId }] : []),
  ];
  return changeBooks(context, keys, (open, trx) =>
    change(open.book(mandateId), trx, replacesMandateId ? open.book(replacesMandateId) : null),
  );
}

export async function mandateOfOwnDebit(
  { db }: Context,
  businessId: string,
  debitId: string,
): Promise<string> {
  const own = db
    .selectFrom('debits')
    .select('mandateId')
    .where('id', '=', debitId)
    .where('businessId', '=', businessId);
  return found(await own.executeTakeFirst()).mandateId;
}

export async function changeDebit(
  context: Context,
  businessId: string,
  debitId: string,
  change: (book: Book, debit: DebitState, trx: Database) => void | Promise<void>,
  holding?: BookKey['holding'],
): Promise<void> {
  const mandateId = await mandateOfOwnDebit(context, businessId, debitId);
  await changeBooks(context, [{ mandateId, debitId, holding }], (open, trx) => {
    const { book, debit } = open.debit(mandateId, debitId);
    return change(book, debit, trx);
  });
}
