import { DAY_MS, indianDay, MINUTE_MS } from '../../../sandbox/time';
import { createMandate } from '../../../server/actions/mandates/create-mandate';
import { proposeSuccessor } from '../../../server/actions/mandates/propose-successor';
import { sendMandate } from '../../../server/actions/mandates/send-mandate';
import { owedUnder } from '../oracle/dues';
import { dateOfPeriod, ENDED, plusDays } from '../oracle/rulebook';
import { totalOf } from '../oracle/terms';

const FREQUENCIES = [
  ...Array(14).fill('daily'),
  ...['weekly', 'weekly', 'monthly', 'one_time'].flatMap((frequency) => [frequency, frequency]),
  'quarterly',
];
const PERIODS = {
  daily: [25, 60],
  weekly: [2, 7],
  monthly: [2, 3],
  quarterly: [2, 2],
  one_time: [1, 1],
};
const SEND_AGAIN_CHANCE = 0.4;

function drawTerms(random, today) {
  const rail = random.chance(0.3) ? 'enach' : 'upi';
  const isFixed = random.chance(0.85);
  const mostPaise = rail === 'upi' ? 1e7 : 1e8;
  const terms = {
    rail,
    amountType: isFixed ? 'fixed' : 'variable_max',
    amountPaise: random.pick([100, 250_000, 250_000, random.between(100, mostPaise)]),
    frequency: random.pick(FREQUENCIES),
    keepDues: random.chance(0.1),
    startDate: plusDays(today, random.between(isFixed ? 1 : 0, 4)),
  };
  const periods = random.between(...PERIODS[terms.frequency]);
  if (isFixed && random.chance(0.3)) {
    terms.maxAmountPaise = Math.min(mostPaise, Math.round(terms.amountPaise * 1.5));
  }
  if (isFixed && periods > 1 && random.chance(0.3)) {
    terms.lastAmountPaise = random.between(100, terms.amountPaise);
  }
  return random.chance(0.7)
    ? { ...terms, totalDebits: periods }
    : { ...terms, endDate: plusDays(dateOfPeriod(terms, periods - 1), random.between(0, 5)) };
}

export function mandateRequest({ id: customerId }, terms) {
  const blanks = { label: null, endDate: null, totalDebits: null, replacesMandateId: null };
  const amounts = { maxAmountPaise: null, lastAmountPaise: null };
  return { customerId, purpose: 'emi_credit', keepDues: false, ...amounts, ...blanks, ...terms };
}

/** New mandates, and Send again for the dues of ended ones. */
export function startSales(world, servers, count) {
  const { random, scheduler, ours } = world;
  const today = () => indianDay(scheduler.now);

  function send(mandate, delayMs) {
    servers.run(async (context, server) => {
      if (mandate.row.status !== 'draft') return;
      servers.endanger(server);
      scheduler.after(MINUTE_MS / 2, () => {
        if (server.isDead && mandate.row.status === 'draft') world.hit('crash inside Send');
      });
      await sendMandate(context, mandate.business.id, mandate.id);
    }, delayMs);
  }

  async function sell(context, customer, terms) {
    const { business } = customer;
    const request = mandateRequest(customer, terms);
    const mandate = ours.addMandate(random.id(), customer, request);
    mandate.keepsDues = request.keepDues;
    await createMandate(context, business.id, request, mandate.id);
    // A second tap may race the first. The later ones are for a Send that did not work.
    for (const delayMs of [1, random.pick([5, 2 * MINUTE_MS]), 10 * MINUTE_MS]) {
      send(mandate, delayMs);
    }
  }

  /** For less, for more, or as a ceiling that takes nothing over. */
  function bargain(terms) {
    const { amountPaise, totalDebits, frequency } = terms;
    if (frequency === 'one_time' || random.chance(0.5)) return terms;
    const [name, change] = random.pick([
      ['for less', { totalDebits: Math.ceil(totalDebits / 3) }],
      ['for less', { amountPaise: Math.max(100, Math.floor(amountPaise * 0.7)) }],
      ['for more', { totalDebits: totalDebits + 2 }],
      ['for more', { amountPaise: amountPaise + 777 }],
      ['as a ceiling', { amountType: 'variable_max' }],
    ]);
    world.hit(`Send again ${name}`);
    return { ...terms, maxAmountPaise: null, lastAmountPaise: null, ...change };
  }

  async function sendAgain(context, { id, business, customer }) {
    const { owedPaise, ...terms } = await proposeSuccessor(context, business.id, id);
    const old = ours.mandates.get(terms.replacesMandateId);
    const check = 'Send again offers all that is owed';
    world.checkEqual(check, [id, owedPaise], [id, owedUnder(old)]);
    world.check(owedPaise === 0 || owedPaise - totalOf(terms) < terms.totalDebits, check, id);
    await sell(context, customer, { ...bargain(terms), keepDues: random.chance(0.1) });
  }

  for (let sale = 0; sale < count; sale += 1) {
    const customer = random.pick(random.pick([...ours.businesses.values()]).customers);
    const delayMs = random.between(0, 0.4 * (world.calmAt - scheduler.now));
    servers.run((context) => sell(context, customer, drawTerms(random, today())), delayMs);
  }

  for (const status of ENDED) {
    world.news.on(`mandate ${status}`, (ended) => {
      if (!random.chance(SEND_AGAIN_CHANCE) || scheduler.now > world.calmAt) return;
      const delayMs = random.pick([0, random.between(0, 3 * DAY_MS)]);
      // Two phones may do it at once, or days apart.
      for (const gapMs of [0, random.pick([0, 2 * DAY_MS])]) {
        servers.run((context) => sendAgain(context, ended), delayMs + gapMs);
      }
    });
  }
}
