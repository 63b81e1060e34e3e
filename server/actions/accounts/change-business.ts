import { sql } from 'kysely';
import { mayChangeBankDetails, mayMendPan } from '../../../domain/business';
import { editedFields } from '../../../domain/edits';
import { Refusal } from '../../../domain/problems';
import type { BusinessEdit } from '../../../domain/schemas/edits';
import type { RailName } from '../../../domain/vocabulary';
import type { MerchantProfile } from '../../providers/rail';
import { dropAutomaticRetries } from '../debits/drop-automatic-retries';
import type { AccountContext } from './account-context';
import { findBusiness, type OwnedBusiness } from './find-business';
import { accountTraces, correctProfile, inOwnersTurn, onboard } from './onboarding';

/** The business as it is stored, and as its owner wants it. */
interface Change {
  before: OwnedBusiness;
  after: OwnedBusiness;
}

function movesBank({ before, after }: Change): boolean {
  return after.bankAccountHash !== before.bankAccountHash || after.bankIfsc !== before.bankIfsc;
}

function profileOf({ id, ownerMobile, name, category, pan }: OwnedBusiness): MerchantProfile {
  return { businessId: id, mobile: ownerMobile, name, category, pan };
}

/** A provider that is still reviewing the business must review it as it now is. */
function railsToTell({ before, after }: Change, submitsAgain: boolean): RailName[] {
  const renames = after.name !== before.name || after.category !== before.category;
  const upiNeedsIt = after.pan !== before.pan || (renames && before.status === 'kyc_pending');
  const rails: RailName[] = upiNeedsIt && !submitsAgain ? ['upi'] : [];
  if (renames && before.enachStatus === 'pending' && !before.enachAwaitsBank) rails.push('enach');
  return rails;
}

async function submitAgain(
  context: AccountContext,
  change: Change,
  bankAccount: string | undefined,
): Promise<void> {
  // The provider needs the number again, and we have not kept it.
  if (!bankAccount) throw new Refusal('required', 'bankAccount');
  const { before, after } = change;
  const { ownerUid, pan, bankIfsc, bankAccountHash, bankAccountMasked } = after;
  const merchant = { ...profileOf(after), bankIfsc, bankAccount };
  const account = await onboard(context, { ownerUid, rail: 'upi' }, merchant);

  await context.db.transaction().execute(async (tx) => {
    const update = tx.updateTable('businesses').where('id', '=', before.id);
    const providerMerchantId = account ?? before.providerMerchantId;
    await update
      .set({ pan, bankIfsc, bankAccountHash, bankAccountMasked, providerMerchantId })
      .set({ bankUnlocked: false })
      .execute();
    // A verdict that came during the call is about this submission, and stands.
    await update
      .set({ status: 'kyc_pending', rejectionReason: null })
      .where('verdictAt', 'is not distinct from', before.verdictAt)
      .execute();
    if (!movesBank(change)) return;
    // Razorpay would go on paying out to the old account.
    await update
      .set({ enachAwaitsBank: true })
      .set({ enachStatus: sql`replace(enach_status, 'active', 'pending')` })
      .where('enachMerchantId', 'is not', null)
      .execute();
  });
}

export async function changeBusiness(
  context: AccountContext,
  ownerUid: string,
  { seen, ...edit }: BusinessEdit,
): Promise<void> {
  const { db } = context;
  await inOwnersTurn(context, ownerUid, async () => {
    const before = await findBusiness(db, ownerUid);
    const { bankAccount } = edit;
    const traces = bankAccount ? accountTraces(context, ownerUid, bankAccount) : undefined;
    const after = { ...before, ...editedFields(before, edit, seen), ...traces };
    const change = { before, after };

    const changesPan = after.pan !== before.pan;
    const onlyMendsPan = !movesBank(change) && mayMendPan(before) && before.status !== 'rejected';
    const changesBankDetails = movesBank(change) || (changesPan && !onlyMendsPan);
    // After a rejection, the same details may be sent for a second look.
    const appeals = before.status === 'rejected' && (edit.pan || edit.bankIfsc || bankAccount);
    const submits = changesBankDetails || Boolean(appeals);
    if (submits && !mayChangeBankDetails(before)) throw new Refusal('bank_details_locked');
    for (const rail of railsToTell(change, submits)) {
      await correctProfile(context, { ownerUid, rail }, profileOf(after));
    }
    if (submits) await submitAgain(context, change, bankAccount);

    const { name, category, pan, language, autoRetry, reminders } = after;
    await db
      .updateTable('businesses')
      .set({ name, category, pan, language, autoRetry, reminders })
      .where('id', '=', before.id)
      .execute();
  });
  if (edit.autoRetry === false)
    await dropAutomaticRetries(context, (await findBusiness(db, ownerUid)).id);
}
