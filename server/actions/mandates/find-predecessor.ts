import { isWithBank } from '../../../domain/book/attempts';
import { sumOutstanding } from '../../../domain/allocation';
import type { Book } from '../../../domain/book/book';
import { holdsDues } from '../../../domain/book/dues';
import { openDues } from '../../../domain/book/open-dues';
import { termsTotal } from '../../../domain/instalments';
import { sumPaise } from '../../../domain/money';
import { Refusal } from '../../../domain/problems';
import { type Predecessor, whyNoSendAgain } from '../../../domain/send-again';
import type { Database } from '../../db/database';
import { found } from '../../db/reads/paging';
import { successorFacts, wasTriedAgain } from '../../db/reads/successors';
import type { Context } from '../context';
import { readBooks } from '../read-books';

export async function successorsOf(
  db: Database,
  mandateId: string,
): Promise<Pick<Predecessor, 'hasPendingSuccessor' | 'wasReplaced'>> {
  const { facts } = await db
    .selectFrom('mandates')
    .select(successorFacts.as('facts'))
    .where('id', '=', mandateId)
    .executeTakeFirstOrThrow();
  return facts;
}

/** Of a sale that was never approved. It has the merchant's corrections, and the last cash. */
async function readLatestTry(context: Context, db: Database, first: Book): Promise<Book> {
  const latest = await db
    .selectFrom('mandates')
    .select('id')
    .where('replacesMandateId', '=', first.mandate.id)
    .where('providerMandateRef', 'is not', null)
    .where('endedAt', 'is not', null)
    .where((where) => where.not(wasTriedAgain))
    .executeTakeFirst();
  return latest ? found(await readBooks(context, db, [latest.id])) : first;
}

interface Found {
  book: Book;
  /** Whose terms are offered again. Where the book holds dues, it is the book. */
  latestTry: Book;
  owedPaise: number;
  /** On the latest try, where nobody owes the sale. */
  paidPaise: number;
  /** What is owed, or else what is left of the sale. */
  unpaidPaise: number;
}

async function saleOf(context: Context, db: Database, book: Book): Promise<Found> {
  const latestTry = await readLatestTry(context, db, book);
  const { mandate, loadedDebits } = latestTry;
  // On a try that nobody approved, a bill is an earlier try's cash that was undone.
  const undonePaise = sumPaise(loadedDebits.filter(({ billLabel }) => billLabel !== null));
  const paidPaise = loadedDebits.reduce((sum, debit) => sum + debit.paidPaise, -undonePaise);
  const totalPaise = mandate.amountType === 'fixed' ? termsTotal(mandate, mandate.periodCount) : 0;
  return { book, latestTry, owedPaise: 0, paidPaise, unpaidPaise: totalPaise - paidPaise };
}

/**
 * The mandate that Send again replaces, or a refusal. A successor that came to nothing stands for
 * its own predecessor, which still holds any dues.
 */
export async function findPredecessor(
  context: Context,
  db: Database,
  businessId: string,
  mandateId: string,
): Promise<Found> {
  const [book] = await readBooks(context, db, [mandateId]);
  if (book?.mandate.businessId !== businessId) throw new Refusal('not_found');
  const { mandate } = book;
  if (mandate.endedAt && mandate.replacesMandateId && !holdsDues(mandate)) {
    return findPredecessor(context, db, businessId, mandate.replacesMandateId);
  }

  const owedPaise = holdsDues(mandate) ? sumOutstanding(openDues([book])) : 0;
  const refusal = whyNoSendAgain({
    status: mandate.status,
    wasSent: mandate.providerMandateRef !== null,
    holdsDues: holdsDues(mandate),
    owedPaise,
    processingDebits: book.loadedDebits.filter((debit) => isWithBank(book, debit)).length,
    ...(await successorsOf(db, mandate.id)),
  });
  if (refusal) throw new Refusal(refusal);
  if (!holdsDues(mandate)) return saleOf(context, db, book);
  return { book, latestTry: book, owedPaise, paidPaise: 0, unpaidPaise: owedPaise };
}
