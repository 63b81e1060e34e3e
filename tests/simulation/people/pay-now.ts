import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../sandbox/time';
import { payNow } from '../../../server/actions/payments/pay-now';

const ANSWERS = [
  'pay',
  'pay',
  'pay',
  'pay',
  'pay late',
  'fail',
  'fail, then pay',
  'time out',
  'go',
];

/** Payers who open their page and pay what is overdue, or all that is left. */
export function startPayingNow(world, servers) {
  const { random, scheduler, sandbox, news, theirs } = world;
  const within = (ms) => random.between(0, ms);

  function answer(payment) {
    const tell = (delayMs, type, reason) =>
      scheduler.after(delayMs, () =>
        sandbox.sendEvent({ type, providerRef: payment.paymentRef, reason }),
      );
    const choice = random.pick(ANSWERS);
    const soonMs = random.pick([500, within(5 * MINUTE_MS)]);
    if (choice === 'pay') tell(soonMs, 'paid_by_link');
    else if (choice === 'time out') tell(soonMs, 'link_failed', 'timed_out');
    else if (choice.startsWith('fail')) tell(soonMs, 'link_failed');
    if (choice === 'pay late' || choice === 'fail, then pay') {
      tell(soonMs + random.pick([HOUR_MS, within(4 * DAY_MS)]), 'paid_by_link');
    }
  }

  const tap = (mandate, delayMs, choice) =>
    servers.run(async (context, server) => {
      servers.endanger(server);
      mandate.payChoice = choice;
      const asked = { choice, form: random.pick(['qr', 'qr', 'gpay']) };
      const payment = theirs.linkPayments.get(await payNow(context, mandate.id, asked));
      if (!payment || payment.wasShown) return;
      payment.wasShown = true;
      answer(payment);
    }, delayMs);

  function visit(mandate, delayMs, choice = random.chance(0.05) ? 'all' : 'overdue') {
    tap(mandate, delayMs, choice);
    // A second tab.
    if (random.chance(0.3)) tap(mandate, delayMs + random.pick([5, within(6 * MINUTE_MS)]), choice);
  }

  news.on('text', (mandate) => random.chance(0.1) && visit(mandate, within(DAY_MS)));
  news.on('debit failed', ({ mandate }) => {
    if (random.chance(0.08)) visit(mandate, within(5 * DAY_MS));
  });
  news.on('debit notified', ({ mandate, hasFailed, row }) => {
    if (!random.chance(hasFailed ? 0.3 : 0.004)) return;
    const beforeMs = random.pick([0, MINUTE_MS, MINUTE_MS, 19 * MINUTE_MS, within(DAY_MS)]);
    visit(mandate, world.nearOpening(row.notice_date) - beforeMs, hasFailed ? 'overdue' : 'all');
  });
  news.on('mandate pending_authorisation', ({ predecessor }) => {
    if (predecessor && random.chance(0.2)) visit(predecessor, within(MINUTE_MS));
  });
  news.on('mandate revoked', (mandate) => {
    if (random.chance(0.15)) visit(mandate, within(10 * DAY_MS));
  });
}
