import { Refusal } from '../../../domain/problems';
import { personalPan } from '../../../domain/schemas/fields';
import type { EnachRequest } from '../../../domain/schemas/requests';
import { wakeWaitingEvents } from '../events/wake-waiting-events';
import { availableRail } from '../provider-failure';
import type { AccountContext } from './account-context';
import { findBusiness } from './find-business';
import { accountTraces, inOwnersTurn, onboard } from './onboarding';

function sampleRequest(mobile: string, bankAccountMasked: string): EnachRequest {
  return {
    email: `${mobile}@example.com`,
    ownerName: 'Sandbox Owner',
    ownerPan: 'ABCPE1234F',
    businessType: 'proprietorship',
    address: { street: '1 Main Road', city: 'Pune', state: 'Maharashtra', postalCode: '411001' },
    bankAccount: bankAccountMasked.replaceAll('X', '1'),
    acceptTerms: true,
  };
}

/** `sample` is for sandbox mode: made-up details, the account number too, as we do not keep it. */
export function turnOnEnach(
  context: AccountContext,
  { ownerUid, isRepeat, ip }: { ownerUid: string; isRepeat: boolean; ip: string },
  request: EnachRequest | 'sample',
): Promise<void> {
  const { db } = context;
  availableRail(context, 'enach');

  return inOwnersTurn(context, ownerUid, async () => {
    const business = await findBusiness(db, ownerUid);
    const { id: businessId, ownerMobile: mobile, name, category, pan, bankIfsc } = business;
    if (business.enachStatus === 'pending' || business.enachStatus === 'active') {
      if (isRepeat) return;
      throw new Refusal('enach_already_started');
    }
    // Until then the bank account may still change, and the two rails would settle to different ones.
    if (business.status !== 'active') throw new Refusal('kyc_not_approved');
    const { bankAccount, email, ownerName, ownerPan, businessType, address } =
      request === 'sample' ? sampleRequest(mobile, business.bankAccountMasked) : request;
    const { bankAccountHash } = accountTraces(context, ownerUid, bankAccount);
    if (request !== 'sample' && bankAccountHash !== business.bankAccountHash) {
      throw new Refusal('account_mismatch', 'bankAccount');
    }
    if (!ownerPan && !personalPan.safeParse(pan).success) {
      throw new Refusal('personal_pan_needed', 'ownerPan');
    }

    const enach = { email, ownerName, ownerPan: ownerPan ?? undefined, businessType, address, ip };
    const merchant = { businessId, mobile, name, category, pan, bankIfsc, bankAccount, enach };
    const account = await onboard(context, { ownerUid, rail: 'enach' }, merchant);
    await db
      .updateTable('businesses')
      .set({
        enachMerchantId: account ?? business.enachMerchantId,
        enachStatus: 'pending',
        enachRejectionReason: null,
      })
      .where('id', '=', businessId)
      // A verdict that came during the call is about this submission, and stands.
      .where('enachVerdictAt', 'is not distinct from', business.enachVerdictAt)
      .execute();
    if (account) await wakeWaitingEvents(context, [account]);
  });
}
