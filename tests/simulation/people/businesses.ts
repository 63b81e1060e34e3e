import { DAY_MS, HOUR_MS } from '../../../sandbox/time';
import { merchant, progress } from '../../contract/fixtures';

const BUSINESSES = 3;
const SWITCH_OFF_CHANCE = 0.008;

/** Opens a business at both providers, whose approvals then come by webhook. */
export async function openBusiness({ db, providers, clock, newId }, sandbox, number) {
  const [id, ownerUid, customerId] = [newId(), newId(), newId()];
  const details = { ...merchant(), businessId: id };
  const { value: providerMerchantId } = await providers.rails.upi.onboard(details, progress());
  const { value: enachMerchantId } = await providers.rails.enach.onboard(details, progress());
  const business = { id, customerId, providerMerchantId, autoRetry: number > 0 };

  const now = clock.now();
  const { name, category, pan, bankIfsc } = details;
  await db
    .insertInto('owners')
    .values({ id: ownerUid, mobile: `900000000${number}` })
    .execute();
  await db
    .insertInto('businesses')
    .values({
      id,
      ownerUid,
      name,
      category,
      pan,
      bankIfsc,
      bankAccountMasked: '1234',
      bankAccountHash: id,
      providerMerchantId,
      enachMerchantId,
      status: 'kyc_pending',
      enachStatus: 'pending',
      language: number % 2 ? 'hi' : 'en',
      autoRetry: business.autoRetry,
      createdAt: now,
    })
    .execute();
  const payer = { name: 'Asha Rao', mobile: '9876543210', email: 'asha@example.com' };
  const dates = { lastUsedAt: now, createdAt: now, updatedAt: now };
  await db
    .insertInto('customers')
    .values({ id: customerId, businessId: id, ...payer, searchText: '', ...dates })
    .execute();

  sandbox.sendEvent({ type: 'kyc_approved', providerRef: providerMerchantId });
  sandbox.sendEvent({ type: 'enach_approved', providerRef: enachMerchantId });
  return business;
}

/** Now and then the provider withdraws a business's approval for a while. */
export function startBusinesses(world, servers) {
  const { random, sandbox, scheduler } = world;
  for (let number = 0; number < BUSINESSES; number += 1) {
    servers.run(async (context) => {
      const business = await openBusiness(context, sandbox, number);
      world.ours.businesses.set(business.id, business);
      const tell = (type) => sandbox.sendEvent({ type, providerRef: business.providerMerchantId });
      world.daily(() => {
        if (!random.chance(SWITCH_OFF_CHANCE)) return;
        tell('kyc_rejected');
        scheduler.after(random.pick([HOUR_MS, DAY_MS, 2 * DAY_MS]), () => tell('kyc_approved'));
      });
    });
  }
}
