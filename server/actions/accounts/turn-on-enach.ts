import { isPersonalPan, isPossiblePan } from '../../../domain/business';
import { Refusal } from '../../../domain/problems';
import type { EnachTerms } from '../../../domain/schemas/accounts';
import type { EnachRequest } from '../../../domain/schemas/requests';
import { wakeWaitingEvents } from '../events/wake-waiting-events';
import { availableRail, valueOrFailure } from '../provider-failure';
import type { AccountContext } from './account-context';
import { findBusiness, type OwnedBusiness } from './find-business';
import { accountTraces, inOwnersTurn, onboard } from './onboarding';

export interface Submitter {
  ownerUid: string;
  isRepeat: boolean;
  ip: string;
}

export type EnachRequestFor = (business: OwnedBusiness) => EnachRequest;

/** Razorpay has its partners show these pages, as it lists them now, before an owner applies. */
export async function readEnachTerms(context: AccountContext): Promise<EnachTerms> {
  const terms = await availableRail(context, 'enach').terms?.();
  if (!terms) throw new Refusal('rail_unavailable');
  return valueOrFailure(terms);
}

export function applyForEnach(
  context: AccountContext,
  { ownerUid, isRepeat, ip }: Submitter,
  requestFor: EnachRequestFor,
): Promise<void> {
  const { db } = context;
  availableRail(context, 'enach');

  return inOwnersTurn(context, ownerUid, async () => {
    const business = await findBusiness(db, ownerUid);
    const { id: businessId, ownerMobile: mobile, name, category, pan, bankIfsc } = business;
    const isStarted = business.enachStatus === 'pending' || business.enachStatus === 'active';
    if (isStarted && !business.enachAwaitsBank) {
      if (isRepeat) return;
      throw new Refusal('enach_already_started');
    }
    // Until then the bank account may still change, and the two rails would settle to different ones.
    if (business.status !== 'active') throw new Refusal('kyc_not_approved');
    if (!isPossiblePan(pan)) throw new Refusal('impossible_pan');
    const { bankAccount, email, ownerName, ownerPan, businessType, address } = requestFor(business);
    if (!ownerPan && !isPersonalPan(pan)) throw new Refusal('personal_pan_needed', 'ownerPan');

    const enachApplication = { email, ownerName, ownerPan, businessType, address };
    const enach = { ...enachApplication, ownerPan: ownerPan ?? undefined, ip };
    const merchant = { businessId, mobile, name, category, pan, bankIfsc, bankAccount, enach };
    const account = await onboard(context, { ownerUid, rail: 'enach' }, merchant);
    const enachMerchantId = account ?? business.enachMerchantId;
    const update = db.updateTable('businesses').where('id', '=', businessId);
    await update.set({ enachMerchantId, enachApplication, enachAwaitsBank: false }).execute();
    // A verdict that came during the call is about this submission, and stands.
    await update
      .set({ enachStatus: 'pending', enachRejectionReason: null })
      .where('enachVerdictAt', 'is not distinct from', business.enachVerdictAt)
      .execute();
    if (account) await wakeWaitingEvents(context, [account]);
  });
}

/** eNACH pays out only to the account that the business was approved with. */
export function turnOnEnach(
  context: AccountContext,
  submitter: Submitter,
  request: EnachRequest,
): Promise<void> {
  const typed = accountTraces(context, submitter.ownerUid, request.bankAccount);
  return applyForEnach(context, submitter, ({ bankAccountHash }) => {
    if (typed.bankAccountHash === bankAccountHash) return request;
    throw new Refusal('account_mismatch', 'bankAccount');
  });
}
