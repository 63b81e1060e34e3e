import { DAY_MS, MINUTE_MS, startOfIndianDay } from '../../../sandbox/time';
import { retryDebit } from '../../../server/actions/debits/retry-debit';
import { collectNow } from '../../../server/actions/mandates/collect-now';
import { pauseMandate } from '../../../server/actions/mandates/pause-mandate';
import { resumeMandate } from '../../../server/actions/mandates/resume-mandate';
import { ENDED } from '../oracle/rulebook';
import { createBookkeeping } from './bookkeeping';

/** What merchants tap on mandates and debits. A wish counts from the moment that it is committed. */
export function startMerchants(world, servers) {
  const { random, scheduler, news } = world;
  const within = (ms) => random.between(0, ms);

  const tap = (action, wish) => (record, delayMs) =>
    servers.run(async (context) => {
      const mandate = record.mandate ?? record;
      await action(context, mandate.business.id, record.id);
      Object.assign(record, wish);
      const isCharging = mandate.debits.some(({ row }) => row.status === 'processing');
      if (isCharging && wish.isPaused) world.hit('Pause while processing');
    }, delayMs);

  const { skip, payOutside, pay, writeOff, cancel, keepDues } = createBookkeeping(world, servers);
  const pause = tap(pauseMandate, { isPaused: true });
  const resume = tap(resumeMandate, { isPaused: false });
  const retry = tap(retryDebit, { mayRetry: true });

  function interfere(debit, delayMs) {
    if (random.chance(0.75)) {
      return random.pick([skip, skip, payOutside, pay, pay, pay, pay, retry])(debit, delayMs);
    }
    random.pick([pause, pause, pause, pause, cancel, cancel, writeOff])(debit.mandate, delayMs);
  }

  function collect(mandate, delayMs) {
    const { business, terms, collects } = mandate;
    const amountPaise = random.pick([100, terms.amountPaise, terms.amountPaise + 1, 12_345]);
    const id = random.id();
    collects.set(id, amountPaise);
    const request = (context) => collectNow(context, business.id, mandate.id, amountPaise, id);
    servers.run(request, delayMs);
    if (random.chance(0.2)) servers.run(request, delayMs + within(MINUTE_MS));
  }

  news.on('mandate pending_authorisation', (mandate) => {
    if (random.chance(0.04)) cancel(mandate, within(3 * MINUTE_MS));
    if (random.chance(0.05)) keepDues(mandate, within(3 * MINUTE_MS));
    // What is settled on the old mandate while the link waits must not be collected again.
    const old = mandate.predecessor?.debits.at(-1);
    if (old && random.chance(0.3)) pay(old, within(2 * MINUTE_MS));
    if (mandate.terms.amountType === 'fixed') return;
    const lifeMs = startOfIndianDay(mandate.validUntil) - scheduler.now;
    for (let tries = 0; tries < 6; tries += 1) collect(mandate, within(lifeMs));
  });

  for (const status of ENDED) {
    news.on(`mandate ${status}`, (mandate) => {
      const soonMs = () => random.pick([0, within(3 * DAY_MS)]);
      if (!mandate.row.approved_at && random.chance(0.3)) keepDues(mandate, soonMs());
      if (random.chance(0.1)) writeOff(mandate, soonMs());
      const debit = random.pick(mandate.debits);
      if (debit && random.chance(0.2)) random.pick([pay, pay, payOutside])(debit, soonMs());
    });
  }

  news.on('mandate paused', (mandate) => {
    if (random.chance(0.1)) return random.chance(0.5) && cancel(mandate, within(5 * DAY_MS));
    resume(mandate, random.pick([100, within(DAY_MS), within(6 * DAY_MS)]));
  });

  news.on('debit scheduled', (debit) => {
    if (!random.chance(0.025)) return;
    const noticeMs = world.nearOpening(debit.row.scheduled_date) - 2 * DAY_MS;
    interfere(debit, random.pick([noticeMs, within(Math.max(0, noticeMs))]));
  });

  news.on('debit notified', (debit) => {
    if (!random.chance(debit.hasFailed ? 0.15 : 0.025)) return;
    interfere(debit, random.pick([world.nearOpening(debit.row.notice_date), within(DAY_MS)]));
  });

  news.on('debit processing', (debit) => {
    if (random.chance(0.005)) interfere(debit, random.pick([0, within(MINUTE_MS)]));
  });

  news.on('debit failed', (debit) => {
    if (random.chance(0.15)) random.pick([payOutside, pay, pay])(debit, within(4 * DAY_MS));
    if (!random.chance(debit.row.attempts > 0 ? 0.6 : 0.3)) return;
    const delayMs = random.pick([0, world.nearOpening(null), within(3 * DAY_MS)]);
    retry(debit, delayMs);
    if (random.chance(0.2)) retry(debit, delayMs + within(500));
  });
}
