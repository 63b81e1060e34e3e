// Follows the timeline: every move is legal, and some give a debit leave to run on another day.
import { indianDay } from '../../../sandbox/time';
import { MOVES, PASSING_FAILURES, plusDays } from './rulebook';

function followFailure(world, debit, from, cause) {
  const { terms, business } = debit.mandate;
  debit.hasFailed = true;
  debit.failedOn ??= indianDay(world.scheduler.now);
  // A fresh notice needs two days, and nothing is debited after the mandate's last.
  const hasNoDayLeft =
    debit.noticeVoidAt === world.scheduler.now &&
    plusDays(indianDay(world.scheduler.now), 2) > debit.mandate.validUntil;
  if (cause === 'missed' && !hasNoDayLeft) debit.lastMissedAt = world.scheduler.now;
  if (cause === 'notice_void') return;
  // An undo can leave something owed after an attempt that succeeded, which is no failure to rest from.
  if (from === 'processing' && cause !== 'paid') {
    debit.attemptFailedAt = world.scheduler.now;
    debit.attemptFailedFor = cause;
  }
  const isPassing = terms.rail === 'upi' && PASSING_FAILURES.includes(cause);
  // The provider was asked about this run, and did not carry it out.
  const isProvidersFault = ['missed', 'notice_refused'].includes(cause) && debit.wasTried;
  debit.wasTried = false;
  debit.mayRetry =
    business.autoRetry && terms.frequency !== 'daily' && (isPassing || isProvidersFault);
}

function followDebitMove(world, debit, from, to, cause) {
  const { pausedOn, pausedUntil, endedPaused, debits, row } = debit.mandate;
  const { now } = world.scheduler;
  if (cause === 'notice_void') debit.noticeVoidAt = now;
  if (cause === 'approved_late') {
    const isFirst = debits.every((other) => other.date >= debit.date || !other.row.run_date);
    const isLate = isFirst && Date.parse(row.approved_at) === now;
    world.check(isLate, 'only the first debit moves for a late approval', debit.id);
    debit.mayMove = true;
  } else if (cause === 'retry_dropped') {
    debit.mayRetry = false;
  } else if (to === 'failed' && (from !== to || ['missed', 'notice_refused'].includes(cause))) {
    followFailure(world, debit, from, cause);
  } else if (to === 'removed' && from !== to && !debit.mayMove) {
    const wasPausedOver = endedPaused && pausedOn <= debit.date && debit.date < indianDay(now);
    const wasSpared =
      debit.claim || (pausedUntil && pausedUntil <= debit.date) || debit.entries.length > 0;
    world.check(!wasPausedOver || wasSpared, 'a date that passes in a pause is skipped', debit.id);
  }
}

function followPauseEnd(world, mandate) {
  const { pausedUntil, id } = mandate;
  const isTime = pausedUntil && plusDays(indianDay(world.scheduler.now), 2) >= pausedUntil;
  world.check(isTime, "a pause ends by itself only for its day's notice", id);
  mandate.isPaused = false;
}

/** Returns the mandate or debit that the row is about. */
export function followHistory(world, { mandate_id, debit_id, from_status, to_status: to, cause }) {
  const kind = debit_id ? 'debit' : 'mandate';
  const record = debit_id ? world.ours.debits.get(debit_id) : world.ours.mandates.get(mandate_id);
  const from = from_status ?? 'new';
  const isLegal = from === record.recorded && (from === to || MOVES[kind][from]?.includes(to));
  const detail = `${record.id}, last ${record.recorded}, went from ${from} to ${to} (${cause})`;
  world.check(isLegal, 'every change of status is legal', detail);
  record.recorded = to;
  world.hit(`${kind}: ${cause}`);
  if (to === 'succeeded' && cause === 'paid') world.hit(`success on a ${from} debit`);
  if (cause === 'pause_ended') followPauseEnd(world, record);
  if (debit_id) followDebitMove(world, record, from, to, cause);
  else if (from === to) return record;
  else if (to === 'paused') record.pausedOn = indianDay(world.scheduler.now);
  else record.endedPaused = from === 'paused' && to !== 'active';
  return record;
}
