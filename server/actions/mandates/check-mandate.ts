import { sql } from 'kysely';
import type { MandateState } from '../../../domain/book/book';
import type { Succession } from '../../../domain/book/carry-over';
import { dayOf } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import { whyNotOnRail } from '../../../domain/rail-standing';
import { duesTakenOver } from '../../../domain/send-again';
import { type Terms, termsProblem } from '../../../domain/terms';
import type { Database } from '../../db/database';
import { gathered } from '../../db/gathered';
import { found } from '../../db/reads/paging';
import type { Payer } from '../../providers/rail';
import type { Context } from '../context';
import { availableRail } from '../provider-failure';
import { findPredecessor } from './find-predecessor';

type Proposal = Terms &
  Pick<MandateState, 'businessId' | 'customerId' | 'replacesMandateId' | 'unpaidPaise'>;

const readBusinesses = gathered((trx, ids: string[]) =>
  trx
    .selectFrom('businesses')
    .select(['id', 'status', 'providerMerchantId', 'enachStatus', 'enachMerchantId'])
    .where('id', 'in', [...new Set(ids)])
    .execute(),
);

/** The lock keeps a customer from being deleted until the transaction ends. */
const lockCustomers = gathered((trx, proposals: Proposal[]) =>
  trx
    .selectFrom('customers')
    .select(['id', 'businessId', 'name', 'mobile', 'email'])
    .where(
      'id',
      'in',
      proposals.map(({ customerId }) => customerId),
    )
    // Not by an index, which would sweep the business's customers.
    .where(sql<boolean>`business_id || '' = any(${proposals.map(({ businessId }) => businessId)})`)
    .where('deletedAt', 'is', null)
    .forKeyShare()
    .execute(),
);

/** What must hold when a mandate is drafted, and again when it is sent. */
export async function checkMandate(
  context: Context,
  trx: Database,
  proposal: Proposal,
): Promise<{ account: string; payer: Payer; succession: Succession }> {
  const { businessId, rail } = proposal;
  const business = found(
    (await readBusinesses(trx, businessId)).filter(({ id }) => id === businessId),
  );
  const inactive = whyNotOnRail(business, rail);
  if (inactive === 'kyc_not_approved') throw new Refusal(inactive);

  const { name, mobile, email } = found(
    (await lockCustomers(trx, proposal)).filter(
      (customer) => customer.id === proposal.customerId && customer.businessId === businessId,
    ),
  );
  const payer = { name, mobile, email };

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
  if (!replacesMandateId) return { replacesMandateId, takesOverPaise: 0, unpaidPaise: null };
  const { book, owedPaise, unpaidPaise } = await findPredecessor(
    context,
    trx,
    businessId,
    replacesMandateId,
  );
  const { id, customerId } = book.mandate;
  if (customerId !== proposal.customerId) throw new Refusal('other_customer', 'customerId');
  if ((proposal.unpaidPaise ?? unpaidPaise) !== unpaidPaise) throw new Refusal('dues_changed');
  return {
    replacesMandateId: id,
    takesOverPaise: duesTakenOver(proposal, owedPaise),
    // Dues that change after the draft are put right on approval. A sale that nobody owes is not.
    unpaidPaise: owedPaise > 0 ? null : unpaidPaise,
  };
}
