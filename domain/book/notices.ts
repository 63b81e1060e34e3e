import type { Day } from '../calendar';
import { periodOf } from '../schedule';
import { MAX_UPI_NOTICES } from '../upi';
import type { Book, DebitState } from './book';
import { moveDebit } from './moves';

/** A notice that is sent again after a lost reply keeps its number, and with it its key. */
export function numberNotice({ mandate }: Book, debit: DebitState): void {
  debit.noticeNo ??= ++mandate.noticesSent;
}

export function noticeKey({ id, noticeNo }: DebitState): string {
  return `D${id}N${noticeNo}`;
}

/** A UPI mandate's notices are numbered, and nothing extra may use up those of the debits to come. */
export function hasNoticeToSpare({ mandate, loadedDebits, today }: Book): boolean {
  if (mandate.rail !== 'upi') return true;
  const periodsPast = today < mandate.startDate ? 0 : periodOf(mandate, today);
  // Retries, bills and moved debits may run outside the periods that are reserved for.
  const booked = loadedDebits.filter(
    ({ retryKind, countsOn, runDate, noticeNo }) =>
      (retryKind || countsOn) && runDate && noticeNo === null,
  );
  const reserved = Math.max(0, mandate.periodCount - periodsPast) + booked.length;
  return mandate.noticesSent + reserved < MAX_UPI_NOTICES;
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
