import { isWithBank } from '../../../domain/book/attempts';
import { sumOutstanding } from '../../../domain/allocation';
import type { Book } from '../../../domain/book/book';
import { holdsDues } from '../../../domain/book/dues';
import { openDues } from '../../../domain/book/open-dues';
import { Refusal } from '../../../domain/problems';
import { type Predecessor, whyNoSendAgain } from '../../../domain/send-again';
import type { Database } from '../../db/database';
import { successorFacts } from '../../db/reads/successors';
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

/**
 * The mandate that Send again replaces, or a refusal. A successor that came to nothing stands for
 * its own predecessor, which still holds any dues.
 */
export async function findPredecessor(
  context: Context,
  db: Database,
  businessId: string,
  mandateId: string,
): Promise<{ book: Book; owedPaise: number }> {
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
  return { book, owedPaise };
}
