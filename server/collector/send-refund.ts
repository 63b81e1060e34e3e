import type { Refund } from '../../domain/book/book';
import {
  acceptRefund,
  applyRefundResult,
  maySendRefund,
  postponeRefund,
} from '../../domain/book/refunds';
import { changeBooks } from '../actions/change-books';
import type { Context } from '../actions/context';

/** Asks the provider for a refund that is due, and saves its answer. */
export async function sendRefund(context: Context, due: Refund): Promise<void> {
  const { id: refundId, account, paymentRef, amountPaise } = due;
  const outcome = maySendRefund(due, context.clock.now())
    ? await context.providers.rails[due.rail]?.refund({
        account,
        paymentRef,
        refundId,
        amountPaise,
      })
    : undefined;

  await changeBooks(context, [due], (open) => {
    const { book, debit } = open.debit(due.mandateId, due.debitId);
    const refund = book.refunds.find(({ id }) => id === refundId);
    if (!refund) return;
    if (outcome?.kind === 'refunded' || outcome?.kind === 'not_refunded') {
      applyRefundResult(book, debit, refund, outcome);
    } else if (outcome?.kind === 'refused' && refund.state === 'due') {
      applyRefundResult(book, debit, refund, { ...outcome, kind: 'not_refunded' });
    } else if (outcome?.kind === 'pending') {
      acceptRefund(book, refund);
    } else if (refund.state === due.state) {
      postponeRefund(book, refund);
    }
  });
}
