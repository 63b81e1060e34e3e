import type { Book } from '../../../domain/book/book';
import type { MandateProposal, Payer } from '../../providers/rail';
import type { Context } from '../context';

export interface SentTerms {
  account: string;
  payer: Payer;
  approveBy: Date;
  approvalToken: string;
}

export function proposalOf(
  context: Context,
  { mandate, business }: Book,
  sent: SentTerms,
): MandateProposal {
  return {
    mandateId: mandate.id,
    account: sent.account,
    businessName: business.name,
    payer: sent.payer,
    maxAmountPaise: mandate.maxAmountPaise,
    validUntil: mandate.validUntil,
    approveBy: sent.approveBy,
    requestId: context.newId(),
    returnUrl: `${context.publicUrl}/a/${sent.approvalToken}`,
  };
}
