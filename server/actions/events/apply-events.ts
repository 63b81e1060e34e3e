import { applyMandateEvent } from '../../../domain/book/approvals';
import { bookForgottenAttempt } from '../../../domain/book/forgotten-attempts';
import type { Book } from '../../../domain/book/book';
import { bookDispute, receiptsOfAttempt } from '../../../domain/book/disputes';
import { outstanding } from '../../../domain/book/dues';
import { applyLinkEvent } from '../../../domain/book/link-payments';
import { applyResult } from '../../../domain/book/payments';
import { applyRefundResult, doubtRefund, recallRefund } from '../../../domain/book/refunds';
import { isAboutDispute, isWin } from '../../../domain/rail-events';
import { lockMandates } from '../../db/books/locks';
import type { Database } from '../../db/database';
import type { ProviderEventRow } from '../../db/tables';
import { changeLockedBooks, type OpenBooks } from '../change-books';
import type { Context } from '../context';
import { applyVerdict } from './apply-verdict';
import {
  findSubjects,
  isAboutLink,
  isAboutMandate,
  isAboutPayment,
  isAboutRefund,
  type Subject,
} from './find-subjects';

/** The type of an event that comes from a provider's records, and not from its webhook. */
export const LISTED = 'listed';

export interface Applied {
  /** Events whose record is not known yet. */
  waiting: ProviderEventRow[];
  /** References that these events made known, for `wakeWaitingEvents` after the commit. */
  learnt: string[];
}

export async function applyEvents(
  context: Context,
  trx: Database,
  rows: readonly ProviderEventRow[],
): Promise<Applied> {
  const applied: Applied = { waiting: [], learnt: [] };
  const subjects = await findSubjects(
    trx,
    rows.map((row) => row.payload.event),
  );
  const matched: { row: ProviderEventRow; subject: Subject }[] = [];

  for (const row of rows) {
    const { event } = row.payload;
    if (event.kind === 'ignored') continue;
    const subject = subjects.get(row.providerRef);
    if (subject) matched.push({ row, subject });
    else if (event.kind !== 'kyc' || !(await applyVerdict(trx, row.rail, event)))
      applied.waiting.push(row);
  }
  if (matched.length === 0) return applied;

  // A win may have a Pay now payment refunded, and only the whole book holds its request.
  const keys = matched.map(({ row, subject }): Subject =>
    isWin(row.payload.event) ? { ...subject, holding: 'everything' } : subject,
  );
  await lockMandates(
    trx,
    keys.map((key) => key.mandateId),
  );
  await changeLockedBooks(context, trx, keys, async (open) => {
    for (const { row, subject } of matched) {
      const { event } = row.payload;
      const { refunds, hold } = open.book(subject.mandateId);
      const askedBefore = refunds.length;
      const isApplied = applyToBook(open, subject, row);
      if (row.type === LISTED || hold === 'restore')
        refunds.slice(askedBefore).forEach(doubtRefund);
      if (!isApplied) applied.waiting.push(row);
      else if (event.kind === 'approved' || event.kind === 'payer_finished') {
        applied.learnt.push(event.token, event.mandateRef ?? event.token);
      } else if (isAboutDispute(event)) {
        // A later step of the dispute may have overtaken this one.
        applied.learnt.push(String(row.providerRef));
        if (!isWin(event)) await relistIfOwing(trx, open.book(subject.mandateId));
      }
    }
  });
  return applied;
}

/** A deleted customer who owes again goes back on the list, where their overdue can be dealt with. */
async function relistIfOwing(trx: Database, { mandate, loadedDebits }: Book): Promise<void> {
  if (loadedDebits.every((debit) => outstanding(debit) === 0)) return;
  await trx
    .updateTable('customers')
    .set({ deletedAt: null })
    .where('id', '=', mandate.customerId)
    .where('deletedAt', 'is not', null)
    .execute();
}

function applyToBook(open: OpenBooks, subject: Subject, row: ProviderEventRow): boolean {
  const { event } = row.payload;
  const book = open.book(subject.mandateId);
  if (isAboutLink(event)) return row.rail === 'upi' && applyLinkEvent(book, event);
  if (isAboutRefund(event) && event.refundOf && event.account && subject.debitId) {
    const { debit } = open.debit(subject.mandateId, subject.debitId);
    if (!recallRefund(book, debit, event, { rail: row.rail, account: event.account })) return false;
  }
  const refund = book.refunds.find(({ id }) => id === row.providerRef);
  const { rail, account } = refund ?? { ...book.mandate, account: book.mandate.providerAccount };
  if (row.rail !== rail || (event.account ?? account) !== account) return false;
  if (isAboutMandate(event)) return applyMandateEvent(book, event, new Date(event.at));
  if (refund && isAboutRefund(event)) {
    applyRefundResult(book, open.debit(refund.mandateId, refund.debitId).debit, refund, event);
    return true;
  }

  const { mandateId, debitId, attemptId } = subject;
  if (!debitId || !attemptId || !isAboutPayment(event)) return false;
  const { debit } = open.debit(mandateId, debitId);
  if (event.kind !== 'succeeded' && event.kind !== 'failed') {
    const receipts = receiptsOfAttempt(book, debit, { providerRef: event.paymentRef, attemptId });
    return bookDispute(book, receipts, { ...event, won: isWin(event) });
  }
  const at = new Date(event.at);
  const attempt = book.attempts.find(({ id }) => id === attemptId);
  if (attempt) applyResult({ book, debit, attempt }, event, at);
  else bookForgottenAttempt(book, debit, { id: attemptId, result: event, at });
  return true;
}
