import { FAILURE_NAMES } from '../../../sandbox/failures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../sandbox/time';

/** Most failures are for low balance, and few end the mandate. */
const FAILURES = [...FAILURE_NAMES, ...Array(40).fill('insufficient_funds')];

/** The payers' banks: they decide each debit, at once or days later, and sometimes think again. */
export function createBanks(world) {
  const { random, scheduler, sandbox, news } = world;
  let isHolding = false;
  let refunds = 'succeed';
  const tell = (delayMs, type, { paymentRef }, details = {}) =>
    scheduler.after(delayMs, () =>
      sandbox.sendEvent({ type, providerRef: paymentRef, ...details }),
    );

  news.on('charge', (charge) => {
    if (!isHolding) return;
    const delayMs = random.pick([MINUTE_MS, 9 * HOUR_MS, 9 * HOUR_MS, 2 * DAY_MS, 5 * DAY_MS]);
    const type = world.strikes('failedDebit') ? 'debit_failed' : 'debit_succeeded';
    tell(delayMs, type, charge, { reason: random.pick(FAILURES) });
  });
  news.on('payment failed', (charge) => {
    if (!world.strikes('reversal')) return;
    tell(random.pick([100, random.between(0, 6 * DAY_MS)]), 'debit_succeeded', charge);
  });
  news.on('payment succeeded', (payment) => {
    // A payer who was charged twice is the likeliest to dispute it.
    const isSecond = payment.debits.some(({ entries }) => entries.length > 0);
    if (!world.strikes('chargeback') && !(isSecond && random.chance(0.05))) return;
    const halfPaise = Math.floor(payment.amountPaise / 2);
    const parts = random.pick([[undefined], [halfPaise], [halfPaise, halfPaise]]);
    for (const amountPaise of parts) {
      // The merchant may win it, and the bank then present it a second time.
      const length = random.pick(parts.length === 1 ? [1, 2, 3] : [1, 2]);
      const steps = ['chargeback', 'chargeback_won', 'chargeback'].slice(0, length);
      let delayMs = 0;
      for (const type of steps) {
        delayMs += random.pick([100, random.between(1, 5 * DAY_MS)]);
        tell(delayMs, type, payment, { amountPaise });
      }
    }
  });
  news.on('refund', (refund) => {
    const fails = world.strikes('failedRefund');
    const payment = world.theirs.payments.get(refund.paymentRef);
    if (refunds !== 'hold' && !fails) return;
    scheduler.after(random.pick([100, DAY_MS, 16 * DAY_MS]), () => {
      // The sandbox decides only a payment's latest refund. Any other stays undecided.
      if (payment.refunds.at(-1) !== refund) return;
      const type = fails ? 'refund_failed' : 'refund_succeeded';
      sandbox.sendEvent({ type, providerRef: refund.paymentRef });
    });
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
      refunds = happens('failedRefund') ? random.pick(['fail', 'hold', 'refuse']) : 'succeed';
      return {
        refunds,
        linkPayments: calls,
        messages: calls,
        debits: isHolding ? 'hold' : happens('failedDebit', risk) ? 'fail' : 'succeed',
        failureReason: random.pick(FAILURES),
        notices: calls,
        mandates: calls,
        bankDelayHours: 0,
      };
    },
  };
}
