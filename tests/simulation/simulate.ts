import { DAY_MS, HOUR_MS } from '../../sandbox/time';
import { startBrokenPlanner } from './machinery/broken-planner';
import { createNetwork } from './machinery/network';
import { createServers } from './machinery/servers';
import { CALM, drawWeather } from './machinery/weather';
import { createPost } from './machinery/webhooks';
import { createWorkers } from './machinery/workers';
import { checkBusiness } from './oracle/figures';
import { checkAtRest } from './oracle/final-checks';
import { createBanks } from './people/banks';
import { startBusinesses } from './people/businesses';
import { startMerchants } from './people/merchants';
import { startOperator } from './people/operator';
import { startPayingNow } from './people/pay-now';
import { startPayers } from './people/payers';
import { startSales } from './people/sales';
import { World } from './world';

/** Far more than any seed needs: only work that never ends gets here. */
const MOST_STEPS_A_SALE = 20_000;
const MOST_DAYS_TO_REST = 3000;

function populate(world, sales) {
  const { random, scheduler, ours } = world;
  const servers = createServers(world, createNetwork(world, createBanks(world)));
  world.post = createPost(world, servers);
  startBusinesses(world, servers, sales);
  scheduler.after(HOUR_MS, () => {
    world.weather = drawWeather(random);
    startSales(world, servers, sales);
  });
  scheduler.after(world.calmAt - scheduler.now, () => (world.weather = CALM));
  startPayers(world, servers);
  startPayingNow(world, servers);
  startMerchants(world, servers);
  startOperator(world, servers);
  startBrokenPlanner(world);
  world.daily(
    () => random.chance(0.1) && checkBusiness(world, random.pick([...ours.businesses.values()])),
  );
  return createWorkers(world, servers);
}

async function live(world, sales) {
  const { scheduler, sandbox, database } = world;
  const wakeWorkers = populate(world, sales);
  let sandboxAlarmAt = null;

  for (let steps = 0; !world.violation && (await scheduler.step()); steps += 1) {
    if (world.isDatabaseTouched) {
      const changes = database.takeChanges();
      for (const { source, row } of changes) world.record(source, row);
      const isWrong = world.mustChangeNothing && changes.length > 0;
      world.check(
        !isWrong,
        'a redelivered event changes nothing',
        `it wrote to ${changes[0]?.source}`,
      );
      world.ours.follow(changes);
      wakeWorkers();
    }
    world.isDatabaseTouched = world.mustChangeNothing = world.isRefundAsked = false;
    world.asked = null;
    world.changed = [];

    const sandboxDueAt = sandbox.nextDueAt()?.getTime();
    if (sandboxDueAt <= scheduler.now) await sandbox.settle();
    const alarmAt = sandbox.nextDueAt()?.getTime();
    if (alarmAt && alarmAt !== sandboxAlarmAt) scheduler.after(alarmAt - scheduler.now, () => {});
    sandboxAlarmAt = alarmAt;

    const isEndless =
      steps > sales * MOST_STEPS_A_SALE ||
      scheduler.now > world.calmAt + MOST_DAYS_TO_REST * DAY_MS;
    world.check(!isEndless, 'all work is done', `still busy after ${steps} steps`);
  }
  if (!world.violation) await checkAtRest(world);
}

function count({ ours, theirs, paths }) {
  const [mandates, debits] = [[...ours.mandates.values()], [...ours.debits.values()]];
  const messages = mandates.flatMap((mandate) => [...mandate.messages.values()]);
  const figures = {
    'Mandates sent': mandates.filter(({ row }) => row?.provider_mandate_ref).length,
    'Debits in the books': debits.length,
    'Debits that reached a provider': debits.filter(({ charges }) => charges.length > 0).length,
    'Charges, with retries': debits.flatMap(({ charges }) => charges).length,
    'Payment rows': debits.flatMap(({ entries }) => entries).length,
    'Pay now requests': theirs.linkPayments.size,
    Refunds: ours.refunds.size,
    'Messages to payers': messages.filter(({ readAt }) => readAt).length,
    'Events stored': ours.events.size,
  };
  return { figures, paths };
}

/** Lives one seed's months on an emptied database. `log` hears of every row that is written. */
export async function simulate(database, { seed, sales, log = undefined }) {
  await database.empty();
  const world = new World(seed, database, log);
  await live(world, sales).catch((error) => world.check(false, 'nothing throws', error.stack));

  return { seed, violation: world.violation, trace: world.trace.digest('hex'), ...count(world) };
}
