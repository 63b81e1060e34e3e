import { DAY_MS, HOUR_MS } from '../../../sandbox/time';
import { merchant, progress } from '../../contract/fixtures';

const SWITCH_OFF_CHANCE = 0.008;

/** Opens a business at both providers, and waits for their approval. */
export async function openBusiness(world, { db, providers, clock }, number) {
  const { random, sandbox, scheduler } = world;
  const [id, ownerUid, customerId] = [random.id(), random.id(), random.id()];
  const details = { ...merchant(), businessId: id };
  const { value: providerMerchantId } = await providers.rails.upi.onboard(details, progress());
  const { value: enachMerchantId } = await providers.rails.enach.onboard(details, progress());
  const business = { id, customerId, autoRetry: number > 0 };
  world.ours.businesses.set(id, business);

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
      language: random.pick(['en', 'hi']),
      autoRetry: business.autoRetry,
      createdAt: now,
    })
    .execute();
  const payer = { name: 'Asha Rao', mobile: '9876543210', email: 'asha@example.com' };
  const dates = { lastUsedAt: now, createdAt: now, updatedAt: now };
  await db
    .insertInto('customers')
    .values({ id: customerId, businessId: id, ...payer, ...dates })
    .execute();

  const tell = (type) => sandbox.sendEvent({ type, providerRef: providerMerchantId });
  tell('kyc_approved');
  sandbox.sendEvent({ type: 'enach_approved', providerRef: enachMerchantId });
  world.daily(() => {
    if (!random.chance(SWITCH_OFF_CHANCE)) return;
    tell('kyc_rejected');
    scheduler.after(random.pick([HOUR_MS, DAY_MS, 2 * DAY_MS]), () => tell('kyc_approved'));
  });
}
