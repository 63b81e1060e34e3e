import { DAY_MS, indianDay, MINUTE_MS, startOfIndianDay } from '../../../sandbox/time';
import { changeDebitTerms } from '../../../server/actions/debits/change-debit-terms';
import { changeTerms } from '../../../server/actions/mandates/change-terms';
import { collectNow } from '../../../server/actions/mandates/collect-now';
import { isCollectedByHand, owedOn, sum } from '../oracle/dues';
import { dateOfPeriod, plusDays } from '../oracle/rulebook';
import { changeDebit, maximumOf } from '../oracle/terms';

/** New amounts, later dates and bills. Many are drawn just past a limit, and must be refused. */
export function createChanges(world, servers) {
  const { random, scheduler, news } = world;
  const within = (ms) => random.between(0, ms);

  function drawChange(debit) {
    const { mandate, date, entries } = debit;
    const mostPaise = maximumOf(mandate);
    const amounts = [mostPaise, mostPaise + 1, within(mostPaise), within(mostPaise), sum(entries)];
    const dates = [-1, 1, 1, 2, 3, 7, 20].map((days) => plusDays(date, days));
    const what = random.pick(['amount', 'amount', 'date', 'date', 'both']);
    return {
      amountPaise: what === 'date' ? null : Math.max(100, random.pick(amounts)),
      date: what === 'amount' ? null : random.pick([...dates, mandate.validUntil]),
    };
  }

  function judgeDate(debit, date) {
    world.check(!date || date >= debit.date, 'no debit moves earlier', debit.id);
  }

  const changeOne = (debit, delayMs) =>
    servers.run(async (context) => {
      const { amountPaise, date } = drawChange(debit);
      const change = { amountPaise, scheduledDate: date };
      await changeDebitTerms(context, debit.mandate.business.id, debit.id, change);
      judgeDate(debit, date);
      changeDebit(world, debit, amountPaise, date);
    }, delayMs);

  function isAhead(debit) {
    const { mandate, hasFailed, row, date } = debit;
    if (hasFailed) return false;
    if (!isCollectedByHand(mandate)) return ['scheduled', 'notified'].includes(row.status);
    return owedOn(debit) > 0 && date >= indianDay(scheduler.now);
  }

  const changeRest = (debit, delayMs) =>
    servers.run(async (context) => {
      const { mandate } = debit;
      const from = random.pick([debit, null]);
      const rest = mandate.debits.filter(
        (one) => one.isInstalment && one.period >= (from?.period ?? 1) && isAhead(one),
      );
      const [first = debit] = rest;
      const { amountPaise, date } = drawChange(first);
      const change = { amountPaise, nextDate: date, fromDebitId: from?.id ?? null };
      await changeTerms(context, mandate.business.id, mandate.id, change);
      judgeDate(first, date);
      const schedule = { ...mandate.terms, startDate: date };
      for (const one of rest) {
        const newDate = date && dateOfPeriod(schedule, one.period - first.period);
        changeDebit(world, one, amountPaise, newDate);
      }
    }, delayMs);

  function addBill(mandate, delayMs) {
    const { business, terms, bills } = mandate;
    const id = random.id();
    const mostPaise = maximumOf(mandate);
    const roomPaise = terms.amountType === 'fixed' ? mostPaise - terms.amountPaise : mostPaise;
    const amounts = [100, roomPaise, roomPaise + 1, within(roomPaise), within(roomPaise)];
    const hasLabel = random.chance(terms.amountType === 'fixed' ? 0.95 : 0.5);
    const day = indianDay(scheduler.now + delayMs);
    const bill = {
      amountPaise: Math.max(100, random.pick(amounts)),
      label: hasLabel ? `Invoice ${random.between(1, 12)}` : null,
      date: random.pick([null, plusDays(day, random.between(0, 6))]),
    };
    bills.set(id, bill);
    const request = (context) => collectNow(context, business.id, mandate.id, bill, id);
    servers.run(request, delayMs);
    if (random.chance(0.2)) servers.run(request, delayMs + within(MINUTE_MS));
  }

  news.on('mandate pending_authorisation', (mandate) => {
    if (mandate.terms.amountType === 'fixed' && !mandate.terms.maxAmountPaise) return;
    const lifeMs = startOfIndianDay(mandate.validUntil) - scheduler.now;
    // Two at a time, so that they compete for one period's room.
    for (let pairs = 0; pairs < 3; pairs += 1) {
      const delayMs = within(lifeMs);
      addBill(mandate, delayMs);
      addBill(mandate, delayMs + within(DAY_MS / 2));
    }
  });
  // A society raises the maintenance of a flat that never approved, and levies it too.
  news.on('mandate failed', (mandate) => {
    if (!mandate.debits[0] || !random.chance(0.5)) return;
    changeRest(random.pick(mandate.debits), within(10 * DAY_MS));
    addBill(mandate, within(10 * DAY_MS));
  });
  // A skip frees its period's room, which its undoing then needs back.
  news.on('debit skipped', ({ mandate }) => random.chance(0.03) && addBill(mandate, 0));

  return { changeOne, changeRest };
}
