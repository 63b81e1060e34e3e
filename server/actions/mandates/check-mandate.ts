import type { MandateState } from '../../../domain/book/book';
import type { Succession } from '../../../domain/book/carry-over';
import { dayOf } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import { whyNotOnRail } from '../../../domain/rail-standing';
import { duesTakenOver } from '../../../domain/send-again';
import { type Terms, termsProblem } from '../../../domain/terms';
import type { Database } from '../../db/database';
import type { Payer } from '../../providers/rail';
import type { Context } from '../context';
import { availableRail } from '../provider-failure';
import { findPredecessor } from './find-predecessor';

type Proposal = Terms & Pick<MandateState, 'businessId' | 'customerId' | 'replacesMandateId'>;
/** What must hold when a mandate is drafted, and again when it is sent. */
export async function checkMandate(
  context: Context,
  trx: Database,
  proposal: Proposal,
): Promise<{ account: string; payer: Payer; succession: Succession }> {
  const { businessId, rail } = proposal;
  const business = await trx
    .selectFrom('businesses')
    .select(['status', 'providerMerchantId', 'enachStatus', 'enachMerchantId'])
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow();
  const inactive = whyNotOnRail(business, rail);
  if (inactive === 'kyc_not_approved') throw new Refusal(inactive);

  // The lock keeps the customer from being deleted until this transaction ends.
  const payer = await trx
    .selectFrom('customers')
    .select(['name', 'mobile', 'email'])
    .where('id', '=', proposal.customerId)
    .where('businessId', '=', businessId)
    .where('deletedAt', 'is', null)
    .forKeyShare()
    .executeTakeFirst();
  if (!payer) throw new Refusal('not_found');

  const problem = termsProblem(proposal, dayOf(context.clock.now()), context.noticeLeadHours);
  if (problem) throw new Refusal(problem.code, problem.field);

  availableRail(context, rail);
  if (inactive) throw new Refusal(inactive);
  if (rail === 'enach' && !payer.email) throw new Refusal('email_needed', 'email');
  const account = rail === 'enach' ? business.enachMerchantId : business.providerMerchantId;
  if (!account) throw new Refusal('rail_unavailable');

  return { account, payer, succession: await checkSuccessor(context, trx, proposal) };
}

async function checkSuccessor(
  context: Context,
  trx: Database,
  proposal: Proposal,
): Promise<Succession> {
  const { businessId, replacesMandateId } = proposal;
  if (!replacesMandateId) return { replacesMandateId, takesOverPaise: 0 };
  const { book, owedPaise } = await findPredecessor(context, trx, businessId, replacesMandateId);
  const { id, customerId } = book.mandate;
  if (customerId !== proposal.customerId) throw new Refusal('other_customer', 'customerId');
  return { replacesMandateId: id, takesOverPaise: duesTakenOver(proposal, owedPaise) };
}
