import type { CaseKind } from '../../domain/book/cases';
import { settleByOperator } from '../../domain/book/payments';
import { applyRefundResult, isUnderWay } from '../../domain/book/refunds';
import { Refusal } from '../../domain/problems';
import type { Database } from '../db/database';
import { changeBooks } from './change-books';
import type { Context } from './context';

/** The cases whose debit stays `processing` until someone says what became of the money. */
const UNDECIDED: readonly CaseKind[] = ['unresolved_debit', 'wrong_amount'];

export interface Settlement {
  note: string;
  /** What the operator found in the provider's own records. */
  result?: 'succeeded' | 'failed';
}

export async function settleCase(
  context: Context,
  caseId: number,
  { note, result }: Settlement,
): Promise<void> {
  const raised = await context.db
    .selectFrom('cases')
    .selectAll()
    .where('id', '=', caseId)
    .executeTakeFirst();
  if (!raised) throw new Refusal('not_found');
  const { mandateId, debitId } = raised;

  const close = async (db: Database): Promise<void> => {
    const closed = await db
      .updateTable('cases')
      .set({ settledAt: context.clock.now(), settlement: note })
      .where('id', '=', caseId)
      .where('settledAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!closed) throw new Error(`Case ${caseId} is already settled.`);
  };

  if (raised.kind === 'unresolved_refund' && mandateId && debitId) {
    return changeBooks(context, [{ mandateId, debitId }], async (open, trx) => {
      const { book, debit } = open.debit(mandateId, debitId);
      const refund = book.refunds.find(({ id }) => id === raised.subject);
      if (refund && isUnderWay(refund)) {
        if (!result)
          throw new Error(`Case ${caseId} needs a result: its refund is still undecided.`);
        const kind = result === 'succeeded' ? 'refunded' : 'not_refunded';
        applyRefundResult(book, debit, refund, { kind, detail: note });
      }
      await close(trx);
    });
  }
  if (!UNDECIDED.includes(raised.kind) || !mandateId || !debitId) {
    if (result) throw new Error(`Case ${caseId} (${raised.kind}) takes a note, but no result.`);
    return close(context.db);
  }
  await changeBooks(context, [{ mandateId, debitId }], async (open, trx) => {
    const { book, debit } = open.debit(mandateId, debitId);
    const attempt = book.attempts.find(({ id }) => id === raised.subject);
    if (attempt && attempt.state !== 'succeeded' && attempt.state !== 'failed') {
      if (!result) throw new Error(`Case ${caseId} needs a result: its debit is still undecided.`);
      settleByOperator({ book, debit, attempt }, result, note);
    } else if (result && result !== attempt?.state) {
      throw new Error(`The provider has since answered: this attempt ${attempt?.state}.`);
    }
    await close(trx);
  });
}
