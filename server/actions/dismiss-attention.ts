import { Refusal } from '../../domain/problems';
import type { DismissRequest } from '../../domain/schemas/requests';
import { changeDebit, changeMandate } from './change-books';
import type { Context } from './context';

export async function dismissAttention(
  context: Context,
  businessId: string,
  { kind, mandateId, debitId }: DismissRequest,
): Promise<void> {
  if (kind !== 'debit_failed') {
    return changeMandate(context, businessId, mandateId, ({ mandate }) => {
      // A row about the link, dismissed from a stale screen, must not hide a later ending.
      if ((kind === 'link_expiring') === (mandate.endedAt === null)) mandate.dismissed = true;
    });
  }
  if (!debitId) throw new Refusal('required', 'debitId');
  return changeDebit(context, businessId, debitId, (_, debit) => {
    if (debit.mandateId !== mandateId) throw new Refusal('not_found');
    debit.dismissed = true;
  });
}
