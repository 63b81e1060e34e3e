import { Refusal } from '../../domain/problems';
import type { DismissRequest } from '../../domain/schemas/requests';
import { isAboutDebit } from '../../domain/vocabulary';
import { changeDebit, changeMandate } from './change-books';
import type { Context } from './context';

/** Hides a row of Needs attention, or brings it back. */
export async function setDismissed(
  context: Context,
  businessId: string,
  { kind, mandateId, debitId }: DismissRequest,
  dismissed: boolean,
): Promise<void> {
  if (!isAboutDebit(kind)) {
    return changeMandate(context, businessId, mandateId, ({ mandate }) => {
      // A row about the link, dismissed from a stale screen, must not hide a later ending.
      const isAboutLink = kind === 'link_expiring';
      const isStale = mandate.endedAt ? isAboutLink : !isAboutLink;
      if (!isStale) mandate.dismissed = dismissed;
    });
  }
  if (!debitId) throw new Refusal('required', 'debitId');
  return changeDebit(context, businessId, debitId, (_, debit) => {
    if (debit.mandateId !== mandateId) throw new Refusal('not_found');
    debit.dismissed = dismissed;
  });
}
