import { DAY_MS, earliest, HOUR_MS, later } from '../calendar';
import type { Book } from './book';
import { raiseCase } from './cases';
import { endMandate } from './endings';
import { ENDING_RECHECK_MS } from './timing';

export const APPROVAL_WINDOW_MS = DAY_MS;
const POLL_EVERY_MS = HOUR_MS;
/** Banks answer within five days at worst. */
const BANK_PATIENCE_MS = 7 * DAY_MS;

/** Fails a mandate that nobody approved in time, or else books the next look at it. */
export function watchApproval(book: Book, { polled }: { polled: boolean }): void {
  const { mandate, now } = book;
  const { approveBy } = mandate;
  if (mandate.status !== 'pending_authorisation' || !approveBy) return;

  if (mandate.awaitingBank ? book.today > mandate.validUntil : now >= approveBy) {
    if (book.endingsWait) mandate.dueAt = later(now, ENDING_RECHECK_MS);
    else endMandate(book, 'approval_lapsed');
  } else if (!mandate.awaitingBank) {
    mandate.dueAt = polled ? earliest(later(now, POLL_EVERY_MS), approveBy) : approveBy;
  } else if (now < later(approveBy, BANK_PATIENCE_MS)) {
    mandate.dueAt = later(now, POLL_EVERY_MS);
  } else {
    raiseCase(
      book,
      'unresolved_registration',
      mandate,
      "The payer's bank has not answered in a week, or the business's account has no balance for the fee.",
    );
    mandate.dueAt = later(now, DAY_MS);
  }
}
