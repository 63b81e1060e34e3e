import { DAY_MS, HOUR_MS, indianDay } from '../../../sandbox/time';
import {
  suspendBusiness,
  unsuspendBusiness,
} from '../../../server/actions/accounts/oversee-business';
import { merchant, progress } from '../../contract/fixtures';

const BUSINESSES = 3;
const SALES_A_CUSTOMER = 3;
const SWITCH_OFF_CHANCE = 0.008;

/** Opens a business at both providers, whose approvals then come by webhook. */
export async function openBusiness(
  { db, providers, clock, newId },
  sandbox,
  number,
  customers = 1,
) {
  const [id, ownerUid] = [newId(), newId()];
  const details = { ...merchant(), businessId: id };
  const { value: providerMerchantId } = await providers.rails.upi.onboard(details, progress());
  const { value: enachMerchantId } = await providers.rails.enach.onboard(details, progress());
  const business = {
    id,
    providerMerchantId,
    autoRetry: number > 0,
    reminders: number !== 1,
    customers: [],
  };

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
      reminders: business.reminders,
      createdAt: now,
    })
    .execute();
  const dates = { lastUsedAt: now, createdAt: now, updatedAt: now };
  for (let place = 0; place < customers; place += 1) {
    const own = { id: newId(), mobile: `9${number}${String(place).padStart(8, '0')}` };
    const payer = { ...own, name: 'Asha Rao', email: 'asha@example.com' };
    await db
      .insertInto('customers')
      .values({ ...payer, businessId: id, searchText: '', ...dates })
      .execute();
    business.customers.push({ ...own, business, mandates: [] });
  }

  sandbox.sendEvent({ type: 'kyc_approved', providerRef: providerMerchantId });
  sandbox.sendEvent({ type: 'enach_approved', providerRef: enachMerchantId });
  return business;
}

function suspendForAWhile(world, servers, business) {
  const { random, scheduler } = world;
  function lift(delayMs) {
    servers.run(async (context) => {
      // Should this fail, the operator tries again.
      scheduler.after(HOUR_MS, () => business.isSuspended && lift(0));
      await unsuspendBusiness(context, business.id);
      business.isSuspended = false;
    }, delayMs);
  }
  servers.run(async (context) => {
    await suspendBusiness(context, business.id);
    Object.assign(business, { isSuspended: true, suspendedOn: indianDay(scheduler.now) });
    lift(random.pick([HOUR_MS, DAY_MS, 4 * DAY_MS]));
  });
}

/** Now and then the provider withdraws a business's approval, or the operator suspends it. */
export function startBusinesses(world, servers, sales) {
  const { random, sandbox, scheduler } = world;
  const customers = Math.ceil(sales / BUSINESSES / SALES_A_CUSTOMER);
  for (let number = 0; number < BUSINESSES; number += 1) {
    servers.run(async (context) => {
      const business = await openBusiness(context, sandbox, number, customers);
      world.ours.businesses.set(business.id, business);
      const tell = (type) => sandbox.sendEvent({ type, providerRef: business.providerMerchantId });
      world.daily(() => {
        if (world.strikes('suspension')) suspendForAWhile(world, servers, business);
        if (!random.chance(SWITCH_OFF_CHANCE)) return;
        tell('kyc_rejected');
        scheduler.after(random.pick([HOUR_MS, DAY_MS, 2 * DAY_MS]), () => tell('kyc_approved'));
      });
    });
  }
}
