import type { MandateState } from '../../../domain/book/book';
import { Refusal } from '../../../domain/problems';
import type { Language } from '../../../domain/vocabulary';
import type { Context } from '../../actions/context';

export type OfferState = 'waiting' | 'approved' | 'lapsed' | 'declined' | 'cancelled' | 'finished';

export interface Offer {
  mandate: MandateState;
  businessName: string;
  language: Language;
  state: OfferState;
}

function stateOf({ status, endReason, approveBy }: MandateState, now: Date): OfferState {
  if (status === 'pending_authorisation')
    return approveBy && now < approveBy ? 'waiting' : 'lapsed';
  if (status === 'active' || status === 'paused') return 'approved';
  if (status === 'failed') return endReason === 'approval_lapsed' ? 'lapsed' : 'declined';
  return status === 'revoked' ? 'cancelled' : 'finished';
}

export async function findOffer({ db, clock }: Context, token: string): Promise<Offer> {
  const row = await db
    .selectFrom('mandates')
    .innerJoin('businesses', 'businesses.id', 'mandates.businessId')
    .selectAll('mandates')
    .select(['businesses.name as businessName', 'businesses.language'])
    .where('approvalToken', '=', token)
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found');
  const { businessName, language, ...mandate } = row;
  return { mandate, businessName, language, state: stateOf(mandate, clock.now()) };
}
