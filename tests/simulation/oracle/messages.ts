// A message is judged when it is committed, and again as the payer reads it.
import { DAY_MS, indianDay } from '../../../sandbox/time';
import { SLOWEST_REQUEST_MS, TIMEOUT_MS } from '../machinery/network';
import { balanceOf, owedOn, standingOf } from './dues';
import { hourOf, LEAST_DEBIT_PAISE, plusDays } from './rulebook';

const GAP_MS = 3 * DAY_MS;
const IS_TRUE = 'a message says what is true';

function judgeDecision(world, message, debit) {
  const { id, mandate, kind } = message;
  const { business, row } = mandate;
  message.decidedAt = world.scheduler.now;
  world.check(!business.isSuspended, 'a hold stops messages', id);
  const wasWanted = debit ? business.reminders : mandate.messagesAsked > mandate.asksAnswered;
  world.check(wasWanted, 'only the setting or the merchant sends a message', id);
  if (kind === 'approve') return world.check(row.status === 'pending_authorisation', IS_TRUE, id);

  const { overduePaise } = balanceOf(world, mandate.debits);
  message.amountPaise = kind === 'failure' ? owedOn(debit) : overduePaise;
  message.retryDate = kind === 'failure' ? debit.row.run_date : null;
  const isOwed = message.amountPaise >= LEAST_DEBIT_PAISE;
  const isOverdue = !debit || standingOf(world, debit) === 'overdue';
  world.check(isOwed && isOverdue, 'no message goes once it is paid', id);
  if (kind === 'failure') world.check(debit.attemptFailedAt, IS_TRUE, id);
  else if (debit) {
    const [since] = [debit.failedOn, plusDays(debit.date, 1)].filter(Boolean).sort();
    const isTime = !debit.row.run_date && indianDay(world.scheduler.now) >= plusDays(since, 3);
    world.check(isTime, 'a reminder waits three days, and for nothing to be booked', id);
  }
}

export function followMessage(world, { id, mandate_id, debit_id, kind, state }) {
  const mandate = world.ours.mandates.get(mandate_id);
  if (!mandate.messages.has(id)) mandate.messages.set(id, { id, mandate, kind, debit_id });
  const message = Object.assign(mandate.messages.get(id), { state });
  if (state === 'waiting') return;
  world.hit(`message: ${state}`);
  if (state === 'sending') judgeDecision(world, message, world.ours.debits.get(debit_id));
}

export function judgeText(world, { to, text, at }) {
  const [, token] = /\/a\?(\w+)/.exec(text) ?? [];
  if (!token) return;
  const mandate = world.ours.byToken.get(token);
  const isApproval = !/Rs |₹/.test(text);
  const isOnItsWay = ({ state, decidedAt, readAt }) =>
    ['sending', 'unconfirmed'].includes(state) &&
    !readAt &&
    at - decidedAt <= TIMEOUT_MS + SLOWEST_REQUEST_MS;
  const message = [...mandate.messages.values()].find(
    (one) => isOnItsWay(one) && (one.kind === 'approve') === isApproval,
  );
  if (!message) return world.check(false, 'a message goes once', text);
  const { id, kind, amountPaise, retryDate } = message;
  message.readAt = at;
  if (!message.debit_id) mandate.asksAnswered += 1;
  world.hit(`text: ${kind}`);
  world.check(to === mandate.customer.mobile, "a message goes to the customer's mobile", id);
  world.news.emit('text', mandate);
  if (isApproval) return;

  const amount = /(?:Rs |₹)([\d,.]+\d)/.exec(text)[1].replaceAll(/\D/g, '');
  const date = /\d\d-\d\d-\d{4}/.exec(text)?.[0].split('-').reverse().join('-') ?? null;
  world.checkEqual(IS_TRUE, [id, Number(amount), date], [id, amountPaise, retryDate]);
  world.check(hourOf(at) >= 9 && hourOf(at) < 19, 'messages go from 09:00 to 19:00', id);
  world.check(!(at - mandate.toldAt < GAP_MS), 'one message a mandate in three days', id);
  // No sender can know how long the network held a request past its timeout.
  mandate.toldAt = world.isRequestOverdue ? message.decidedAt : at;
}

/** At rest, for a due that nothing disturbed. */
export function checkWasReminded(world, debit) {
  const { mandate, date, id } = debit;
  if (!mandate.business.reminders || owedOn(debit) < LEAST_DEBIT_PAISE) return;
  const wasTold = mandate.toldAt && indianDay(mandate.toldAt) > date;
  world.check(wasTold || !standingOf(world, debit), 'a payer who is left overdue is told', id);
}
