import { Refusal } from '../../../domain/problems';
import type { BusinessRequest } from '../../../domain/schemas/requests';
import { wakeWaitingEvents } from '../events/wake-waiting-events';
import type { AccountContext } from './account-context';
import { derivedId } from './ids';
import { accountTraces, inOwnersTurn, onboard } from './onboarding';

export function createBusiness(
  context: AccountContext,
  { ownerUid, isRepeat }: { ownerUid: string; isRepeat: boolean },
  { bankAccount, language = 'en', ...details }: BusinessRequest,
): Promise<void> {
  const { db } = context;
  const traces = accountTraces(context, ownerUid, bankAccount);
  // The provider hears this id before the business is saved, so every try must give the same one.
  const id = derivedId(context, 'business', ownerUid);

  return inOwnersTurn(context, ownerUid, async () => {
    const { mobile, bankAccountHash } = await db
      .selectFrom('owners')
      .leftJoin('businesses', 'businesses.ownerUid', 'owners.id')
      .select(['mobile', 'bankAccountHash'])
      .where('owners.id', '=', ownerUid)
      .executeTakeFirstOrThrow();
    if (isRepeat && bankAccountHash === traces.bankAccountHash) return;
    if (bankAccountHash !== null) throw new Refusal('business_exists');

    const merchant = { businessId: id, mobile, bankAccount, ...details };
    const providerMerchantId = await onboard(context, { ownerUid, rail: 'upi' }, merchant);
    await db
      .insertInto('businesses')
      .values({
        id,
        ownerUid,
        ...details,
        ...traces,
        providerMerchantId,
        status: 'kyc_pending',
        enachStatus: 'not_started',
        language,
        autoRetry: true,
        createdAt: context.clock.now(),
      })
      .execute();
    if (providerMerchantId) await wakeWaitingEvents(context, [providerMerchantId]);
  });
}
