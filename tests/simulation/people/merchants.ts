import { DAY_MS, indianDay, MINUTE_MS } from '../../../sandbox/time';
import { retryDebit } from '../../../server/actions/debits/retry-debit';
import { messagePayer } from '../../../server/actions/mandates/message-payer';
import { pauseMandate } from '../../../server/actions/mandates/pause-mandate';
import { resumeMandate } from '../../../server/actions/mandates/resume-mandate';
import { ENDED, plusDays } from '../oracle/rulebook';
import { createBookkeeping } from './bookkeeping';
import { createChanges } from './changes';

/** What merchants tap on mandates and debits. A wish counts from the moment that it is committed. */
export function startMerchants(world, servers) {
  const { random, scheduler, news } = world;
  const within = (ms) => random.between(0, ms);

  const tap = (action, wish) => (record, delayMs) =>
    servers.run(async (context) => {
      const mandate = record.mandate ?? record;
      await action(context, mandate.business.id, record.id);
      Object.assign(record, wish);
    }, delayMs);

  const { skip, payOutside, pay, writeOff, cancel, keepDues } = createBookkeeping(world, servers);
  const { changeOne, changeRest } = createChanges(world, servers);
  const resume = tap(resumeMandate, { isPaused: false, pausedUntil: null });
  const retry = tap(retryDebit, { mayRetry: true });

  const pause = (mandate, delayMs) =>
    servers.run(async (context) => {
      const until = random.pick([null, plusDays(indianDay(scheduler.now), within(9))]);
      await pauseMandate(context, mandate.business.id, mandate.id, until);
      Object.assign(mandate, { isPaused: true, pausedUntil: until });
      const isCharging = mandate.debits.some(({ row }) => row.status === 'processing');
      if (isCharging) world.hit('Pause while processing');
    }, delayMs);

  const text = (mandate, delayMs) =>
    servers.run(async (context) => {
      await messagePayer(context, mandate.business.id, mandate.id, random.id());
      mandate.messagesAsked += 1;
    }, delayMs);

  function interfere(debit, delayMs) {
    if (random.chance(0.3)) return random.pick([changeOne, changeOne, changeRest])(debit, delayMs);
    if (random.chance(0.75)) {
      return random.pick([skip, skip, payOutside, pay, pay, pay, pay, retry])(debit, delayMs);
    }
    random.pick([pause, pause, pause, pause, cancel, cancel, writeOff])(debit.mandate, delayMs);
  }

  news.on('mandate pending_authorisation', (mandate) => {
    if (random.chance(0.04)) cancel(mandate, within(3 * MINUTE_MS));
    if (random.chance(0.2)) for (const delayMs of [0, within(MINUTE_MS)]) text(mandate, delayMs);
    if (random.chance(0.05)) keepDues(mandate, within(3 * MINUTE_MS));
    // What is settled on the old mandate while the link waits must not be collected again.
    const old = mandate.predecessor?.debits.at(-1);
    if (old && random.chance(0.3)) pay(old, within(2 * MINUTE_MS));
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
    if (mandate.pausedUntil && random.chance(0.7)) return;
    if (random.chance(0.1)) return random.chance(0.5) && cancel(mandate, within(5 * DAY_MS));
    resume(mandate, random.pick([100, within(DAY_MS), within(6 * DAY_MS)]));
  });

  news.on('debit scheduled', (debit) => {
    if (!random.chance(0.03)) return;
    const noticeMs = world.nearOpening(debit.row.scheduled_date) - 2 * DAY_MS;
    interfere(debit, random.pick([noticeMs, within(Math.max(0, noticeMs))]));
  });

  news.on('debit notified', (debit) => {
    if (!random.chance(debit.hasFailed ? 0.15 : 0.03)) return;
    interfere(debit, random.pick([world.nearOpening(debit.row.notice_date), within(DAY_MS)]));
  });

  news.on('debit processing', (debit) => {
    if (random.chance(0.005)) interfere(debit, random.pick([0, within(MINUTE_MS)]));
  });

  news.on('debit failed', (debit) => {
    if (random.chance(0.05)) text(debit.mandate, within(4 * DAY_MS));
    if (random.chance(0.15))
      random.pick([payOutside, pay, pay, changeOne])(debit, within(4 * DAY_MS));
    if (!random.chance(debit.row.attempts > 0 ? 0.6 : 0.3)) return;
    const delayMs = random.pick([0, world.nearOpening(null), within(3 * DAY_MS)]);
    retry(debit, delayMs);
    if (random.chance(0.2)) retry(debit, delayMs + within(500));
  });
}
