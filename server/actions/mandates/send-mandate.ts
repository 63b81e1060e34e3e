import { APPROVAL_WINDOW_MS, watchApproval } from '../../../domain/book/approval-deadline';
import type { Book, MandateState } from '../../../domain/book/book';
import { fixSuccession } from '../../../domain/book/carry-over';
import { addDebit } from '../../../domain/book/debits';
import { moveMandate, statusAfter } from '../../../domain/book/moves';
import { later } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import { debitDates } from '../../../domain/schedule';
import { mandateRequest } from '../../../domain/schemas/requests';
import type { RailName } from '../../../domain/vocabulary';
import type { Registration } from '../../providers/rail';
import { changeMandate } from '../change-books';
import type { Context } from '../context';
import { wakeWaitingEvents } from '../events/wake-waiting-events';
import { availableRail, valueOrFailure } from '../provider-failure';
import { checkMandate } from './check-mandate';
import { proposalOf, type SentTerms } from './mandate-proposal';

export async function sendMandate(
  context: Context,
  businessId: string,
  mandateId: string,
  change: typeof changeMandate = changeMandate,
): Promise<void> {
  const { rail, sent, proposal, draft } = await change(
    context,
    businessId,
    mandateId,
    async (book, trx) => {
      statusAfter(book, 'send');
      if (book.hold === 'suspension') throw new Refusal('collection_held');
      const terms: SentTerms = {
        ...(await checkMandate(context, trx, book.mandate)),
        approveBy: later(book.now, APPROVAL_WINDOW_MS),
        approvalToken: context.newId() + context.newId(),
      };
      return {
        rail: availableRail(context, book.mandate.rail),
        sent: terms,
        draft: { ...book.mandate },
        proposal: proposalOf(context, book, terms),
      };
    },
  );

  const registration = valueOrFailure(await rail.register(proposal));

  try {
    // No lock was held during the call, so everything is checked again.
    await change(context, businessId, mandateId, async (book, trx, predecessor) => {
      moveMandate(book, 'send', 'sent');
      if (wasEdited(draft, book.mandate)) throw new Refusal('draft_changed');
      const { succession } = await checkMandate(context, trx, book.mandate);
      fixSuccession(book.mandate, succession);
      keepRegistration(context, book, sent, registration);
      // Should this one come to nothing, the dues need attention again.
      if (predecessor) predecessor.mandate.dismissed = false;
      watchApproval(book, { polled: rail.pollApproval !== undefined });
    });
  } catch (error) {
    if (error instanceof Refusal && registration.link) {
      await change(context, businessId, mandateId, (book) =>
        withdraw(book, draft.rail, sent, registration),
      );
    }
    throw error;
  }
  await wakeWaitingEvents(context, [registration.mandateRef]);
}

function wasEdited(before: MandateState, after: MandateState): boolean {
  const fields = Object.keys(mandateRequest.shape) as (keyof MandateState)[];
  return fields.some((field) => before[field] !== after[field]);
}

function keepRegistration(
  context: Context,
  book: Book,
  sent: SentTerms,
  registration: Registration,
): void {
  const { mandate } = book;
  mandate.payer = sent.payer;
  mandate.providerAccount = sent.account;
  mandate.approveBy = sent.approveBy;
  mandate.approvalToken = sent.approvalToken;
  mandate.providerMandateRef = registration.mandateRef;
  mandate.providerLink = registration.link;
  mandate.providerDetails = registration.details;
  debitDates(mandate).forEach((scheduledDate, index) => {
    const isLast = index === mandate.periodCount - 1;
    const amountPaise = (isLast && mandate.lastAmountPaise) || mandate.amountPaise;
    addDebit(book, { id: context.newId(), sequenceNo: index + 1, scheduledDate, amountPaise });
  });
}

/** Another request made Send wrong while this link was being made, so nobody may approve it. */
function withdraw(
  { mandate, cancellations }: Book,
  rail: RailName,
  sent: SentTerms,
  registration: Registration,
): void {
  const { mandateRef, details } = registration;
  if (mandate.providerMandateRef === mandateRef) return;
  const mandateId = mandate.id;
  cancellations.push({ mandateId, rail, account: sent.account, mandateRef, token: null, details });
}
