// The figures that a merchant sees, against the oracle's own sums.
import { indianDay } from '../../../sandbox/time';
import { findCustomer } from '../../../server/db/reads/customers';
import { readDashboard } from '../../../server/db/reads/dashboard';
import { loadMandates } from '../../../server/db/reads/mandates';
import { readStatementTotals } from '../../../server/db/reads/statement';
import { balanceOf, BY_PROVIDER, holdsDues, netOf, owedOn, sum, willBeSkipped } from './dues';
import { plusDays } from './rulebook';

const debitsOf = (mandates) => mandates.flatMap(({ debits }) => debits);
const isToRun = ({ row }) => row.run_date && row.status !== 'processing';

function totalsBetween(debits, from, to) {
  const isWithin = (day) => from <= day && day <= to;
  const due = debits.filter(({ mandate, date }) => holdsDues(mandate) && isWithin(date));
  const entries = debits.flatMap((debit) => debit.entries);
  const received = { entries: entries.filter(({ receivedOn }) => isWithin(receivedOn)) };
  const letOffPaise = sum(due.filter(isToRun).filter(willBeSkipped), owedOn);
  const billed = (debit) => debit.amountPaise - netOf(debit, ['waived', 'carried_over']);
  return {
    duePaise: sum(due, billed) - letOffPaise,
    outstandingPaise: sum(due, owedOn) - letOffPaise,
    failedPaise: sum(due, (debit) => (debit.hasFailed ? owedOn(debit) : 0)),
    collectedPaise: netOf(received, BY_PROVIDER),
    paidOutsidePaise: netOf(received, ['paid_outside']),
  };
}

function checkFigures(world, where, shown, expected) {
  for (const figure in expected) {
    world.checkEqual(`${where} ${figure} is right`, shown[figure], expected[figure]);
  }
}

async function checkHome(world, business, mandates) {
  const debits = debitsOf(mandates);
  const today = indianDay(world.scheduler.now);
  const month = totalsBetween(debits, today.slice(0, 7), `${today.slice(0, 7)}-31`);
  const active = mandates.filter(({ row }) => row.status === 'active');
  const toRun = debitsOf(active).filter(isToRun);
  const runOn = (date) => toRun.filter(({ row }) => row.run_date === date);
  const started = debits.flatMap(({ attempts }) => attempts).filter(({ day }) => day === today);
  const missed = debits.filter(({ missedOn }) => missedOn === today);
  const withBank = debits.filter(({ row }) => row.status === 'processing');

  checkFigures(world, "Home's", await readDashboard(world.viewOf(business), null), {
    todayExpectedPaise: sum(runOn(today), owedOn) + sum(started) + sum(missed, owedOn),
    dueThisMonthPaise: month.duePaise,
    outstandingThisMonthPaise: month.outstandingPaise,
    collectedThisMonthPaise: month.collectedPaise,
    paidOutsideThisMonthPaise: month.paidOutsidePaise,
    failedThisMonthPaise: month.failedPaise,
    overduePaise: balanceOf(world, debits).overduePaise,
    withBankPaise: sum(withBank, ({ attempts }) => attempts.at(-1).amountPaise),
    withBankDebits: withBank.length,
    activeMandates: active.length,
    upcomingDays: [0, 1, 2, 3, 4, 5, 6].map((ahead) => {
      const date = plusDays(today, ahead);
      return { date, amountPaise: sum(runOn(date), owedOn), debits: runOn(date).length };
    }),
  });
}

/** Home, a statement, every customer and every mandate of one business. */
export async function checkBusiness(world, business) {
  const { random, scheduler } = world;
  const view = world.viewOf(business);
  const mandates = business.customers.flatMap((one) => one.mandates).filter(({ row }) => row);
  await checkHome(world, business, mandates);

  const from = plusDays(indianDay(world.calmAt), -random.between(0, 90));
  const to = [from, indianDay(scheduler.now)].sort()[1];
  const statement = await readStatementTotals(view, { from, to });
  checkFigures(world, "the statement's", statement, totalsBetween(debitsOf(mandates), from, to));

  for (const { id, mandates: own } of business.customers) {
    const balance = balanceOf(world, debitsOf(own));
    const expected = { balance, overduePaise: balance.overduePaise };
    checkFigures(world, "a customer's", await findCustomer(view, id), expected);
  }
  const ids = mandates.map(({ id }) => id);
  for (const shown of await loadMandates(view, ids)) {
    const { debits } = world.ours.mandates.get(shown.id);
    world.checkEqual("a mandate's balance is right", shown.balance, balanceOf(world, debits));
  }

  const stored = view.db.selectFrom('mandates').select(['id', 'nextDebitDate']);
  for (const shown of await stored.where('businessId', '=', business.id).execute()) {
    const dates = world.ours.mandates.get(shown.id).debits.filter(isToRun);
    const [nextDebitDate = null] = dates.map(({ row }) => row.run_date).sort();
    world.checkEqual("a mandate's next debit date is right", shown, { ...shown, nextDebitDate });
  }
}
