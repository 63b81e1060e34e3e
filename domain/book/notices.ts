import type { Day } from '../calendar';
import { periodOf, type Schedule } from '../schedule';
import { MAX_UPI_NOTICES } from '../upi';
import type { Book, DebitState, MandateState } from './book';
import { moveDebit } from './moves';

/** A notice that is sent again after a lost reply keeps its number, and with it its key. */
export function numberNotice({ mandate }: Book, debit: DebitState): void {
  debit.noticeNo ??= ++mandate.noticesSent;
}

export function noticeKey({ id, noticeNo }: DebitState): string {
  return `D${id}N${noticeNo}`;
}

type Numbering = Schedule & Pick<MandateState, 'rail' | 'periodCount' | 'noticesSent'>;

/** A UPI mandate's notices are numbered, and nothing extra may use up those of the debits to come. */
export function leavesNoticeToSpare(mandate: Numbering, today: Day, extrasBooked: number): boolean {
  if (mandate.rail !== 'upi') return true;
  const periodsPast = today < mandate.startDate ? 0 : periodOf(mandate, today);
  const reserved = Math.max(0, mandate.periodCount - periodsPast) + extrasBooked;
  return mandate.noticesSent + reserved < MAX_UPI_NOTICES;
}

export function hasNoticeToSpare({ mandate, loadedDebits, today }: Book): boolean {
  // Retries, bills and moved debits may run outside the periods that are reserved for.
  const booked = loadedDebits.filter(
    ({ retryKind, countsOn, runDate, noticeNo }) =>
      (retryKind || countsOn) && runDate && noticeNo === null,
  );
  return leavesNoticeToSpare(mandate, today, booked.length);
}

/** False once the debit was skipped, booked anew or told of by another worker. */
export function awaitsNotice(debit: DebitState, noticeNo: number): boolean {
  return debit.noticeNo === noticeNo && (debit.status === 'scheduled' || debit.status === 'failed');
}

/** The notice is dated when we record it, which is never before the provider accepted it. */
export function acceptNotice(
  book: Book,
  debit: DebitState,
  notice: { ref: string; billingDate: Day; amountPaise: number },
): void {
  moveDebit(book, debit, 'notify', 'notice_sent');
  debit.noticeRef = notice.ref;
  debit.noticeSentAt = book.now;
  debit.noticeDate = notice.billingDate;
  debit.noticeAmountPaise = notice.amountPaise;
  debit.waits = 0;
  debit.stalledBy = null;
}
