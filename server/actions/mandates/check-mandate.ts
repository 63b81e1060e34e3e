import type { MandateState } from '../../../domain/book/book';
import { dayOf } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import { periodCount } from '../../../domain/schedule';
import { type Terms, termsProblem } from '../../../domain/terms';
import type { Database } from '../../db/database';
import { findMandate } from '../../db/reads/mandates';
import type { Payer } from '../../providers/rail';
import type { Context } from '../context';
import { availableRail } from '../provider-failure';

type Proposal = Terms & Pick<MandateState, 'businessId' | 'customerId' | 'replacesMandateId'>;

/** What must hold when a mandate is drafted, and again when it is sent. Returns its two parties. */
export async function checkMandate(
  context: Context,
  trx: Database,
  proposal: Proposal,
): Promise<{ account: string; payer: Payer }> {
  const { businessId, rail } = proposal;
  const business = await trx
    .selectFrom('businesses')
    .select(['status', 'providerMerchantId', 'enachStatus', 'enachMerchantId'])
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow();
  if (business.status !== 'active') throw new Refusal('kyc_not_approved');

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
  if (rail === 'enach' && business.enachStatus !== 'active') throw new Refusal('enach_not_active');
  if (rail === 'enach' && !payer.email) throw new Refusal('email_needed', 'email');
  const account = rail === 'enach' ? business.enachMerchantId : business.providerMerchantId;
  if (!account) throw new Refusal('rail_unavailable');

  await checkSuccessor(context, trx, proposal);
  return { account, payer };
}

async function checkSuccessor(context: Context, trx: Database, proposal: Proposal): Promise<void> {
  if (!proposal.replacesMandateId) return;
  const { publicUrl, noticeLeadHours } = context;
  const old = await findMandate(
    {
      db: trx,
      businessId: proposal.businessId,
      now: context.clock.now(),
      publicUrl,
      noticeLeadHours,
    },
    proposal.replacesMandateId,
  );
  if (old.customerId !== proposal.customerId) throw new Refusal('other_customer', 'customerId');
  if (!old.endedAt) throw new Refusal('wrong_mandate_status');
  if (old.replacedByMandateId) throw new Refusal('already_replaced');
  if (old.processingDebits > 0) throw new Refusal('debit_processing');
  if (!old.canSendAgain) throw new Refusal('nothing_owed');
  if (old.owedPaise > 0 && proposal.amountPaise * periodCount(proposal) > old.owedPaise) {
    throw new Refusal('exceeds_owed', 'amountPaise');
  }
}
