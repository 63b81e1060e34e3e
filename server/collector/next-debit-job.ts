import { attemptInFlight, attemptsOf } from '../../domain/book/attempts';
import type { Attempt, Book } from '../../domain/book/book';
import { followUp, startAttempt } from '../../domain/book/charges';
import { outstanding } from '../../domain/book/dues';
import { mayResend } from '../../domain/book/guard';
import { planDueDebit, waitsForBusiness } from '../../domain/book/holds';
import { noticeKey, numberNotice } from '../../domain/book/notices';
import { noticeMobiles } from '../../domain/book/payer-mobiles';
import { postponeDebit } from '../../domain/book/plan';
import { debitHours } from '../../domain/book/timing';
import type { Hours } from '../../domain/sending-hours';
import type { Context } from '../actions/context';
import type { StoredDebit } from '../db/tables';
import type { ChargeCall } from '../providers/rail';
import { canLookUp, type ChargeJob, type DebitJob } from './debit-jobs';
import { leaseEnd, sendingDeadline } from './lease';

/** Takes a due debit one step on, and returns the provider call that the step needs, if any. */
export function nextDebitJob(context: Context, book: Book, debit: StoredDebit): DebitJob | null {
  // Due and still leased means that the lease ran out: its worker died, perhaps in mid-call.
  const abandoned = debit.leasedUntil !== null;
  const dueAt = debit.leasedUntil ?? debit.dueAt ?? book.now;
  debit.leasedUntil = null;
  debit.dueAt = null;

  const inFlight = attemptInFlight(book, debit);
  if (inFlight) return followUpJob(context, book, debit, inFlight, abandoned);

  planDueDebit(book, debit, dueAt);
  if (!isDue(book, debit) || waitsForBusiness(book, debit)) return null;
  if (debit.status !== 'notified') return noticeJob(context, book, debit);

  const attempt = startAttempt(book, debit);
  if (typeof attempt !== 'string') return chargeJob(context, book, debit, attempt, 'charge');
  context.log.warn({ debitId: debit.id, condition: attempt }, 'The guard held a debit back');
  postponeDebit(book, debit);
  return null;
}

export function isDue({ now }: Book, { leasedUntil, dueAt }: StoredDebit): boolean {
  const time = leasedUntil ?? dueAt;
  return time !== null && time <= now;
}

function followUpJob(
  context: Context,
  book: Book,
  debit: StoredDebit,
  attempt: Attempt,
  abandoned: boolean,
): DebitJob | null {
  if (attempt.state === 'sending') attempt.state = 'unknown';
  const looksUp = canLookUp(context, book.mandate.rail);
  // Without an idempotency key, a call that may only just have left must be given time to show up.
  const resend = attempt.state === 'unknown' && mayResend(book, debit) && !(looksUp && abandoned);
  if (resend || looksUp)
    return chargeJob(context, book, debit, attempt, resend ? 'resend' : 'look_up');
  followUp({ book, debit, attempt }, { canLookUp: looksUp });
  return null;
}

function noticeJob(context: Context, book: Book, debit: StoredDebit): DebitJob | null {
  if (!debit.runDate) return null;
  numberNotice(book, debit);
  const call = {
    billingDate: debit.runDate,
    businessName: book.business.name,
    language: book.business.language,
    mobiles: noticeMobiles(book),
    earlierNoticeRef: debit.noticeRef,
    paymentsBooked: attemptsOf(book, debit).filter(({ state }) => state === 'succeeded').length,
    ...debitCall(context, book, debit, noticeKey(debit), outstanding(debit)),
  };
  return { kind: 'notice', call, ...claim(context, book, debit) };
}

function chargeJob(
  context: Context,
  book: Book,
  debit: StoredDebit,
  attempt: Attempt,
  kind: ChargeJob['kind'],
): ChargeJob {
  if (!debit.noticeRef) throw new Error(`Debit ${debit.id} has an attempt but no notice.`);
  const call = {
    noticeRef: debit.noticeRef,
    returnUrl: context.publicUrl,
    ...debitCall(context, book, debit, attempt.id, attempt.amountPaise, debitHours(book, debit)),
  };
  return { kind, call, startedAt: attempt.startedAt, ...claim(context, book, debit) };
}

function claim(context: Context, book: Book, debit: StoredDebit): Omit<DebitJob, 'kind' | 'call'> {
  debit.leasedUntil = leaseEnd(context, book.now);
  debit.dueAt = null;
  return {
    mandateId: debit.mandateId,
    debitId: debit.id,
    rail: book.mandate.rail,
    leaseEnd: debit.leasedUntil,
  };
}

function debitCall(
  context: Context,
  { mandate, now }: Book,
  debit: StoredDebit,
  ref: string,
  amountPaise: number,
  hours?: Hours,
): Omit<ChargeCall, 'noticeRef' | 'returnUrl'> {
  const { providerAccount: account, providerMandateRef: mandateRef, token, payer } = mandate;
  if (!account || !mandateRef || !token || !payer) {
    throw new Error(`Mandate ${mandate.id} has a due debit but no registration.`);
  }
  return {
    mandate: { account, mandateRef, token, details: mandate.providerDetails },
    payer,
    debitId: debit.id,
    attemptRef: ref,
    noticeNo: debit.noticeNo ?? 0,
    amountPaise,
    sendBy: sendingDeadline(context, now, hours),
  };
}
