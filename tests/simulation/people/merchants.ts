import { DAY_MS, HOUR_MS, indianDay, MINUTE_MS, startOfIndianDay } from '../../../sandbox/time';
import { markPaidOutside } from '../../../server/actions/debits/mark-paid-outside';
import { retryDebit } from '../../../server/actions/debits/retry-debit';
import { skipDebit } from '../../../server/actions/debits/skip-debit';
import { cancelMandate } from '../../../server/actions/mandates/cancel-mandate';
import { collectNow } from '../../../server/actions/mandates/collect-now';
import { pauseMandate } from '../../../server/actions/mandates/pause-mandate';
import { resumeMandate } from '../../../server/actions/mandates/resume-mandate';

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
      if (isCharging && record === mandate) world.hit(`${action.name} while processing`);
    }, delayMs);

  const cancel = tap(cancelMandate, { isCancelled: true });
  const pause = tap(pauseMandate, { isPaused: true });
  const resume = tap(resumeMandate, { isPaused: false });
  const skip = tap(skipDebit, { isStopped: true });
  const payOutside = tap(markPaidOutside, { isStopped: true });
  const retry = tap(retryDebit, { mayRetry: true });

  function interfere(debit, delayMs) {
    const action = random.pick([skip, skip, payOutside, payOutside, retry, pause, pause, cancel]);
    action(action === pause || action === cancel ? debit.mandate : debit, delayMs);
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

  /** Close to the moment at which the collector takes up that day's work. */
  const nearOpening = (day) =>
    startOfIndianDay(day) + 6 * HOUR_MS + random.between(-200, 600) - scheduler.now;

  news.on('mandate pending_authorisation', (mandate) => {
    if (random.chance(0.04)) cancel(mandate, within(3 * MINUTE_MS));
    if (mandate.terms.amountType === 'fixed') return;
    const lifeMs = startOfIndianDay(mandate.validUntil) - scheduler.now;
    for (let tries = 0; tries < 6; tries += 1) collect(mandate, within(lifeMs));
  });

  news.on('mandate paused', (mandate) => {
    if (random.chance(0.1)) return random.chance(0.5) && cancel(mandate, within(5 * DAY_MS));
    resume(mandate, random.pick([100, within(DAY_MS), within(6 * DAY_MS)]));
  });

  news.on('debit scheduled', (debit) => {
    if (!random.chance(0.015)) return;
    const noticeMs = nearOpening(debit.row.scheduled_date) - 2 * DAY_MS;
    interfere(debit, random.pick([noticeMs, within(Math.max(0, noticeMs))]));
  });

  news.on('debit notified', (debit) => {
    if (!random.chance(debit.hasFailed ? 0.15 : 0.015)) return;
    interfere(debit, random.pick([nearOpening(debit.row.notice_date), within(DAY_MS)]));
  });

  news.on('debit processing', (debit) => {
    if (random.chance(0.005)) interfere(debit, random.pick([0, within(MINUTE_MS)]));
  });

  news.on('debit failed', (debit) => {
    if (random.chance(0.1)) payOutside(debit, within(4 * DAY_MS));
    if (!random.chance(debit.row.attempts > 0 ? 0.6 : 0.3)) return;
    const tomorrow = indianDay(scheduler.now + DAY_MS);
    const delayMs = random.pick([0, nearOpening(tomorrow), within(3 * DAY_MS)]);
    retry(debit, delayMs);
    if (random.chance(0.2)) retry(debit, delayMs + within(500));
  });
}
