import { watchApproval } from '../../domain/book/approval-deadline';
import { applyMandateEvent } from '../../domain/book/approvals';
import type { MandateState } from '../../domain/book/book';
import { endPauseIfDue } from '../../domain/book/pauses';
import type { RailEvent } from '../../domain/rail-events';
import { isolating } from '../actions/batching';
import { changeBooks } from '../actions/change-books';
import type { Context } from '../actions/context';
import { isAboutMandate } from '../actions/events/find-subjects';
import { wakeWaitingEvents } from '../actions/events/wake-waiting-events';

export interface MandateNews {
  mandateId: string;
  events: RailEvent[];
}

/** Asks before judging the deadline, since a payer may have approved without our being told. */
export async function pollMandate(context: Context, mandate: MandateState): Promise<MandateNews> {
  const {
    id: mandateId,
    providerAccount: account,
    providerMandateRef: mandateRef,
    token,
  } = mandate;
  const rail = context.providers.rails[mandate.rail];
  if (
    mandate.status !== 'pending_authorisation' ||
    !account ||
    !mandateRef ||
    !rail?.pollApproval
  ) {
    return { mandateId, events: [] };
  }
  const outcome = await rail.pollApproval({
    account,
    mandateRef,
    token,
    details: mandate.providerDetails,
  });
  return { mandateId, events: outcome.kind === 'ok' ? outcome.value : [] };
}

/** Lapses approvals and ends pauses. Saving a book also expires a mandate that is past its end. */
export function reviewMandates(context: Context, news: readonly MandateNews[]): Promise<void> {
  return isolating(
    news,
    async (some) => {
      await changeBooks(context, some, (open) => {
        for (const { mandateId, events } of some) {
          const book = open.book(mandateId);
          for (const event of events.filter(isAboutMandate)) {
            applyMandateEvent(book, event, new Date(event.at));
          }
          const polled = context.providers.rails[book.mandate.rail]?.pollApproval !== undefined;
          watchApproval(book, { polled });
          endPauseIfDue(book);
        }
      });
      const events = some.flatMap((each) => each.events).filter(isAboutMandate);
      await wakeWaitingEvents(
        context,
        events.flatMap((event) => event.token ?? []),
      );
    },
    ({ mandateId }, error) =>
      context.log.error({ err: error, mandateId }, 'Could not review a mandate'),
  );
}
