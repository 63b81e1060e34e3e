// The guard's conditions. What we had committed is judged when a call is claimed, and what the
// provider's books show is judged when it arrives there.
import { indianDay } from '../../../sandbox/time';
import { SLOWEST_REQUEST_MS, TIMEOUT_MS } from '../machinery/network';
import { owedOn } from './dues';
import { isBeingPaid } from './pay-now';
import {
  hourOf,
  isEnachHour,
  isSendingHour,
  LEAST_DEBIT_PAISE,
  NOTICE_MS,
  REST_MS,
} from './rulebook';
import { judgePeriod, maximumOf } from './terms';

const CONDITION = {
  1: 'condition 1: the business and mandate are in force',
  2: 'condition 2: the noticed date, in sending hours',
  3: 'condition 3: a notice of 24 hours for this amount',
  4: 'condition 4: an attempt is left, and the last has rested',
  5: 'condition 5: a fresh notice, and nothing in flight or paid',
  6: 'condition 6: nothing was charged back',
  7: 'condition 7: no Pay now request is open',
};

function judgeStanding(world, debit) {
  const { business, row, isPaused, isCancelled } = debit.mandate;
  const isInForce =
    business.status === 'active' && !business.isSuspended && row.status === 'active';
  world.check(isInForce && !isPaused && !isCancelled, CONDITION[1], debit.id);
}

function judgeStart(world, debit, amountPaise) {
  const { now } = world.scheduler;
  const { row, mandate, attemptFailedAt = -Infinity } = debit;
  judgeStanding(world, debit);
  world.check(amountPaise === owedOn(debit), CONDITION[3], debit.id);
  world.check(row.status === 'notified', CONDITION[5], debit.id);
  world.check(!debit.isChargedBack, CONDITION[6], debit.id);
  world.check(!isBeingPaid(world, debit), CONDITION[7], debit.id);
  const restMs = REST_MS[debit.attemptFailedFor] ?? REST_MS[mandate.terms.rail];
  const hasRested = now - attemptFailedAt >= restMs;
  world.check(row.attempts < 3 && hasRested, CONDITION[4], debit.id);
}

function judgeByProvider(world, debit, amountPaise, notice) {
  const { now } = world.scheduler;
  const today = indianDay(now);
  const { id, charges, mandate } = debit;
  const { terms } = mandate;
  world.check(terms.startDate <= today && today <= mandate.validUntil, CONDITION[1], id);
  // A notice that was accepted too late for the morning is still honoured on its date.
  const oldEnoughAt = Date.parse(debit.row.notice_sent_at) + NOTICE_MS;
  const isAfterMorning = indianDay(oldEnoughAt) === today && hourOf(oldEnoughAt) >= 9;
  const isInHours = (terms.rail === 'upi' || isAfterMorning ? isSendingHour : isEnachHour)(now);
  world.check(notice?.billingDate === today && isInHours, CONDITION[2], id);
  const isNoticed =
    notice?.mandateRef === mandate.row.provider_mandate_ref && now - notice.at >= NOTICE_MS;
  const isExact = amountPaise === notice?.amountPaise && amountPaise >= LEAST_DEBIT_PAISE;
  world.check(isNoticed && isExact && amountPaise <= maximumOf(mandate), CONDITION[3], id);
  judgePeriod(world, debit, amountPaise);
  // An undo can leave something owed after a success, but only once that success is in our books.
  const areDecided = charges.every(({ failedAt, entries }) => failedAt || entries.length > 0);
  world.check(!notice?.isUsed && areDecided, CONDITION[5], id);
  const hasRested = charges.every(({ failedAt }) => now - (failedAt ?? 0) >= REST_MS[terms.rail]);
  world.check(charges.length < 3 && hasRested, CONDITION[4], id);
}

export function judgeClaim(world, { kind, debitId, call }) {
  const { now } = world.scheduler;
  const debit = world.ours.debits.get(debitId);
  if (kind === 'look_up') return;
  judgeStanding(world, debit);
  debit.wasTried = true;
  const { attemptRef: ref, amountPaise } = call;
  if (kind === 'notice') {
    debit.noticed = true;
    return world.check(amountPaise === owedOn(debit), 'a notice names what is owed', debitId);
  }
  debit.claim = { ref, amountPaise, at: now };
  if (kind === 'resend') {
    world.check(amountPaise <= owedOn(debit), CONDITION[3], debitId);
    return world.check(debit.row.status === 'processing', CONDITION[5], debitId);
  }

  judgeStart(world, debit, amountPaise);
  const today = indianDay(now);
  debit.attempts.push({ day: today, amountPaise });
  const wasAsked = debit.hasFailed ? debit.mayRetry : today === debit.date || debit.mayMove;
  world.check(wasAsked, 'no debit runs unasked on another day', debitId);
  world.check(today >= debit.date, 'no debit runs before its date', debitId);
  // Only what the merchant has since added or brought back runs before the day that a pause named.
  const isSpared = debit.hasFailed || !debit.isInstalment || debit.wasRestored;
  world.check(
    isSpared || !(today < debit.mandate.pausedUntil),
    'a pause holds to its day',
    debitId,
  );
  if (!debit.hasFailed) return;
  const { retryDays } = debit.mandate;
  world.check((retryDays.get(today) ?? debit) === debit, 'one retry a mandate a day', debitId);
  retryDays.set(today, debit);
}

export function judgeCharge(world, debit, charge, notice) {
  const { ref, amountPaise, at } = debit.claim ?? {};
  const wasClaimed =
    ref === charge.reference &&
    amountPaise === charge.amountPaise &&
    charge.at - at <= TIMEOUT_MS + SLOWEST_REQUEST_MS;
  world.check(wasClaimed, 'a charge follows its committed attempt at once', debit.id);
  judgeByProvider(world, debit, charge.amountPaise, notice);
}

/** For a debit that the server's guard would let through at this moment. */
export function judgeAdmission(world, debit) {
  const amountPaise = owedOn(debit);
  const today = indianDay(world.scheduler.now);
  const notices = world.theirs.noticesFor(debit.mandate.row.provider_mandate_ref, today);
  const unused = notices.find((notice) => !notice.isUsed && notice.amountPaise === amountPaise);
  judgeStart(world, debit, amountPaise);
  judgeByProvider(world, debit, amountPaise, unused);
}
