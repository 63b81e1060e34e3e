import { FAILURE_NAMES } from '../../../sandbox/failures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../sandbox/time';

/** Most failures are for low balance, and few end the mandate. */
const FAILURES = [...FAILURE_NAMES, ...Array(40).fill('insufficient_funds')];
const CHARGEBACK_CHANCE = 0.002;

/** The payers' banks: they decide each debit, at once or days later, and sometimes think again. */
export function createBanks(world) {
  const { random, scheduler, sandbox, news } = world;
  let isHolding = false;
  const tell = (delayMs, type, { paymentRef }, reason) =>
    scheduler.after(delayMs, () => sandbox.sendEvent({ type, providerRef: paymentRef, reason }));

  news.on('charge', (charge) => {
    if (!isHolding) return;
    const delayMs = random.pick([MINUTE_MS, 9 * HOUR_MS, 9 * HOUR_MS, 2 * DAY_MS, 5 * DAY_MS]);
    const type = world.strikes('failedDebit') ? 'debit_failed' : 'debit_succeeded';
    tell(delayMs, type, charge, random.pick(FAILURES));
  });
  news.on('charge failed', (charge) => {
    if (!world.strikes('reversal')) return;
    tell(random.pick([100, random.between(0, 6 * DAY_MS)]), 'debit_succeeded', charge);
  });
  news.on('charge succeeded', (charge) => {
    if (!random.chance(CHARGEBACK_CHANCE)) return;
    charge.isChargedBack = true;
    tell(3 * DAY_MS, 'chargeback', charge);
  });

  // These are drawn for every call and matter to few, so they are not counted as they strike.
  const happens = (fault, risk = 1) => random.chance(risk * world.weather[fault]);
  return {
    behaviourFor({ body = '' }) {
      const debit = world.ours.debits.get(/"D(\w{20})[AN]\d+"/.exec(body)?.[1]);
      // Daily debits are the most numerous, and the others have more to show when they fail.
      const risk = debit?.hasFailed || debit?.mandate.terms.frequency !== 'daily' ? 3 : 1;
      isHolding = happens('slowBank');
      const calls = happens('refusal') ? 'refuse' : 'accept';
      return {
        debits: isHolding ? 'hold' : happens('failedDebit', risk) ? 'fail' : 'succeed',
        failureReason: random.pick(FAILURES),
        notices: calls,
        mandates: calls,
        bankDelayHours: 0,
      };
    },
  };
}
