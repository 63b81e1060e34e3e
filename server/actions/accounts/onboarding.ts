import type { RailDetails } from '../../../domain/rail-events';
import type { RailName } from '../../../domain/vocabulary';
import type { BusinessRow } from '../../db/account-tables';
import type { Merchant, MerchantProfile, OnboardingProgress } from '../../providers/rail';
import { valueOrFailure } from '../provider-failure';
import { type AccountContext, keyedHash } from './account-context';
import { takeLock } from './exclusive';

/** All that is kept of an account number. */
export function accountTraces(
  context: AccountContext,
  ownerUid: string,
  bankAccount: string,
): Pick<BusinessRow, 'bankAccountMasked' | 'bankAccountHash'> {
  return {
    bankAccountMasked: bankAccount.slice(-4).padStart(bankAccount.length, 'X'),
    bankAccountHash: keyedHash(context, 'account', ownerUid, bankAccount),
  };
}

/** One owner's submissions take turns, so that two at once cannot open two accounts. */
export async function inOwnersTurn(
  context: AccountContext,
  ownerUid: string,
  submit: () => Promise<void>,
): Promise<void> {
  const release = await takeLock(context, `onboarding ${ownerUid}`);
  try {
    await submit();
  } finally {
    await release();
  }
}

interface Application {
  ownerUid: string;
  rail: RailName;
}

async function progressOf(
  { db }: AccountContext,
  { ownerUid, rail }: Application,
): Promise<OnboardingProgress> {
  const earlier = await db
    .selectFrom('onboardings')
    .select('progress')
    .where((where) => where.and({ ownerUid, rail }))
    .executeTakeFirst();
  const saved = earlier?.progress ?? {};
  let progress = saved;

  async function save(details: RailDetails): Promise<void> {
    progress = { ...progress, ...details };
    await db
      .insertInto('onboardings')
      .values({ ownerUid, rail, progress })
      .onConflict((conflict) => conflict.columns(['ownerUid', 'rail']).doUpdateSet({ progress }))
      .execute();
  }

  return { saved, save };
}

/** Returns the merchant's account at the provider, or null where the operator links one by hand. */
export async function onboard(
  context: AccountContext,
  application: Application,
  merchant: Merchant,
): Promise<string | null> {
  const provider = context.providers.rails[application.rail];
  if (!provider?.onboard) return null;
  return valueOrFailure(await provider.onboard(merchant, await progressOf(context, application)));
}

export async function correctProfile(
  context: AccountContext,
  application: Application,
  profile: MerchantProfile,
): Promise<void> {
  const provider = context.providers.rails[application.rail];
  if (!provider?.correctProfile) return;
  valueOrFailure(await provider.correctProfile(profile, await progressOf(context, application)));
}
