// What must follow, in the same commit, from an event, a failure or an ending.
import { indianDay } from '../../../sandbox/time';
import { owedOn, sum } from './dues';
import { ENDED, LEAST_DEBIT_PAISE, periodsIn, plusDays } from './rulebook';

export function judgeEffect(world, { id, event }) {
  const check = 'an event marked as applied has had its effect';
  if (event.kind === 'succeeded' || event.kind === 'link_paid') {
    const { entries, source, amountPaise } = world.theirs.payments.get(event.paymentRef);
    world.check(sum(entries.filter(({ kind }) => kind === source)) === amountPaise, check, id);
  } else if (event.kind === 'revoked') {
    const holder = [...world.ours.mandates.values()].find(({ row }) => row?.token === event.token);
    world.check(!holder || ENDED.includes(holder.row.status), check, id);
  }
}

export function judgeFailure(world, debit) {
  const { id, row, mandate, mayRetry, attemptFailedAt, isChargedBack } = debit;
  const { now } = world.scheduler;
  if (attemptFailedAt !== now) return;
  if (['account_closed', 'mandate_inactive'].includes(row.failure_reason)) {
    world.check(ENDED.includes(mandate.row.status), 'a dead account ends its mandate', id);
  }
  // Other retries of the mandate may have taken a day or two.
  const hasRoom = plusDays(indianDay(now), 6) <= mandate.validUntil;
  const canRun = row.attempts < 3 && !isChargedBack && owedOn(debit) >= LEAST_DEBIT_PAISE;
  if (mayRetry && hasRoom && canRun && mandate.row.status === 'active') {
    const isBooked = row.run_date >= plusDays(indianDay(now), 3);
    world.check(isBooked, 'a passing failure is booked again three days later', id);
  }
}

export function judgeMandateStatus(world, { id, row, debits, validUntil, terms }) {
  if (!ENDED.includes(row.status)) return;
  const isWaiting = ({ recorded }) => recorded === 'scheduled' || recorded === 'notified';
  world.check(!debits.some(isWaiting), 'an ending leaves no debit waiting', id);
  if (row.status === 'completed') {
    const isPaid = (debit) => debit.period === periodsIn(terms) && owedOn(debit) === 0;
    world.check(debits.some(isPaid), "a completed mandate's last debit is paid", id);
  }
  if (row.status !== 'expired') return;
  const isOver = indianDay(world.scheduler.now) > validUntil;
  const isIdle = debits.every(({ recorded }) => recorded !== 'processing');
  world.check(isOver && isIdle, 'a mandate expires only when it is over', id);
}
