import { awaitsResult } from '../../domain/book/attempts';
import type { Book, DebitState } from '../../domain/book/book';
import { followUp, nextLookAtPending, unsendAttempt } from '../../domain/book/charges';
import { refuseNotice, waitForProvider } from '../../domain/book/holds';
import { endMandate } from '../../domain/book/endings';
import { acceptNotice, awaitsNotice } from '../../domain/book/notices';
import { keepNoticedMobile } from '../../domain/book/payer-mobiles';
import { applyResult, keepPaymentRef } from '../../domain/book/payments';
import { planDebit } from '../../domain/book/plan';
import { hasEnded } from '../../domain/mandate-lifecycle';
import { isolating } from '../actions/batching';
import { changeLockedBooks, type OpenBooks } from '../actions/change-books';
import type { Context } from '../actions/context';
import { refuseWhileClockInDoubt } from '../actions/holds/clock-in-doubt';
import { type AcceptedCharge, saveAcceptedCharges } from '../db/books/accepted-charges';
import { lockMandates } from '../db/books/locks';
import { canLookUp, type ChargeReport, type DebitReport, type NoticeReport } from './debit-jobs';

/** Saves what the provider said. A report that cannot be saved is made good when its lease ends. */
export function recordReports(context: Context, reports: readonly DebitReport[]): Promise<void> {
  return isolating(
    reports,
    (some) =>
      context.db.transaction().execute(async (trx) => {
        await lockMandates(
          trx,
          some.map((report) => report.mandateId),
        );
        const saved = await saveAcceptedCharges(trx, acceptedCharges(context, some));
        const rest = some.filter(
          ({ kind, call }) => kind !== 'charge' || !saved.has(call.attemptRef),
        );
        if (rest.length === 0) return;
        await changeLockedBooks(context, trx, rest, (open) => {
          for (const report of rest) recordReport(context, open, report);
        });
      }),
    ({ debitId }, error) =>
      context.log.error({ err: error, debitId }, "Could not save a provider's answer"),
  );
}

function acceptedCharges(context: Context, reports: readonly DebitReport[]): AcceptedCharge[] {
  refuseWhileClockInDoubt(context);
  const now = context.clock.now();
  return reports.flatMap((report) => {
    if (report.kind !== 'charge' || report.outcome.kind !== 'pending') return [];
    const { rail, debitId, call, outcome, leaseEnd, startedAt } = report;
    const dueAt = nextLookAtPending(rail, startedAt, now, canLookUp(context, rail));
    return { attemptId: call.attemptRef, debitId, paymentRef: outcome.paymentRef, leaseEnd, dueAt };
  });
}

function recordReport(context: Context, open: OpenBooks, report: DebitReport): void {
  const { book, debit } = open.debit(report.mandateId, report.debitId);
  // A webhook, the merchant or another worker may have moved the debit on meanwhile.
  const stillOurs = debit.leasedUntil?.getTime() === report.leaseEnd.getTime();
  if (stillOurs) debit.leasedUntil = null;
  if (report.kind === 'notice') recordNotice(book, debit, report, stillOurs);
  else recordCharge(context, book, debit, report, stillOurs);
}

function recordNotice(
  book: Book,
  debit: DebitState,
  report: NoticeReport,
  stillOurs: boolean,
): void {
  const { call, outcome } = report;
  const awaited = awaitsNotice(debit, call.noticeNo);
  if ('revoked' in outcome && !hasEnded(book.mandate.status)) {
    endMandate(book, 'revoked_by_payer');
  } else if (awaited && outcome.kind === 'ok') {
    keepNoticedMobile(book, call.mobiles);
    acceptNotice(book, debit, {
      ref: outcome.value,
      billingDate: call.billingDate,
      amountPaise: call.amountPaise,
    });
    planDebit(book, debit);
  } else if (!stillOurs) {
    return;
  } else if (!awaited) {
    planDebit(book, debit);
  } else if (outcome.kind === 'refused') {
    refuseNotice(book, debit, outcome.detail);
  } else {
    waitForProvider(book, debit);
  }
}

function recordCharge(
  context: Context,
  book: Book,
  debit: DebitState,
  { call, outcome, rail }: ChargeReport,
  stillOurs: boolean,
): void {
  const attempt = book.attempts.find(({ id }) => id === call.attemptRef);
  if (!attempt) return;
  const payment = { book, debit, attempt };
  // Once any call for the attempt was in doubt, only the payment's own result closes it.
  const onlyCall = attempt.state === 'sending' && stillOurs;

  if (outcome.kind === 'succeeded' || outcome.kind === 'failed') {
    applyResult(payment, outcome, book.now);
  } else if (outcome.kind === 'pending') {
    keepPaymentRef(payment, outcome.paymentRef);
    if (awaitsResult(attempt)) attempt.state = 'pending';
  } else if (onlyCall && outcome.kind === 'refused') {
    applyResult(
      payment,
      { kind: 'failed', paymentRef: null, reason: 'other', detail: outcome.detail },
      book.now,
    );
  } else if (onlyCall && outcome.kind === 'never_sent') {
    unsendAttempt(payment);
    return waitForProvider(book, debit);
  } else if (onlyCall) {
    attempt.state = 'unknown';
  }

  if (stillOurs && awaitsResult(attempt)) {
    followUp(payment, { canLookUp: canLookUp(context, rail) });
  }
}
