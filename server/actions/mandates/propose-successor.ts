import type { Book } from '../../../domain/book/book';
import { openDues } from '../../../domain/book/open-dues';
import type { Schedule } from '../../../domain/schedule';
import type { SuccessorProposal } from '../../../domain/schemas/successor';
import { amountBeforeRise, successorStart, successorTerms } from '../../../domain/send-again';
import type { Context } from '../context';
import { findPredecessor } from './find-predecessor';

/** Once its dates were moved, the last instalment shows on which day they fall. */
function agreedSchedule({ mandate, loadedDebits }: Book): Schedule {
  const last = loadedDebits.find(({ sequenceNo }) => sequenceNo === mandate.periodCount);
  return last?.countsOn ? { ...mandate, startDate: last.scheduledDate } : mandate;
}

function instalmentsAhead(book: Book): number[] {
  if (book.mandate.amountType !== 'fixed') return [];
  return openDues([book])
    .map(({ debit }) => debit)
    .filter(({ billLabel, scheduledDate }) => billLabel === null && scheduledDate >= book.today)
    .sort((one, other) => one.sequenceNo - other.sequenceNo)
    .map(({ amountPaise }) => amountPaise);
}

/** The terms that Send again starts from. */
export async function proposeSuccessor(
  context: Context,
  businessId: string,
  mandateId: string,
): Promise<SuccessorProposal> {
  const old = await findPredecessor(context, context.db, businessId, mandateId);
  const { latestTry: book, owedPaise, paidPaise, unpaidPaise } = old;
  const { mandate, today, noticeLeadHours } = book;
  const amountPaise = amountBeforeRise(mandate.amountPaise, instalmentsAhead(book));
  const terms = successorTerms({ ...mandate, amountPaise, owedPaise, balance: { paidPaise } });
  const dueDates = openDues([book]).map((due) => due.scheduledDate);
  return {
    ...terms,
    startDate: successorStart(agreedSchedule(book), terms, {
      dueDates,
      today,
      noticeLeadHours,
    }),
    customerId: mandate.customerId,
    purpose: mandate.purpose,
    label: mandate.label,
    replacesMandateId: old.book.mandate.id,
    owedPaise,
    unpaidPaise,
  };
}
