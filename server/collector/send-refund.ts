import type { Book, DebitState } from '../../domain/book/book';
import {
  acceptRefund,
  applyRefundResult,
  postponeRefund,
  startRefundCall,
  type Refund,
} from '../../domain/book/refunds';
import { changeBooks } from '../actions/change-books';
import type { Context } from '../actions/context';
import { lastTurnBefore } from './lease';

function changeRefund<Result>(
  context: Context,
  due: Refund,
  change: (book: Book, debit: DebitState, refund: Refund) => Result,
): Promise<Result | undefined> {
  return changeBooks(context, [due], (open) => {
    const { book, debit } = open.debit(due.mandateId, due.debitId);
    const refund = book.refunds.find(({ id }) => id === due.id);
    return refund && change(book, debit, refund);
  });
}

/** Asks the provider for a refund that this worker has leased, and saves its answer. */
export async function sendRefund(context: Context, due: Refund): Promise<void> {
  const isStillLeased = ({ dueAt }: Refund): boolean => dueAt?.getTime() === due.dueAt?.getTime();
  const started = await changeRefund(context, due, (book, debit, refund) =>
    isStillLeased(refund) && startRefundCall(book, debit, refund) ? refund : null,
  );
  if (!started?.dueAt) return;

  const { id: refundId, account, paymentRef, amountPaise } = started;
  const sendBy = lastTurnBefore(context, started.dueAt);
  const call = { account, paymentRef, refundId, amountPaise, sendBy };
  const outcome = await context.providers.rails[due.rail]?.refund(call);

  await changeRefund(context, due, (book, debit, refund) => {
    if (!outcome || outcome.kind === 'never_sent') refund.calls -= 1;
    if (outcome?.kind === 'refunded' || outcome?.kind === 'not_refunded') {
      applyRefundResult(book, debit, refund, outcome);
    } else if (outcome?.kind === 'refused' && refund.state === 'due') {
      applyRefundResult(book, debit, refund, { ...outcome, kind: 'not_refunded' });
    } else if (outcome?.kind === 'pending') {
      acceptRefund(book, refund);
    } else if (isStillLeased(refund)) {
      postponeRefund(book, refund);
    }
  });
}
