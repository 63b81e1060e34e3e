// Money is conserved when every payment row has a cause outside the books, and no cause lacks its row.
import { indianDay } from '../../../sandbox/time';
import {
  BY_PROVIDER,
  holdsDues,
  oldestFirst,
  overpaidOn,
  owedOn,
  owedUnder,
  standingEntries,
  sum,
} from './dues';
import { LEAST_DEBIT_PAISE } from './rulebook';

const listed = (rows) =>
  rows.map(({ debit, source, amountPaise }) => `${debit.id} ${source} ${amountPaise}`).sort();

const refundingOn = ({ refunds }) =>
  sum(refunds.filter(({ state }) => state === 'due' || state === 'accepted'));

function judgeProvidersRow(world, entry) {
  const { debit, kind, amountPaise, providerRef, paymentId } = entry;
  const check = "a provider's row is in the provider's books";
  // The operator's word names no payment, only its attempt.
  const payment =
    world.theirs.payments.get(providerRef) ??
    debit.charges.find(({ reference }) => reference === entry.attemptId);
  if (!payment) return world.check(false, check, entry.id);
  payment.entries.push(entry);
  const booked = Math.abs(sum(payment.entries.filter((one) => one.kind === kind)));
  const most = {
    [payment.source]: payment.status === 'succeeded' ? payment.amountPaise : 0,
    chargeback: payment.chargedBackPaise + payment.wonPaise,
    chargeback_won: payment.wonPaise,
    refund: sum(payment.refunds.filter(({ hasSucceeded }) => hasSucceeded)),
    undo: sum(payment.refunds.filter(({ status }) => status === 'failed')),
  };
  const isItsDebit = payment.debits.includes(debit);
  world.check(isItsDebit && booked <= most[kind], check, `${paymentId} of ${amountPaise}`);
  if (kind === 'chargeback') debit.isChargedBack = true;
}

function judgeWaiver(world, { debit, reason, amountPaise, id }) {
  const { pausedOn, pausedUntil, business } = debit.mandate;
  const wasHeld =
    reason === 'paused'
      ? (pausedOn <= debit.date || debit.mayMove || debit.claim) &&
        !(pausedUntil && pausedUntil <= debit.date)
      : business.suspendedOn;
  const isDue = wasHeld && !debit.hasFailed && amountPaise === owedOn(debit);
  world.check(isDue, 'only a pause or a suspension waives a debit unasked', id);
}

/** The oldest dues, up to its own total. What was settled while its link waited is not collected. */
function carryOverTo(successor) {
  const { predecessor, standsForPaise, debits } = successor;
  if (!predecessor || !holdsDues(predecessor)) return [];
  const taken = oldestFirst(predecessor.debits, sum(debits), 'carried_over');
  return [...taken, ...oldestFirst(debits, standsForPaise - sum(taken), 'carried_over')];
}

/** A successor's terms stand for what was owed when they were drafted, or sent if that is more. */
export function followSuccessor(mandate) {
  const { predecessor, totalPaise } = mandate;
  const owedPaise = predecessor ? Math.min(totalPaise, owedUnder(predecessor)) : 0;
  mandate.standsForPaise = Math.max(mandate.standsForPaise, owedPaise);
}

function enter(world, entry) {
  const { debit } = entry;
  debit.entries.push(entry);
  world.hit(
    `row: ${entry.kind === entry.source ? entry.kind : `${entry.kind} of ${entry.source}`}`,
  );
  if (entry.kind === 'undo') debit.wasRestored = true;
  if (owedOn(debit) < LEAST_DEBIT_PAISE) debit.mayRetry = debit.mayMove = false;
  else if (entry.amountPaise > 0 && debit.noticed) debit.mayMove = true;
}

/**
 * Takes one step's rows. `world.asked` gives those that the merchant's tap should have written, and
 * `approved` the mandates that the step approved.
 */
export function followPaymentRows(world, rows, approved) {
  const entries = rows.map((row) => ({
    ...row,
    debit: world.ours.debits.get(row.debitId),
    at: world.scheduler.now,
    parts: rows.filter(({ paymentId }) => paymentId === row.paymentId).length,
  }));
  // A carry-over closes its transaction, but is saved book by book among the other rows.
  const carried = entries.filter(({ source }) => source === 'carried_over');
  const byMerchant = [];
  let asked;
  for (const entry of entries.filter((one) => !carried.includes(one))) {
    const isByHold = !entry.reversesId && ['paused', 'suspended'].includes(entry.reason);
    if (BY_PROVIDER.includes(entry.source)) judgeProvidersRow(world, entry);
    else if (isByHold) judgeWaiver(world, entry);
    else {
      asked ??= world.asked?.();
      byMerchant.push(entry);
    }
    enter(world, entry);
  }
  asked ??= world.asked?.() ?? [];
  world.checkEqual("the merchant's entries are as asked", listed(byMerchant), listed(asked));

  const check = 'a successor takes over the oldest dues, up to its total';
  world.checkEqual(check, listed(carried), listed(approved.flatMap(carryOverTo)));
  for (const entry of carried) enter(world, entry);
  return entries;
}

function followChange(world, refund, change) {
  const { id, debit, theirs } = refund;
  const isCut = change.amountPaise !== refund.amountPaise || change.state === 'dropped';
  const isFirstCall = refund.calls === 0 && change.calls === 1;
  Object.assign(refund, change);
  world.check(!isCut || !theirs, 'a refund that has left repeats as it is', id);
  const isOverpaid = refund.amountPaise <= overpaidOn(debit);
  world.check(!isFirstCall || isOverpaid, 'only what is overpaid is refunded', id);
}

export function followRefund(world, { id, debitId, state, calls, amount_paise: amountPaise }) {
  const debit = world.ours.debits.get(debitId);
  const known = debit.refunds.find((refund) => refund.id === id);
  if (state !== known?.state) world.hit(`refund: ${state}`);
  if (known) return followChange(world, known, { state, calls, amountPaise });
  const refund = { id, debit, state, calls, amountPaise };
  debit.refunds.push(refund);
  world.ours.refunds.set(id, refund);
  const wasTakenTwice = debit.entries.filter(({ kind }) => BY_PROVIDER.includes(kind)).length > 1;
  world.check(wasTakenTwice || world.isRefundAsked, 'only a double charge is refunded unasked', id);
  // A chargeback in the same commit may have come after it.
  const now = world.scheduler.now;
  const takenBack = debit.entries.filter((one) => one.amountPaise < 0 && one.at === now);
  const isOverpaid = refundingOn(debit) <= sum(debit.entries) - sum(takenBack) - debit.amountPaise;
  world.check(isOverpaid, 'only what is overpaid is refunded', id);
}

/** After the step's refunds are known. */
export function judgeEntry(world, entry) {
  const { debit, kind, id, receivedOn, reversesId } = entry;
  const today = indianDay(world.scheduler.now);
  world.check(reversesId ? receivedOn === today : receivedOn <= today, 'a row is dated', id);
  const taken = standingEntries(debit, BY_PROVIDER);
  if (BY_PROVIDER.includes(kind) && taken.length > 1 && entry === debit.entries.at(-1)) {
    const duePaise = Math.min(entry.amountPaise, overpaidOn(debit));
    // Razorpay takes no refund of under ₹1, so the merchant is asked instead.
    const isTooSmall = kind === 'autopay' && debit.mandate.row.rail === 'enach' && duePaise < 100;
    world.check(
      isTooSmall || refundingOn(debit) >= duePaise,
      'a double charge is refunded by itself',
      id,
    );
  }
}

/** What the debit stores, from which every figure is added up. */
export function judgeConservation(world, debit) {
  const { row, mandate, id } = debit;
  world.checkEqual(
    'money is conserved',
    [id, row.amount_paise, row.scheduled_date, row.outstanding_paise, row.overpaid_paise],
    [id, debit.amountPaise, debit.date, owedOn(debit), overpaidOn(debit)],
  );
  world.check(row.holds_dues === holdsDues(mandate), 'dues are owed once approved or kept', id);
}
