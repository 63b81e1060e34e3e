import { addDebit } from '../../../domain/book/debits';
import { note } from '../../../domain/book/moves';
import { planDebit } from '../../../domain/book/plan';
import { earliestRunDate } from '../../../domain/book/timing';
import { mandateAllows } from '../../../domain/mandate-lifecycle';
import { Refusal } from '../../../domain/problems';
import { periodOf } from '../../../domain/schedule';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

/** Does nothing if a debit has that `id`, so that a request repeated after a crash makes one. */
export function collectNow(
  context: Context,
  businessId: string,
  mandateId: string,
  amountPaise: number,
  id: string,
): Promise<void> {
  return changeMandate(context, businessId, mandateId, async (book, trx) => {
    const { mandate } = book;
    const earlier = await trx
      .selectFrom('debits')
      .select(['id', 'scheduledDate', 'status'])
      .where('mandateId', '=', mandateId)
      .execute();
    if (earlier.some((debit) => debit.id === id)) return;

    if (mandate.amountType !== 'variable_max') throw new Refusal('not_variable');
    if (amountPaise > mandate.amountPaise) throw new Refusal('amount_above_maximum', 'amountPaise');
    if (!mandateAllows(mandate.status, 'collect')) throw new Refusal('mandate_not_active');
    if (!book.business.active) throw new Refusal('kyc_not_approved');

    const soonest = earliestRunDate({ ...book, rail: mandate.rail, lastFailedAt: null });
    const scheduledDate = soonest > mandate.startDate ? soonest : mandate.startDate;
    const period = periodOf(mandate, scheduledDate);
    if (scheduledDate > mandate.validUntil || period >= mandate.periodCount) {
      throw new Refusal('past_validity');
    }
    if (
      earlier.some(
        (debit) => debit.status !== 'skipped' && periodOf(mandate, debit.scheduledDate) === period,
      )
    ) {
      throw new Refusal('period_already_collected');
    }

    const debit = addDebit(book, {
      id,
      sequenceNo: earlier.length + 1,
      scheduledDate,
      amountPaise,
    });
    note(book, debit, 'collect_now');
    planDebit(book, debit);
  });
}
