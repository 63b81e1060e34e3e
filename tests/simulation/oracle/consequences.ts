// What must follow, in the same commit, from an event, a failure or an ending.
import { indianDay } from '../../../sandbox/time';
import { ENDED, plusDays } from './rulebook';

export function judgeEffect(world, { id, payload: { event } }) {
  const check = 'an event marked as applied has had its effect';
  if (event.kind === 'succeeded') {
    world.check(
      world.theirs.charges.get(event.paymentRef).debit.recorded === 'succeeded',
      check,
      id,
    );
  } else if (event.kind === 'revoked') {
    const holder = [...world.ours.mandates.values()].find(({ row }) => row?.token === event.token);
    world.check(!holder || ENDED.includes(holder.row.status), check, id);
  }
}

export function judgeFailure(world, { id, row, mandate, mayRetry, attemptFailedAt }) {
  const { now } = world.scheduler;
  if (attemptFailedAt !== now) return;
  if (['account_closed', 'mandate_inactive'].includes(row.failure_reason)) {
    world.check(ENDED.includes(mandate.row.status), 'a dead account ends its mandate', id);
  }
  // Other retries of the mandate may have taken a day or two.
  const hasRoom = plusDays(indianDay(now), 6) <= mandate.validUntil;
  if (mayRetry && hasRoom && row.attempts < 3 && mandate.row.status === 'active') {
    const isBooked = row.run_date >= plusDays(indianDay(now), 3);
    world.check(isBooked, 'a passing failure is booked again three days later', id);
  }
}

export function judgeMandateStatus(world, { id, row, debits, validUntil }) {
  if (!ENDED.includes(row.status)) return;
  const isWaiting = ({ recorded }) => recorded === 'scheduled' || recorded === 'notified';
  world.check(!debits.some(isWaiting), 'an ending leaves no debit waiting', id);
  if (row.status !== 'expired') return;
  const isOver = indianDay(world.scheduler.now) > validUntil;
  const isIdle = debits.every(({ recorded }) => recorded !== 'processing');
  world.check(isOver && isIdle, 'a mandate expires only when it is over', id);
}
