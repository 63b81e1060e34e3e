import { Refusal } from '../../../domain/problems';
import type { UpiForm, UpiRequest } from '../../../domain/upi';
import { changeMandate } from '../change-books';
import type { Context } from '../context';
import { availableRail, valueOrFailure } from '../provider-failure';
import { proposalOf } from './mandate-proposal';

/** Asks the provider for a fresh `upi://` request, since each lives only minutes. */
export async function requestApproval(
  context: Context,
  businessId: string,
  mandateId: string,
  form: UpiForm,
): Promise<UpiRequest> {
  const { rail, proposal } = await changeMandate(context, businessId, mandateId, (book) => {
    const { status, providerAccount: account, payer, approveBy, approvalToken } = book.mandate;
    const open = status === 'pending_authorisation' && approveBy && book.now < approveBy;
    if (!open || !account || !payer || !approvalToken) throw new Refusal('wrong_mandate_status');
    return {
      rail: availableRail(context, book.mandate.rail),
      proposal: proposalOf(context, book, { account, payer, approveBy, approvalToken }),
    };
  });
  if (!rail.requestApproval) throw new Refusal('wrong_mandate_status');
  return valueOrFailure(await rail.requestApproval(proposal, form));
}
