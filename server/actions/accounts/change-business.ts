import { editedFields } from '../../../domain/edits';
import { Refusal } from '../../../domain/problems';
import type { BusinessEdit } from '../../../domain/schemas/edits';
import { dropAutomaticRetries } from '../debits/drop-automatic-retries';
import type { AccountContext } from './account-context';
import { findBusiness } from './find-business';
import { accountTraces, inOwnersTurn, onboard } from './onboarding';

/** After a rejection, sending the PAN or a bank field submits the business for review again. */
export async function changeBusiness(
  context: AccountContext,
  ownerUid: string,
  { seen, ...change }: BusinessEdit,
): Promise<void> {
  const { db } = context;
  await inOwnersTurn(context, ownerUid, async () => {
    const business = await findBusiness(db, ownerUid);
    const { name, category, language, autoRetry, pan, bankIfsc } = {
      ...business,
      ...editedFields(business, change, seen),
    };
    const { bankAccount } = change;
    const traces = bankAccount ? accountTraces(context, ownerUid, bankAccount) : undefined;
    const update = db.updateTable('businesses').where('id', '=', business.id);
    const profile = { name, category, language, autoRetry };

    const resubmits = business.status === 'rejected' && (change.pan || change.bankIfsc || traces);
    if (!resubmits) {
      const sameAccount = !traces || traces.bankAccountHash === business.bankAccountHash;
      if (pan !== business.pan || bankIfsc !== business.bankIfsc || !sameAccount) {
        throw new Refusal('bank_details_locked');
      }
      await update.set(profile).execute();
      return;
    }

    // The provider needs the number again, and we have not kept it.
    if (!bankAccount) throw new Refusal('required', 'bankAccount');
    const { id: businessId, ownerMobile: mobile } = business;
    const merchant = { businessId, mobile, name, category, pan, bankIfsc, bankAccount };
    const account = await onboard(context, { ownerUid, rail: 'upi' }, merchant);
    const providerMerchantId = account ?? business.providerMerchantId;
    await update.set({ ...profile, pan, bankIfsc, ...traces, providerMerchantId }).execute();
    // A verdict that came during the call is about this submission, and stands.
    await update
      .set({ status: 'kyc_pending', rejectionReason: null })
      .where('verdictAt', 'is not distinct from', business.verdictAt)
      .execute();
  });
  if (change.autoRetry === false)
    await dropAutomaticRetries(context, (await findBusiness(db, ownerUid)).id);
}
