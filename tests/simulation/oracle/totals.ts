// The figures that a merchant sees, against sums made here from the debits themselves.
import { isDeepStrictEqual } from 'node:util';
import { indianDay, startOfIndianDay } from '../../../sandbox/time';
import { findCustomer } from '../../../server/db/reads/customers';
import { readDashboard } from '../../../server/db/reads/dashboard';
import { plusDays } from './rulebook';

export const sumOf = (rows) => rows.reduce((sum, { amountPaise }) => sum + amountPaise, 0);
const settledOn = ({ settledAt }) => (settledAt ? indianDay(settledAt.getTime()) : '');

function checkEqual(world, check, shown, expected) {
  const detail = `${JSON.stringify(shown)} should be ${JSON.stringify(expected)}`;
  world.check(isDeepStrictEqual(shown, expected), check, detail);
}

const debitsOf = ({ database }, { id }) =>
  database.db.selectFrom('debits').selectAll().where('businessId', '=', id).execute();

async function checkNextDates(world, business, debits) {
  const mandates = world.database.db.selectFrom('mandates').select(['id', 'nextDebitDate']);
  const toRun = debits.filter(({ runDate, status }) => runDate && status !== 'processing');
  for (const shown of await mandates.where('businessId', '=', business.id).execute()) {
    const dates = toRun.filter(({ mandateId }) => mandateId === shown.id).map((one) => one.runDate);
    const expected = { ...shown, nextDebitDate: dates.sort()[0] ?? null };
    checkEqual(world, "a mandate's next debit date is right", shown, expected);
  }
}

export async function checkHome(world, business) {
  const debits = await debitsOf(world, business);
  const home = await readDashboard(world.viewOf(business));
  const today = indianDay(world.scheduler.now);
  const isThisMonth = (day) => day.startsWith(today.slice(0, 7));
  const isActive = (mandate) => mandate.business === business && mandate.row?.status === 'active';
  const running = debits.filter(({ mandateId }) => isActive(world.ours.mandates.get(mandateId)));
  const paidToday = debits.filter(
    ({ status, attemptedAt }) =>
      status === 'succeeded' && indianDay(attemptedAt.getTime()) === today,
  );
  const dueToday = running.filter(
    ({ runDate, status }) => runDate === today && status !== 'failed',
  );
  const toRun = running.filter(({ status }) => status !== 'processing');

  const expected = {
    todayExpectedPaise: sumOf(dueToday) + sumOf(paidToday),
    collectedThisMonthPaise: sumOf(debits.filter((debit) => isThisMonth(settledOn(debit)))),
    failedThisMonthPaise: sumOf(
      debits.filter(
        ({ status, scheduledDate }) => status === 'failed' && isThisMonth(scheduledDate),
      ),
    ),
    activeMandates: [...world.ours.mandates.values()].filter(isActive).length,
    upcomingDays: home.upcomingDays.map((_, ahead) => {
      const date = plusDays(today, ahead);
      const due = toRun.filter(({ runDate }) => runDate === date);
      return { date, amountPaise: sumOf(due), debits: due.length };
    }),
  };
  await checkNextDates(world, business, debits);
  for (const figure in expected) {
    checkEqual(world, `Home's ${figure} is right`, home[figure], expected[figure]);
  }
}

/** Once all is quiet. A debit that a bank paid twice counts once, and is raised. */
export async function checkTotals(world, business) {
  const debits = await debitsOf(world, business);
  const takenFor = ({ id }) =>
    world.ours.debits.get(id).charges.find(({ status }) => status === 'succeeded') ?? [];
  const taken = (some) => sumOf(some.flatMap(takenFor));
  const check = "our totals equal the provider's";

  const totals = world.database.db.selectFrom('dailyTotals').selectAll();
  const days = await totals.where('businessId', '=', business.id).execute();
  for (const { day, collectedPaise, upcomingDebits } of days) {
    const settled = debits.filter((debit) => settledOn(debit) === day);
    checkEqual(world, check, [day, collectedPaise, upcomingDebits], [day, taken(settled), 0]);
  }

  let collectedPaise = 0;
  for (const month of new Set(days.map(({ day }) => day.slice(0, 7)))) {
    const now = new Date(startOfIndianDay(`${month}-15`));
    const home = await readDashboard({ ...world.viewOf(business), now });
    collectedPaise += home.collectedThisMonthPaise;
  }
  checkEqual(world, check, collectedPaise, taken(debits));

  const { balance } = await findCustomer(world.viewOf(business), business.customerId);
  const isApproved = ({ mandateId }) => world.ours.mandates.get(mandateId).row.approved_at;
  const isCarriedOver = ({ mandateId }) => world.ours.mandates.get(mandateId).successor;
  const approved = debits.filter(isApproved);
  const held = approved.filter((debit) => !isCarriedOver(debit));
  const paidOutside = approved.filter(({ skipReason }) => skipReason === 'paid_outside');
  checkEqual(world, "the customer's balance is right", balance, {
    paidPaise: taken(debits) + sumOf(paidOutside),
    overduePaise: sumOf(held.filter(({ status }) => status === 'failed')),
    toComePaise: sumOf(approved.filter(({ status }) => status === 'processing')),
    uncollectedPaise: sumOf(held.filter(({ status }) => status === 'removed')),
  });
}
