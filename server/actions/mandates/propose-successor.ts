import type { Book } from '../../../domain/book/book';
import { holdsDues } from '../../../domain/book/dues';
import { openDues } from '../../../domain/book/open-dues';
import { sumPaise } from '../../../domain/money';
import type { Schedule } from '../../../domain/schedule';
import type { SuccessorProposal } from '../../../domain/schemas/successor';
import { successorStart, successorTerms } from '../../../domain/send-again';
import { wasTriedAgain } from '../../db/reads/successors';
import type { Context } from '../context';
import { readOwnBook } from '../read-books';
import { findPredecessor } from './find-predecessor';

/** Once its dates were moved, the last instalment shows on which day they fall. */
function agreedSchedule({ mandate, loadedDebits }: Book): Schedule {
  const last = loadedDebits.find(({ sequenceNo }) => sequenceNo === mandate.periodCount);
  return last?.countsOn ? { ...mandate, startDate: last.scheduledDate } : mandate;
}

/** Of a sale that was never approved. It has the merchant's corrections, and the last cash. */
async function readLatestTry(context: Context, { mandate }: Book): Promise<Book> {
  const latest = await context.db
    .selectFrom('mandates')
    .select('id')
    .where('replacesMandateId', '=', mandate.id)
    .where('providerMandateRef', 'is not', null)
    .where('endedAt', 'is not', null)
    .where((where) => where.not(wasTriedAgain))
    .executeTakeFirst();
  return readOwnBook(context, mandate.businessId, latest?.id ?? mandate.id);
}

/** The terms that Send again starts from. */
export async function proposeSuccessor(
  context: Context,
  businessId: string,
  mandateId: string,
): Promise<SuccessorProposal> {
  const { book: old, owedPaise } = await findPredecessor(
    context,
    context.db,
    businessId,
    mandateId,
  );
  const book = holdsDues(old.mandate) ? old : await readLatestTry(context, old);
  const { mandate, today, noticeLeadHours } = book;
  // On a try that nobody approved, a bill is an earlier try's cash that was undone.
  const undonePaise = sumPaise(book.loadedDebits.filter(({ billLabel }) => billLabel !== null));
  const paidPaise = book.loadedDebits.reduce((sum, debit) => sum + debit.paidPaise, -undonePaise);
  const terms = successorTerms({ ...mandate, owedPaise, balance: { paidPaise } });
  const [oldestDueDate = null] = openDues([book])
    .map((due) => due.scheduledDate)
    .sort();
  return {
    ...terms,
    startDate: successorStart(agreedSchedule(book), terms, {
      oldestDueDate,
      today,
      noticeLeadHours,
    }),
    customerId: mandate.customerId,
    purpose: mandate.purpose,
    label: mandate.label,
    replacesMandateId: old.mandate.id,
    owedPaise,
  };
}
